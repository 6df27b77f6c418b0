import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@tracker/core';
import { buildProfile, NOW, TODAY } from '@tracker/core/test';
import { describe, expect, it, vi } from 'vitest';
import { buildCardioSession } from '../../../../packages/core/test/cardio-builders';
import { convertWorkout } from '../../../../packages/core/test/integration-builders';
import { createFakeHealthStore } from '../../dev/fakes/health-store';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { openAccountStorage } from '../../src/data/storage/account-storage';
import { openLocalStore } from '../../src/data/store/local-store';
import { HealthSync } from '../../src/features/integrations/health-sync';
import { WORKOUTS_PER_BATCH } from '../../src/features/integrations/import-health-workouts';
import { buildHealthRun } from '../health-builders';

const NIGHT = { origin: 'watch', state: 'staged', startedAt: NOW - 10 * HOUR_MS, endedAt: NOW - 3 * HOUR_MS };

function createDevice(workouts = []) {
  const clock = { getNow: () => NOW, getUtcOffsetMin: () => 0 };
  const store = openLocalStore(openAccountStorage(createMemoryStorage(), 'user'), randomUUID(), clock);
  const { documents } = store;
  documents.saveBody('profile', buildProfile());
  store.syncProgress.setState({ hasPulled: true });
  const healthStore = createFakeHealthStore();
  healthStore.controls.setState({ workouts, recoverySamples: { sleep: [NIGHT], restingHr: [], hrvMs: [] } });

  function finishSession(fields = {}) {
    const session = buildCardioSession({}, { startedAt: NOW, recordingDeviceId: store.deviceId, ...fields });
    documents.saveBody('session', session);
    return session;
  }

  return {
    store,
    documents,
    healthStore,
    finishSession,
    sync: new HealthSync(store, { healthStore, clock, createId: randomUUID }),
    listSessions: () => documents.getHistory().sessions,
  };
}

