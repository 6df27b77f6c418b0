import { generateWorkout, type WorkoutRequest } from '@tracker/core';

export interface WorkoutModel {
  /** Resolves to JSON text, which the caller validates against `workoutPlanSchema`. */
  generateWorkout(request: WorkoutRequest): Promise<string>;
}

export const rulesWorkoutModel: WorkoutModel = {
  generateWorkout: (request) => Promise.resolve(JSON.stringify(generateWorkout(request))),
};
