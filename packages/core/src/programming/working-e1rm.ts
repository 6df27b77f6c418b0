// The working e1RM is the value that day types take their percentage of. It is derived from history,
// never stored, and never shown as a one-rep max.
import { clamp } from '../math';
import type { Experience } from '../profile';
import { createScopeFilter, getSetE1rm, MAX_E1RM_REPS } from '../records';
import type { SetValues } from '../sessions';
import type { LocalDate } from '../time';
import {
  adaptRestSec,
  getCalibration,
  getEffortAdjustment,
  getLoadChangeAdjustment,
  type LoadCause,
  type MainLiftResult,
} from './adaptation';
import { DAY_PRESCRIPTIONS } from './day-types';
import { convertToEffectiveKg, getIncrementKg, roundToSetKg, type LiftContext } from './effective-load';
import { isPrescribedSet } from './effort';
import { countWholeWeeks, getLayoffFactor } from './layoff';
import type { LiftPerformance } from './lift-performances';

/** The length of the current record scope. */
const EXPIRY_WEEKS = 12;
/** Without a limit, calibration would resume when the last rated session is no longer replayed. */
const MAX_CALIBRATION_SESSION_COUNT = 30;
/** For this many sessions after a layoff, one set that was too hard lowers the value. */
const RETURN_SESSION_COUNT = 6;

export interface WorkingE1rm {
  e1rmKg: number;
  isCalibrating: boolean;
  restSec: number;
  cause: LoadCause;
}

interface ReplayOptions {
  experience: Experience;
  defaultRestSec: number;
  /** The estimate from bodyweight; null for an exercise without a lift ratio. */
  estimateKg: number | null;
}

/** Returns null for a manual session and for an accessory, whose targets are not those of the day type. */
export function getMainLiftResult({ session, sets }: LiftPerformance): MainLiftResult | null {
  const { dayType, isBackoff } = session;
  if (dayType === 'none') return null;
  const day = DAY_PRESCRIPTIONS[dayType];
  const mainSets = sets.filter(
    (set) => isPrescribedSet(set) && set.targetRpe === day.targetRpe && (set.targetReps ?? 0) <= day.reps,
  );
  return mainSets.length > 0 ? { dayType, isBackoff, sets: mainSets } : null;
}

/** A set too long for a record still proves `MAX_E1RM_REPS` reps. Returns 0 for a set without a load. */
export function getProvenE1rm(set: SetValues, { exercise, bodyweightKg }: LiftContext): number {
  return getSetE1rm({ kg: set.kg, reps: Math.min(set.reps, MAX_E1RM_REPS) }, exercise, bodyweightKg) ?? 0;
}

/**
 * Limits `e1rmKg` to the range that gives the session's first suggested load. The value is outside it only when
 * the replay's inputs changed since: without this, editing the experience level would rescale every past step.
 */
function reconcileWithTarget(e1rmKg: number, result: MainLiftResult, context: LiftContext): number {
  const [set] = result.sets;
  const { reps, e1rmFraction } = DAY_PRESCRIPTIONS[result.dayType];
  if (result.isBackoff || set?.targetReps !== reps) return e1rmKg;
  if (roundToSetKg(e1rmFraction * e1rmKg, context) === set.targetKg) return e1rmKg;
  const targetKg = convertToEffectiveKg(set.targetKg ?? set.kg, context);
  const minKg = Math.min(targetKg, convertToEffectiveKg(set.kg, context));
  return clamp(e1rmKg, minKg / e1rmFraction, (targetKg + getIncrementKg(context)) / e1rmFraction);
}

/** Derives the working e1RM of one exercise from its performances, added oldest first. */
export class WorkingE1rmReplay {
  private latest: { value: WorkingE1rm; date: LocalDate } | null = null;
  private lastMainLiftDate: LocalDate | null = null;
  private calibrationSessionCount = 0;
  private sessionCountSinceLayoff = Infinity;
  private readonly sessionBests: { e1rmKg: number; date: LocalDate }[] = [];

  constructor(private readonly options: ReplayOptions) {}

