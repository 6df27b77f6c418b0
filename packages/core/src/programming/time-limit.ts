import type { TrainingConstraints } from './constraints';
import { estimatePlanDurationSec, type ExerciseRole, type PlannedExercise } from './plan';

interface Caps {
  mainLiftCount?: number;
  accessoryCount?: number;
  setCount?: number;
  warmupCount?: number;
  restSec?: number;
}

/** Applied in order until the plan fits, so that what matters least goes first. */
const REDUCTIONS: readonly Caps[] = [
  { accessoryCount: 2 },
  { accessoryCount: 1 },
  { restSec: 150 },
  { restSec: 120 },
  { warmupCount: 2 },
  { setCount: 4 },
  { accessoryCount: 0 },
  { setCount: 3 },
  { restSec: 90 },
  { setCount: 2 },
  { mainLiftCount: 3 },
  { mainLiftCount: 2 },
  { warmupCount: 1 },
  { restSec: 60 },
  { mainLiftCount: 1 },
];

function applyCaps(
  exercises: readonly PlannedExercise[],
  caps: Caps,
  preferredIds: readonly string[],
): PlannedExercise[] {
  /** Removes from the end of the session, and preferred exercises last. */
  function keepExercises(role: ExerciseRole, maxCount = Infinity): PlannedExercise[] {
    const candidates = exercises.filter((planned) => planned.role === role);
    const preferred = candidates.filter(({ exerciseId }) => preferredIds.includes(exerciseId));
    const kept = [...new Set([...preferred, ...candidates])].slice(0, maxCount);
    return candidates.filter((planned) => kept.includes(planned));
  }

  const mainLifts = keepExercises('main', caps.mainLiftCount);
  const accessories = keepExercises('accessory', caps.accessoryCount);
  const keptExercises =
    mainLifts.length + accessories.length > 0 ? [...mainLifts, ...accessories] : exercises;
  return keptExercises.map((planned) => ({
    ...planned,
    warmupSets: caps.warmupCount ? planned.warmupSets.slice(-caps.warmupCount) : planned.warmupSets,
    sets: planned.sets.slice(0, caps.setCount),
    restSec: Math.min(planned.restSec, caps.restSec ?? Infinity),
  }));
}

export function fitsTimeLimit(exercises: PlannedExercise[], timeLimitMin: number | null): boolean {
  return timeLimitMin === null || estimatePlanDurationSec({ exercises }) <= timeLimitMin * 60;
}

export function fitToTimeLimit(
  exercises: PlannedExercise[],
  { timeLimitMin, preferredExerciseIds }: TrainingConstraints,
): PlannedExercise[] {
  return REDUCTIONS.reduce(
    (current, caps) =>
      fitsTimeLimit(current, timeLimitMin) ? current : applyCaps(current, caps, preferredExerciseIds),
    exercises,
  );
}
