import { randomInt } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@tracker/core';
import { and, eq, gt, lt, lte, max, not, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { signInCodes } from './tables';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_HOURLY_CODES_PER_EMAIL = 5;
export const MAX_HOURLY_CODES_PER_IP_ADDRESS = 60;

function hashCode({ keyring }: Services, email: string, code: string): string {
  return keyring.computeHmac(`${email}:${code}`);
}

async function storeCode({ database }: Services, row: typeof signInCodes.$inferInsert): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.createdAt, row.createdAt - HOUR_MS));
  const limits = [
    { name: 'email', column: signInCodes.email, value: row.email, maxCount: MAX_HOURLY_CODES_PER_EMAIL },
    {
      name: 'IP address',
      column: signInCodes.ipAddressHash,
      value: row.ipAddressHash,
      maxCount: MAX_HOURLY_CODES_PER_IP_ADDRESS,
    },
  ];
  await database.transaction(async (transaction) => {
    for (const { name, column, value, maxCount } of limits) {
      // The lock makes concurrent requests count each other's rows.
      await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${value}, 0))`);
      if ((await transaction.$count(signInCodes, eq(column, value))) >= maxCount) {
        throw new ApiError(429, 'too_many_codes', `The limit is ${maxCount} codes an hour per ${name}`);
      }
    }
    await transaction.insert(signInCodes).values(row);
  });
}

export async function sendSignInCode(
  services: Services,
  email: string,
  request: FastifyRequest,
): Promise<void> {
  const { database, keyring, mailer, getNow } = services;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashCode(services, email, code);
  await storeCode(services, {
    email,
    codeHash,
    ipAddressHash: keyring.computeHmac(request.ip),
    createdAt: getNow(),
  });
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Strength Tracker code`,
      text:
        `Your sign-in code is ${code}. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.\n\n` +
        'If you didn’t ask for it, you can ignore this email.',
    });
  } catch (error) {
    request.log.error({ err: error }, 'Sending a sign-in code failed');
    // An unsent code does not count toward the limits, unless someone has already tried to guess it.
    await database
      .delete(signInCodes)
      .where(
        and(
          eq(signInCodes.email, email),
          eq(signInCodes.codeHash, codeHash),
          eq(signInCodes.attemptCount, 0),
        ),
      );
    throw new ApiError(502, 'mail_failed', 'The mail server did not accept the message');
  }
}

/** Uses up the latest code of `email`, or throws when `code` does not match it. */
export async function consumeSignInCode(services: Services, email: string, code: string): Promise<void> {
  const { database, getNow } = services;
  const latestId = database
    .select({ id: max(signInCodes.id) })
    .from(signInCodes)
    .where(eq(signInCodes.email, email));
  // One statement counts and compares, so that concurrent guesses cannot exceed the limit.
  const [attempt] = await database
    .update(signInCodes)
    .set({
      attemptCount: sql`${signInCodes.attemptCount} + 1`,
      isUsed: eq(signInCodes.codeHash, hashCode(services, email, code)),
    })
    .where(
      and(
        eq(signInCodes.id, latestId),
        not(signInCodes.isUsed),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.createdAt, getNow() - SIGN_IN_CODE_LIFETIME_MIN * MINUTE_MS),
      ),
    )
    .returning({ isMatch: signInCodes.isUsed });
  if (!attempt) {
    throw new ApiError(
      400,
      'code_expired',
      `code: expired, already used or tried ${MAX_ATTEMPTS_PER_CODE} times`,
      'code',
    );
  }
  if (!attempt.isMatch) throw new ApiError(400, 'code_mismatch', 'code: does not match', 'code');
}
