import type { Exercise } from '@tracker/core';
import { router } from 'expo-router';
import { create } from 'zustand';

export interface ExerciseFormRequest {
  /** With an `id`, the custom exercise to edit; without one, the initial values of a new exercise. */
  fields: Partial<Exercise>;
  /** Runs after the form has closed, with the saved exercise or the existing one that the user chose instead. */
  onDone?: (exercise: Exercise) => void;
}

/** Route parameters cannot carry a callback, so the request waits here for the form's route. */
export const useExerciseFormRequest = create<ExerciseFormRequest | null>(() => null);

export function openExerciseForm(request: ExerciseFormRequest): void {
  useExerciseFormRequest.setState(request, true);
  router.navigate('/exercise-form');
}
