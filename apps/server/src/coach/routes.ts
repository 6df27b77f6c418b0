import {
  COACH_THREAD_MESSAGE_COUNT,
  coachThreadEndpoint,
  deleteCoachMemoryEndpoint,
  generateWorkoutEndpoint,
  sendCoachMessageEndpoint,
  workoutPlanSchema,
  type CoachThread,
} from '@tracker/core';
import { requireEntitlement } from '../billing/entitlements';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { answerMessage } from './answer-message';
import { callModel } from './call-model';
import { deleteMemories, getCoachThread } from './thread';

export function addCoachRoutes(router: Router, services: Services): void {
  const getRecentThread = (userId: string): Promise<CoachThread> =>
    getCoachThread(services.database, userId, COACH_THREAD_MESSAGE_COUNT);

  router.addUserRoute(generateWorkoutEndpoint, async (workoutRequest, { userId }) => {
    await requireEntitlement(services, userId);
    return callModel(
      (signal) => services.workoutModel.generateWorkout(workoutRequest, signal),
      workoutPlanSchema,
    );
  });

  router.addUserRoute(sendCoachMessageEndpoint, async (input, { userId }) => {
    await requireEntitlement(services, userId);
    await answerMessage(services, userId, input);
    return getRecentThread(userId);
  });

  // These two need no entitlement: after a lapse, users still control what the coach knows about them.
  router.addUserRoute(coachThreadEndpoint, (_input, { userId }) => getRecentThread(userId));

  router.addUserRoute(deleteCoachMemoryEndpoint, async ({ key }, { userId }) => {
    await deleteMemories(services.database, userId, [key]);
    return getRecentThread(userId);
  });
}
