import { describe, expect, it } from 'vitest';
import { buildBlock, buildLiftSession, buildSession, TODAY } from '../../test/builders';
import {
  buildCalculator,
  buildEnduranceSession,
  buildNights,
  buildReadinessEntries,
  getDateDaysAgo,
} from '../../test/score-builders';

function computeToday(...parameters: Parameters<typeof buildCalculator>) {
  return buildCalculator(...parameters).computeScore(TODAY);
}

/** An e1RM of 120 kg. */
const SET = { kg: 100, reps: 6 };

describe('the total', () => {
  it('is null until a session is completed, even with sleep', () => {
    expect(computeToday([], { readinessEntries: buildNights([8, 8, 8, 8, 8]) }).total).toBeNull();
  });

  it('needs no wearable', () => {
    const sessions = [
      buildLiftSession('back-squat', [SET], { localDate: getDateDaysAgo(2) }),
      buildLiftSession('deadlift', [SET], { localDate: TODAY }),
    ];
    expect(computeToday(sessions)).toMatchObject({ total: 285, values: { activity: 80, strength: 50 } });
  });

  it('is 0 when every session has expired', () => {
    expect(computeToday([buildLiftSession('back-squat', [SET], { localDate: '2020-01-01' })]).total).toBe(0);
  });

  it('ignores sessions after its date', () => {
    expect(computeToday([buildSession({ localDate: getDateDaysAgo(-1) })]).total).toBeNull();
  });
});

describe('activity', () => {
  it.each([
    [6, 40],
    [7, 0],
  ])('of one hour %d days ago is %d', (dayCount, expected) => {
    expect(computeToday([buildSession({ localDate: getDateDaysAgo(dayCount) })]).values.activity).toBe(
      expected,
    );
  });
});

describe('aerobic', () => {
  it.each([
    [83, 34],
    [84, null],
  ])('of 5 km in 25:00 %d days ago is %s', (dayCount, expected) => {
    const run = buildEnduranceSession({}, { localDate: getDateDaysAgo(dayCount) });
    expect(computeToday([run]).values.aerobic).toBe(expected);
  });

  it.each([
    [0, '39.0'],
    [14, '38.0'],
  ])('with %d days at a resting 50 bpm estimates %s', (dayCount, expected) => {
    const run = buildEnduranceSession({ distanceM: 8000, durationSec: 2880, avgHr: 150 });
    const readinessEntries = buildReadinessEntries(
      Array.from({ length: dayCount }, () => ({ restingHr: 50 })),
    );
    const { measures } = computeToday([run], { profile: { birthYear: 1996 }, readinessEntries });
    expect(measures.aerobicEstimate?.vo2Max.toFixed(1)).toBe(expected);
  });
});

describe('strength', () => {
  it.each([
    ['male', 25],
    ['female', 36],
    ['other', 29],
  ] as const)('of a squat of 1.5 × bodyweight for sex %s is %d', (sex, expected) => {
    expect(computeToday([buildLiftSession('back-squat', [SET])], { profile: { sex } }).values.strength).toBe(
      expected,
    );
  });

  it('counts only the best lift of a pattern', () => {
    const blocks = [buildBlock('overhead-press', [{ kg: 50 }]), buildBlock('bench-press', [SET])];
    expect(computeToday([buildSession({ blocks })]).values.strength).toBe(25);
  });

  it.each([
    ['a warm-up', buildLiftSession('back-squat', [{ ...SET, type: 'warmup' }])],
    ['a set of 13 reps', buildLiftSession('back-squat', [{ reps: 13 }])],
    ['a dumbbell lift', buildLiftSession('goblet-squat', [SET])],
    ['a barbell pull', buildLiftSession('barbell-row', [SET])],
    ['a custom exercise', buildLiftSession('my-squat', [SET])],
    ['a lift 84 days ago', buildLiftSession('back-squat', [SET], { localDate: getDateDaysAgo(84) })],
  ])('ignores %s', (_name, session) => {
    expect(computeToday([session]).values.strength).toBeNull();
  });

  it('uses the bodyweight of a past date', () => {
    const bodyweightEntries = [
      { localDate: getDateDaysAgo(30), kg: 100 },
      { localDate: TODAY, kg: 80 },
    ];
    const calculator = buildCalculator([buildLiftSession('back-squat', [SET])], { bodyweightEntries });
    expect(calculator.computeScore(getDateDaysAgo(1)).values.strength).toBe(20);
  });
});

describe('recovery', () => {
  it.each([
    ['is null with 2 days', [8, 8], null],
    ['is the mean readiness of 3 days', [8, 6, 4], 75],
    ['ignores the eighth day', [0, 8, 8, 8, 8, 8, 8, 8], 100],
  ])('%s', (_name, nights, expected) => {
    expect(computeToday([], { readinessEntries: buildNights(nights) }).values.recovery).toBe(expected);
  });
});

describe('wellness', () => {
  it.each([
    ['is null with 4 nights', [8, 8, 8, 8], null],
    ['is 75 at a sample standard deviation of 1 h', [6, 6, 7, 8, 8], 75],
    ['is 25 at a sample standard deviation of 2 h', [5, 5, 7, 9, 9], 25],
    ['ignores the fifteenth night', [0, ...new Array<number>(14).fill(7)], 100],
  ])('%s', (_name, nights, expected) => {
    expect(computeToday([], { readinessEntries: buildNights(nights) }).values.wellness).toBe(expected);
  });
});
