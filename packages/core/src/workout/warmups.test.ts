import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildBlock } from '../../test/builders';
import { BUNDLED_CATALOG, roundDownToLoadable } from '../exercises';
import { DEFAULT_INVENTORIES } from '../plates';
import { convertToKg, getDisplayWeight, type WeightUnit } from '../units';
import { getBlockWarmups, getWarmupSets, replacePendingWarmups } from './warmups';

function buildContext(exerciseId = 'back-squat', unit: WeightUnit = 'kg') {
  return { exercise: BUNDLED_CATALOG.getExercise(exerciseId), unit, inventory: DEFAULT_INVENTORIES[unit] };
}

describe('getWarmupSets', () => {
  it('returns 40, 60 and 80 percent with decreasing reps', () => {
    expect(getWarmupSets(100, buildContext())).toEqual([
      { kg: 40, reps: 8 },
      { kg: 60, reps: 5 },
      { kg: 80, reps: 3 },
    ]);
  });

  it('rounds to pound plates', () => {
    const sets = getWarmupSets(convertToKg(185, 'lb'), buildContext('back-squat', 'lb'));
    expect(sets.map(({ kg }) => getDisplayWeight(kg, 'lb'))).toEqual([70, 110, 145]);
  });

  it('merges the steps that are lighter than the bar', () => {
    expect(getWarmupSets(30, buildContext()).map(({ kg }) => kg)).toEqual([20, 22.5]);
  });

  it('returns no set for an empty bar', () => {
    expect(getWarmupSets(20, buildContext())).toEqual([]);
  });

  it('returns no set for an assisted exercise', () => {
    expect(getWarmupSets(30, buildContext('assisted-dip'))).toEqual([]);
  });

  it('returns only loadable weights below the working weight', () => {
    const exerciseIds = fc.constantFrom('back-squat', 'dumbbell-curl', 'leg-press');
    const property = fc.property(fc.integer({ min: 0, max: 300 }), exerciseIds, (workingKg, exerciseId) => {
      const context = buildContext(exerciseId);
      return getWarmupSets(workingKg, context).every(
        ({ kg }) => kg < workingKg && roundDownToLoadable(kg, context) === kg,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('replacePendingWarmups', () => {
  it('keeps logged warm-ups and continues above them', () => {
    const block = buildBlock('back-squat', [
      { type: 'warmup', kg: 50 },
      { type: 'warmup', kg: 55, loggedAt: null },
      { kg: 100, loggedAt: null },
    ]);
    const { sets } = replacePendingWarmups(block, getBlockWarmups(block, buildContext()), randomUUID);
    expect(sets.map(({ kg }) => kg)).toEqual([50, 60, 80, 100]);
  });
});
