import { randomUUID } from 'node:crypto';
import { DAY_MS, deleteAccountEndpoint, entitlementEndpoint, verifyPurchaseEndpoint } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { generateKeyPair } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';
import { appStoreConfigSchema, createAppStoreVerifier } from '../src/billing/app-store-verifier';
import { appStoreEventEndpoint } from '../src/billing/event-endpoints';
import { parseConfig } from '../src/config';
import { createAppStoreSigner } from './app-store-signer';
import { createTestServer, type TestUser } from './test-server';

const APP = { bundleId: 'com.example.tracker', appAppleId: 123, environment: 'Production' };
const PERIOD_END = NOW + 30 * DAY_MS;
const SECOND_PERIOD = {
  purchaseDate: PERIOD_END,
  expiresDate: PERIOD_END + 30 * DAY_MS,
  signedDate: PERIOD_END,
};
const REFUND = { revocationDate: NOW + 1, signedDate: NOW + 1 };

const apple = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const variables = {
  APPLE_BUNDLE_ID: APP.bundleId,
  APP_STORE_APP_ID: String(APP.appAppleId),
  APP_STORE_ROOT_CERTIFICATES: apple.rootCertificate,
};

function createVerifiers(overrides = {}) {
  const config = parseConfig(appStoreConfigSchema, { ...variables, ...overrides });
  return { appStore: createAppStoreVerifier(config, { checksRevocation: false }), googlePlay: null };
}

const server = await createTestServer({ receiptVerifiers: createVerifiers() });
let user: TestUser;
let originalTransactionId: string;

beforeEach(async () => {
  user = await server.signInUser();
  originalTransactionId = randomUUID();
});

function buildTransaction(overrides = {}) {
  const firstPeriod = { purchaseDate: NOW, expiresDate: PERIOD_END, signedDate: NOW };
  return {
    ...APP,
    ...firstPeriod,
    originalTransactionId,
    productId: 'coach_monthly',
    appAccountToken: user.userId,
    ...overrides,
  };
}

function sendReceipt(receipt: string, sender = user) {
  return sender.callEndpoint(verifyPurchaseEndpoint, { store: 'appStore', receipt });
}

async function sendTransaction(overrides = {}, sender = user) {
  return sendReceipt(await apple.signPayload(buildTransaction(overrides)), sender);
}

async function sendEvent(
  notificationType: string,
  {
    transaction = {},
    renewal = {},
    notificationUUID = randomUUID(),
    signer = apple,
    nestedSigner = apple,
  } = {},
) {
  const data = {
    ...APP,
    signedTransactionInfo: await nestedSigner.signPayload(buildTransaction(transaction)),
    signedRenewalInfo: await nestedSigner.signPayload({
      ...APP,
      autoRenewStatus: 1,
      signedDate: NOW,
      ...renewal,
    }),
  };
  const signedPayload = await signer.signPayload({
    notificationType,
    notificationUUID,
    signedDate: NOW,
    data,
  });
  return server.callEndpoint(appStoreEventEndpoint, { signedPayload });
}

async function getEntitlementAt(now: number, owner = user) {
  server.clock.now = now;
  return (await owner.callEndpoint(entitlementEndpoint)).body;
}

