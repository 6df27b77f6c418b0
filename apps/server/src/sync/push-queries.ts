import type { SyncDocument } from '@tracker/core';
import { and, eq, sql } from 'drizzle-orm';
import { createInvalidTokenError } from '../auth/session-tokens';
import { users } from '../auth/tables';
import type { Transaction } from '../database/database';
import { cachePreparedQuery } from '../database/prepared-query';
import { documents, versionColumns } from './tables';

const getReserveQuery = cachePreparedQuery((database) =>
  database
    .update(users)
    .set({ syncSequence: sql`${users.syncSequence} + ${sql.placeholder('count')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ lastSequence: users.syncSequence })
    .prepare('reserve_sequences'),
);

/**
 * Returns the first of `count` new sequence numbers. The update locks the user's row until commit,
 * so a user's pushes commit in sequence order and a pull never skips a document.
 */
export async function reserveSequences(
  transaction: Transaction,
  userId: string,
  count: number,
): Promise<number> {
  const [user] = await getReserveQuery(transaction).execute({ userId, count });
  if (!user) throw createInvalidTokenError();
  return user.lastSequence - count + 1;
}

/** One primary key lookup per id. With `id = any(…)`, the planner can scan all of the user's documents. */
const getVersionsQuery = cachePreparedQuery((database) => {
  const version = database
    .select(versionColumns)
    .from(documents)
    .where(and(eq(documents.userId, sql.placeholder('userId')), eq(documents.id, sql`pushed_id`)))
    .limit(1)
    .as('version');
  const { id, type, updatedAt, deviceId, isDeleted } = version;
  return database
    .select({ id, type, updatedAt, deviceId, isDeleted })
    .from(sql`unnest(${sql.placeholder('ids')}::text[]) as pushed_id`)
    .crossJoinLateral(version)
    .prepare('read_versions');
});

export async function readVersionsById(
  transaction: Transaction,
  userId: string,
  ids: string[],
): Promise<Map<string, Omit<SyncDocument, 'body'>>> {
  const versions = await getVersionsQuery(transaction).execute({ userId, ids });
  return new Map(versions.map((version) => [version.id, version]));
}

/** One array per column, in the column order of `documents`, makes the statement the same for any batch size. */
const getUpsertQuery = cachePreparedQuery((database) =>
  database
    .insert(documents)
    .select(
      sql`select ${sql.placeholder('userId')}::uuid, * from unnest(
        ${sql.placeholder('ids')}::text[],
        ${sql.placeholder('types')}::text[],
        ${sql.placeholder('updateTimes')}::bigint[],
        ${sql.placeholder('deviceIds')}::uuid[],
        ${sql.placeholder('deletionFlags')}::boolean[],
        ${sql.placeholder('bodies')}::json[],
        ${sql.placeholder('bodyLengths')}::integer[],
        ${sql.placeholder('sequences')}::bigint[]
      )`,
    )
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
    })
    .prepare('upsert_documents'),
);

export async function upsertDocuments(
  transaction: Transaction,
  userId: string,
  changed: SyncDocument[],
  firstSequence: number,
): Promise<void> {
  const bodies = changed.map(({ body }) => JSON.stringify(body));
  await getUpsertQuery(transaction).execute({
    userId,
    ids: changed.map(({ id }) => id),
    types: changed.map(({ type }) => type),
    updateTimes: changed.map(({ updatedAt }) => updatedAt),
    deviceIds: changed.map(({ deviceId }) => deviceId),
    deletionFlags: changed.map(({ isDeleted }) => isDeleted),
    bodies,
    bodyLengths: bodies.map(({ length }) => length),
    sequences: changed.map((_document, index) => firstSequence + index),
  });
}
