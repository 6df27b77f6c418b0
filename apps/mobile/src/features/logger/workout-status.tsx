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
import { useIsLargeText } from '../../ui/theme/typography';

function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
  return formatDuration(Math.floor((useNow(SECOND_MS) - startedAt) / SECOND_MS));
}

/** One line: elapsed time, sets and, unless the text is large, volume. */
export function WorkoutStatus({ session }: { session: Session }): ReactNode {
  const { unit } = useProfile();
  const { setCount, volumeKg } = getSessionTotals(summarizeSession(session), useCatalog().getExercise);
  const isLargeText = useIsLargeText();
  const plannedCount = getAllSets(session).filter(isWorkingSet).length;
  return (
    <Text variant="footnote" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
      <ElapsedTime startedAt={session.startedAt} />
      {plannedCount > 0 && ` · ${setCount} of ${plannedCount} sets`}
      {plannedCount > 0 && !isLargeText && ` · ${formatVolume(volumeKg, unit)} ${unit}`}
    </Text>
  );
}
