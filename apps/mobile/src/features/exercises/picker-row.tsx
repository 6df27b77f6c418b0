import {
  EQUIPMENT_LABELS,
  formatRecordValue,
  formatRelativeDate,
  getBests,
  getRecordKind,
  type Exercise,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useHistory, useLoadContext } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { Column } from '../../ui/layout';
import { Quantity } from '../../ui/metric';
import { Pressable } from '../../ui/pressable';
import { SelectionMark } from '../../ui/selectable';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme/theme';

interface PickerRowProps {
  exercise: Exercise;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerRow({ exercise, isSelected, onPress }: PickerRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { unit } = useLoadContext(exercise.id);
  const performances = useHistory().getPerformances(exercise.id);
  const lastDate = performances.at(-1)?.session.localDate;
  const { best } = getBests(performances, exercise, 'alltime', today);
  return (
    <Pressable
      role="checkbox"
      aria-label={exercise.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <SelectionMark isSelected={isSelected} />
      <Column fill>
        <Text variant="bodyMedium">{exercise.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {EQUIPMENT_LABELS[exercise.equipment]}
          {lastDate !== undefined && ` · ${formatRelativeDate(lastDate, today)}`}
        </Text>
      </Column>
      {best ? (
        <Quantity {...formatRecordValue(best.value, getRecordKind(exercise), unit)} />
      ) : (
        <Text variant="footnote" color="textTertiary">
          {lastDate ? '—' : 'Not logged'}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
