import type { KeyValueStore } from '../../platform/key-value-store';

/** One typed key. Values are trusted on read; a change of shape needs a store migration. */
export interface JsonValue<TValue> {
  get(): TValue | null;
  set(value: TValue): void;
  remove(): void;
}

/** The typed keys that start with one prefix. */
export interface JsonMap<TValue> {
  get(id: string): TValue | null;
  set(id: string, value: TValue): void;
  remove(id: string): void;
  listIds(): string[];
}

function readJson(store: KeyValueStore, key: string): unknown {
  return JSON.parse(store.getString(key) ?? 'null');
}

export function createJsonValue<TValue>(store: KeyValueStore, key: string): JsonValue<TValue> {
  return {
    get: () => readJson(store, key) as TValue | null,
    set: (value) => store.set(key, JSON.stringify(value)),
    remove: () => store.remove(key),
  };
}

export function createJsonMap<TValue>(store: KeyValueStore, name: string): JsonMap<TValue> {
  const prefix = `${name}/`;
  return {
    get: (id) => readJson(store, prefix + id) as TValue | null,
    set: (id, value) => store.set(prefix + id, JSON.stringify(value)),
    remove: (id) => store.remove(prefix + id),
    listIds: () =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
