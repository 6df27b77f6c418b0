import type {
  DocumentBody,
  DocumentType,
  ExerciseCatalog,
  History,
  LoadContext,
  Profile,
  Settings,
} from '@tracker/core';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './account/account-context';
import type { ActiveSessionState } from './store/active-session-store';
import type { DocumentStore } from './store/document-store';
import { getCatalog, getLoadContext, getProfile, getSettings } from './store/selectors';
import type { SyncState } from './store/sync-queue';

export function useDocumentStore(): DocumentStore {
  return useAccount().store.documents;
}

/** `select` must return the same value while the documents that it reads are unchanged. */
export function useDocumentSelector<TValue>(select: (documents: DocumentStore) => TValue): TValue {
  const documents = useDocumentStore();
  return useSyncExternalStore(documents.subscribe, () => select(documents));
}

export function useDocument<TType extends DocumentType>(type: TType, id: string): DocumentBody<TType> | null {
  return useDocumentSelector((documents) => documents.getBody(type, id));
}

export function useDocumentList<TType extends DocumentType>(type: TType): readonly DocumentBody<TType>[] {
  return useDocumentSelector((documents) => documents.listBodies(type));
}

export function useHistory(): History {
  return useDocumentSelector((documents) => documents.getHistory());
}

export function useProfile(): Profile {
  return useDocumentSelector(getProfile);
}

export function useSettings(): Settings {
  return useDocumentSelector(getSettings);
}

export function useCatalog(): ExerciseCatalog {
  return useDocumentSelector(getCatalog);
}

export function useLoadContext(exerciseId: string): LoadContext {
  return useDocumentSelector(useShallow((documents: DocumentStore) => getLoadContext(documents, exerciseId)));
}

export function useActiveSession<TValue>(select: (state: ActiveSessionState) => TValue): TValue {
  return useStore(useAccount().store.activeSession.state, select);
}

export function useSyncState(documentId: string): SyncState {
  const { queue } = useAccount().store;
  return useSyncExternalStore(queue.subscribe, () => queue.getSyncState(documentId));
}

export function useQueueLength(state: 'queued' | 'failed'): number {
  const { queue } = useAccount().store;
  return useSyncExternalStore(queue.subscribe, () => queue.listEntries(state).length);
}

export function useIsOffline(): boolean {
  return useStore(useAccount().sync.status, (status) => status.isOffline);
}

/** False until this device has downloaded the account's documents once. */
export function useHasPulled(): boolean {
  return useStore(useAccount().store.syncProgress, (progress) => progress.hasPulled);
}
