import type { Exercise } from '../exercises';
import { isWorkingSet, type Session, type SetValues } from '../sessions';
import type { LocalDate } from '../time';
import { getEffectiveKg, getEpleyKg, getSetE1rm, MAX_E1RM_REPS } from './e1rm';

/** The measure that ranks the sets of an exercise. */
export type RecordKind = 'e1rm' | 'reps' | 'duration' | 'distance';

export interface RecordEntry {
  /** In kg, reps, seconds or metres, by `RecordKind`; in kg for a rep max. */
  value: number;
  set: SetValues;
  sessionId: string;
  localDate: LocalDate;
}

/** The records of one exercise in one scope. */
export interface Bests {
  best: RecordEntry | null;
  /** Index n − 1 holds the heaviest set of at least n reps. */
  repMaxes: (RecordEntry | null)[];
}

export type RecordSession = Pick<Session, 'id' | 'localDate' | 'bodyweightKg'>;

export function getRecordKind({ tracking, liftsBodyweight }: Exercise): RecordKind {
  if (tracking === 'duration') return 'duration';
  if (tracking === 'distanceDuration') return 'distance';
  return tracking === 'weightReps' || liftsBodyweight ? 'e1rm' : 'reps';
}

/** Returns the set's value in the exercise's `RecordKind`, or null when the set cannot be a record. */
export function getRecordValue(set: SetValues, exercise: Exercise, bodyweightKg: number): number | null {
  const kind = getRecordKind(exercise);
  if (kind === 'e1rm') return getSetE1rm(set, exercise, bodyweightKg);
  const value = Math.round({ reps: set.reps, duration: set.durationSec, distance: set.distanceM }[kind] ?? 0);
  return isWorkingSet(set) && value > 0 ? value : null;
}

/** Compares at a resolution of 0.01, so that a unit conversion cannot break a tie. */
export function beatsRecord(value: number, record: { value: number } | null | undefined): boolean {
  return !record || (value > record.value && Math.round(value * 100) > Math.round(record.value * 100));
}

export function createBests(): Bests {
  return { best: null, repMaxes: new Array<RecordEntry | null>(MAX_E1RM_REPS).fill(null) };
}

export function copyBests({ best, repMaxes }: Bests): Bests {
  return { best, repMaxes: [...repMaxes] };
}

/**
 * Mutates `bests` to include `set`, and returns whether that changed it.
 * Call it in chronological order: the earlier entry keeps a tie.
 */
export function addSetToBests(
  bests: Bests,
  set: SetValues,
  exercise: Exercise,
  session: RecordSession,
): boolean {
  if (!isWorkingSet(set)) return false;
  const { id: sessionId, localDate, bodyweightKg } = session;
  let isChanged = false;
  const kg = getEffectiveKg(set.kg, exercise, bodyweightKg);
  const value = kg === null ? getRecordValue(set, exercise, bodyweightKg) : getEpleyKg(kg, set.reps);
  if (value !== null && beatsRecord(value, bests.best)) {
    bests.best = { value, set, sessionId, localDate };
    isChanged = true;
  }

  if (kg === null || kg <= 0) return isChanged;
  // Rep maxes never decrease toward fewer reps, so the first one that stands ends the search.
  let index = Math.min(set.reps, MAX_E1RM_REPS) - 1;
  while (index >= 0 && beatsRecord(kg, bests.repMaxes[index])) {
    bests.repMaxes[index] = { value: kg, set, sessionId, localDate };
    isChanged = true;
    index -= 1;
  }
  return isChanged;
}

/** Like `addSetToBests`, for the sets of one session. */
export function addSetsToBests(
  bests: Bests,
  sets: readonly SetValues[],
  exercise: Exercise,
  session: RecordSession,
): boolean {
  const isIndependentOfBodyweight = exercise.tracking === 'weightReps';
  let isChanged = false;
  for (const set of sets) {
    // Most sets are no heavier than an earlier set of at least their reps, and can then beat nothing.
    const earlierSet = bests.repMaxes[set.reps - 1]?.set;
    if (
      isIndependentOfBodyweight &&
      earlierSet &&
      earlierSet.reps <= MAX_E1RM_REPS &&
      set.kg <= earlierSet.kg
    )
      continue;
    if (addSetToBests(bests, set, exercise, session)) isChanged = true;
  }
  return isChanged;
}
