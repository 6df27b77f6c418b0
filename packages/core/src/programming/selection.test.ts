import { describe, expect, it } from 'vitest';
import { buildLiftSession } from '../../test/builders';
import {
  buildLifter,
  buildRecordSession,
  followPlans,
  generatePlan,
  listExerciseIds,
} from '../../test/plan-builders';
import { BUNDLED_CATALOG } from '../exercises';
import { DEFAULT_SETTINGS } from '../profile';
import { getRecordKind } from '../records';
import { getStateId } from './assisted-pairs';
import { bodyPartSchema } from './constraints';
import { applyExerciseEdits, generateFallbackWorkout, generateWorkout } from './generate-workout';
import { LIFT_RATIOS } from './lift-ratios';
import { DEFAULT_ACCESSORY_IDS, SESSION_TEMPLATES } from './templates';
import { buildWorkoutRequest } from './workout-request';

describe('bundled data', () => {
  it('has a lift ratio for exactly the exercises with an e1RM', () => {
    const ids = BUNDLED_CATALOG.exercises
      .filter((exercise) => getRecordKind(exercise) === 'e1rm')
      .map(({ id }) => getStateId(id));
    expect(new Set(Object.keys(LIFT_RATIOS))).toEqual(new Set(ids));
  });

  it('names only bundled exercises as defaults', () => {
    const slots = Object.values(SESSION_TEMPLATES).flatMap((template) => template.slots);
    const ids = [...slots.flatMap((slot) => slot.defaultIds), ...Object.values(DEFAULT_ACCESSORY_IDS).flat()];
    expect(ids.filter((id) => BUNDLED_CATALOG.getExercise(id).custom)).toEqual([]);
  });
});

describe('exercise selection', () => {
  it('covers the four patterns on 3 days a week', () => {
    expect(listExerciseIds(generatePlan(), 'main')).toEqual([
      'back-squat',
      'bench-press',
      'barbell-row',
      'romanian-deadlift',
    ]);
  });

  it('gives each half of the body every day type on 4 days a week', () => {
    const { plans } = followPlans(6, { profile: { daysPerWeek: 4 } });
    expect(plans.map(({ focus, dayType }) => `${focus} ${dayType}`)).toEqual([
      'lower volume',
      'upper medium',
      'lower intensity',
      'upper volume',
      'lower medium',
      'upper intensity',
    ]);
  });

  it('prefers a lift that the lifter logs', () => {
    expect(listExerciseIds(generatePlan({ sessions: [buildRecordSession('front-squat', 90)] }))[0]).toBe(
      'front-squat',
    );
  });

  it('prefers the barbell lift of two that are logged equally often', () => {
    const sessions = [buildRecordSession('leg-press', 250), buildRecordSession('low-bar-squat', 150)];
    expect(listExerciseIds(generatePlan({ sessions }))[0]).toBe('low-bar-squat');
  });

  it('trains the upper body on the day after a manual leg session', () => {
    const sessions = [buildRecordSession('back-squat', 100, 1)];
    expect(generatePlan({ sessions, profile: { daysPerWeek: 4 } }).focus).toBe('upper');
  });

  it('returns to the usual lifts after a day with other equipment', () => {
    const { sessions } = followPlans(1, {
      sessions: followPlans(3).sessions,
      constraints: { equipment: ['dumbbell'] },
    });
    expect(listExerciseIds(generatePlan({ sessions }))[0]).toBe('back-squat');
  });

  it('picks accessories for the muscles trained least in the last 7 days', () => {
    const sessions = [buildLiftSession('dumbbell-lateral-raise', [{}]), buildLiftSession('crunch', [{}])];
    expect(listExerciseIds(generatePlan({ sessions }), 'accessory')).toEqual([
      'dumbbell-curl',
      'triceps-pushdown',
    ]);
  });

  it('substitutes dumbbells below the lightest bar', () => {
    const { inventories } = DEFAULT_SETTINGS;
    const settings = {
      ...DEFAULT_SETTINGS,
      inventories: { ...inventories, kg: { ...inventories.kg, bars: [20] } },
    };
    const plan = generatePlan({
      settings,
      profile: { sex: 'female', bodyweightKg: 55, experience: 'beginner' },
    });
    expect(listExerciseIds(plan).slice(0, 2)).toEqual(['goblet-squat', 'dumbbell-bench-press']);
  });

  it('changes only the accessories in a variation', () => {
    const plan = generateWorkout(buildWorkoutRequest(buildLifter(), { variation: 1 }));
    expect(listExerciseIds(plan, 'main')).toEqual(listExerciseIds(generatePlan(), 'main'));
    expect(listExerciseIds(plan, 'accessory')).not.toEqual(listExerciseIds(generatePlan(), 'accessory'));
  });
});

