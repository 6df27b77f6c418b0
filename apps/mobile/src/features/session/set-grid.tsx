import { formatSet, isWorkingSet, type LoadContext, type SetEntry } from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { SET_TYPE_MARKS } from '../logger/set-labels';

interface SetCellProps {
  set: SetEntry;
  context: LoadContext;
  isRecord: boolean;
}

function SetCell({ set, context: { exercise, unit }, isRecord }: SetCellProps): ReactNode {
  const styles = useStyles();
  const mark = SET_TYPE_MARKS[set.type];
  const result = formatSet(set, exercise.tracking, unit);
  const effort = set.rpe === null ? null : `RPE ${set.rpe}`;
  const resultColor = isWorkingSet(set) ? 'textPrimary' : 'textTertiary';
  return (
    <Column
      accessible
      aria-label={[result, mark?.label, effort, isRecord && 'record'].filter(Boolean).join(', ')}
      align="center"
      justify="center"
      style={[styles.cell, isRecord && styles.recordCell]}
    >
      <Text variant="tableValue" color={isRecord ? 'record' : resultColor}>
        {result}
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
  sets: readonly SetEntry[];
  context: LoadContext;
  recordSetIds: ReadonlySet<string>;
}

/** Four sets a row; a cell widens when its text needs it. */
export function SetGrid({ sets, context, recordSetIds }: SetGridProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" wrap style={styles.grid}>
      {sets.map((set) => (
        <View key={set.id} style={styles.column}>
          <SetCell set={set} context={context} isRecord={recordSetIds.has(set.id)} />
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
