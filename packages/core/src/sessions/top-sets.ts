import { MAX_E1RM_REPS } from '../records/e1rm';
import { isWorkingSet, type SetValues } from './set-entry';
import type { BlockSummary } from './summary';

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

function getResult({ kg, reps, durationSec, distanceM }: SetValues): SetValues {
  const result: SetValues = { kg, reps };
  if (durationSec !== undefined) result.durationSec = durationSec;
  if (distanceM !== undefined) result.distanceM = distanceM;
  return result;
}

/**
 * Returns one entry per exercise, with the results of the sets that can hold a record.
 * The selection is valid for every tracking type, so editing an exercise does not invalidate it.
 */
export function selectTopSets(blocks: readonly BlockSummary[]): BlockSummary[] {
  const entries = new Map<string, BlockSummary>();
  for (const { exerciseId, sets } of blocks) {
    const entry = entries.get(exerciseId) ?? { exerciseId, sets: [] };
    entries.set(exerciseId, entry);
    for (const set of sets.filter(isWorkingSet)) {
      if (!entry.sets.some((earlier) => isAtLeastAsGood(earlier, set))) entry.sets.push(getResult(set));
    }
  }
  return [...entries.values()];
}
