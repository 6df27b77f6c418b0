import { verifyPurchaseEndpoint } from '@tracker/core';
import type { Account } from '../../data/account/account';
import { ApiError } from '../../data/api-client';
import type { StorePurchase } from '../../platform/purchase-gateway';
import type { Services } from '../../platform/services';
import { saveEntitlement } from './entitlement-store';

/** After `invalid` and `unverified` the transaction stays unfinished. */
export type PurchaseVerdict = 'active' | 'expired' | 'otherAccount' | 'invalid' | 'unverified';

const VERDICTS_BY_ERROR_CODE: Partial<Record<string, PurchaseVerdict>> = {
  purchase_of_other_account: 'otherAccount',
  invalid_receipt: 'invalid',
};

async function verifyReceipt(
  account: Account,
  { purchaseGateway, clock }: Services,
  receipt: string,
): Promise<PurchaseVerdict> {
  try {
    const entitlement = await account.api.callEndpoint(verifyPurchaseEndpoint, {
      store: purchaseGateway.store,
      receipt,
    });
    saveEntitlement(account, clock, entitlement);
    return entitlement.subscription ? 'active' : 'expired';
  } catch (error) {
    return error instanceof ApiError ? (VERDICTS_BY_ERROR_CODE[error.code] ?? 'unverified') : 'unverified';
  }
}

/** Sends `purchase` to the server, and finishes its transaction only after the server has saved it. */
export async function submitPurchase(
  account: Account,
  services: Services,
  purchase: StorePurchase,
): Promise<PurchaseVerdict> {
  const verdict = await verifyReceipt(account, services, purchase.receipt);
  if (verdict !== 'invalid' && verdict !== 'unverified') {
    // A transaction that fails to finish is submitted again with the other unfinished ones.
    await purchase.finishTransaction().catch(() => undefined);
  }
  return verdict;
}
