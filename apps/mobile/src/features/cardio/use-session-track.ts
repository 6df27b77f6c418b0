import { getTrackChunkIds, joinTrackChunks, type Session, type Track } from '@tracker/core';
import { useMemo, useState } from 'react';
import { useDocumentSelector, useDocumentStore } from '../../data/hooks';
import { readTrackChunks } from './track-storage';

/** Edits never change a track, so it is read again only when sync delivers another of its chunks. */
export function useSessionTrack(session: Session): Track {
  const documents = useDocumentStore();
  const [initialSession] = useState(session);
  const chunkIds = getTrackChunkIds(initialSession);
  const storedCount = useDocumentSelector(
    () => documents.listIds('track').filter((id) => chunkIds.includes(id)).length,
  );
  return useMemo(
    () => (storedCount === 0 ? [] : joinTrackChunks(readTrackChunks(documents, initialSession))),
    [documents, initialSession, storedCount],
  );
}
