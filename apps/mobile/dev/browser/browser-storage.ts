import { del, entries, set } from 'idb-keyval';
import type { OpenKeyValueStore } from '../../src/platform/key-value-store';
import { createMemoryStorage, type StorageContents } from '../fakes/memory-storage';

/** Memory storage mirrored to IndexedDB, because localStorage is too small for years of history. */
export async function loadBrowserStorage(): Promise<OpenKeyValueStore> {
  const contents: StorageContents = new Map();
  const openStore = createMemoryStorage(contents);
  for (const [[storeName, key], value] of await entries<[string, string], string>())
    openStore(storeName).set(key, value);
  return createMemoryStorage(contents, (storeName, key, value) => {
    void (value === null ? del([storeName, key]) : set([storeName, key], value));
  });
}