describe('import', () => {
  it('skips past workouts until the user asks for them', async () => {
    const { sync, listSessions } = createDevice([buildHealthRun(3), buildHealthRun(0)]);
    await sync.connectStore();
    expect(listSessions()).toMatchObject([{ sourceIds: ['appleHealth:run-0'] }]);
  });

  it('adds an old workout that reaches the store after the past import', async () => {
    const { sync, healthStore, listSessions } = createDevice();
    await sync.importPastWorkouts();
    healthStore.controls.setState({ workouts: [buildHealthRun(90)] });
    await sync.syncChanges();
    expect(listSessions()).toHaveLength(1);
  });

  it('counts a platform copy of a workout as already here', async () => {
    const { sync, documents, listSessions } = createDevice([buildHealthRun(3)]);
    documents.saveBody('session', convertWorkout({ ...buildHealthRun(3), sourceId: 'intervals:B' }));
    await sync.importPastWorkouts();
    expect(listSessions()).toMatchObject([{ sourceIds: ['intervals:B', 'appleHealth:run-3'] }]);
    expect(sync.status.getState().pastImport.result).toMatchObject({ addedSports: [], existingCount: 1 });
  });

  it('skips a workout whose session was deleted', async () => {
    const { sync, documents, listSessions } = createDevice([buildHealthRun(3)]);
    await sync.importPastWorkouts();
    documents.deleteDocuments('session', listSessions());
    await sync.importPastWorkouts();
    expect(listSessions()).toEqual([]);
  });

  it('continues an interrupted import at the next sync', async () => {
    const { sync, documents, listSessions } = createDevice(
      Array.from({ length: WORKOUTS_PER_BATCH + 1 }, (_, index) => buildHealthRun(index + 1)),
    );
    const unsubscribe = documents.subscribe(() => {
      throw new Error('No space left on device');
    });
    await sync.importPastWorkouts();
    expect(sync.status.getState().pastImport.phase).toBe('failed');
    unsubscribe();
    await sync.syncChanges();
    expect(listSessions()).toHaveLength(WORKOUTS_PER_BATCH + 1);
  });

  it('writes nothing after a disconnection during the import', async () => {
    const { sync, listSessions } = createDevice([buildHealthRun(3)]);
    sync.status.subscribe(({ pastImport }) => pastImport.phase === 'saving' && sync.disconnectStore());
    await sync.importPastWorkouts();
    expect(listSessions()).toEqual([]);
  });

  it('waits for the first complete pull', async () => {
    const { sync, store, listSessions } = createDevice([buildHealthRun(0)]);
    store.syncProgress.setState({ hasPulled: false });
    await sync.connectStore();
    expect(listSessions()).toEqual([]);
  });

  it('does not import past workouts before the first complete pull', async () => {
    const { sync, store, listSessions } = createDevice([buildHealthRun(3)]);
    store.syncProgress.setState({ hasPulled: false });
    await sync.importPastWorkouts();
    expect(listSessions()).toEqual([]);
  });

  it('reports the added workouts after a double tap', async () => {
    const { sync } = createDevice([buildHealthRun(3)]);
    await Promise.all([sync.importPastWorkouts(), sync.importPastWorkouts()]);
    expect(sync.status.getState().pastImport.result.addedSports).toEqual(['run']);
  });

  it('adds workouts when reading sleep fails', async () => {
    const { sync, healthStore, listSessions } = createDevice([buildHealthRun(0)]);
    vi.spyOn(healthStore, 'readRecoverySamples').mockRejectedValue(new Error('Authorization not determined'));
    await sync.connectStore();
    expect(listSessions()).toHaveLength(1);
  });

  it('stores last night as a readiness entry', async () => {
    const { sync, documents } = createDevice();
    await sync.connectStore();
    expect(documents.listBodies('readiness')).toMatchObject([
      { date: TODAY, source: 'appleHealth', sleepHours: 7 },
    ]);
  });

  it('writes no document when nothing changed', async () => {
    const { sync, documents } = createDevice([buildHealthRun(3)]);
    await sync.importPastWorkouts();
    const listener = vi.fn();
    documents.subscribe(listener);
    await sync.syncChanges();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('access', () => {
  it.each([
    [1, 0],
    [2, 1],
  ])('after %i denied requests opens the settings %i times', async (requestCount, expectedCount) => {
    const { sync, healthStore } = createDevice();
    healthStore.controls.setState({ access: 'denied' });
    const openSettings = vi.spyOn(healthStore, 'openSettings');
    await Promise.all(Array.from({ length: requestCount }, () => sync.connectStore()));
    expect(openSettings).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports access that is undetermined after a request as denied', async () => {
    const { sync, healthStore } = createDevice();
    await sync.connectStore();
    healthStore.controls.setState({ access: 'undetermined' });
    await sync.syncChanges();
    expect(sync.status.getState().access).toBe('denied');
  });
});

describe('export', () => {
  async function createConnectedDevice() {
    const device = createDevice();
    await device.sync.connectStore();
    return device;
  }

  it('writes a session once when the phone and the watch both finish it', async () => {
    const { sync, healthStore, finishSession } = await createConnectedDevice();
    finishSession();
    await Promise.all([sync.exportSessions(), sync.exportSessions()]);
    expect(healthStore.writes).toHaveLength(1);
  });

  it('leaves one workout, and imports none, after a retried write', async () => {
    const { sync, healthStore, finishSession } = await createConnectedDevice();
    const { writeWorkout } = healthStore;
    vi.spyOn(healthStore, 'writeWorkout').mockImplementationOnce(async (workout) => {
      await writeWorkout(workout);
      throw new Error('The acknowledgement was lost');
    });
    finishSession();
    await sync.exportSessions();
    await sync.exportSessions();
    await sync.importPastWorkouts();
    expect(healthStore.writes).toHaveLength(2);
    expect(healthStore.controls.getState().workouts).toHaveLength(1);
    expect(sync.status.getState().pastImport.result).toEqual({
      addedSports: [],
      existingCount: 0,
      deletedCount: 0,
    });
  });

  it.each([
    ['from another device', { recordingDeviceId: randomUUID() }],
    ['from an import', { source: 'health' }],
    ['from before the connection', { startedAt: NOW - DAY_MS }],
  ])('does not write a session %s', async (_title, fields) => {
    const { sync, healthStore, finishSession } = await createConnectedDevice();
    finishSession(fields);
    await sync.exportSessions();
    expect(healthStore.writes).toEqual([]);
  });

  it('keeps an edit that is made during the write', async () => {
    const { sync, healthStore, documents, finishSession } = await createConnectedDevice();
    const session = finishSession();
    vi.spyOn(healthStore, 'writeWorkout').mockImplementation(async () => {
      documents.saveBody('session', { ...session, notes: 'Windy' });
      return true;
    });
    await sync.exportSessions();
    expect(documents.getBody('session', session.id)).toMatchObject({ notes: 'Windy', healthExportedAt: NOW });
  });

  it('does not mark a session as exported without write access', async () => {
    const { sync, healthStore, documents, finishSession } = await createConnectedDevice();
    vi.spyOn(healthStore, 'writeWorkout').mockResolvedValue(false);
    const { id } = finishSession();
    await sync.exportSessions();
    expect(documents.getBody('session', id).healthExportedAt).toBeNull();
  });
});