describe('an App Store receipt', () => {
  it('entitles the purchaser', async () => {
    expect((await sendTransaction()).body).toMatchObject({
      aiEntitled: true,
      subscription: { store: 'appStore', plan: 'monthly', expiresAt: PERIOD_END, renewalStatus: 'renewing' },
    });
  });

  it('lapses at the end of its period', async () => {
    await sendTransaction();
    expect(await getEntitlementAt(PERIOD_END)).toMatchObject({ aiEntitled: false, subscription: null });
  });

  it('is accepted from Sandbox, where App Review buys', async () => {
    expect((await sendTransaction({ environment: 'Sandbox' })).body.aiEntitled).toBe(true);
  });

  it('is refused from Sandbox when only Production is configured', async () => {
    server.services.receiptVerifiers = createVerifiers({ APP_STORE_ENVIRONMENTS: 'Production' });
    expect((await sendTransaction({ environment: 'Sandbox' })).body.code).toBe('invalid_receipt');
  });

  it.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.example.other' },
    { productId: 'other' },
  ])('is refused with %o', async (overrides) => {
    expect((await sendTransaction(overrides)).body.code).toBe('invalid_receipt');
  });

  it('is refused under an untrusted root', async () => {
    const receipt = await untrustedSigner.signPayload(buildTransaction());
    expect((await sendReceipt(receipt)).body.code).toBe('invalid_receipt');
  });

  it('is refused when the signing key is not the leaf certificate’s', async () => {
    const receipt = await apple.signPayload(buildTransaction(), (await generateKeyPair('ES256')).privateKey);
    expect((await sendReceipt(receipt)).body.code).toBe('invalid_receipt');
  });

  it('is refused when it is not a JWS', async () => {
    expect((await sendReceipt('text')).body.code).toBe('invalid_receipt');
  });
});

describe('an App Store event', () => {
  it('extends access on renewal', async () => {
    await sendTransaction();
    await sendEvent('DID_RENEW', { transaction: SECOND_PERIOD });
    expect((await getEntitlementAt(PERIOD_END)).subscription?.expiresAt).toBe(SECOND_PERIOD.expiresDate);
  });

  it('ends access at once on a refund', async () => {
    await sendTransaction();
    await sendEvent('REFUND', { transaction: REFUND });
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(false);
  });

  it('keeps a refund when the original receipt arrives later', async () => {
    await sendEvent('REFUND', { transaction: REFUND });
    expect((await sendTransaction()).body.aiEntitled).toBe(false);
  });

  it('applies a refund and its reversal by store time, not delivery order', async () => {
    await sendEvent('REFUND_REVERSED', { transaction: { signedDate: NOW + 2 } });
    await sendEvent('REFUND', { transaction: REFUND });
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(true);
  });

  it('keeps the current period when an older one is refunded', async () => {
    await sendEvent('DID_RENEW', { transaction: SECOND_PERIOD });
    await sendEvent('REFUND', {
      transaction: { revocationDate: PERIOD_END + 1, signedDate: PERIOD_END + 1 },
    });
    expect((await getEntitlementAt(PERIOD_END + 1)).aiEntitled).toBe(true);
  });

  it('keeps a cancellation when a newer receipt has no renewal information', async () => {
    await sendEvent('DID_CHANGE_RENEWAL_STATUS', { renewal: { autoRenewStatus: 0 } });
    expect((await sendTransaction({ signedDate: NOW + 1 })).body.subscription?.renewalStatus).toBe(
      'cancelled',
    );
  });

  it('keeps access during the billing grace period', async () => {
    const expiresAt = PERIOD_END + 16 * DAY_MS;
    await sendEvent('DID_FAIL_TO_RENEW', {
      renewal: { isInBillingRetryPeriod: true, gracePeriodExpiresDate: expiresAt },
    });
    expect((await getEntitlementAt(PERIOD_END)).subscription).toMatchObject({
      expiresAt,
      renewalStatus: 'paymentFailed',
    });
  });

  it('is applied once per notificationUUID', async () => {
    const notificationUUID = randomUUID();
    await sendEvent('SUBSCRIBED', { notificationUUID });
    expect((await sendEvent('REFUND', { notificationUUID, transaction: REFUND })).status).toBe(200);
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(true);
  });

  it('keeps the latest period when requests are concurrent', async () => {
    await Promise.all([
      sendEvent('DID_RENEW', { transaction: SECOND_PERIOD }),
      sendEvent('SUBSCRIBED'),
      sendTransaction(),
    ]);
    expect((await getEntitlementAt(PERIOD_END)).aiEntitled).toBe(true);
  });

  it.each(['signer', 'nestedSigner'])('is refused when its %s is untrusted', async (option) => {
    expect((await sendEvent('SUBSCRIBED', { [option]: untrustedSigner })).status).toBe(401);
  });

  it('is acknowledged when it has no transaction', async () => {
    const signedPayload = await apple.signPayload({
      notificationType: 'TEST',
      notificationUUID: randomUUID(),
      signedDate: NOW,
      data: APP,
    });
    expect((await server.callEndpoint(appStoreEventEndpoint, { signedPayload })).status).toBe(200);
  });
});

