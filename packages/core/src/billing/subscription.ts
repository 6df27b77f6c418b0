import { z } from 'zod';
import { timestampSchema } from '../time';

export const billingStoreSchema = z.enum(['appStore', 'googlePlay']);
export type BillingStore = z.infer<typeof billingStoreSchema>;

export const billingPlanSchema = z.enum(['yearly', 'monthly']);
export type BillingPlan = z.infer<typeof billingPlanSchema>;

/** The same in App Store Connect and in the Play Console. */
export const BILLING_PRODUCT_IDS: Record<BillingPlan, string> = {
  yearly: 'coach_yearly',
  monthly: 'coach_monthly',
};

export function findBillingPlan(productId: string | undefined): BillingPlan | undefined {
  return billingPlanSchema.options.find((plan) => BILLING_PRODUCT_IDS[plan] === productId);
}

const renewalStatusSchema = z.enum(['renewing', 'cancelled', 'paymentFailed']);
export type RenewalStatus = z.infer<typeof renewalStatusSchema>;

export const subscriptionSchema = z.object({
  store: billingStoreSchema,
  plan: billingPlanSchema,
  /** The end of the paid period, or of the store's billing grace period after a failed payment. */
  expiresAt: timestampSchema,
  renewalStatus: renewalStatusSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;
