import { formatVolume, getVolumeKg, type ExerciseBlock } from '@tracker/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLoadContext } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { SetGrid } from './set-grid';

interface BlockDetailProps {
  block: ExerciseBlock;
  recordSetIds: ReadonlySet<string>;
}

export function BlockDetail({ block, recordSetIds }: BlockDetailProps): ReactNode {
  const context = useLoadContext(block.exerciseId);
  const { exercise, unit } = context;
  const volumeKg = getVolumeKg(block.sets, exercise);
  return (
    <Column style={styles.block}>
      <Pressable onPress={() => router.push(`/exercise/${exercise.id}`)} style={styles.heading}>
        <Row gap={6} fill>
          <Text variant="title3" style={styles.name}>
            {exercise.name}
          </Text>
          {block.supersetGroup !== null && <Badge label={block.supersetGroup} />}
        </Row>
        {volumeKg > 0 && (
          <Text variant="footnote" color="textSecondary">
            {formatVolume(volumeKg, unit)} {unit}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Pressable>
      <SetGrid
        sets={block.sets}
        context={context}
        recordSets={block.sets.filter(({ id }) => recordSetIds.has(id))}
      />
      {block.notes !== '' && (
        <Text variant="footnote" color="textSecondary" style={styles.note}>
          {block.notes}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: 12 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  name: { flexShrink: 1 },
  note: { paddingTop: 8 },
});
