import { groupItems } from '../collections';
import { isSameWorkout, type WorkoutIdentity } from '../integrations';
import type { SessionSummary } from '../sessions';
import { DAY_MS } from '../time';
import type { WorkoutDraft } from './workout-draft';

function getEpochDay({ startedAt }: { startedAt: number }): number {
  return Math.floor(startedAt / DAY_MS);
}

/**
 * The returned function finds the one of `sessions` that a cardio draft is a copy of. Fitbod, for one, copies
 * runs and rides from the health store.
 */
export function createRecordedWorkoutFinder(
  sessions: readonly SessionSummary[],
): (draft: WorkoutDraft) => SessionSummary | undefined {
  const sessionsByDay = groupItems(sessions, getEpochDay);
  return (draft) => {
    const { startedAt, endedAt, sets, cardioRows } = draft;
    if (sets.length > 0) return undefined;
    const cardio = cardioRows.map(({ activity }) => activity);
    const copy: WorkoutIdentity = {
      kind: 'cardio',
      source: 'import',
      sourceIds: [],
      startedAt,
      endedAt,
      cardio,
    };
    const day = getEpochDay(draft);
    return [day - 1, day, day + 1]
      .flatMap((nearbyDay) => sessionsByDay.get(nearbyDay) ?? [])
      .find((session) => isSameWorkout(session, copy));
  };
}
