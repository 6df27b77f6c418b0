import { createRoutine, createSession, getRoutineNameError, type Routine } from '@tracker/core';
import { useState, type ReactNode } from 'react';
import { useDocumentStore, useProfile } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { createPendingBlock } from '../logger/add-exercises';
import { DraftScreen } from '../logger/draft-screen';
import { useDraftSession } from '../logger/use-draft-session';
import { useRoutines } from './use-routines';
import { getPrefilledBlocks } from './workout-template';

interface RoutineFormProps {
  /** Null creates a routine. */
  routine: Routine | null;
  /** Leaves the screen after saving; by default, it goes back. */
  onSaved?: () => void;
}

/** Edits a routine as a draft session, so that it uses the logger's exercise cards. */
export function RoutineForm({ routine, onSaved }: RoutineFormProps): ReactNode {
  const documents = useDocumentStore();
  const { bodyweightKg } = useProfile();
  const { clock, createId } = useServices();
  const { draft, editor, hasChanges } = useDraftSession('routine', () => {
    const startedAt = clock.getNow();
    const routineBlocks = routine ? getPrefilledBlocks(documents, routine) : [];
    return createSession({
      id: routine?.id ?? createId(),
      title: routine?.name ?? '',
      startedAt,
      utcOffsetMin: clock.getUtcOffsetMin(startedAt),
      bodyweightKg,
      blocks: routineBlocks.map((block) => createPendingBlock(block, documents, createId)),
    });
  });
  const { leaveScreen, leaveSheet } = useLeaveGuard(hasChanges);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = draft.title.trim();
  const otherRoutines = useRoutines().filter(({ id }) => id !== draft.id);
  const nameError = getRoutineNameError(name, otherRoutines);
  const visibleError = hasSubmitted ? nameError : null;

  function saveRoutine(): void {
    setHasSubmitted(true);
    if (nameError !== null) return;
    const body = createRoutine({ id: draft.id, name, setsUpdatedAt: clock.getNow() }, draft.blocks);
    if (attemptSave(() => documents.saveBody('routine', body))) leaveScreen(onSaved);
  }

  return (
    <DraftScreen
      title={routine ? 'Edit routine' : 'New routine'}
      draft={draft}
      editor={editor}
      nameError={visibleError}
      saveError={visibleError}
      saveLabel="Save routine"
      onSave={saveRoutine}
    >
      {leaveSheet}
    </DraftScreen>
  );
}
