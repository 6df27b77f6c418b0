import { clampFraction, getMean, sum } from '../math';
import type { Sex } from '../profile';
import { ACTIVE_MINUTES_GOAL } from './active-minutes';
import type { AerobicEstimate } from './aerobic-capacity';
import { getAerobicPercentile } from './aerobic-norms';
import type { ComponentValues } from './components';
import { FULL_STRENGTH_RATIOS, type TopLifts } from './top-lifts';

/** The window of the aerobic and strength components. */
export const FITNESS_WINDOW_DAYS = 84;
export const RECOVERY_WINDOW_DAYS = 7;
export const MIN_RECOVERY_DAY_COUNT = 3;
export const WELLNESS_WINDOW_DAYS = 14;
export const MIN_WELLNESS_NIGHT_COUNT = 5;

/** The standard deviations of sleep that earn wellness values of 100 and 0. */
const SLEEP_DEVIATION_HOURS = { best: 0.5, worst: 2.5 };

/** What the components are computed from. */
export interface ScoreMeasures {
  /** Null until the first session. */
  activeMinutes: number | null;
  aerobicEstimate: AerobicEstimate | null;
  topLifts: TopLifts;
  bodyweightKg: number;
  strengthRatio: number | null;
  /** The non-null readiness scores of the recovery window. */
  readinessScores: readonly number[];
  /** The recorded nights of the wellness window. */
  sleepHours: readonly number[];
}

/** Returns the sample standard deviation, or null with too few nights. */
export function getSleepDeviationHours(sleepHours: readonly number[]): number | null {
  if (sleepHours.length < MIN_WELLNESS_NIGHT_COUNT) return null;
  const mean = sum(sleepHours) / sleepHours.length;
  return Math.sqrt(sum(sleepHours.map((hours) => (hours - mean) ** 2)) / (sleepHours.length - 1));
}

/** Maps `value` linearly from `worst` (0) to `best` (100). */
function scaleValue(
  value: number | null,
  { worst = 0, best }: { worst?: number; best: number },
): number | null {
  return value === null ? null : Math.round(100 * clampFraction((value - worst) / (best - worst)));
}

export function getComponentValues(measures: ScoreMeasures, sex: Sex, age: number): ComponentValues {
  const { activeMinutes, aerobicEstimate, strengthRatio, readinessScores, sleepHours } = measures;
  const meanReadiness = readinessScores.length < MIN_RECOVERY_DAY_COUNT ? null : getMean(readinessScores);
  return {
    activity: scaleValue(activeMinutes, { best: ACTIVE_MINUTES_GOAL }),
    aerobic: aerobicEstimate && Math.round(getAerobicPercentile(aerobicEstimate.vo2Max, sex, age)),
    strength: scaleValue(strengthRatio, { best: FULL_STRENGTH_RATIOS[sex] }),
    recovery: meanReadiness === null ? null : Math.round(meanReadiness),
    wellness: scaleValue(getSleepDeviationHours(sleepHours), SLEEP_DEVIATION_HOURS),
  };
}
