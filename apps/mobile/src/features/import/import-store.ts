import {
  countDraftRows,
  createSessionFromDraft,
  mergeWorkoutCopies,
  planImport,
  type DraftSessionContext,
  type Exercise,
  type ExerciseMappings,
  type ImportPlan,
  type ParsedWorkoutCsv,
  type PlannedDraft,
  type Session,
} from '@tracker/core';
import type { DocumentStore } from '../../data/store/document-store';
import { listSessionTombstones } from '../../data/store/session-tombstones';
import type { Clock } from '../../platform/clock';
import { getCatalog, getExerciseRestSec } from '../../data/store/selectors';
import type { Services } from '../../platform/services';
import { getBodyweightOnDate } from '../progress/bodyweight-log';

const ROWS_PER_BATCH = 1000;

export function createImportPlan(
  documents: DocumentStore,
  parsed: ParsedWorkoutCsv,
  mappings: ExerciseMappings,
  clock: Clock,
): ImportPlan {
  return planImport(parsed, {
    exercises: getCatalog(documents).exercises,
    sessions: documents.getHistory().sessions,
    deletedSourceIds: listSessionTombstones(documents).flatMap(({ sourceIds }) => sourceIds),
    usedIds: [...documents.listIds('session'), ...documents.listIds('exercise')],
    mappings,
    now: clock.getNow(),
    getUtcOffsetMin: (timestamp) => Math.round(clock.getUtcOffsetMin(timestamp)),
  });
}

function* generateBatches(drafts: readonly PlannedDraft[]): Generator<PlannedDraft[]> {
  let batch: PlannedDraft[] = [];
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

export function getUsedExerciseIds(
  workouts: readonly { blocks: readonly { exerciseId: string }[] }[],
): Set<string> {
  return new Set(workouts.flatMap(({ blocks }) => blocks.map(({ exerciseId }) => exerciseId)));
}

/**
 * Another device that imports the same file writes the same ids. A document that sync has delivered stays, and
 * the earliest `changedAt` lets an edit made there win against this copy.
 */
function addDocuments(
  documents: DocumentStore,
  type: 'session' | 'exercise',
  bodies: readonly (Session | Exercise)[],
): void {
  const changes = bodies
    .filter(({ id }) => !documents.readDocument(type, id))
    .map((body) => ({ id: body.id, type, isDeleted: false, body, changedAt: 0 }));
  if (changes.length > 0) documents.applyLocalChanges(changes);
}

/** Saves a custom exercise with its first session, so that a stopped import leaves no unused ones. */
function addSessions(documents: DocumentStore, plan: ImportPlan, sessions: readonly Session[]): void {
  const usedIds = getUsedExerciseIds(sessions);
  const exercises = plan.unmatchedExercises
    .map(({ customExercise }) => customExercise)
    .filter(({ id }) => usedIds.has(id));
  addDocuments(documents, 'exercise', exercises);
  addDocuments(documents, 'session', sessions);
}

/** Each of `copies` has the id of the stored session that it is merged into. */
function mergeCopies(documents: DocumentStore, copies: readonly Session[]): void {
  const mergedById = new Map<string, Session>();
  for (const copy of copies) {
    const stored = mergedById.get(copy.id) ?? documents.readBody('session', copy.id);
    if (stored) mergedById.set(copy.id, mergeWorkoutCopies(stored, copy));
  }
  documents.saveBodies('session', [...mergedById.values()]);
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
  const createSessions = (drafts: readonly PlannedDraft[]): Session[] =>
    drafts.map((draft) => createSessionFromDraft(draft, plan, context));

  let savedCount = 0;
  for (const batch of generateBatches(plan.drafts)) {
    await onProgress(savedCount);
    addSessions(documents, plan, createSessions(batch));
    savedCount += batch.length;
  }
  if (plan.copyDrafts.length > 0) mergeCopies(documents, createSessions(plan.copyDrafts));
}
