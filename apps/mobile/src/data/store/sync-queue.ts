import type { SyncDocument } from '@tracker/core';
import { createEmitter } from '../../platform/emitter';
import type { KeyValueStore } from '../../platform/key-value-store';
import { createJsonMap, type JsonMap } from '../storage/json-storage';

export type SyncState = 'queued' | 'synced' | 'failed';

export interface QueueEntry extends Pick<SyncDocument, 'id' | 'type' | 'updatedAt'> {
  /** Why the server rejected this version. A rejected entry waits for an edit or a manual retry. */
  error?: string;
}

/** The ids of the documents that the server has not acknowledged. */
export class SyncQueue {
  private readonly storedEntries: JsonMap<QueueEntry>;
  private readonly entries = new Map<string, QueueEntry>();
  private readonly changes = createEmitter<'enqueued' | 'settled'>();
  readonly subscribe = this.changes.subscribe;

  constructor(store: KeyValueStore) {
    this.storedEntries = createJsonMap(store, 'queue');
    for (const id of this.storedEntries.listIds()) {
      const entry = this.storedEntries.get(id);
      if (entry) this.entries.set(id, entry);
    }
  }

  getSyncState(id: string): SyncState {
    const entry = this.entries.get(id);
    if (!entry) return 'synced';
    return entry.error === undefined ? 'queued' : 'failed';
  }

  listEntries(state: 'queued' | 'failed'): QueueEntry[] {
    return [...this.entries.values()].filter(({ id }) => this.getSyncState(id) === state);
  }

  enqueueEntries(entries: readonly QueueEntry[]): void {
    for (const { id, type, updatedAt } of entries) this.writeEntry({ id, type, updatedAt });
    this.changes.emit('enqueued');
  }

  /** Removes each entry, or marks it failed if it has an `error`, unless its document was edited since. */
  settleEntries(entries: readonly QueueEntry[]): void {
    for (const entry of entries) {
      if (this.entries.get(entry.id)?.updatedAt !== entry.updatedAt) continue;
      if (entry.error === undefined) {
        this.storedEntries.remove(entry.id);
        this.entries.delete(entry.id);
      } else {
        this.writeEntry(entry);
      }
    }
    this.changes.emit('settled');
  }

  retryFailedEntries(): void {
    this.enqueueEntries(this.listEntries('failed'));
  }

  private writeEntry(entry: QueueEntry): void {
    this.storedEntries.set(entry.id, entry);
    this.entries.set(entry.id, entry);
  }
}
