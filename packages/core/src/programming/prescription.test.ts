import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildLiftSession, buildSession, NOW, TODAY } from '../../test/builders';
import { buildRecordSession, findPlanned, followPlans, generatePlan } from '../../test/plan-builders';
import { createCardioEntry } from '../cardio';
import { createExercise, createExerciseCatalog } from '../exercises';
import { DEFAULT_SETTINGS } from '../profile';
import { addDays, formatLocalDate, HOUR_MS } from '../time';
import { convertToKg } from '../units';

const PREVIOUS_DAY_TYPES = { volume: 'intensity', medium: 'volume', intensity: 'medium' };

function planSquat(fields) {
  return findPlanned(generatePlan(fields), 'back-squat');
}

describe('main lifts', () => {
  it.each([
    ['volume', 100, 'kg', 80, 4, 9, 70, 7],
    ['medium', 100, 'kg', 80, 4, 6, 75, 8],
    ['intensity', 100, 'kg', 80, 5, 3, 85, 8.5],
    ['volume', 100, 'kg', 35, 3, 9, 62.5, 7],
    ['medium', 100, 'kg', 35, 3, 6, 67.5, 8],
    ['intensity', 100, 'kg', 35, 4, 3, 75, 8.5],
    ['volume', 175, 'kg', 80, 4, 9, 122.5, 7],
    ['volume', 200, 'lb', 80, 4, 9, 140, 7],
    ['medium', 200, 'lb', 80, 4, 6, 150, 8],
    ['intensity', 200, 'lb', 80, 5, 3, 170, 8.5],
    ['volume', 200, 'lb', 35, 3, 9, 125, 7],
    ['medium', 200, 'lb', 35, 3, 6, 135, 8],
    ['intensity', 200, 'lb', 35, 4, 3, 150, 8.5],
  ])(
    '%s day from %d %s at readiness %d is %d × %d × %d',
    (dayType, e1rm, unit, readiness, setCount, reps, weight, rpe) => {
      const sessions = [
        buildRecordSession('back-squat', convertToKg(e1rm, unit)),
        buildSession({ dayType: PREVIOUS_DAY_TYPES[dayType] }),
      ];
      const { sets } = planSquat({ sessions, readiness, profile: { unit } });
      expect(sets).toEqual(Array(setCount).fill({ kg: convertToKg(weight, unit), reps, rpe }));
    },
  );

  it('starts a new lifter from a bodyweight estimate, calibrating', () => {
    const squat = planSquat({ profile: { sex: 'female', bodyweightKg: 60, experience: 'advanced' } });
    expect([squat.sets[0].kg, squat.isCalibrating]).toEqual([35, true]);
  });

  it('uses the unit and rest of the exercise', () => {
    const squat = planSquat({
      sessions: [buildRecordSession('back-squat', 100)],
      exerciseSettings: [{ exerciseId: 'back-squat', unit: 'lb', restSec: 240 }],
    });
    expect([squat.sets[0].kg, squat.restSec]).toEqual([convertToKg(150, 'lb'), 240]);
  });

  it('asks for the starting load of a custom exercise', () => {
    const catalog = createExerciseCatalog([
      createExercise({
        id: 'pin-squat',
        name: 'Pin squat',
        pattern: 'squat',
        equipment: 'barbell',
        custom: true,
      }),
    ]);
    const plan = generatePlan({ catalog, constraints: { preferredExerciseIds: ['pin-squat'] } });
    expect(plan.exercises[0]).toMatchObject({ exerciseId: 'pin-squat', needsLoad: true });
  });

  it('warms up only the first barbell lift of a pattern', () => {
    const [, upperPlan] = followPlans(2, { profile: { daysPerWeek: 4 } }).plans;
    expect(findPlanned(upperPlan, 'bench-press').warmupSets).toHaveLength(3);
    expect(findPlanned(upperPlan, 'overhead-press').warmupSets).toEqual([]);
  });

  it('does not describe a planned session as the last one after a manual session', () => {
    const { sessions } = followPlans(1, {}, { rpe: 6 });
    const manualSession = buildLiftSession('back-squat', [{ kg: 40 }], { localDate: TODAY });
    expect(planSquat({ sessions: [...sessions, manualSession] }).reason).toBe(
      'Carries on from your last planned session of this lift.',
    );
  });

  it('explains the change since the last session of the same day type', () => {
    const { sessions } = followPlans(3, { sessions: [buildRecordSession('back-squat', 100)] }, { rpe: 6 });
    expect(planSquat({ sessions }).reason).toBe('Up 5 kg from your last volume day: last time felt easy.');
  });
});

