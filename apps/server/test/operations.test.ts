import { requestCodeEndpoint, verifyCodeEndpoint } from '@tracker/core';
import { describe, expect, it } from 'vitest';
import { connectDatabase } from '../src/database/database';
import { healthEndpoint } from '../src/health/routes';
import { createEmail, createTestServer } from './test-server';

const server = await createTestServer();

async function closeDatabase() {
  server.services.database = connectDatabase(server.databaseUrl);
  await server.services.database.$client.end();
}

describe('health endpoint', () => {
  it('answers 200 while the database is reachable', async () => {
    expect((await server.callEndpoint(healthEndpoint)).status).toBe(200);
  });

  it('answers 503 without the database', async () => {
    await closeDatabase();
    expect((await server.callEndpoint(healthEndpoint)).status).toBe(503);
  });
});

describe('logs', () => {
  it('hold no session token', async () => {
    const user = await server.signInUser();
    await user.callEndpoint(healthEndpoint, { token: user.token });
    expect(server.logLines.join('')).not.toContain(user.token);
  });

  it('hold no parameter of a failed query', async () => {
    const email = createEmail();
    await closeDatabase();
    await server.callEndpoint(verifyCodeEndpoint, { email, code: '481907' });
    expect(server.logLines.findLast((line) => line.includes('Request failed'))).not.toContain(email);
  });
});

describe('requests', () => {
  it('refuses malformed JSON with a 400', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: requestCodeEndpoint.path,
      headers: { 'content-type': 'application/json' },
      body: '{',
    });
    expect(response.statusCode).toBe(400);
  });
});
