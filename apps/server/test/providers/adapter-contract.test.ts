import { buildSession } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { createConfiguredProviders } from '../../src/providers/adapters/configured-providers';
import { createIntervalsProvider, intervalsConfigSchema } from '../../src/providers/adapters/intervals';
import { createOuraProvider, ouraConfigSchema } from '../../src/providers/adapters/oura';
import { createStravaProvider, stravaConfigSchema } from '../../src/providers/adapters/strava';
import { createResponse, readForm, readQuery, startLoopbackServer } from './loopback-server';
import {
  buildUpload,
  INTERVALS_ACTIVITIES_ROUTE,
  OURA_SLEEP_ROUTE,
  RANGE,
  STRAVA_UPLOAD_ROUTE,
} from './provider-records';

const remote = await startLoopbackServer();
const GRANT = { code: 'c1', scope: 'activity:write' };

describe.each([
  {
    name: 'Strava',
    scope: 'activity:write',
    tokenRoute: 'POST /oauth/token',
    dataRoute: STRAVA_UPLOAD_ROUTE,
    createProvider: (timeoutMs?: number) =>
      createStravaProvider(stravaConfigSchema.parse(remote.environment), timeoutMs),
    callApi: (provider) => provider.uploader.uploadSession('a1', buildUpload(buildSession())),
  },
  {
    name: 'Oura',
    scope: 'daily workout',
    tokenRoute: 'POST /oauth/token',
    dataRoute: OURA_SLEEP_ROUTE,
    createProvider: (timeoutMs?: number) =>
      createOuraProvider(ouraConfigSchema.parse(remote.environment), timeoutMs),
    callApi: (provider) => provider.importer.listReadinessEntries('a1', RANGE),
  },
  {
    name: 'intervals.icu',
    scope: 'ACTIVITY:WRITE,WELLNESS:READ',
    tokenRoute: 'POST /api/oauth/token',
    dataRoute: INTERVALS_ACTIVITIES_ROUTE,
    createProvider: (timeoutMs?: number) =>
      createIntervalsProvider(intervalsConfigSchema.parse(remote.environment), timeoutMs),
    callApi: (provider) => provider.importer.listWorkouts('a1', RANGE),
  },
])('$name', ({ scope, tokenRoute, dataRoute, createProvider, callApi }) => {
  it('requests its scopes with the state and the callback URL', async () => {
    expect(readQuery(await createProvider().createAuthorizationUrl('s1'))).toEqual({
      response_type: 'code',
      client_id: 'client',
      redirect_uri: 'https://api.example.com/v1/providers/callback',
      scope,
      state: 's1',
    });
  });

  it('exchanges the code with the client credentials', async () => {
    remote.setHandler(tokenRoute, () => ({ access_token: 'a1' }));
    await createProvider().exchangeCode(GRANT);
    expect(await readForm(remote.listRequests(tokenRoute)[0])).toMatchObject({
      client_id: 'client',
      client_secret: 'secret',
      code: 'c1',
    });
  });

  it('does not report refused client credentials as a revoked grant', async () => {
    remote.setHandler(tokenRoute, () => createResponse(401, { error: 'invalid_client' }));
    await expect(createProvider().exchangeCode(GRANT)).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('sends the access token and a user agent', async () => {
    await callApi(createProvider()).catch(() => undefined);
    expect(Object.fromEntries(remote.listRequests(dataRoute)[0].headers)).toMatchObject({
      authorization: 'Bearer a1',
      'user-agent': 'StrengthTracker/1.0',
    });
  });

  it.each([
    [401, 'revoked'],
    [403, 'forbidden'],
    [429, 'rateLimited'],
    [503, 'unavailable'],
  ])('reports status %i as %s', async (status, reason) => {
    remote.setHandler(dataRoute, () => createResponse(status));
    await expect(callApi(createProvider())).rejects.toMatchObject({ reason });
  });

  it('reports a body that is not JSON as unavailable', async () => {
    remote.setHandler(dataRoute, () => new Response('<h1>Maintenance</h1>'));
    await expect(callApi(createProvider())).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('reports a timeout as unavailable', async () => {
    remote.setHandler(dataRoute, () => new Promise(() => undefined));
    await expect(callApi(createProvider(200))).rejects.toMatchObject({
      reason: 'unavailable',
      message: expect.stringContaining('TimeoutError'),
    });
  });
});

describe('configuration', () => {
  it('omits a provider without a client id', () => {
    expect(Object.keys(createConfiguredProviders({ ...remote.environment, OURA_CLIENT_ID: '' }))).toEqual([
      'strava',
      'intervals',
    ]);
  });

  it('names the missing variables of an enabled provider', () => {
    expect(() => createConfiguredProviders({ STRAVA_CLIENT_ID: 'client' })).toThrow(
      /PUBLIC_URL[^]*STRAVA_CLIENT_SECRET/,
    );
  });
});
