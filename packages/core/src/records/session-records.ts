import type { Exercise, GetExercise } from '../exercises';
import type { History, Performance } from '../history/history';
import { compareSessions, isLogged, type Session, type SessionPosition, type SetEntry } from '../sessions';
import { addSetToBests, getRecordKind, type Bests, type RecordKind, type RecordSession } from './bests';
import { MAX_E1RM_REPS } from './e1rm';
import { getExerciseRecords, type ExerciseRecords } from './exercise-records';
import { RECORD_SCOPES, type RecordScope } from './scopes';

/** A record that a set beat, in the widest scope in which it did. A first entry beats nothing. */
export interface BrokenRecord {
  setId: string;
  exerciseId: string;
  kind: RecordKind | 'repMax';
  scope: RecordScope;
  /** The set's reps, limited to 12. */
  reps: number;
  value: number;
  previousValue: number;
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
    const bests: Bests = { best: priorRecords[scope].best, repMaxes: [...priorRecords[scope].repMaxes] };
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

/** Returns the records that `session` beat on its date. */
export function findSessionRecords(
  session: Session,
  history: History,
  getExercise: GetExercise,
): BrokenRecord[] {
  const exerciseIds = new Set(session.blocks.map((block) => block.exerciseId));
  return [...exerciseIds].flatMap((exerciseId) => {
    const exercise = getExercise(exerciseId);
    const sets = session.blocks.flatMap((block) => (block.exerciseId === exerciseId ? block.sets : []));
    const priorRecords = getExerciseRecords(
      getPriorPerformances(history, exerciseId, session),
      exercise,
      session.localDate,
    );
    return findBrokenRecords(sets, exercise, session, priorRecords);
  });
}
