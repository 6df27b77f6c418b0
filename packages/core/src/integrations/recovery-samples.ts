import { groupItems } from '../collections';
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
  samples: readonly SleepSample[];
  asleepMs: number;
  hasStages: boolean;
}

/** Time in overlapping samples counts once. */
function mergeSleepSamples(samples: readonly SleepSample[]): Night {
  let asleepMs = 0;
  let latestEnd = 0;
  for (const { startedAt, endedAt } of [...samples].sort((a, b) => a.startedAt - b.startedAt)) {
    asleepMs += Math.max(0, endedAt - Math.max(startedAt, latestEnd));
    latestEnd = Math.max(latestEnd, endedAt);
  }
  return { samples, asleepMs, hasStages: samples.some(({ state }) => state === 'staged') };
}

function isDuringSleep({ measuredAt }: HealthReading, night: Night): boolean {
  return night.samples.some(({ startedAt, endedAt }) => measuredAt >= startedAt && measuredAt <= endedAt);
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
  const getWakeDate = (timestamp: number): LocalDate => getDate(timestamp + SLEEP_DATE_SHIFT_MS);
  const sleepByDate = groupItems(
    samples.sleep.filter(({ state }) => state !== 'awake'),
    ({ endedAt }) => getWakeDate(endedAt),
  );
  const hrvByWakeDate = groupItems(samples.hrvMs, ({ measuredAt }) => getWakeDate(measuredAt));
  const restingHrByDate = groupItems(samples.restingHr, ({ measuredAt }) => getDate(measuredAt));
  const hrvByDate = groupItems(samples.hrvMs, ({ measuredAt }) => getDate(measuredAt));
  const dates = new Set([...sleepByDate.keys(), ...restingHrByDate.keys(), ...hrvByDate.keys()]);
  return [...dates].sort().flatMap((date) => {
    const night = selectNight(sleepByDate.get(date) ?? [], getDate);
    if (!night && !restingHrByDate.has(date) && !hrvByDate.has(date)) return [];
    const nightHrv = night && hrvByWakeDate.get(date)?.filter((reading) => isDuringSleep(reading, night));
    return createReadinessEntry({
      date,
      source,
      sleepHours: night && roundToDecimals(night.asleepMs / HOUR_MS, 2),
      restingHr: getMeanReading(restingHrByDate.get(date)),
      [HRV_METRICS[source]]: getMeanReading(nightHrv) ?? getMeanReading(hrvByDate.get(date)),
    });
  });
}
