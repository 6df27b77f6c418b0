import {
  createBlock,
  createPendingSets,
  getFreeSupersetGroup,
  getPriorPerformances,
  isLogged,
  isWorkingSet,
  prefillSets,
  roundConvertedLoads,
  swapBlock,
  type CreateId,
  type ExerciseBlock,
  type Session,
  type SetValues,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getExerciseRestSec, getLoadContext } from '../../data/store/selectors';
import type { ExerciseSelection } from '../exercises/picker-request';

interface BlockTemplate extends Partial<Pick<ExerciseBlock, 'notes' | 'supersetGroup'>> {
  exerciseId: string;
  sets: readonly SetValues[];
}

/** Returns a block of pending sets, with the rest and in the unit that are set for its exercise. */
export function createPendingBlock(
  template: BlockTemplate,
  documents: DocumentStore,
  createId: CreateId,
): ExerciseBlock {
  const block = createBlock({
    ...template,
    id: createId(),
    restSec: getExerciseRestSec(documents, template.exerciseId),
    sets: createPendingSets(template.sets, createId),
  });
  return roundConvertedLoads(block, getLoadContext(documents, template.exerciseId));
}

function getPreviousSets(
  session: Session,
  exerciseId: string,
  documents: DocumentStore,
): readonly SetValues[] {
  return getPriorPerformances(documents.getHistory(), exerciseId, session).at(-1)?.sets ?? [];
}

/** Appends the selected exercises, each prefilled with its sets from last time. */
export function addExercises(
  session: Session,
  { exerciseIds, isSuperset }: ExerciseSelection,
  documents: DocumentStore,
  createId: CreateId,
): Session {
  const supersetGroup = isSuperset ? getFreeSupersetGroup(session) : null;
  const blocks = exerciseIds.map((exerciseId) => {
    const sets = getPreviousSets(session, exerciseId, documents);
    return createPendingBlock({ exerciseId, supersetGroup, sets }, documents, createId);
  });
  return { ...session, blocks: [...session.blocks, ...blocks] };
}

/** Moves the pending working sets of `block` to `exerciseId`, prefilled from that exercise's last session. */
export function swapExercise(
  session: Session,
  block: ExerciseBlock,
  exerciseId: string,
  documents: DocumentStore,
  createId: CreateId,
): Session {
  const blankSets = block.sets
    .filter((set) => isWorkingSet(set) && !isLogged(set))
    .map(({ type }) => ({ type, kg: 0, reps: 0 }));
  const sets = prefillSets(blankSets, getPreviousSets(session, exerciseId, documents));
  return swapBlock(session, block.id, createPendingBlock({ exerciseId, sets }, documents, createId));
}
