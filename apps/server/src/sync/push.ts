import {
  isNewerVersion,
  MINUTE_MS,
  validateDocument,
  type PushResult,
  type SyncDocument,
} from '@tracker/core';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { mergeSupersededEdits } from '../providers/superseded-edits';
import { queueUploads } from '../providers/upload-queue';
import { mergePushedWorkouts } from '../providers/workout-identities';
import { affectsCohortMembership, updateCohortMembership } from '../ranking/cohort-membership';
import type { Services } from '../services';
import { readVersionsById, reserveSequences, upsertDocuments } from './push-queries';
import { readDocuments } from './read-documents';
import { documents } from './tables';

/** How far `updatedAt` can be ahead of the server before it is capped. */
export const MAX_CLOCK_SKEW_MS = MINUTE_MS;

async function storeServerDocuments(
  transaction: Transaction,
  userId: string,
  changed: SyncDocument[],
): Promise<void> {
  if (changed.length === 0) return;
  const firstSequence = await reserveSequences(transaction, userId, changed.length);
  await upsertDocuments(transaction, userId, changed, firstSequence);
}

/** Stores each document that is valid and newer than the stored version. Results are in no particular order. */
export function pushDocuments(
  services: Services,
  userId: string,
  pushed: SyncDocument[],
): Promise<PushResult[]> {
  const { database, getNow } = services;
  const pushedIds = pushed.map(({ id }) => id);
  return database.transaction(async (transaction) => {
    const firstSequence = await reserveSequences(transaction, userId, pushed.length);
    const versionsById = await readVersionsById(transaction, userId, pushedIds);

    const results: PushResult[] = [];
    const changed: SyncDocument[] = [];
    const superseded: SyncDocument[] = [];
    for (const pushedDocument of pushed) {
      const { id } = pushedDocument;
      const stored = versionsById.get(id);
      const { document, error } = validateDocument(pushedDocument, stored?.type);
      if (!document) {
        results.push({ id, status: 'rejected', error });
      } else if (stored && isNewerVersion(stored, document)) {
        superseded.push(document);
      } else {
        results.push({ id, status: 'accepted' });
        const isRetry = stored !== undefined && !isNewerVersion(document, stored);
        const maxUpdatedAt = Math.max(getNow() + MAX_CLOCK_SKEW_MS, (stored?.updatedAt ?? 0) + 1);
        if (!isRetry) changed.push({ ...document, updatedAt: Math.min(document.updatedAt, maxUpdatedAt) });
      }
    }

    if (changed.length > 0) await upsertDocuments(transaction, userId, changed, firstSequence);
    const merged = await mergePushedWorkouts(transaction, userId, changed, getNow());
    await storeServerDocuments(transaction, userId, merged);
    await queueUploads(services, transaction, userId, changed);
    if (changed.some(affectsCohortMembership)) await updateCohortMembership(transaction, userId, getNow());
    if (superseded.length > 0) {
      const recovered = await mergeSupersededEdits(transaction, userId, superseded, getNow());
      await storeServerDocuments(transaction, userId, recovered);
      const supersededIds = superseded.map(({ id }) => id);
      const winners = await readDocuments(transaction, userId, inArray(documents.id, supersededIds));
      for (const current of winners) results.push({ id: current.id, status: 'superseded', current });
    }
    return results;
  });
}
