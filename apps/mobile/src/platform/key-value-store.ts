/** Synchronous string storage. Each write is atomic; there are no transactions. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

export type OpenKeyValueStore = (name: string) => KeyValueStore;
