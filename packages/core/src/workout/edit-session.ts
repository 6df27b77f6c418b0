// Each function returns a new session and keeps the identity of unchanged blocks and sets.
// The store writes, and React renders, only what changed.
import { createSet, isLogged, type ExerciseBlock, type Session, type SetEntry } from '../sessions';
import { getLoadGroup, getSetMeasurements, isBlankSet } from './prefill-sets';
import { normalizeSupersets } from './supersets';

export type SetChanges = Partial<Omit<SetEntry, 'id'>>;

export function updateBlock(
  session: Session,
  blockId: string,
  update: (block: ExerciseBlock) => ExerciseBlock,
): Session {
  return {
    ...session,
    blocks: session.blocks.map((block) => (block.id === blockId ? update(block) : block)),
  };
}

/** Replaces the sets of the block that contains `setId`. */
function updateSiblingSets(
  session: Session,
  setId: string,
  update: (sets: SetEntry[]) => SetEntry[],
): Session {
  const parent = session.blocks.find((block) => block.sets.some((set) => set.id === setId));
  return parent
    ? updateBlock(session, parent.id, (block) => ({ ...block, sets: update(block.sets) }))
    : session;
}

export function updateSet(session: Session, setId: string, changes: SetChanges): Session {
  return updateSiblingSets(session, setId, (sets) =>
    sets.map((set) => (set.id === setId ? { ...set, ...changes } : set)),
  );
}

/** Like `updateSet`, and a changed weight also replaces the same weight in the following pending sets. */
export function updateSetAndCarryWeight(session: Session, setId: string, changes: SetChanges): Session {
  return updateSiblingSets(session, setId, (sets) => {
    const setIndex = sets.findIndex((set) => set.id === setId);
    const original = sets[setIndex];
    if (!original) return sets;
    const updated = { ...original, ...changes };
    return sets.map((set, index) => {
      if (index === setIndex) return updated;
      const isFollower = index > setIndex && !isLogged(set) && getLoadGroup(set) === getLoadGroup(updated);
      return isFollower && set.kg === original.kg && set.kg !== updated.kg ? { ...set, kg: updated.kg } : set;
    });
  });
}

export function removeSet(session: Session, setId: string): Session {
  return updateSiblingSets(session, setId, (sets) => sets.filter((set) => set.id !== setId));
}

export function insertSet(session: Session, blockId: string, index: number, set: SetEntry): Session {
  return updateBlock(session, blockId, (block) => ({
    ...block,
    sets: [...block.sets.slice(0, index), set, ...block.sets.slice(index)],
  }));
}

export function removeBlock(session: Session, blockId: string): Session {
  return { ...session, blocks: normalizeSupersets(session.blocks.filter((block) => block.id !== blockId)) };
}

/** Logs `setId` and prefills the block's blank pending sets with its values. */
export function logSet(session: Session, setId: string, now: number): Session {
  return updateSiblingSets(session, setId, (sets) => {
    const loggedSet = sets.find((set) => set.id === setId);
    return sets.map((set) => {
      if (set === loggedSet) return { ...set, loggedAt: now };
      const needsPrefill = !isLogged(set) && isBlankSet(set) && set.type === loggedSet?.type;
      return needsPrefill ? { ...set, ...getSetMeasurements(loggedSet), kg: set.kg || loggedSet.kg } : set;
    });
  });
}

/** Appends a pending copy of the block's last set that is neither a warm-up nor a drop set. */
export function addSet(session: Session, blockId: string, setId: string): Session {
  return updateBlock(session, blockId, (block) => {
    const template = block.sets.findLast((set) => getLoadGroup(set) === 'normal');
    return {
      ...block,
      sets: [...block.sets, createSet({ id: setId, ...(template && getSetMeasurements(template)) })],
    };
  });
}
