import { EventEmitter } from 'node:events';
import { BILLING_PRODUCT_IDS } from '@tracker/core';
import { Platform } from 'react-native';
import { createDevicePurchaseGateway } from '../../src/platform/device/purchase-gateway';

const USER_ID = '5f0c2f0e-3f0b-4c57-9d53-0d6f3c1b7a11';
const SKU = BILLING_PRODUCT_IDS.yearly;

const nativeEvents = new EventEmitter();

/** Replaces only the Swift and Kotlin module, so that the JavaScript of expo-iap runs. */
const mockNativeModule = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  syncIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  addListener(eventName: string, listener: (payload: unknown) => void) {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  },
};

jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});

function buildPurchase(fields = {}) {
  return {
    id: '1',
    transactionId: '1',
    productId: SKU,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    purchaseState: 'purchased',
    purchaseToken: 'receipt',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...fields,
  };
}

function createGateway(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNativeModule.initConnection.mockResolvedValue(true);
  mockNativeModule.fetchProducts.mockResolvedValue(
    Object.values(BILLING_PRODUCT_IDS).map((id) => ({
      id,
      platform,
      type: 'subs',
      displayPrice: '$59.99',
      price: 59.99,
      currency: 'USD',
      subscriptionOffers: [{ offerTokenAndroid: 'base-plan' }],
    })),
  );
  return createDevicePurchaseGateway();
}

function emitAfterRequest(eventName: string, payload: object) {
  mockNativeModule.requestPurchase.mockImplementation(() => {
    setTimeout(() => nativeEvents.emit(eventName, payload), 0);
    return Promise.resolve([]);
  });
}

afterEach(() => jest.clearAllMocks());

describe('the App Store gateway', () => {
  it('returns the localized price', async () => {
    const { yearly } = await createGateway('ios').fetchPrices();
    expect(yearly).toEqual({ text: '$59.99', amount: 59.99, currency: 'USD' });
  });

  it('records the user id with a purchase', async () => {
    const gateway = createGateway('ios');
    mockNativeModule.requestPurchase.mockResolvedValue(buildPurchase());
    await gateway.purchasePlan('yearly', USER_ID);

    expect(mockNativeModule.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: SKU, appAccountToken: USER_ID } },
    });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('reports the error %s as %s', async (code, status) => {
    const gateway = createGateway('ios');
    mockNativeModule.requestPurchase.mockRejectedValue({ code });
    expect(await gateway.purchasePlan('yearly', USER_ID)).toEqual({ status });
  });

  it('reports a request that ends without a transaction as pending', async () => {
    const gateway = createGateway('ios');
    mockNativeModule.requestPurchase.mockResolvedValue(null);
    expect(await gateway.purchasePlan('yearly', USER_ID)).toEqual({ status: 'pending' });
  });

  it('restores the active purchases', async () => {
    const gateway = createGateway('ios');
    mockNativeModule.syncIOS.mockResolvedValue(true);
    mockNativeModule.getAvailableItems.mockResolvedValue([buildPurchase()]);
    expect(await gateway.restorePurchases()).toMatchObject([{ receipt: 'receipt' }]);
  });

  it('finishes a transaction without consuming it', async () => {
    const gateway = createGateway('ios');
    mockNativeModule.getPendingTransactionsIOS.mockResolvedValue([buildPurchase()]);
    const [purchase] = await gateway.listUnfinishedPurchases();
    await purchase.finishTransaction();

    expect(mockNativeModule.finishTransaction).toHaveBeenCalledWith(buildPurchase(), false);
  });
});

describe('the Google Play gateway', () => {
  it('requests the base plan for the user id', async () => {
    const gateway = createGateway('android');
    emitAfterRequest('purchase-updated', buildPurchase());
    await gateway.purchasePlan('yearly', USER_ID);

    expect(mockNativeModule.requestPurchase.mock.lastCall[0]).toMatchObject({
      obfuscatedAccountId: USER_ID,
      subscriptionOffers: [{ sku: SKU, offerToken: 'base-plan' }],
    });
  });

  it.each(['purchased', 'pending'])('takes the status %s from the purchase event', async (status) => {
    const gateway = createGateway('android');
    emitAfterRequest('purchase-updated', buildPurchase({ purchaseState: status }));
    expect(await gateway.purchasePlan('yearly', USER_ID)).toMatchObject({ status });
  });

  it('reports a subscription that the store account already owns', async () => {
    const gateway = createGateway('android');
    emitAfterRequest('purchase-error', { code: 'already-owned' });
    expect(await gateway.purchasePlan('yearly', USER_ID)).toEqual({ status: 'alreadyOwned' });
  });

  it('acknowledges only the purchases that are not acknowledged yet', async () => {
    const gateway = createGateway('android');
    mockNativeModule.getAvailableItems.mockResolvedValue([
      buildPurchase({ purchaseToken: 'old', isAcknowledgedAndroid: true }),
      buildPurchase({ purchaseToken: 'new', isAcknowledgedAndroid: false }),
    ]);
    for (const purchase of await gateway.listUnfinishedPurchases()) await purchase.finishTransaction();

    expect(mockNativeModule.acknowledgePurchaseAndroid.mock.calls).toEqual([['new']]);
  });

  it('connects again after a failed connection', async () => {
    const gateway = createGateway('android');
    mockNativeModule.initConnection.mockRejectedValueOnce(new Error('Billing is unavailable'));

    await expect(gateway.fetchPrices()).rejects.toThrow('Billing is unavailable');
    await expect(gateway.fetchPrices()).resolves.toHaveProperty('yearly');
  });
});
