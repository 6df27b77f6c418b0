import type { Exercise, GetExercise } from '../exercises';
import { getMean, sum } from '../math';
import { SECOND_MS } from '../time';
import { getAllSets } from './session';
import { isWorkingSet, type SetValues } from './set-entry';
import type { SessionSummary } from './summary';

/** Totals exclude warm-up sets. */
export interface SessionTotals {
  durationSec: number;
  volumeKg: number;
  setCount: number;
  repCount: number;
  meanRpe: number | null;
}

export function getVolumeKg(sets: readonly SetValues[], exercise: Exercise): number {
  if (exercise.tracking === 'assisted') return 0;
  return sum(sets.filter(isWorkingSet).map((set) => set.kg * set.reps));
}

/** Returns the mean RPE of the working sets that have one. */
export function getMeanRpe(sets: readonly SetValues[]): number | null {
  return getMean(sets.filter(isWorkingSet).flatMap((set) => set.rpe ?? []));
}

/** Returns the elapsed time of a strength session, or the time without pauses of a cardio session. */
export function getSessionDurationSec({ kind, cardio, startedAt, endedAt }: SessionSummary): number {
  return kind === 'cardio'
    ? sum(cardio.map((entry) => entry.durationSec))
    : (endedAt - startedAt) / SECOND_MS;
}

export function getSessionTotals(summary: SessionSummary, getExercise: GetExercise): SessionTotals {
  const workingSets = getAllSets(summary).filter(isWorkingSet);
  return {
    durationSec: getSessionDurationSec(summary),
    volumeKg: sum(summary.blocks.map((block) => getVolumeKg(block.sets, getExercise(block.exerciseId)))),
    setCount: workingSets.length,
    repCount: sum(workingSets.map((set) => set.reps)),
    meanRpe: getMeanRpe(workingSets),
  };
}
