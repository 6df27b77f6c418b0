import { hasCommonSourceId, mergeWorkoutCopies, type SyncDocument } from '@tracker/core';
import type { Transaction } from '../database/database';
import { createServerDocument, getCompletedSessions } from './server-documents';
import { readRelatedDocuments } from './workout-identities';

/**
 * A device can edit a copy that a merge has already removed, and the tombstone supersedes that edit.
 * Returns the sessions that took over the source ids of such copies, with the edits applied.
 */
export async function mergeSupersededEdits(
  transaction: Transaction,
  userId: string,
  superseded: readonly SyncDocument[],
  now: number,
): Promise<SyncDocument[]> {
  const copies = getCompletedSessions(superseded).filter(({ sourceIds }) => sourceIds.length > 0);
  if (copies.length === 0) return [];
  const related = await readRelatedDocuments(transaction, userId, copies);
  return getCompletedSessions(related).flatMap((session) => {
    const sessionCopies = copies.filter((copy) => hasCommonSourceId(session, copy));
    if (sessionCopies.length === 0) return [];
    const body = sessionCopies.reduce(mergeWorkoutCopies, session);
    return createServerDocument(
      { id: session.id, type: 'session', body: { ...body, id: session.id } },
      related,
      now,
    );
  });
}