describe('the owner of an App Store subscription', () => {
  it('is the purchaser, even when another account sends the receipt first', async () => {
    expect((await sendTransaction({}, await server.signInUser())).body.code).toBe(
      'purchase_of_other_account',
    );
    expect((await getEntitlementAt(NOW)).aiEntitled).toBe(true);
  });

  it('is the first sender when the purchase names no account', async () => {
    const transaction = { appAccountToken: undefined };
    expect((await sendTransaction(transaction)).status).toBe(200);
    expect((await sendTransaction(transaction, await server.signInUser())).status).toBe(409);
  });

  it('changes when another account pays for a later period', async () => {
    await sendTransaction();
    const otherUser = await server.signInUser();
    await sendTransaction({ ...SECOND_PERIOD, appAccountToken: otherUser.userId }, otherUser);
    expect((await getEntitlementAt(PERIOD_END, otherUser)).aiEntitled).toBe(true);
    expect((await getEntitlementAt(PERIOD_END)).aiEntitled).toBe(false);
  });

  it('can restore it to a new account after account deletion', async () => {
    await sendTransaction();
    await user.callEndpoint(deleteAccountEndpoint);
    const newUser = await server.signInUser();
    await sendTransaction({}, newUser);
    await sendEvent('DID_RENEW', { transaction: SECOND_PERIOD });
    expect((await getEntitlementAt(PERIOD_END, newUser)).aiEntitled).toBe(true);
  });

  it('leaves no row after account deletion, even when the store keeps renewing', async () => {
    await sendEvent('SUBSCRIBED');
    await user.callEndpoint(deleteAccountEndpoint);
    expect((await sendEvent('DID_RENEW', { transaction: SECOND_PERIOD })).status).toBe(200);
    expect(await server.findTablesContaining(user.userId)).toEqual([]);
    expect(await server.findTablesContaining(originalTransactionId)).toEqual([]);
  });
});

describe('a receipt from before a refund', () => {
  async function restoreToNewAccount() {
    server.clock.now = NOW + DAY_MS;
    return (await sendTransaction({}, await server.signInUser())).body;
  }

  it('entitles no new account after the purchaser’s account is deleted', async () => {
    await sendEvent('REFUND', { transaction: REFUND });
    await user.callEndpoint(deleteAccountEndpoint);
    expect((await restoreToNewAccount()).aiEntitled).toBe(false);
  });

  it('entitles no new account when the refund follows the deletion', async () => {
    await user.callEndpoint(deleteAccountEndpoint);
    await sendEvent('REFUND', { transaction: REFUND });
    expect((await restoreToNewAccount()).aiEntitled).toBe(false);
  });

  it('entitles a new account after the refund is reversed', async () => {
    await user.callEndpoint(deleteAccountEndpoint);
    await sendEvent('REFUND', { transaction: REFUND });
    await sendEvent('REFUND_REVERSED', { transaction: { signedDate: NOW + 2 } });
    expect((await restoreToNewAccount()).aiEntitled).toBe(true);
  });
});

describe('App Store configuration', () => {
  it.each(['Xcode', 'Production,LocalTesting'])('refuses APP_STORE_ENVIRONMENTS=%s', (value) => {
    expect(() => createVerifiers({ APP_STORE_ENVIRONMENTS: value })).toThrow(/APP_STORE_ENVIRONMENTS/);
  });
});
