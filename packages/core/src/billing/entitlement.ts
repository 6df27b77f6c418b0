import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { timestampSchema } from '../time';
import { billingStoreSchema, subscriptionSchema } from './subscription';

export const TRIAL_DAYS = 7;
const MAX_RECEIPT_LENGTH = 20_000;

const entitlementSchema = z.object({
  aiEntitled: z.boolean(),
  /** Null until the trial is started. */
  trialEndsAt: timestampSchema.nullable(),
  /** Null unless a subscription is active. */
  subscription: subscriptionSchema.nullable(),
  /** The server time of this response. */
  verifiedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isTrialActive(trialEndsAt: number | null, now: number): boolean {
  return trialEndsAt !== null && now < trialEndsAt;
}

export const entitlementEndpoint = {
  method: 'GET',
  path: '/v1/billing/entitlement',
  summary: 'Read the entitlement to the paid tier',
  input: emptySchema,
  output: entitlementSchema,
} satisfies Endpoint;

export const startTrialEndpoint = {
  method: 'POST',
  path: '/v1/billing/trial',
  summary: 'Start the trial, once per account',
  input: emptySchema,
  output: entitlementSchema,
} satisfies Endpoint;

export const verifyPurchaseEndpoint = {
  method: 'POST',
  path: '/v1/billing/purchases',
  summary: 'Verify a store purchase and bind it to the account',
  input: z.object({
    store: billingStoreSchema,
    /** An App Store signed transaction or a Google Play purchase token. */
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  }),
  output: entitlementSchema,
} satisfies Endpoint;
