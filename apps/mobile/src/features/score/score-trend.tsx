import {
  addDays,
  computeScoreTrend,
  countDaysBetween,
  formatLocalDate,
  formatRelativeDate,
} from '@tracker/core';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useToday } from '../../platform/use-clock';
import { LineChart } from '../../ui/charts/line-chart';
import { Text } from '../../ui/text';
import { useLifetimeScoreCalculator } from './use-score-calculator';

/** Longer trends label their axis with months instead of days. */
const MAX_DAY_LABEL_SPAN_DAYS = 200;

export function ScoreTrend(props: { dayCount: number }): ReactNode {
  const today = useToday();
  // The tab stays mounted behind other screens, whose renders must not wait for up to 91 scores.
  const calculator = useDeferredValue(useLifetimeScoreCalculator());
  const dayCount = useDeferredValue(props.dayCount);
  // x is in days from today, so it is never positive.
  const points = useMemo(
    () =>
      computeScoreTrend(calculator, today, dayCount).map(({ date, total }) => ({
        x: countDaysBetween(today, date),
        y: total,
      })),
    [calculator, today, dayCount],
  );
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || first === last) {
    return (
      <Text variant="footnote" color="textSecondary">
        Your trend line starts tomorrow.
      </Text>
    );
  }

  const getDate = (x: number): string => addDays(today, Math.round(x));
  const axisPattern = -first.x > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM yyyy' : 'd MMM';
  return (
    <LineChart
      label={`Score trend from ${first.y} on ${formatLocalDate(getDate(first.x), 'd MMMM yyyy')} to ${last.y} today`}
      points={points}
      height={104}
      markers={[{ ...last, color: 'accent' }]}
      formatX={(x) => (getDate(x) === today ? 'Today' : formatLocalDate(getDate(x), axisPattern))}
      formatY={String}
      formatPoint={({ x, y }) => `${y} · ${formatRelativeDate(getDate(x), today)}`}
    />
  );
}
