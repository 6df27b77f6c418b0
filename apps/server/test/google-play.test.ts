import { randomUUID } from 'node:crypto';
import { DAY_MS, entitlementEndpoint, verifyPurchaseEndpoint } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { generateKeyPair } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { googlePlayEventEndpoint } from '../src/billing/event-endpoints';
import { googlePlayConfigSchema } from '../src/billing/google-auth';
import { createGooglePlayVerifier } from '../src/billing/google-play-verifier';
import { parseConfig } from '../src/config';
import { startGoogleServer } from './google-server';
import { createTestServer, type TestUser } from './test-server';

const PERIOD_END = NOW + 30 * DAY_MS;

const google = await startGoogleServer();
const validPushToken = await google.signPushToken();
const googlePlay = createGooglePlayVerifier(
  parseConfig(googlePlayConfigSchema, google.variables),
  google.urls,
);
const server = await createTestServer({ receiptVerifiers: { appStore: null, googlePlay } });
let user: TestUser;
let purchaseToken: string;

function buildLineItems(expiresAt: number, productId = 'coach_monthly') {
  return [{ productId, expiryTime: new Date(expiresAt).toISOString() }];
}

function setPurchase(overrides = {}, token = purchaseToken) {
  google.purchases.set(token, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date(NOW).toISOString(),
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId },
    lineItems: buildLineItems(PERIOD_END),
    ...overrides,
  });
}

function sendReceipt(receipt = purchaseToken, sender = user) {
  return sender.callEndpoint(verifyPurchaseEndpoint, { store: 'googlePlay', receipt });
}

function sendEvent(
  notification: object = { subscriptionNotification: { purchaseToken } },
  token = validPushToken,
) {
  const message = { messageId: randomUUID(), data: btoa(JSON.stringify(notification)) };
  return server.callEndpoint(googlePlayEventEndpoint, { message }, { token });
}

async function getEntitlementAt(now: number) {
  server.clock.now = now;
  return (await user.callEndpoint(entitlementEndpoint)).body;
}

beforeEach(async () => {
  user = await server.signInUser();
  purchaseToken = `token.${randomUUID()}`;
  setPurchase();
});

describe('a Google Play purchase', () => {
  it('entitles the purchaser', async () => {
    expect((await sendReceipt()).body).toMatchObject({
      aiEntitled: true,
      subscription: {
        store: 'googlePlay',
        plan: 'monthly',
        expiresAt: PERIOD_END,
        renewalStatus: 'renewing',
      },
    });
  });

  it('lapses at expiryTime', async () => {
    await sendReceipt();
    expect((await getEntitlementAt(PERIOD_END)).aiEntitled).toBe(false);
  });

  it('is acknowledged', async () => {
    await sendReceipt();
    expect(google.acknowledgedTokens).toContain(purchaseToken);
  });

  it('is not acknowledged twice', async () => {
    setPurchase({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
    await sendReceipt();
    expect(google.acknowledgedTokens).not.toContain(purchaseToken);
  });

  it('is granted when the acknowledgement fails', async () => {
    google.failingMethods.add('POST');
    expect((await sendReceipt()).body.aiEntitled).toBe(true);
  });

  it('is refused while payment is pending', async () => {
    setPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING', startTime: undefined });
    expect((await sendReceipt()).body.code).toBe('invalid_receipt');
  });

  it('is refused when Google does not know the token', async () => {
    expect((await sendReceipt('unknown')).body.code).toBe('invalid_receipt');
  });

  it('is refused when the token is not one path segment', async () => {
    expect((await sendReceipt(`${purchaseToken}?copy=1`)).body.code).toBe('invalid_receipt');
  });

  it('is refused for another account', async () => {
    expect((await sendReceipt(purchaseToken, await server.signInUser())).body.code).toBe(
      'purchase_of_other_account',
    );
  });

  it('is not called invalid during an outage at Google', async () => {
    google.failingMethods.add('GET');
    expect((await sendReceipt()).status).toBe(500);
  });

  it('keeps its token out of the database and the log', async () => {
    google.failingMethods.add('POST');
    await sendReceipt();
    expect(await server.findTablesContaining(purchaseToken)).toEqual([]);
    expect(server.logLines.join()).not.toContain(purchaseToken);
  });

  it('is refused when Google Play is not configured', async () => {
    server.services.receiptVerifiers = { appStore: null, googlePlay: null };
    expect((await sendReceipt()).body.code).toBe('store_not_configured');
  });
});

describe('a linked purchase token', () => {
  it('is replaced by the new purchase, which inherits its account', async () => {
    setPurchase({ lineItems: buildLineItems(NOW + 365 * DAY_MS, 'coach_yearly') });
    await sendReceipt();
    const newToken = randomUUID();
    setPurchase({ linkedPurchaseToken: purchaseToken, externalAccountIdentifiers: undefined }, newToken);
    await sendEvent({ subscriptionNotification: { purchaseToken: newToken } });
    expect((await getEntitlementAt(NOW)).subscription?.plan).toBe('monthly');
  });

  it('gives no access when it arrives after its replacement', async () => {
    const newToken = randomUUID();
    setPurchase(
      { linkedPurchaseToken: purchaseToken, subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' },
      newToken,
    );
    await sendReceipt(newToken);
    expect((await sendReceipt()).body.aiEntitled).toBe(false);
  });
});

describe('a Google Play event', () => {
  beforeEach(async () => {
    await sendReceipt();
  });

  it('extends access on renewal', async () => {
    setPurchase({ lineItems: buildLineItems(PERIOD_END + 30 * DAY_MS) });
    await sendEvent();
    expect((await getEntitlementAt(PERIOD_END)).aiEntitled).toBe(true);
  });

  it('ends access at once on a refund that revokes the subscription', async () => {
    setPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });
    await sendEvent({ voidedPurchaseNotification: { purchaseToken } });
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(false);
  });

  it('keeps access on a refund of an older order', async () => {
    await sendEvent({ voidedPurchaseNotification: { purchaseToken } });
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(true);
  });

  it.each([
    ['CANCELED', 'cancelled'],
    ['IN_GRACE_PERIOD', 'paymentFailed'],
  ])('keeps access in state %s', async (state, renewalStatus) => {
    setPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    await sendEvent();
    expect(await getEntitlementAt(NOW)).toMatchObject({ aiEntitled: true, subscription: { renewalStatus } });
  });

  it.each(['ON_HOLD', 'PAUSED'])('ends access in state %s', async (state) => {
    setPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    await sendEvent();
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(false);
  });

  it('fails when the acknowledgement fails, so that Pub/Sub retries', async () => {
    google.failingMethods.add('POST');
    expect((await sendEvent()).status).toBe(500);
  });

  it('is accepted when it is a test notification', async () => {
    expect((await sendEvent({ testNotification: { version: '1.0' } })).status).toBe(200);
  });

  it.each([
    { aud: 'other' },
    { iss: 'other' },
    { email: 'other@example.com' },
    { email_verified: false },
    { exp: 1 },
  ])('is refused when its push token has %o', async (claims) => {
    expect((await sendEvent({}, await google.signPushToken(claims))).status).toBe(401);
  });

  it('is refused when another key signed its push token', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect((await sendEvent({}, await google.signPushToken({}, privateKey))).status).toBe(401);
  });

  it('is refused without a push token', async () => {
    expect((await sendEvent({}, '')).status).toBe(401);
  });
});
