import type { BillingPlan, BillingStore, StorePrices } from '@tracker/core';
import type { Unsubscribe } from './emitter';

/** A paid transaction. */
export interface StorePurchase {
  /** What the server verifies: an App Store signed transaction or a Google Play purchase token. */
  receipt: string;
  /** Until this is called, the store lists the purchase as unfinished. */
  finishTransaction(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** A pending purchase awaits approval or payment, and then reaches the listeners of `subscribe`. */
  | { status: 'pending' | 'cancelled' | 'alreadyOwned' };

/** The device's app store. A method rejects when the store fails or is unreachable. */
export interface PurchaseGateway {
  store: BillingStore;
  fetchPrices(): Promise<StorePrices>;
  /** Shows the store's payment sheet. The store records `userId` with the purchase. */
  purchasePlan(plan: BillingPlan, userId: string): Promise<PurchaseResult>;
  /** Returns the store account's active purchases, or null when the user cancels the store's sign-in. */
  restorePurchases(): Promise<StorePurchase[] | null>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Calls `listener` for each purchase or renewal that completes while the app runs. */
  subscribe(listener: (purchase: StorePurchase) => void): Unsubscribe;
  openSubscriptionSettings(plan: BillingPlan): Promise<void>;
}
