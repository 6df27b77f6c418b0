import { addDays, listMuscleSetCounts, MUSCLE_LABELS, roundToDecimals } from '@tracker/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog, useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { TextButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { ProgressBar } from '../../ui/progress';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { BodyMap } from '../exercises/body-map';
import { TrendSection } from './trend-section';

const COLLAPSED_ROW_COUNT = 6;
const WEEK_COUNT_OPTIONS: Option<number>[] = [
  { value: 1, label: '7D' },
  { value: 4, label: '4W' },
  { value: 12, label: '12W' },
];

interface MuscleRowProps {
  name: string;
  weeklySetCount: number;
  fraction: number;
}

function MuscleRow({ name, weeklySetCount, fraction }: MuscleRowProps): ReactNode {
  return (
    <Row accessible aria-label={`${name}, ${weeklySetCount} sets`} gap={12}>
      <Text variant="bodyMedium" style={styles.name}>
        {name}
      </Text>
      <Column fill aria-hidden>
        <ProgressBar label={name} fraction={fraction} />
      </Column>
      <Text variant="tableValue" align="right" style={styles.count}>
        {weeklySetCount}
      </Text>
    </Row>
  );
}

export function MuscleSets(): ReactNode {
  const today = useToday();
  const history = useHistory();
  const { getExercise } = useCatalog();
  const [weekCount, setWeekCount] = useState(1);
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = useMemo(
    () => listMuscleSetCounts(history.getSessionsSince(addDays(today, 1 - 7 * weekCount)), getExercise),
    [history, today, weekCount, getExercise],
  );
  const maxSetCount = counts[0]?.setCount ?? 1;
  const period = weekCount === 1 ? 'in the last 7 days' : `in the last ${weekCount} weeks`;
  const topMuscleNames = counts.slice(0, 3).map(({ muscle }) => MUSCLE_LABELS[muscle]);

  return (
    <TrendSection
      title="Sets per muscle"
      control={
        <SegmentedControl
          label="Muscle period"
          options={WEEK_COUNT_OPTIONS}
          value={weekCount}
          onChange={setWeekCount}
        />
      }
    >
      <BodyMap
        intensities={Object.fromEntries(
          counts.map(({ muscle, setCount }) => [muscle, setCount / maxSetCount]),
        )}
        label={counts.length === 0 ? 'No muscles trained' : `Trained most: ${topMuscleNames.join(', ')}`}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        {counts.length === 0
          ? `No working sets ${period}.`
          : `Working sets ${weekCount === 1 ? '' : 'a week '}${period}.\nA supporting muscle gets half a set.`}
      </Text>
      {(isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)).map(({ muscle, setCount }) => (
        <MuscleRow
          key={muscle}
          name={MUSCLE_LABELS[muscle]}
          weeklySetCount={roundToDecimals(setCount / weekCount, 1)}
          fraction={setCount / maxSetCount}
        />
      ))}
      {counts.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer muscles' : `Show all ${counts.length} muscles`}
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </TrendSection>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: '28%' },
  count: { minWidth: 32 },
});
