import { getTrackChunkIds, type Session, type TrackChunk } from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';

type TrackOwner = Pick<Session, 'id' | 'cardio'>;

/** Omits the chunks that this device has not pulled yet. Chunks are large, so they are not cached. */
export function readTrackChunks(documents: DocumentStore, session: TrackOwner): TrackChunk[] {
  return getTrackChunkIds(session).flatMap((id) => documents.readBody('track', id) ?? []);
}

export function deleteTrackChunks(documents: DocumentStore, session: TrackOwner): void {
  const targets = getTrackChunkIds(session).map((id) => ({ id }));
  if (targets.length > 0) documents.deleteDocuments('track', targets);
}

/** Saves `chunks` as the track of the session `sessionId`. */
export function copyTrackChunks(
  documents: DocumentStore,
  chunks: readonly TrackChunk[],
  sessionId: string,
): void {
  const copies = chunks.map((chunk) => ({ ...chunk, sessionId }));
  if (copies.length > 0) documents.saveBodies('track', copies);
}
