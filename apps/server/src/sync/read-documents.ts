import type { SyncDocument } from '@tracker/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { documentColumns, documents } from './tables';

/** Returns the matching documents, tombstones included, in the order in which they were last written. */
export function readDocuments(
  database: Database | Transaction,
  userId: string,
  condition: SQL,
): Promise<SyncDocument[]> {
  return database
    .select(documentColumns)
    .from(documents)
    .where(and(eq(documents.userId, userId), condition))
    .orderBy(documents.sequence);
}
