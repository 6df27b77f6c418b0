import { addDays, computeReadiness, DAY_MS, HOUR_MS, MINUTE_MS, pullEndpoint } from '@tracker/core';
import { NOW, TODAY } from '@tracker/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCardioSession } from '../../../../packages/core/test/cardio-builders';
import { buildHealthRide, RIDE_START } from '../../../../packages/core/test/integration-builders';
import { generatePlan } from '../../../../packages/core/test/plan-builders';
import { MIN_IMPORT_INTERVAL_MS } from '../../src/providers/sync-link';
import {
  buildIntervalsActivity,
  buildOuraPage,
  buildOuraSleep,
  INTERVALS_ACTIVITIES_ROUTE,
  OURA_SLEEP_ROUTE,
} from './provider-records';
import { createProviderTestServer, getLink, pullBodies, pushSession } from './provider-test-server';

const { server, remote, createLinkedUser, runJobs } = await createProviderTestServer();

describe('nights from the ring', () => {
  async function importReadiness(lastNight: object) {
    const usualNights = Array.from({ length: 28 }, (_, index) => ({ day: addDays(TODAY, -1 - index) }));
    remote.setHandler(OURA_SLEEP_ROUTE, () => buildOuraPage([...usualNights, lastNight].map(buildOuraSleep)));
    const user = await createLinkedUser('oura');
    await runJobs();
    return computeReadiness(await pullBodies(user, 'readiness'), TODAY).score;
  }

  it('leave the workout unchanged after a usual night', async () => {
    expect(generatePlan({ readiness: await importReadiness({}) }).backoffCause).toBeNull();
  });

  it('ease the workout after a bad night', async () => {
    const readiness = await importReadiness({
      total_sleep_duration: 4 * 3600,
      lowest_heart_rate: 60,
      average_hrv: 30,
    });
    expect(generatePlan({ readiness }).backoffCause).toBe('readiness');
  });

  it.each([
    [MINUTE_MS, 1],
    [MIN_IMPORT_INTERVAL_MS, 2],
  ])('are read, when the app opens %i ms after an import, %i times in all', async (ageMs, requestCount) => {
    const user = await createLinkedUser('oura');
    await runJobs();
    server.clock.now += ageMs;
    await getLink(user);
    await runJobs();
    expect(remote.listRequests(OURA_SLEEP_ROUTE)).toHaveLength(requestCount);
  });
});

describe('a ride on the platform', () => {
  const MERGED_RIDE = {
    source: 'health',
    sourceIds: ['appleHealth:A', 'intervals:B'],
    cardio: [{ distanceM: 30_000 }],
  };
  let user;

  beforeEach(async () => {
    remote.setHandler(INTERVALS_ACTIVITIES_ROUTE, () => [buildIntervalsActivity()]);
    remote.setHandler('GET /api/v1/athlete/0/wellness', () => [{ id: TODAY, sleepSecs: 27_000 }]);
    user = await createLinkedUser('intervals');
  });

  async function importRide() {
    await runJobs();
    return (await pullBodies(user, 'session'))[0];
  }

  it('merges into the health store copy that was pushed first', async () => {
    await pushSession(user, buildHealthRide());
    await runJobs();
    expect(await pullBodies(user, 'session')).toMatchObject([MERGED_RIDE]);
  });

  it('merges into the health store copy that is pushed later', async () => {
    await runJobs();
    await pushSession(user, buildHealthRide());
    expect(await pullBodies(user, 'session')).toMatchObject([MERGED_RIDE]);
  });

  it('is one session when two devices and the server store it concurrently', async () => {
    await Promise.all([
      runJobs(),
      pushSession(user, buildHealthRide()),
      pushSession(user, buildHealthRide()),
    ]);
    expect(await pullBodies(user, 'session')).toHaveLength(1);
  });

  it('merges into a recording that syncs late', async () => {
    await runJobs();
    const recording = buildCardioSession(
      { sport: 'ride', trackChunkCount: 1 },
      { notes: 'Pasted \u0000 text' },
    );
    await pushSession(user, recording);
    expect(await pullBodies(user, 'session')).toEqual([{ ...recording, sourceIds: ['intervals:B'] }]);
  });

  it('stays one session when an offline edit of it arrives after its merge into a recording', async () => {
    const ride = await importRide();
    await pushSession(user, buildCardioSession({ sport: 'ride', trackChunkCount: 1 }));
    await pushSession(user, { ...ride, title: 'Hill loop', editedAt: NOW }, { updatedAt: NOW + MINUTE_MS });
    expect(await pullBodies(user, 'session')).toMatchObject([
      { title: 'Hill loop', cardio: [{ trackChunkCount: 1 }] },
    ]);
  });

  it('does not overwrite an edit that was made offline before the merge', async () => {
    const ride = buildHealthRide();
    await pushSession(user, ride, { updatedAt: NOW - HOUR_MS });
    await runJobs();
    await pushSession(user, { ...ride, notes: 'Windy' }, { updatedAt: NOW - MINUTE_MS });
    expect(await pullBodies(user, 'session')).toMatchObject([{ notes: 'Windy' }]);
  });

  it('is not imported again after the user moves it to another day', async () => {
    const moved = {
      ...(await importRide()),
      startedAt: RIDE_START - DAY_MS,
      endedAt: RIDE_START - DAY_MS + HOUR_MS,
    };
    await pushSession(user, moved, { updatedAt: NOW + 1 });
    await runJobs({ afterMs: HOUR_MS });
    expect(await pullBodies(user, 'session')).toEqual([moved]);
  });

  it('is not imported again after the user deletes it', async () => {
    await pushSession(user, await importRide(), { isDeleted: true });
    await runJobs({ afterMs: HOUR_MS });
    expect(await pullBodies(user, 'session')).toEqual([]);
  });

  it('causes no write in a repeated import', async () => {
    await runJobs();
    const { cursor } = (await user.callEndpoint(pullEndpoint, { cursor: 0 })).body;
    await runJobs({ afterMs: HOUR_MS });
    expect((await user.callEndpoint(pullEndpoint, { cursor })).body.documents).toEqual([]);
    expect(await getLink(user)).toMatchObject({ lastSyncAt: NOW + HOUR_MS, error: null });
  });

  it('does not merge with the ride of another user', async () => {
    await pushSession(await server.signInUser(), buildHealthRide());
    expect(await importRide()).toMatchObject({ sourceIds: ['intervals:B'] });
  });
});
