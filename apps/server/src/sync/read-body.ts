import type { DocumentBody, DocumentType } from '@tracker/core';
import { and, desc, eq, not, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/database';
import { documents } from './tables';

/** Returns the body with the greatest id that satisfies `idCondition`. Push validated it. */
export async function readLastBody<TType extends DocumentType>(
  database: Database | Transaction,
  userId: string,
  type: TType,
  idCondition: SQL,
): Promise<DocumentBody<TType> | null> {
  const [row] = await database
    .select({ body: documents.body })
    .from(documents)
    .where(and(eq(documents.userId, userId), idCondition, eq(documents.type, type), not(documents.isDeleted)))
    .orderBy(desc(documents.id))
    .limit(1);
  return row ? (row.body as DocumentBody<TType>) : null;
}

/** Returns null for a missing or deleted document. */
export function readBody<TType extends DocumentType>(
  database: Database | Transaction,
  userId: string,
  type: TType,
  id: string,
): Promise<DocumentBody<TType> | null> {
  return readLastBody(database, userId, type, eq(documents.id, id));
}
