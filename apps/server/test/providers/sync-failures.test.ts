import { HOUR_MS, MINUTE_MS } from '@tracker/core';
import { buildSession, NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { getRateLimitEnd } from '../../src/providers/retry-times';
import { providerLinks } from '../../src/providers/tables';
import { callWithAccessToken } from '../../src/providers/tokens';
import { createResponse } from './loopback-server';
import {
  buildOuraPage,
  INTERVALS_ACTIVITIES_ROUTE,
  OURA_SLEEP_ROUTE,
  STRAVA_UPLOAD_ROUTE,
} from './provider-records';
import { createProviderTestServer, getLink, pushSession } from './provider-test-server';

const TOKEN_LIFETIME_MS = 6 * HOUR_MS;

const { server, remote, refreshTokens, connectProvider, createLinkedUser, runJobs } =
  await createProviderTestServer();

function countRefreshes() {
  return remote.listRequests('POST /oauth/token').length - 1;
}

function failFirstSleepRequest(status: number) {
  const responses = [createResponse(status)];
  remote.setHandler(OURA_SLEEP_ROUTE, () => responses.pop() ?? buildOuraPage());
}

describe('tokens', () => {
  it.each(['oura', 'strava'])('stores each rotated %s refresh token', async (provider) => {
    const user = await createLinkedUser(provider);
    for (let runIndex = 0; runIndex < 2; runIndex += 1) {
      await pushSession(user, buildSession({ startedAt: server.clock.now }));
      await runJobs({ afterMs: TOKEN_LIFETIME_MS });
    }
    expect(countRefreshes()).toBe(2);
    expect(await getLink(user)).toMatchObject({ error: null });
  });

  it('refreshes once for concurrent callers', async () => {
    await createLinkedUser('oura');
    const [link] = await server.services.database.select().from(providerLinks);
    server.clock.now += TOKEN_LIFETIME_MS;
    await Promise.all(
      [1, 2, 3].map(() => callWithAccessToken(server.services, link.id, async (token) => token)),
    );
    expect(countRefreshes()).toBe(1);
  });

  it('refreshes a token that the provider refuses before its expiry', async () => {
    const user = await createLinkedUser('oura');
    failFirstSleepRequest(401);
    await runJobs();
    expect(await getLink(user)).toMatchObject({ error: null, lastSyncAt: NOW });
  });

  it('stops syncing a link whose refresh token was revoked', async () => {
    const user = await createLinkedUser('oura');
    refreshTokens.clear();
    await runJobs({ afterMs: TOKEN_LIFETIME_MS });
    await runJobs({ afterMs: TOKEN_LIFETIME_MS });
    expect(await getLink(user)).toMatchObject({ error: 'revoked', isSyncing: false });
    expect(countRefreshes()).toBe(1);
  });

  it('reports a refused token without a refresh token as revoked', async () => {
    const user = await createLinkedUser('intervals');
    remote.setHandler(INTERVALS_ACTIVITIES_ROUTE, () => createResponse(401));
    await runJobs();
    expect(await getLink(user)).toMatchObject({ error: 'revoked' });
  });

  it('sends the waiting upload after a reconnection', async () => {
    const user = await createLinkedUser('strava');
    await pushSession(user, buildSession({ startedAt: NOW }));
    refreshTokens.clear();
    await runJobs({ afterMs: TOKEN_LIFETIME_MS });
    await connectProvider(user, 'strava');
    await runJobs();
    expect(remote.listRequests(STRAVA_UPLOAD_ROUTE)).toHaveLength(1);
  });
});

describe('retries', () => {
  it.each([
    [503, MINUTE_MS, 'unavailable'],
    [429, 15 * MINUTE_MS, 'rateLimited'],
  ])('retries status %i after %i ms', async (status, delayMs, error) => {
    const user = await createLinkedUser('oura');
    failFirstSleepRequest(status);
    await runJobs();
    await runJobs({ afterMs: delayMs - 1 });
    expect(await getLink(user)).toMatchObject({ error });
    await runJobs({ afterMs: 1 });
    expect(await getLink(user)).toMatchObject({ error: null });
  });

  it('pauses the links of all users during a rate limit', async () => {
    await createLinkedUser('oura');
    await createLinkedUser('oura');
    failFirstSleepRequest(429);
    await runJobs();
    expect(remote.listRequests(OURA_SLEEP_ROUTE)).toHaveLength(1);
  });

  it.each([
    [{}, '2026-10-22T09:15Z'],
    [{ 'retry-after': '30' }, '2026-10-22T09:15Z'],
    [{ 'retry-after': '3600' }, '2026-10-22T10:07Z'],
    [{ 'retry-after': 'Thu, 22 Oct 2026 11:00:00 GMT' }, '2026-10-22T11:00Z'],
    [{ 'x-ratelimit-limit': '200,2000', 'x-ratelimit-usage': '201,900' }, '2026-10-22T09:15Z'],
    [{ 'x-readratelimit-limit': '100,1000', 'x-readratelimit-usage': '3,1001' }, '2026-10-23T00:00Z'],
  ])('ends a rate limit at 09:07 with headers %j at %s', (headers, expected) => {
    expect(getRateLimitEnd(new Headers(headers), NOW + 7 * MINUTE_MS)).toBe(Date.parse(expected));
  });
});
