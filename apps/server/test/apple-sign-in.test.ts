import { randomUUID } from 'node:crypto';
import { appleNonceEndpoint, appleSignInEndpoint, deleteAccountEndpoint } from '@tracker/core';
import { fastify } from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { afterAll, describe, expect, it } from 'vitest';
import { APPLE_ISSUER, createAppleIdentityVerifier } from '../src/auth/apple-identity-verifier';
import { createTestServer } from './test-server';

const BUNDLE_ID = 'com.example.tracker';
const appleKeys = await generateKeyPair('RS256');
const developerKeys = await generateKeyPair('ES256', { extractable: true });
const revokedTokens: (string | null)[] = [];

const apple = fastify();
apple.addContentTypeParser(
  'application/x-www-form-urlencoded',
  { parseAs: 'string' },
  async (_request: unknown, text: string) => {
    const form = new URLSearchParams(text);
    await jwtVerify(form.get('client_secret') ?? '', developerKeys.publicKey, {
      issuer: 'TEAM',
      subject: BUNDLE_ID,
      audience: APPLE_ISSUER,
    });
    return form;
  },
);
apple.get('/auth/keys', async () => ({
  keys: [{ ...(await exportJWK(appleKeys.publicKey)), kid: 'key-1' }],
}));
apple.post<{ Body: URLSearchParams }>('/auth/token', ({ body }) => ({
  refresh_token: `refresh-${body.get('code')}`,
}));
apple.post<{ Body: URLSearchParams }>('/auth/revoke', ({ body }) => revokedTokens.push(body.get('token')));
afterAll(() => apple.close());

const server = await createTestServer({
  identityVerifier: createAppleIdentityVerifier(
    {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_SIGN_IN_KEY_ID: 'KEY',
      APPLE_SIGN_IN_PRIVATE_KEY: await exportPKCS8(developerKeys.privateKey),
    },
    await apple.listen({ host: '127.0.0.1', port: 0 }),
  ),
});

async function createIdentityToken(claims: JWTPayload = {}, privateKey = appleKeys.privateKey) {
  const { body } = await server.callEndpoint(appleNonceEndpoint);
  return new SignJWT({
    iss: APPLE_ISSUER,
    aud: BUNDLE_ID,
    sub: randomUUID(),
    exp: Date.now() / 1000 + 60,
    nonce: body.nonce,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

function signInWithToken(identityToken: string, authorizationCode: string | null = null) {
  return server.callEndpoint(appleSignInEndpoint, { identityToken, authorizationCode });
}

describe('Sign in with Apple', () => {
  it('keys the account on the subject', async () => {
    const first = await signInWithToken(await createIdentityToken({ sub: 'subject-1' }));
    const second = await signInWithToken(await createIdentityToken({ sub: 'subject-1' }));
    expect(second).toMatchObject({ status: 200, body: { userId: first.body.userId } });
  });

  it.each([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'com.example.other' }],
    ['expiry', { exp: Date.now() / 1000 - 1 }],
    ['nonce', { nonce: 'never-issued' }],
  ])('refuses a token with the wrong %s', async (_claim, claims) => {
    const { body } = await signInWithToken(await createIdentityToken(claims));
    expect(body.code).toBe('invalid_identity_token');
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const { body } = await signInWithToken(await createIdentityToken({}, privateKey));
    expect(body.code).toBe('invalid_identity_token');
  });

  it('refuses a nonce that was already used', async () => {
    const identityToken = await createIdentityToken();
    await signInWithToken(identityToken);
    expect((await signInWithToken(identityToken)).body.code).toBe('invalid_identity_token');
  });

  it('joins the account with the same verified address', async () => {
    const { email, userId } = await server.signInUser();
    const { body } = await signInWithToken(await createIdentityToken({ email, email_verified: 'true' }));
    expect(body.userId).toBe(userId);
  });

  it('ignores an unverified address', async () => {
    const { email } = await server.signInUser();
    const { body } = await signInWithToken(await createIdentityToken({ email, email_verified: 'false' }));
    expect(body.email).toBeNull();
  });

  it('stores no refresh token in plain text', async () => {
    await signInWithToken(await createIdentityToken(), 'code-1');
    expect(await server.findTablesContaining('refresh-code-1')).toEqual([]);
  });

  it('revokes the refresh token at account deletion', async () => {
    const { body } = await signInWithToken(await createIdentityToken(), 'code-2');
    await server.callEndpoint(deleteAccountEndpoint, {}, { token: body.token });
    expect(revokedTokens).toEqual(['refresh-code-2']);
  });
});
