import {
  findBestSet,
  formatRelativeDate,
  formatSet,
  formatVolume,
  getVolumeKg,
  isWorkingSet,
  type Performance,
  type SetType,
  type SetValues,
} from '@tracker/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { RADII } from '../../../ui/theme/metrics';
import { createStyles } from '../../../ui/theme/theme';
import type { ExerciseDetail } from './use-exercise-detail';

const SET_TYPE_NOTES: Record<SetType, string | null> = {
  normal: null,
  warmup: 'Warm-up',
  drop: 'Drop',
  failure: 'Failure',
};

function formatSetNote(set: SetValues): string {
  return [SET_TYPE_NOTES[set.type ?? 'normal'], set.rpe && `RPE ${set.rpe}`].filter(Boolean).join(' · ');
}

interface SetCellProps {
  detail: ExerciseDetail;
  set: SetValues;
  isRecord: boolean;
}

function SetCell({ detail, set, isRecord }: SetCellProps): ReactNode {
  const styles = useStyles();
  const color = isWorkingSet(set) ? 'textPrimary' : 'textTertiary';
  const note = formatSetNote(set);
  return (
    <Row gap={6} style={[styles.cell, isRecord && styles.recordCell]}>
      {isRecord && <Icon icon={Trophy} size={13} color="record" />}
      <Text variant="tableValue" color={isRecord ? 'record' : color}>
        {formatSet(set, detail.exercise.tracking, detail.unit)}
      </Text>
      {note !== '' && (
        <Text variant="caption" color={isRecord ? 'record' : 'textTertiary'}>
          {note}
        </Text>
      )}
    </Row>
  );
}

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
    [formatSet(set, exercise.tracking, unit), formatSetNote(set), set === recordSet && 'record']
      .filter(Boolean)
      .join(' '),
  );
  return (
    <Pressable
      aria-label={`${dateText}: ${spokenSets.join(', ')}`}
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
      <Row gap={4} wrap>
        {sets.map((set, index) => (
          <SetCell key={index} detail={detail} set={set} isRecord={set === recordSet} />
        ))}
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 8, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.border },
  cell: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.cell,
    backgroundColor: colors.surface,
  },
  recordCell: { backgroundColor: colors.recordSubtle },
}));
