import {
  billingPlanSchema,
  DAY_MS,
  entitlementEndpoint,
  isTrialActive,
  startTrialEndpoint,
  TRIAL_DAYS,
  verifyPurchaseEndpoint,
  type Entitlement,
  type Subscription,
} from '@tracker/core';
import type { FakeServer } from './fake-server';

export function addFakeBilling(server: FakeServer) {
  let trialEndsAt: number | null = null;
  let subscription: Subscription | null = null;
  const getEntitlement = (): Entitlement => ({
    aiEntitled: subscription !== null || isTrialActive(trialEndsAt, Date.now()),
    trialEndsAt,
    subscription,
    verifiedAt: Date.now(),
  });

  function startTrial() {
    trialEndsAt ??= Date.now() + TRIAL_DAYS * DAY_MS;
    return getEntitlement();
  }

  /** The subscription stays active until `endSubscription`. */
  function startSubscription(overrides: Partial<Subscription> = {}) {
    subscription = {
      store: 'appStore',
      plan: 'yearly',
      expiresAt: Date.now() + 365 * DAY_MS,
      renewalStatus: 'renewing',
      ...overrides,
    };
    return getEntitlement();
  }

  function endSubscription() {
    subscription = null;
  }

  server.setHandler(entitlementEndpoint, getEntitlement);
  server.setHandler(startTrialEndpoint, startTrial);
  server.setHandler(verifyPurchaseEndpoint, ({ store, receipt }) =>
    startSubscription({ store, plan: billingPlanSchema.parse(receipt.split(':')[1]) }),
  );
  return { startTrial, startSubscription, endSubscription };
}
