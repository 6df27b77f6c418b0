import { planDuplicateMerge, type Session, type SyncDocument, type Tombstone } from '@tracker/core';
import { and, arrayOverlaps, eq, gt, inArray, lt, or, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { hashToken } from '../keyring';
import { readDocuments } from '../sync/read-documents';
import { documents } from '../sync/tables';
import { createServerDocument, getCompletedSessions } from './server-documents';
import { workoutIdentities } from './tables';

/** A source id can contain U+0000, which a `text` column refuses. */
function hashSourceIds({ sourceIds }: Tombstone): string[] {
  return sourceIds.map(hashToken);
}

function getCardioSessions(candidates: readonly SyncDocument[]): Session[] {
  return getCompletedSessions(candidates).filter(({ kind }) => kind === 'cardio');
}

async function saveIdentities(
  transaction: Transaction,
  userId: string,
  changed: readonly SyncDocument[],
): Promise<void> {
  const deletedSessions = changed
    .filter(({ type, isDeleted }) => type === 'session' && isDeleted)
    .map(({ id, body }) => ({ id, startedAt: null, endedAt: null, ...(body as Tombstone) }));
  const rows = [...getCardioSessions(changed), ...deletedSessions].map((session) => ({
    userId,
    sessionId: session.id,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    sourceIdHashes: hashSourceIds(session),
  }));
  if (rows.length === 0) return;
  await transaction
    .insert(workoutIdentities)
    .values(rows)
    .onConflictDoUpdate({
      target: [workoutIdentities.userId, workoutIdentities.sessionId],
      set: {
        startedAt: sql`excluded.started_at`,
        endedAt: sql`excluded.ended_at`,
        sourceIdHashes: sql`excluded.source_id_hashes`,
      },
    });
}

/** Returns the sessions and tombstones that overlap one of `sessions` or share a source id with one. */
export async function readRelatedDocuments(
  database: Database | Transaction,
  userId: string,
  sessions: readonly Session[],
): Promise<SyncDocument[]> {
  const hashes = sessions.flatMap(hashSourceIds);
  const overlapConditions = sessions.map(({ startedAt, endedAt }) =>
    and(gt(workoutIdentities.endedAt, startedAt), lt(workoutIdentities.startedAt, endedAt ?? startedAt)),
  );
  const sourceCondition =
    hashes.length > 0 ? arrayOverlaps(workoutIdentities.sourceIdHashes, hashes) : undefined;
  const rows = await database
    .select({ id: workoutIdentities.sessionId })
    .from(workoutIdentities)
    .where(and(eq(workoutIdentities.userId, userId), or(sourceCondition, ...overlapConditions)));
  const ownIds = new Set(sessions.map(({ id }) => id));
  const ids = rows.map(({ id }) => id).filter((id) => !ownIds.has(id));
  return ids.length > 0 ? readDocuments(database, userId, inArray(documents.id, ids)) : [];
}

/**
 * Records the identities of the sessions in `changed`, and returns the documents that merge their duplicates.
 * The caller holds the user's row lock and stores the result. Only completed cardio and deleted sessions cost a query.
 */
export async function mergePushedWorkouts(
  transaction: Transaction,
  userId: string,
  changed: readonly SyncDocument[],
  now: number,
): Promise<SyncDocument[]> {
  await saveIdentities(transaction, userId, changed);
  const sessions = getCardioSessions(changed);
  if (sessions.length === 0) return [];
  const related = await readRelatedDocuments(transaction, userId, sessions);
  const { updatedSessions, removedIds } = planDuplicateMerge([...getCardioSessions(related), ...sessions]);
  const merged = [
    ...updatedSessions.map((session) => ({ id: session.id, body: session })),
    // The source ids of a removed copy move to the session that stays.
    ...removedIds.map((id) => ({ id, isDeleted: true, body: { sourceIds: [] } })),
  ].map((change) => createServerDocument({ ...change, type: 'session' }, [...related, ...changed], now));
  await saveIdentities(transaction, userId, merged);
  return merged;
}
