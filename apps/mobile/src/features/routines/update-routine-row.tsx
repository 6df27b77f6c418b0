import { createRoutine, type Routine, type Session } from '@tracker/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { attemptSave, showToast } from '../../ui/toast';
import { describeBlocks } from './use-routine-description';

/** Replaces the exercises and sets of `routine` with those of `session`, after a confirmation. */
export function UpdateRoutineRow({ routine, session }: { routine: Routine; session: Session }): ReactNode {
  const documents = useDocumentStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function updateRoutine(): void {
    const body = createRoutine({ ...routine, setsUpdatedAt: session.startedAt }, session.blocks);
    if (!attemptSave(() => documents.saveBody('routine', body))) return;
    setIsConfirming(false);
    showToast(`“${routine.name}” is updated.`);
  }

  return (
    <>
      <ListRow
        icon={RefreshCw}
        title="Update routine"
        subtitle={`This workout differs from ${routine.name}`}
        hasChevron
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Update ${routine.name}?`}
          message="What you logged replaces the routine’s exercises, sets and notes. Anything you skipped is left out."
          confirmLabel="Update routine"
          cancelLabel="Keep it as it is"
          onConfirm={updateRoutine}
          onClose={() => setIsConfirming(false)}
        >
          <DividedList>
            <ListRow title="Now" subtitle={describeBlocks(routine.blocks)} />
            <ListRow title="After" subtitle={describeBlocks(session.blocks)} />
          </DividedList>
        </ConfirmSheet>
      )}
    </>
  );
}
