import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userColumns } from '../auth/tables';

export const documents = pgTable(
  'documents',
  {
    ...userColumns,
    id: text().notNull(),
    type: text().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    deviceId: uuid().notNull(),
    isDeleted: boolean().notNull(),
    /** `json`, because `jsonb` refuses U+0000 and unpaired surrogates, which pasted notes can contain. */
    body: json().notNull(),
    /** The length of the serialized body, which limits the size of a pull page. */
    bodyLength: integer().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    // The predicate holds for every row. It keeps lookups by id from scanning this index by user.
    uniqueIndex('documents_sequence_index').on(table.userId, table.sequence).where(isNotNull(table.sequence)),
  ],
);

export const versionColumns = {
  id: documents.id,
  type: documents.type,
  updatedAt: documents.updatedAt,
  deviceId: documents.deviceId,
  isDeleted: documents.isDeleted,
};

/** Selects a `SyncDocument`. */
export const documentColumns = { ...versionColumns, body: documents.body };
