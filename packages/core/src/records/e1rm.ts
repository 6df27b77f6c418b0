import type { Exercise } from '../exercises';
import { isWorkingSet, type SetValues } from '../sessions';

export const MAX_E1RM_REPS = 12;

/** Returns the Epley estimate in kg, or null for a warm-up, 0 kg, or `reps` outside 1–12. */
export function estimateOneRepMax(set: SetValues): number | null {
  if (!isWorkingSet(set) || set.kg <= 0 || set.reps < 1 || set.reps > MAX_E1RM_REPS) return null;
  return set.kg * (1 + set.reps / 30);
}

/** Returns the load that e1RM uses for a set of `kg`, or null for an exercise without an e1RM. */
export function getEffectiveKg(kg: number, exercise: Exercise, bodyweightKg: number): number | null {
  if (exercise.tracking === 'weightReps') return kg;
  if (!exercise.liftsBodyweight) return null;
  return exercise.tracking === 'assisted' ? bodyweightKg - kg : bodyweightKg + kg;
}

export function getSetE1rm(set: SetValues, exercise: Exercise, bodyweightKg: number): number | null {
  const kg = getEffectiveKg(set.kg, exercise, bodyweightKg);
  return kg === null ? null : estimateOneRepMax({ kg, reps: set.reps, type: set.type });
}
