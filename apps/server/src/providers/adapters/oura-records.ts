import {
  addDays,
  compareDates,
  createReadinessEntry,
  HOUR_SEC,
  localDateSchema,
  MINUTE_MS,
  roundToDecimals,
  sum,
  type ExternalWorkout,
  type ProviderScore,
  type ReadinessEntry,
  type Sport,
} from '@tracker/core';
import { z } from 'zod';
import { parseRecords } from './http';

const SPORTS_BY_ACTIVITY: Record<string, Sport> = {
  running: 'run',
  cycling: 'ride',
  walking: 'walk',
  hiking: 'hike',
  rowing: 'row',
  swimming: 'swim',
};

const dateTimeSchema = z.iso.datetime({ offset: true });

/** Periods of type `rest` and `deleted` do not match, because the user rejected them. */
const sleepSchema = z.object({
  day: localDateSchema,
  type: z.enum(['long_sleep', 'sleep', 'late_nap']),
  bedtime_end: dateTimeSchema,
  total_sleep_duration: z.number().positive(),
  lowest_heart_rate: z.number().nullish(),
  average_hrv: z.number().nullish(),
});

const workoutSchema = z.object({
  id: z.string(),
  activity: z.string(),
  start_datetime: dateTimeSchema,
  end_datetime: dateTimeSchema,
  distance: z.number().nullish(),
});

const readinessSchema = z.object({ day: localDateSchema, score: z.number() });

function getWakeDate({ type, day, bedtime_end }: z.infer<typeof sleepSchema>): string {
  return type === 'late_nap' ? addDays(bedtime_end.slice(0, 10), 1) : day;
}

function endsBeforeNoon({ bedtime_end }: z.infer<typeof sleepSchema>): boolean {
  return Number(bedtime_end.slice(11, 13)) < 12;
}

/** Naps add to the duration. Heart rate and HRV come from the longest night sleep. */
export function parseOuraSleep(records: readonly unknown[]): ReadinessEntry[] {
  const allPeriods = parseRecords(records, sleepSchema).sort(
    (a, b) => b.total_sleep_duration - a.total_sleep_duration,
  );
  return [...new Set(allPeriods.map(getWakeDate))].sort().flatMap((date) => {
    const periods = allPeriods.filter((period) => getWakeDate(period) === date);
    const night = periods.find(({ type }) => type === 'long_sleep');
    // Oura classes a night under 3 h as a nap. An afternoon or evening nap alone means that the night is missing.
    if (!night && !periods.some(endsBeforeNoon)) return [];
    return createReadinessEntry({
      date,
      source: 'oura',
      sleepHours: roundToDecimals(sum(periods.map((period) => period.total_sleep_duration)) / HOUR_SEC, 2),
      restingHr: night?.lowest_heart_rate,
      hrvRmssdMs: night?.average_hrv,
    });
  });
}

export function parseOuraWorkouts(records: readonly unknown[]): ExternalWorkout[] {
  return parseRecords(records, workoutSchema).flatMap((workout) => {
    const sport = SPORTS_BY_ACTIVITY[workout.activity];
    if (!sport) return [];
    const startedAt = Date.parse(workout.start_datetime);
    const localStartAsUtc = Date.parse(workout.start_datetime.replace(/[+-]\d\d:\d\d$/, 'Z'));
    return {
      sourceId: `oura:${workout.id}`,
      sport,
      // Oura has no indoor flag, so each sport gets its usual venue.
      indoor: sport === 'swim' || sport === 'row',
      startedAt,
      endedAt: Date.parse(workout.end_datetime),
      utcOffsetMin: (localStartAsUtc - startedAt) / MINUTE_MS,
      distanceM: workout.distance,
    };
  });
}

export function parseLatestOuraScore(records: readonly unknown[]): ProviderScore | null {
  const [latest] = parseRecords(records, readinessSchema).sort((a, b) => compareDates(b.day, a.day));
  return latest ? { date: latest.day, score: latest.score } : null;
}
