import { getPreferredBar, isPlateLoaded, type Exercise } from '../exercises';
import { MAX_REST_SEC } from '../limits';
import { clamp } from '../math';
import { LOAD_TOLERANCE } from '../plates';
import { getRecordKind } from '../records';
import { convertToKg, formatWeight } from '../units';
import { getWarmupSets } from '../workout';
import { BACKOFF_FACTOR, DAY_PRESCRIPTIONS } from './day-types';
import { roundToSetKg, scaleSetKg, type LiftContext } from './effective-load';
import { GOAL_RULES } from './goals';
import { findExerciseSettings } from './lifter-setup';
import { explainMainLoad } from './load-reason';
import { getMainLiftTarget, type SetTarget } from './main-lift';
import type { ExerciseRole, PlannedExercise } from './plan';
import { getLiftContext, getExerciseState, type PlanContext } from './plan-context';
import {
  getAccessoryTarget,
  getUnloadedTarget,
  MIN_ACCESSORY_REPS,
  type ExplainedTarget,
} from './rep-progression';

const ACCESSORY_SET_COUNT = 3;
const ACCESSORY_RPE = 8;
/** For accessories and exercises without a load. */
const MAX_LIGHT_REST_SEC = 90;
const MIN_GOAL_REST_SEC = 60;
const MIN_WARMUP_COUNT = 2;
const LIGHT_WARMUP_STEPS = [
  { fraction: 0.5, reps: 5 },
  { fraction: 0.75, reps: 3 },
];

/** Returns the target before any back-off, or null when the lifter has to enter a load. */
function getNormalTarget(
  role: ExerciseRole,
  lift: LiftContext,
  context: PlanContext,
): ExplainedTarget | null {
  const { exercise } = lift;
  const state = getExerciseState(exercise.id, context);
  const isUnloaded =
    getRecordKind(exercise) === 'reps' || (role === 'accessory' && exercise.tracking === 'bodyweight');
  if (isUnloaded) return getUnloadedTarget(state, context.profile.experience, lift);
  if (role === 'accessory') return getAccessoryTarget(state, lift);
  if (!state.workingE1rm) return null;

  const { dayType } = context;
  const { e1rmKg, cause, isCalibrating } = state.workingE1rm;
  const { kg, reps } = getMainLiftTarget(e1rmKg, dayType, lift);
  const reason = explainMainLoad({ cause, kg, reps, dayType }, state, lift);
  return { kg, reps, reason, isCalibrating };
}

/** Takes 10% off the load or, when the load cannot fall, off the reps of an exercise without weights. */
function applyBackoff(target: ExplainedTarget, lift: LiftContext): ExplainedTarget {
  const kg = scaleSetKg(target.kg, BACKOFF_FACTOR, lift);
  const isWeighted = lift.exercise.tracking === 'weightReps';
  if (kg !== target.kg) {
    const reason = isWeighted
      ? `The normal ${formatWeight(target.kg, lift.unit)} ${lift.unit} less 10%, rounded down to a weight you can load.`
      : 'Easier than the normal load, to help you recover.';
    return { ...target, kg, reason };
  }
  const reps = isWeighted ? target.reps : Math.max(1, Math.floor(BACKOFF_FACTOR * target.reps));
  return reps < target.reps
    ? { ...target, reps, reason: `Down from the normal ${target.reps} reps, to help you recover.` }
    : { ...target, reason: 'This is already the lightest load, so only the sets are eased.' };
}

function getRestSec(exercise: Exercise, role: ExerciseRole, context: PlanContext): number {
  const { defaultRestSec } = context.settings;
  const ownRestSec = findExerciseSettings(exercise.id, context)?.restSec;
  const restSec =
    role === 'main' && getRecordKind(exercise) === 'e1rm'
      ? (getExerciseState(exercise.id, context).workingE1rm?.restSec ?? ownRestSec ?? defaultRestSec)
      : (ownRestSec ?? Math.min(defaultRestSec, MAX_LIGHT_REST_SEC));
  const { goal } = context.constraints;
  if (goal === null || restSec === 0) return restSec;
  return clamp(restSec + GOAL_RULES[goal].restChangeSec, Math.min(restSec, MIN_GOAL_REST_SEC), MAX_REST_SEC);
}

/** Returns the exercise at today's load, with the normal number of sets and no warm-ups. */
export function prescribeExercise(
  exercise: Exercise,
  role: ExerciseRole,
  context: PlanContext,
): PlannedExercise {
  const lift = getLiftContext(exercise, context);
  const { setCount, reps, targetRpe } =
    role === 'main'
      ? DAY_PRESCRIPTIONS[context.dayType]
      : { setCount: ACCESSORY_SET_COUNT, reps: MIN_ACCESSORY_REPS, targetRpe: ACCESSORY_RPE };
  const normal = getNormalTarget(role, lift, context);
  const target = normal && context.backoffCause ? applyBackoff(normal, lift) : normal;
  return {
    exerciseId: exercise.id,
    role,
    warmupSets: [],
    sets: Array.from({ length: setCount }, () => ({
      kg: target?.kg ?? 0,
      reps: target?.reps ?? reps,
      rpe: targetRpe,
    })),
    restSec: getRestSec(exercise, role, context),
    isCalibrating: target === null || target.isCalibrating === true,
    needsLoad: target === null,
    usualKg: normal && normal.kg !== target?.kg ? normal.kg : null,
    reason: target?.reason ?? `Choose a weight you can lift for ${reps} reps with a few to spare.`,
  };
}

/** Returns 2–3 warm-up sets. Near the weight of the usual bar they use a lighter bar, or repeat the empty one. */
export function prescribeWarmups(workingKg: number, lift: LiftContext): SetTarget[] {
  if (workingKg === 0) return [];
  const sets = getWarmupSets(workingKg, lift);
  if (sets.length >= MIN_WARMUP_COUNT) return sets;
  return LIGHT_WARMUP_STEPS.map(({ fraction, reps }) => ({
    kg: roundToSetKg(fraction * workingKg, lift),
    reps,
  }));
}

/** True for the first barbell main lift of its pattern in `exercises`. */
export function needsWarmups(
  planned: PlannedExercise,
  exercises: readonly PlannedExercise[],
  { getExercise }: PlanContext,
): boolean {
  const { pattern } = getExercise(planned.exerciseId);
  const firstBarbellLift = exercises
    .filter(({ role }) => role === 'main')
    .map(({ exerciseId }) => getExercise(exerciseId))
    .find((exercise) => exercise.pattern === pattern && isPlateLoaded(exercise));
  return firstBarbellLift?.id === planned.exerciseId;
}

/**
 * True when the lightest bar, or bodyweight on a pull-up bar, is too heavy for the lifter. It tests the volume
 * day's load on every day, so that the selection does not change with the rotation.
 */
export function isMinimumLoadTooHeavy(exercise: Exercise, context: PlanContext): boolean {
  const e1rmKg = getExerciseState(exercise.id, context).workingE1rm?.e1rmKg;
  if (e1rmKg === undefined) return false;
  const lift = getLiftContext(exercise, context);
  if (exercise.tracking === 'bodyweight') return e1rmKg < lift.bodyweightKg;
  if (!isPlateLoaded(exercise)) return false;
  const lightestBarKg = convertToKg(Math.min(getPreferredBar(lift), ...lift.inventory.bars), lift.unit);
  return DAY_PRESCRIPTIONS.volume.e1rmFraction * e1rmKg + LOAD_TOLERANCE < lightestBarKg;
}
