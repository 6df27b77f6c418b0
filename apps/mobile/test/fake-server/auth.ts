import { randomUUID } from 'node:crypto';
import {
  appleNonceEndpoint,
  appleSignInEndpoint,
  deleteAccountEndpoint,
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
  type Credentials,
} from '@tracker/core';
import { ApiError } from '../../src/data/api-client';
import type { FakeServer } from './fake-server';

export const SIGN_IN_CODE = '481907';

export function addFakeAuth(server: FakeServer) {
  const userIdsByEmail = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();

  function issueCredentials(email: string): Credentials {
    const credentials = { email, token: randomUUID(), userId: userIdsByEmail.get(email) ?? randomUUID() };
    userIdsByEmail.set(email, credentials.userId);
    userIdsByToken.set(credentials.token, credentials.userId);
    return credentials;
  }

  function getUserId(token: string): string {
    const userId = userIdsByToken.get(token);
    if (!userId) throw new ApiError(401, 'invalid_token', 'The session token is revoked');
    return userId;
  }

  function revokeToken(_input: unknown, token: string) {
    userIdsByToken.delete(token);
    return {};
  }

  server.setHandler(requestCodeEndpoint, () => ({}));
  server.setHandler(verifyCodeEndpoint, ({ email, code }) => {
    if (code !== SIGN_IN_CODE) throw new ApiError(400, 'code_mismatch', 'code: does not match');
    return issueCredentials(email);
  });
  server.setHandler(appleNonceEndpoint, () => ({ nonce: 'nonce' }));
  server.setHandler(appleSignInEndpoint, () => issueCredentials('apple@example.com'));
  server.setHandler(signOutEndpoint, revokeToken);
  server.setHandler(deleteAccountEndpoint, revokeToken);
  return {
    issueCredentials,
    getUserId,
    revokeAllTokens: () => userIdsByToken.clear(),
    getTokenCount: () => userIdsByToken.size,
  };
}
