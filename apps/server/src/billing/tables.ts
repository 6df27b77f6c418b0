import type { BillingPlan, BillingStore, RenewalStatus } from '@tracker/core';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';
import { epochTimestamp } from '../database/columns';

export const trials = pgTable('trials', { ...userColumns, endsAt: epochTimestamp().notNull() }, (table) => [
  primaryKey({ columns: [table.userId] }),
]);

/** The latest period of each subscription, and the one account that it entitles. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().$type<BillingStore>().notNull(),
    subscriptionId: text().notNull(),
    ...userColumns,
    replacedSubscriptionId: text(),
    plan: text().$type<BillingPlan>().notNull(),
    startedAt: epochTimestamp().notNull(),
    expiresAt: epochTimestamp().notNull(),
    isRevoked: boolean().notNull(),
    reportedAt: epochTimestamp().notNull(),
    renewalStatus: text().$type<RenewalStatus>().notNull(),
    graceEndsAt: epochTimestamp(),
    /** Separate from `reportedAt`, because an App Store receipt has no renewal information. */
    renewalReportedAt: epochTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index('subscriptions_user_index').on(table.userId),
    index('subscriptions_replaced_index').on(table.replacedSubscriptionId),
  ],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;

/** The store events that have been applied. */
export const storeEvents = pgTable(
  'store_events',
  { store: text().$type<BillingStore>().notNull(), eventId: text().notNull(), ...userColumns },
  (table) => [
    primaryKey({ columns: [table.store, table.eventId] }),
    index('store_events_user_index').on(table.userId),
  ],
);

/** Refunded App Store periods. A row names no account, so it outlives account deletion, until the period ends. */
export const refunds = pgTable('refunds', {
  periodHash: text().primaryKey(),
  reportedAt: epochTimestamp().notNull(),
  expiresAt: epochTimestamp().notNull(),
});
