import { generateWorkout, type WorkoutRequest } from '@tracker/core';

export interface WorkoutModel {
  /** Resolves to JSON text, which the caller validates against `workoutPlanSchema`. `signal` aborts at the timeout. */
  generateWorkout(request: WorkoutRequest, signal: AbortSignal): Promise<string>;
}

export const rulesWorkoutModel: WorkoutModel = {
  generateWorkout: (request) => Promise.resolve(JSON.stringify(generateWorkout(request))),
};
