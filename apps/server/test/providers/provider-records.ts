import type { Session, Track } from '@tracker/core';
import { TODAY } from '@tracker/core/test';

export const STRAVA_UPLOAD_ROUTE = 'POST /api/v3/uploads';
export const OURA_SLEEP_ROUTE = 'GET /v2/usercollection/sleep';
export const INTERVALS_ACTIVITIES_ROUTE = 'GET /api/v1/athlete/0/activities';

export const RANGE = { firstDate: '2026-10-15', lastDate: TODAY };

export function buildUpload(session: Session, track: Track = []) {
  return { externalId: 'strength-tracker-1', session, track, description: '' };
}

export function buildStravaUpload(fields = {}) {
  return {
    id: 55,
    id_str: '55',
    status: 'Your activity is still being processed.',
    error: null,
    activity_id: null,
    ...fields,
  };
}

export function buildOuraPage(data: object[] = [], nextToken: string | null = null) {
  return { data, next_token: nextToken };
}

export function buildOuraSleep({ day = TODAY, ...fields }: Record<string, unknown> = {}) {
  return {
    id: 's1',
    day,
    type: 'long_sleep',
    bedtime_end: `${day}T07:10:00+01:00`,
    total_sleep_duration: 27_000,
    lowest_heart_rate: 48,
    average_heart_rate: 53.5,
    average_hrv: 62,
    ...fields,
  };
}

export function buildIntervalsActivity(fields = {}) {
  return {
    id: 'B',
    type: 'Ride',
    start_date: '2026-10-20T07:00:04Z',
    start_date_local: '2026-10-20T09:00:04',
    distance: 30_050,
    moving_time: 3600,
    elapsed_time: 3600,
    trainer: null,
    external_id: null,
    ...fields,
  };
}
