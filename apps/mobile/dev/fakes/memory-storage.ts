import type { KeyValueStore, OpenKeyValueStore } from '../../src/platform/key-value-store';

/** Called before each write; `value` is null for a removal. If it throws, the write does not happen. */
export type WriteObserver = (storeName: string, key: string, value: string | null) => void;

/** The contents of every store, by store name. */
export type StorageContents = Map<string, Map<string, string>>;

export function createMemoryStorage(
  contents: StorageContents = new Map(),
  onWrite?: WriteObserver,
): OpenKeyValueStore {
  return (name): KeyValueStore => {
    const values = contents.get(name) ?? new Map<string, string>();
    contents.set(name, values);

    function remove(key: string): void {
      onWrite?.(name, key, null);
      values.delete(key);
    }

    return {
      getString: (key) => values.get(key),
      set(key, value) {
        onWrite?.(name, key, value);
        values.set(key, value);
      },
      remove,
      getAllKeys: () => [...values.keys()],
      clearAll: () => [...values.keys()].forEach(remove),
    };
  };
}
