import { getFreeRoutineName, type Routine } from '@tracker/core';
import { useMemo } from 'react';
import { useDocumentList, useDocumentStore } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { attemptSave } from '../../ui/toast';
import { useStartWorkout } from './use-start-workout';
import { createRoutineTemplate, getPrefilledBlocks } from './workout-template';

/** Returns the routines in order of name. */
export function useRoutines(): readonly Routine[] {
  const routines = useDocumentList('routine');
  return useMemo(() => [...routines].sort((a, b) => a.name.localeCompare(b.name)), [routines]);
}

interface RoutineCommands {
  startRoutine: (routine: Routine) => void;
  duplicateRoutine: (routine: Routine) => void;
  deleteRoutine: (routine: Routine) => void;
}

export function useRoutineCommands(): RoutineCommands {
  const documents = useDocumentStore();
  const { clock, createId } = useServices();
  const startWorkout = useStartWorkout();
  return {
    startRoutine: (routine) => startWorkout(createRoutineTemplate(documents, routine)),
    deleteRoutine: ({ id }) => attemptSave(() => documents.deleteDocuments('routine', [{ id }])),
    duplicateRoutine: (routine) =>
      attemptSave(() =>
        documents.saveBody('routine', {
          id: createId(),
          name: getFreeRoutineName(routine.name, documents.listBodies('routine')),
          setsUpdatedAt: clock.getNow(),
          blocks: getPrefilledBlocks(documents, routine),
        }),
      ),
  };
}
