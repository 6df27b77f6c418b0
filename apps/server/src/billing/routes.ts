import { entitlementEndpoint, startTrialEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { getEntitlement, startTrial } from './entitlements';

export function addBillingRoutes(router: Router, services: Services): void {
  router.addUserRoute(entitlementEndpoint, (_input, { userId }) => getEntitlement(services, userId));

  router.addUserRoute(startTrialEndpoint, async (_input, { userId }) => {
    await startTrial(services, userId);
    return getEntitlement(services, userId);
  });
}