  /** Returns the value for a session on `date`, or null with neither history nor an estimate. */
  getWorkingE1rm(date: LocalDate): WorkingE1rm | null {
    const { estimateKg } = this.options;
    if (!this.latest) return estimateKg === null ? null : this.createValue(estimateKg, 'estimate');

    const layoffFactor = getLayoffFactor(countWholeWeeks(this.latest.date, date));
    const value = this.expireOldPeak(this.latest.value, date);
    if (!value)
      return this.createValue(
        Math.min(this.latest.value.e1rmKg * layoffFactor, estimateKg ?? Infinity),
        'layoff',
      );
    return layoffFactor < 1 ? { ...value, e1rmKg: value.e1rmKg * layoffFactor, cause: 'layoff' } : value;
  }

  addPerformance(performance: LiftPerformance): void {
    const { sets, context } = performance;
    const date = performance.session.localDate;
    const bestKg = Math.max(0, ...sets.map((set) => getProvenE1rm(set, context)));
    const previous = this.getWorkingE1rm(date) ?? this.createValue(bestKg, 'estimate');
    const result = getMainLiftResult(performance);
    const isFirstRecord = !result && previous.isCalibrating && !this.hasRecentMainLift(date);
    if (previous.e1rmKg === 0 || (isFirstRecord && bestKg === 0)) return;

    let value: WorkingE1rm = result
      ? this.applyResult(previous, result, context)
      : { ...previous, cause: 'unchanged' };
    if (isFirstRecord) value = this.createValue(bestKg, 'record');
    else if (bestKg > Math.max(previous.e1rmKg, value.e1rmKg))
      value = { ...value, e1rmKg: bestKg, cause: 'strongSet' };

    this.latest = { value, date };
    if (result) this.lastMainLiftDate = date;
    if (bestKg > 0) this.sessionBests.push({ e1rmKg: bestKg, date });
  }

  private createValue(e1rmKg: number, cause: LoadCause): WorkingE1rm {
    return { e1rmKg, cause, isCalibrating: cause !== 'record', restSec: this.options.defaultRestSec };
  }

  private hasRecentMainLift(date: LocalDate): boolean {
    return this.lastMainLiftDate !== null && countWholeWeeks(this.lastMainLiftDate, date) < EXPIRY_WEEKS;
  }

  /** Without a recent generated session, returns the current record less any later layoff, or null without one. */
  private expireOldPeak(value: WorkingE1rm, date: LocalDate): WorkingE1rm | null {
    if (this.hasRecentMainLift(date)) return value;
    const isCurrent = createScopeFilter('current', date);
    const currentKgs = this.sessionBests.filter((best) => isCurrent(best.date)).map((best) => best.e1rmKg);
    if (currentKgs.length === 0) return null;
    return this.createValue(Math.min(value.e1rmKg, Math.max(...currentKgs)), 'record');
  }

  private applyResult(previous: WorkingE1rm, result: MainLiftResult, context: LiftContext): WorkingE1rm {
    this.sessionCountSinceLayoff = previous.cause === 'layoff' ? 1 : this.sessionCountSinceLayoff + 1;
    this.calibrationSessionCount = previous.isCalibrating ? this.calibrationSessionCount + 1 : 0;
    const isCalibrating =
      previous.isCalibrating && this.calibrationSessionCount <= MAX_CALIBRATION_SESSION_COUNT;
    const calibration = isCalibrating ? getCalibration(result, context) : null;
    if (calibration) return { ...previous, ...calibration };

    const loadChange = getLoadChangeAdjustment(result, isCalibrating, context);
    const isReturning = this.sessionCountSinceLayoff <= RETURN_SESSION_COUNT;
    const effort = getEffortAdjustment(
      result,
      { cause: previous.cause, isCalibrating, isReturning },
      this.options.experience,
    );
    return {
      e1rmKg:
        reconcileWithTarget(previous.e1rmKg, result, context) * (loadChange?.factor ?? 1) * effort.factor,
      cause: (loadChange ?? effort).cause,
      isCalibrating,
      restSec: adaptRestSec(previous.restSec, this.options.defaultRestSec, result),
    };
  }
}
