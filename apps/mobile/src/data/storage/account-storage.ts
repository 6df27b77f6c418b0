import type { KeyValueStore, OpenKeyValueStore } from '../../platform/key-value-store';
import { createJsonValue } from './json-storage';
import { openReplicatedStore } from './replicated-store';

/**
 * The key-value stores of one account. A kill during a write can lose a value of the store being written,
 * so frequent writes are kept apart from history.
 */
export interface AccountStorage {
  activeSession: KeyValueStore;
  /** The samples of the active cardio session. */
  recording: KeyValueStore;
  sessions: KeyValueStore;
  summaries: KeyValueStore;
  tracks: KeyValueStore;
  /** Every other synced document. */
  documents: KeyValueStore;
  sync: KeyValueStore;
  queryCache: KeyValueStore;
  /** Feature state that stays on this device. */
  deviceState: KeyValueStore;
}

export type Migration = (storage: AccountStorage) => void;

/** Index n upgrades schema version n + 1. A migration can be interrupted, so it must be safe to run again. */
const MIGRATIONS: readonly Migration[] = [];

export function migrateStorage(storage: AccountStorage, migrations: readonly Migration[]): void {
  const storedVersion = createJsonValue<number>(storage.documents, 'schemaVersion');
  const latestVersion = migrations.length + 1;
  let version = storedVersion.get();
  if (version === null) {
    storedVersion.set(latestVersion);
    return;
  }
  if (version > latestVersion)
    throw new Error(`schemaVersion is ${version}; this release reads up to ${latestVersion}`);
  for (const migrate of migrations.slice(version - 1)) {
    migrate(storage);
    version += 1;
    storedVersion.set(version);
  }
}

export function openAccountStorage(openKeyValueStore: OpenKeyValueStore, userId: string): AccountStorage {
  const openStore = (name: keyof AccountStorage): KeyValueStore => openKeyValueStore(`${userId}.${name}`);
  const storage: AccountStorage = {
    activeSession: openReplicatedStore(openKeyValueStore, `${userId}.activeSession`),
    recording: openStore('recording'),
    sessions: openStore('sessions'),
    summaries: openStore('summaries'),
    tracks: openStore('tracks'),
    documents: openStore('documents'),
    sync: openReplicatedStore(openKeyValueStore, `${userId}.sync`),
    queryCache: openStore('queryCache'),
    deviceState: openStore('deviceState'),
  };
  migrateStorage(storage, MIGRATIONS);
  return storage;
}

export function wipeAccountStorage(storage: AccountStorage): void {
  for (const store of Object.values<KeyValueStore>({ ...storage })) store.clearAll();
}
