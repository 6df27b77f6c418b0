import { entitlementEndpoint, startTrialEndpoint, verifyPurchaseEndpoint } from '@tracker/core';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { getEntitlement, startTrial } from './entitlements';
import { appStoreEventEndpoint, googlePlayEventEndpoint } from './event-endpoints';
import { applyReceipt, applyStoreEvent, requireVerifier } from './purchases';

export function addBillingRoutes(router: Router, services: Services): void {
  router.addUserRoute(entitlementEndpoint, (_input, { userId }) => getEntitlement(services, userId));

  router.addUserRoute(startTrialEndpoint, async (_input, { userId }) => {
    await startTrial(services, userId);
    return getEntitlement(services, userId);
  });

  router.addUserRoute(verifyPurchaseEndpoint, async (input, { userId, log }) => {
    await applyReceipt(services, userId, input, log);
    return getEntitlement(services, userId);
  });

  router.addPublicRoute(appStoreEventEndpoint, async (body, { headers }) => {
    const event = await requireVerifier(services, 'appStore').verifyEvent(body, headers.authorization);
    await applyStoreEvent(services, event);
    return {};
  });

  router.addPublicRoute(googlePlayEventEndpoint, async (body, { headers }) => {
    const event = await requireVerifier(services, 'googlePlay').verifyEvent(body, headers.authorization);
    await applyStoreEvent(services, event);
    return {};
  });
}
