import {
  EQUIPMENT_LABELS,
  formatRecordValue,
  formatRelativeDate,
  getRecordKind,
  getRecordValue,
  type Exercise,
  type Performance,
} from '@tracker/core';
import { memo, type ReactNode } from 'react';
import { useHistory, useLoadContext, useProfile } from '../../../data/hooks';
import { useToday } from '../../../platform/use-clock';
import { Sparkline } from '../../../ui/charts/sparkline';
import { Column, Row } from '../../../ui/layout';
import { Quantity } from '../../../ui/metric';
import { Pressable } from '../../../ui/pressable';
import { SelectionMark } from '../../../ui/selectable';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/typography';

/** A row reads only this many sessions, so its cost does not grow with the history. */
const TREND_SESSION_COUNT = 8;

function getRecentBestValues(performances: readonly Performance[], exercise: Exercise): number[] {
  return performances
    .slice(-TREND_SESSION_COUNT)
    .map(({ session, topSets }) =>
      Math.max(...topSets.map((set) => getRecordValue(set, exercise, session.bodyweightKg) ?? 0)),
    )
    .filter((value) => value > 0);
}

interface ExerciseRowProps {
  exercise: Exercise;
  /** Makes the row a checkbox; omit it for a button. */
  isSelected?: boolean;
  onPress: (exercise: Exercise) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  isSelected,
  onPress,
}: ExerciseRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const profileUnit = useProfile().unit;
  const { unit } = useLoadContext(exercise.id);
  const performances = useHistory().getPerformances(exercise.id);

  const lastDate = performances.at(-1)?.session.localDate;
  const values = getRecentBestValues(performances, exercise);
  const lastValue = values.at(-1);
  const quantity =
    lastValue === undefined ? null : formatRecordValue(lastValue, getRecordKind(exercise), unit);
  const subtitle = [
    EQUIPMENT_LABELS[exercise.equipment],
    exercise.custom && 'Custom',
    lastDate && formatRelativeDate(lastDate, today),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={exercise.name}
      aria-checked={isSelected}
      accessibilityHint={quantity ? `${subtitle}, ${quantity.value} ${quantity.unit}` : subtitle}
      onPress={() => onPress(exercise)}
      style={styles.row}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <Column fill>
        <Text variant="bodyMedium">{exercise.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      {!isLargeText && <Sparkline values={values} color={isSelected ? 'accent' : 'textTertiary'} />}
      <Row justify="flex-end" style={styles.value}>
        {quantity ? (
          <Quantity value={quantity.value} unit={quantity.unit === profileUnit ? undefined : quantity.unit} />
        ) : (
          <Text variant="footnote" color="textTertiary">
            {lastDate || isLargeText ? '—' : 'Not logged'}
          </Text>
        )}
      </Row>
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  value: { minWidth: 54 },
}));
