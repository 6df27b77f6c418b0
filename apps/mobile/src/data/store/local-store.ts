import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../platform/clock';
import type { AccountStorage } from '../storage/account-storage';
import { createPersistedStore } from '../storage/persisted-store';
import { ActiveSessionStore } from './active-session-store';
import { DocumentStore } from './document-store';
import { SyncQueue } from './sync-queue';

export interface SyncProgress {
  cursor: number;
  /** True once a pull has reached the last page. */
  hasPulled: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The result of `countOtherDocuments` at the last pull. */
  otherDocumentCount: number;
}

/** All data of one account on this device. */
export interface LocalStore {
  deviceId: string;
  storage: AccountStorage;
  documents: DocumentStore;
  activeSession: ActiveSessionStore;
  queue: SyncQueue;
  syncProgress: StoreApi<SyncProgress>;
}

/** Counts the documents that have no summary. A deletion leaves a tombstone, so only a lost value lowers it. */
export function countOtherDocuments({ documents, tracks }: AccountStorage): number {
  return documents.getAllKeys().length + tracks.getAllKeys().length;
}

export function openLocalStore(storage: AccountStorage, deviceId: string, clock: Clock): LocalStore {
  const syncProgress = createPersistedStore<SyncProgress>(storage.sync, 'progress', {
    cursor: 0,
    hasPulled: false,
    clockOffsetMs: 0,
    otherDocumentCount: 0,
  });
  const author = {
    deviceId,
    getServerTime: (): number => clock.getNow() + syncProgress.getState().clockOffsetMs,
  };
  const queue = new SyncQueue(storage.sync);
  const documents = new DocumentStore(storage, queue, author);
  const requestFullPull = (): void => syncProgress.setState({ cursor: 0 });
  documents.repairSummaries(requestFullPull);
  if (countOtherDocuments(storage) < syncProgress.getState().otherDocumentCount) requestFullPull();
  const activeSession = new ActiveSessionStore(storage.activeSession, documents, queue, author);
  return { deviceId, storage, documents, activeSession, queue, syncProgress };
}
