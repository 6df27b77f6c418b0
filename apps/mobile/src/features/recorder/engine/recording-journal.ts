import type { RecordingBatch } from '@tracker/core';
import { createJsonMap, type JsonMap } from '../../../data/storage/json-storage';
import type { KeyValueStore } from '../../../platform/key-value-store';

/** The batches of one recording. Each has its own key, so a write never grows with the recording. */
export class RecordingJournal {
  private readonly batches: JsonMap<RecordingBatch>;
  private nextIndex: number;

  constructor(store: KeyValueStore, sessionId: string) {
    this.batches = createJsonMap(store, sessionId);
    this.nextIndex = this.batches.listIds().reduce((count, id) => Math.max(count, Number(id) + 1), 0);
  }

  /** Skips a batch that a kill during its write destroyed. */
  readBatches(): RecordingBatch[] {
    return Array.from({ length: this.nextIndex }, (_, index) => this.batches.get(String(index)) ?? []).flat();
  }

  appendBatch(batch: RecordingBatch): void {
    this.batches.set(String(this.nextIndex), batch);
    this.nextIndex += 1;
  }
}
