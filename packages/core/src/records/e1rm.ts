import type { Exercise } from '../exercises';
import { isWorkingSet, type SetValues } from '../sessions/set-entry';

export const MAX_E1RM_REPS = 12;

/** Returns the ratio of a one-rep max to the load that can be lifted `reps` times. */
export function getEpleyFactor(reps: number): number {
  return 1 + reps / 30;
}

/** Returns the Epley estimate, or null for 0 kg or `reps` outside 1–12. */
export function getEpleyKg(kg: number, reps: number): number | null {
  return kg <= 0 || reps < 1 || reps > MAX_E1RM_REPS ? null : kg * getEpleyFactor(reps);
}

/** Returns the Epley estimate in kg, or null for a warm-up, 0 kg, or `reps` outside 1–12. */
export function estimateOneRepMax(set: SetValues): number | null {
  return isWorkingSet(set) ? getEpleyKg(set.kg, set.reps) : null;
}

/** Returns the load that e1RM uses for a set of `kg`, or null for an exercise without an e1RM. */
export function getEffectiveKg(kg: number, exercise: Exercise, bodyweightKg: number): number | null {
  if (exercise.tracking === 'weightReps') return kg;
  if (!exercise.liftsBodyweight) return null;
  if (exercise.tracking === 'assisted') return bodyweightKg - kg;
  return exercise.tracking === 'bodyweight' ? bodyweightKg + kg : null;
}

export function getSetE1rm(set: SetValues, exercise: Exercise, bodyweightKg: number): number | null {
  const kg = getEffectiveKg(set.kg, exercise, bodyweightKg);
  return kg === null ? null : estimateOneRepMax({ kg, reps: set.reps, type: set.type });
}
