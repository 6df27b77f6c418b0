import { createRoutine, type Routine, type Session } from '@tracker/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { ListRow } from '../../ui/list';
import { attemptSave, showToast } from '../../ui/toast';
import { describeBlocks } from './use-routine-description';

/** Replaces the exercises and sets of `routine` with those of `session`. */
export function UpdateRoutineRow({ routine, session }: { routine: Routine; session: Session }): ReactNode {
  const documents = useDocumentStore();
  const saveRoutine = (body: Routine): boolean => attemptSave(() => documents.saveBody('routine', body));

  function updateRoutine(): void {
    if (!saveRoutine(createRoutine({ ...routine, setsUpdatedAt: session.startedAt }, session.blocks))) return;
    showToast(`“${routine.name}” now matches this workout.`, {
      label: 'Undo',
      onPress: () => saveRoutine(routine),
    });
  }

  return (
    <ListRow
      icon={RefreshCw}
      title={`Update “${routine.name}”`}
      subtitle={`Keep your changes: ${describeBlocks(session.blocks)}`}
      onPress={updateRoutine}
    />
  );
}
