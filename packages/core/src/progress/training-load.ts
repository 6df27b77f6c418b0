import type { GetExercise, Muscle } from '../exercises';
import { listRecentWeeks } from '../history';
import { sum } from '../math';
import { getSessionTotals, isWorkingSet, type SessionSummary } from '../sessions';
import type { LocalDate } from '../time';

const SECONDARY_MUSCLE_SHARE = 0.5;

export interface WeeklyTotals {
  weekStart: LocalDate;
  sessionCount: number;
  volumeKg: number;
  setCount: number;
  durationSec: number;
}

export interface MuscleSetCount {
  muscle: Muscle;
  setCount: number;
}

/** Returns the totals of the last `weekCount` weeks, oldest first. */
export function listWeeklyTotals(
  sessions: readonly SessionSummary[],
  getExercise: GetExercise,
  today: LocalDate,
  weekCount: number,
): WeeklyTotals[] {
  return listRecentWeeks(sessions, today, weekCount).map((week) => {
    const totals = week.sessions.map((session) => getSessionTotals(session, getExercise));
    return {
      weekStart: week.weekStart,
      sessionCount: totals.length,
      volumeKg: sum(totals.map(({ volumeKg }) => volumeKg)),
      setCount: sum(totals.map(({ setCount }) => setCount)),
      durationSec: sum(totals.map(({ durationSec }) => durationSec)),
    };
  });
}

/** Returns the trained muscles, most sets first. A working set counts as half for a secondary muscle. */
export function listMuscleSetCounts(
  sessions: readonly SessionSummary[],
  getExercise: GetExercise,
): MuscleSetCount[] {
  const counts = new Map<Muscle, number>();

  function addSets(muscles: readonly Muscle[], setCount: number): void {
    for (const muscle of muscles) counts.set(muscle, (counts.get(muscle) ?? 0) + setCount);
  }

  for (const { exerciseId, sets } of sessions.flatMap((session) => session.blocks)) {
    const { primaryMuscles, secondaryMuscles } = getExercise(exerciseId);
    const setCount = sets.filter(isWorkingSet).length;
    if (setCount === 0) continue;
    addSets(primaryMuscles, setCount);
    addSets(secondaryMuscles, setCount * SECONDARY_MUSCLE_SHARE);
  }
  return [...counts]
    .map(([muscle, setCount]) => ({ muscle, setCount }))
    .sort((a, b) => b.setCount - a.setCount);
}
