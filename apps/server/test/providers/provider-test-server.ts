import { randomUUID } from 'node:crypto';
import {
  authorizeProviderEndpoint,
  connectProviderEndpoint,
  pullEndpoint,
  pushEndpoint,
  refreshProvidersEndpoint,
  type ProviderId,
  type Session,
} from '@tracker/core';
import { buildDocument, buildProfile } from '@tracker/core/test';
import { beforeEach } from 'vitest';
import { createConfiguredProviders } from '../../src/providers/adapters/configured-providers';
import { CALLBACK_PATH } from '../../src/providers/fitness-provider';
import type { LinkJobHandlers } from '../../src/providers/link-jobs';
import { startSyncWorkers } from '../../src/providers/sync-link';
import { providerLinks, providerRateLimits } from '../../src/providers/tables';
import { createTestServer, type TestUser } from '../test-server';
import { createResponse, readForm, readQuery, startLoopbackServer } from './loopback-server';
import {
  buildOuraPage,
  buildStravaUpload,
  INTERVALS_ACTIVITIES_ROUTE,
  STRAVA_UPLOAD_ROUTE,
} from './provider-records';

/** A queue that runs its jobs only when a test calls `runDueJobs`. */
function createManualJobs() {
  const linkIds = new Set<string>();
  let handlers: LinkJobHandlers;
  return {
    startWorkers: async (nextHandlers: LinkJobHandlers) => void (handlers = nextHandlers),
    stopWorkers: async () => linkIds.clear(),
    enqueueJobs: async (ids: readonly string[]) => ids.forEach((id) => linkIds.add(id)),
    deleteJob: async (id: string) => void linkIds.delete(id),
    async runDueJobs() {
      await handlers.enqueueDueLinks();
      for (const id of linkIds) await handlers.syncLink(id);
      linkIds.clear();
    },
  };
}

/** The real app and adapters, with providers on loopback that have no records and accept a refresh token once. */
export async function createProviderTestServer() {
  const remote = await startLoopbackServer();
  const linkJobs = createManualJobs();
  const server = await createTestServer({
    providers: createConfiguredProviders(remote.environment),
    linkJobs,
  });
  await startSyncWorkers(server.services, server.app.log);
  const refreshTokens = new Set<string>();

  async function issueTokens(request: Request) {
    const form = await readForm(request);
    if (form.grant_type === 'refresh_token' && !refreshTokens.delete(form.refresh_token))
      return createResponse(400, { error: 'invalid_grant' });
    const refreshToken = `provider-token-${randomUUID()}`;
    refreshTokens.add(refreshToken);
    return {
      access_token: `provider-token-${randomUUID()}`,
      refresh_token: refreshToken,
      expires_in: 21_600,
    };
  }

  beforeEach(async () => {
    await server.services.database.delete(providerLinks);
    await server.services.database.delete(providerRateLimits);
    remote.setHandler('POST /oauth/token', issueTokens);
    remote.setHandler('POST /api/oauth/token', () => ({ access_token: 'provider-token' }));
    remote.setHandler(STRAVA_UPLOAD_ROUTE, () => buildStravaUpload({ activity_id: 101 }));
    remote.setHandler(INTERVALS_ACTIVITIES_ROUTE, () => []);
    remote.setHandler('GET /api/v1/athlete/0/wellness', () => []);
    for (const collection of ['sleep', 'workout', 'daily_readiness'])
      remote.setHandler(`GET /v2/usercollection/${collection}`, () => buildOuraPage());
  });

  /** Starts an authorization as `user`, consents to it, and returns the ticket that the browser hands to the app. */
  async function requestTicket(user: TestUser, provider: ProviderId, scope = 'read,activity:write') {
    const { body } = await user.callEndpoint(authorizeProviderEndpoint, { provider });
    const response = await server.app.inject({
      url: CALLBACK_PATH,
      query: { state: readQuery(body.url).state, code: 'consent-code', scope },
    });
    return readQuery(response.headers.location).ticket;
  }

  async function connectProvider(user: TestUser, provider: ProviderId) {
    await user.callEndpoint(connectProviderEndpoint, { ticket: await requestTicket(user, provider) });
  }

  async function createLinkedUser(provider: ProviderId) {
    const user = await server.signInUser();
    await user.callEndpoint(pushEndpoint, { documents: [buildDocument('profile', buildProfile())] });
    await connectProvider(user, provider);
    return user;
  }

  async function runJobs({ afterMs = 0 } = {}) {
    server.clock.now += afterMs;
    await linkJobs.runDueJobs();
  }

  return { server, remote, refreshTokens, requestTicket, connectProvider, createLinkedUser, runJobs };
}

export async function getLink(user: TestUser) {
  const { body } = await user.callEndpoint(refreshProvidersEndpoint);
  return body.providers.find(({ link }) => link)?.link ?? null;
}

export async function pullBodies(user: TestUser, type: string) {
  const { body } = await user.callEndpoint(pullEndpoint, { cursor: 0 });
  return body.documents
    .filter((document) => document.type === type && !document.isDeleted)
    .map((document) => document.body);
}

export function pushSession(user: TestUser, session: Session, fields = {}) {
  return user.callEndpoint(pushEndpoint, { documents: [buildDocument('session', session, fields)] });
}
