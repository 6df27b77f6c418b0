import type { Exercise } from '../exercises';
import { sum } from '../math';
import { ImportIdAllocator } from './document-ids';
import { selectNewDrafts, type StoredSessions } from './duplicates';
import type { CsvFormat, ImportedSet, ParsedWorkoutCsv, SkippedRow } from './imported-workout';
import { matchExercises, type ExerciseMatches, type MatchContext } from './match-exercises';
import { createRecordedWorkoutFinder } from './recorded-workouts';
import { getImplausibleSetReason } from './set-limits';
import { createWorkoutDrafts, type TimeContext, type WorkoutDraft } from './workout-draft';

export interface ImportContext extends MatchContext, StoredSessions, TimeContext {
  /** The ids of the stored sessions and exercises, tombstones included. */
  usedIds: readonly string[];
}

export interface PlannedDraft extends WorkoutDraft {
  sessionId: string;
}

/** What importing a file would add to an account. */
export interface ImportPlan extends ExerciseMatches {
  format: CsvFormat;
  /** The new workouts, oldest first. */
  drafts: PlannedDraft[];
  /** Copies of stored cardio sessions, each to be merged into the one with its `sessionId`. */
  copyDrafts: PlannedDraft[];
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

/** Removes the sets over the weight limit of their equipment, which is certain only after matching. */
function removeImplausibleSets(draft: WorkoutDraft, matches: ExerciseMatches): SkippedRow[] {
  const skippedRows: SkippedRow[] = [];
  const plausibleSets: ImportedSet[] = [];
  for (const set of draft.sets) {
    const reason = getImplausibleSetReason(set, getMatchedExercise(matches, set).equipment);
    if (reason === null) plausibleSets.push(set);
    else skippedRows.push({ line: set.line, reason });
  }
  draft.sets = plausibleSets;
  return skippedRows;
}

export function planImport(parsed: ParsedWorkoutCsv, context: ImportContext): ImportPlan {
  const { drafts, skippedRows } = createWorkoutDrafts(parsed, context);
  const validDrafts = drafts.filter(hasRows);
  const ids = new ImportIdAllocator(context.usedIds);
  const findRecordedWorkout = createRecordedWorkoutFinder(context.sessions);
  const newDrafts: PlannedDraft[] = [];
  const copyDrafts: PlannedDraft[] = [];
  for (const draft of selectNewDrafts(validDrafts, parsed.format, context)) {
    const recorded = findRecordedWorkout(draft);
    if (recorded) copyDrafts.push({ ...draft, sessionId: recorded.id });
    else newDrafts.push({ ...draft, sessionId: ids.allocateSessionId(draft.key) });
  }

  const newSets = newDrafts.flatMap(({ sets }) => sets);
  const matches = matchExercises(newSets, context, ids);
  const implausibleRows = newDrafts.flatMap((draft) => removeImplausibleSets(draft, matches));
  return {
    ...matches,
    format: parsed.format,
    drafts: newDrafts.filter(hasRows),
    copyDrafts,
    duplicateCount: validDrafts.length - newDrafts.length,
    skippedRows: [...parsed.skippedRows, ...skippedRows, ...implausibleRows].sort((a, b) => a.line - b.line),
  };
}
