import type { PullPage } from '@tracker/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Services } from '../services';
import { documentColumns, documents } from './tables';

const MAX_PAGE_DOCUMENTS = 500;
const MAX_PAGE_LENGTH = 2_000_000;

/** Returns the documents after `cursor` in sequence order, limited by count and by size. */
export async function pullDocuments(
  { database }: Services,
  userId: string,
  cursor: number,
): Promise<PullPage> {
  const isAfterCursor = and(eq(documents.userId, userId), gt(documents.sequence, cursor));
  const candidates = await database
    .select({ sequence: documents.sequence, bodyLength: documents.bodyLength })
    .from(documents)
    .where(isAfterCursor)
    .orderBy(documents.sequence)
    .limit(MAX_PAGE_DOCUMENTS + 1);
  if (candidates.length === 0) return { documents: [], cursor, hasMore: false };

  let lastSequence = cursor;
  let pageLength = 0;
  for (const { sequence, bodyLength } of candidates.slice(0, MAX_PAGE_DOCUMENTS)) {
    if (pageLength >= MAX_PAGE_LENGTH) break;
    lastSequence = sequence;
    pageLength += bodyLength;
  }

  const page = await database
    .select(documentColumns)
    .from(documents)
    .where(and(isAfterCursor, lte(documents.sequence, lastSequence)))
    .orderBy(documents.sequence);
  return { documents: page, cursor: lastSequence, hasMore: candidates.at(-1)?.sequence !== lastSequence };
}
