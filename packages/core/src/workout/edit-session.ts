// Each function returns a new session and keeps the identity of unchanged blocks and sets.
// The store writes, and React renders, only what changed.
import {
  createSet,
  isLogged,
  isWorkingSet,
  type ExerciseBlock,
  type Session,
  type SetEntry,
  type SetValues,
} from '../sessions';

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

export function removeSet(session: Session, setId: string): Session {
  return updateSiblingSets(session, setId, (sets) => sets.filter((set) => set.id !== setId));
}

export function removeBlock(session: Session, blockId: string): Session {
  return { ...session, blocks: session.blocks.filter((block) => block.id !== blockId) };
}

/** Returns true when `set` has no reps, time or distance to log. */
export function isBlankSet(set: SetValues): boolean {
  return set.reps === 0 && !set.durationSec && !set.distanceM;
}

function getMeasurements(set: SetValues): Pick<SetEntry, 'kg' | 'reps' | 'durationSec' | 'distanceM'> {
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
      const needsPrefill = !isLogged(set) && isBlankSet(set) && set.kg === 0 && set.type === loggedSet?.type;
      return needsPrefill ? { ...set, ...getMeasurements(loggedSet) } : set;
    });
  });
}

/** Appends a pending copy of the block's last working set. */
export function addSet(session: Session, blockId: string, setId: string): Session {
  return updateBlock(session, blockId, (block) => {
    const template = block.sets.findLast(isWorkingSet);
    return {
      ...block,
      sets: [...block.sets, createSet({ id: setId, ...(template && getMeasurements(template)) })],
    };
  });
}

/** Returns pending sets that repeat `previousSets`, or one blank set without history. */
export function createPendingSets(previousSets: readonly SetValues[], createId: CreateId): SetEntry[] {
  if (previousSets.length === 0) return [createSet({ id: createId() })];
  return previousSets.map((set) =>
    createSet({ id: createId(), type: set.type ?? 'normal', ...getMeasurements(set) }),
  );
}

/** Returns the first letter that no superset of `session` uses. */
export function getFreeSupersetGroup(session: Session): string | null {
  const usedGroups = new Set(session.blocks.map((block) => block.supersetGroup));
  return 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('').find((letter) => !usedGroups.has(letter)) ?? null;
}

/** Drops pending sets, and blocks that are left with neither sets nor notes. */
export function completeSession(session: Session, endedAt: number): Session {
  const blocks = session.blocks
    .map((block) => ({ ...block, sets: block.sets.filter(isLogged) }))
    .filter((block) => block.sets.length > 0 || block.notes !== '');
  return { ...session, status: 'completed', endedAt: Math.max(endedAt, session.startedAt), blocks };
}
