import {
  countDraftRows,
  createSessionFromDraft,
  isImportedExercise,
  listImportedIds,
  planImport,
  type DraftSessionContext,
  type ExerciseMappings,
  type ImportPlan,
  type ParsedWorkoutCsv,
  type PastImport,
  type Session,
  type WorkoutDraft,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import type { LocalStore } from '../../data/store/local-store';
import { getCatalog, getExerciseRestSec } from '../../data/store/selectors';
import type { Services } from '../../platform/services';
import { listSessionTombstones } from '../integrations/session-tombstones';
import { getBodyweightOnDate } from '../progress/bodyweight-log';

const ROWS_PER_BATCH = 1000;

export function createImportPlan(
  documents: DocumentStore,
  parsed: ParsedWorkoutCsv,
  mappings: ExerciseMappings,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): ImportPlan {
  return planImport(parsed, {
    exercises: getCatalog(documents).exercises,
    sessions: documents.getHistory().sessions,
    deletedSourceIds: listSessionTombstones(documents).flatMap(({ sourceIds }) => sourceIds),
    mappings,
    createId,
    now: clock.getNow(),
    getUtcOffsetMin: (timestamp) => Math.round(clock.getUtcOffsetMin(timestamp)),
  });
}

function* generateBatches(drafts: readonly WorkoutDraft[]): Generator<WorkoutDraft[]> {
  let batch: WorkoutDraft[] = [];
  let rowCount = 0;
  for (const draft of drafts) {
    batch.push(draft);
    rowCount += countDraftRows([draft]);
    if (rowCount < ROWS_PER_BATCH) continue;
    yield batch;
    batch = [];
    rowCount = 0;
  }
  if (batch.length > 0) yield batch;
}

function getUsedExerciseIds(workouts: readonly { blocks: readonly { exerciseId: string }[] }[]): Set<string> {
  return new Set(workouts.flatMap(({ blocks }) => blocks.map(({ exerciseId }) => exerciseId)));
}

/** Saves a custom exercise with its first session, so that a stopped import leaves no unused ones. */
function saveNewExercises(documents: DocumentStore, plan: ImportPlan, sessions: readonly Session[]): void {
  const usedIds = getUsedExerciseIds(sessions);
  const exercises = plan.unmatchedExercises
    .map(({ customExercise }) => customExercise)
    .filter(({ id }) => usedIds.has(id) && !documents.getBody('exercise', id));
  if (exercises.length > 0) documents.saveBodies('exercise', exercises);
}

interface SaveOptions extends Pick<Services, 'createId'> {
  importedAt: number;
  /** Awaited before each batch. A rejection stops the import, and the saved sessions stay. */
  onProgress: (savedCount: number) => Promise<void>;
}

/** Each session carries its source id, so a new plan after an interruption holds only the remaining ones. */
export async function saveImportPlan(
  documents: DocumentStore,
  plan: ImportPlan,
  { importedAt, createId, onProgress }: SaveOptions,
): Promise<void> {
  const context: DraftSessionContext = {
    importedAt,
    createId,
    getBodyweightKg: (date) => getBodyweightOnDate(documents, date),
    getRestSec: (exerciseId) => getExerciseRestSec(documents, exerciseId),
  };
  let savedCount = 0;
  for (const batch of generateBatches(plan.drafts)) {
    await onProgress(savedCount);
    const sessions = batch.map((draft) => createSessionFromDraft(draft, plan, context));
    saveNewExercises(documents, plan, sessions);
    documents.saveBodies('session', sessions);
    savedCount += batch.length;
  }
}

/** Leaves no source ids, not even in the tombstones of sessions deleted earlier, so the file can be imported again. */
export function undoImport(
  { documents, activeSession }: LocalStore,
  { importedAt, sessionIds }: PastImport,
): void {
  const deletedIds = listImportedIds(listSessionTombstones(documents), importedAt);
  documents.deleteDocuments(
    'session',
    [...sessionIds, ...deletedIds].map((id) => ({ id })),
  );
  const usedIds = getUsedExerciseIds([
    ...documents.getHistory().sessions,
    ...documents.listBodies('routine'),
    activeSession.getSession() ?? { blocks: [] },
  ]);
  const unusedExercises = documents
    .listBodies('exercise')
    .filter((exercise) => isImportedExercise(exercise) && !usedIds.has(exercise.id));
  documents.deleteDocuments('exercise', unusedExercises);
}
