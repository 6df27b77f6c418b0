import type { Exercise } from '../exercises';
import type { Performance } from '../history/history';
import type { SetValues } from '../sessions';
import { formatDuration, type LocalDate } from '../time';
import { formatE1rm, formatInteger, type WeightUnit } from '../units';
import { addSetsToBests, createBests, type Bests, type RecordKind } from './bests';
import { createScopeFilter, type RecordScope } from './scopes';

export type ExerciseRecords = Record<RecordScope, Bests>;

export function getBests(
  performances: readonly Performance[],
  exercise: Exercise,
  scope: RecordScope,
  today: LocalDate,
): Bests {
  const isInScope = createScopeFilter(scope, today);
  const bests = createBests();
  for (const { session, topSets } of performances) {
    if (isInScope(session.localDate)) addSetsToBests(bests, topSets, exercise, session);
  }
  return bests;
}

/** Scopes are evaluated on read, because records expire without a write. */
export function getExerciseRecords(
  performances: readonly Performance[],
  exercise: Exercise,
  today: LocalDate,
): ExerciseRecords {
  return {
    alltime: getBests(performances, exercise, 'alltime', today),
    year: getBests(performances, exercise, 'year', today),
    current: getBests(performances, exercise, 'current', today),
  };
}

/** Returns the element of `performance.sets` with the best record value, or null when none has one. */
export function findBestSet({ session, sets }: Performance, exercise: Exercise): SetValues | null {
  const bests = createBests();
  addSetsToBests(bests, sets, exercise, session);
  return bests.best?.set ?? null;
}

export function formatRecordValue(
  value: number,
  kind: RecordKind,
  unit: WeightUnit,
): { value: string; unit: string } {
  switch (kind) {
    case 'e1rm':
      return { value: formatE1rm(value, unit), unit };
    case 'reps':
      return { value: formatInteger(value), unit: value === 1 ? 'rep' : 'reps' };
    case 'duration':
      return { value: formatDuration(value), unit: '' };
    case 'distance':
      return { value: formatInteger(value), unit: 'm' };
  }
}