describe('the reason for a main lift’s load', () => {
  it('names the set that it is based on', () => {
    const localDate = addDays(TODAY, -3);
    const sessions = [
      buildLiftSession(
        'back-squat',
        [
          { kg: 100, reps: 5 },
          { kg: 105, reps: 1 },
        ],
        { localDate },
      ),
    ];
    expect(planSquat({ sessions }).reason).toBe(
      `Based on your best recent set, 100 kg × 5 on ${formatLocalDate(localDate, 'd MMM')}.`,
    );
  });

  it('names the length of a layoff', () => {
    expect(planSquat({ sessions: [buildRecordSession('back-squat', 100, 36)] }).reason).toContain(
      'after 5 weeks',
    );
  });
});

describe('a lifter who is stronger than 100 kg of bar and plates', () => {
  const inventory = {
    bars: [20],
    defaultBar: 20,
    plates: [20, 10, 5, 2.5].map((weight) => ({ weight, pairCount: weight === 2.5 ? 2 : 1 })),
  };
  const settings = { ...DEFAULT_SETTINGS, inventories: { ...DEFAULT_SETTINGS.inventories, kg: inventory } };
  const { plans } = followPlans(4, { settings, sessions: [buildRecordSession('back-squat', 160, 6)] });
  const squats = plans.map((plan) => findPlanned(plan, 'back-squat'));

  it('keeps the full bar on every day type', () => {
    expect(squats.map(({ sets }) => sets[0].kg)).toEqual([100, 100, 100, 100]);
  });

  it('is told that the plates limit the load', () => {
    expect(squats[3].reason).toContain('The most that your bars and plates can make');
  });
});

describe('pull-ups at 80 kg bodyweight', () => {
  function planPull(set, profile = {}) {
    const { exerciseId, sets } = generatePlan({ sessions: [buildLiftSession('pull-up', [set])], profile })
      .exercises[2];
    return { exerciseId, ...sets[0] };
  }

  it('adds the weight above bodyweight', () => {
    expect(planPull({ kg: 25, reps: 10 })).toMatchObject({ exerciseId: 'pull-up', kg: 17.5, reps: 9 });
  });

  it('turns a load below bodyweight into assistance', () => {
    expect(planPull({ kg: 0, reps: 8 })).toMatchObject({ exerciseId: 'assisted-pull-up', kg: 10, reps: 9 });
  });

  it('lowers the reps without an assistance machine', () => {
    expect(planPull({ kg: 0, reps: 8 }, { equipment: ['pullUpBar'] })).toMatchObject({
      exerciseId: 'pull-up',
      kg: 0,
      reps: 4,
    });
  });
});

