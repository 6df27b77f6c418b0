import type { Exercise } from '../exercises';
import type { SetValues } from '../sessions';
import { beatsRecord, getRecordKind, type Bests, type RecordEntry, type RecordKind } from './bests';

export interface RecordChange {
  exerciseId: string;
  kind: RecordKind | 'repMax';
  /** The n of an n-rep max; the set's reps for another kind. */
  reps: number;
  value: number;
  previousValue: number;
}

type SetRecordChange = RecordChange & { set: SetValues };

/**
 * Returns the records of `before` that `after` beats, at most one per kind: of several rep maxes, the heaviest,
 * at its highest rep count. A first entry beats nothing.
 */
export function findRecordChanges(before: Bests, after: Bests, exercise: Exercise): SetRecordChange[] {
  function compareEntries(
    kind: RecordChange['kind'],
    reps: number,
    previous: RecordEntry | null | undefined,
    next: RecordEntry | null,
  ): SetRecordChange | null {
    if (!previous || !next || !beatsRecord(next.value, previous)) return null;
    const { value, set } = next;
    return { exerciseId: exercise.id, kind, reps, value, previousValue: previous.value, set };
  }

  const best = compareEntries(getRecordKind(exercise), after.best?.set.reps ?? 0, before.best, after.best);
  const repMaxes = after.repMaxes
    .map((entry, index) => compareEntries('repMax', index + 1, before.repMaxes[index], entry))
    .filter((change) => change !== null);
  const repMax = repMaxes.filter(({ value }) => value === repMaxes[0]?.value).at(-1) ?? null;
  return [best, repMax].filter((change) => change !== null);
}
