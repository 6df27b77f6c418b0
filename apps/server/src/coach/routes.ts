import { generateWorkoutEndpoint, workoutPlanSchema } from '@tracker/core';
import { requireEntitlement } from '../billing/entitlements';
import type { Router } from '../http/router';
import type { Services } from '../services';

export function addCoachRoutes(router: Router, services: Services): void {
  router.addUserRoute(generateWorkoutEndpoint, async (workoutRequest, { userId }) => {
    await requireEntitlement(services, userId);
    return workoutPlanSchema.parse(JSON.parse(await services.workoutModel.generateWorkout(workoutRequest)));
  });
}
