import { countDaysBetween, getRecordKind, MAX_E1RM_REPS } from '@tracker/core';
import { useMemo, useState, type ReactNode } from 'react';
import { ChipSelect } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import type { Option } from '../../../ui/option';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { TrendChart, TWELVE_WEEK_DAYS } from './trend-chart';
import { listTrendMetrics } from './trend-metrics';
import type { ExerciseDetail } from './use-exercise-detail';

const YEAR_DAYS = 365;

const RANGE_OPTIONS: Option<number>[] = [
  { value: TWELVE_WEEK_DAYS, label: '12W' },
  { value: YEAR_DAYS, label: '1Y' },
  { value: Infinity, label: 'All' },
];

export function TrendSection({ detail }: { detail: ExerciseDetail }): ReactNode {
  const { exercise, unit, today, performances, records } = detail;
  const lastDate = performances.at(-1)?.session.localDate ?? today;
  const [rangeDays, setRangeDays] = useState(
    countDaysBetween(lastDate, today) < YEAR_DAYS ? YEAR_DAYS : Infinity,
  );
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);
  const metrics = useMemo(
    () => listTrendMetrics(exercise, unit).filter((metric) => performances.some(metric.measurePerformance)),
    [exercise, unit, performances],
  );
  const metric = metrics.find(({ title }) => title === selectedTitle) ?? metrics[0];
  if (!metric) return null;
  return (
    <Column gap={12}>
      <Row gap={8} justify="space-between" wrap>
        <Text role="heading" variant="title3">
          {metric.title}
        </Text>
        <SegmentedControl label="Period" options={RANGE_OPTIONS} value={rangeDays} onChange={setRangeDays} />
      </Row>
      <TrendChart detail={detail} metric={metric} rangeDays={rangeDays} />
      {metrics.length > 1 && (
        <ChipSelect
          label="Chart"
          options={metrics.map(({ title, shortTitle }) => ({ value: title, label: shortTitle }))}
          value={metric.title}
          onChange={setSelectedTitle}
        />
      )}
      {!records.alltime.best && getRecordKind(exercise) === 'e1rm' && (
        <Text variant="footnote" color="textSecondary">
          Log a set of {MAX_E1RM_REPS} reps or fewer to get an estimated 1RM.
        </Text>
      )}
    </Column>
  );
}
