import { randomUUID } from 'node:crypto';
import {
  addDays,
  createSession,
  HOUR_MS,
  MINUTE_MS,
  roundToDecimals,
  type LocalDate,
  type Profile,
  type Session,
} from '@tracker/core';
import { randomLcg, randomNormal } from 'd3-random';

const DAY_COUNT = 183;
const BODYWEIGHT_LOSS_KG = 2.6;

export const DEMO_DEVICE_ID = '00000000-0000-4000-8000-00000000de30';

export function createDemoProfile(today: LocalDate): Profile {
  return {
    sex: 'male',
    birthYear: new Date(today).getUTCFullYear() - 34,
    bodyweightKg: 82,
    unit: 'kg',
    experience: 'intermediate',
    daysPerWeek: 3,
    equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'pullUpBar'],
  };
}

export interface Random {
  drawUniform: () => number;
  drawNormal: (mean: number, standardDeviation: number) => number;
}

export function createRandom(seed: number): Random {
  const drawUniform = randomLcg(seed);
  const drawStandardNormal = randomNormal.source(drawUniform)();
  return {
    drawUniform,
    drawNormal: (mean, standardDeviation) => mean + standardDeviation * drawStandardNormal(),
  };
}

export interface DemoDay {
  date: LocalDate;
  /** 0 is today. */
  ageDays: number;
  /** 0 is Sunday. */
  weekday: number;
  utcOffsetMin: number;
  /** The part of the six months' gains reached by this day, from 0 to 1. */
  progress: number;
  bodyweightKg: number;
}

/** Returns six months of days, oldest first, that end on `today`. */
export function listDemoDays(today: LocalDate, utcOffsetMin: number): DemoDay[] {
  const random = createRandom(1);
  const finalKg = createDemoProfile(today).bodyweightKg;
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const ageDays = DAY_COUNT - 1 - index;
    const date = addDays(today, -ageDays);
    const progress = (index / (DAY_COUNT - 1)) ** 0.85;
    const weighedKg = roundToDecimals(
      random.drawNormal(finalKg + BODYWEIGHT_LOSS_KG * (1 - progress), 0.2),
      1,
    );
    const bodyweightKg = ageDays < 3 ? finalKg : weighedKg;
    return { date, ageDays, weekday: new Date(date).getUTCDay(), utcOffsetMin, progress, bodyweightKg };
  });
}

/** Returns the timestamp of a fractional local `hour`, to the minute. */
export function getTimeOfDay({ date, utcOffsetMin }: DemoDay, hour: number): number {
  return Date.parse(date) + (Math.round((hour * HOUR_MS) / MINUTE_MS) - utcOffsetMin) * MINUTE_MS;
}

export function createDemoSession(
  day: DemoDay,
  fields: Pick<Session, 'startedAt' | 'endedAt' | 'title'> & Partial<Session>,
): Session {
  return createSession({
    id: randomUUID(),
    status: 'completed',
    utcOffsetMin: day.utcOffsetMin,
    bodyweightKg: day.bodyweightKg,
    recordingDeviceId: DEMO_DEVICE_ID,
    ...fields,
  });
}
