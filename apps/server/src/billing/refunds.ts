import { and, eq, lt } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { hashToken } from '../keyring';
import type { VerifiedPurchase } from './receipt-verifier';
import { refunds } from './tables';

/**
 * An App Store receipt signed before a refund stays valid after it. Records the refund that `purchase` reports,
 * or returns `purchase` as revoked when its period was refunded later. Google Play always reports the current state.
 */
export async function reconcileRefund(
  transaction: Transaction,
  purchase: VerifiedPurchase,
): Promise<VerifiedPurchase> {
  const { store, subscriptionId, startedAt, expiresAt, isRevoked, reportedAt } = purchase;
  if (store !== 'appStore') return purchase;
  const periodHash = hashToken(`${subscriptionId}:${startedAt}`);

  if (isRevoked) {
    await transaction
      .insert(refunds)
      .values({ periodHash, reportedAt, expiresAt })
      .onConflictDoUpdate({
        target: refunds.periodHash,
        set: { reportedAt },
        setWhere: lt(refunds.reportedAt, reportedAt),
      });
    return purchase;
  }
  const isSamePeriod = eq(refunds.periodHash, periodHash);
  // A later report without a revocation means that the refund was reversed.
  await transaction.delete(refunds).where(and(isSamePeriod, lt(refunds.reportedAt, reportedAt)));
  const [refund] = await transaction.select().from(refunds).where(isSamePeriod);
  return refund ? { ...purchase, isRevoked: true, reportedAt: refund.reportedAt } : purchase;
}

export async function deleteExpiredRefunds(database: Database, now: number): Promise<void> {
  await database.delete(refunds).where(lt(refunds.expiresAt, now));
}
