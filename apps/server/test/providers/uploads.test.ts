import { randomUUID } from 'node:crypto';
import { createTrackChunks, DAY_MS, MINUTE_MS, pushEndpoint } from '@tracker/core';
import { buildDocument, buildLiftSession, NOW } from '@tracker/core/test';
import { beforeEach, expect, it } from 'vitest';
import { buildCardioSession } from '../../../../packages/core/test/cardio-builders';
import { UPLOAD_LIFETIME_MS } from '../../src/providers/uploads';
import { createResponse, readForm } from './loopback-server';
import { buildStravaUpload, STRAVA_UPLOAD_ROUTE } from './provider-records';
import { createProviderTestServer, getLink, pushSession } from './provider-test-server';

const { remote, createLinkedUser, runJobs } = await createProviderTestServer();
let user;

beforeEach(async () => {
  user = await createLinkedUser('strava');
});

function buildWorkout(fields = {}) {
  return buildLiftSession('back-squat', [{ kg: 100, reps: 5 }], { startedAt: NOW, ...fields });
}

function listUploads() {
  return Promise.all(remote.listRequests(STRAVA_UPLOAD_ROUTE).map(readForm));
}

/** Pushes a run, and its track one sync later. */
async function uploadRun(fields = {}) {
  const run = buildCardioSession({ trackChunkCount: 1 }, { startedAt: NOW, ...fields });
  await pushSession(user, run);
  await runJobs();
  const [chunk] = createTrackChunks(run.id, [[{ t: NOW, lat: 51.5, lon: -0.1 }]]);
  await user.callEndpoint(pushEndpoint, { documents: [buildDocument('track', chunk)] });
  await runJobs();
}

it('uploads a completed session with its sets in the description', async () => {
  await pushSession(user, buildWorkout({ title: 'Leg day' }));
  await runJobs();
  expect(await listUploads()).toMatchObject([{ name: 'Leg day', description: 'Back squat: 100 kg × 5' }]);
});

it('does not upload a session again after an edit', async () => {
  const session = buildWorkout();
  await pushSession(user, session);
  await runJobs();
  await pushSession(user, { ...session, title: 'Leg day' }, { updatedAt: NOW + 1 });
  await runJobs();
  expect(await listUploads()).toHaveLength(1);
});

it.each([
  ['an active session', { status: 'active' }],
  ['an imported session', { source: 'import' }],
  ['a session from before the link', { startedAt: NOW - DAY_MS }],
])('does not upload %s', async (_title, fields) => {
  await pushSession(user, buildWorkout(fields));
  await runJobs();
  expect(await listUploads()).toEqual([]);
});

it('does not upload a session that was deleted while it waited', async () => {
  const session = buildWorkout();
  await pushSession(user, session);
  await pushSession(user, session, { isDeleted: true });
  await runJobs();
  expect(await listUploads()).toEqual([]);
});

it('does not upload a session again after its deletion is undone', async () => {
  const session = buildWorkout();
  await pushSession(user, session);
  await runJobs();
  await pushSession(user, session, { isDeleted: true });
  await pushSession(user, { ...session, id: randomUUID() });
  await runJobs();
  expect(await listUploads()).toHaveLength(1);
});

it('waits for the track', async () => {
  await uploadRun();
  expect(await listUploads()).toMatchObject([{ data_type: 'gpx' }]);
});

it('does not share notes', async () => {
  await uploadRun({ notes: 'Knee pain' });
  expect(await remote.listRequests(STRAVA_UPLOAD_ROUTE)[0].text()).not.toContain('Knee pain');
});

it('polls a processing upload until it is done, without sending it again', async () => {
  remote.setHandler(STRAVA_UPLOAD_ROUTE, () => buildStravaUpload());
  remote.setHandler('GET /api/v3/uploads/55', () => buildStravaUpload({ activity_id: 101 }));
  await pushSession(user, buildWorkout());
  for (let runIndex = 0; runIndex < 3; runIndex += 1) await runJobs();
  expect(await listUploads()).toHaveLength(1);
  expect(remote.listRequests('GET /api/v3/uploads/55')).toHaveLength(1);
});

it('reports a rejected upload on the link', async () => {
  remote.setHandler(STRAVA_UPLOAD_ROUTE, () => createResponse(400, { error: 'Improperly formatted data.' }));
  await pushSession(user, buildWorkout());
  await runJobs();
  expect(await getLink(user)).toMatchObject({ error: null, isLastUploadRejected: true });
});

it('sends a new upload before one that has failed', async () => {
  remote.setHandler(STRAVA_UPLOAD_ROUTE, () => createResponse(500));
  await pushSession(user, buildWorkout({ title: 'First' }));
  await runJobs();
  await pushSession(user, buildWorkout({ title: 'Second' }));
  await runJobs({ afterMs: MINUTE_MS });
  expect(await listUploads()).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

it('rejects an upload that is pending beyond its lifetime', async () => {
  await pushSession(user, buildWorkout());
  await runJobs({ afterMs: UPLOAD_LIFETIME_MS + 1 });
  expect(await getLink(user)).toMatchObject({ isLastUploadRejected: true });
});
