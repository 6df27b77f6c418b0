import { buildSession, NOW, TODAY } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { buildCardioSession } from '../../../../packages/core/test/cardio-builders';
import { createConfiguredProviders } from '../../src/providers/adapters/configured-providers';
import { createResponse, readQuery, startLoopbackServer } from './loopback-server';
import { buildIntervalsActivity, buildUpload, INTERVALS_ACTIVITIES_ROUTE, RANGE } from './provider-records';

const FILE_ROUTE = 'POST /api/v1/athlete/0/activities';
const MANUAL_ROUTE = 'POST /api/v1/athlete/0/activities/manual/bulk';
const UPDATE_ROUTE = 'PUT /api/v1/activity/i9';

const remote = await startLoopbackServer();
const { importer, uploader } = createConfiguredProviders(remote.environment).intervals;

function importActivity(activity: object) {
  remote.setHandler(INTERVALS_ACTIVITIES_ROUTE, () => [activity]);
  return importer.listWorkouts('a1', RANGE);
}

function uploadIndoorRow(status: number) {
  remote.setHandler(FILE_ROUTE, () => createResponse(status, { activities: [{ id: 'i9' }] }));
  remote.setHandler(UPDATE_ROUTE, () => ({}));
  return uploader.uploadSession(
    'a1',
    buildUpload(buildCardioSession({ sport: 'row', indoor: true }), [[{ t: NOW, powerW: 180 }]]),
  );
}

describe('imports', () => {
  it('pages by date without gaps, past empty pages', async () => {
    remote.setHandler(INTERVALS_ACTIVITIES_ROUTE, () => []);
    await importer.listWorkouts('a1', { firstDate: '2026-07-01', lastDate: TODAY });
    expect(remote.listRequests(INTERVALS_ACTIVITIES_ROUTE).map(({ url }) => readQuery(url))).toEqual([
      { oldest: '2026-07-01', newest: '2026-09-28T23:59:59' },
      { oldest: '2026-09-29', newest: '2026-10-22T23:59:59' },
    ]);
  });

  it('derives the UTC offset from the local start', async () => {
    expect(await importActivity(buildIntervalsActivity())).toMatchObject([{ utcOffsetMin: 120 }]);
  });

  it('counts standing still, but not pauses, in the duration', async () => {
    const activity = buildIntervalsActivity({
      elapsed_time: 3600,
      icu_recording_time: 3300,
      moving_time: 3000,
    });
    expect(await importActivity(activity)).toMatchObject([{ durationSec: 3300 }]);
  });

  it('reads a virtual ride as indoor', async () => {
    expect(await importActivity(buildIntervalsActivity({ type: 'VirtualRide' }))).toMatchObject([
      { sport: 'ride', indoor: true },
    ]);
  });

  it.each([
    ['a Strava stub', { id: '7', start_date_local: '2026-10-20T09:00:00', source: 'STRAVA' }],
    ['an upload from this app', buildIntervalsActivity({ external_id: 'strength-tracker-1' })],
    ['weight training', buildIntervalsActivity({ type: 'WeightTraining' })],
  ])('skips %s', async (_title, activity) => {
    expect(await importActivity(activity)).toEqual([]);
  });

  it('reads the wellness days that have measurements', async () => {
    remote.setHandler('GET /api/v1/athlete/0/wellness', () => [
      { id: '2026-10-21', sleepSecs: null },
      { id: TODAY, sleepSecs: 26_100, restingHR: 48, hrv: 62, hrvSDNN: 55 },
    ]);
    expect(await importer.listReadinessEntries('a1', RANGE)).toEqual([
      { date: TODAY, source: 'intervals', sleepHours: 7.25, restingHr: 48, hrvRmssdMs: 62, hrvSdnnMs: 55 },
    ]);
  });
});

describe('uploads', () => {
  it.each([
    [201, 'done'],
    [200, 'done'],
    [422, 'rejected'],
  ])('reads status %i of a file upload as %s', async (responseStatus, status) => {
    expect(await uploadIndoorRow(responseStatus)).toEqual({ status });
  });

  it('sets the sport and venue that the file cannot hold', async () => {
    await uploadIndoorRow(201);
    expect(await remote.listRequests(UPDATE_ROUTE)[0].json()).toEqual({ type: 'Rowing', trainer: true });
  });

  it('upserts a session without samples at its local time', async () => {
    remote.setHandler(MANUAL_ROUTE, () => []);
    await uploader.uploadSession('a1', buildUpload(buildSession({ utcOffsetMin: 120 })));
    expect(await remote.listRequests(MANUAL_ROUTE)[0].json()).toMatchObject([
      { external_id: 'strength-tracker-1', type: 'WeightTraining', start_date_local: '2026-10-20T09:00:00' },
    ]);
  });
});
