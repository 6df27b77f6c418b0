import {
  deleteAccountEndpoint,
  entitlementEndpoint,
  exportAccountEndpoint,
  pushEndpoint,
  startTrialEndpoint,
} from '@tracker/core';
import { buildDocument, buildSession } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from './test-server';

const server = await createTestServer();

async function createUserWithData() {
  const user = await server.signInUser();
  await user.callEndpoint(startTrialEndpoint);
  await user.callEndpoint(pushEndpoint, { documents: [buildDocument('session', buildSession())] });
  return user;
}

describe('account deletion', () => {
  it.each(['userId', 'email'] as const)('leaves the %s in no table', async (field) => {
    const user = await createUserWithData();
    await user.callEndpoint(deleteAccountEndpoint);
    expect(await server.findTablesContaining(user[field])).toEqual([]);
  });

  it('keeps the rows of other users', async () => {
    const otherUser = await createUserWithData();
    await (await createUserWithData()).callEndpoint(deleteAccountEndpoint);
    expect(await server.findTablesContaining(otherUser.userId)).toContain('public.documents');
  });

  it('revokes the tokens of other devices', async () => {
    const phone = await server.signInUser();
    const tablet = await server.signInUser(phone.email);
    await phone.callEndpoint(deleteAccountEndpoint);
    expect((await tablet.callEndpoint(entitlementEndpoint)).status).toBe(401);
  });

  it('gives a returning address a new user id', async () => {
    const user = await server.signInUser();
    await user.callEndpoint(deleteAccountEndpoint);
    expect((await server.signInUser(user.email)).userId).not.toBe(user.userId);
  });
});

describe('account export', () => {
  it('holds only the rows of the requesting user', async () => {
    await createUserWithData();
    const user = await createUserWithData();
    const { body } = await user.callEndpoint(exportAccountEndpoint);
    expect(body.trials).toMatchObject([{ userId: user.userId }]);
  });
});
