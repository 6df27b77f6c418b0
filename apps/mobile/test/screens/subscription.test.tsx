import { entitlementEndpoint, HOUR_MS, type Subscription } from '@tracker/core';
import { screen } from '@testing-library/react-native';
import { readEntitlement } from '../../src/features/billing/entitlement-store';
import { launchApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

/** Covers the API client's one retry of a failed GET. */
const REQUEST_RETRY_MS = 1000;

function openSettingsAsSubscriber(subscription: Partial<Subscription> = {}) {
  return launchApp({
    initialUrl: '/settings',
    prepareApp: ({ billing }) => billing.startSubscription(subscription),
  });
}

function getPlanRow() {
  return screen.getByRole('button', { name: /Coach plan/ });
}

describe('the Coach plan row', () => {
  it('leads a free user to the Paywall and back', async () => {
    await launchApp({ initialUrl: '/settings' });
    await tapControl(/Coach plan/);
    await tapControl('Subscribe for $59.99 a year');
    expect(getPlanRow()).toHaveTextContent(/Yearly/);
  });

  it('leads a subscriber to the store’s settings', async () => {
    const app = await openSettingsAsSubscriber();
    await tapControl(/Coach plan/);
    await tapControl('Manage subscription');
    expect(app.fakes.purchaseGateway.getSettingsOpenCount()).toBe(1);
  });

  it('shows when a cancelled plan ends', async () => {
    await openSettingsAsSubscriber({ renewalStatus: 'cancelled' });
    await tapControl(/Coach plan/);
    expect(screen.getByText('Cancelled. You keep Coach until 22 Oct 2027.')).toBeVisible();
  });

  it('shows the last known plan after a restart, before the server responds', async () => {
    const app = await openSettingsAsSubscriber();
    app.server.setHandler(entitlementEndpoint, () => new Promise<never>(() => undefined));
    await app.restartApp({ initialUrl: '/settings' });
    expect(getPlanRow()).toHaveTextContent(/Yearly/);
  });

  it('shows Free once the server confirms a lapse', async () => {
    const app = await openSettingsAsSubscriber();
    app.billing.endSubscription();
    await app.suspendApp(HOUR_MS);
    expect(getPlanRow()).toHaveTextContent(/Free/);
  });
});

describe('a subscriber who restarts offline', () => {
  async function restartOffline(initialUrl: string) {
    const app = await openSettingsAsSubscriber();
    app.server.isReachable = false;
    await app.restartApp({ initialUrl });
    await advanceTime(REQUEST_RETRY_MS);
    return app;
  }

  it('is still entitled 71 h later', async () => {
    const app = await restartOffline('/settings');
    await app.restartApp({ downtimeMs: 71 * HOUR_MS });
    expect(readEntitlement(app.account, app.fakes.clock).isEntitled).toBe(true);
  });

  it('is asked to connect 72 h later', async () => {
    const app = await restartOffline('/settings');
    await app.restartApp({ downtimeMs: 72 * HOUR_MS, initialUrl: '/paywall' });
    await advanceTime(REQUEST_RETRY_MS);
    expect(screen.getByText('Connect to keep using Coach')).toBeVisible();
  });

  it('gains no time by setting the clock back', async () => {
    const app = await restartOffline('/settings');
    await app.suspendApp(71 * HOUR_MS);
    await app.suspendApp(-71 * HOUR_MS);
    await app.restartApp({ downtimeMs: HOUR_MS, initialUrl: '/settings' });
    expect(getPlanRow()).toHaveTextContent(/Not confirmed/);
  });

  it('is entitled again on reconnection after the grace', async () => {
    const app = await restartOffline('/settings');
    await app.suspendApp(80 * HOUR_MS);
    await app.setOnline(true);
    expect(getPlanRow()).toHaveTextContent(/Yearly/);
  });
});
