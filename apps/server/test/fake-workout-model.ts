import { vi } from 'vitest';
import { rulesWorkoutModel, type WorkoutModel } from '../src/coach/workout-model';

/** Answers with `outputs` in order, and then as the rules engine does. */
export function createFakeWorkoutModel(...outputs: string[]) {
  const generateWorkout = vi.fn(rulesWorkoutModel.generateWorkout);
  for (const output of outputs) generateWorkout.mockResolvedValueOnce(output);
  return { ...rulesWorkoutModel, generateWorkout } satisfies WorkoutModel;
}
