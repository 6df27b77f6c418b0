import { findBillingPlan, findMaximum, type RenewalStatus } from '@tracker/core';
import { z } from 'zod';
import { hashToken } from '../keyring';
import type { VerifiedPurchase } from './receipt-verifier';

const timeSchema = z.iso.datetime().transform(Date.parse);

/** The fields of `SubscriptionPurchaseV2` that are read. An unpaid purchase has no times. */
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: timeSchema.optional() })),
});

/** The states that give access until `expiryTime`. */
const RENEWAL_STATUS_BY_STATE: Partial<Record<string, RenewalStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'paymentFailed',
};

/** Returns null for an unpaid purchase and for another product. Purchase tokens are kept only as hashes. */
export function parseGooglePlayPurchase(
  responseBody: unknown,
  purchaseToken: string,
  requestedAt: number,
): { purchase: VerifiedPurchase; needsAcknowledgement: boolean } | null {
  const {
    subscriptionState,
    acknowledgementState,
    startTime,
    linkedPurchaseToken,
    externalAccountIdentifiers,
    lineItems,
  } = subscriptionPurchaseSchema.parse(responseBody);
  // A deferred change of plan lists both products; the one in effect expires last.
  const lineItem = findMaximum(lineItems, ({ expiryTime }) => expiryTime ?? 0);
  const plan = findBillingPlan(lineItem?.productId);
  if (!plan || startTime === undefined || lineItem?.expiryTime === undefined) return null;

  const renewalStatus = RENEWAL_STATUS_BY_STATE[subscriptionState];
  const isRevoked = renewalStatus === undefined;
  return {
    purchase: {
      store: 'googlePlay',
      subscriptionId: hashToken(purchaseToken),
      replacedSubscriptionId: linkedPurchaseToken ? hashToken(linkedPurchaseToken) : null,
      purchaserId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      plan,
      startedAt: startTime,
      expiresAt: lineItem.expiryTime,
      isRevoked,
      renewal: { status: renewalStatus ?? 'cancelled', graceEndsAt: null },
      reportedAt: requestedAt,
    },
    needsAcknowledgement: !isRevoked && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
