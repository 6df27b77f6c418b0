import type { KeyValueStore, OpenKeyValueStore } from '../../platform/key-value-store';

/**
 * Keeps every value in two stores. A kill during a write can drop any value of the store being written, so use it
 * for frequently written data that neither the server nor a rebuild can restore.
 */
export function openReplicatedStore(openKeyValueStore: OpenKeyValueStore, name: string): KeyValueStore {
  const primary = openKeyValueStore(name);
  const replica = openKeyValueStore(`${name}.replica`);
  // Reads prefer the primary, so it is written last: a failed update leaves the previous value.
  const stores = [replica, primary];
  return {
    getString: (key) => primary.getString(key) ?? replica.getString(key),
    getAllKeys: () => [...new Set(stores.flatMap((store) => store.getAllKeys()))],
    set: (key, value) => stores.forEach((store) => store.set(key, value)),
    remove: (key) => stores.forEach((store) => store.remove(key)),
    clearAll: () => stores.forEach((store) => store.clearAll()),
  };
}
