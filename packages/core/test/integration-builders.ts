import { randomUUID } from 'node:crypto';
import { createExternalSession, HOUR_MS, type ExternalWorkout, type Session } from '../src';
import { buildProfile } from './builders';

export const RIDE_START = Date.parse('2026-10-20T07:00:00Z');

/** By default a 30 km outdoor ride of one hour. */
export function buildExternalWorkout(fields: Partial<ExternalWorkout> = {}): ExternalWorkout {
  const startedAt = fields.startedAt ?? RIDE_START;
  return {
    sourceId: `intervals:${randomUUID()}`,
    sport: 'ride',
    indoor: false,
    startedAt,
    endedAt: startedAt + HOUR_MS,
    utcOffsetMin: 0,
    distanceM: 30_000,
    ...fields,
  };
}

export function convertWorkout(fields: Partial<ExternalWorkout>, source: 'health' | 'platform' = 'platform') {
  return createExternalSession(buildExternalWorkout(fields), {
    source,
    profile: buildProfile(),
    bodyweightEntries: [],
    createId: randomUUID,
  });
}

export function buildHealthRide(fields: Partial<ExternalWorkout> = {}): Session {
  return convertWorkout({ sourceId: 'appleHealth:A', ...fields }, 'health')!;
}

/** The ride of `buildHealthRide`, as a platform measured it. */
export function buildPlatformRide(fields: Partial<ExternalWorkout> = {}): Session {
  return convertWorkout({
    sourceId: 'intervals:B',
    startedAt: RIDE_START + 4000,
    distanceM: 30_050,
    ...fields,
  })!;
}
