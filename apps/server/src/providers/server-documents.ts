import type { Session, SyncDocument } from '@tracker/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { documentColumns, documents } from '../sync/tables';

/** The lowest device id, so that a device wins a tie against the server. */
const SERVER_DEVICE_ID = '00000000-0000-0000-0000-000000000000';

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

export function getCompletedSessions(candidates: readonly SyncDocument[]): Session[] {
  return candidates
    .filter(({ type, isDeleted }) => type === 'session' && !isDeleted)
    .map(({ body }) => body as Session)
    .filter(({ status }) => status === 'completed');
}

/** The new version is only 1 ms newer than the one in `stored`, so that an edit that is not yet synced beats it. */
export function createServerDocument(
  change: Pick<SyncDocument, 'id' | 'type' | 'body'> & { isDeleted?: boolean },
  stored: readonly SyncDocument[],
  now: number,
): SyncDocument {
  const previous = stored.find(({ id }) => id === change.id);
  return {
    isDeleted: false,
    ...change,
    deviceId: SERVER_DEVICE_ID,
    updatedAt: previous ? previous.updatedAt + 1 : now,
  };
}
