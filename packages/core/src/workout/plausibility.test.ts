import { describe, expect, it } from 'vitest';
import { getHeaviestSetKg, isUnusualLoad } from './plausibility';

describe('isUnusualLoad', () => {
  it.each([
    [375, 40, true],
    [80, 40, false],
    [24, 5, false],
    [25, 5, true],
  ])('for %d kg after %d kg returns %s', (kg, heaviestKg, expected) => {
    expect(isUnusualLoad(kg, heaviestKg)).toBe(expected);
  });
});

describe('getHeaviestSetKg', () => {
  it('ignores warm-ups', () => {
    expect(getHeaviestSetKg([{ kg: 20, reps: 8, type: 'warmup' }], null)).toBeNull();
  });
});
