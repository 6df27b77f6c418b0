import {
  formatCount,
  formatMinutes,
  formatTimeOfDay,
  getAllSets,
  isLogged,
  isWorkingSet,
  MINUTE_MS,
  SECOND_MS,
  type Session,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useNow } from '../../platform/use-clock';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';

interface EndSheetProps {
  session: Session;
  onClose: () => void;
}

interface FinishSheetProps extends EndSheetProps {
  /** Without `endedAt`, the session ends now. */
  onFinish: (endedAt?: number) => void;
}

function describePendingSets(session: Session): string {
  const pendingSets = getAllSets(session).filter((set) => !isLogged(set));
  const workingCount = pendingSets.filter(isWorkingSet).length;
  const warmupCount = pendingSets.length - workingCount;
  const counts = [
    workingCount > 0 && formatCount(workingCount, 'set'),
    warmupCount > 0 && formatCount(warmupCount, 'warm-up'),
  ];
  return `${counts.filter(Boolean).join(' and ')} you haven’t logged will be left out. Everything you logged is kept.`;
}

/** Offers the time of the last set as the end of a session that was left running. */
export function LateFinishSheet({
  session,
  lastSetAt,
  onFinish,
  onClose,
}: FinishSheetProps & { lastSetAt: number }): ReactNode {
  const now = useNow(MINUTE_MS);
  const lastSetTime = formatTimeOfDay(lastSetAt, session.utcOffsetMin);
  const formatLength = (endedAt: number): string => formatMinutes((endedAt - session.startedAt) / SECOND_MS);
  return (
    <Sheet title="Forgot to finish?" onClose={onClose}>
      <Text color="textSecondary">
        Your last set was at {lastSetTime}. Ending there makes this workout {formatLength(lastSetAt)} long
        instead of {formatLength(now)}.
      </Text>
      {!getAllSets(session).every(isLogged) && (
        <Text color="textSecondary">{describePendingSets(session)}</Text>
      )}
      <Column gap={8} style={{ paddingTop: 8 }}>
        <Button label={`End at ${lastSetTime}`} onPress={() => onFinish(lastSetAt)} />
        <Button label="End now" variant="secondary" onPress={onFinish} />
      </Column>
    </Sheet>
  );
}

export function FinishSheet({ session, onFinish, onClose }: FinishSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="Finish this workout?"
      message={describePendingSets(session)}
      confirmLabel="Finish workout"
      cancelLabel="Keep going"
      onConfirm={onFinish}
      onClose={onClose}
    />
  );
}

export function DiscardSheet({
  session,
  onDiscard,
  onClose,
}: EndSheetProps & { onDiscard: () => void }): ReactNode {
  const loggedCount = getAllSets(session).filter(isLogged).length;
  const cardioCount = session.cardio.length;
  const discardedItems = [
    loggedCount > 0 && formatCount(loggedCount, 'logged set'),
    cardioCount > 0 && formatCount(cardioCount, 'cardio entry', 'cardio entries'),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      isDestructive
      title="Discard this workout?"
      message={
        discardedItems.length === 0
          ? 'You haven’t logged a set yet, so there is nothing to save.'
          : `${discardedItems.join(' and ')} will be deleted. This can’t be undone.`
      }
      confirmLabel="Discard"
      cancelLabel="Keep going"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
