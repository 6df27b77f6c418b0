import type { Session, TrackChunk } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { copyTrackChunks, deleteTrackChunks, readTrackChunks } from '../cardio/track-storage';

export interface DeletedSession {
  session: Session;
  trackChunks: TrackChunk[];
}

/** Deletes `session` and its track, and returns the input of `restoreSession`. The tombstone keeps `sourceIds`. */
export function deleteSession(documents: DocumentStore, session: Session): DeletedSession {
  const trackChunks = readTrackChunks(documents, session);
  documents.deleteDocuments('session', [session]);
  deleteTrackChunks(documents, session);
  return { session, trackChunks };
}

/** Takes `newId` because a tombstone beats every later version of its own id. */
export function restoreSession(
  documents: DocumentStore,
  { session, trackChunks }: DeletedSession,
  newId: string,
): void {
  copyTrackChunks(documents, trackChunks, newId);
  documents.saveBody('session', { ...session, id: newId });
}
