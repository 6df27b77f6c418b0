import type { QueryClient } from '@tanstack/react-query';
import type { Credentials } from '@tracker/core';
import type { Services } from '../../platform/services';
import { combineSubscriptions } from '../../platform/subscriptions';
import { createApiClient, type ApiClient } from '../api-client';
import { openAccountStorage } from '../storage/account-storage';
import { openLocalStore, type LocalStore } from '../store/local-store';
import { syncDocuments } from '../sync/sync-documents';
import { SyncScheduler } from '../sync/sync-scheduler';
import { openQueryCache } from './query-cache';

/** The signed-in account, with its data and its connection to the server. */
export interface Account {
  userId: string;
  email: string | null;
  store: LocalStore;
  api: ApiClient;
  sync: SyncScheduler;
  /** Caches server-owned data. */
  queryClient: QueryClient;
  close(): void;
}

export function openAccount(
  services: Services,
  credentials: Credentials,
  deviceId: string,
  onTokenRefused: () => void,
): Account {
  const { config, clock, network, appLifecycle } = services;
  const { token, userId, email } = credentials;
  const store = openLocalStore(openAccountStorage(services.openKeyValueStore, userId), deviceId, clock);
  const lifetime = new AbortController();
  const api = createApiClient({
    apiUrl: config.apiUrl,
    fetch: network.fetch,
    token,
    signal: lifetime.signal,
    onTokenRefused,
  });
  const sync = new SyncScheduler(() => syncDocuments({ store, api, clock }));
  const queryClient = openQueryCache(store.storage.queryCache, lifetime.signal);

  function refreshFromServer(isActive: boolean): void {
    // Leaving the foreground or the network also syncs, to send the last writes or to detect the outage.
    sync.syncNow();
    if (isActive) void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }

  const unsubscribe = combineSubscriptions([
    network.subscribe(refreshFromServer),
    appLifecycle.subscribe(refreshFromServer),
    store.queue.subscribe((change) => {
      if (change === 'enqueued') sync.syncAfterWrite();
    }),
  ]);
  sync.syncNow();

  return {
    userId,
    email,
    store,
    api,
    sync,
    queryClient,
    close() {
      lifetime.abort();
      sync.stop();
      unsubscribe();
    },
  };
}
