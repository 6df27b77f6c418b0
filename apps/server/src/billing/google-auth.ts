import { MINUTE_MS, SECOND_MS } from '@tracker/core';
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import ky from 'ky';
import { z } from 'zod';
import { privateKeySchema } from '../config';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export const googlePlayConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
  /** The service account and the audience of the Pub/Sub push subscription. */
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
});
export type GooglePlayConfig = z.infer<typeof googlePlayConfigSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that returns the service account's access token, cached until a minute before it expires. */
export function createAccessTokenProvider(config: GooglePlayConfig, tokenUrl: string): () => Promise<string> {
  let cachedToken = { value: '', refreshAt: 0 };
  return async () => {
    if (Date.now() < cachedToken.refreshAt) return cachedToken.value;
    const assertion = await new SignJWT({
      iss: config.GOOGLE_PLAY_CLIENT_EMAIL,
      aud: tokenUrl,
      scope: PUBLISHER_SCOPE,
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.GOOGLE_PLAY_PRIVATE_KEY, 'RS256'));
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = tokenResponseSchema.parse(await ky.post(tokenUrl, { body }).json());
    cachedToken = {
      value: response.access_token,
      refreshAt: Date.now() + response.expires_in * SECOND_MS - MINUTE_MS,
    };
    return cachedToken.value;
  };
}

/** Returns a function that checks the `Authorization` header of a Pub/Sub push. Pub/Sub retries a refused push. */
export function createPushAuthenticator(
  config: GooglePlayConfig,
  keySetUrl: string,
): (authorization: string | undefined) => Promise<boolean> {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  return async (authorization = '') => {
    try {
      const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ''), keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: config.GOOGLE_PLAY_PUSH_AUDIENCE,
        requiredClaims: ['exp'],
      });
      // Any Google account can obtain a token for any audience, so the address identifies the sender.
      return payload.email === config.GOOGLE_PLAY_PUSH_EMAIL && payload.email_verified === true;
    } catch (error) {
      if (error instanceof errors.JOSEError) return false;
      throw error;
    }
  };
}
