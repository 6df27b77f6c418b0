import {
  createExerciseCatalog,
  formatSet,
  getTrackChunkIds,
  isLogged,
  isWorkingSet,
  joinTrackChunks,
  PROFILE_ID,
  type Exercise,
  type Session,
  type TrackChunk,
} from '@tracker/core';
import { inArray } from 'drizzle-orm';
import type { Database } from '../database/database';
import { readBody } from '../sync/read-body';
import { readDocuments } from '../sync/read-documents';
import { documents } from '../sync/tables';
import { UPLOAD_ID_PREFIX, type SessionUpload } from './fitness-provider';

async function readBodies(
  database: Database,
  userId: string,
  type: string,
  ids: string[],
): Promise<unknown[]> {
  const stored = await readDocuments(database, userId, inArray(documents.id, ids));
  return stored.filter((document) => document.type === type && !document.isDeleted).map(({ body }) => body);
}

/** Returns one line for each exercise: `Back squat: 100 kg × 5, 100 kg × 5`. */
async function describeSets(database: Database, userId: string, { blocks }: Session): Promise<string> {
  const profile = await readBody(database, userId, 'profile', PROFILE_ID);
  const exerciseIds = blocks.map(({ exerciseId }) => exerciseId);
  const catalog = createExerciseCatalog(
    (await readBodies(database, userId, 'exercise', exerciseIds)) as Exercise[],
  );
  const lines = blocks.flatMap(({ exerciseId, sets }) => {
    const { name, tracking } = catalog.getExercise(exerciseId);
    const setTexts = sets
      .filter((set) => isLogged(set) && isWorkingSet(set))
      .map((set) => formatSet(set, tracking, profile?.unit ?? 'kg', { showUnit: true }));
    return setTexts.length > 0 ? `${name}: ${setTexts.join(', ')}` : [];
  });
  return lines.join('\n');
}

/** Returns null while the device has not pushed all of the session's track. */
export async function readSessionUpload(
  database: Database,
  userId: string,
  session: SessionUpload['session'],
): Promise<SessionUpload | null> {
  const chunkIds = getTrackChunkIds(session);
  const chunks = (await readBodies(database, userId, 'track', chunkIds)) as TrackChunk[];
  if (chunks.length < chunkIds.length) return null;
  return {
    // Not the session id, which changes when the user undoes a deletion.
    externalId: `${UPLOAD_ID_PREFIX}${session.cardio[0]?.sport ?? session.kind}-${session.startedAt}-${session.endedAt}`,
    // Notes are private, and an activity can be public.
    session: { ...session, notes: '' },
    track: joinTrackChunks(chunks.sort((a, b) => a.index - b.index)),
    description: await describeSets(database, userId, session),
  };
}
