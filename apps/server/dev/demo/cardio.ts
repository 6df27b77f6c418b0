import { randomUUID } from 'node:crypto';
import { createCardioEntry, getCardioTitle, SECOND_MS, type CardioEntry, type Session } from '@tracker/core';
import { createDemoSession, createRandom, getTimeOfDay, type DemoDay, type Random } from './demo-day';

/** Speed and power are those at the end of the six months. */
export interface CardioWorkout extends Pick<CardioEntry, 'sport' | 'indoor' | 'distanceM'> {
  speedMps: number;
  heartRate: number;
  powerW?: number;
  cadence?: number;
  poolLengthM?: number;
}

const SPEED_GAIN = 0.09;
const TUESDAY = 2;

const TEMPO_RUN: CardioWorkout = {
  sport: 'run',
  indoor: false,
  distanceM: 5500,
  speedMps: 3.25,
  heartRate: 156,
};

/** Most recent first. */
const WEEKEND_WORKOUTS: readonly CardioWorkout[] = [
  {
    sport: 'ride',
    indoor: false,
    distanceM: 27_000,
    speedMps: 7.9,
    heartRate: 141,
    powerW: 192,
    cadence: 86,
  },
  { sport: 'run', indoor: false, distanceM: 10_800, speedMps: 3, heartRate: 149 },
  { sport: 'ride', indoor: true, distanceM: 22_000, speedMps: 8.5, heartRate: 146, powerW: 205, cadence: 89 },
  { sport: 'swim', indoor: true, distanceM: 1500, speedMps: 0.78, heartRate: 134, poolLengthM: 25 },
  { sport: 'row', indoor: true, distanceM: 6000, speedMps: 3.85, heartRate: 151, cadence: 24 },
  { sport: 'run', indoor: true, distanceM: 5600, speedMps: 3.4, heartRate: 163 },
  { sport: 'hike', indoor: false, distanceM: 9000, speedMps: 1.2, heartRate: 112 },
  { sport: 'walk', indoor: false, distanceM: 4200, speedMps: 1.5, heartRate: 96 },
];

function varyWorkout(workout: CardioWorkout, day: DemoDay, random: Random): CardioWorkout {
  const fitness = random.drawNormal(1 - SPEED_GAIN * (1 - day.progress), 0.012);
  const distanceStepM = workout.poolLengthM ?? 10;
  return {
    ...workout,
    distanceM: distanceStepM * Math.round((workout.distanceM * random.drawNormal(1, 0.03)) / distanceStepM),
    speedMps: workout.speedMps * fitness,
    heartRate: Math.round(random.drawNormal(workout.heartRate, 2)),
    powerW: workout.powerW && Math.round(workout.powerW * fitness),
  };
}

function createEntry(workout: CardioWorkout): CardioEntry {
  const {
    sport,
    indoor,
    distanceM,
    speedMps,
    heartRate,
    powerW = null,
    cadence = null,
    poolLengthM = null,
  } = workout;
  return createCardioEntry({
    id: randomUUID(),
    sport,
    indoor,
    distanceM,
    durationSec: Math.round(distanceM / speedMps),
    avgHr: heartRate,
    avgPowerW: powerW,
    avgCadence: cadence,
    poolLengthM,
  });
}

/** Returns a tempo run for each Tuesday, and one of the weekend workouts for any other day. */
export function generateCardio(days: readonly DemoDay[]): { sessions: Session[] } {
  const random = createRandom(3);
  const sessions = days.map((day) => {
    const weekendWorkout = WEEKEND_WORKOUTS[Math.floor((day.ageDays - 1) / 7) % WEEKEND_WORKOUTS.length];
    const workout = day.weekday === TUESDAY ? TEMPO_RUN : (weekendWorkout ?? TEMPO_RUN);
    const entry = createEntry(varyWorkout(workout, day, random));
    const startedAt = getTimeOfDay(day, random.drawNormal(day.weekday === TUESDAY ? 7 : 10, 0.2));
    const endedAt = startedAt + entry.durationSec * SECOND_MS;
    return createDemoSession(day, {
      kind: 'cardio',
      title: getCardioTitle(entry),
      startedAt,
      endedAt,
      cardio: [entry],
    });
  });
  return { sessions };
}
