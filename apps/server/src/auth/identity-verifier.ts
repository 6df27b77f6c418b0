export interface Identity {
  subject: string;
  /** Null unless the identity provider verified the address. */
  email: string | null;
  nonce: string;
}

export interface IdentityVerifier {
  /** Returns null for an invalid token. Rejects when the identity provider is unreachable. */
  verifyIdentityToken(identityToken: string): Promise<Identity | null>;
  /** Returns the refresh token that `revokeRefreshToken` takes at account deletion. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
