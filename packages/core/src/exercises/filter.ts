import type { Equipment, Exercise, Muscle, Pattern } from './exercise';

/** A null field accepts every exercise. */
export interface ExerciseFilter {
  pattern: Pattern | null;
  /** Compared with the primary muscles only. */
  muscle: Muscle | null;
  equipment: Equipment | null;
}

export const EMPTY_EXERCISE_FILTER: ExerciseFilter = { pattern: null, muscle: null, equipment: null };

export function filterExercises(exercises: readonly Exercise[], filter: ExerciseFilter): Exercise[] {
  return exercises.filter(
    ({ pattern, primaryMuscles, equipment }) =>
      (filter.pattern === null || pattern === filter.pattern) &&
      (filter.muscle === null || primaryMuscles.includes(filter.muscle)) &&
      (filter.equipment === null || equipment === filter.equipment),
  );
}
