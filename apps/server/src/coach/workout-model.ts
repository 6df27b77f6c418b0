import {
  createCoachReply,
  generateWorkout,
  type CoachReplyRequest,
  type WorkoutRequest,
} from '@tracker/core';

/** Each method resolves to JSON text, which the caller validates. `signal` aborts at the timeout. */
export interface WorkoutModel {
  /** The output must match `workoutPlanSchema`. */
  generateWorkout(request: WorkoutRequest, signal: AbortSignal): Promise<string>;
  /** The output must match `coachReplySchema`. */
  coachReply(request: CoachReplyRequest, signal: AbortSignal): Promise<string>;
}

export const rulesWorkoutModel: WorkoutModel = {
  generateWorkout: (request) => Promise.resolve(JSON.stringify(generateWorkout(request))),
  coachReply: (request) => Promise.resolve(JSON.stringify(createCoachReply(request))),
};
