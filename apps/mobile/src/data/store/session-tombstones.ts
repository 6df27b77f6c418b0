import type { Tombstone } from '@tracker/core';
import type { DocumentStore } from './document-store';

/** Reads only the session documents that are not in the history. */
export function listSessionTombstones(documents: DocumentStore): ({ id: string } & Tombstone)[] {
  const completedIds = new Set(documents.getHistory().sessions.map(({ id }) => id));
  return documents.listIds('session').flatMap((id) => {
    const stored = completedIds.has(id) ? null : documents.readDocument('session', id);
    return stored?.isDeleted ? { id, ...(stored.body as Tombstone) } : [];
  });
}
