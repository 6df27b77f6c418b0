import type { GetExercise } from '../exercises';
import type { History } from '../history/history';
import type { LocalDate } from '../time';
import { addSetsToBests, copyBests, createBests, type Bests, type RecordEntry } from './bests';
import { getBests } from './exercise-records';
import { findRecordChanges } from './record-changes';
import type { RecordScope } from './scopes';

/** The all-time lifting records of a history. */
export interface RecordIndex {
  bestsByExerciseId: ReadonlyMap<string, Readonly<Bests>>;
  /** How many records each session beat on its date. A session that beat none is absent. */
  countsBySessionId: ReadonlyMap<string, number>;
}

export interface LiftRecord {
  exerciseId: string;
  best: RecordEntry;
}

const indexCache = new WeakMap<History, { getExercise: GetExercise; index: RecordIndex }>();

function buildRecordIndex(history: History, getExercise: GetExercise): RecordIndex {
  const bestsByExerciseId = new Map<string, Bests>();
  const countsBySessionId = new Map<string, number>();
  for (const exerciseId of history.getExerciseIds()) {
    const exercise = getExercise(exerciseId);
    const bests = createBests();
    let previousBests = createBests();
    for (const { session, topSets } of history.getPerformances(exerciseId)) {
      if (!addSetsToBests(bests, topSets, exercise, session)) continue;
      const count = findRecordChanges(previousBests, bests, exercise).length;
      if (count > 0) countsBySessionId.set(session.id, (countsBySessionId.get(session.id) ?? 0) + count);
      previousBests = copyBests(bests);
    }
    bestsByExerciseId.set(exerciseId, bests);
  }
  return { bestsByExerciseId, countsBySessionId };
}

/** Makes one pass over `history`, and returns the same index until `history` or `getExercise` changes. */
export function getRecordIndex(history: History, getExercise: GetExercise): RecordIndex {
  const cached = indexCache.get(history);
  if (cached?.getExercise === getExercise) return cached.index;
  const index = buildRecordIndex(history, getExercise);
  indexCache.set(history, { getExercise, index });
  return index;
}

/** Returns the record of every exercise that has one in `scope`, the most often trained first. */
export function listLiftRecords(
  history: History,
  getExercise: GetExercise,
  scope: RecordScope,
  today: LocalDate,
): LiftRecord[] {
  return history
    .getExerciseIds()
    .sort((a, b) => history.getPerformances(b).length - history.getPerformances(a).length)
    .flatMap((exerciseId) => {
      const bests =
        scope === 'alltime'
          ? getRecordIndex(history, getExercise).bestsByExerciseId.get(exerciseId)
          : getBests(history.getPerformances(exerciseId), getExercise(exerciseId), scope, today);
      return bests?.best ? { exerciseId, best: bests.best } : [];
    });
}
