import { formatCount, getAllSets, isLogged, type Session } from '@tracker/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { attemptSave } from '../../ui/toast';
import { useWorkout } from './use-workout';

interface EndSheetProps {
  session: Session;
  onClose: () => void;
}

export function FinishSheet({ session, onClose }: EndSheetProps): ReactNode {
  const workout = useWorkout();
  const pendingCount = getAllSets(session).filter((set) => !isLogged(set)).length;
  return (
    <ConfirmSheet
      title="Finish this workout?"
      message={`${formatCount(pendingCount, 'set')} you haven’t logged will be left out. Everything you logged is kept.`}
      confirmLabel="Finish workout"
      cancelLabel="Keep going"
      onConfirm={() => attemptSave(() => workout.finishSession())}
      onClose={onClose}
    />
  );
}

export function DiscardSheet({ session, onClose }: EndSheetProps): ReactNode {
  const workout = useWorkout();
  const loggedCount = getAllSets(session).filter(isLogged).length;
  return (
    <ConfirmSheet
      isDestructive
      title="Discard this workout?"
      message={
        loggedCount === 0
          ? 'You haven’t logged a set yet, so there is nothing to save.'
          : `${formatCount(loggedCount, 'logged set')} will be deleted. This can’t be undone.`
      }
      confirmLabel="Discard"
      cancelLabel="Keep going"
      onConfirm={() => attemptSave(() => workout.discardSession())}
      onClose={onClose}
    />
  );
}
