import { DAY_MS, HOUR_MS } from '../time';
import { isTrialActive, type Entitlement } from './entitlement';
import type { Subscription } from './subscription';

export const ENTITLEMENT_GRACE_MS = 72 * HOUR_MS;

/** What a device stores between verifications. */
export interface EntitlementCache {
  /** The server's latest response; null before the first. */
  entitlement: Entitlement | null;
  /** The server time of the first failed verification since that response. */
  graceStartedAt: number | null;
  /** The latest reading of the device clock, and the server time estimated for it. */
  clockReading: { deviceTime: number; serverTime: number };
}

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  entitlement: null,
  graceStartedAt: null,
  clockReading: { deviceTime: 0, serverTime: 0 },
};

export interface EntitlementStatus {
  isEntitled: boolean;
  canStartTrial: boolean;
  trialEndsAt: number | null;
  /** Rounded up; 0 unless the trial is running. */
  trialDaysLeft: number;
  /** The last known subscription, also after the grace has expired. */
  subscription: Subscription | null;
  /** True when a trial or subscription is suspended until the next successful verification. */
  isGraceExpired: boolean;
}

/** Counts only forward movement of the device clock, so setting it back gains no time. */
function estimateServerTime({ clockReading }: EntitlementCache, deviceTime: number): number {
  return clockReading.serverTime + Math.max(0, deviceTime - clockReading.deviceTime);
}

export function recordClockReading(cache: EntitlementCache, deviceTime: number): EntitlementCache {
  return { ...cache, clockReading: { deviceTime, serverTime: estimateServerTime(cache, deviceTime) } };
}

/** Ignores a response that arrives after a newer one. */
export function recordVerification(
  cache: EntitlementCache,
  entitlement: Entitlement,
  deviceTime: number,
): EntitlementCache {
  if (cache.entitlement && entitlement.verifiedAt < cache.entitlement.verifiedAt) return cache;
  return {
    entitlement,
    graceStartedAt: null,
    clockReading: { deviceTime, serverTime: entitlement.verifiedAt },
  };
}

export function recordFailedVerification(cache: EntitlementCache, deviceTime: number): EntitlementCache {
  return {
    ...recordClockReading(cache, deviceTime),
    graceStartedAt: cache.graceStartedAt ?? estimateServerTime(cache, deviceTime),
  };
}

/** Only a cancelled subscription is known to end at `expiresAt`; any other may have renewed. */
function isExpiryConfirmed({ renewalStatus, expiresAt }: Subscription, now: number): boolean {
  return renewalStatus === 'cancelled' && now >= expiresAt;
}

export function getEntitlementStatus(cache: EntitlementCache, deviceTime: number): EntitlementStatus {
  const { entitlement, graceStartedAt } = cache;
  const now = estimateServerTime(cache, deviceTime);
  const trialEndsAt = entitlement?.trialEndsAt ?? null;
  const subscription =
    entitlement?.subscription && !isExpiryConfirmed(entitlement.subscription, now)
      ? entitlement.subscription
      : null;
  const hasTrialOrSubscription = subscription !== null || isTrialActive(trialEndsAt, now);
  const isGraceExpired =
    hasTrialOrSubscription && graceStartedAt !== null && now >= graceStartedAt + ENTITLEMENT_GRACE_MS;
  return {
    isEntitled: hasTrialOrSubscription && !isGraceExpired,
    canStartTrial: trialEndsAt === null && subscription === null,
    trialEndsAt,
    trialDaysLeft: Math.max(0, Math.ceil(((trialEndsAt ?? now) - now) / DAY_MS)),
    subscription,
    isGraceExpired,
  };
}
