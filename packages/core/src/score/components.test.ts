import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sum } from '../math';
import {
  describeScoreBasis,
  EMPTY_COMPONENT_VALUES,
  getPointChange,
  getScoreTotal,
  SCORE_COMPONENTS,
} from './components';

const PARTIAL_VALUES = { ...EMPTY_COMPONENT_VALUES, activity: 80, strength: 50 };
const COMPLETE_VALUES = { activity: 88, aerobic: 68, strength: 74, recovery: 76, wellness: 82 };

describe('getScoreTotal', () => {
  it('returns 285 for activity 80 and strength 50', () => {
    expect(getScoreTotal(PARTIAL_VALUES)).toBe(285);
  });

  it('weights the components 20, 25, 25, 15 and 15 percent', () => {
    expect(getScoreTotal(COMPLETE_VALUES)).toBe(768);
  });
});

describe('describeScoreBasis', () => {
  it('counts the components with a value', () => {
    expect(describeScoreBasis(PARTIAL_VALUES)).toBe('Based on 2 of 5');
  });

  it('returns null when none is missing', () => {
    expect(describeScoreBasis(COMPLETE_VALUES)).toBeNull();
  });
});

describe('getPointChange', () => {
  it('sums to the change of the total', () => {
    const value = fc.option(fc.integer({ min: 0, max: 100 }));
    const values = fc.record({
      activity: value,
      aerobic: value,
      strength: value,
      recovery: value,
      wellness: value,
    });
    const property = fc.property(values, values, (previous, current) => {
      const points = SCORE_COMPONENTS.map((component) => getPointChange(component, previous, current));
      expect(sum(points)).toBe(getScoreTotal(current) - getScoreTotal(previous));
    });
    fc.assert(property, { seed: 1 });
  });
});
