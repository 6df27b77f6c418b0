import { BUNDLED_CATALOG, convertToKg, type Session, type WeightUnit } from '@tracker/core';
import { buildHistory, buildLiftSession } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import { getTrendPoints, listTrendMetrics } from './trend-metrics';

/** Returns the formatted points of each metric, keyed by its title. */
function getTrends(sessions: Session[], unit: WeightUnit = 'kg') {
  const { exerciseId } = sessions[0].blocks[0];
  const performances = buildHistory(sessions).getPerformances(exerciseId);
  return Object.fromEntries(
    listTrendMetrics(BUNDLED_CATALOG.getExercise(exerciseId), unit).map((metric) => [
      metric.title,
      getTrendPoints(performances, metric).map(({ value }) => metric.formatValue(value)),
    ]),
  );
}

describe('trend metrics', () => {
  it('measures the working sets of a weighted exercise', () => {
    const session = buildLiftSession('bench-press', [
      { kg: 120, reps: 1, type: 'warmup' },
      { kg: 85, reps: 5 },
      { kg: 90, reps: 1 },
    ]);
    expect(getTrends([session])).toEqual({
      'Estimated 1RM': ['99.2 kg'],
      'Heaviest set': ['90 kg'],
      Volume: ['515 kg'],
      'Total reps': ['6 reps'],
    });
  });

  it('converts weights to the display unit', () => {
    const session = buildLiftSession('bench-press', [{ kg: convertToKg(115, 'lb'), reps: 5 }]);
    expect(getTrends([session], 'lb')).toMatchObject({
      'Estimated 1RM': ['134.2 lb'],
      'Heaviest set': ['115 lb'],
    });
  });

  it('does not count a failed attempt as the heaviest set', () => {
    const session = buildLiftSession('bench-press', [
      { kg: 100, reps: 1 },
      { kg: 120, reps: 0 },
    ]);
    expect(getTrends([session])['Heaviest set']).toEqual(['100 kg']);
  });

  it('subtracts assistance from the bodyweight of the session', () => {
    const session = buildLiftSession('assisted-dip', [{ kg: 30, reps: 8 }], { bodyweightKg: 80 });
    expect(getTrends([session])['Estimated 1RM']).toEqual(['63.3 kg']);
  });

  it('measures a carry in distance and time', () => {
    const set = { kg: 0, reps: 0, distanceM: 40, durationSec: 35 };
    expect(getTrends([buildLiftSession('farmers-carry', [set, set])])).toEqual({
      'Longest distance': ['40 m'],
      'Total distance': ['80 m'],
      'Total time': ['1:10'],
    });
  });

  it('keeps the higher of two sessions on one date', () => {
    const sessions = [100, 90].map((kg) => buildLiftSession('bench-press', [{ kg }]));
    expect(getTrends(sessions)['Heaviest set']).toEqual(['100 kg']);
  });
});
