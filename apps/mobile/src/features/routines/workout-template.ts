import { prefillRoutine, type Routine, type RoutineBlock, type Session } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import type { LocalStore } from '../../data/store/local-store';
import type { Services } from '../../platform/services';
import { createPendingBlock } from '../logger/add-exercises';
import { Workout } from '../logger/workout';

export interface WorkoutTemplate extends Pick<Session, 'title' | 'routineId'> {
  blocks: readonly RoutineBlock[];
}

export function getPrefilledBlocks(documents: DocumentStore, routine: Routine): RoutineBlock[] {
  return prefillRoutine(routine, documents.listBodies('routine'), documents.getHistory());
}

export function createRoutineTemplate(documents: DocumentStore, routine: Routine): WorkoutTemplate {
  return { title: routine.name, routineId: routine.id, blocks: getPrefilledBlocks(documents, routine) };
}

/** Starts a session with the sets of `template` pending. Throws when another session is active. */
export function startTemplate(template: WorkoutTemplate, store: LocalStore, services: Services): void {
  const blocks = template.blocks.map((block) =>
    createPendingBlock(block, store.documents, services.createId),
  );
  new Workout(store, services).startSession({ ...template, blocks });
}
