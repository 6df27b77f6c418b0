import { emailSchema } from '@tracker/core';
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import ky from 'ky';
import { z } from 'zod';
import { privateKeySchema } from '../config';
import type { IdentityVerifier } from './identity-verifier';

export const APPLE_ISSUER = 'https://appleid.apple.com';

/** jose's codes for a key set that could not be fetched; its other codes describe the token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
});

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: emailSchema.optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createAppleIdentityVerifier(
  config: z.infer<typeof appleConfigSchema>,
  baseUrl = APPLE_ISSUER,
): IdentityVerifier {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({
      iss: config.APPLE_TEAM_ID,
      sub: config.APPLE_BUNDLE_ID,
      aud: APPLE_ISSUER,
    })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.APPLE_SIGN_IN_PRIVATE_KEY, 'ES256'));
    const body = new URLSearchParams({
      client_id: config.APPLE_BUNDLE_ID,
      client_secret: clientSecret,
      ...fields,
    });
    return ky.post(new URL(path, baseUrl), { body });
  }

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: config.APPLE_BUNDLE_ID,
          requiredClaims: ['exp', 'sub', 'nonce'],
        });
        const claims = claimsSchema.parse(payload);
        return {
          subject: claims.sub,
          nonce: claims.nonce,
          email: claims.email_verified ? (claims.email ?? null) : null,
        };
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) return null;
        throw error;
      }
    },
    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
