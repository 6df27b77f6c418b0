import { describe, expect, it } from 'vitest';
import { describeCohort, formatPercentile, getCohortPercentile } from './ranking';

describe('getCohortPercentile', () => {
  it.each([
    ['counts half of the equal scores', { lowerCount: 30, equalCount: 10, memberCount: 50 }, 70],
    ['is at least 1', { lowerCount: 0, equalCount: 1, memberCount: 1000 }, 1],
    ['is at most 99', { lowerCount: 999, equalCount: 1, memberCount: 1000 }, 99],
  ])('%s', (_name, counts, expected) => {
    expect(getCohortPercentile(counts)).toBe(expected);
  });
});

describe('describeCohort', () => {
  it.each([
    ['kg', 'Men 30–39 · 80–89 kg'],
    ['lb', 'Men 30–39 · 176–198 lb'],
  ] as const)('gives the bands in %s', (unit, expected) => {
    expect(describeCohort({ sex: 'male', ageBand: 3, weightBand: 8 }, unit)).toBe(expected);
  });
});

describe('formatPercentile', () => {
  it.each(['1st', '2nd', '3rd', '11th', '12th', '13th', '50th', '76th', '91st'])('returns %s', (expected) => {
    expect(formatPercentile(parseInt(expected, 10))).toBe(expected);
  });
});
