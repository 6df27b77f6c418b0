import { describe, expect, it } from 'vitest';
import { TODAY } from '../../test/builders';
import { buildEnduranceSession } from '../../test/score-builders';
import type { CardioEntry } from '../cardio';
import { summarizeSession } from '../sessions';
import { parseDuration } from '../time';
import {
  estimateVdot,
  getBestAerobicEstimate,
  listAerobicEstimates,
  type AerobicMethod,
} from './aerobic-capacity';
import { getAerobicPercentile } from './aerobic-norms';

function getEstimatesByMethod(entry: Partial<CardioEntry>) {
  const session = summarizeSession(buildEnduranceSession(entry, { bodyweightKg: 75 }));
  const estimates = listAerobicEstimates(session, { age: 30, restingHr: 60 });
  return Object.fromEntries(estimates.map(({ method, vo2Max }) => [method, vo2Max.toFixed(1)]));
}

function buildEstimates(method: AerobicMethod, values: number[]) {
  return values.map((vo2Max) => ({ vo2Max, method, date: TODAY }));
}

// Race times from Daniels' Running Formula.
describe.each([
  [30, '30:40', '1:03:46', '2:21:04'],
  [40, '24:08', '50:03', '1:50:59'],
  [50, '19:57', '41:21', '1:31:35'],
  [60, '17:03', '35:22', '1:18:09'],
  [70, '14:55', '31:00', '1:08:21'],
])('estimateVdot at VDOT %d', (vdot, fiveKmTime, tenKmTime, halfMarathonTime) => {
  it.each([
    [5000, fiveKmTime],
    [10_000, tenKmTime],
    [21_097.5, halfMarathonTime],
  ])('is within 0.1 for %d m in %s', (distanceM, time) => {
    const durationSec = parseDuration(time, 'seconds').value!;
    expect(Math.abs(estimateVdot({ distanceM, durationSec }) - vdot)).toBeLessThan(0.1);
  });
});

describe('listAerobicEstimates', () => {
  it('gives 31.8 and 39.0 for 8 km in 48:00 at 150 bpm', () => {
    const estimates = getEstimatesByMethod({ distanceM: 8000, durationSec: 2880, avgHr: 150 });
    expect(estimates).toEqual({ pace: '31.8', heartRate: '39.0' });
  });

  it('gives 49.4 for 250 W at 75 kg', () => {
    expect(getEstimatesByMethod({ sport: 'ride', best20MinPowerW: 250 })).toEqual({ power: '49.4' });
  });

  it('uses the mean power of a 20-minute ride without samples', () => {
    expect(getEstimatesByMethod({ sport: 'ride', durationSec: 1200, avgPowerW: 250 })).toEqual({
      power: '49.4',
    });
  });

  it('uses a best effort inside a run that is too long', () => {
    const bestEfforts = [{ distanceM: 5000, durationSec: 1197 }];
    expect(getEstimatesByMethod({ distanceM: 50_000, durationSec: 18_000, bestEfforts })).toEqual({
      pace: '50.0',
    });
  });

  it.each<[string, Partial<CardioEntry>]>([
    ['a run under 10 minutes', { distanceM: 2000, durationSec: 599 }],
    ['a run slower than 100 m/min', { distanceM: 2990, durationSec: 1800 }],
    ['a time-only run', { distanceM: 0 }],
    ['a run of 0 seconds', { durationSec: 0 }],
    ['a run above VDOT 90', { distanceM: 50_000 }],
    ['a ride without power', { sport: 'ride', avgHr: 150 }],
    ['a row', { sport: 'row', best20MinPowerW: 250 }],
  ])('gives no estimate for %s', (_name, entry) => {
    expect(getEstimatesByMethod(entry)).toEqual({});
  });

  it.each([
    ['under 20 minutes', { durationSec: 1199, avgHr: 150 }],
    ['below 60% of the reserve', { avgHr: 136 }],
    ['above 95% of the reserve', { avgHr: 181 }],
  ])('gives no heart-rate estimate for a run %s', (_name, entry) => {
    expect(Object.keys(getEstimatesByMethod(entry))).toEqual(['pace']);
  });
});

describe('getBestAerobicEstimate', () => {
  it('takes the median of the heart-rate estimates', () => {
    expect(getBestAerobicEstimate(buildEstimates('heartRate', [40, 60, 42]))?.vo2Max).toBe(42);
  });

  it('takes a pace estimate above that median', () => {
    const estimates = [...buildEstimates('heartRate', [40, 60, 42]), ...buildEstimates('pace', [45, 30])];
    expect(getBestAerobicEstimate(estimates)).toMatchObject({ method: 'pace', vo2Max: 45 });
  });
});

describe('getAerobicPercentile', () => {
  it.each([
    ['returns 50 at the median', 42.4, 'male', 34, 50],
    ['interpolates between norms', 45.8, 'male', 34, 62.5],
    ['uses the norms of the sex', 26.7, 'female', 49, 50],
    ['averages both rows for another sex', 36.3, 'other', 30, 50],
    ['treats age 15 as 20', 48, 'male', 15, 50],
    ['treats age 90 as 79', 24.4, 'male', 90, 50],
    ['extends the first segment', 25.7, 'male', 34, 2.5],
    ['extends the last segment', 61.45, 'male', 34, 97.5],
    ['stops at 0', 15, 'male', 34, 0],
    ['stops at 100', 90, 'male', 34, 100],
  ] as const)('%s', (_name, vo2Max, sex, age, expected) => {
    expect(getAerobicPercentile(vo2Max, sex, age)).toBeCloseTo(expected);
  });
});
