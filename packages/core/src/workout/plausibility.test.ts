import { describe, expect, it } from 'vitest';
import { getHeaviestSetKg, isUnusualLoad, parseSetDistance, parseWholeCount } from './plausibility';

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

describe('parseWholeCount', () => {
  it.each([
    ['1.5', 'Enter a whole number of minutes.'],
    ['601', 'The most you can log is 600 minutes.'],
  ])('refuses %s', (text, error) => {
    expect(parseWholeCount(text, 'minutes', 600)).toEqual({ error });
  });
});

describe('parseSetDistance', () => {
  it('accepts a decimal comma', () => {
    expect(parseSetDistance('12,5')).toEqual({ value: 12.5 });
  });
});
