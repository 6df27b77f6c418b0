import type { StorePrices } from '@tracker/core';
import { createEmitter } from '../../src/platform/emitter';
import type { PurchaseGateway, PurchaseResult, StorePurchase } from '../../src/platform/purchase-gateway';

const PRICES: StorePrices = {
  yearly: { text: '$59.99', amount: 59.99, currency: 'USD' },
  monthly: { text: '$9.99', amount: 9.99, currency: 'USD' },
};

export type FakePurchaseOutcome = PurchaseResult['status'] | 'failed';

export interface FakePurchaseGateway extends PurchaseGateway {
  /** Sets how each later purchase ends. */
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  setAvailable(isAvailable: boolean): void;
  approvePendingPurchases(): void;
  getSettingsOpenCount(): number;
}

/** Issues the receipts that the dev server's fake verifier accepts: `fake-store:<plan>:<userId>:<purchasedAt>`. */
export function createFakePurchaseGateway(): FakePurchaseGateway {
  const updates = createEmitter<StorePurchase>();
  const paidPurchases: StorePurchase[] = [];
  const unfinishedPurchases = new Set<StorePurchase>();
  const pendingReceipts: string[] = [];
  let outcome: FakePurchaseOutcome = 'purchased';
  let isAvailable = true;
  let settingsOpenCount = 0;

  function callStore<TResult>(getResult: () => TResult): Promise<TResult> {
    return isAvailable
      ? Promise.resolve().then(getResult)
      : Promise.reject(new Error('The store is unavailable'));
  }

  function addPaidPurchase(receipt: string): StorePurchase {
    const purchase: StorePurchase = {
      receipt,
      finishTransaction: () =>
        callStore(() => {
          unfinishedPurchases.delete(purchase);
        }),
    };
    paidPurchases.push(purchase);
    unfinishedPurchases.add(purchase);
    return purchase;
  }

  return {
    store: 'appStore',
    fetchPrices: () => callStore(() => PRICES),
    purchasePlan: (plan, userId) =>
      callStore(() => {
        const receipt = `fake-store:${plan}:${userId}:${Date.now()}`;
        if (outcome === 'failed') throw new Error('The payment was declined');
        if (outcome === 'purchased') return { status: outcome, purchase: addPaidPurchase(receipt) };
        if (outcome === 'pending') pendingReceipts.push(receipt);
        return { status: outcome };
      }),
    restorePurchases: () => callStore(() => [...paidPurchases]),
    listUnfinishedPurchases: () => callStore(() => [...unfinishedPurchases]),
    subscribe: updates.subscribe,
    openSubscriptionSettings: () =>
      callStore(() => {
        settingsOpenCount += 1;
      }),
    setPurchaseOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    approvePendingPurchases() {
      for (const receipt of pendingReceipts.splice(0)) updates.emit(addPaidPurchase(receipt));
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
