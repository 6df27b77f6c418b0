import { getMean, roundToDecimals } from '../math';
import { createReadinessEntry, type ReadinessEntry } from '../score/readiness-document';
import { HOUR_MS, type LocalDate } from '../time';

export type HealthSource = 'appleHealth' | 'healthConnect';

/** Covers the baseline of every date in the last month. */
export const FIRST_RECOVERY_IMPORT_DAYS = 60;

/** Sleep that ends after 18:00 belongs to the next morning. */
const SLEEP_DATE_SHIFT_MS = 6 * HOUR_MS;

const MAX_NAP_MS = 3 * HOUR_MS;

const HRV_METRICS = { appleHealth: 'hrvSdnnMs', healthConnect: 'hrvRmssdMs' } as const;

export interface SleepSample {
  /** The app or device that wrote the sample. */
  origin: string;
  startedAt: number;
  endedAt: number;
  /** `staged` is light, deep or REM sleep. `awake` includes time that is only known to be in bed. */
  state: 'staged' | 'asleep' | 'awake';
}

export interface HealthReading {
  measuredAt: number;
  value: number;
}

export interface RecoverySamples {
  sleep: SleepSample[];
  restingHr: HealthReading[];
  hrvMs: HealthReading[];
}

interface Night {
  startedAt: number;
  endedAt: number;
  asleepMs: number;
  hasStages: boolean;
}

function groupItems<TItem>(items: readonly TItem[], getKey: (item: TItem) => string): Map<string, TItem[]> {
  const groups = new Map<string, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Time in overlapping samples counts once. */
function mergeSleepSamples(samples: readonly SleepSample[]): Night {
  const night = { startedAt: Infinity, endedAt: 0, asleepMs: 0, hasStages: false };
  for (const { startedAt, endedAt, state } of [...samples].sort((a, b) => a.startedAt - b.startedAt)) {
    night.asleepMs += Math.max(0, endedAt - Math.max(startedAt, night.endedAt));
    night.startedAt = Math.min(night.startedAt, startedAt);
    night.endedAt = Math.max(night.endedAt, endedAt);
    night.hasStages ||= state === 'staged';
  }
  return night;
}

/**
 * Uses one origin: one that measures stages before one that does not, then the one with the most sleep.
 * An origin with only an afternoon or evening nap missed the night, and would report a very short one.
 */
function selectNight(
  samples: readonly SleepSample[],
  getDate: (timestamp: number) => LocalDate,
): Night | undefined {
  const endsBeforeNoon = ({ endedAt }: SleepSample): boolean =>
    getDate(endedAt + 12 * HOUR_MS) === getDate(endedAt);
  return [...groupItems(samples, ({ origin }) => origin).values()]
    .flatMap((originSamples) => {
      const night = mergeSleepSamples(originSamples);
      return night.asleepMs > MAX_NAP_MS || originSamples.some(endsBeforeNoon) ? night : [];
    })
    .sort((a, b) => Number(b.hasStages) - Number(a.hasStages) || b.asleepMs - a.asleepMs)[0];
}

function getMeanReading(readings: readonly HealthReading[] = []): number | null {
  const mean = getMean(readings.map(({ value }) => value));
  return mean === null ? null : roundToDecimals(mean, 1);
}

/** Returns one entry for each date with samples. HRV is the mean during sleep, or else the mean of the date. */
export function summarizeRecoverySamples(
  samples: RecoverySamples,
  source: HealthSource,
  getDate: (timestamp: number) => LocalDate,
): ReadinessEntry[] {
  const sleepByDate = groupItems(
    samples.sleep.filter(({ state }) => state !== 'awake'),
    ({ endedAt }) => getDate(endedAt + SLEEP_DATE_SHIFT_MS),
  );
  const restingHrByDate = groupItems(samples.restingHr, ({ measuredAt }) => getDate(measuredAt));
  const hrvByDate = groupItems(samples.hrvMs, ({ measuredAt }) => getDate(measuredAt));
  const dates = new Set([...sleepByDate.keys(), ...restingHrByDate.keys(), ...hrvByDate.keys()]);
  return [...dates].sort().flatMap((date) => {
    const night = selectNight(sleepByDate.get(date) ?? [], getDate);
    if (!night && !restingHrByDate.has(date) && !hrvByDate.has(date)) return [];
    const nightHrv =
      night &&
      samples.hrvMs.filter(({ measuredAt }) => measuredAt >= night.startedAt && measuredAt <= night.endedAt);
    return createReadinessEntry({
      date,
      source,
      sleepHours: night && roundToDecimals(night.asleepMs / HOUR_MS, 2),
      restingHr: getMeanReading(restingHrByDate.get(date)),
      [HRV_METRICS[source]]: getMeanReading(nightHrv) ?? getMeanReading(hrvByDate.get(date)),
    });
  });
}
