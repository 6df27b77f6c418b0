import { randomUUID } from 'node:crypto';
import {
  createExerciseCatalog,
  createSessionFromDraft,
  parseWorkoutCsv,
  planImport,
  summarizeSession,
  type Exercise,
  type ImportContext,
  type ImportUnits,
  type Session,
} from '../src';
import { NOW } from './builders';

export function parseCsv(text: string, units: Partial<ImportUnits> = {}) {
  return parseWorkoutCsv(text, { weightUnit: 'kg', distanceUnit: 'km', ...units });
}

interface ImportOptions extends Partial<Omit<ImportContext, 'sessions'>> {
  sessions?: Session[];
  customExercises?: Exercise[];
}

/** Returns the plan for `text`, and the documents that importing it would add. */
export async function importCsv(
  text: string,
  { sessions = [], customExercises = [], now = NOW, ...context }: ImportOptions = {},
) {
  const plan = planImport(await parseCsv(text), {
    exercises: createExerciseCatalog(customExercises).exercises,
    sessions: sessions.map(summarizeSession),
    deletedSourceIds: [],
    usedIds: [...sessions, ...customExercises].map(({ id }) => id),
    mappings: {},
    now,
    getUtcOffsetMin: () => 0,
    ...context,
  });
  const sessionContext = {
    importedAt: now,
    createId: randomUUID,
    getBodyweightKg: () => 80,
    getRestSec: () => 150,
  };
  return {
    plan,
    sessions: plan.drafts.map((draft) => createSessionFromDraft(draft, plan, sessionContext)),
    customExercises: plan.unmatchedExercises.flatMap((entry) =>
      entry.mappedExercise ? [] : entry.customExercise,
    ),
  };
}
