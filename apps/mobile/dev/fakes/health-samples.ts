import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type RecoverySamples,
  type WorkoutMeasurements,
} from '@tracker/core';
import { getToday, type Clock } from '../../src/platform/clock';
import type { HealthWorkout } from '../../src/platform/health-store';

export type FakeHealthWorkout = Omit<HealthWorkout, 'readMeasurements'> & WorkoutMeasurements;

const SAMPLE_DAY_COUNT = 42;

/** Sunday first. */
const SLEEP_HOURS = [8, 7.1, 6.6, 7.5, 7.3, 6.9, 7.7];

type WeeklyWorkout = Pick<HealthWorkout, 'sport' | 'indoor'> & WorkoutMeasurements & { durationSec: number };

const WORKOUTS_BY_WEEKDAY: Record<number, WeeklyWorkout> = {
  1: {
    sport: 'run',
    indoor: false,
    durationSec: 1790,
    distanceM: 5300,
    avgHr: 151,
    maxHr: 168,
    elevationGainM: 34,
  },
  4: { sport: 'swim', indoor: true, durationSec: 1860, distanceM: 1250, avgHr: 132, poolLengthM: 25 },
  6: {
    sport: 'run',
    indoor: false,
    durationSec: 3350,
    distanceM: 9400,
    avgHr: 147,
    maxHr: 164,
    elevationGainM: 88,
  },
};

function listSampleDays(clock: Clock): { date: string; weekday: number; midnight: number }[] {
  return Array.from({ length: SAMPLE_DAY_COUNT }, (_, index) => {
    const date = addDays(getToday(clock), index + 1 - SAMPLE_DAY_COUNT);
    const midnight = Date.parse(date) - clock.getUtcOffsetMin(Date.parse(date)) * MINUTE_MS;
    return { date, weekday: new Date(date).getUTCDay(), midnight };
  });
}

export function createSampleWorkouts(clock: Clock): FakeHealthWorkout[] {
  return listSampleDays(clock)
    .slice(0, -1)
    .flatMap(({ date, weekday, midnight }) => {
      const workout = WORKOUTS_BY_WEEKDAY[weekday];
      if (!workout) return [];
      const startedAt = midnight + 20 * HOUR_MS;
      return {
        ...workout,
        id: `sample-${date}`,
        isOwn: false,
        startedAt,
        endedAt: startedAt + workout.durationSec * SECOND_MS,
      };
    });
}

export function createSampleRecovery(clock: Clock): RecoverySamples {
  const nights = listSampleDays(clock).map(({ weekday, midnight }) => ({
    endedAt: midnight + 7 * HOUR_MS,
    hours: SLEEP_HOURS[weekday] ?? 0,
  }));
  return {
    sleep: nights.map(({ endedAt, hours }) => ({
      origin: 'watch',
      state: 'staged',
      startedAt: endedAt - hours * HOUR_MS,
      endedAt,
    })),
    restingHr: nights.map(({ endedAt, hours }) => ({
      measuredAt: endedAt,
      value: Math.round(75 - 3 * hours),
    })),
    hrvMs: nights.map(({ endedAt, hours }) => ({
      measuredAt: endedAt - HOUR_MS,
      value: Math.round(7 * hours),
    })),
  };
}
