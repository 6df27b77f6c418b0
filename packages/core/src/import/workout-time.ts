import { sum } from '../math';
import { sessionSchema } from '../sessions';
import { DAY_MS, HOUR_SEC, MINUTE_MS, SECOND_MS } from '../time';
import type { CsvFormat, ImportedSet, ImportedWorkout } from './imported-workout';

/** Includes the rest after the set. */
const ESTIMATED_SET_SEC = 150;
const MAX_SET_SEC = 300;
const MAX_IDLE_SEC = 2 * HOUR_SEC;
const MAX_UNTIMED_SEC = 4 * HOUR_SEC;
/** Bounds a duration that was edited in this app's export, so that `endedAt` stays a valid timestamp. */
const MAX_EXPORTED_SEC = (365 * DAY_MS) / SECOND_MS;

/** Returns the offset of the user's time zone at `timestamp`. */
export type GetUtcOffsetMin = (timestamp: number) => number;

export interface WorkoutTime {
  startedAt: number;
  endedAt: number;
  utcOffsetMin: number;
}

function findWallClockOffsetMin(wallClockMs: number, getUtcOffsetMin: GetUtcOffsetMin): number {
  return getUtcOffsetMin(wallClockMs - getUtcOffsetMin(wallClockMs) * MINUTE_MS);
}

function resolveStart(
  { start, sets }: ImportedWorkout,
  getUtcOffsetMin: GetUtcOffsetMin,
): Omit<WorkoutTime, 'endedAt'> {
  const { wallClockMs } = start;
  // Fitbod writes UTC wherever the user trained.
  if (start.utcOffsetMin === 0) return { startedAt: wallClockMs, utcOffsetMin: getUtcOffsetMin(wallClockMs) };
  const statedMin =
    start.utcOffsetMin ?? sets.find((set) => set.details?.session)?.details?.session?.utcOffsetMin;
  const isStated = statedMin !== undefined && sessionSchema.shape.utcOffsetMin.safeParse(statedMin).success;
  const utcOffsetMin = isStated ? statedMin : findWallClockOffsetMin(wallClockMs, getUtcOffsetMin);
  return { startedAt: wallClockMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** A workout that lasts longer than this beyond its timed rows had a forgotten Finish. */
function getMaxUntimedSec(untimedSets: readonly ImportedSet[]): number {
  if (untimedSets.some((set) => set.distanceM)) return MAX_UNTIMED_SEC;
  return Math.min(MAX_IDLE_SEC + untimedSets.length * MAX_SET_SEC, MAX_UNTIMED_SEC);
}

/** Estimates the duration from the sets when `statedSec` is missing or implausible. */
function getPlausibleDurationSec({ sets }: ImportedWorkout, statedSec: number | null): number {
  const timedSec = sum(sets.map((set) => set.durationSec ?? 0));
  const untimedSets = sets.filter((set) => set.durationSec === null);
  if (statedSec !== null && statedSec > 0 && statedSec - timedSec <= getMaxUntimedSec(untimedSets)) {
    return Math.max(statedSec, timedSec);
  }
  return timedSec + Math.min(untimedSets.length * ESTIMATED_SET_SEC, MAX_UNTIMED_SEC);
}

export function resolveWorkoutTime(
  workout: ImportedWorkout,
  format: CsvFormat,
  getUtcOffsetMin: GetUtcOffsetMin,
): WorkoutTime {
  const { startedAt, utcOffsetMin } = resolveStart(workout, getUtcOffsetMin);
  let { durationSec } = workout;
  if (format === 'hevy' && durationSec !== null) {
    // Hevy states the end as wall-clock time, and the clocks can change during a workout.
    const endWallClockMs = workout.start.wallClockMs + durationSec * SECOND_MS;
    durationSec -= (findWallClockOffsetMin(endWallClockMs, getUtcOffsetMin) - utcOffsetMin) * 60;
  }
  if (format !== 'tracker' || durationSec === null || durationSec > MAX_EXPORTED_SEC) {
    durationSec = getPlausibleDurationSec(workout, durationSec);
  }
  return { startedAt, endedAt: startedAt + Math.round(durationSec * SECOND_MS), utcOffsetMin };
}
