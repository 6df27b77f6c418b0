import { billingPlanSchema, DAY_MS, type BillingPlan, type BillingStore } from '@tracker/core';
import { z } from 'zod';
import type { ReceiptVerifier, VerifiedPurchase } from '../src/billing/receipt-verifier';

const PERIOD_DAYS: Record<BillingPlan, number> = { yearly: 365, monthly: 30 };

const receiptFieldsSchema = z.tuple([
  z.literal('fake-store'),
  billingPlanSchema,
  z.uuid(),
  z.coerce.number(),
]);

function parseReceipt(store: BillingStore, receipt: string): VerifiedPurchase | null {
  const { data: fields } = receiptFieldsSchema.safeParse(receipt.split(':'));
  if (!fields) return null;
  const [, plan, purchaserId, purchasedAt] = fields;
  return {
    store,
    subscriptionId: receipt,
    replacedSubscriptionId: null,
    purchaserId,
    plan,
    startedAt: purchasedAt,
    expiresAt: purchasedAt + PERIOD_DAYS[plan] * DAY_MS,
    isRevoked: false,
    renewal: null,
    reportedAt: purchasedAt,
  };
}

/** Accepts the receipt `fake-store:<plan>:<userId>:<purchasedAt>`. The fake store sends no events. */
export function createFakeReceiptVerifier(store: BillingStore): ReceiptVerifier<unknown> {
  return {
    verifyReceipt: (receipt) => Promise.resolve(parseReceipt(store, receipt)),
    verifyEvent: () => Promise.resolve(null),
  };
}
