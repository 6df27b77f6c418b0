import { randomUUID } from 'node:crypto';
import { getAllSets } from '@tracker/core';
import { buildBlock, buildProfile, NOW } from '@tracker/core/test';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../dev/fakes/memory-storage';
import { openAccountStorage } from '../../src/data/storage/account-storage';
import { openLocalStore, type LocalStore } from '../../src/data/store/local-store';
import { Workout } from '../../src/features/logger/workout';

const clock = { getNow: () => NOW, getUtcOffsetMin: () => 0 };

describe('Workout in a generated session', () => {
  let store: LocalStore;
  let workout: Workout;

  const getSecondSet = () => getAllSets(store.activeSession.getSession()!)[1];

  beforeEach(() => {
    store = openLocalStore(openAccountStorage(createMemoryStorage(new Map()), 'user'), randomUUID(), clock);
    store.documents.saveBody('profile', buildProfile());
    workout = new Workout(store, { clock, createId: randomUUID });
    const sets = ['first', 'second'].map((id) => ({
      id,
      kg: 100,
      reps: 6,
      targetKg: 100,
      targetReps: 6,
      targetRpe: 8,
      loggedAt: null,
    }));
    workout.startSession({ dayType: 'medium', blocks: [buildBlock('back-squat', sets)] });
  });

  it('lowers the remaining sets after missed reps', () => {
    workout.logSet('first', { reps: 4 });
    expect(getSecondSet().kg).toBe(95);
  });

  it.each([{ rpe: 9.5 }, { reps: 4 }])('lowers the remaining sets after a correction to %o', (changes) => {
    workout.logSet('first');
    workout.updateSet('first', changes);
    expect(getSecondSet().kg).toBe(95);
  });

  it('keeps a chosen weight when the logged set is saved unchanged', () => {
    workout.logSet('first', { reps: 4 });
    workout.updateSet('second', { kg: 90 });
    workout.updateSet('first', { kg: 100, reps: 4, rpe: null });
    expect(getSecondSet().kg).toBe(90);
  });

  it('carries a heavier weight without changing the target', () => {
    workout.logSet('first', { kg: 105 });
    expect(getSecondSet()).toMatchObject({ kg: 105, targetKg: 100 });
  });
});