describe('rep progression', () => {
  function planCurl(set, { ageDays = 2, ...fields } = {}) {
    const sessions = [
      buildLiftSession('cable-curl', [set], { localDate: addDays(TODAY, -ageDays) }),
      ...(fields.sessions ?? []),
    ];
    const plan = generatePlan({ ...fields, sessions, constraints: { preferredExerciseIds: ['cable-curl'] } });
    return findPlanned(plan, 'cable-curl').sets[0];
  }

  it.each([
    ['adds a rep', { kg: 30, reps: 9 }, { kg: 30, reps: 10 }],
    ['adds an increment after 12 reps', { kg: 30, reps: 12 }, { kg: 32.5, reps: 8 }],
    ['keeps a lifted load between two increments', { kg: 32, reps: 9 }, { kg: 32, reps: 10 }],
    ['rounds a load logged in pounds', { kg: convertToKg(70, 'lb'), reps: 9 }, { kg: 30, reps: 10 }],
    ['holds after missed reps', { kg: 30, reps: 9, targetReps: 10 }, { kg: 30, reps: 9 }],
    ['lowers a load that stopped short of 8 reps', { kg: 30, reps: 6 }, { kg: 27.5, reps: 8 }],
  ])('%s', (_title, set, expected) => {
    expect(planCurl(set)).toMatchObject(expected);
  });

  it('applies the layoff factor to the last load', () => {
    expect(planCurl({ kg: 30, reps: 9 }, { ageDays: 56 }).kg).toBe(25);
  });

  it('does not compound two back-offs', () => {
    const backoff = buildLiftSession('cable-curl', [{ kg: 45, reps: 10 }], {
      localDate: addDays(TODAY, -1),
      isBackoff: true,
    });
    expect(planCurl({ kg: 50, reps: 9 }, { sessions: [backoff], readiness: 30 }).kg).toBe(45);
  });

  it('progresses a bodyweight-only lifter in reps', () => {
    const { plans } = followPlans(3, { profile: { equipment: [] } });
    expect(plans.map((plan) => findPlanned(plan, 'push-up').sets[0].reps)).toEqual([10, 11, 12]);
  });
});

describe('fatigue', () => {
  function buildRatedSession(rpe, ageDays) {
    return buildLiftSession('back-squat', [{ rpe }], { localDate: addDays(TODAY, -ageDays) });
  }

  function buildCardio(sport, minutes, ageHours) {
    const entry = createCardioEntry({
      id: randomUUID(),
      sport,
      indoor: false,
      distanceM: 0,
      durationSec: minutes * 60,
    });
    return buildSession({ kind: 'cardio', startedAt: NOW - ageHours * HOUR_MS, cardio: [entry] });
  }

  it.each([
    [39, 'readiness'],
    [40, null],
    [null, null],
  ])('readiness %s gives the cause %s', (readiness, expected) => {
    expect(generatePlan({ readiness }).backoffCause).toBe(expected);
  });

  it.each([
    ['backs off after two sessions that average RPE 9.5', 9, 3, 'effort'],
    ['needs an RPE in both sessions', null, 3, null],
    ['ignores a session older than 14 days', 10, 15, null],
  ])('%s', (_title, earlierRpe, ageDays, expected) => {
    const sessions = [buildRatedSession(earlierRpe, ageDays), buildRatedSession(10, 1)];
    expect(generatePlan({ sessions }).backoffCause).toBe(expected);
  });

  it('repeats the day type and the normal load after back-offs', () => {
    const { sessions } = followPlans(3, { sessions: [buildRecordSession('back-squat', 100)], readiness: 30 });
    expect(planSquat({ sessions }).sets[0]).toEqual({ kg: 70, reps: 9, rpe: 7 });
  });

  it.each([
    ['run', 75, 12, [3, 4, 4, 3]],
    ['run', 74, 12, [4, 4, 4, 4]],
    ['run', 90, 26, [4, 4, 4, 4]],
    ['swim', 90, 12, [4, 4, 4, 4]],
  ])('a %s of %d minutes, %d hours ago, leaves the set counts %j', (sport, minutes, ageHours, expected) => {
    const plan = generatePlan({ sessions: [buildCardio(sport, minutes, ageHours)] });
    expect(plan.exercises.slice(0, 4).map(({ sets }) => sets.length)).toEqual(expected);
  });

  it('removes no second set for long cardio during a back-off', () => {
    expect(planSquat({ sessions: [buildCardio('ride', 120, 5)], readiness: 30 }).sets).toHaveLength(3);
  });
});
