import {
  createReadinessEntry,
  HOUR_SEC,
  localDateSchema,
  MINUTE_MS,
  roundToDecimals,
  SECOND_MS,
  type ExternalWorkout,
  type ReadinessEntry,
  type Sport,
} from '@tracker/core';
import { z } from 'zod';
import { UPLOAD_ID_PREFIX } from '../fitness-provider';
import { parseRecords } from './http';

/** E-bike rides are left out, because they would set ride records. */
const SPORTS_BY_TYPE: Record<string, Sport> = {
  Run: 'run',
  TrailRun: 'run',
  VirtualRun: 'run',
  Ride: 'ride',
  GravelRide: 'ride',
  MountainBikeRide: 'ride',
  TrackRide: 'ride',
  VirtualRide: 'ride',
  Walk: 'walk',
  Hike: 'hike',
  Rowing: 'row',
  VirtualRow: 'row',
  Swim: 'swim',
  OpenWaterSwim: 'swim',
};

const measurementSchema = z.number().nullish();

/** An activity that came from Strava is a stub without `type` or `start_date`, so it does not match. */
const activitySchema = z.object({
  id: z.string(),
  type: z.string(),
  name: z.string().nullish(),
  external_id: z.string().nullish(),
  start_date: z.iso.datetime({ offset: true }),
  start_date_local: z.iso.datetime({ local: true }),
  trainer: z.boolean().nullish(),
  elapsed_time: measurementSchema,
  icu_recording_time: measurementSchema,
  moving_time: measurementSchema,
  distance: measurementSchema,
  total_elevation_gain: measurementSchema,
  average_heartrate: measurementSchema,
  max_heartrate: measurementSchema,
  icu_average_watts: measurementSchema,
  pool_length: measurementSchema,
});

const wellnessSchema = z.object({
  id: localDateSchema,
  sleepSecs: measurementSchema,
  restingHR: measurementSchema,
  hrv: measurementSchema,
  hrvSDNN: measurementSchema,
});

export function parseIntervalsActivities(records: readonly unknown[]): ExternalWorkout[] {
  return parseRecords(records, activitySchema).flatMap((activity) => {
    const sport = SPORTS_BY_TYPE[activity.type];
    if (!sport || activity.external_id?.startsWith(UPLOAD_ID_PREFIX)) return [];
    const startedAt = Date.parse(activity.start_date);
    const localStartAsUtc = Date.parse(activity.start_date_local.replace(/Z?$/, 'Z'));
    return {
      sourceId: `intervals:${activity.id}`,
      title: activity.name,
      sport,
      indoor: activity.trainer === true || activity.type.startsWith('Virtual') || activity.type === 'Swim',
      startedAt,
      endedAt: startedAt + Math.max(activity.elapsed_time ?? 0, activity.moving_time ?? 0) * SECOND_MS,
      utcOffsetMin: Math.round((localStartAsUtc - startedAt) / MINUTE_MS),
      // Moving time also excludes standing still, which would make the pace faster than it was.
      durationSec: activity.icu_recording_time ?? activity.moving_time,
      distanceM: activity.distance,
      elevationGainM: activity.total_elevation_gain,
      avgHr: activity.average_heartrate,
      maxHr: activity.max_heartrate,
      avgPowerW: activity.icu_average_watts,
      poolLengthM: activity.pool_length,
    };
  });
}

export function parseIntervalsWellness(records: readonly unknown[]): ReadinessEntry[] {
  return parseRecords(records, wellnessSchema)
    .filter(({ sleepSecs, restingHR, hrv, hrvSDNN }) => [sleepSecs, restingHR, hrv, hrvSDNN].some(Boolean))
    .map((day) =>
      createReadinessEntry({
        date: day.id,
        source: 'intervals',
        sleepHours: day.sleepSecs ? roundToDecimals(day.sleepSecs / HOUR_SEC, 2) : null,
        restingHr: day.restingHR,
        hrvRmssdMs: day.hrv,
        hrvSdnnMs: day.hrvSDNN,
      }),
    );
}
