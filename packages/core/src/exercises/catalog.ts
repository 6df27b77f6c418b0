import { BUNDLED_EXERCISES } from './bundled';
import { createExercise, type Exercise, type GetExercise } from './exercise';

export interface ExerciseCatalog {
  /** Bundled and custom exercises, archived ones included. */
  exercises: readonly Exercise[];
  getExercise: GetExercise;
}

export function createExerciseCatalog(customExercises: readonly Exercise[]): ExerciseCatalog {
  const exercises = [...BUNDLED_EXERCISES, ...customExercises];
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return {
    exercises,
    // A pull can deliver a session one page before the custom exercise that it references.
    getExercise: (id) =>
      exercisesById.get(id) ?? createExercise({ id, name: 'Custom exercise', custom: true }),
  };
}

export const BUNDLED_CATALOG: ExerciseCatalog = createExerciseCatalog([]);
