import { z } from 'zod';
import { clamp, getMean, getMedian } from '../math';
import type { Experience } from '../profile';
import { getEpleyFactor } from '../records';
import { getMeanRpe, MAX_RPE, RPE_STEP, type DayType, type SetValues } from '../sessions';
import { BACKOFF_FACTOR, DAY_PRESCRIPTIONS, getE1rmFraction } from './day-types';
import { convertToEffectiveKg, type LiftContext } from './effective-load';
import { hasMissedReps, isTooHard, TOO_EASY_RPE } from './effort';
import { getAdjustedSetKg } from './in-session';

const LARGE_RPE_DIFFERENCE = 2;
const STEP = 0.025;
const STEP_PER_RPE = 0.01;
/** RPE 6 means "6 or easier", so a repeated 6 can hide any amount of spare strength. */
const REPEATED_EASY_STEP = 0.05;
const UNRATED_STEPS: Record<Experience, number> = { beginner: 0.02, intermediate: 0.01, advanced: 0.005 };
const UNRATED_CALIBRATION_STEP = 0.04;
/** A beginner gets stronger from one session to the next, so an on-target load soon becomes too light. */
const BEGINNER_GAIN = 0.005;

const MIN_LOAD_CHANGE_FACTOR = 0.9;
const MAX_LOAD_CHANGE_FACTOR = 1.05;

const MIN_ADAPTED_REST_SEC = 60;
const MAX_ADAPTED_REST_SEC = 300;
const REST_DECREASE_SEC = 15;
const REST_INCREASE_SEC = 30;

/** The latest event that changed or confirmed a working e1RM. */
export const loadCauseSchema = z.enum([
  'estimate',
  'record',
  'layoff',
  'unchanged',
  'calibrated',
  'strongSet',
  'choseHeavier',
  'choseLighter',
  'feltEasy',
  'feltHard',
  'hardSet',
  'onTarget',
  'missedReps',
  'completedReps',
  'backoff',
]);
export type LoadCause = z.infer<typeof loadCauseSchema>;

/** The prescribed sets of one main lift in a completed session. */
export interface MainLiftResult {
  dayType: DayType;
  isBackoff: boolean;
  sets: readonly SetValues[];
}

interface Adjustment {
  factor: number;
  cause: LoadCause;
}

/** Returns the mean logged RPE minus the target, or null without a logged RPE. */
function getRpeDifference({ sets, dayType }: MainLiftResult): number | null {
  const meanRpe = getMeanRpe(sets);
  return meanRpe === null ? null : meanRpe - DAY_PRESCRIPTIONS[dayType].targetRpe;
}

/** The adaptation table: the first matching rule applies. `previous` describes the value before the session. */
export function getEffortAdjustment(
  result: MainLiftResult,
  previous: { isCalibrating: boolean; isReturning: boolean; cause: LoadCause },
  experience: Experience,
): Adjustment {
  const difference = getRpeDifference(result);
  if (difference !== null && difference <= -LARGE_RPE_DIFFERENCE)
    return { factor: 1 + STEP, cause: 'feltEasy' };
  if (difference !== null && difference >= LARGE_RPE_DIFFERENCE)
    return { factor: 1 - STEP, cause: 'feltHard' };
  if (result.sets.some(hasMissedReps)) return { factor: 1 - STEP, cause: 'missedReps' };
  if (result.isBackoff) return { factor: 1, cause: 'backoff' };
  if (difference === null) {
    const step = previous.isCalibrating ? UNRATED_CALIBRATION_STEP : UNRATED_STEPS[experience];
    return { factor: 1 + step, cause: 'completedReps' };
  }
  if (getMeanRpe(result.sets) === TOO_EASY_RPE) {
    // A record set usually left reps in reserve, so it counts as the first sign of spare strength.
    const isRepeated = previous.cause === 'feltEasy' || previous.cause === 'record';
    return { factor: 1 + (isRepeated ? REPEATED_EASY_STEP : STEP), cause: 'feltEasy' };
  }
  if (previous.isReturning && result.sets.some(isTooHard))
    return { factor: 1 - STEP_PER_RPE * Math.max(1, difference), cause: 'hardSet' };

  const factor = 1 + (experience === 'beginner' ? BEGINNER_GAIN : 0) - STEP_PER_RPE * difference;
  if (Math.abs(difference) < RPE_STEP) return { factor, cause: 'onTarget' };
  return { factor, cause: difference < 0 ? 'feltEasy' : 'feltHard' };
}

