import type { VerifiedPurchase } from './receipt-verifier';
import type { SubscriptionRow } from './tables';

function createRow(purchase: VerifiedPurchase, userId: string): SubscriptionRow {
  return {
    store: purchase.store,
    subscriptionId: purchase.subscriptionId,
    userId,
    replacedSubscriptionId: purchase.replacedSubscriptionId,
    plan: purchase.plan,
    startedAt: purchase.startedAt,
    expiresAt: purchase.expiresAt,
    isRevoked: purchase.isRevoked,
    reportedAt: purchase.reportedAt,
    renewalStatus: purchase.renewal?.status ?? 'renewing',
    graceEndsAt: purchase.renewal?.graceEndsAt ?? null,
    renewalReportedAt: purchase.renewal ? purchase.reportedAt : null,
  };
}

/**
 * Gives the same row in any delivery order: the latest period wins, and within a period the latest report.
 * A refund of an older period therefore changes nothing. `userId` applies only to a period that is new.
 */
export function mergePurchase(
  stored: SubscriptionRow | undefined,
  purchase: VerifiedPurchase,
  userId: string,
): SubscriptionRow {
  const received = createRow(purchase, userId);
  if (!stored || received.startedAt > stored.startedAt) return received;
  if (received.startedAt < stored.startedAt) return stored;

  const latestReport = received.reportedAt >= stored.reportedAt ? received : stored;
  const { renewalStatus, graceEndsAt, renewalReportedAt } =
    (received.renewalReportedAt ?? 0) >= (stored.renewalReportedAt ?? 0) ? received : stored;
  return { ...latestReport, userId: stored.userId, renewalStatus, graceEndsAt, renewalReportedAt };
}
