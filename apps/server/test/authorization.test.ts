import type { Endpoint } from '@tracker/core';
import { buildDocument, buildSession } from '@tracker/core/test';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { listRoutes } from '../dev/api-description';
import { createSampleInput } from './sample-inputs';
import { createTestServer, type TestUser } from './test-server';

/** Every other route must require a session token. The store events authenticate in their own way. */
const PUBLIC_ROUTE_STATUSES: Record<string, number> = {
  'GET /health': 200,
  'POST /v1/auth/email/code': 200,
  'POST /v1/auth/email/verify': 200,
  'POST /v1/auth/apple/nonce': 200,
  'POST /v1/auth/apple/verify': 200,
  'POST /v1/billing/app-store/events': 401,
  'POST /v1/billing/google-play/events': 401,
  'GET /v1/providers/callback': 302,
};

const linkJobs = { startWorkers: vi.fn(), stopWorkers: vi.fn(), enqueueJobs: vi.fn(), deleteJob: vi.fn() };
const server = await createTestServer({ linkJobs });
const routes = listRoutes();
const routeNames = routes.map(({ name }) => name);
let owner: TestUser;

/** Sends an input that refers to the data of `owner`. */
async function callRoute(routeName: string, token?: string, overrides = {}) {
  const { services, requestCode } = server;
  const input = await createSampleInput(routeName, { services, requestCode, userId: owner.userId });
  return server.injectRequest(
    routes.find(({ name }) => name === routeName) as Endpoint,
    { ...input, ...overrides },
    { token },
  );
}

beforeAll(async () => {
  owner = await server.signInUser();
  for (const routeName of [
    'POST /v1/sync/push',
    'POST /v1/billing/trial',
    'POST /v1/billing/purchases',
    'POST /v1/coach/messages',
    'POST /v1/providers/connect',
  ])
    expect((await callRoute(routeName, owner.token)).statusCode).toBe(200);
  await callRoute('POST /v1/coach/messages', owner.token, { text: 'my groin hurts' });
  await callRoute('POST /v1/sync/push', owner.token, {
    documents: [buildDocument('session', buildSession({ notes: 'groin strain' }))],
  });
});

describe('without a token', () => {
  it.each(routeNames.filter((name) => !(name in PUBLIC_ROUTE_STATUSES)))(
    '%s is refused',
    async (routeName) => {
      const response = await callRoute(routeName);
      expect([response.statusCode, response.json().code]).toEqual([401, 'invalid_token']);
    },
  );

  it.each(Object.entries(PUBLIC_ROUTE_STATUSES))('%s answers %i', async (routeName, expectedStatus) => {
    expect((await callRoute(routeName)).statusCode).toBe(expectedStatus);
  });
});

describe('with the token of another user', () => {
  async function callRouteAsOtherUser(routeName: string) {
    // The other user's documents are newer, so they would win a conflict.
    server.clock.now += 1;
    const { token } = await server.signInUser();
    await callRoute('POST /v1/billing/trial', token);
    const response = await callRoute(routeName, token);
    expect(response.body).not.toMatch(/invalid_input|internal_error/);
    return response;
  }

  it.each(routeNames)('%s returns no data of the owner', async (routeName) => {
    const { body } = await callRouteAsOtherUser(routeName);
    const ownerMarkers = [owner.userId, owner.email, 'groin', 'yearly', 'connectedAt'];
    expect(ownerMarkers.filter((marker) => body.includes(marker))).toEqual([]);
  });

  it.each(routeNames)('%s changes no row of the owner', async (routeName) => {
    const expectedRows = await server.findRowsContaining(owner.userId);
    await callRouteAsOtherUser(routeName);
    expect(await server.findRowsContaining(owner.userId)).toEqual(expectedRows);
  });
});
