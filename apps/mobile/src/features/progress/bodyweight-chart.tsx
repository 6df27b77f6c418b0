import {
  addDays,
  countDaysBetween,
  formatLocalDate,
  formatWeight,
  getDisplayWeight,
  roundToDecimals,
  toLocalDate,
  type WeighIn,
  type WeightUnit,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { LineChart } from '../../ui/charts/line-chart';
import { Column } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Text } from '../../ui/text';

function describeChange(weighIns: readonly WeighIn[], unit: WeightUnit): string {
  const [first] = weighIns;
  const last = weighIns.at(-1);
  if (!first || !last || first === last) return 'Log your weight on two days to see a trend.';
  const change = roundToDecimals(getDisplayWeight(last.kg - first.kg, unit), 1);
  const amount = change === 0 ? 'No change' : `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${unit}`;
  return `${amount} since ${formatLocalDate(first.localDate, 'd MMM yyyy')}`;
}

interface BodyweightChartProps {
  weighIns: readonly WeighIn[];
  /** The length of the period that ends today; null shows every weigh-in. */
  dayCount: number | null;
}

export function BodyweightChart({ weighIns, dayCount }: BodyweightChartProps): ReactNode {
  const today = useToday();
  const { unit, bodyweightKg } = useProfile();
  const periodWeighIns = useMemo(() => {
    if (dayCount === null) return weighIns;
    const firstDate = addDays(today, 1 - dayCount);
    return weighIns.filter(({ localDate }) => localDate >= firstDate);
  }, [weighIns, dayCount, today]);
  const points = useMemo(
    () =>
      periodWeighIns.map(({ localDate, kg }) => ({
        x: Date.parse(localDate),
        y: getDisplayWeight(kg, unit),
      })),
    [periodWeighIns, unit],
  );
  const change = describeChange(periodWeighIns, unit);
  const axisPattern =
    countDaysBetween(periodWeighIns[0]?.localDate ?? today, today) > 365 ? 'MMM yyyy' : 'd MMM';

  return (
    <Column gap={4}>
      <Column>
        <Quantity variant="display4" value={formatWeight(bodyweightKg, unit)} unit={unit} />
        <Text variant="footnote" color="textSecondary">
          {change}
        </Text>
      </Column>
      {points.length > 1 && (
        <LineChart
          points={points}
          label={`Bodyweight chart. ${change}`}
          formatX={(x) => formatLocalDate(toLocalDate(x, 0), axisPattern)}
          formatY={(y) => String(roundToDecimals(y, 2))}
        />
      )}
    </Column>
  );
}
