import { BUNDLED_CATALOG } from '@tracker/core';
import { buildLiftSession, NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { buildCardioSession } from '../../../../packages/core/test/cardio-builders';
import { createConfiguredProviders } from '../../src/providers/adapters/configured-providers';
import { STRAVA_EXERCISE_TYPES } from '../../src/providers/adapters/strava-sets';
import { createResponse, readForm, startLoopbackServer } from './loopback-server';
import { buildStravaUpload, buildUpload, STRAVA_UPLOAD_ROUTE } from './provider-records';

const remote = await startLoopbackServer();
const { strava } = createConfiguredProviders(remote.environment);

async function submitUpload(upload) {
  remote.setHandler(STRAVA_UPLOAD_ROUTE, () => createResponse(201, buildStravaUpload()));
  await strava.uploader.uploadSession('a1', upload);
  const form = await readForm(remote.listRequests(STRAVA_UPLOAD_ROUTE)[0]);
  return { ...form, file: await form.file.text() };
}

describe('upload files', () => {
  it('sends a route as GPX', async () => {
    const form = await submitUpload(buildUpload(buildCardioSession(), [[{ t: NOW, lat: 51.5, lon: -0.1 }]]));
    expect(form).toMatchObject({
      data_type: 'gpx',
      sport_type: 'Run',
      file: expect.stringContaining('lat="51.5000000"'),
    });
  });

  it('sends indoor samples as TCX with the trainer flag', async () => {
    const session = buildCardioSession({ sport: 'ride', indoor: true });
    const form = await submitUpload(buildUpload(session, [[{ t: NOW, powerW: 210 }]]));
    expect(form).toMatchObject({
      data_type: 'tcx',
      trainer: '1',
      file: expect.stringContaining('<ax:Watts>210<'),
    });
  });

  it('ends a session without samples at its duration and distance', async () => {
    const { file } = await submitUpload(buildUpload(buildCardioSession()));
    expect(file).toContain('<Time>2026-10-20T07:25:00.000Z</Time><DistanceMeters>5000</DistanceMeters>');
  });

  it('ends samples without a distance at the typed distance', async () => {
    const track = [[{ t: NOW, heartRateBpm: 120 }], [{ t: NOW + 1000, heartRateBpm: 150 }]];
    const { file } = await submitUpload(buildUpload(buildCardioSession({ indoor: true }), track));
    expect(file).toContain('<DistanceMeters>5000</DistanceMeters><HeartRateBpm><Value>150<');
  });

  it('sends working sets as JSON', async () => {
    const session = buildLiftSession('back-squat', [
      { kg: 40, type: 'warmup' },
      { kg: 80, reps: 5 },
    ]);
    const { file } = await submitUpload(buildUpload(session));
    expect(JSON.parse(file).sets).toEqual([
      { exercise_type: 'BARBELL_BACK_SQUAT', repetitions: 5, weight: 80 },
    ]);
  });

  it('sends weight training without a known exercise as TCX', async () => {
    const form = await submitUpload(buildUpload(buildLiftSession('neck-curl', [{}])));
    expect(form).toMatchObject({ data_type: 'tcx', sport_type: 'WeightTraining' });
  });

  it('maps only ids of bundled exercises', () => {
    expect(BUNDLED_CATALOG.exercises.map(({ id }) => id)).toEqual(
      expect.arrayContaining(Object.keys(STRAVA_EXERCISE_TYPES)),
    );
  });
});

describe('upload status', () => {
  it('counts a duplicate at submission as done', async () => {
    remote.setHandler(STRAVA_UPLOAD_ROUTE, () =>
      createResponse(400, buildStravaUpload({ error: 'activity.tcx duplicate of activity 123' })),
    );
    expect(await strava.uploader.uploadSession('a1', buildUpload(buildCardioSession()))).toEqual({
      status: 'done',
    });
  });

  it.each([
    [{}, { status: 'pending', uploadId: '55' }],
    [{ activity_id: 101 }, { status: 'done' }],
    [{ error: "activity.gpx duplicate of <a href='/activities/123'>Run</a>" }, { status: 'done' }],
    [{ status: 'The created activity has been deleted.' }, { status: 'done' }],
    [{ error: 'Improperly formatted data.' }, { status: 'rejected' }],
  ])('reads %j as %j', async (fields, expected) => {
    remote.setHandler('GET /api/v3/uploads/55', () => buildStravaUpload(fields));
    expect(await strava.uploader.checkUpload('a1', '55')).toEqual(expected);
  });
});

it('revokes the refresh token with Basic authentication', async () => {
  remote.setHandler('POST /oauth/revoke', () => new Response());
  await strava.revokeTokens({ accessToken: 'a1', refreshToken: 'r1' });
  const [request] = remote.listRequests('POST /oauth/revoke');
  expect(request.headers.get('authorization')).toBe(`Basic ${btoa('client:secret')}`);
  expect(await readForm(request)).toEqual({ token: 'r1', token_type_hint: 'refresh_token' });
});
