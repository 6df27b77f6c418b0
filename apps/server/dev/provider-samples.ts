import {
  addDays,
  countDaysBetween,
  createReadinessEntry,
  SECOND_MS,
  type ExternalWorkout,
  type LocalDate,
  type ReadinessEntry,
} from '@tracker/core';
import type { DateRange } from '../src/providers/fitness-provider';

export type SampleProvider = 'oura' | 'intervals';

const SAMPLE_DAY_COUNT = 42;

/** Sunday first. */
const WEEKLY_NIGHTS = [
  { sleepHours: 8.1, restingHr: 50, hrvRmssdMs: 69 },
  { sleepHours: 7.4, restingHr: 52, hrvRmssdMs: 63 },
  { sleepHours: 6.8, restingHr: 54, hrvRmssdMs: 57 },
  { sleepHours: 7.6, restingHr: 51, hrvRmssdMs: 66 },
  { sleepHours: 7.2, restingHr: 52, hrvRmssdMs: 64 },
  { sleepHours: 6.5, restingHr: 55, hrvRmssdMs: 54 },
  { sleepHours: 7.8, restingHr: 51, hrvRmssdMs: 67 },
];

interface WeeklyWorkout extends Omit<ExternalWorkout, 'sourceId' | 'startedAt' | 'endedAt' | 'utcOffsetMin'> {
  weekday: number;
  durationSec: number;
}

const WEEKLY_WORKOUTS: Record<SampleProvider, WeeklyWorkout[]> = {
  oura: [{ weekday: 3, sport: 'walk', indoor: false, durationSec: 2280, distanceM: 3300 }],
  intervals: [
    {
      weekday: 0,
      title: 'Sunday loop',
      sport: 'ride',
      indoor: false,
      durationSec: 5460,
      distanceM: 41_200,
      elevationGainM: 380,
      avgHr: 138,
      avgPowerW: 176,
    },
    {
      weekday: 5,
      title: 'Lunch run',
      sport: 'run',
      indoor: false,
      durationSec: 2040,
      distanceM: 6100,
      avgHr: 149,
    },
  ],
};

function listSampleDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const length = Math.min(SAMPLE_DAY_COUNT, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length }, (_, index) => addDays(lastDate, -index));
}

export function listSampleNights(source: SampleProvider, range: DateRange, now: number): ReadinessEntry[] {
  return listSampleDates(range)
    .filter((date) => Date.parse(date) <= now)
    .map((date) => createReadinessEntry({ date, source, ...WEEKLY_NIGHTS[new Date(date).getUTCDay()] }));
}

export function listSampleWorkouts(
  provider: SampleProvider,
  range: DateRange,
  now: number,
): ExternalWorkout[] {
  return listSampleDates(range)
    .flatMap((date) => {
      const workout = WEEKLY_WORKOUTS[provider].find(({ weekday }) => weekday === new Date(date).getUTCDay());
      if (!workout) return [];
      const startedAt = Date.parse(`${date}T12:10:00Z`);
      const endedAt = startedAt + workout.durationSec * SECOND_MS;
      return { ...workout, sourceId: `${provider}:sample-${date}`, startedAt, endedAt, utcOffsetMin: 0 };
    })
    .filter(({ endedAt }) => endedAt <= now);
}
