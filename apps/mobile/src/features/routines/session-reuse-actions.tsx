import {
  createRoutine,
  differsFromRoutine,
  getFreeRoutineName,
  getRoutineNameError,
  toRoutineBlock,
  type Session,
} from '@tracker/core';
import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { NameSheet } from '../../ui/sheets/name-sheet';
import { attemptSave, showToast } from '../../ui/toast';
import { UpdateRoutineRow } from './update-routine-row';
import { useRoutines } from './use-routines';
import { useStartWorkout } from './use-start-workout';

/** The rows that repeat a completed session, save it as a routine or update the routine that it started from. */
export function SessionReuseActions({ session }: { session: Session }): ReactNode {
  const documents = useDocumentStore();
  const { createId } = useServices();
  const routines = useRoutines();
  const startWorkout = useStartWorkout();
  const [isNaming, setIsNaming] = useState(false);
  // A skipped exercise stays in the session when it has a note.
  const blocks = session.blocks.filter(({ sets }) => sets.length > 0);
  if (blocks.length === 0) return null;

  const { title, routineId } = session;
  const sourceRoutine = routines.find(({ id }) => id === routineId);

  function saveRoutine(name: string): void {
    const routine = createRoutine({ id: createId(), name, setsUpdatedAt: session.startedAt }, blocks);
    if (!attemptSave(() => documents.saveBody('routine', routine))) return;
    setIsNaming(false);
    showToast(`“${name}” is in your routines.`, { label: 'View', onPress: () => router.push('/routines') });
  }

  return (
    <>
      <DividedList>
        {sourceRoutine && differsFromRoutine(blocks, sourceRoutine) && (
          <UpdateRoutineRow routine={sourceRoutine} session={{ ...session, blocks }} />
        )}
        <ListRow
          icon={Repeat}
          title="Repeat workout"
          hasChevron
          onPress={() => startWorkout({ title, routineId, blocks: blocks.map(toRoutineBlock) })}
        />
        <ListRow icon={BookmarkPlus} title="Save as routine" hasChevron onPress={() => setIsNaming(true)} />
      </DividedList>
      {isNaming && (
        <NameSheet
          title="Save as routine"
          initialName={getFreeRoutineName(title.trim(), routines)}
          saveLabel="Save routine"
          getError={(name) => getRoutineNameError(name, routines)}
          onSave={saveRoutine}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
