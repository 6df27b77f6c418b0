import { randomUUID } from 'node:crypto';
import {
  analyzeCardioEntry,
  createCardioEntry,
  createTrackChunks,
  getCardioTitle,
  SECOND_MS,
  type CardioEntry,
  type Session,
  type TrackChunk,
} from '@tracker/core';
import { createDemoSession, createRandom, getTimeOfDay, type DemoDay, type Random } from './demo-day';
import { generateTrack } from './track';

/** Speed and power are those at the end of the six months. */
interface CardioWorkout extends Pick<CardioEntry, 'sport' | 'indoor' | 'distanceM'> {
  speedMps: number;
  heartRate: number;
  powerW?: number;
  cadence?: number;
  poolLengthM?: number;
}

const SPEED_GAIN = 0.09;
const TUESDAY = 2;
/** Older sessions keep only their splits, so that the account fits the browser preview's storage. */
const MAX_TRACK_AGE_DAYS = 28;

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

function createCardioSession(day: DemoDay, random: Random): { session: Session; trackChunks: TrackChunk[] } {
  const isTempoDay = day.weekday === TUESDAY;
  const weekendWorkout = WEEKEND_WORKOUTS[Math.floor((day.ageDays - 1) / 7) % WEEKEND_WORKOUTS.length];
  const entry = createEntry(varyWorkout(isTempoDay ? TEMPO_RUN : (weekendWorkout ?? TEMPO_RUN), day, random));
  const startedAt = getTimeOfDay(day, random.drawNormal(isTempoDay ? 7 : 10, 0.2));
  const track = entry.sport === 'swim' ? [] : generateTrack(entry, startedAt, random);
  const id = randomUUID();
  const trackChunks = day.ageDays <= MAX_TRACK_AGE_DAYS ? createTrackChunks(id, track) : [];
  const session = createDemoSession(day, {
    id,
    kind: 'cardio',
    title: getCardioTitle(entry),
    startedAt,
    endedAt: startedAt + entry.durationSec * SECOND_MS,
    cardio: [{ ...analyzeCardioEntry(entry, 'km', track), trackChunkCount: trackChunks.length }],
  });
  return { session, trackChunks };
}

/** Returns a tempo run for each Tuesday, and one of the weekend workouts for any other day. */
export function generateCardio(days: readonly DemoDay[]): { sessions: Session[]; trackChunks: TrackChunk[] } {
  const random = createRandom(3);
  const results = days.map((day) => createCardioSession(day, random));
  return {
    sessions: results.map(({ session }) => session),
    trackChunks: results.flatMap(({ trackChunks }) => trackChunks),
  };
}
