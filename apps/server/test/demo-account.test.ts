import { entitlementEndpoint, rankingEndpoint } from '@tracker/core';
import { TODAY } from '@tracker/core/test';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { generateDemoDocuments } from '../dev/demo/demo-documents';
import { isDemoEmail, seedDemoAccount } from '../dev/demo/seed-demo-account';
import { documents } from '../src/sync/tables';
import { createTestServer } from './test-server';

const server = await createTestServer();
await seedDemoAccount(server.services, 'demo@example.com');
const demoUser = await server.signInUser('demo@example.com');

function countDocuments() {
  return server.services.database.$count(documents, eq(documents.userId, demoUser.userId));
}

describe('the demo account', () => {
  it('has a running trial', async () => {
    expect((await demoUser.callEndpoint(entitlementEndpoint)).body.aiEntitled).toBe(true);
  });

  it('is in a cohort large enough to rank', async () => {
    expect((await demoUser.callEndpoint(rankingEndpoint)).body.status).toBe('ranked');
  });

  it('is filled only once', async () => {
    const documentCount = await countDocuments();
    await seedDemoAccount(server.services, demoUser.email);
    expect(await countDocuments()).toBe(documentCount);
  });

  it('has sessions from six months ago up to yesterday', () => {
    const dates = generateDemoDocuments(TODAY, 0)
      .filter(({ type }) => type === 'session')
      .map(({ body }) => body.localDate);
    expect([dates[0], dates.at(-1)]).toEqual(['2026-04-24', '2026-10-21']);
  });
});

describe('isDemoEmail', () => {
  it.each(['demo@example.com', 'demo+second@example.com'])('accepts %s', (email) => {
    expect(isDemoEmail(email)).toBe(true);
  });

  it.each(['alex@example.com', 'mydemo@example.com', 'demo@example.com.au'])('rejects %s', (email) => {
    expect(isDemoEmail(email)).toBe(false);
  });
});
