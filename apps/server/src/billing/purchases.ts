import type { BillingStore } from '@tracker/core';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import type { ReceiptVerifiers, StoreEvent } from './receipt-verifier';
import { deleteExpiredRefunds } from './refunds';
import { savePurchase } from './subscriptions';

export function requireVerifier<TStore extends BillingStore>(
  { receiptVerifiers }: Services,
  store: TStore,
): NonNullable<ReceiptVerifiers[TStore]> {
  const verifier = receiptVerifiers[store];
  if (!verifier)
    throw new ApiError(503, 'store_not_configured', `store: ${store} is not configured on this server`);
  return verifier;
}

export async function applyReceipt(
  services: Services,
  userId: string,
  { store, receipt }: { store: BillingStore; receipt: string },
  logger: FastifyBaseLogger,
): Promise<void> {
  const purchase = await requireVerifier(services, store).verifyReceipt(receipt);
  if (!purchase)
    throw new ApiError(400, 'invalid_receipt', 'receipt: not a paid subscription of this app', 'receipt');
  const ownerId = await savePurchase(services.database, purchase, { senderId: userId });
  // The purchase is granted either way; the app and the store event acknowledge it too.
  await purchase.acknowledgePurchase?.().catch((error: unknown) => {
    logger.warn({ err: error }, 'Acknowledging the purchase failed');
  });
  if (ownerId !== userId)
    throw new ApiError(409, 'purchase_of_other_account', 'receipt: belongs to another account', 'receipt');
}

/** `event` is null when its verifier refused it. After a rejection, the store sends the event again. */
export async function applyStoreEvent(
  { database, getNow }: Services,
  event: StoreEvent | null,
): Promise<void> {
  if (!event) throw new ApiError(401, 'invalid_event', 'The request is not authenticated as a store event');
  const { eventId, purchase } = event;
  if (!purchase) return;
  await deleteExpiredRefunds(database, getNow());
  const ownerId = await savePurchase(database, purchase, { eventId });
  if (ownerId !== null) await purchase.acknowledgePurchase?.();
}
