import { z } from 'zod';
import { emptySchema, type Endpoint } from '../api';
import { timestampSchema } from '../time';

export const TRIAL_DAYS = 7;

export const entitlementSchema = z.object({
  aiEntitled: z.boolean(),
  /** Null until the trial is started. */
  trialEndsAt: timestampSchema.nullable(),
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
