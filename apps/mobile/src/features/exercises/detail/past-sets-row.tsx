import { findBestSet, formatRelativeDate, formatVolume, getVolumeKg, type Performance } from '@tracker/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createStyles } from '../../../ui/theme/theme';
import { describeSetCell, SetGrid } from '../../session/set-grid';
import type { ExerciseDetail } from './use-exercise-detail';

export function PastSetsRow({
  detail,
  performance,
}: {
  detail: ExerciseDetail;
  performance: Performance;
}): ReactNode {
  const styles = useStyles();
  const { exercise, unit, today, records } = detail;
  const { session, sets } = performance;
  const recordSet =
    session.id === records.alltime.best?.sessionId ? findBestSet(performance, exercise) : null;
  const volumeKg = getVolumeKg(sets, exercise);
  const dateText = formatRelativeDate(session.localDate, today);
  const spokenSets = sets.map((set) =>
    describeSetCell({ set, context: detail, isRecord: set === recordSet }),
  );
  return (
    <Pressable
      aria-label={`${dateText}: ${spokenSets.join('; ')}`}
      onPress={() => router.push(`/session/${session.id}`)}
      style={styles.row}
    >
      <Row gap={4}>
        <Text fill variant="bodyMedium">
          {dateText}
        </Text>
        {volumeKg > 0 && (
          <Text variant="footnote" color="textSecondary">
            {formatVolume(volumeKg, unit)} {unit}
          </Text>
        )}
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Row>
      <SetGrid sets={sets} context={detail} recordSets={recordSet ? [recordSet] : []} />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 8, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.border },
}));
