import {
  isNewerVersion,
  MINUTE_MS,
  validateDocument,
  type PushResult,
  type SyncDocument,
} from '@tracker/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { createInvalidTokenError } from '../auth/session-tokens';
import { users } from '../auth/tables';
import type { Transaction } from '../database/database';
import { queueUploads } from '../providers/upload-queue';
import { mergePushedWorkouts } from '../providers/workout-identities';
import { affectsCohortMembership, updateCohortMembership } from '../ranking/cohort-membership';
import type { Services } from '../services';
import { documentColumns, documents, versionColumns } from './tables';

/** How far `updatedAt` can be ahead of the server before it is capped. */
export const MAX_CLOCK_SKEW_MS = MINUTE_MS;

function matchDocuments(userId: string, ids: string[]): SQL | undefined {
  return and(eq(documents.userId, userId), inArray(documents.id, ids));
}

/**
 * Returns the first of `count` new sequence numbers. The update locks the user's row until commit,
 * so a user's pushes commit in sequence order and a pull never skips a document.
 */
async function reserveSequences(transaction: Transaction, userId: string, count: number): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ syncSequence: sql`${users.syncSequence} + ${count}` })
    .where(eq(users.id, userId))
    .returning({ lastSequence: users.syncSequence });
  if (!user) throw createInvalidTokenError();
  return user.lastSequence - count + 1;
}

async function upsertDocuments(
  transaction: Transaction,
  userId: string,
  changed: SyncDocument[],
  firstSequence: number,
): Promise<void> {
  const rows = changed.map((document, index) => ({
    ...document,
    userId,
    bodyLength: JSON.stringify(document.body).length,
    sequence: firstSequence + index,
  }));
  await transaction
    .insert(documents)
    .values(rows)
    .onConflictDoUpdate({
      target: [documents.userId, documents.id],
      set: {
        updatedAt: sql`excluded.updated_at`,
        deviceId: sql`excluded.device_id`,
        isDeleted: sql`excluded.is_deleted`,
        body: sql`excluded.body`,
        bodyLength: sql`excluded.body_length`,
        sequence: sql`excluded.sequence`,
      },
    });
}

/** Stores each document that is valid and newer than the stored version. Results are in no particular order. */
export function pushDocuments(
  services: Services,
  userId: string,
  pushed: SyncDocument[],
): Promise<PushResult[]> {
  const { database, getNow } = services;
  return database.transaction(async (transaction) => {
    const firstSequence = await reserveSequences(transaction, userId, pushed.length);
    const versions = await transaction
      .select(versionColumns)
      .from(documents)
      .where(
        matchDocuments(
          userId,
          pushed.map(({ id }) => id),
        ),
      );
    const versionsById = new Map(versions.map((version) => [version.id, version]));

    const results: PushResult[] = [];
    const changed: SyncDocument[] = [];
    const supersededIds: string[] = [];
    for (const pushedDocument of pushed) {
      const { id } = pushedDocument;
      const stored = versionsById.get(id);
      const { document, error } = validateDocument(pushedDocument, stored?.type);
      if (!document) {
        results.push({ id, status: 'rejected', error });
      } else if (stored && isNewerVersion(stored, document)) {
        supersededIds.push(id);
      } else {
        results.push({ id, status: 'accepted' });
        const isRetry = stored !== undefined && !isNewerVersion(document, stored);
        const maxUpdatedAt = Math.max(getNow() + MAX_CLOCK_SKEW_MS, (stored?.updatedAt ?? 0) + 1);
        if (!isRetry) changed.push({ ...document, updatedAt: Math.min(document.updatedAt, maxUpdatedAt) });
      }
    }

    if (changed.length > 0) await upsertDocuments(transaction, userId, changed, firstSequence);
    const merged = await mergePushedWorkouts(transaction, userId, changed, getNow());
    if (merged.length > 0)
      await upsertDocuments(
        transaction,
        userId,
        merged,
        await reserveSequences(transaction, userId, merged.length),
      );
    await queueUploads(services, transaction, userId, changed);
    if (changed.some(affectsCohortMembership)) await updateCohortMembership(transaction, userId, getNow());
    if (supersededIds.length > 0) {
      const winners = await transaction
        .select(documentColumns)
        .from(documents)
        .where(matchDocuments(userId, supersededIds));
      for (const current of winners) results.push({ id: current.id, status: 'superseded', current });
    }
    return results;
  });
}
