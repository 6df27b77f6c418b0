import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochTimestamp } from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  appleSubject: text().unique('users_apple_subject_unique'),
  encryptedAppleRefreshToken: text(),
  /** The last sequence number assigned to one of the user's documents. */
  syncSequence: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: epochTimestamp().notNull(),
});

/** Spread into every table with user data, so that account deletion cascades to it. */
export const userColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessionTokens = pgTable(
  'session_tokens',
  { tokenHash: text().primaryKey(), ...userColumns, createdAt: epochTimestamp().notNull() },
  (table) => [index('session_tokens_user_index').on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    ipAddressHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: epochTimestamp().notNull(),
  },
  (table) => [
    index('sign_in_codes_email_index').on(table.email),
    index('sign_in_codes_ip_address_index').on(table.ipAddressHash),
    index('sign_in_codes_created_at_index').on(table.createdAt),
  ],
);

export const appleNonces = pgTable(
  'apple_nonces',
  { nonceHash: text().primaryKey(), expiresAt: epochTimestamp().notNull() },
  (table) => [index('apple_nonces_expires_at_index').on(table.expiresAt)],
);
