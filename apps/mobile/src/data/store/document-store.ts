import {
  getDocumentId,
  getNextUpdatedAt,
  isNewerVersion,
  type DocumentBody,
  type DocumentType,
  type History,
  type Session,
  type SyncDocument,
  type Tombstone,
} from '@tracker/core';
import { createEmitter } from '../../platform/emitter';
import type { KeyValueStore } from '../../platform/key-value-store';
import type { AccountStorage } from '../storage/account-storage';
import { createJsonMap, type JsonMap } from '../storage/json-storage';
import { SummaryIndex } from './summary-index';
import type { SyncQueue } from './sync-queue';

/** The source of the version fields of local writes. */
export interface Author {
  deviceId: string;
  getServerTime: () => number;
}

export interface LocalChange extends Pick<SyncDocument, 'id' | 'type' | 'isDeleted' | 'body'> {
  /** The version that this change replaces; by default, the stored one. */
  previousUpdatedAt?: number;
  /** The time that decides conflicts; by default, now. */
  changedAt?: number;
}

/** Synced documents. A local write goes to the queue, then the document, then the summary. */
export class DocumentStore {
  private readonly summaries: SummaryIndex;
  private readonly documentMaps = new Map<string, JsonMap<SyncDocument>>();
  private readonly bodyCache = new Map<string, unknown>();
  private readonly listCache = new Map<string, readonly unknown[]>();
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly storage: AccountStorage,
    private readonly queue: SyncQueue,
    private readonly author: Author,
  ) {
    this.summaries = new SummaryIndex(storage.summaries, this.getDocuments('session'));
  }

  /** Completes interrupted writes. Calls `onDocumentsLost` first if a summary names a missing session. */
  repairSummaries(onDocumentsLost: () => void): void {
    this.summaries.rebuildDirtySummaries();
    this.summaries.reconcileSummaries(onDocumentsLost);
  }

  getHistory(): History {
    return this.summaries.getHistory();
  }

  /** Returns the pulled active sessions, which excludes the one that this device is recording. */
  listUnfinishedSessions(): Session[] {
    return this.summaries.listUnfinishedSessions();
  }

  /** Includes the ids of tombstones. */
  listIds(type: DocumentType): string[] {
    return this.getDocuments(type).listIds();
  }

  readDocument(type: string, id: string): SyncDocument | null {
    return this.getDocuments(type).get(id);
  }

  /** Reads from storage without caching. Returns null for a missing or deleted document. */
  readBody<TType extends DocumentType>(type: TType, id: string): DocumentBody<TType> | null {
    const document = this.readDocument(type, id);
    return document && !document.isDeleted ? (document.body as DocumentBody<TType>) : null;
  }

  /** Like `readBody`, but returns the same object until the document changes. */
  getBody<TType extends DocumentType>(type: TType, id: string): DocumentBody<TType> | null {
    const key = `${type}/${id}`;
    if (!this.bodyCache.has(key)) this.bodyCache.set(key, this.readBody(type, id));
    return this.bodyCache.get(key) as DocumentBody<TType> | null;
  }

  /** Returns the same array, in id order, until a document of `type` changes. For sessions, use `getHistory`. */
  listBodies<TType extends DocumentType>(type: TType): readonly DocumentBody<TType>[] {
    if (!this.listCache.has(type)) {
      this.listCache.set(
        type,
        this.listIds(type)
          .sort()
          .map((id) => this.getBody(type, id))
          .filter(Boolean),
      );
    }
    return this.listCache.get(type) as readonly DocumentBody<TType>[];
  }

  saveBody<TType extends DocumentType>(type: TType, body: DocumentBody<TType>): void {
    this.saveBodies(type, [body]);
  }

  saveBodies<TType extends DocumentType>(type: TType, bodies: readonly DocumentBody<TType>[]): void {
    this.applyLocalChanges(
      bodies.map((body) => ({ id: getDocumentId(type, body), type, isDeleted: false, body })),
    );
  }

  /** Deletion is permanent for an id, so never delete a document that has a fixed id. */
  deleteDocuments(type: DocumentType, targets: readonly ({ id: string } & Partial<Tombstone>)[]): void {
    this.applyLocalChanges(
      targets.map(({ id, sourceIds = [] }) => ({ id, type, isDeleted: true, body: { sourceIds } })),
    );
  }

  applyLocalChanges(changes: readonly LocalChange[]): void {
    const { deviceId, getServerTime } = this.author;
    const now = getServerTime();
    const documents = changes.map(({ previousUpdatedAt, changedAt = now, ...change }) => ({
      ...change,
      deviceId,
      updatedAt: getNextUpdatedAt(
        changedAt,
        previousUpdatedAt ?? this.readDocument(change.type, change.id)?.updatedAt,
      ),
    }));
    this.queue.enqueueEntries(documents);
    this.writeDocuments(documents);
  }

  /** The server's version replaces the local one, unless that is unsent and newer. */
  applyServerDocuments(documents: readonly SyncDocument[]): void {
    const replacedDocuments: SyncDocument[] = [];
    const changedDocuments: SyncDocument[] = [];
    for (const document of documents) {
      const local = this.readDocument(document.type, document.id);
      if (local && !this.shouldReplace(local, document)) continue;
      if (local) replacedDocuments.push(local);
      changedDocuments.push(document);
    }
    if (changedDocuments.length === 0) return;
    this.writeDocuments(changedDocuments);
    this.queue.settleEntries(replacedDocuments);
  }

  private shouldReplace(local: SyncDocument, server: SyncDocument): boolean {
    if (isNewerVersion(server, local)) return true;
    // An acknowledged version that looks newer had its `updatedAt` capped by the server.
    return isNewerVersion(local, server) && this.queue.getSyncState(local.id) === 'synced';
  }

  private writeDocuments(documents: readonly SyncDocument[]): void {
    this.summaries.markDirty(documents.filter(({ type }) => type === 'session').map(({ id }) => id));
    for (const document of documents) {
      this.getDocuments(document.type).set(document.id, document);
      this.bodyCache.delete(`${document.type}/${document.id}`);
      this.listCache.delete(document.type);
    }
    this.summaries.rebuildDirtySummaries(documents);
    this.changes.emit();
  }

  private getDocuments(type: string): JsonMap<SyncDocument> {
    const documents = this.documentMaps.get(type) ?? createJsonMap(this.selectStore(type), type);
    this.documentMaps.set(type, documents);
    return documents;
  }

  private selectStore(type: string): KeyValueStore {
    if (type === 'session') return this.storage.sessions;
    return type === 'track' ? this.storage.tracks : this.storage.documents;
  }
}
