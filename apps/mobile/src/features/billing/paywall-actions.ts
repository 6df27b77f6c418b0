import { startTrialEndpoint, type BillingPlan } from '@tracker/core';
import type { Account } from '../../data/account/account';
import { ApiError } from '../../data/api-client';
import type { Services } from '../../platform/services';
import { saveEntitlement, verifyEntitlement } from './entitlement-store';
import { submitPurchase, type PurchaseVerdict } from './submit-purchase';

export type PaywallOutcome =
  | PurchaseVerdict
  | 'trialStarted'
  | 'trialUsed'
  | 'restored'
  | 'alreadySubscribed'
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'requestFailed'
  | 'serverError';

function classifyRequestError(error: unknown): PaywallOutcome {
  return error instanceof ApiError ? 'serverError' : 'requestFailed';
}

export async function startTrial(account: Account, { clock }: Services): Promise<PaywallOutcome> {
  try {
    const entitlement = await account.api.callEndpoint(startTrialEndpoint, {});
    saveEntitlement(account, clock, entitlement);
    return entitlement.aiEntitled ? 'trialStarted' : 'trialUsed';
  } catch (error) {
    return classifyRequestError(error);
  }
}

export async function restoreSubscription(account: Account, services: Services): Promise<PaywallOutcome> {
  try {
    const purchases = await services.purchaseGateway.restorePurchases();
    if (purchases === null) return 'cancelled';
    const verdicts = await Promise.all(
      purchases.map((purchase) => submitPurchase(account, services, purchase)),
    );
    if (verdicts.includes('active')) return 'restored';
    if (verdicts.includes('unverified')) return 'restoreFailed';
    return verdicts.find((verdict) => verdict !== 'expired') ?? 'nothingToRestore';
  } catch {
    return 'restoreFailed';
  }
}

export async function purchaseSubscription(
  account: Account,
  services: Services,
  plan: BillingPlan,
): Promise<PaywallOutcome> {
  // Nobody should pay while the server is unreachable, or after subscribing on another device.
  try {
    const { subscription } = await verifyEntitlement(account, services);
    if (subscription) return 'alreadySubscribed';
  } catch (error) {
    return classifyRequestError(error);
  }

  const result = await services.purchaseGateway.purchasePlan(plan, account.userId).catch(() => null);
  if (result === null) return 'purchaseFailed';
  if (result.status === 'purchased') return submitPurchase(account, services, result.purchase);
  if (result.status === 'alreadyOwned') return restoreSubscription(account, services);
  return result.status;
}
