import { randomUUID } from 'node:crypto';
import { getAllSets, isLogged, summarizeSession } from '@tracker/core';
import { buildBlock, buildLiftSession, buildProfile, NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import {
  createMemoryStorage,
  type StorageContents,
  type WriteObserver,
} from '../../dev/fakes/memory-storage';
import { migrateStorage, openAccountStorage } from '../../src/data/storage/account-storage';
import { openLocalStore, type LocalStore } from '../../src/data/store/local-store';
import { Workout } from '../../src/features/logger/workout';

const DEVICE_ID = randomUUID();
const WORKOUT_ID = randomUUID();
const clock = { getNow: () => NOW, getUtcOffsetMin: () => 0 };

function openStore(contents: StorageContents, onWrite?: WriteObserver) {
  return openLocalStore(openAccountStorage(createMemoryStorage(contents, onWrite), 'user'), DEVICE_ID, clock);
}

/** Logs and finishes a workout, moves it to another month and deletes an older one. */
function runScenario(store: LocalStore, onSetLogged: (setId: string) => void) {
  const { documents } = store;
  const olderSession = buildLiftSession('deadlift', [{}]);
  documents.saveBody('profile', buildProfile());
  documents.saveBody('session', olderSession);
  const workout = new Workout(store, { clock, createId: randomUUID });
  const blocks = ['back-squat', 'bench-press'].map((id) =>
    buildBlock(id, [{ loggedAt: null }, { loggedAt: null }]),
  );
  workout.startSession({ id: WORKOUT_ID, blocks });
  for (const set of getAllSets({ blocks })) {
    workout.logSet(set.id);
    onSetLogged(set.id);
  }
  workout.finishSession();
  documents.saveBody('session', { ...documents.getBody('session', WORKOUT_ID)!, localDate: '2026-09-30' });
  documents.deleteDocuments('session', [olderSession]);
}

/** Runs the scenario on storage that fails from write `failingWrite` on, then restarts. */
function crashAndRestart(failingWrite: number) {
  const contents: StorageContents = new Map();
  const loggedSetIds: string[] = [];
  const storageError = new Error('The write failed');
  let writeCount = 0;
  try {
    const store = openStore(contents, () => {
      writeCount += 1;
      if (writeCount >= failingWrite) throw storageError;
    });
    runScenario(store, (setId) => loggedSetIds.push(setId));
  } catch (error) {
    if (error !== storageError) throw error;
  }
  return { store: openStore(contents), loggedSetIds, writeCount };
}

describe('after a failure at write N, for every N', () => {
  const restarts = Array.from({ length: crashAndRestart(Infinity).writeCount }, (_, index) =>
    crashAndRestart(index + 1),
  );

  it('no logged set is lost or duplicated', () => {
    for (const { store, loggedSetIds } of restarts) {
      const copies = [store.activeSession.getSession(), store.documents.getBody('session', WORKOUT_ID)];
      const storedSets = copies.flatMap((session) => (session ? getAllSets(session).filter(isLogged) : []));
      expect(storedSets.map(({ id }) => id)).toEqual(loggedSetIds);
    }
  });

  it('the summaries match the documents', () => {
    for (const {
      store: { documents },
    } of restarts) {
      expect(new Set(documents.getHistory().sessions)).toEqual(
        new Set(documents.listBodies('session').map(summarizeSession)),
      );
    }
  });

  it('every stored session is queued for sync', () => {
    for (const { store } of restarts) {
      expect(
        store.documents.listIds('session').filter((id) => store.queue.getSyncState(id) !== 'queued'),
      ).toEqual([]);
    }
  });
});

function startWorkout(store: LocalStore) {
  store.documents.saveBody('profile', buildProfile());
  const workout = new Workout(store, { clock, createId: randomUUID });
  const block = buildBlock('back-squat', [
    { id: 'first', loggedAt: null },
    { id: 'second', loggedAt: null },
  ]);
  workout.startSession({ id: WORKOUT_ID, blocks: [block] });
  workout.logSet('first');
  return workout;
}

describe('after Finish failed halfway', () => {
  it('a set logged afterwards survives a restart', () => {
    const contents: StorageContents = new Map();
    const store = openStore(contents, (_storeName, key) => {
      if (key.startsWith('headers/')) throw new Error('The write failed');
    });
    const workout = startWorkout(store);
    expect(() => workout.finishSession()).toThrow();
    workout.logSet('second');
    expect(getAllSets(openStore(contents).activeSession.getSession()!).filter(isLogged)).toHaveLength(2);
  });
});

describe('after storage recovery dropped any one value', () => {
  function restartWithoutEachValue(contents: StorageContents) {
    return [...contents].flatMap(([storeName, values]) =>
      [...values.keys()].map((key) => {
        const damagedContents = structuredClone(contents);
        damagedContents.get(storeName)!.delete(key);
        return openStore(damagedContents);
      }),
    );
  }

  it('the active workout is intact', () => {
    const contents: StorageContents = new Map();
    const store = openStore(contents);
    startWorkout(store);
    for (const { activeSession } of restartWithoutEachValue(contents))
      expect(activeSession.getSession()).toEqual(store.activeSession.getSession());
  });

  it('an unsent session is still queued', () => {
    const contents: StorageContents = new Map();
    startWorkout(openStore(contents)).finishSession();
    for (const { queue } of restartWithoutEachValue(contents))
      expect(queue.getSyncState(WORKOUT_ID)).toBe('queued');
  });
});

describe('after storage recovery emptied a store', () => {
  function restartWithout(storeName: 'sessions' | 'summaries') {
    const contents: StorageContents = new Map();
    const store = openStore(contents);
    store.documents.saveBody('session', buildLiftSession('deadlift', [{}]));
    store.syncProgress.setState({ cursor: 9 });
    store.storage[storeName].clearAll();
    return openStore(contents);
  }

  it('a lost summary is rebuilt', () => {
    expect(restartWithout('summaries').documents.getHistory().sessions).toHaveLength(1);
  });

  it('a lost session triggers a full pull', () => {
    expect(restartWithout('sessions').syncProgress.getState().cursor).toBe(0);
  });
});

describe('migrateStorage', () => {
  it('runs each new migration once, in order', () => {
    const { storage } = openStore(new Map());
    const versions: number[] = [];
    const migrations = [() => versions.push(2), () => versions.push(3)];
    migrateStorage(storage, migrations);
    migrateStorage(storage, migrations);
    expect(versions).toEqual([2, 3]);
  });

  it('refuses a store from a newer release', () => {
    const { storage } = openStore(new Map());
    migrateStorage(storage, [() => undefined]);
    expect(() => migrateStorage(storage, [])).toThrow('schemaVersion is 2');
  });
});
