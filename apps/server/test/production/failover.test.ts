import { setTimeout } from 'node:timers/promises';
import { pullEndpoint, pushEndpoint } from '@tracker/core';
import { buildDocument, buildSession } from '@tracker/core/test';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApiClient, type ApiClient } from '../../../mobile/src/data/api-client';
import { createDeployment } from './deployment';
import { terminateConnections } from './terminate-connections';

const WRITER_COUNT = 8;
const DROP_COUNT = 5;
const WRITES_BETWEEN_FAULTS = 30;
const RETRY_DELAY_MS = 10;

const deployment = await createDeployment();
afterAll(deployment.close);

const acknowledgedIds: string[] = [];
const pulledIds: string[] = [];
let failedRequestCount = 0;
let api: ApiClient;

/** Alternates between `apiUrls`, as a load balancer does, and repeats a failed request, as the app does. */
function createRetryingClient(apiUrls: string[], token: string): ApiClient {
  const clients = apiUrls.map((apiUrl) => createApiClient({ apiUrl, fetch, token }));
  let requestCount = 0;
  return {
    callEndpoint: (endpoint, input) =>
      vi.waitFor(
        () =>
          clients[requestCount++ % clients.length].callEndpoint(endpoint, input).catch((error: unknown) => {
            failedRequestCount += 1;
            throw error;
          }),
        { interval: RETRY_DELAY_MS, timeout: 20_000 },
      ),
  };
}

async function pushContinuously(signal: AbortSignal) {
  while (!signal.aborted) {
    const documents = [buildDocument('session', buildSession(), { updatedAt: Date.now() })];
    const { results } = await api.callEndpoint(pushEndpoint, { documents });
    acknowledgedIds.push(...results.filter(({ status }) => status === 'accepted').map(({ id }) => id));
  }
}

async function pullIds(cursor: number): Promise<{ ids: string[]; cursor: number }> {
  const page = await api.callEndpoint(pullEndpoint, { cursor });
  const rest = page.hasMore ? await pullIds(page.cursor) : { ids: [], cursor: page.cursor };
  return { ids: [...page.documents.map(({ id }) => id), ...rest.ids], cursor: rest.cursor };
}

/** Returns the last cursor. */
async function pullContinuously(signal: AbortSignal) {
  let cursor = 0;
  while (!signal.aborted) {
    const changes = await pullIds(cursor);
    pulledIds.push(...changes.ids);
    cursor = changes.cursor;
    await setTimeout(RETRY_DELAY_MS);
  }
  return cursor;
}

async function waitForWrites() {
  const expectedCount = acknowledgedIds.length + WRITES_BETWEEN_FAULTS;
  await vi.waitUntil(() => acknowledgedIds.length >= expectedCount, { interval: 5, timeout: 20_000 });
}

describe('two servers, after one is killed and the database connections are dropped during sync', () => {
  beforeAll(async () => {
    const servers = [deployment.startServer(), deployment.startServer()];
    const apiUrls = await Promise.all(servers.map((server) => server.waitForUrl()));
    api = createRetryingClient(apiUrls, (await deployment.signInUser(apiUrls[0])).token);
    const controller = new AbortController();
    const reader = pullContinuously(controller.signal);
    const writers = Array.from({ length: WRITER_COUNT }, () => pushContinuously(controller.signal));

    try {
      await waitForWrites();
      await servers[0].stopServer('SIGKILL');
      for (let dropIndex = 0; dropIndex < DROP_COUNT; dropIndex += 1) {
        await terminateConnections(deployment.databaseUrl);
        await waitForWrites();
      }
    } finally {
      controller.abort();
    }

    await Promise.all(writers);
    pulledIds.push(...(await pullIds(await reader)).ids);
    expect(failedRequestCount).toBeGreaterThan(0);
  });

  it('hold each acknowledged write exactly once', async () => {
    expect((await pullIds(0)).ids.sort()).toEqual(acknowledgedIds.sort());
  });

  it('delivered each acknowledged write exactly once to a device that pulled meanwhile', () => {
    expect(pulledIds.sort()).toEqual(acknowledgedIds.sort());
  });
});
