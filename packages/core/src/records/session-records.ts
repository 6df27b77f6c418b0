import type { Exercise, GetExercise } from '../exercises';
import type { History, Performance } from '../history/history';
import {
  compareSessions,
  getExerciseSets,
  isLogged,
  type Session,
  type SessionPosition,
  type SetEntry,
} from '../sessions';
import { addSetsToBests, addSetToBests, copyBests, getRecordKind, type RecordSession } from './bests';
import { MAX_E1RM_REPS } from './e1rm';
import { getBests, getExerciseRecords, type ExerciseRecords } from './exercise-records';
import { findRecordChanges, type RecordChange } from './record-changes';
import { RECORD_SCOPES, type RecordScope } from './scopes';

/** A record that a set beat, in the widest scope in which it did. A first entry beats nothing. */
export interface BrokenRecord extends RecordChange {
  setId: string;
  scope: RecordScope;
}

export function getPriorPerformances(
  history: History,
  exerciseId: string,
  session: SessionPosition,
): Performance[] {
  return history
    .getPerformances(exerciseId)
    .filter((performance) => compareSessions(performance.session, session) < 0);
}

/** Returns the records that `sets` beat, each set compared with `priorRecords` and the sets logged before it. */
export function findBrokenRecords(
  sets: readonly SetEntry[],
  exercise: Exercise,
  session: RecordSession,
  priorRecords: ExerciseRecords,
): BrokenRecord[] {
  const loggedSets = sets.filter(isLogged).sort((a, b) => (a.loggedAt ?? 0) - (b.loggedAt ?? 0));
  const records = new Map<string, BrokenRecord>();
  for (const scope of RECORD_SCOPES) {
    const bests = copyBests(priorRecords[scope]);
    for (const set of loggedSets) {
      const reps = Math.min(set.reps, MAX_E1RM_REPS);
      const before = { best: bests.best, repMax: bests.repMaxes[reps - 1] };
      addSetToBests(bests, set, exercise, session);
      const candidates = [
        { kind: getRecordKind(exercise), previous: before.best, next: bests.best },
        { kind: 'repMax' as const, previous: before.repMax, next: bests.repMaxes[reps - 1] },
      ];
      for (const { kind, previous, next } of candidates) {
        const key = `${set.id}:${kind}`;
        if (!previous || !next || next === previous || records.has(key)) continue;
        records.set(key, {
          setId: set.id,
          exerciseId: exercise.id,
          kind,
          scope,
          reps,
          value: next.value,
          previousValue: previous.value,
        });
      }
    }
  }
  return [...records.values()];
}

function listExerciseIds({ blocks }: Session): string[] {
  return [...new Set(blocks.map((block) => block.exerciseId))];
}

/** Returns one record per exercise and kind: the best of `session` against the value before it. */
export function findSessionRecords(
  session: Session,
  history: History,
  getExercise: GetExercise,
): BrokenRecord[] {
  return listExerciseIds(session).flatMap((exerciseId) => {
    const exercise = getExercise(exerciseId);
    const sets = getExerciseSets(session, exerciseId).filter(isLogged);
    const priorRecords = getExerciseRecords(
      getPriorPerformances(history, exerciseId, session),
      exercise,
      session.localDate,
    );
    const recordsByKind = new Map<string, BrokenRecord>();
    for (const scope of RECORD_SCOPES) {
      const bests = copyBests(priorRecords[scope]);
      addSetsToBests(bests, sets, exercise, session);
      for (const { set, ...change } of findRecordChanges(priorRecords[scope], bests, exercise)) {
        const setId = sets.find((candidate) => candidate === set)?.id;
        if (setId !== undefined && !recordsByKind.has(change.kind))
          recordsByKind.set(change.kind, { ...change, setId, scope });
      }
    }
    return [...recordsByKind.values()];
  });
}

/** Returns the all-time records that `session` still holds; `previousValue` is the record without it. */
export function findRevertedRecords(
  session: Session,
  history: History,
  getExercise: GetExercise,
): RecordChange[] {
  return listExerciseIds(session).flatMap((exerciseId) => {
    const exercise = getExercise(exerciseId);
    const performances = history.getPerformances(exerciseId);
    const otherPerformances = performances.filter((performance) => performance.session.id !== session.id);
    return findRecordChanges(
      getBests(otherPerformances, exercise, 'alltime', session.localDate),
      getBests(performances, exercise, 'alltime', session.localDate),
      exercise,
    );
  });
}
