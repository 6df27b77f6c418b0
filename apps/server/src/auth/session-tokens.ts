import type { Credentials } from '@tracker/core';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { cachePreparedQuery } from '../database/prepared-query';
import { ApiError } from '../http/api-error';
import { createRandomToken, hashToken } from '../keyring';
import type { Services } from '../services';
import { sessionTokens } from './tables';
import type { User } from './users';

export function createInvalidTokenError(): ApiError {
  return new ApiError(401, 'invalid_token', 'authorization: the session token is missing or revoked');
}

function getTokenHash(request: FastifyRequest): string {
  return hashToken(/^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');
}

export async function issueSessionToken({ database, getNow }: Services, user: User): Promise<Credentials> {
  const token = createRandomToken();
  await database
    .insert(sessionTokens)
    .values({ tokenHash: hashToken(token), userId: user.id, createdAt: getNow() });
  return { token, userId: user.id, email: user.email };
}

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select({ userId: sessionTokens.userId })
    .from(sessionTokens)
    .where(eq(sessionTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('read_session_token'),
);

/** Returns the id of the user who owns the request's Bearer token. */
export async function authenticateRequest({ database }: Services, request: FastifyRequest): Promise<string> {
  const [session] = await getSessionQuery(database).execute({ tokenHash: getTokenHash(request) });
  if (!session) throw createInvalidTokenError();
  return session.userId;
}

export async function revokeSessionToken({ database }: Services, request: FastifyRequest): Promise<void> {
  await database.delete(sessionTokens).where(eq(sessionTokens.tokenHash, getTokenHash(request)));
}
