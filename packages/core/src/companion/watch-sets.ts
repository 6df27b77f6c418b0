import { MAX_MACHINE_KG } from '../limits';
import type { Session, SetEntry } from '../sessions';
import { convertToKg, getDisplayWeight } from '../units';
import { findSet, insertSet, normalizeSupersets, type SetChanges } from '../workout';
import type { LogSetCommand } from './watch-message';

/** A weight that the user did not change keeps its stored precision. */
export function getWatchSetChanges(
  set: SetEntry,
  { weight, unit, reps, durationSec }: LogSetCommand,
): SetChanges {
  const isWeightChanged = weight !== undefined && weight !== getDisplayWeight(set.kg, unit);
  return {
    kg: isWeightChanged ? Math.min(convertToKg(weight, unit), MAX_MACHINE_KG) : set.kg,
    reps: reps ?? set.reps,
    durationSec: durationSec ?? set.durationSec,
  };
}

/** Returns the index in `items` that restores the position that `id` has in `originalItems`. */
function getRestoredIndex(
  id: string,
  originalItems: readonly { id: string }[],
  items: readonly { id: string }[],
): number {
  const originalIds = originalItems.map((item) => item.id);
  const earlierIds = originalIds.slice(0, originalIds.indexOf(id));
  return items.findLastIndex((item) => earlierIds.includes(item.id)) + 1;
}

/**
 * Adds a set that arrived after Finish to `completed`. `original` is the session before Finish dropped its pending
 * sets. Returns null unless the set was one of those and is still missing.
 */
export function addLateSet(completed: Session, original: Session, command: LogSetCommand): Session | null {
  const location = findSet(original, command.setId);
  if (location?.set.loggedAt !== null || findSet(completed, command.setId)) return null;
  const { block, set } = location;
  const loggedSet = { ...set, ...getWatchSetChanges(set, command), loggedAt: command.issuedAt };

  const blocks = [...completed.blocks];
  const keptBlock = blocks.find(({ id }) => id === block.id);
  if (!keptBlock)
    blocks.splice(getRestoredIndex(block.id, original.blocks, blocks), 0, { ...block, sets: [] });

  const endedAt = Math.max(completed.endedAt ?? 0, command.issuedAt);
  const setIndex = getRestoredIndex(set.id, block.sets, keptBlock?.sets ?? []);
  return insertSet(
    { ...completed, endedAt, blocks: restoreSupersets(blocks, original) },
    block.id,
    setIndex,
    loggedSet,
  );
}

/** Finish dissolves a superset that is left with one exercise. */
function restoreSupersets(blocks: Session['blocks'], original: Session): Session['blocks'] {
  const originalGroups = new Map(original.blocks.map(({ id, supersetGroup }) => [id, supersetGroup]));
  return normalizeSupersets(
    blocks.map((block) => ({ ...block, supersetGroup: originalGroups.get(block.id) ?? block.supersetGroup })),
  );
}
