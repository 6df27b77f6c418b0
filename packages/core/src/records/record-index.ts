import type { Exercise, GetExercise } from '../exercises';
import type { History } from '../history/history';
import { unpackTopSets, type SessionSummary } from '../sessions';
import type { LocalDate } from '../time';
import { addSetsToBests, copyBests, createBests, type Bests, type RecordEntry } from './bests';
import { findRecordChanges } from './record-changes';
import { createScopeFilter, type RecordScope } from './scopes';

interface ExerciseReplay {
  exercise: Exercise;
  sessionCount: number;
  bests: Bests;
  /** A copy of `bests` from before the session being replayed. */
  previousBests: Bests;
}

export interface LiftRecord extends Bests {
  exerciseId: string;
  best: RecordEntry;
}

export interface RecordIndex {
  /** The most often trained exercise first. */
  liftRecords: readonly LiftRecord[];
  /** How many records each session beat on its date. A session that beat none is absent. */
  countsBySessionId: ReadonlyMap<string, number>;
}

const indexCache = new WeakMap<History, { getExercise: GetExercise; index: RecordIndex }>();

function buildRecordIndex(sessions: readonly SessionSummary[], getExercise: GetExercise): RecordIndex {
  const replays = new Map<string, ExerciseReplay>();
  const countsBySessionId = new Map<string, number>();

  function startReplay(exerciseId: string): ExerciseReplay {
    const exercise = getExercise(exerciseId);
    const replay = { exercise, sessionCount: 0, bests: createBests(), previousBests: createBests() };
    replays.set(exerciseId, replay);
    return replay;
  }

  for (const { id, localDate, bodyweightKg, packedTopSets } of sessions) {
    const session = { id, localDate, bodyweightKg };
    let recordCount = 0;
    for (const { exerciseId, sets } of unpackTopSets(packedTopSets)) {
      const replay = replays.get(exerciseId) ?? startReplay(exerciseId);
      replay.sessionCount += 1;
      if (!addSetsToBests(replay.bests, sets, replay.exercise, session)) continue;
      recordCount += findRecordChanges(replay.previousBests, replay.bests, replay.exercise).length;
      replay.previousBests = copyBests(replay.bests);
    }
    if (recordCount > 0) countsBySessionId.set(id, recordCount);
  }

  const liftRecords = [...replays.values()]
    .sort((a, b) => b.sessionCount - a.sessionCount)
    .flatMap(({ exercise, bests: { best, repMaxes } }) =>
      best ? { exerciseId: exercise.id, best, repMaxes } : [],
    );
  return { liftRecords, countsBySessionId };
}

/** Returns the all-time records. It makes one pass, and none again until `history` or `getExercise` changes. */
export function getRecordIndex(history: History, getExercise: GetExercise): RecordIndex {
  const cached = indexCache.get(history);
  if (cached?.getExercise === getExercise) return cached.index;
  const index = buildRecordIndex(history.sessions, getExercise);
  indexCache.set(history, { getExercise, index });
  return index;
}

/** Returns the records of every exercise that has one in `scope`, the most often trained first. */
export function listLiftRecords(
  history: History,
  getExercise: GetExercise,
  scope: RecordScope,
  today: LocalDate,
): readonly LiftRecord[] {
  if (scope === 'alltime') return getRecordIndex(history, getExercise).liftRecords;
  const isInScope = createScopeFilter(scope, today);
  const sessions = history.sessions.filter(({ localDate }) => isInScope(localDate));
  return buildRecordIndex(sessions, getExercise).liftRecords;
}
