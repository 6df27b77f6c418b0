import { DAY_MS, pullEndpoint, pushEndpoint, type SyncDocument } from '@tracker/core';
import { buildDocument, buildLiftSession, buildSession, NOW } from '@tracker/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_CLOCK_SKEW_MS } from '../src/sync/push';
import { createTestServer, type TestUser } from './test-server';

const LOW_DEVICE_ID = '11111111-1111-4111-8111-111111111111';
const HIGH_DEVICE_ID = 'eeeeeeee-eeee-4eee-8eee-eeeeeeeeeeee';

const server = await createTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.signInUser();
});

const pushDocuments = (...documents: SyncDocument[]) => user.callEndpoint(pushEndpoint, { documents });
const pullPage = async (cursor = 0) => (await user.callEndpoint(pullEndpoint, { cursor })).body;
const buildDocuments = (count: number, notes = '') =>
  Array.from({ length: count }, () => buildDocument('session', buildSession({ notes })));

describe('push', () => {
  const document = buildDocument('session', buildSession(), { deviceId: LOW_DEVICE_ID });
  const tombstone = { ...document, isDeleted: true, body: { sourceIds: [] } };

  it('stores a document for the next pull', async () => {
    await pushDocuments(document);
    expect((await pullPage()).documents).toEqual([document]);
  });

  it('changes nothing when it is repeated', async () => {
    await pushDocuments(document);
    const { cursor } = await pullPage();
    await pushDocuments(document);
    expect((await pullPage(cursor)).documents).toEqual([]);
  });

  it.each([
    ['the newer edit', { ...document, updatedAt: NOW + 1 }],
    ['the greater device id in a tie', { ...document, deviceId: HIGH_DEVICE_ID }],
    ['an older tombstone', { ...tombstone, updatedAt: NOW - 1 }],
  ])('keeps %s and returns it', async (_name, winner) => {
    await pushDocuments(winner);
    const { body } = await pushDocuments(document);
    expect(body.results).toEqual([{ id: document.id, status: 'superseded', current: winner }]);
  });

  it('caps an updatedAt in the future', async () => {
    await pushDocuments({ ...document, updatedAt: NOW + DAY_MS });
    expect((await pullPage()).documents[0]?.updatedAt).toBe(NOW + MAX_CLOCK_SKEW_MS);
  });

  it('names the invalid field of a rejected document', async () => {
    const { body } = await pushDocuments(
      buildDocument('session', buildLiftSession('back-squat', [{ reps: -1 }])),
    );
    expect(body.results).toMatchObject([
      { status: 'rejected', error: expect.stringContaining('body.blocks.0.sets.0.reps') },
    ]);
  });

  it('stores the valid documents beside a rejected one', async () => {
    await pushDocuments({ ...buildDocument('session', buildSession()), body: null }, document);
    expect((await pullPage()).documents).toEqual([document]);
  });

  it('rejects a change of type', async () => {
    await pushDocuments(document);
    const { body } = await pushDocuments({ ...tombstone, type: 'exercise' });
    expect(body.results).toMatchObject([{ status: 'rejected' }]);
  });

  it('keeps any text in a note unchanged', async () => {
    const notes = `'); drop table documents; -- \u0000 \ud83d 💪`;
    await pushDocuments(...buildDocuments(1, notes));
    expect((await pullPage()).documents[0]?.body).toMatchObject({ notes });
  });

  it('cannot change the document of another user with the same id', async () => {
    await pushDocuments(document);
    const otherUser = await server.signInUser();
    await otherUser.callEndpoint(pushEndpoint, { documents: [tombstone] });
    expect((await pullPage()).documents).toEqual([document]);
  });
});

describe('pull', () => {
  it('returns no document of another user', async () => {
    await pushDocuments(...buildDocuments(1));
    const otherUser = await server.signInUser();
    expect((await otherUser.callEndpoint(pullEndpoint, { cursor: 0 })).body.documents).toEqual([]);
  });

  it('pages through concurrent pushes without a gap or a repeat', async () => {
    const batches = [buildDocuments(200), buildDocuments(200), buildDocuments(200)];
    await Promise.all(batches.map((batch) => pushDocuments(...batch)));

    const firstPage = await pullPage();
    const secondPage = await pullPage(firstPage.cursor);

    const pulledIds = [...firstPage.documents, ...secondPage.documents].map(({ id }) => id);
    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map(({ id }) => id)
        .sort(),
    );
  });

  it('ends a page of large documents early', async () => {
    await pushDocuments(...buildDocuments(200, 'x'.repeat(10_000)));
    expect((await pullPage()).hasMore).toBe(true);
  });
});
