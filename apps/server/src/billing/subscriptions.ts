import { findMaximum, type BillingStore, type Subscription } from '@tracker/core';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { users } from '../auth/tables';
import type { Database, Transaction } from '../database/database';
import { mergePurchase } from './merge-purchase';
import type { VerifiedPurchase } from './receipt-verifier';
import { reconcileRefund } from './refunds';
import { storeEvents, subscriptions, type SubscriptionRow } from './tables';

const replacements = alias(subscriptions, 'replacements');

/** Of several active subscriptions, returns the one that expires last. */
export async function findActiveSubscription(
  database: Database,
  userId: string,
  now: number,
): Promise<Subscription | null> {
  const replacementQuery = database
    .select()
    .from(replacements)
    .where(
      and(
        eq(replacements.store, subscriptions.store),
        eq(replacements.replacedSubscriptionId, subscriptions.subscriptionId),
      ),
    );
  const rows = await database
    .select()
    .from(subscriptions)
    .where(
      and(eq(subscriptions.userId, userId), eq(subscriptions.isRevoked, false), notExists(replacementQuery)),
    );
  const candidates = rows.map(({ store, plan, renewalStatus, expiresAt, graceEndsAt }) => ({
    store,
    plan,
    renewalStatus,
    expiresAt: Math.max(expiresAt, graceEndsAt ?? 0),
  }));
  const latest = findMaximum(candidates, ({ expiresAt }) => expiresAt);
  return latest && now < latest.expiresAt ? latest : null;
}

async function findRow(
  transaction: Transaction,
  store: BillingStore,
  subscriptionId: string | null,
): Promise<SubscriptionRow | undefined> {
  if (subscriptionId === null) return undefined;
  const [row] = await transaction
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.store, store), eq(subscriptions.subscriptionId, subscriptionId)));
  return row;
}

async function findExistingUserId(
  transaction: Transaction,
  purchaserId: string | null,
): Promise<string | undefined> {
  const { data: userId } = z.uuid().safeParse(purchaserId);
  if (userId === undefined) return undefined;
  const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return user?.id;
}

/** Returns false when the event was recorded before. */
async function recordEvent(
  transaction: Transaction,
  event: typeof storeEvents.$inferInsert,
): Promise<boolean> {
  const insertedRows = await transaction.insert(storeEvents).values(event).onConflictDoNothing().returning();
  return insertedRows.length > 0;
}

/**
 * Saves a purchase that the user `senderId` or the store event `eventId` reported, and returns its owner's id.
 * The sender becomes the owner only when no existing account bought or holds the subscription.
 * Returns null, and saves only a refund, for an event that concerns no account.
 */
export function savePurchase(
  database: Database,
  purchase: VerifiedPurchase,
  { senderId, eventId }: { senderId?: string; eventId?: string },
): Promise<string | null> {
  const { store, subscriptionId, replacedSubscriptionId, purchaserId } = purchase;
  return database.transaction(async (transaction) => {
    // A receipt and its event can arrive together, before there is a row to lock.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${store}), hashtext(${subscriptionId}))`,
    );
    const reconciled = await reconcileRefund(transaction, purchase);
    const stored = await findRow(transaction, store, subscriptionId);
    const userId =
      (await findExistingUserId(transaction, purchaserId)) ??
      stored?.userId ??
      (await findRow(transaction, store, replacedSubscriptionId))?.userId ??
      senderId;
    if (userId === undefined) return null;

    const row = mergePurchase(stored, reconciled, userId);
    const isDuplicate =
      eventId !== undefined && !(await recordEvent(transaction, { store, eventId, userId: row.userId }));
    if (!isDuplicate) {
      await transaction
        .insert(subscriptions)
        .values(row)
        .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.subscriptionId], set: row });
    }
    return row.userId;
  });
}
