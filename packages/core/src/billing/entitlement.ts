import { z } from 'zod';
import { timestampSchema } from '../time';
import { subscriptionSchema } from './subscription';

export const TRIAL_DAYS = 7;

export const entitlementSchema = z.object({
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
