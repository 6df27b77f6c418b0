import { describe, expect, it } from 'vitest';
import { NOW } from '../../test/builders';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { Entitlement } from './entitlement';
import {
  EMPTY_ENTITLEMENT_CACHE,
  getEntitlementStatus,
  recordClockReading,
  recordFailedVerification,
  recordVerification,
} from './entitlement-cache';
import type { Subscription } from './subscription';

const SUBSCRIPTION: Subscription = {
  store: 'appStore',
  plan: 'monthly',
  expiresAt: NOW + DAY_MS,
  renewalStatus: 'renewing',
};

function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return { aiEntitled: true, trialEndsAt: null, subscription: SUBSCRIPTION, verifiedAt: NOW, ...overrides };
}

function buildCache(overrides: Partial<Entitlement> = {}) {
  return recordVerification(EMPTY_ENTITLEMENT_CACHE, buildEntitlement(overrides), NOW);
}

function addHours(hourCount: number) {
  return NOW + hourCount * HOUR_MS;
}

describe('the grace', () => {
  const failedCache = recordFailedVerification(buildCache(), NOW);

  it('keeps the entitlement until 72 h after a failed verification', () => {
    expect(getEntitlementStatus(failedCache, addHours(72) - 1).isEntitled).toBe(true);
  });

  it('expires 72 h after a failed verification', () => {
    expect(getEntitlementStatus(failedCache, addHours(72))).toMatchObject({
      isEntitled: false,
      isGraceExpired: true,
    });
  });

  it('starts at the first failure, not at the last success', () => {
    const cache = recordFailedVerification(buildCache(), addHours(500));
    expect(getEntitlementStatus(cache, addHours(571)).isEntitled).toBe(true);
  });

  it('is not extended by a retry', () => {
    const cache = recordFailedVerification(failedCache, addHours(71));
    expect(getEntitlementStatus(cache, addHours(72)).isEntitled).toBe(false);
  });

  it('ends when the clock is set back', () => {
    const cache = recordFailedVerification(failedCache, addHours(-1));
    expect(getEntitlementStatus(cache, addHours(-1)).isGraceExpired).toBe(true);
  });

  it('continues after a clock correction of one minute', () => {
    const cache = recordFailedVerification(failedCache, NOW - MINUTE_MS);
    expect(getEntitlementStatus(cache, NOW).isEntitled).toBe(true);
  });

  it('lasts 72 h when the clock was set back before the first failure', () => {
    const cache = recordFailedVerification(buildCache(), addHours(-100));
    expect(getEntitlementStatus(cache, addHours(-29)).isEntitled).toBe(true);
  });

  it('stays expired after the clock is set back', () => {
    const cache = recordClockReading(failedCache, addHours(72));
    expect(getEntitlementStatus(cache, NOW).isEntitled).toBe(false);
  });

  it('is reset by a successful verification', () => {
    const cache = recordVerification(
      failedCache,
      buildEntitlement({ verifiedAt: addHours(80) }),
      addHours(80),
    );
    expect(getEntitlementStatus(cache, addHours(80)).isEntitled).toBe(true);
  });

  it('grants nothing without an earlier success', () => {
    const cache = recordFailedVerification(EMPTY_ENTITLEMENT_CACHE, NOW);
    expect(getEntitlementStatus(cache, NOW).isEntitled).toBe(false);
  });

  it('does not apply to an expiry that the server confirms', () => {
    const cache = recordVerification(
      failedCache,
      buildEntitlement({ aiEntitled: false, subscription: null }),
      NOW,
    );
    expect(getEntitlementStatus(cache, NOW).isEntitled).toBe(false);
  });

  it('does not apply after a cancelled subscription expires', () => {
    const cache = recordFailedVerification(
      buildCache({ subscription: { ...SUBSCRIPTION, renewalStatus: 'cancelled' } }),
      NOW,
    );
    expect(getEntitlementStatus(cache, SUBSCRIPTION.expiresAt).isEntitled).toBe(false);
  });

  it('does not apply after trialEndsAt', () => {
    const cache = recordFailedVerification(buildCache({ subscription: null, trialEndsAt: addHours(1) }), NOW);
    expect(getEntitlementStatus(cache, addHours(1)).isEntitled).toBe(false);
  });
});

describe('getEntitlementStatus', () => {
  it('times the trial by the server when the device clock is wrong', () => {
    const trial = buildEntitlement({ subscription: null, trialEndsAt: NOW + 7 * DAY_MS });
    const cache = recordVerification(EMPTY_ENTITLEMENT_CACHE, trial, addHours(1000));
    expect(getEntitlementStatus(cache, addHours(1025))).toMatchObject({ isEntitled: true, trialDaysLeft: 6 });
  });

  it('offers no trial to a subscriber', () => {
    expect(getEntitlementStatus(buildCache(), NOW).canStartTrial).toBe(false);
  });
});

describe('recordVerification', () => {
  it('ignores a response that arrives after a newer one', () => {
    const cache = buildCache();
    expect(
      recordVerification(cache, buildEntitlement({ subscription: null, verifiedAt: NOW - 1 }), NOW),
    ).toBe(cache);
  });
});
