import { describe, expect, it } from 'vitest';
import {
  findExtremePoints,
  findNearestPoint,
  getPaddedRange,
  getRangeFraction,
  getSplineControlValues,
  getTicks,
  getXLabels,
  removeRoundedTicks,
  resampleValues,
} from './chart-scale';

const POINTS = [
  { x: 0, y: 10 },
  { x: 3, y: 40 },
  { x: 8, y: 20 },
];
const X_RANGE = { min: 0, max: 8 };

describe('getPaddedRange', () => {
  it('adds a margin on both sides', () => {
    expect(getPaddedRange([100, 200])).toEqual({ min: 85, max: 222 });
  });

  it.each([0, 80])('surrounds the constant series %d', (value) => {
    const { min, max } = getPaddedRange([value, value]);
    expect(min).toBeLessThan(value);
    expect(max).toBeGreaterThan(value);
  });
});

describe('getTicks', () => {
  it.each([
    [{ min: 88, max: 108 }, [90, 95, 100, 105]],
    [{ min: 3200, max: 9100 }, [4000, 6000, 8000]],
    [{ min: -12, max: 14 }, [-10, 0, 10]],
  ])('returns round values inside %o', (range, expected) => {
    expect(getTicks(range, 5)).toEqual(expected);
  });
});

describe('removeRoundedTicks', () => {
  it('removes a fraction that the label would round', () => {
    expect(removeRoundedTicks([7, 7.5, 8], (value) => value.toFixed(0))).toEqual([7, 8]);
  });

  it('keeps a fraction that the label shows', () => {
    expect(removeRoundedTicks([7, 7.5, 8], (value) => value.toFixed(1))).toEqual([7, 7.5, 8]);
  });
});

describe('getRangeFraction', () => {
  it('centres the only value of a range without extent', () => {
    expect(getRangeFraction(5, { min: 5, max: 5 })).toBe(0.5);
  });
});

describe('resampleValues', () => {
  it('interpolates unevenly spaced points at even steps', () => {
    expect(resampleValues(POINTS, X_RANGE, 5)).toEqual([10, 30, 36, 28, 20]);
  });

  it('keeps a pinned peak that lies between two steps', () => {
    expect(resampleValues(POINTS, X_RANGE, 5, findExtremePoints(POINTS))).toEqual([10, 30, 40, 28, 20]);
  });

  it('takes the later of two points with the same x', () => {
    expect(resampleValues([{ x: 0, y: 5 }, ...POINTS], X_RANGE, 2)).toEqual([10, 20]);
  });
});

describe('findNearestPoint', () => {
  it('returns the point with the closest x', () => {
    expect(findNearestPoint(POINTS, 5)).toBe(POINTS[1]);
  });
});

describe('getXLabels', () => {
  it('returns four evenly spaced labels', () => {
    expect(getXLabels({ min: 0, max: 30 }, String)).toEqual(['0', '10', '20', '30']);
  });

  it('returns fewer labels instead of repeating one', () => {
    expect(getXLabels({ min: 1, max: 2 }, (value) => value.toFixed(0))).toEqual(['1', '2']);
  });
});

describe('getSplineControlValues', () => {
  it('raises a peak so that the spline passes through it', () => {
    expect(getSplineControlValues([100, 100, 160, 100])).toEqual([100, 100, 190, 100]);
  });
});
