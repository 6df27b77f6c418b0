import {
  entitlementEndpoint,
  HOUR_MS,
  MINUTE_MS,
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@tracker/core';
import { describe, expect, it } from 'vitest';
import { MAX_HOURLY_CODES_PER_IP_ADDRESS } from '../src/auth/sign-in-codes';
import { signInCodes } from '../src/auth/tables';
import { createEmail, createTestServer } from './test-server';

const server = await createTestServer();

const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const verifyCode = (email: string, code: string) => server.callEndpoint(verifyCodeEndpoint, { email, code });
const runConcurrently = <T>(count: number, run: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, run));

async function startSignIn() {
  const email = createEmail();
  return { email, code: await server.requestCode(email) };
}

describe('sign-in codes', () => {
  it('signs in to one account whatever the case and outer spaces of the address', async () => {
    const { userId } = await server.signInUser('alex@example.com');
    await server.callEndpoint(requestCodeEndpoint, { email: '  Alex@Example.COM ' });

    const { body } = await verifyCode(
      'ALEX@example.com ',
      server.mailer.getLatestCode('alex@example.com') ?? '',
    );

    expect(body.userId).toBe(userId);
  });

  it('names the field of an invalid address', async () => {
    const response = await server.callEndpoint(requestCodeEndpoint, { email: 'alex' });
    expect(response).toMatchObject({ status: 400, body: { field: 'email' } });
  });

  it('accepts a code once, even when it is sent concurrently', async () => {
    const { email, code } = await startSignIn();
    const responses = await runConcurrently(4, () => verifyCode(email, code));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const { email, code } = await startSignIn();
    server.clock.now += ageMs;
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong guesses with %i', async (guessCount, expectedStatus) => {
    const { email, code } = await startSignIn();
    await runConcurrently(guessCount, () => verifyCode(email, getWrongCode(code)));
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('compares only 5 of 30 concurrent guesses', async () => {
    const { email, code } = await startSignIn();
    const responses = await runConcurrently(30, () => verifyCode(email, getWrongCode(code)));
    expect(responses.filter(({ body }) => body.code === 'code_mismatch')).toHaveLength(5);
  });

  it('sends only 5 of 12 concurrent codes for one address', async () => {
    const email = createEmail();
    const responses = await runConcurrently(12, () => server.callEndpoint(requestCodeEndpoint, { email }));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(5);
  });

  it('sends codes again after an hour', async () => {
    const email = createEmail();
    await runConcurrently(5, () => server.requestCode(email));
    server.clock.now += HOUR_MS;
    expect((await server.callEndpoint(requestCodeEndpoint, { email })).status).toBe(200);
  });

  it('limits the codes of one IP address', async () => {
    const responses = await runConcurrently(MAX_HOURLY_CODES_PER_IP_ADDRESS + 1, () =>
      server.callEndpoint(requestCodeEndpoint, { email: createEmail() }, { ipAddress: '127.0.0.9' }),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  it('keeps the previous code valid when the next mail fails', async () => {
    const { email, code } = await startSignIn();
    server.services.mailer = { sendMail: () => Promise.reject(new Error('SMTP is down')) };
    await server.callEndpoint(requestCodeEndpoint, { email });
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('stores no code in plain text', async () => {
    const { code } = await startSignIn();
    const rows = await server.services.database.select().from(signInCodes);
    expect(rows.flatMap((row) => Object.values(row))).not.toContain(code);
  });
});

describe('session tokens', () => {
  it('are not stored in plain text', async () => {
    const { token } = await server.signInUser();
    expect(await server.findTablesContaining(token)).toEqual([]);
  });

  it('are refused after sign-out', async () => {
    const user = await server.signInUser();
    await user.callEndpoint(signOutEndpoint);
    expect((await user.callEndpoint(entitlementEndpoint)).status).toBe(401);
  });

  it('stay valid when another device signs out', async () => {
    const phone = await server.signInUser();
    const tablet = await server.signInUser(phone.email);
    await tablet.callEndpoint(signOutEndpoint);
    expect((await phone.callEndpoint(entitlementEndpoint)).status).toBe(200);
  });
});
