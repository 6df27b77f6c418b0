import {
  authorizeProviderEndpoint,
  connectProviderEndpoint,
  deleteAccountEndpoint,
  disconnectProviderEndpoint,
  exportAccountEndpoint,
  PROVIDER_RETURN_URL,
  refreshProvidersEndpoint,
} from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { STATE_LIFETIME_MS } from '../../src/providers/authorization';
import { CALLBACK_PATH } from '../../src/providers/fitness-provider';
import { createResponse } from './loopback-server';
import { createProviderTestServer, getLink } from './provider-test-server';

const { server, remote, requestTicket, connectProvider, createLinkedUser } = await createProviderTestServer();

async function getRefusalCode(user, ticket: string) {
  return (await user.callEndpoint(connectProviderEndpoint, { ticket })).body.code;
}

describe('authorization', () => {
  it('links the user who started it', async () => {
    expect(await getLink(await createLinkedUser('oura'))).toMatchObject({
      connectedAt: NOW,
      isSyncing: true,
    });
  });

  it('links nobody until the app presents the ticket', async () => {
    const user = await server.signInUser();
    await requestTicket(user, 'oura');
    expect(await getLink(user)).toBeNull();
  });

  it('links neither user when another one presents the ticket', async () => {
    const [initiator, recipient] = [await server.signInUser(), await server.signInUser()];
    expect(await getRefusalCode(recipient, await requestTicket(initiator, 'oura'))).toBe('invalid_ticket');
    expect([await getLink(initiator), await getLink(recipient)]).toEqual([null, null]);
  });

  it('accepts a ticket once', async () => {
    const user = await server.signInUser();
    const ticket = await requestTicket(user, 'oura');
    await user.callEndpoint(connectProviderEndpoint, { ticket });
    expect(await getRefusalCode(user, ticket)).toBe('invalid_ticket');
  });

  it('refuses an expired ticket', async () => {
    const user = await server.signInUser();
    const ticket = await requestTicket(user, 'oura');
    server.clock.now += STATE_LIFETIME_MS;
    expect(await getRefusalCode(user, ticket)).toBe('invalid_ticket');
  });

  it('refuses a malformed ticket', async () => {
    expect(await getRefusalCode(await server.signInUser(), 'malformed')).toBe('invalid_ticket');
  });

  it('refuses a Strava consent without the write scope', async () => {
    const user = await server.signInUser();
    expect(await getRefusalCode(user, await requestTicket(user, 'strava', 'read'))).toBe('scope_missing');
  });

  it('reports an outage of the token endpoint', async () => {
    const user = await server.signInUser();
    remote.setHandler('POST /oauth/token', () => createResponse(503));
    expect(await getRefusalCode(user, await requestTicket(user, 'oura'))).toBe('provider_unavailable');
  });

  it('returns to the app without a ticket when the user declines', async () => {
    const response = await server.app.inject({
      url: CALLBACK_PATH,
      query: { state: 's1', error: 'access_denied' },
    });
    expect(response.headers.location).toBe(PROVIDER_RETURN_URL);
  });

  it('stores no token as plain text', async () => {
    await createLinkedUser('oura');
    expect(await server.findTablesContaining('provider-token')).toEqual([]);
  });
});

describe('a provider without credentials', () => {
  it('is not listed', async () => {
    server.services.providers = {};
    const user = await server.signInUser();
    expect((await user.callEndpoint(refreshProvidersEndpoint)).body.providers).toEqual([]);
  });

  it('cannot be authorized', async () => {
    server.services.providers = {};
    const user = await server.signInUser();
    expect((await user.callEndpoint(authorizeProviderEndpoint, { provider: 'oura' })).status).toBe(404);
  });
});

describe('disconnecting', () => {
  it('deletes the link when the provider is down', async () => {
    const user = await createLinkedUser('oura');
    remote.setHandler('GET /oauth/revoke', () => createResponse(503));
    await user.callEndpoint(disconnectProviderEndpoint, { provider: 'oura' });
    expect(await getLink(user)).toBeNull();
  });

  it('logs a failed revocation without the token', async () => {
    await (await createLinkedUser('oura')).callEndpoint(disconnectProviderEndpoint, { provider: 'oura' });
    expect(
      server.logLines.findLast((line) => line.includes('Revoking provider tokens failed')),
    ).not.toContain('provider-token');
  });

  it('keeps the other links', async () => {
    const user = await createLinkedUser('oura');
    await connectProvider(user, 'strava');
    const { body } = await user.callEndpoint(disconnectProviderEndpoint, { provider: 'oura' });
    expect(body.providers.filter(({ link }) => link)).toMatchObject([{ provider: 'strava' }]);
  });
});

describe('account', () => {
  it.each([
    ['strava', 'POST /oauth/revoke'],
    ['oura', 'GET /oauth/revoke'],
    ['intervals', 'DELETE /api/v1/disconnect-app'],
  ])('deletion revokes the %s tokens', async (provider, route) => {
    remote.setHandler(route, () => ({}));
    await (await createLinkedUser(provider)).callEndpoint(deleteAccountEndpoint);
    expect(remote.listRequests(route)).toHaveLength(1);
  });

  it('export lists links without tokens', async () => {
    const { body } = await (await createLinkedUser('strava')).callEndpoint(exportAccountEndpoint);
    expect(body.providerLinks).toMatchObject([{ provider: 'strava', link: { connectedAt: NOW } }]);
    expect(JSON.stringify(body.providerLinks)).not.toMatch(/token/i);
  });
});
