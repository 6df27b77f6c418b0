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

  // A pull can deliver a session one page before the custom exercise that it references.
  function getExercise(id: string): Exercise {
    const exercise = exercisesById.get(id);
    if (exercise) return exercise;
    // Store selectors compare by identity, so each id keeps its placeholder.
    const placeholder = createExercise({ id, name: 'Custom exercise', custom: true });
    exercisesById.set(id, placeholder);
    return placeholder;
  }

  return { exercises, getExercise };
}

export const BUNDLED_CATALOG: ExerciseCatalog = createExerciseCatalog([]);
