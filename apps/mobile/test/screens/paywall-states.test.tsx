import { DAY_MS, verifyPurchaseEndpoint } from '@tracker/core';
import { screen } from '@testing-library/react-native';
import { createFakePurchaseGateway } from '../../dev/fakes/purchase-gateway';
import { ApiError } from '../../src/data/api-client';
import { launchApp, type TestApp } from '../test-app';
import { advanceTime, tapControl } from '../user-actions';

const SUBSCRIBE = 'Subscribe for $59.99 a year';
const START_TRIAL = 'Start 7-day free trial';

function openPaywall(prepareApp?: (app: TestApp) => void) {
  return launchApp({ initialUrl: '/paywall', prepareApp });
}

function refusePurchases(app: TestApp, status: number, code: string) {
  app.server.setHandler(verifyPurchaseEndpoint, () => {
    throw new ApiError(status, code, code);
  });
}

describe('prices', () => {
  it('disable Subscribe while they load', async () => {
    const purchaseGateway = {
      ...createFakePurchaseGateway(),
      fetchPrices: () => new Promise<never>(() => undefined),
    };
    await launchApp({ initialUrl: '/paywall', services: { purchaseGateway } });
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('load on retry after the store was unavailable', async () => {
    const app = await openPaywall(({ fakes }) => fakes.purchaseGateway.setAvailable(false));
    app.fakes.purchaseGateway.setAvailable(true);
    await tapControl('Try again');
    expect(screen.getByRole('radio', { name: 'Yearly, $59.99 a year' })).toBeChecked();
  });
});

describe('the trial', () => {
  it('shows its remaining days', async () => {
    const app = await openPaywall(({ billing }) => billing.startTrial());
    await app.suspendApp(2 * DAY_MS);
    expect(screen.getByText('Trial, 5 days left')).toBeVisible();
  });

  it('is not offered again after it ends', async () => {
    const app = await openPaywall(({ billing }) => billing.startTrial());
    await app.suspendApp(7 * DAY_MS);
    expect(screen.getByText('Trial ended')).toBeVisible();
    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  });
});

describe('a purchase', () => {
  it('opens the plan', async () => {
    await openPaywall();
    await tapControl(SUBSCRIBE);
    expect(screen.getByRole('heading', { name: 'Volume day' })).toBeVisible();
  });

  it('is bound to the selected plan and the user id', async () => {
    const app = await openPaywall();
    await tapControl('Monthly, $9.99 a month', 'radio');
    await tapControl('Subscribe for $9.99 a month');
    const purchases = await app.fakes.purchaseGateway.restorePurchases();
    expect(purchases?.[0]?.receipt).toContain(`monthly:${app.account.userId}`);
  });

  it('shows no error when the user cancels', async () => {
    await openPaywall(({ fakes }) => fakes.purchaseGateway.setPurchaseOutcome('cancelled'));
    await tapControl(SUBSCRIBE);
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
    expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  });

  it('explains a failed payment', async () => {
    await openPaywall(({ fakes }) => fakes.purchaseGateway.setPurchaseOutcome('failed'));
    await tapControl(SUBSCRIBE);
    expect(screen.getByText('The purchase didn’t go through')).toBeVisible();
  });

  it('is pending until it is approved', async () => {
    const app = await openPaywall(({ fakes }) => fakes.purchaseGateway.setPurchaseOutcome('pending'));
    await tapControl(SUBSCRIBE);
    expect(screen.getByText('Waiting for approval')).toBeVisible();
    app.fakes.purchaseGateway.approvePendingPurchases();
    await advanceTime();
    expect(screen.getByText('You’re on the Yearly plan')).toBeVisible();
  });

  it('takes no payment while offline', async () => {
    const app = await openPaywall();
    await app.setOnline(false);
    expect(screen.getByText('You’re offline')).toBeVisible();
    await tapControl(SUBSCRIBE);
    await advanceTime(1000);
    expect(await app.fakes.purchaseGateway.restorePurchases()).toEqual([]);
  });

  it('takes no payment after a subscription on another device', async () => {
    const app = await openPaywall();
    app.billing.startSubscription({ store: 'googlePlay' });
    await tapControl(SUBSCRIBE);
    expect(screen.getByText(/You subscribed through Google Play/)).toBeVisible();
    expect(await app.fakes.purchaseGateway.restorePurchases()).toEqual([]);
  });

  it('stays unfinished while the server cannot verify it', async () => {
    const app = await openPaywall((app) => refusePurchases(app, 500, 'internal_error'));
    await tapControl(SUBSCRIBE);
    expect(screen.getByText('Your purchase is safe')).toBeVisible();
    expect(await app.fakes.purchaseGateway.listUnfinishedPurchases()).toHaveLength(1);
  });

  it('is sent again and finished at the next start-up', async () => {
    const app = await openPaywall((app) => refusePurchases(app, 500, 'internal_error'));
    await tapControl(SUBSCRIBE);
    app.server.setHandler(verifyPurchaseEndpoint, () => app.billing.startSubscription());
    await app.restartApp({ initialUrl: '/paywall' });
    expect(screen.getByText('You’re on the Yearly plan')).toBeVisible();
    expect(await app.fakes.purchaseGateway.listUnfinishedPurchases()).toEqual([]);
  });
});

describe('Restore', () => {
  it('restores a purchase of the store account', async () => {
    const app = await openPaywall();
    await app.fakes.purchaseGateway.purchasePlan('yearly', app.account.userId);
    await tapControl('Restore');
    expect(screen.getByText('Your subscription is restored.')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await tapControl('Restore');
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  it('says when the purchase belongs to another account', async () => {
    const app = await openPaywall((app) => refusePurchases(app, 409, 'purchase_of_other_account'));
    await app.fakes.purchaseGateway.purchasePlan('yearly', 'other-user');
    await tapControl('Restore');
    expect(screen.getByText('Subscribed on another account')).toBeVisible();
  });
});
