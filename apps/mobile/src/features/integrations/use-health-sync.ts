import { useEffect } from 'react';
import type { Account } from '../../data/account/account';
import { useAccount } from '../../data/account/account-context';
import type { Unsubscribe } from '../../platform/emitter';
import type { Services } from '../../platform/services';
import { useServices } from '../../platform/services-context';
import { combineSubscriptions } from '../../platform/subscriptions';
import { getHealthSync } from './use-health-link';
import { useProviders } from './use-providers';

function startHealthSync({ store, sync }: Account, services: Services): Unsubscribe {
  const healthSync = getHealthSync(store, services);
  let isSyncDue = true;
  let exportedHistory = store.documents.getHistory();

  // Entering the foreground also starts a pull. Waiting for it lets the import see other devices' changes.
  function syncIfDue(): void {
    if (!isSyncDue || sync.status.getState().isSyncing) return;
    isSyncDue = false;
    void healthSync.syncChanges();
  }

  function exportIfHistoryChanged(): void {
    if (store.documents.getHistory() === exportedHistory) return;
    exportedHistory = store.documents.getHistory();
    void healthSync.exportSessions();
  }

  const stopSync = combineSubscriptions([
    services.appLifecycle.subscribe((isForeground) => {
      isSyncDue = isForeground;
    }),
    sync.status.subscribe(syncIfDue),
    store.documents.subscribe(exportIfHistoryChanged),
    () => healthSync.cancelTasks(),
  ]);
  syncIfDue();
  return stopSync;
}

/** Syncs the health store and the providers at start and in the foreground, and exports each completed session. */
export function useHealthSync(): void {
  const account = useAccount();
  const services = useServices();
  useEffect(() => startHealthSync(account, services), [account, services]);

  // The server stores what it imports as documents, which a pull then brings.
  const statuses = useProviders().data?.providers ?? [];
  const providerSyncTimes = statuses.flatMap(({ link }) => link?.lastSyncAt ?? []).join();
  useEffect(() => {
    if (providerSyncTimes) account.sync.syncNow();
  }, [account, providerSyncTimes]);
}
