import { completeSession, getSuggestedEndTime, type Session } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';

/** Returns a workout that another device left idle with logged sets, as when that device is lost or reset. */
export function findAbandonedSession(documents: DocumentStore, now: number): Session | undefined {
  return documents.listUnfinishedSessions().find((session) => getSuggestedEndTime(session, now) !== null);
}

/**
 * Completes `session` at its last set. The new version only just beats the pulled one,
 * so any sets that the recording device syncs later replace it.
 */
export function saveAbandonedSession(documents: DocumentStore, session: Session, now: number): void {
  const body = completeSession(session, getSuggestedEndTime(session, now) ?? now);
  documents.applyLocalChanges([{ id: session.id, type: 'session', isDeleted: false, body, changedAt: 0 }]);
}
