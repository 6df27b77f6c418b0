import {
  createExternalSession,
  isSameWorkout,
  planWorkoutImport,
  type HealthImportResult,
  type Session,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { getProfile } from '../../data/store/selectors';
import { listSessionTombstones } from '../../data/store/session-tombstones';
import type { HealthWorkout } from '../../platform/health-store';
import { yieldToUi } from '../../platform/yield-to-ui';
import type { HealthContext } from './health-context';

/** Each saved batch recomputes the score, so smaller batches make a long import slower. */
export const WORKOUTS_PER_BATCH = 100;

export interface ImportProgress {
  doneCount: number;
  totalCount: number;
}

type SourcedWorkout = HealthWorkout & { sourceId: string };

async function createSessions(
  { documents, clock, createId }: HealthContext,
  workouts: readonly SourcedWorkout[],
): Promise<Session[]> {
  const measuredWorkouts = await Promise.all(
    workouts.map(async (workout) => ({
      ...workout,
      ...(await workout.readMeasurements()),
      utcOffsetMin: workout.utcOffsetMin ?? Math.round(clock.getUtcOffsetMin(workout.startedAt)),
    })),
  );
  const profile = getProfile(documents);
  const bodyweightEntries = documents.listBodies('bodyweight');
  return measuredWorkouts.flatMap(
    (workout) =>
      createExternalSession(workout, { source: 'health', profile, bodyweightEntries, createId }) ?? [],
  );
}

/** `sessions` have new source ids, so only a session in their time span can match. */
function readMatchingSessions(documents: DocumentStore, sessions: readonly Session[]): Session[] {
  const firstStart = Math.min(...sessions.map(({ startedAt }) => startedAt));
  const lastEnd = Math.max(...sessions.map(({ endedAt }) => endedAt ?? 0));
  return documents
    .getHistory()
    .sessions.filter(({ startedAt, endedAt }) => endedAt > firstStart && startedAt < lastEnd)
    .filter((summary) => sessions.some((session) => isSameWorkout(summary, session)))
    .flatMap(({ id }) => documents.readBody('session', id) ?? []);
}

/** Saves in batches, newest first. An interrupted import keeps its batches, and the next one skips them. */
export async function importHealthWorkouts(
  context: HealthContext,
  workouts: readonly HealthWorkout[],
  onProgress?: (progress: ImportProgress) => void,
): Promise<HealthImportResult> {
  const { documents, healthStore, signal } = context;
  const result: HealthImportResult = { addedSports: [], existingCount: 0, deletedCount: 0 };
  const foreignWorkouts = workouts.filter(({ isOwn }) => !isOwn).sort((a, b) => b.startedAt - a.startedAt);
  if (foreignWorkouts.length === 0) return result;

  const storedSourceIds = new Set(documents.getHistory().sessions.flatMap(({ sourceIds }) => sourceIds));
  const deletedSourceIds = new Set(listSessionTombstones(documents).flatMap(({ sourceIds }) => sourceIds));
  const newWorkouts: SourcedWorkout[] = [];
  for (const workout of foreignWorkouts) {
    const sourceId = `${healthStore.source}:${workout.id}`;
    if (storedSourceIds.has(sourceId)) result.existingCount += 1;
    else if (deletedSourceIds.has(sourceId)) result.deletedCount += 1;
    else newWorkouts.push({ ...workout, sourceId });
  }

  for (let doneCount = 0; doneCount < newWorkouts.length; doneCount += WORKOUTS_PER_BATCH) {
    onProgress?.({ doneCount, totalCount: newWorkouts.length });
    await yieldToUi();
    const sessions = await createSessions(
      context,
      newWorkouts.slice(doneCount, doneCount + WORKOUTS_PER_BATCH),
    );
    signal.throwIfAborted();
    const { addedSessions, updatedSessions } = planWorkoutImport(
      sessions,
      readMatchingSessions(documents, sessions),
      deletedSourceIds,
    );
    documents.saveBodies('session', [...addedSessions, ...updatedSessions]);
    result.addedSports.push(...addedSessions.flatMap(({ cardio }) => cardio.map(({ sport }) => sport)));
    result.existingCount += sessions.length - addedSessions.length;
  }
  return result;
}
