import { BUNDLED_CATALOG, isPlateLoaded, roundDownToLoadable } from '../exercises';
import type { Experience, Profile } from '../profile';
import { convertToKg } from '../units';
import { DAY_PRESCRIPTIONS } from './day-types';
import type { PlannedExercise, WorkoutPlan } from './plan';
import type { WorkoutRequest } from './workout-request';

const BACKOFF_FACTOR = 0.9;
const LEVEL_FACTORS: Record<Experience, number> = { beginner: 0.6, intermediate: 1, advanced: 1.4 };

interface MainLift {
  exerciseId: string;
  /** An intermediate man's e1RM as a fraction of bodyweight. */
  liftRatio: number;
}

/** For the squat, press, pull and hinge patterns, the candidates in order of preference. */
const MAIN_LIFTS: readonly MainLift[][] = [
  [
    { exerciseId: 'back-squat', liftRatio: 1 },
    { exerciseId: 'goblet-squat', liftRatio: 0.4 },
    { exerciseId: 'bodyweight-squat', liftRatio: 0 },
  ],
  [
    { exerciseId: 'bench-press', liftRatio: 0.75 },
    { exerciseId: 'dumbbell-bench-press', liftRatio: 0.3 },
    { exerciseId: 'push-up', liftRatio: 0 },
  ],
  [
    { exerciseId: 'barbell-row', liftRatio: 0.65 },
    { exerciseId: 'dumbbell-row', liftRatio: 0.33 },
    { exerciseId: 'inverted-row', liftRatio: 0 },
  ],
  [
    { exerciseId: 'deadlift', liftRatio: 1.2 },
    { exerciseId: 'dumbbell-romanian-deadlift', liftRatio: 0.35 },
    { exerciseId: 'glute-bridge', liftRatio: 0 },
  ],
];

function estimateStartingE1rm({ bodyweightKg, experience, sex }: Profile, liftRatio: number): number {
  return bodyweightKg * liftRatio * LEVEL_FACTORS[experience] * (sex === 'male' ? 1 : 0.6);
}

/** Returns null when the lifter lacks the equipment or the load is below the lightest bar. */
function prescribeLift({ exerciseId, liftRatio }: MainLift, request: WorkoutRequest): PlannedExercise | null {
  const { profile, settings, backoffCause } = request;
  const exercise = BUNDLED_CATALOG.getExercise(exerciseId);
  if (exercise.equipment !== 'bodyweight' && !profile.equipment.includes(exercise.equipment)) return null;

  const day = DAY_PRESCRIPTIONS[request.dayType];
  const context = { exercise, unit: profile.unit, inventory: settings.inventories[profile.unit] };
  const recordE1rmKg = request.e1rmKgByExerciseId[exerciseId];
  const exactKg = day.e1rmFraction * (recordE1rmKg ?? estimateStartingE1rm(profile, liftRatio));
  const lightestBarKg = convertToKg(Math.min(...context.inventory.bars), profile.unit);
  if (isPlateLoaded(exercise) && exactKg < lightestBarKg) return null;

  const normalKg = roundDownToLoadable(exactKg, context);
  const kg = backoffCause ? roundDownToLoadable(BACKOFF_FACTOR * normalKg, context) : normalKg;
  const isCalibrating = recordE1rmKg === undefined;
  return {
    exerciseId,
    sets: Array.from({ length: day.setCount - (backoffCause ? 1 : 0) }, () => ({
      kg,
      reps: day.reps,
      rpe: day.targetRpe,
    })),
    restSec: settings.defaultRestSec,
    isCalibrating,
    reason: isCalibrating
      ? 'A first estimate from your bodyweight and experience.'
      : 'Based on your best set of the last 12 weeks.',
  };
}

export function generateWorkout(request: WorkoutRequest): WorkoutPlan {
  const exercises = MAIN_LIFTS.flatMap(
    (candidates) => candidates.map((lift) => prescribeLift(lift, request)).find(Boolean) ?? [],
  );
  return { dayType: request.dayType, backoffCause: request.backoffCause, exercises };
}
