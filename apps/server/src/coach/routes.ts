import { generateWorkoutEndpoint, workoutPlanSchema } from '@tracker/core';
import { requireEntitlement } from '../billing/entitlements';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { callModel } from './call-model';

export function addCoachRoutes(router: Router, services: Services): void {
  router.addUserRoute(generateWorkoutEndpoint, async (workoutRequest, { userId }) => {
    await requireEntitlement(services, userId);
    return callModel(
      (signal) => services.workoutModel.generateWorkout(workoutRequest, signal),
      workoutPlanSchema,
    );
  });
}
