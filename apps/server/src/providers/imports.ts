import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  compareDates,
  createExternalSession,
  FIRST_RECOVERY_IMPORT_DAYS,
  getReadinessEntryId,
  HOUR_MS,
  MAX_DOCUMENTS_PER_PUSH,
  planWorkoutImport,
  PROFILE_ID,
  toLocalDate,
  type BodyweightEntry,
  type ExternalWorkout,
  type ReadinessEntry,
  type Session,
  type Tombstone,
} from '@tracker/core';
import { inArray, like } from 'drizzle-orm';
import type { Services } from '../services';
import { pushDocuments } from '../sync/push';
import { readBody } from '../sync/read-body';
import { readDocuments } from '../sync/read-documents';
import { documents } from '../sync/tables';
import type { DateRange, ProviderImporter } from './fitness-provider';
import { updateLink } from './links';
import { createServerDocument, getCompletedSessions } from './server-documents';
import type { LinkRow } from './tables';
import { callWithAccessToken } from './tokens';
import { readRelatedDocuments } from './workout-identities';

const IMPORT_INTERVAL_MS = HOUR_MS;
const FIRST_WORKOUT_IMPORT_DAYS = 365;
/** A watch or ring can deliver its data to the provider days late. */
const REREAD_DAYS = 14;

function getImportRange({ lastImportAt }: LinkRow, firstImportDays: number, now: number): DateRange {
  return {
    firstDate: addDays(
      toLocalDate(lastImportAt ?? now, 0),
      lastImportAt === null ? -firstImportDays : -REREAD_DAYS,
    ),
    // The user's date can be ahead of the UTC date.
    lastDate: addDays(toLocalDate(now, 0), 1),
  };
}

async function saveReadinessEntries(
  services: Services,
  userId: string,
  entries: readonly ReadinessEntry[],
): Promise<void> {
  const entriesById = new Map(entries.map((entry) => [getReadinessEntryId(entry), entry]));
  const stored = await readDocuments(
    services.database,
    userId,
    inArray(documents.id, [...entriesById.keys()]),
  );
  for (const { id, body } of stored) {
    if (isDeepStrictEqual(body, entriesById.get(id))) entriesById.delete(id);
  }
  const changed = [...entriesById].map(([id, body]) =>
    createServerDocument({ id, type: 'readiness', body }, stored, services.getNow()),
  );
  if (changed.length > 0) await pushDocuments(services, userId, changed);
}

async function createSessions(
  { database }: Services,
  userId: string,
  workouts: readonly ExternalWorkout[],
): Promise<Session[]> {
  if (workouts.length === 0) return [];
  const profile = await readBody(database, userId, 'profile', PROFILE_ID);
  if (!profile) throw new Error('Importing workouts requires a synced profile');
  const bodyweightEntries = (await readDocuments(database, userId, like(documents.id, 'bodyweight:%')))
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ body }) => body as BodyweightEntry)
    .sort((a, b) => compareDates(a.localDate, b.localDate));
  return workouts.flatMap(
    (workout) =>
      createExternalSession(workout, {
        source: 'platform',
        profile,
        bodyweightEntries,
        createId: randomUUID,
      }) ?? [],
  );
}

/** If a device pushes a copy between the read and the push, the push merges the two. */
async function saveSessions(services: Services, userId: string, sessions: readonly Session[]): Promise<void> {
  const related = await readRelatedDocuments(services.database, userId, sessions);
  const deletedSourceIds = new Set(
    related.flatMap(({ isDeleted, body }) => (isDeleted ? (body as Tombstone).sourceIds : [])),
  );
  const plan = planWorkoutImport(sessions, getCompletedSessions(related), deletedSourceIds);
  const changed = [...plan.addedSessions, ...plan.updatedSessions].map((body) =>
    createServerDocument({ id: body.id, type: 'session', body }, related, services.getNow()),
  );
  if (changed.length > 0) await pushDocuments(services, userId, changed);
}

/** Stores the provider's nights and workouts as synced documents. Repeating it writes nothing. */
export async function importProviderData(
  services: Services,
  link: LinkRow,
  importer: ProviderImporter,
): Promise<void> {
  const now = services.getNow();
  const recoveryRange = getImportRange(link, FIRST_RECOVERY_IMPORT_DAYS, now);
  const entries = await callWithAccessToken(services, link.id, (token) =>
    importer.listReadinessEntries(token, recoveryRange),
  );
  await saveReadinessEntries(services, link.userId, entries);

  const workoutRange = getImportRange(link, FIRST_WORKOUT_IMPORT_DAYS, now);
  const workouts = await callWithAccessToken(services, link.id, (token) =>
    importer.listWorkouts(token, workoutRange),
  );
  const sessions = await createSessions(services, link.userId, workouts);
  for (let start = 0; start < sessions.length; start += MAX_DOCUMENTS_PER_PUSH) {
    await saveSessions(services, link.userId, sessions.slice(start, start + MAX_DOCUMENTS_PER_PUSH));
  }

  const readinessScore = await callWithAccessToken(services, link.id, async (token) =>
    importer.getLatestScore?.(token, recoveryRange),
  );
  await updateLink(services, link.id, {
    readinessScore,
    lastSyncAt: now,
    lastImportAt: now,
    nextImportAt: now + IMPORT_INTERVAL_MS,
  });
}
