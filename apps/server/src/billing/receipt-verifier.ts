import type { BillingPlan, BillingStore, RenewalStatus } from '@tracker/core';
import type { AppStoreEventBody, GooglePlayEventBody } from './event-endpoints';

export interface Renewal {
  status: RenewalStatus;
  /** The end of the store's billing grace period, when it lies after `expiresAt`. */
  graceEndsAt: number | null;
}

/** One period of a subscription, as its store reported it at `reportedAt`. */
export interface VerifiedPurchase {
  store: BillingStore;
  /** The same for every period of the subscription. */
  subscriptionId: string;
  /** The subscription that this one replaces after a change of plan. */
  replacedSubscriptionId: string | null;
  /** The user id that the app gave the store. That account may have been deleted since. */
  purchaserId: string | null;
  plan: BillingPlan;
  startedAt: number;
  expiresAt: number;
  /** True when the period gives no access whatever `expiresAt` is, as after a refund. */
  isRevoked: boolean;
  /** Null when the report does not include it. */
  renewal: Renewal | null;
  reportedAt: number;
  /** Present while the store awaits confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreEvent {
  eventId: string;
  /** Null for an event that changes no subscription, such as a test. */
  purchase: VerifiedPurchase | null;
}

/** Both methods reject when the store is unreachable. */
export interface ReceiptVerifier<TEventBody> {
  /** Returns null unless `receipt` is a paid purchase of one of this app's plans. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
  /** Returns null unless the store sent the request. `authorization` is its header of that name. */
  verifyEvent(body: TEventBody, authorization: string | undefined): Promise<StoreEvent | null>;
}

/** A store that is not configured is null. */
export interface ReceiptVerifiers {
  appStore: ReceiptVerifier<AppStoreEventBody> | null;
  googlePlay: ReceiptVerifier<GooglePlayEventBody> | null;
}
