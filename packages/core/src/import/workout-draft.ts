import { isPossibleSpeed, type CardioActivity } from '../cardio';
import { MAX_CARDIO_ENTRIES_PER_SESSION } from '../limits';
import { memoizeByText } from '../memoize';
import { DAY_MS } from '../time';
import { findCardioActivity } from './cardio-names';
import { MIN_YEAR } from './date-parser';
import type { ImportedSet, ImportedWorkout, ParsedWorkoutCsv, SkippedRow } from './imported-workout';
import type { RowDetails } from './row-details';
import { getWorkoutKey, type WorkoutKey } from './source-ids';
import { resolveWorkoutTime, type GetUtcOffsetMin, type WorkoutTime } from './workout-time';

export interface CardioRow {
  set: ImportedSet;
  activity: CardioActivity;
}

/** A workout with absolute times, and with its cardio rows apart from its sets. */
export interface WorkoutDraft extends WorkoutTime, Pick<ImportedWorkout, 'title' | 'notes' | 'sets'> {
  key: WorkoutKey;
  cardioRows: CardioRow[];
  /** Every row that `key` covers, in file order. */
  allRows: readonly ImportedSet[];
  exportedFields: RowDetails['session'];
}

export interface TimeContext {
  now: number;
  getUtcOffsetMin: GetUtcOffsetMin;
}

function getDateError({ start }: ImportedWorkout, now: number): string | null {
  if (start.wallClockMs < Date.UTC(MIN_YEAR, 0)) return `The date is before ${MIN_YEAR}.`;
  return start.wallClockMs > now + DAY_MS ? 'The date is in the future.' : null;
}

function getCardioError({ set, activity: { sport } }: CardioRow, entryCount: number): string | null {
  if (entryCount >= MAX_CARDIO_ENTRIES_PER_SESSION)
    return `A workout holds at most ${MAX_CARDIO_ENTRIES_PER_SESSION} cardio entries.`;
  const { exerciseName, distanceM, durationSec, details } = set;
  if (details || !distanceM || !durationSec || isPossibleSpeed(sport, distanceM, durationSec)) return null;
  return `${exerciseName}: that is too far to ${sport} in this time.`;
}

/** Returns one draft per workout, even when all of its rows are skipped. */
export function createWorkoutDrafts(
  { format, workouts }: ParsedWorkoutCsv,
  { now, getUtcOffsetMin }: TimeContext,
): { drafts: WorkoutDraft[]; skippedRows: SkippedRow[] } {
  const findActivityByName = memoizeByText(findCardioActivity);
  const skippedRows: SkippedRow[] = [];

  function findActivity({
    exerciseName,
    reps,
    durationSec,
    distanceM,
    details,
  }: ImportedSet): CardioActivity | null {
    if (details) return details.cardio ?? null;
    return reps <= 1 && (durationSec || distanceM) ? findActivityByName(exerciseName) : null;
  }

  function createDraft(workout: ImportedWorkout): WorkoutDraft {
    const dateError = getDateError(workout, now);
    const sets: ImportedSet[] = [];
    const cardioRows: CardioRow[] = [];
    for (const set of workout.sets) {
      const activity = findActivity(set);
      const reason = dateError ?? (activity && getCardioError({ set, activity }, cardioRows.length));
      if (reason) skippedRows.push({ line: set.line, reason });
      else if (activity) cardioRows.push({ set, activity });
      else sets.push(set);
    }
    return {
      key: getWorkoutKey(workout, format),
      title: workout.title,
      notes: workout.notes,
      sets,
      cardioRows,
      allRows: workout.sets,
      exportedFields: workout.sets.find((set) => set.details?.session)?.details?.session,
      ...resolveWorkoutTime(workout, format, getUtcOffsetMin),
    };
  }

  return { drafts: workouts.map(createDraft), skippedRows };
}
