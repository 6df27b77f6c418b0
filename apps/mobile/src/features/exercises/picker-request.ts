import type { Exercise } from '@tracker/core';
import { router } from 'expo-router';
import { create } from 'zustand';

export interface ExerciseSelection {
  /** In the order in which they were selected. */
  exerciseIds: string[];
  isSuperset: boolean;
}

export interface PickerRequest {
  title: string;
  /** When false, the first tap selects and closes the picker. */
  isMultiple: boolean;
  /** Lists the alternatives to this exercise first. */
  similarTo?: Exercise;
  /** Limits the list. */
  isAllowed?: (exercise: Exercise) => boolean;
  onSelect: (selection: ExerciseSelection) => void;
}

/** Route parameters cannot carry a callback, so the request waits here for the picker's route. */
export const usePickerRequest = create<PickerRequest | null>(() => null);

export function openExercisePicker(request: PickerRequest): void {
  usePickerRequest.setState(request, true);
  router.navigate('/exercise-picker');
}
