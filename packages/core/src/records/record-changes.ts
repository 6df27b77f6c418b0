import type { Exercise } from '../exercises';
import type { SetValues } from '../sessions';
import { beatsRecord, getRecordKind, type Bests, type RecordKind } from './bests';

export interface RecordChange {
  exerciseId: string;
  kind: RecordKind | 'repMax';
  /** The n of an n-rep max; the set's reps for another kind. */
  reps: number;
  value: number;
  previousValue: number;
}

type SetRecordChange = RecordChange & { set: SetValues };

/** Returns the heaviest rep max that improved, at its highest rep count. */
function findRepMaxChange(before: Bests, after: Bests, exerciseId: string): SetRecordChange | null {
  let change: SetRecordChange | null = null;
  for (let reps = 1; reps <= after.repMaxes.length; reps += 1) {
    const previous = before.repMaxes[reps - 1];
    const next = after.repMaxes[reps - 1];
    if (!previous || !next || next === previous || !beatsRecord(next.value, previous)) continue;
    if (change && next.value < change.value) break;
    const { value, set } = next;
    change = { exerciseId, kind: 'repMax', reps, value, previousValue: previous.value, set };
  }
  return change;
}

/** Returns the records of `before` that `after` beats, at most one per kind. A first entry beats nothing. */
export function findRecordChanges(before: Bests, after: Bests, exercise: Exercise): SetRecordChange[] {
  const changes: SetRecordChange[] = [];
  if (before.best && after.best && beatsRecord(after.best.value, before.best)) {
    const { value, set } = after.best;
    const kind = getRecordKind(exercise);
    changes.push({
      exerciseId: exercise.id,
      kind,
      reps: set.reps,
      value,
      previousValue: before.best.value,
      set,
    });
  }
  const repMaxChange = findRepMaxChange(before, after, exercise.id);
  if (repMaxChange) changes.push(repMaxChange);
  return changes;
}
