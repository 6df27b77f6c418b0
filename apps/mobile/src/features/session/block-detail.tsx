import {
  formatCount,
  formatSet,
  formatVolume,
  getVolumeKg,
  isWorkingSet,
  type ExerciseBlock,
} from '@tracker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useLoadContext } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';

export function BlockDetail({
  block,
  recordSetIds,
}: {
  block: ExerciseBlock;
  recordSetIds: ReadonlySet<string>;
}): ReactNode {
  const styles = useStyles();
  const { exercise, unit } = useLoadContext(block.exerciseId);
  const workingSets = block.sets.filter(isWorkingSet);
  const warmupCount = block.sets.length - workingSets.length;
  const volumeKg = getVolumeKg(block.sets, exercise);
  const totals = [
    volumeKg > 0 && `${formatVolume(volumeKg, unit)} ${unit}`,
    warmupCount > 0 && formatCount(warmupCount, 'warm-up'),
  ];
  return (
    <Column gap={8} style={styles.block}>
      <Row gap={8} justify="space-between" wrap>
        <Row gap={6}>
          <Text role="heading" variant="title3">
            {exercise.name}
          </Text>
          {block.supersetGroup !== null && <Badge label={block.supersetGroup} />}
        </Row>
        <Text variant="footnote" color="textSecondary">
          {totals.filter(Boolean).join(' + ')}
        </Text>
      </Row>
      <Row gap={4} align="stretch" wrap>
        {workingSets.map((set) => {
          const isRecord = recordSetIds.has(set.id);
          return (
            <Column
              key={set.id}
              align="center"
              justify="center"
              style={[styles.set, isRecord && styles.recordSet]}
            >
              <Text variant="tableValue" color={isRecord ? 'record' : 'textPrimary'}>
                {formatSet(set, exercise.tracking, unit)}
              </Text>
              <Row gap={4}>
                {isRecord && <Icon icon={Trophy} size={12} color="record" />}
                {set.rpe !== null && (
                  <Text variant="caption" color={isRecord ? 'record' : 'textSecondary'}>
                    RPE {set.rpe}
                  </Text>
                )}
              </Row>
            </Column>
          );
        })}
      </Row>
      {block.notes !== '' && (
        <Text variant="footnote" color="textSecondary">
          {block.notes}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  block: { paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  set: {
    minWidth: '24%',
    minHeight: 50,
    padding: 6,
    borderRadius: RADII.cell,
    backgroundColor: colors.surface,
  },
  recordSet: { backgroundColor: colors.recordSubtle },
}));
