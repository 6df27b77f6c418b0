import { DAY_MS, entitlementEndpoint, startTrialEndpoint } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from './test-server';

const server = await createTestServer();

describe('trial', () => {
  it('does not start when the entitlement is read', async () => {
    const user = await server.signInUser();
    expect((await user.callEndpoint(entitlementEndpoint)).body).toMatchObject({
      aiEntitled: false,
      trialEndsAt: null,
    });
  });

  it('entitles the user for 7 days', async () => {
    const user = await server.signInUser();
    expect((await user.callEndpoint(startTrialEndpoint)).body).toMatchObject({
      aiEntitled: true,
      trialEndsAt: NOW + 7 * DAY_MS,
    });
  });

  it('cannot be started again after it ends', async () => {
    const user = await server.signInUser();
    await user.callEndpoint(startTrialEndpoint);
    server.clock.now += 7 * DAY_MS;
    expect((await user.callEndpoint(startTrialEndpoint)).body.aiEntitled).toBe(false);
  });
});
