import { groupItems } from '../collections';
import type { WorkoutKey } from './source-ids';

/** Time zones differ by multiples of 15 minutes. */
const SHIFT_STEP_MIN = 15;
const DAY_MIN = 24 * 60;

/** Returns the time zone differences between `keys` and the `knownKeys` with the same sets, most frequent first. */
function listShiftsMin(keys: readonly WorkoutKey[], knownKeys: readonly WorkoutKey[]): number[] {
  const knownByFingerprint = groupItems(knownKeys, (key) => key.fingerprint);
  const counts = new Map<number, number>();
  for (const { fingerprint, startMinute } of keys) {
    for (const known of knownByFingerprint.get(fingerprint) ?? []) {
      const shiftMin = startMinute - known.startMinute;
      if (Math.abs(shiftMin) >= DAY_MIN || shiftMin % SHIFT_STEP_MIN !== 0) continue;
      counts.set(shiftMin, (counts.get(shiftMin) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort(([shiftA, countA], [shiftB, countB]) => countB - countA || Math.abs(shiftA) - Math.abs(shiftB))
    .map(([shiftMin]) => shiftMin);
}

/**
 * Returns the `keys` that were imported before. Each of `knownKeys` accounts for at most one of them.
 * With `canShift`, the starts may have moved to another time zone since.
 */
export function findKnownWorkouts(
  keys: readonly WorkoutKey[],
  knownKeys: readonly WorkoutKey[],
  canShift: boolean,
): Set<WorkoutKey> {
  const unclaimedByStart = groupItems(knownKeys, (key) => key.startMinute);
  const matchedKeys = new Set<WorkoutKey>();
  const confirmedShiftsMin = new Set<number>();

  function claimKeys(shiftMin: number, isMatch: (key: WorkoutKey, known: WorkoutKey) => boolean): void {
    for (const key of keys) {
      const candidates = unclaimedByStart.get(key.startMinute - shiftMin);
      if (!candidates || matchedKeys.has(key)) continue;
      const index = candidates.findIndex((known) => isMatch(key, known));
      if (index === -1) continue;
      candidates.splice(index, 1);
      matchedKeys.add(key);
      confirmedShiftsMin.add(shiftMin);
    }
  }

  // Daylight saving time gives one change of time zone several shifts.
  for (const shiftMin of canShift ? listShiftsMin(keys, knownKeys) : [0]) {
    claimKeys(shiftMin, (key, known) => key.fingerprint === known.fingerprint);
  }
  // A workout that was edited in the other app still has its start.
  for (const shiftMin of [...confirmedShiftsMin, 0]) claimKeys(shiftMin, () => true);
  return matchedKeys;
}
