import { describe, expect, it } from 'vitest';
import { buildLiftSession, buildSession, NOW, TODAY } from '../../test/builders';
import { buildCalculator, buildEnduranceSession, getDateDaysAgo } from '../../test/score-builders';
import {
  createScoreSnapshot,
  findLatestScoreChange,
  getDailyScoreChange,
  getSessionScoreChange,
} from './score-change';
import { computeScoreTrend } from './score-trend';

function buildSquatSession(kg: number, ageDays: number) {
  return buildLiftSession('back-squat', [{ kg, reps: 6 }], { localDate: getDateDaysAgo(ageDays) });
}

describe('getSessionScoreChange', () => {
  it('gives each changed component a reason, largest first', () => {
    const session = buildSquatSession(108, 0);
    const calculator = buildCalculator([buildSquatSession(100, 2), session]);
    expect(getSessionScoreChange(calculator, session).drivers).toEqual([
      { component: 'activity', delta: 40, points: 80, reason: '120 active minutes in 7 days, goal 150' },
      {
        component: 'strength',
        delta: 2,
        points: 5,
        reason: 'Back squat went up: top lifts now 1.62 × bodyweight',
      },
    ]);
  });

  it('omits a component whose rounded value is unchanged', () => {
    const session = buildSquatSession(100.5, 0);
    const { drivers } = getSessionScoreChange(buildCalculator([buildSquatSession(100, 2), session]), session);
    expect(drivers.map(({ component }) => component)).toEqual(['activity']);
  });

  it('gives a driver to a component that appears at 0', () => {
    const slowRun = buildEnduranceSession({ durationSec: 2700 });
    const { drivers } = getSessionScoreChange(buildCalculator([slowRun]), slowRun);
    expect(drivers[1]).toMatchObject({ component: 'aerobic', delta: 0 });
  });

  it('has no delta for the first session', () => {
    const session = buildSession();
    expect(getSessionScoreChange(buildCalculator([session]), session).delta).toBeNull();
  });

  it('ignores a later session of the same day', () => {
    const session = buildSession({ localDate: TODAY });
    const calculator = buildCalculator([session, buildSession({ startedAt: NOW })]);
    expect(getSessionScoreChange(calculator, session).current.total).toBe(80);
  });
});

describe('getDailyScoreChange', () => {
  function listReasons(...parameters: Parameters<typeof buildCalculator>) {
    return getDailyScoreChange(buildCalculator(...parameters), TODAY).drivers.map(({ reason }) => reason);
  }

  it('explains an expired component', () => {
    expect(listReasons([buildSquatSession(100, 84)])).toEqual([
      'No barbell squat, hinge or press in 12 weeks',
    ]);
  });

  it('names an expired lift', () => {
    expect(listReasons([buildSquatSession(120, 84), buildSquatSession(100, 20)])).toEqual([
      'Back squat best passed 12 weeks: top lifts now 1.50 × bodyweight',
    ]);
  });

  it('explains a run that lowers the aerobic estimate', () => {
    const run = { distanceM: 8000, durationSec: 2880 };
    const earlierRun = buildEnduranceSession({ ...run, avgHr: 150 });
    const laterRun = buildEnduranceSession({ ...run, avgHr: 160 }, { localDate: TODAY });
    expect(listReasons([earlierRun, laterRun], { profile: { birthYear: 1996 } })).toContain(
      'Slower at the same heart rate: VO₂ max 37.2',
    );
  });

  it('explains a change of age group', () => {
    const calculator = buildCalculator([buildEnduranceSession()], { profile: { birthYear: 1987 } });
    expect(getDailyScoreChange(calculator, '2027-01-01').drivers).toMatchObject([
      { reason: 'You moved into a new age group' },
    ]);
  });

  it('names a change of bodyweight', () => {
    const bodyweightEntries = [
      { localDate: getDateDaysAgo(30), kg: 90 },
      { localDate: TODAY, kg: 80 },
    ];
    expect(listReasons([buildSquatSession(100, 20)], { bodyweightEntries })).toEqual([
      'You weigh less: top lifts now 1.50 × bodyweight',
    ]);
  });
});

describe('findLatestScoreChange', () => {
  function findChange(ageDays: number) {
    const calculator = buildCalculator([buildSquatSession(100, 30), buildSquatSession(100, ageDays)]);
    return findLatestScoreChange(calculator, calculator.computeScore(TODAY));
  }

  it('returns the last day with a change', () => {
    expect(findChange(2)).toMatchObject({ delta: 80, current: { date: getDateDaysAgo(2) } });
  });

  it('returns null after a week without one', () => {
    expect(findChange(14)).toBeNull();
  });
});

describe('createScoreSnapshot', () => {
  it('has no total without a session', () => {
    expect(createScoreSnapshot(buildCalculator([]), TODAY).total).toBeNull();
  });

  it('holds what the ranking needs', () => {
    expect(createScoreSnapshot(buildCalculator([buildSquatSession(100, 2)]), TODAY)).toMatchObject({
      total: 143,
      strength: 25,
      lastSessionDate: getDateDaysAgo(2),
    });
  });
});

describe('computeScoreTrend', () => {
  it('has one total per day since the first session', () => {
    const calculator = buildCalculator([buildSquatSession(100, 2), buildSquatSession(100, 0)]);
    expect(computeScoreTrend(calculator, TODAY, 84).map(({ total }) => total)).toEqual([143, 143, 223]);
  });

  it('starts dayCount days ago for a longer history', () => {
    const [first] = computeScoreTrend(buildCalculator([buildSquatSession(100, 400)]), TODAY, 84);
    expect(first?.date).toBe(getDateDaysAgo(84));
  });

  it('covers ten years in at most 53 points', () => {
    const trend = computeScoreTrend(buildCalculator([buildSquatSession(100, 3650)]), TODAY, Infinity);
    expect([trend.length, trend[0]?.date, trend.at(-1)?.date]).toEqual([48, getDateDaysAgo(3619), TODAY]);
  });
});
