import { clampFraction, getMedian, sum } from '../math';
import { addDays, type LocalDate } from '../time';
import {
  READINESS_SOURCES,
  type ReadinessEntry,
  type ReadinessMetric,
  type ReadinessSource,
} from './readiness-document';

/** A score below this calls for an easier workout. */
export const LOW_READINESS = 40;
export const SLEEP_GOAL_HOURS = 8;
export const BASELINE_WINDOW_DAYS = 28;
export const MIN_BASELINE_VALUE_COUNT = 7;

const WEIGHTS = { sleep: 40, restingHr: 30, hrv: 30 };
/** A resting heart rate this far above its baseline earns nothing. */
const MAX_RESTING_HR_RISE = 10;
/** An HRV at this fraction of its baseline earns nothing. */
const MIN_HRV_RATIO = 0.6;

export interface ReadinessInput {
  /** In hours, bpm or ms. */
  value: number;
  source: ReadinessSource;
  /** The goal for sleep. Null while the source has too few earlier values. */
  baseline: number | null;
  /** From 0 to 1. Null without a baseline; the score then leaves the input out. */
  fraction: number | null;
}

export interface Readiness {
  /** From 0 to 100, or null without a usable input. */
  score: number | null;
  sleep: ReadinessInput | null;
  restingHr: ReadinessInput | null;
  hrv: ReadinessInput | null;
}

interface Reading {
  source: ReadinessSource;
  metric: ReadinessMetric;
  value: number;
}

/** Returns the values of `metrics` on `date`, in order of source precedence. */
function listReadings(
  entries: readonly ReadinessEntry[],
  date: LocalDate,
  metrics: readonly ReadinessMetric[],
): Reading[] {
  return entries
    .filter((entry) => entry.date === date)
    .sort((a, b) => READINESS_SOURCES.indexOf(a.source) - READINESS_SOURCES.indexOf(b.source))
    .flatMap((entry) =>
      metrics.flatMap((metric) => {
        const value = entry[metric];
        return value === null ? [] : { source: entry.source, metric, value };
      }),
    );
}

function getBaseline(
  entries: readonly ReadinessEntry[],
  date: LocalDate,
  source: ReadinessSource,
  metric: ReadinessMetric,
): number | null {
  const earlierEntries = entries.filter((entry) => entry.source === source && entry.date < date);
  if (earlierEntries.length < MIN_BASELINE_VALUE_COUNT) return null;
  const firstDate = addDays(date, -BASELINE_WINDOW_DAYS);
  const values = earlierEntries
    .filter((entry) => entry.date >= firstDate)
    .map((entry) => entry[metric])
    .filter((value) => value !== null);
  return values.length < MIN_BASELINE_VALUE_COUNT ? null : getMedian(values);
}

/** Prefers a source that has a baseline, so that a new ring does not remove the input for a week. */
function getBaselineInput(
  entries: readonly ReadinessEntry[],
  date: LocalDate,
  metrics: readonly ReadinessMetric[],
  getFraction: (value: number, baseline: number) => number,
): ReadinessInput | null {
  const inputs = listReadings(entries, date, metrics).map(({ source, metric, value }) => {
    const baseline = getBaseline(entries, date, source, metric);
    const fraction = baseline === null ? null : clampFraction(getFraction(value, baseline));
    return { value, source, baseline, fraction };
  });
  return inputs.find(({ baseline }) => baseline !== null) ?? inputs[0] ?? null;
}

function getRestingHrFraction(restingHr: number, baseline: number): number {
  return 1 - (restingHr - baseline) / MAX_RESTING_HR_RISE;
}

function getHrvFraction(hrvMs: number, baseline: number): number {
  return (hrvMs / baseline - MIN_HRV_RATIO) / (1 - MIN_HRV_RATIO);
}

function getSleepInput(entries: readonly ReadinessEntry[], date: LocalDate): ReadinessInput | null {
  const [reading] = listReadings(entries, date, ['sleepHours']);
  if (!reading) return null;
  const { value, source } = reading;
  return { value, source, baseline: SLEEP_GOAL_HOURS, fraction: clampFraction(value / SLEEP_GOAL_HOURS) };
}

/** Returns the sleep of each date in `entries` that has one. */
export function listSleepHours(entries: readonly ReadinessEntry[]): number[] {
  return [...new Set(entries.map(({ date }) => date))].flatMap(
    (date) => getSleepInput(entries, date)?.value ?? [],
  );
}

/** Returns the baseline of the first source that has one, whether or not it has a value on `date`. */
export function getRestingHrBaseline(entries: readonly ReadinessEntry[], date: LocalDate): number | null {
  for (const source of READINESS_SOURCES) {
    const baseline = getBaseline(entries, date, source, 'restingHr');
    if (baseline !== null) return baseline;
  }
  return null;
}

/** `entries` must cover `date` and the `BASELINE_WINDOW_DAYS` before it. */
export function computeReadiness(entries: readonly ReadinessEntry[], date: LocalDate): Readiness {
  const inputs = {
    sleep: getSleepInput(entries, date),
    restingHr: getBaselineInput(entries, date, ['restingHr'], getRestingHrFraction),
    hrv: getBaselineInput(entries, date, ['hrvRmssdMs', 'hrvSdnnMs'], getHrvFraction),
  };
  const terms = (['sleep', 'restingHr', 'hrv'] as const).flatMap((name) => {
    const fraction = inputs[name]?.fraction ?? null;
    return fraction === null ? [] : { weight: WEIGHTS[name], fraction };
  });
  const totalWeight = sum(terms.map(({ weight }) => weight));
  const points = sum(terms.map(({ weight, fraction }) => weight * fraction));
  return { ...inputs, score: totalWeight === 0 ? null : Math.round((100 * points) / totalWeight) };
}
