import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { entitlementSchema } from './entitlement';
import { billingStoreSchema } from './subscription';

const MAX_RECEIPT_LENGTH = 20_000;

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
