import type { LinkError, ProviderId, ProviderScore } from '@tracker/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';
import { epochTimestamp } from '../database/columns';
import type { UploadResult } from './fitness-provider';

/** The authorization in progress of each user and provider. */
export const oauthStates = pgTable(
  'oauth_states',
  {
    ...userColumns,
    provider: text().$type<ProviderId>().notNull(),
    stateHash: text().notNull(),
    expiresAt: epochTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.provider] }),
    uniqueIndex('oauth_states_hash_index').on(table.stateHash),
  ],
);

export const providerLinks = pgTable(
  'provider_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...userColumns,
    provider: text().$type<ProviderId>().notNull(),
    encryptedTokens: text().notNull(),
    tokenExpiresAt: epochTimestamp(),
    connectedAt: epochTimestamp().notNull(),
    lastSyncAt: epochTimestamp(),
    lastImportAt: epochTimestamp(),
    /** Null for a provider that only takes uploads. */
    nextImportAt: epochTimestamp(),
    error: text().$type<LinkError>(),
    failureCount: integer().notNull().default(0),
    /** The end of the backoff after a failed sync. */
    retryAt: epochTimestamp(),
    isLastUploadRejected: boolean().notNull().default(false),
    readinessScore: jsonb().$type<ProviderScore>(),
  },
  (table) => [
    uniqueIndex('provider_links_user_index').on(table.userId, table.provider),
    index('provider_links_next_import_index').on(table.nextImportAt),
  ],
);
export type LinkRow = typeof providerLinks.$inferSelect;

/** A row outlives its upload, so that a later push of the session does not upload it again. */
export const providerUploads = pgTable(
  'provider_uploads',
  {
    linkId: uuid()
      .notNull()
      .references(() => providerLinks.id, { onDelete: 'cascade' }),
    sessionId: text().notNull(),
    status: text().$type<UploadResult['status']>().notNull().default('pending'),
    /** The provider's id of an upload that it is still processing. */
    uploadId: text(),
    /** Set when the provider accepts the upload. */
    externalId: text(),
    queuedAt: epochTimestamp().notNull(),
    attemptCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.sessionId] }),
    index('provider_uploads_pending_index')
      .on(table.linkId)
      .where(sql`status = 'pending'`),
  ],
);
export type UploadRow = typeof providerUploads.$inferSelect;

/** Providers count requests per application, so one 429 pauses every link to that provider. */
export const providerRateLimits = pgTable('provider_rate_limits', {
  provider: text().$type<ProviderId>().primaryKey(),
  endsAt: epochTimestamp().notNull(),
});

/** Finds completed cardio sessions by time or source id, and deleted sessions by source id. */
export const workoutIdentities = pgTable(
  'workout_identities',
  {
    ...userColumns,
    sessionId: text().notNull(),
    /** Both are null for a deleted session. */
    startedAt: epochTimestamp(),
    endedAt: epochTimestamp(),
    sourceIdHashes: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId] }),
    index('workout_identities_time_index').on(table.userId, table.endedAt),
    index('workout_identities_source_index').using('gin', table.sourceIdHashes),
  ],
);
