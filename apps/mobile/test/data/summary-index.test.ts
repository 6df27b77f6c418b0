import { randomUUID } from 'node:crypto';
import { addDays, type Session } from '@tracker/core';
import { buildBlock, buildHistory, buildLiftSession, buildSession, NOW, TODAY } from '@tracker/core/test';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { openAccountStorage } from '../../src/data/storage/account-storage';
import { openLocalStore } from '../../src/data/store/local-store';

function openStore(storage = openAccountStorage(createMemoryStorage(), 'user')) {
  return openLocalStore(storage, randomUUID(), { getNow: () => NOW, getUtcOffsetMin: () => 0 });
}

const setArbitrary = fc.record({
  kg: fc.constantFrom(0, 60, 102.5),
  reps: fc.nat(15),
  type: fc.constantFrom('normal', 'warmup', 'drop'),
  rpe: fc.constantFrom(null, 8),
  durationSec: fc.constantFrom(null, 60),
  loggedAt: fc.constantFrom(null, NOW),
});
const blockArbitrary = fc
  .tuple(fc.constantFrom('deadlift', 'plank'), fc.array(setArbitrary, { maxLength: 3 }))
  .map(([exerciseId, sets]) => buildBlock(exerciseId, sets));
const commandArbitrary = fc.record({
  action: fc.constantFrom('create', 'edit', 'delete', 'restart'),
  sessionIndex: fc.nat(),
  fields: fc.record({
    localDate: fc.nat(70).map((ageDays) => addDays(TODAY, -ageDays)),
    status: fc.constantFrom('completed', 'completed', 'active'),
    blocks: fc.array(blockArbitrary, { maxLength: 3 }),
  }),
});

describe('stored summaries', () => {
  it('equal a plain recomputation after any sequence of changes and restarts', () => {
    const property = fc.property(fc.array(commandArbitrary, { minLength: 10, maxLength: 30 }), (commands) => {
      let store = openStore();
      const expectedSessions = new Map<string, Session>();
      for (const { action, sessionIndex, fields } of commands) {
        const id = [...expectedSessions.keys()][sessionIndex % expectedSessions.size] ?? randomUUID();
        if (action === 'restart') {
          store = openStore(store.storage);
        } else if (action === 'delete') {
          store.documents.deleteDocuments('session', [{ id }]);
          expectedSessions.delete(id);
        } else {
          const session = buildSession(action === 'edit' ? { ...fields, id } : fields);
          store.documents.saveBody('session', session);
          expectedSessions.set(session.id, session);
        }
      }
      const expected = buildHistory(
        [...expectedSessions.values()].filter(({ status }) => status === 'completed'),
      );
      expect(store.documents.getHistory().sessions).toEqual(expected.sessions);
      expect(openStore(store.storage).documents.getHistory().sessions).toEqual(expected.sessions);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it.each(['headers/2026-10', 'blocks/2026-10'])('are rebuilt after the loss of %s', (key) => {
    const { documents, storage } = openStore();
    const session = buildLiftSession('deadlift', [{}]);
    documents.saveBody('session', session);
    expect(storage.summaries.getAllKeys()).toContain(key);
    storage.summaries.remove(key);
    expect(openStore(storage).documents.getHistory().sessions).toEqual(buildHistory([session]).sessions);
  });

  it('open without reading a session document', () => {
    const { documents, storage } = openStore();
    documents.saveBody('session', buildLiftSession('deadlift', [{}]));
    const getString = vi.spyOn(storage.sessions, 'getString');
    openStore(storage).documents.getHistory();
    expect(getString).not.toHaveBeenCalled();
  });
});

describe('a History', () => {
  it('stays the same instance when only a note changes', () => {
    const { documents } = openStore();
    const session = buildLiftSession('deadlift', [{}]);
    documents.saveBody('session', session);
    const history = documents.getHistory();
    documents.saveBody('session', { ...session, notes: 'Felt good' });
    expect(documents.getHistory()).toBe(history);
  });

  it('keeps the sets of a session that is deleted before they are first read', () => {
    const session = buildLiftSession('deadlift', [{ kg: 140, reps: 3 }]);
    const store = openStore();
    store.documents.saveBody('session', session);
    const { documents } = openStore(store.storage);
    const history = documents.getHistory();
    documents.deleteDocuments('session', [session]);
    expect(history.getPerformances('deadlift')[0]?.sets).toEqual([{ kg: 140, reps: 3 }]);
  });
});
