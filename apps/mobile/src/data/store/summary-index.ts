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
    this.history ??= new History([...this.months.values()].flat().sort(compareSessions));
    return this.history;
  }

  /** Call before writing the documents of `ids`. */
  markDirty(ids: readonly string[]): void {
    if (ids.length > 0) this.dirtyIds.set([...(this.dirtyIds.get() ?? []), ...ids]);
  }

  /** Rebuilds the dirty summaries. `writtenDocuments` saves reading those documents again. */
  rebuildDirtySummaries(writtenDocuments: readonly SyncDocument[] = []): void {
    const ids = new Set(this.dirtyIds.get());
    if (ids.size === 0) return;
    const documentsById = new Map(writtenDocuments.map((document) => [document.id, document]));
    const sessions = [...ids].flatMap(
      (id) => getCompletedSession(documentsById.get(id) ?? this.sessionDocuments.get(id)) ?? [],
    );
    this.replaceSummaries(ids, sessions.map(summarizeSession));
    this.dirtyIds.remove();
  }

  /** Compares the summaries with the session keys, to find values that storage recovery dropped. */
  findInconsistentIds(): { idsWithoutDocument: string[]; idsWithoutSummary: string[] } {
    const unmatchedIds = new Set(this.sessionDocuments.listIds());
    const idsWithoutDocument: string[] = [];
    for (const { id } of this.getHistory().sessions) {
      if (!unmatchedIds.delete(id)) idsWithoutDocument.push(id);
    }
    const idsWithoutSummary = [...unmatchedIds].filter((id) =>
      getCompletedSession(this.sessionDocuments.get(id)),
    );
    return { idsWithoutDocument, idsWithoutSummary };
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

function getCompletedSession(document: SyncDocument | null): Session | null {
  if (!document || document.isDeleted) return null;
  const session = document.body as Session;
  return session.status === 'completed' ? session : null;
}
