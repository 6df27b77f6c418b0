import { formatInteger, formatLocalDate, type LocalDate } from '@tracker/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Row } from '../../ui/layout';
import { MetricTile } from '../../ui/metric';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';

const BAR_COUNT = 36;
const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 3;

/** Splits the time from the first to the last of `dates` into equal periods, and counts the dates in each. */
function countDatesPerBar(dates: readonly LocalDate[]): number[] {
  const times = dates.map((date) => Date.parse(date));
  const firstTime = times[0] ?? 0;
  const spanMs = (times.at(-1) ?? 0) - firstTime + 1;
  const counts = new Array<number>(BAR_COUNT).fill(0);
  for (const time of times) {
    const index = Math.floor((BAR_COUNT * (time - firstTime)) / spanMs);
    counts[index] = (counts[index] ?? 0) + 1;
  }
  return counts;
}

function WorkoutHistogram({ dates }: { dates: readonly LocalDate[] }): ReactNode {
  const { accent, border } = useColors();
  const counts = countDatesPerBar(dates);
  const maxCount = Math.max(...counts);
  return (
    <Row aria-hidden gap={2} align="flex-end">
      {counts.map((count, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount);
        return (
          <View key={index} style={[styles.bar, { height, backgroundColor: count > 0 ? accent : border }]} />
        );
      })}
    </Row>
  );
}

interface ImportTotalsProps {
  /** One per workout. */
  dates: readonly LocalDate[];
  setCount: number;
  exerciseCount: number;
}

export function ImportTotals({ dates, setCount, exerciseCount }: ImportTotalsProps): ReactNode {
  const sortedDates = [...dates].sort();
  const endLabels = [...new Set([...sortedDates.slice(0, 1), ...sortedDates.slice(-1)])].map((date) =>
    formatLocalDate(date, 'd MMM yyyy'),
  );
  return (
    <Card gap={16}>
      <Row wrap gap={16} justify="space-between">
        <MetricTile variant="largeTitle" label="Workouts" value={formatInteger(dates.length)} />
        <MetricTile variant="largeTitle" label="Sets" value={formatInteger(setCount)} />
        <MetricTile variant="largeTitle" label="Exercises" value={formatInteger(exerciseCount)} />
      </Row>
      <Column gap={6}>
        {endLabels.length > 1 && <WorkoutHistogram dates={sortedDates} />}
        <Row accessible aria-label={endLabels.join(' to ')} wrap justify="space-between">
          {endLabels.map((label) => (
            <Text key={label} variant="footnote" color="textSecondary">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, borderRadius: 2 } });