describe('training constraints', () => {
  it.each([
    [{ injuredBodyParts: ['knee'] }, 'Easy on your knee'],
    [{ excludedExerciseIds: ['back-squat'] }, 'Back squat left out'],
    [{ preferredExerciseIds: ['front-squat'] }, 'Front squat, as you prefer'],
    [{ preferredExerciseIds: ['hammer-curl'] }, 'Hammer curl, as you prefer'],
    [{ preferredExerciseIds: ['pull-up'] }, 'Pull-up, as you prefer'],
    [{ swaps: [{ fromId: 'back-squat', toId: 'leg-press' }] }, 'Leg press replaces Back squat'],
    [{ equipment: ['dumbbell'] }, 'Dumbbells only'],
    [{ equipment: [] }, 'Bodyweight only'],
    [{ timeLimitMin: 30 }, 'Fits 30 minutes'],
    [{ goal: 'strength' }, 'For strength: longer rests'],
    [{ goal: 'muscle' }, 'For muscle: more accessories'],
    [{ goal: 'fatLoss' }, 'For fat loss: shorter rests'],
    [{ goal: 'endurance' }, 'For endurance: fewer leg sets'],
    [{ daysPerWeek: 5 }, 'Built for 5 days a week'],
  ])('%j changes the plan, which says “%s”', (constraints, note) => {
    const plan = generatePlan({ constraints });
    expect(plan.exercises).not.toEqual(generatePlan().exercises);
    expect(plan.notes).toEqual([note]);
  });

  it('backs off for reported fatigue', () => {
    expect(generatePlan({ constraints: { isFatigued: true } }).backoffCause).toBe('reportedFatigue');
  });

  it('does not mention an exclusion that changed nothing', () => {
    expect(generatePlan({ constraints: { excludedExerciseIds: ['hack-squat'] } }).notes).toEqual([]);
  });

  it('does not claim extra accessories that the time limit removed', () => {
    expect(generatePlan({ constraints: { goal: 'muscle', timeLimitMin: 30 } }).notes).toEqual([
      'Fits 30 minutes',
    ]);
  });

  it('keeps all four patterns within 30 minutes', () => {
    expect(listExerciseIds(generatePlan({ constraints: { timeLimitMin: 30 } }))).toEqual(
      listExerciseIds(generatePlan(), 'main'),
    );
  });

  it('keeps a preferred exercise within a short time limit', () => {
    const plan = generatePlan({ constraints: { preferredExerciseIds: ['deadlift'], timeLimitMin: 20 } });
    expect(listExerciseIds(plan)).toContain('deadlift');
  });

  it('trains the upper body when an injury rules out a lower-body day', () => {
    const plan = generatePlan({ profile: { daysPerWeek: 4 }, constraints: { injuredBodyParts: ['hip'] } });
    expect(listExerciseIds(plan, 'main')).toEqual([
      'bench-press',
      'barbell-row',
      'overhead-press',
      'lat-pulldown',
    ]);
  });

  it('plans nothing when every body part is injured', () => {
    expect(generatePlan({ constraints: { injuredBodyParts: bodyPartSchema.options } }).exercises).toEqual([]);
  });
});

describe('generateFallbackWorkout', () => {
  const {
    plans: [lastPlan],
    sessions,
  } = followPlans(1);

  it('moves the last plan’s exercises to the next day type', () => {
    const plan = generateFallbackWorkout(buildWorkoutRequest(buildLifter({ sessions })), lastPlan);
    expect([plan.dayType, listExerciseIds(plan)]).toEqual(['medium', listExerciseIds(lastPlan)]);
  });

  it('does not rotate again on a retry', () => {
    const request = buildWorkoutRequest(buildLifter({ sessions }));
    const plan = generateFallbackWorkout(request, lastPlan);
    expect(generateFallbackWorkout(request, plan)).toEqual(plan);
  });

  it('drops an exercise that a new injury rules out', () => {
    const request = buildWorkoutRequest(
      buildLifter({ sessions, constraints: { injuredBodyParts: ['knee'] } }),
    );
    expect(listExerciseIds(generateFallbackWorkout(request, lastPlan))).not.toContain('back-squat');
  });
});

describe('applyExerciseEdits', () => {
  const request = buildWorkoutRequest(buildLifter({ readiness: 30 }), { extraExerciseIds: ['leg-press'] });

  it('prescribes a replacement for the same day and back-off', () => {
    const plan = applyExerciseEdits(
      generateWorkout(request),
      { 'back-squat': { replacementId: 'leg-press' } },
      request,
    );
    expect(plan.exercises[0]).toMatchObject({
      exerciseId: 'leg-press',
      usualKg: 95,
      sets: Array(3).fill({ kg: 85, reps: 9 }),
    });
  });

  it('ignores a replacement that the plan already holds', () => {
    const plan = generateWorkout(request);
    expect(applyExerciseEdits(plan, { 'back-squat': { replacementId: 'bench-press' } }, request)).toEqual(
      plan,
    );
  });

  it('warms up to a chosen load', () => {
    const plan = applyExerciseEdits(generateWorkout(request), { 'back-squat': { chosenKg: 100 } }, request);
    expect(plan.exercises[0].warmupSets.map(({ kg }) => kg)).toEqual([40, 60, 80]);
  });
});
