import { MAX_E1RM_REPS } from '../records/e1rm';
import { getExerciseSets } from './session';
import { isWorkingSet, type SetValues } from './set-entry';
import type { BlockSummary } from './summary';

/**
 * The sets of a session that can hold a record: each exercise id, followed by `kg, reps` of each of its sets,
 * or by an object for a set with a time or distance. Start-up parses this for every session, and one flat array
 * parses four times as fast as nested objects.
 */
export type PackedTopSets = (string | number | SetValues)[];

/** Compares only equal loads, because less weight is the better result in an assisted exercise. */
function isAtLeastAsGood(earlier: SetValues, set: SetValues): boolean {
  return (
    earlier.kg === set.kg &&
    earlier.reps >= set.reps &&
    (earlier.reps <= MAX_E1RM_REPS || set.reps > MAX_E1RM_REPS) &&
    (earlier.durationSec ?? 0) >= (set.durationSec ?? 0) &&
    (earlier.distanceM ?? 0) >= (set.distanceM ?? 0)
  );
}

/** The selection is valid for every tracking type, so editing an exercise does not invalidate it. */
function selectTopSets(sets: readonly SetValues[]): SetValues[] {
  const topSets: SetValues[] = [];
  for (const set of sets.filter(isWorkingSet)) {
    if (!topSets.some((earlier) => isAtLeastAsGood(earlier, set))) topSets.push(set);
  }
  return topSets;
}

function packSet(set: SetValues): PackedTopSets {
  return set.durationSec || set.distanceM ? [set] : [set.kg, set.reps];
}

export function packTopSets(blocks: readonly BlockSummary[]): PackedTopSets {
  const exerciseIds = new Set(blocks.map((block) => block.exerciseId));
  return [...exerciseIds].flatMap((exerciseId) => [
    exerciseId,
    ...selectTopSets(getExerciseSets({ blocks }, exerciseId)).flatMap(packSet),
  ]);
}

/** Returns one entry per exercise. */
export function unpackTopSets(packedSets: PackedTopSets): BlockSummary[] {
  const entries: BlockSummary[] = [];
  let sets: SetValues[] = [];
  let kg: number | null = null;
  for (const item of packedSets) {
    if (typeof item === 'string') {
      sets = [];
      entries.push({ exerciseId: item, sets });
    } else if (typeof item === 'object') {
      sets.push(item);
    } else if (kg === null) {
      kg = item;
    } else {
      sets.push({ kg, reps: item });
      kg = null;
    }
  }
  return entries;
}
