import { describe, expect, it } from 'vitest';
import { TODAY } from '../../test/builders';
import {
  buildCalculator,
  buildEnduranceSession,
  buildReadinessEntries,
  getDateDaysAgo,
} from '../../test/score-builders';
import { getPhysiologyBests } from './physiology-bests';
import type { ReadinessEntry } from './readiness-document';

function getReadingBests(days: Partial<ReadinessEntry>[]) {
  return getPhysiologyBests(
    buildCalculator([], { readinessEntries: buildReadinessEntries(days) }),
    'alltime',
    TODAY,
  );
}

describe('getPhysiologyBests', () => {
  it.each([
    ['alltime', 50],
    ['current', 40],
  ] as const)('finds the highest VO₂ max in scope %s', (scope, expected) => {
    const calculator = buildCalculator([
      buildEnduranceSession({ durationSec: 1197 }, { localDate: '2025-05-01' }),
      buildEnduranceSession({ durationSec: 1448 }),
    ]);
    expect(getPhysiologyBests(calculator, scope, TODAY).vo2Max?.vo2Max).toBeCloseTo(expected, 0);
  });

  it('does not take one run with a low heart rate as a record', () => {
    const runs = [150, 150, 137].map((avgHr, index) =>
      buildEnduranceSession(
        { distanceM: 8000, durationSec: 2880, avgHr },
        { localDate: getDateDaysAgo(3 - index) },
      ),
    );
    const calculator = buildCalculator(runs, { profile: { birthYear: 1996 } });
    expect(getPhysiologyBests(calculator, 'alltime', TODAY).vo2Max?.vo2Max).toBeCloseTo(39, 1);
  });

  it('keeps the earlier of two lowest resting heart rates', () => {
    const { restingHr } = getReadingBests([{ restingHr: 55 }, { restingHr: 48 }, { restingHr: 48 }]);
    expect(restingHr).toEqual({ value: 48, date: getDateDaysAgo(1), source: 'oura' });
  });

  it('keeps the highest RMSSD and SDNN apart', () => {
    const bests = getReadingBests([{ hrvRmssdMs: 70 }, { hrvRmssdMs: 60 }, { hrvSdnnMs: 90 }]);
    expect([bests.hrvRmssd?.value, bests.hrvSdnn?.value]).toEqual([70, 90]);
  });
});
