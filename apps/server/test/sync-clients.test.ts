import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tracker/core';
import { buildLiftSession, buildProfile, buildSession } from '@tracker/core/test';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../mobile/dev/fakes/memory-storage';
import { createApiClient } from '../../mobile/src/data/api-client';
import { openAccountStorage } from '../../mobile/src/data/storage/account-storage';
import { openLocalStore } from '../../mobile/src/data/store/local-store';
import { syncDocuments } from '../../mobile/src/data/sync/sync-documents';
import { saveAbandonedSession } from '../../mobile/src/features/sync/unfinished-sessions';
import { systemClock } from '../../mobile/src/platform/clock';
import { pullDocuments } from '../src/sync/pull';
import { createTestServer } from './test-server';

const server = await createTestServer();
const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

const FAULTS = ['none', 'lostRequest', 'lostPushResponse', 'lostPullResponse', 'repeatedRequest'] as const;
type Fault = (typeof FAULTS)[number];

class NetworkFault extends Error {}

/** The app's store and sync client, connected to the real server over loopback. */
function createDevice(token: string, clockSkewMs = 0) {
  const clock = { getNow: () => server.clock.now + clockSkewMs, getUtcOffsetMin: () => 0 };
  const store = openLocalStore(openAccountStorage(createMemoryStorage(), 'user'), randomUUID(), clock);

  async function syncDevice(fault: Fault = 'none', onResponse?: () => void) {
    const api = createApiClient({ apiUrl, fetch, token });
    const callEndpoint: typeof api.callEndpoint = async (endpoint, input) => {
      if (fault === 'lostRequest') throw new NetworkFault();
      if (fault === 'repeatedRequest') await api.callEndpoint(endpoint, input);
      const output = await api.callEndpoint(endpoint, input);
      if (fault === (endpoint.method === 'POST' ? 'lostPushResponse' : 'lostPullResponse'))
        throw new NetworkFault();
      if (endpoint.method === 'POST') onResponse?.();
      return output;
    };
    await syncDocuments({ store, api: { callEndpoint }, clock }).catch((error: unknown) => {
      if (!(error instanceof NetworkFault)) throw error;
    });
  }

  return { ...store, syncDevice };
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom('create', 'edit', 'edit', 'delete', 'sync', 'sync', 'sync'),
  sessionIndex: fc.nat(2),
  fault: fc.oneof(fc.constant<Fault>('none'), fc.constantFrom(...FAULTS)),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});
const skewsArbitrary = fc.array(fc.constantFrom(0, 5000, -DAY_MS, 400 * DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

describe('sync clients', () => {
  it(
    'converge under lost responses, retries, clock skew, edits and deletes',
    { timeout: 180_000 },
    async () => {
      const property = fc.asyncProperty(
        skewsArbitrary,
        fc.array(stepArbitrary, { minLength: 25, maxLength: 50 }),
        async (skews, steps) => {
          const { token, userId } = await server.signInUser();
          const devices = skews.map((skew) => createDevice(token, skew));
          const expectedIds = new Set<string>();

          for (const [
            stepIndex,
            { deviceIndex, action, sessionIndex, fault, elapsedMs },
          ] of steps.entries()) {
            server.clock.now += elapsedMs;
            const { documents, syncDevice } = devices[deviceIndex]!;
            const id = documents.getHistory().sessions[sessionIndex]?.id;
            if (action === 'sync') {
              await syncDevice(fault);
            } else if (action === 'create' || id === undefined) {
              const session = buildSession({ startedAt: stepIndex * DAY_MS });
              documents.saveBody('session', session);
              expectedIds.add(session.id);
            } else if (action === 'edit') {
              documents.saveBody('session', {
                ...documents.getBody('session', id)!,
                title: `Edit ${stepIndex}`,
              });
            } else {
              documents.deleteDocuments('session', [{ id }]);
              expectedIds.delete(id);
            }
          }
          for (const device of [...devices, ...devices]) await device.syncDevice();

          const { documents: serverDocuments } = await pullDocuments(server.services, userId, 0);
          for (const { documents } of devices) {
            expect(serverDocuments.map(({ type, id }) => documents.readDocument(type, id))).toEqual(
              serverDocuments,
            );
            expect(new Set(documents.getHistory().sessions.map(({ id }) => id))).toEqual(expectedIds);
          }
        },
      );
      await fc.assert(property, { seed: 20_270_109, numRuns: 20 });
    },
  );

  it('keep an edit queued when it is made during a push', async () => {
    const device = createDevice((await server.signInUser()).token);
    const session = buildSession();
    device.documents.saveBody('session', session);
    await device.syncDevice('none', () =>
      device.documents.saveBody('session', { ...session, title: 'Edited' }),
    );
    expect(device.queue.getSyncState(session.id)).toBe('queued');
  });

  it('let the later edit win although its device clock is a day behind', async () => {
    const { token } = await server.signInUser();
    const devices = [createDevice(token), createDevice(token, -DAY_MS)];
    const session = buildSession();
    for (const device of devices) await device.syncDevice();

    for (const [index, device] of devices.entries()) {
      server.clock.now += 1000;
      device.documents.saveBody('session', { ...session, title: `Device ${index}` });
    }
    for (const device of [...devices, ...devices]) await device.syncDevice();

    expect(devices[0]?.documents.getBody('session', session.id)?.title).toBe('Device 1');
  });

  it('send the other documents of a request that the server refuses as a whole', async () => {
    const device = createDevice((await server.signInUser()).token);
    const sessions = [buildSession(), buildSession({ id: 'invalid id' }), buildSession()];
    device.documents.saveBodies('session', sessions);
    await device.syncDevice();
    expect(sessions.map(({ id }) => device.queue.getSyncState(id))).toEqual(['synced', 'failed', 'synced']);
  });

  it('keep the sets logged offline when another device saved the workout as abandoned', async () => {
    const { token } = await server.signInUser();
    const [phone, tablet] = [createDevice(token), createDevice(token)];
    const session = buildLiftSession('back-squat', [{}, {}]);
    const activeSession = {
      ...buildLiftSession('back-squat', [{}]),
      id: session.id,
      status: 'active' as const,
    };
    phone.activeSession.saveSession(activeSession);
    for (const device of [phone, tablet]) await device.syncDevice();

    server.clock.now += 1000;
    phone.activeSession.finishSession(session);
    server.clock.now += DAY_MS;
    saveAbandonedSession(tablet.documents, activeSession, server.clock.now);
    for (const device of [tablet, phone, tablet]) await device.syncDevice();

    expect(tablet.documents.getBody('session', session.id)).toEqual(session);
  });

  it('send a backlog larger than one request, past a rejected document', async () => {
    const { token } = await server.signInUser();
    const [phone, tablet] = [createDevice(token), createDevice(token)];
    phone.documents.saveBody('session', buildLiftSession('back-squat', [{ reps: -1 }]));
    phone.documents.saveBodies(
      'session',
      Array.from({ length: 600 }, () => buildSession({ notes: 'x'.repeat(10_000) })),
    );

    await phone.syncDevice();
    await tablet.syncDevice();

    expect(tablet.documents.getHistory().sessions).toHaveLength(600);
  });

  it('pull everything again after storage recovery dropped the profile', async () => {
    const { storage, deviceId, documents, syncDevice } = createDevice((await server.signInUser()).token);
    documents.saveBody('profile', buildProfile());
    await syncDevice();

    storage.documents.remove('profile/profile');

    expect(openLocalStore(storage, deviceId, systemClock).syncProgress.getState().cursor).toBe(0);
  });
});
