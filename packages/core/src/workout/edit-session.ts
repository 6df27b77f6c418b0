// Each function returns a new session and keeps the identity of unchanged blocks and sets.
// The store writes, and React renders, only what changed.
import {
  createSet,
  isLogged,
  type ExerciseBlock,
  type Session,
  type SetEntry,
  type SetType,
  type SetValues,
} from '../sessions';
import { normalizeSupersets } from './supersets';

export type CreateId = () => string;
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

/** A set to failure is loaded like a normal set; warm-ups and drop sets have their own weights. */
export function getLoadGroup({ type = 'normal' }: SetValues): SetType {
  return type === 'failure' ? 'normal' : type;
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

/** Returns true when `set` has no reps, time or distance to log. */
export function isBlankSet(set: SetValues): boolean {
  return set.reps === 0 && !set.durationSec && !set.distanceM;
}

export type SetMeasurements = Pick<SetEntry, 'kg' | 'reps' | 'durationSec' | 'distanceM'>;

export function getSetMeasurements(set: SetValues): SetMeasurements {
  return {
    kg: set.kg,
    reps: set.reps,
    durationSec: set.durationSec ?? null,
    distanceM: set.distanceM ?? null,
  };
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

/** Returns pending sets that repeat `previousSets`, or one blank set without history. */
export function createPendingSets(previousSets: readonly SetValues[], createId: CreateId): SetEntry[] {
  if (previousSets.length === 0) return [createSet({ id: createId() })];
  return previousSets.map((set) =>
    createSet({ id: createId(), type: set.type ?? 'normal', ...getSetMeasurements(set) }),
  );
}

/**
 * Gives each of `sets` the measurements of the set at the same index of its load group in `sourceSets`,
 * or of that group's last set. A set whose group is absent from `sourceSets` is unchanged.
 */
export function prefillSets<TSet extends SetValues>(
  sets: readonly TSet[],
  sourceSets: readonly SetValues[],
): TSet[] {
  return sets.map((set, index) => {
    const isPeer = (other: SetValues): boolean => getLoadGroup(other) === getLoadGroup(set);
    const sourcePeers = sourceSets.filter(isPeer);
    const source = sourcePeers[sets.slice(0, index).filter(isPeer).length] ?? sourcePeers.at(-1);
    return source ? { ...set, ...getSetMeasurements(source) } : set;
  });
}
