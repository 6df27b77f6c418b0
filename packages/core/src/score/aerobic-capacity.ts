import type { CardioSummary } from '../cardio/cardio-entry';
import { predictMaxHeartRate } from '../cardio/heart-rate-zones';
import { getMedian } from '../math';
import type { SessionSummary } from '../sessions';
import type { LocalDate } from '../time';

export const DEFAULT_RESTING_HR = 60;

const RUN_MINUTES = { min: 10, max: 240 };
const MIN_RUN_METRES_PER_MINUTE = 100;
const MIN_HEART_RATE_RUN_MINUTES = 20;
const HEART_RATE_RESERVE = { min: 0.6, max: 0.95 };
const PLAUSIBLE_VO2_MAX = { min: 15, max: 90 };
const RESTING_VO2 = 3.5;
const POWER_EFFORT_SEC = 1200;
/** The assumed ratio of 20-minute power to maximal aerobic power. */
const POWER_EFFORT_RATIO = 0.85;

export type AerobicMethod = 'pace' | 'heartRate' | 'power';

export interface AerobicEstimate {
  /** In ml/kg/min. */
  vo2Max: number;
  method: AerobicMethod;
  date: LocalDate;
}

export interface HeartRateProfile {
  age: number;
  restingHr: number;
}

type Run = Pick<CardioSummary, 'distanceM' | 'durationSec'>;

function isInRange(value: number, { min, max }: { min: number; max: number }): boolean {
  return value >= min && value <= max;
}

function getMetresPerMinute({ distanceM, durationSec }: Run): number {
  return distanceM / (durationSec / 60);
}

function isEligibleRun(run: Run): boolean {
  return isInRange(run.durationSec / 60, RUN_MINUTES) && getMetresPerMinute(run) >= MIN_RUN_METRES_PER_MINUTE;
}

function getOxygenCost(run: Run): number {
  const speed = getMetresPerMinute(run);
  return -4.6 + 0.182258 * speed + 0.000104 * speed ** 2;
}

/** Daniels and Gilbert's VDOT, which treats `run` as a maximal effort. */
export function estimateVdot(run: Run): number {
  const minutes = run.durationSec / 60;
  const sustainedFraction =
    0.8 + 0.1894393 * Math.exp(-0.012778 * minutes) + 0.2989558 * Math.exp(-0.1932605 * minutes);
  return getOxygenCost(run) / sustainedFraction;
}

/** Equates heart-rate reserve with VO₂ reserve (Swain and Leutholtz). */
function estimateFromHeartRate(run: CardioSummary, { age, restingHr }: HeartRateProfile): number | null {
  if (run.avgHr === null || !isEligibleRun(run) || run.durationSec / 60 < MIN_HEART_RATE_RUN_MINUTES) {
    return null;
  }
  const reserveFraction = (run.avgHr - restingHr) / (predictMaxHeartRate(age) - restingHr);
  if (!isInRange(reserveFraction, HEART_RATE_RESERVE)) return null;
  return RESTING_VO2 + (getOxygenCost(run) - RESTING_VO2) / reserveFraction;
}

/** The ACSM cycling equation. Without samples, the mean of a long enough ride stands in for its best 20 minutes. */
function estimateFromPower(ride: CardioSummary, bodyweightKg: number): number | null {
  const watts = ride.best20MinPowerW ?? (ride.durationSec >= POWER_EFFORT_SEC ? ride.avgPowerW : null);
  return watts === null ? null : (10.8 * (watts / POWER_EFFORT_RATIO)) / bodyweightKg + 7;
}

export function listAerobicEstimates(session: SessionSummary, profile: HeartRateProfile): AerobicEstimate[] {
  const estimates: AerobicEstimate[] = [];

  function addEstimate(method: AerobicMethod, vo2Max: number | null): void {
    if (vo2Max !== null && isInRange(vo2Max, PLAUSIBLE_VO2_MAX)) {
      estimates.push({ vo2Max, method, date: session.localDate });
    }
  }

  for (const entry of session.cardio) {
    if (entry.sport === 'ride') addEstimate('power', estimateFromPower(entry, session.bodyweightKg));
    if (entry.sport !== 'run') continue;
    for (const run of [entry, ...entry.bestEfforts].filter(isEligibleRun))
      addEstimate('pace', estimateVdot(run));
    addEstimate('heartRate', estimateFromHeartRate(entry, profile));
  }
  return estimates;
}

/** Single heart-rate estimates are noisy, so only their median counts. It takes the date of the last one. */
export function getMedianHeartRateEstimate(estimates: readonly AerobicEstimate[]): AerobicEstimate | null {
  const heartRateEstimates = estimates.filter(({ method }) => method === 'heartRate');
  const vo2Max = getMedian(heartRateEstimates.map((estimate) => estimate.vo2Max));
  const latest = heartRateEstimates.at(-1);
  return latest && vo2Max !== null ? { ...latest, vo2Max } : null;
}

export function getBestAerobicEstimate(estimates: readonly AerobicEstimate[]): AerobicEstimate | null {
  let best = getMedianHeartRateEstimate(estimates);
  for (const estimate of estimates) {
    if (estimate.method !== 'heartRate' && (!best || estimate.vo2Max > best.vo2Max)) best = estimate;
  }
  return best;
}
