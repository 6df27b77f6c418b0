import {
  compareSessions,
  getMonth,
  History,
  summarizeSession,
  type Session,
  type SessionSummary,
  type SyncDocument,
} from '@tracker/core';
import type { KeyValueStore } from '../../platform/key-value-store';
import { createJsonValue, type JsonMap, type JsonValue } from '../storage/json-storage';
import { SummaryMonths } from './summary-months';

/** The summaries of completed sessions, stored by month. They are derived, so they can always be rebuilt. */
export class SummaryIndex {
  private readonly storedMonths: SummaryMonths;
  /** The sessions whose documents may be ahead of their summaries. */
  private readonly dirtyIds: JsonValue<string[]>;
  private readonly months = new Map<string, SessionSummary[]>();
  private readonly unfinishedSessions = new Map<string, Session>();
  private history: History | null = null;

  constructor(
    store: KeyValueStore,
    private readonly sessionDocuments: JsonMap<SyncDocument>,
  ) {
    this.storedMonths = new SummaryMonths(store);
    this.dirtyIds = createJsonValue(store, 'dirtyIds');
    for (const month of this.storedMonths.listMonths())
      this.months.set(month, this.storedMonths.readMonth(month));
  }

  getHistory(): History {
    // `concat` copies whole arrays, which is several times as fast as `flat`.
    this.history ??= new History(
      new Array<SessionSummary>().concat(...this.months.values()).sort(compareSessions),
    );
    return this.history;
  }

  listUnfinishedSessions(): Session[] {
    return [...this.unfinishedSessions.values()];
  }

  /** Call before writing the documents of `ids`. */
  markDirty(ids: readonly string[]): void {
    if (ids.length > 0) this.dirtyIds.set([...(this.dirtyIds.get() ?? []), ...ids]);
  }

  /** Rebuilds the dirty summaries. `writtenDocuments` saves reading those documents again. */
  rebuildDirtySummaries(writtenDocuments: readonly SyncDocument[] = []): void {
    const ids = new Set(this.dirtyIds.get());
    if (ids.size === 0) return;
    this.rebuildSummaries(ids, writtenDocuments);
    this.dirtyIds.remove();
  }

  /** Matches the summaries to the session keys, because storage recovery can drop either. */
  reconcileSummaries(onDocumentsLost: () => void): void {
    const idsWithoutSummary = new Set(this.sessionDocuments.listIds());
    const idsWithoutDocument: string[] = [];
    for (const { id } of this.getHistory().sessions) {
      if (!idsWithoutSummary.delete(id)) idsWithoutDocument.push(id);
    }
    if (idsWithoutDocument.length > 0) onDocumentsLost();
    const ids = new Set([...idsWithoutDocument, ...idsWithoutSummary]);
    if (ids.size > 0) this.rebuildSummaries(ids, []);
  }

  private rebuildSummaries(ids: ReadonlySet<string>, writtenDocuments: readonly SyncDocument[]): void {
    const documentsById = new Map(writtenDocuments.map((document) => [document.id, document]));
    const summaries: SessionSummary[] = [];
    for (const id of ids) {
      const document = documentsById.get(id) ?? this.sessionDocuments.get(id);
      const session = document && !document.isDeleted ? (document.body as Session) : null;
      if (session?.status === 'completed') summaries.push(summarizeSession(session));
      if (session?.status === 'active') this.unfinishedSessions.set(id, session);
      else this.unfinishedSessions.delete(id);
    }
    this.replaceSummaries(ids, summaries);
  }

  private replaceSummaries(removedIds: ReadonlySet<string>, addedSummaries: readonly SessionSummary[]): void {
    const changedMonths = new Map<string, SessionSummary[]>();
    for (const [month, summaries] of this.months) {
      const keptSummaries = summaries.filter(({ id }) => !removedIds.has(id));
      if (keptSummaries.length < summaries.length) changedMonths.set(month, keptSummaries);
    }
    for (const summary of addedSummaries) {
      const month = getMonth(summary.localDate);
      changedMonths.set(month, [...(changedMonths.get(month) ?? this.months.get(month) ?? []), summary]);
    }
    for (const [month, summaries] of changedMonths) {
      // Serializing also loads the previous blocks, which earlier snapshots need after the write.
      const previousJson = JSON.stringify(this.months.get(month));
      this.storedMonths.writeMonth(month, summaries.sort(compareSessions));
      // Editing a note changes no summary; keeping the History keeps every result cached for it.
      if (JSON.stringify(summaries) === previousJson) continue;
      this.months.set(month, summaries);
      this.history = null;
    }
  }
}
