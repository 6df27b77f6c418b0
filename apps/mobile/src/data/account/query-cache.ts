import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../../platform/key-value-store';

/** Pass as a query's `meta` to keep its data across restarts. */
export const PERSISTED_QUERY_META = { isPersisted: true };

/** Returns a client whose persisted queries are saved to `store` until `signal` aborts. */
export function openQueryCache(store: KeyValueStore, signal: AbortSignal): QueryClient {
  const queryClient = new QueryClient({
    // A request made offline fails at once instead of pausing, so that screens can show their offline state.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const persister = createAsyncStoragePersister({
    throttleTime: 100,
    storage: {
      getItem: (key) => store.getString(key),
      removeItem: (key) => store.remove(key),
      setItem(key, value) {
        // A throttled write can arrive after account deletion wiped the store.
        if (!signal.aborted) store.set(key, value);
      },
    },
  });
  const [unsubscribe] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
  });
  signal.addEventListener('abort', unsubscribe);
  return queryClient;
}
