import type { IdentityVerifier } from '../src/auth/identity-verifier';

/** Accepts the token `fake-apple:<nonce>`, always as the same user. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verifyIdentityToken(identityToken) {
    const nonce = /^fake-apple:(.+)$/.exec(identityToken)?.[1];
    return Promise.resolve(nonce ? { subject: 'fake-apple-user', email: 'apple@example.com', nonce } : null);
  },
  exchangeAuthorizationCode: (authorizationCode) => Promise.resolve(`refresh-${authorizationCode}`),
  revokeRefreshToken: () => Promise.resolve(),
};
