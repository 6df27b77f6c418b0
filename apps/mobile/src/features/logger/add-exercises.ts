import {
  createBlock,
  createPendingSets,
  getFreeSupersetGroup,
  getPriorPerformances,
  type CreateId,
  type Session,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getExerciseRestSec } from '../../data/store/selectors';
import type { ExerciseSelection } from '../exercises/picker-request';

/** Appends the selected exercises, each prefilled with its sets from last time. */
export function addExercises(
  session: Session,
  { exerciseIds, isSuperset }: ExerciseSelection,
  documents: DocumentStore,
  createId: CreateId,
): Session {
  const supersetGroup = isSuperset ? getFreeSupersetGroup(session) : null;
  const blocks = exerciseIds.map((exerciseId) => {
    const previousSets = getPriorPerformances(documents.getHistory(), exerciseId, session).at(-1)?.sets ?? [];
    const restSec = getExerciseRestSec(documents, exerciseId);
    return createBlock({
      id: createId(),
      exerciseId,
      supersetGroup,
      restSec,
      sets: createPendingSets(previousSets, createId),
    });
  });
  return { ...session, blocks: [...session.blocks, ...blocks] };
}