/** Returns the adjustment for lifting another load than the suggested one, or null when the lifter did not. */
export function getLoadChangeAdjustment(
  { sets, isBackoff }: MainLiftResult,
  isCalibrating: boolean,
  context: LiftContext,
): Adjustment | null {
  const ratio = getMedian(
    sets
      .filter((set) => !hasMissedReps(set))
      .map(
        (set) =>
          convertToEffectiveKg(set.kg, context) / convertToEffectiveKg(set.targetKg ?? set.kg, context),
      )
      .filter(Number.isFinite),
  );
  if (isBackoff || ratio === null || ratio === 1) return null;
  return {
    factor: isCalibrating ? ratio : clamp(ratio, MIN_LOAD_CHANGE_FACTOR, MAX_LOAD_CHANGE_FACTOR),
    cause: ratio > 1 ? 'choseHeavier' : 'choseLighter',
  };
}

/** Shortens `restSec` after an easy session, lengthens it after a hard one, and otherwise moves it toward the default. */
export function adaptRestSec(restSec: number, defaultRestSec: number, result: MainLiftResult): number {
  // A rest of 0 means that the lifter turned the timer off.
  if (defaultRestSec === 0) return 0;
  const difference = getRpeDifference(result) ?? 0;
  if (difference <= -LARGE_RPE_DIFFERENCE)
    return Math.max(restSec - REST_DECREASE_SEC, Math.min(restSec, MIN_ADAPTED_REST_SEC));
  if (difference >= LARGE_RPE_DIFFERENCE)
    return Math.min(restSec + REST_INCREASE_SEC, Math.max(restSec, MAX_ADAPTED_REST_SEC));
  if (result.isBackoff && !result.sets.some(hasMissedReps)) return restSec;
  const stepTowardDefaultSec = clamp(defaultRestSec - restSec, -REST_DECREASE_SEC, REST_DECREASE_SEC);
  return restSec + stepTowardDefaultSec;
}

interface Calibration {
  e1rmKg: number;
  isCalibrating: boolean;
  cause: LoadCause;
}

/** Returns what a calibration session measured, or null when it has neither an RPE nor missed reps. */
export function getCalibration(result: MainLiftResult, context: LiftContext): Calibration | null {
  const { sets, dayType, isBackoff } = result;
  const e1rmKg = getMean(
    sets
      .filter((set) => set.reps >= 1 && (hasMissedReps(set) || (set.rpe ?? 0) > TOO_EASY_RPE))
      .map((set) => {
        const repsInReserve = MAX_RPE - (set.rpe ?? MAX_RPE);
        return convertToEffectiveKg(set.kg, context) * getEpleyFactor(set.reps + repsInReserve);
      }),
  );
  if (e1rmKg !== null) return { e1rmKg, isCalibrating: false, cause: 'calibrated' };

  const lastSet = sets.at(-1);
  const hasFailedSet = sets.some(hasMissedReps);
  if (!lastSet || (getMeanRpe(sets) === null && !hasFailedSet)) return null;
  const nextKg = getAdjustedSetKg(lastSet, { isCalibrating: true, isBackoff }, context) ?? lastSet.kg;
  const fraction =
    getE1rmFraction(dayType, lastSet.targetReps ?? lastSet.reps) * (isBackoff ? BACKOFF_FACTOR : 1);
  return {
    e1rmKg: convertToEffectiveKg(nextKg, context) / fraction,
    isCalibrating: true,
    cause: hasFailedSet ? 'missedReps' : 'feltEasy',
  };
}
