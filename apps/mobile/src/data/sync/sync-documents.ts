import {
  MAX_DOCUMENTS_PER_PUSH,
  MINUTE_MS,
  pullEndpoint,
  pushEndpoint,
  type PushResult,
  type SyncDocument,
} from '@tracker/core';
import type { Clock } from '../../platform/clock';
import { ApiError, type ApiClient } from '../api-client';
import { countOtherDocuments, type LocalStore } from '../store/local-store';
import type { QueueEntry } from '../store/sync-queue';

/** In UTF-16 code units. At 3 bytes each, a batch of several documents stays below the request limit. */
const MAX_BATCH_LENGTH = 1_000_000;
const REQUEST_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

export interface SyncContext {
  store: LocalStore;
  api: ApiClient;
  clock: Clock;
}

interface Batch {
  entries: QueueEntry[];
  documents: SyncDocument[];
}

function readBatch(store: LocalStore, queuedEntries: readonly QueueEntry[]): Batch {
  const activeDocument = store.activeSession.getDocument();
  const batch: Batch = { entries: [], documents: [] };
  let batchLength = 0;
  for (const entry of queuedEntries.slice(0, MAX_DOCUMENTS_PER_PUSH)) {
    const document =
      entry.id === activeDocument?.id ? activeDocument : store.documents.readDocument(entry.type, entry.id);
    batchLength += JSON.stringify(document).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.entries.length > 0) break;
    batch.entries.push(entry);
    // An entry has no document when the app was killed between the two writes.
    if (document) batch.documents.push(document);
  }
  return batch;
}

async function sendDocuments(api: ApiClient, documents: SyncDocument[]): Promise<PushResult[]> {
  try {
    return (await api.callEndpoint(pushEndpoint, { documents }, REQUEST_OPTIONS)).results;
  } catch (error) {
    if (!(error instanceof ApiError) || (error.status !== 400 && error.status !== 413)) throw error;
    if (documents.length <= 1)
      return documents.map(({ id }) => ({ id, status: 'rejected', error: error.message }));
    // One document can cause the refusal of a whole request; bisection keeps it from blocking the others.
    const middleIndex = Math.floor(documents.length / 2);
    return [
      ...(await sendDocuments(api, documents.slice(0, middleIndex))),
      ...(await sendDocuments(api, documents.slice(middleIndex))),
    ];
  }
}

function applyServerDocuments(store: LocalStore, documents: readonly SyncDocument[]): void {
  // Only this device edits its active session, so the server's copy is never ahead.
  const activeId = store.activeSession.getSession()?.id;
  store.documents.applyServerDocuments(documents.filter(({ id }) => id !== activeId));
}

async function pushQueue({ store, api }: SyncContext): Promise<void> {
  let remainingEntries = store.queue.listEntries('queued');
  while (remainingEntries.length > 0) {
    const { entries, documents } = readBatch(store, remainingEntries);
    const results = await sendDocuments(api, documents);
    applyServerDocuments(
      store,
      results.flatMap((result) => (result.status === 'superseded' ? result.current : [])),
    );
    const errorsById = new Map(
      results.map((result) => [result.id, result.status === 'rejected' ? result.error : undefined]),
    );
    store.queue.settleEntries(entries.map((entry) => ({ ...entry, error: errorsById.get(entry.id) })));
    remainingEntries = remainingEntries.slice(entries.length);
  }
}

async function pullChanges({ store, api, clock }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, hasPulled } = store.syncProgress.getState();
    const page = await api.callEndpoint(pullEndpoint, { cursor }, REQUEST_OPTIONS);
    const clockOffsetMs = page.serverTime - clock.getNow();
    hasMore = page.hasMore;
    applyServerDocuments(store, page.documents);
    if (page.documents.some(({ type }) => type !== 'session')) {
      store.syncProgress.setState({ otherDocumentCount: countOtherDocuments(store.storage) });
    }
    // The cursor is saved last, so that an interrupted page is pulled again.
    store.syncProgress.setState({ cursor: page.cursor, hasPulled: hasPulled || !hasMore, clockOffsetMs });
  }
}

/** Pushes the queue, then pulls every change. Calls on one store must not overlap. */
export async function syncDocuments(context: SyncContext): Promise<void> {
  await pushQueue(context);
  await pullChanges(context);
}
