import { describe, expect, it } from 'vitest';
import { buildHistory, buildLiftSession, TODAY } from '../../test/builders';
import { BUNDLED_CATALOG, createExercise } from '../exercises';
import { findBodyweightKg, listMuscleSetCounts, listWeeklyTotals } from '.';

describe('findBodyweightKg', () => {
  const entries = [
    { localDate: '2026-10-01', kg: 82 },
    { localDate: '2026-10-10', kg: 80 },
    { localDate: '2026-10-15', kg: null },
  ];

  it.each([
    ['the weigh-in of the date', '2026-10-10', 80],
    ['the last earlier weigh-in', '2026-10-09', 82],
    ['the first weigh-in for an earlier date', '2025-01-01', 82],
    ['the weigh-in before a removed one', '2026-10-15', 80],
  ])('returns %s', (_, date, expectedKg) => {
    expect(findBodyweightKg(entries, date)).toBe(expectedKg);
  });

  it('returns null without a weigh-in', () => {
    expect(findBodyweightKg([], TODAY)).toBeNull();
  });
});

describe('listWeeklyTotals', () => {
  it('sums working sets by week, and keeps a week without sessions', () => {
    const { sessions } = buildHistory([
      buildLiftSession('deadlift', [{}, { type: 'warmup' }], { localDate: '2026-10-11' }),
      buildLiftSession('deadlift', [{}], { localDate: '2026-10-19' }),
      buildLiftSession('deadlift', [{}], { localDate: TODAY }),
    ]);
    const weeks = listWeeklyTotals(sessions, BUNDLED_CATALOG.getExercise, TODAY, 3);
    expect(weeks.map(({ volumeKg }) => volumeKg)).toEqual([500, 0, 1000]);
  });
});

describe('listMuscleSetCounts', () => {
  const getExercise = (id: string) =>
    createExercise({ id, name: 'Press', primaryMuscles: ['chest'], secondaryMuscles: ['triceps'] });

  it('counts half a set for a secondary muscle', () => {
    const { sessions } = buildHistory([buildLiftSession('press', [{}, {}, { type: 'drop' }])]);
    expect(listMuscleSetCounts(sessions, getExercise)).toEqual([
      { muscle: 'chest', setCount: 3 },
      { muscle: 'triceps', setCount: 1.5 },
    ]);
  });

  it('ignores warm-up sets', () => {
    const { sessions } = buildHistory([buildLiftSession('press', [{ type: 'warmup' }])]);
    expect(listMuscleSetCounts(sessions, getExercise)).toEqual([]);
  });
});
