import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { isTrialActive, type Entitlement } from './entitlement';
import type { Subscription } from './subscription';

const ENTITLEMENT_GRACE_MS = 72 * HOUR_MS;
/** The largest backward step that counts as the device correcting its own clock. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** What a device stores between verifications. */
export interface EntitlementCache {
  /** The server's latest response; null before the first. */
  entitlement: Entitlement | null;
  /** In server time; null until a verification fails after that response. */
  graceEndsAt: number | null;
  /** The latest reading of the device clock, and the server time estimated for it. */
  clockReading: { deviceTime: number; serverTime: number };
}

export const EMPTY_ENTITLEMENT_CACHE: EntitlementCache = {
  entitlement: null,
  graceEndsAt: null,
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

/** A clock that was set back hides any amount of elapsed time, so it ends a running grace. */
export function recordClockReading(cache: EntitlementCache, deviceTime: number): EntitlementCache {
  const serverTime = estimateServerTime(cache, deviceTime);
  const isSetBack = deviceTime < cache.clockReading.deviceTime - CLOCK_TOLERANCE_MS;
  const graceEndsAt = isSetBack && cache.graceEndsAt !== null ? serverTime : cache.graceEndsAt;
  return { ...cache, graceEndsAt, clockReading: { deviceTime, serverTime } };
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
    graceEndsAt: null,
    clockReading: { deviceTime, serverTime: entitlement.verifiedAt },
  };
}

export function recordFailedVerification(cache: EntitlementCache, deviceTime: number): EntitlementCache {
  const { graceEndsAt, clockReading } = recordClockReading(cache, deviceTime);
  return {
    ...cache,
    clockReading,
    graceEndsAt: graceEndsAt ?? clockReading.serverTime + ENTITLEMENT_GRACE_MS,
  };
}

/** Only a cancelled subscription is known to end at `expiresAt`; any other may have renewed. */
function isExpiryConfirmed({ renewalStatus, expiresAt }: Subscription, now: number): boolean {
  return renewalStatus === 'cancelled' && now >= expiresAt;
}

export function getEntitlementStatus(cache: EntitlementCache, deviceTime: number): EntitlementStatus {
  const { entitlement, graceEndsAt } = cache;
  const now = estimateServerTime(cache, deviceTime);
  const trialEndsAt = entitlement?.trialEndsAt ?? null;
  const subscription =
    entitlement?.subscription && !isExpiryConfirmed(entitlement.subscription, now)
      ? entitlement.subscription
      : null;
  const hasTrialOrSubscription = subscription !== null || isTrialActive(trialEndsAt, now);
  const isGraceExpired = hasTrialOrSubscription && graceEndsAt !== null && now >= graceEndsAt;
  return {
    isEntitled: hasTrialOrSubscription && !isGraceExpired,
    canStartTrial: trialEndsAt === null && subscription === null,
    trialEndsAt,
    trialDaysLeft: Math.max(0, Math.ceil(((trialEndsAt ?? now) - now) / DAY_MS)),
    subscription,
    isGraceExpired,
  };
}
