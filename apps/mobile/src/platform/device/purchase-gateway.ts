import { BILLING_PRODUCT_IDS, type BillingPlan, type StorePrice, type StorePrices } from '@tracker/core';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { PurchaseGateway, PurchaseResult, StorePurchase } from '../purchase-gateway';

/** The outcomes that expo-iap reports as errors. */
const RESULTS_BY_ERROR_CODE: Partial<Record<Iap.ErrorCode, PurchaseResult>> = {
  [Iap.ErrorCode.UserCancelled]: { status: 'cancelled' },
  [Iap.ErrorCode.DeferredPayment]: { status: 'pending' },
  [Iap.ErrorCode.Pending]: { status: 'pending' },
  [Iap.ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
};

/** Returns null for a purchase that is not paid yet. */
function toStorePurchase(purchase: Iap.Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return { receipt: purchase.purchaseToken, finishTransaction: () => Iap.finishTransaction({ purchase }) };
}

function toStorePurchases(purchases: Iap.Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) => toStorePurchase(purchase) ?? []);
}

async function fetchProduct(plan: BillingPlan): Promise<Iap.ProductSubscription> {
  const sku = BILLING_PRODUCT_IDS[plan];
  const product = (await Iap.fetchProducts({ skus: [sku], type: 'subs' }))?.[0];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription with product id ${sku}`);
  return product;
}

async function fetchPrice(plan: BillingPlan): Promise<StorePrice> {
  const { id, displayPrice, price, currency } = await fetchProduct(plan);
  if (!price) throw new Error(`The store returned no price for product id ${id}`);
  return { text: displayPrice, amount: price, currency };
}

/** Google Play sells a subscription through an offer token. Each product has one base plan and no other offer. */
function getBasePlanOffers(product: Iap.ProductSubscription): Iap.AndroidSubscriptionOfferInput[] {
  const offerToken = product.subscriptionOffers?.[0]?.offerTokenAndroid;
  return offerToken ? [{ sku: product.id, offerToken }] : [];
}

/**
 * expo-iap reports the result as an event, but only returns an iOS transaction that it has emitted before.
 * Resolves to null when StoreKit ends the request without a transaction.
 */
function requestSubscription(product: Iap.ProductSubscription, userId: string): Promise<Iap.Purchase | null> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Iap.Purchase | null>((resolve, reject) => {
    function handlePurchase(purchase: Iap.Purchase): void {
      if (purchase.productId === product.id) resolve(purchase);
    }

    listeners.push(Iap.purchaseUpdatedListener(handlePurchase), Iap.purchaseErrorListener(reject));
    Iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: product.id, appAccountToken: userId },
        google: {
          skus: [product.id],
          obfuscatedAccountId: userId,
          subscriptionOffers: getBasePlanOffers(product),
        },
      },
    }).then((result) => {
      const purchase = Array.isArray(result) ? result[0] : result;
      // On Android, an empty result precedes the event that has the outcome.
      if (purchase || Platform.OS === 'ios') resolve(purchase ?? null);
    }, reject);
  }).finally(() => {
    for (const listener of listeners) listener.remove();
  });
}

async function fetchPrices(): Promise<StorePrices> {
  const [yearly, monthly] = await Promise.all([fetchPrice('yearly'), fetchPrice('monthly')]);
  return { yearly, monthly };
}

async function purchasePlan(plan: BillingPlan, userId: string): Promise<PurchaseResult> {
  try {
    const transaction = await requestSubscription(await fetchProduct(plan), userId);
    const purchase = transaction && toStorePurchase(transaction);
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  } catch (error) {
    const result = RESULTS_BY_ERROR_CODE[(error as Iap.ExpoPurchaseError).code ?? Iap.ErrorCode.Unknown];
    if (!result) throw error;
    return result;
  }
}

async function restorePurchases(): Promise<StorePurchase[] | null> {
  try {
    await Iap.restorePurchases();
  } catch (error) {
    if (Iap.isUserCancelledError(error)) return null;
    throw error;
  }
  return toStorePurchases(await Iap.getAvailablePurchases());
}

async function listUnfinishedPurchases(): Promise<StorePurchase[]> {
  if (Platform.OS === 'ios') return toStorePurchases(await Iap.getPendingTransactionsIOS());
  const purchases: Iap.PurchaseAndroid[] = await Iap.getAvailablePurchases();
  return toStorePurchases(purchases.filter((purchase) => !purchase.isAcknowledgedAndroid));
}

export function createDevicePurchaseGateway(): PurchaseGateway {
  let connection: Promise<boolean> | null = null;

  /** Connects on first use, and again after a failure, which may have been a lost connection. */
  async function callStore<TResult>(runOperation: () => Promise<TResult>): Promise<TResult> {
    try {
      connection ??= Iap.initConnection();
      await connection;
      return await runOperation();
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    fetchPrices: () => callStore(fetchPrices),
    purchasePlan: (plan, userId) => callStore(() => purchasePlan(plan, userId)),
    restorePurchases: () => callStore(restorePurchases),
    listUnfinishedPurchases: () => callStore(listUnfinishedPurchases),
    subscribe(listener) {
      const subscription = Iap.purchaseUpdatedListener((update) => {
        const purchase = toStorePurchase(update);
        if (purchase) listener(purchase);
      });
      return () => subscription.remove();
    },
    openSubscriptionSettings: (plan) =>
      callStore(() =>
        Iap.deepLinkToSubscriptions({
          skuAndroid: BILLING_PRODUCT_IDS[plan],
          packageNameAndroid: Constants.expoConfig?.android?.package,
        }),
      ),
  };
}
