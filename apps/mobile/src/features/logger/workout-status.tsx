import {
  formatDuration,
  formatVolume,
  getAllSets,
  getSessionTotals,
  isWorkingSet,
  SECOND_MS,
  summarizeSession,
  type Session,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useCatalog, useProfile } from '../../data/hooks';
import { useNow } from '../../platform/use-clock';
import { Text } from '../../ui/text';

function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
  return formatDuration(Math.floor((useNow(SECOND_MS) - startedAt) / SECOND_MS));
}

interface WorkoutStatusProps {
  session: Session;
  showsVolume?: boolean;
}

/** One line: elapsed time, sets and optionally volume. */
export function WorkoutStatus({ session, showsVolume }: WorkoutStatusProps): ReactNode {
  const { unit } = useProfile();
  const { setCount, volumeKg } = getSessionTotals(summarizeSession(session), useCatalog().getExercise);
  const plannedCount = getAllSets(session).filter(isWorkingSet).length;
  return (
    <Text variant="footnote" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
      <ElapsedTime startedAt={session.startedAt} />
      {plannedCount > 0 && ` · ${setCount} of ${plannedCount} sets`}
      {plannedCount > 0 && showsVolume && ` · ${formatVolume(volumeKg, unit)} ${unit}`}
    </Text>
  );
}
