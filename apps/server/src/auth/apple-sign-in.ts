import { MINUTE_MS, type AppleCredential } from '@tracker/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../http/api-error';
import { createRandomToken, hashToken } from '../keyring';
import type { Services } from '../services';
import type { IdentityVerifier } from './identity-verifier';
import { appleNonces, users } from './tables';
import { upsertUserByIdentity, type User } from './users';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

function requireIdentityVerifier({ identityVerifier }: Services): IdentityVerifier {
  if (!identityVerifier) throw new ApiError(404, 'apple_unavailable', 'Sign in with Apple is not configured');
  return identityVerifier;
}

export async function issueNonce(services: Services): Promise<string> {
  requireIdentityVerifier(services);
  const { database, getNow } = services;
  const nonce = createRandomToken();
  await database.delete(appleNonces).where(lte(appleNonces.expiresAt, getNow()));
  await database
    .insert(appleNonces)
    .values({ nonceHash: hashToken(nonce), expiresAt: getNow() + NONCE_LIFETIME_MS });
  return nonce;
}

async function consumeNonce({ database, getNow }: Services, nonce: string): Promise<boolean> {
  const { rowCount } = await database
    .delete(appleNonces)
    .where(and(eq(appleNonces.nonceHash, hashToken(nonce)), gt(appleNonces.expiresAt, getNow())));
  return rowCount === 1;
}

export async function signInWithApple(
  services: Services,
  credential: AppleCredential,
  logger: FastifyBaseLogger,
): Promise<User> {
  const verifier = requireIdentityVerifier(services);
  const identity = await verifier.verifyIdentityToken(credential.identityToken);
  if (!identity || !(await consumeNonce(services, identity.nonce))) {
    throw new ApiError(
      400,
      'invalid_identity_token',
      'identityToken: invalid, expired or already used',
      'identityToken',
    );
  }
  const user = await upsertUserByIdentity(services, identity);
  if (credential.authorizationCode === null) return user;
  try {
    const refreshToken = await verifier.exchangeAuthorizationCode(credential.authorizationCode);
    const encryptedAppleRefreshToken = await services.keyring.encryptText(refreshToken);
    await services.database.update(users).set({ encryptedAppleRefreshToken }).where(eq(users.id, user.id));
  } catch (error) {
    // Only account deletion needs the refresh token, so sign-in proceeds without it.
    logger.warn({ err: error }, 'Exchanging the Apple authorization code failed');
  }
  return user;
}

export async function revokeAppleAccess(
  { database, keyring, identityVerifier }: Services,
  userId: string,
): Promise<void> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user?.encryptedAppleRefreshToken) return;
  await identityVerifier?.revokeRefreshToken(await keyring.decryptText(user.encryptedAppleRefreshToken));
}
