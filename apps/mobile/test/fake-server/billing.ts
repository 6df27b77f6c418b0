import {
  DAY_MS,
  entitlementEndpoint,
  isTrialActive,
  startTrialEndpoint,
  TRIAL_DAYS,
  type Entitlement,
} from '@tracker/core';
import type { FakeServer } from './fake-server';

export function addFakeBilling(server: FakeServer) {
  let trialEndsAt: number | null = null;
  const getEntitlement = (): Entitlement => ({
    aiEntitled: isTrialActive(trialEndsAt, Date.now()),
    trialEndsAt,
  });

  function startTrial() {
    trialEndsAt ??= Date.now() + TRIAL_DAYS * DAY_MS;
    return getEntitlement();
  }

  server.setHandler(entitlementEndpoint, getEntitlement);
  server.setHandler(startTrialEndpoint, startTrial);
  return { startTrial };
}
