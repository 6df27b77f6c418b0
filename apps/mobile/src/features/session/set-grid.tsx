import { formatSet, isWorkingSet, type LoadContext, type SetValues } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { SET_TYPE_MARKS } from '../logger/set-labels';

type SetContext = Pick<LoadContext, 'exercise' | 'unit'>;

interface SetCellProps {
  set: SetValues;
  context: SetContext;
  isRecord: boolean;
}

function formatEffort({ rpe }: SetValues): string | null {
  return rpe ? `RPE ${rpe}` : null;
}

/** Returns the spoken text of a cell. */
export function describeSetCell({ set, context: { exercise, unit }, isRecord }: SetCellProps): string {
  const mark = SET_TYPE_MARKS[set.type ?? 'normal'];
  return [formatSet(set, exercise.tracking, unit), mark?.label, formatEffort(set), isRecord && 'record']
    .filter(Boolean)
    .join(', ');
}

function SetCell({ set, context, isRecord }: SetCellProps): ReactNode {
  const styles = useStyles();
  const mark = SET_TYPE_MARKS[set.type ?? 'normal'];
  const effort = formatEffort(set);
  const resultColor = isWorkingSet(set) ? 'textPrimary' : 'textTertiary';
  return (
    <Column
      accessible
      aria-label={describeSetCell({ set, context, isRecord })}
      align="center"
      justify="center"
      style={[styles.cell, isRecord && styles.recordCell]}
    >
      <Text variant="tableValue" color={isRecord ? 'record' : resultColor}>
        {formatSet(set, context.exercise.tracking, context.unit)}
      </Text>
      {mark && (
        <Text variant="caption" color={mark.color}>
          {mark.label}
        </Text>
      )}
      {(isRecord || effort !== null) && (
        <Row gap={4}>
          {isRecord && <Icon icon={Trophy} size={12} color="record" />}
          <Text variant="caption" color={isRecord ? 'record' : 'textSecondary'}>
            {effort ?? 'Record'}
          </Text>
        </Row>
      )}
    </Column>
  );
}

interface SetGridProps {
  sets: readonly SetValues[];
  context: SetContext;
  /** Elements of `sets`. */
  recordSets: readonly SetValues[];
}

/** Four sets a row; a cell widens when its text needs it. */
export function SetGrid({ sets, context, recordSets }: SetGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" wrap style={styles.grid}>
      {sets.map((set, index) => (
        <View key={index} style={styles.column}>
          <SetCell set={set} context={context} isRecord={recordSets.includes(set)} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { margin: -2 },
  column: { minWidth: '25%', padding: 2 },
  cell: { flexGrow: 1, minHeight: 50, padding: 4, borderRadius: RADII.cell, backgroundColor: colors.surface },
  recordCell: { backgroundColor: colors.recordSubtle },
}));
