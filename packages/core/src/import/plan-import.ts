import type { Exercise } from '../exercises';
import { sum } from '../math';
import { selectNewDrafts, type StoredSessions } from './duplicates';
import type { CsvFormat, ImportedSet, ParsedWorkoutCsv, SkippedRow } from './imported-workout';
import { matchExercises, type ExerciseMatches, type MatchContext } from './match-exercises';
import { getImplausibleSetReason } from './set-limits';
import { createWorkoutDrafts, type TimeContext, type WorkoutDraft } from './workout-draft';

export type ImportContext = MatchContext & StoredSessions & TimeContext;

/** What importing a file would add to an account. */
export interface ImportPlan extends ExerciseMatches {
  format: CsvFormat;
  /** The new workouts, oldest first. */
  drafts: WorkoutDraft[];
  /** The number of workouts that are in the history already, or were deleted from it. */
  duplicateCount: number;
  skippedRows: SkippedRow[];
}

/** Counts sets and cardio rows. */
export function countDraftRows(drafts: readonly WorkoutDraft[]): number {
  return sum(drafts.map(({ sets, cardioRows }) => sets.length + cardioRows.length));
}

export function getMatchedExercise(
  { exercisesByName }: ExerciseMatches,
  { exerciseName }: ImportedSet,
): Exercise {
  const exercise = exercisesByName.get(exerciseName);
  if (!exercise) throw new Error(`exercisesByName has no entry for "${exerciseName}"`);
  return exercise;
}

function hasRows({ sets, cardioRows }: WorkoutDraft): boolean {
  return sets.length > 0 || cardioRows.length > 0;
}

export function planImport(parsed: ParsedWorkoutCsv, context: ImportContext): ImportPlan {
  const { drafts, skippedRows } = createWorkoutDrafts(parsed, context);
  const validDrafts = drafts.filter(hasRows);
  const newDrafts = selectNewDrafts(validDrafts, parsed.format, context);
  const matches = matchExercises(
    newDrafts.flatMap(({ sets }) => sets),
    context,
  );

  // The weight limit depends on the equipment, which is certain only after matching.
  for (const draft of newDrafts) {
    const plausibleSets: ImportedSet[] = [];
    for (const set of draft.sets) {
      const reason = getImplausibleSetReason(set, getMatchedExercise(matches, set).equipment);
      if (reason === null) plausibleSets.push(set);
      else skippedRows.push({ line: set.line, reason });
    }
    draft.sets = plausibleSets;
  }
  return {
    ...matches,
    format: parsed.format,
    drafts: newDrafts.filter(hasRows),
    duplicateCount: validDrafts.length - newDrafts.length,
    skippedRows: [...parsed.skippedRows, ...skippedRows].sort((a, b) => a.line - b.line),
  };
}
