import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildLiftSession, TODAY } from '../../test/builders';
import { buildLifter, followPlans } from '../../test/plan-builders';
import {
  BUNDLED_CATALOG,
  equipmentSchema,
  getLoadedBar,
  getLoadIncrement,
  isPlateLoaded,
} from '../exercises';
import { getBarTotal } from '../plates';
import { getAllSets } from '../sessions';
import { addDays } from '../time';
import { getDisplayWeight } from '../units';
import { bodyPartSchema, loadsBodyPart, trainingGoalSchema } from './constraints';
import { estimatePlanDurationSec, workoutPlanSchema } from './plan';
import { buildWorkoutRequest, workoutRequestSchema } from './workout-request';

const OPTIONS = { seed: 20261022, numRuns: 80 };

const exerciseIds = fc.constantFrom(...BUNDLED_CATALOG.exercises.map(({ id }) => id));
const equipmentLists = fc.subarray(equipmentSchema.options);
const profiles = fc.record({
  sex: fc.constantFrom('male', 'female', 'other'),
  bodyweightKg: fc.integer({ min: 35, max: 180 }),
  unit: fc.constantFrom('kg', 'lb'),
  experience: fc.constantFrom('beginner', 'intermediate', 'advanced'),
  daysPerWeek: fc.integer({ min: 2, max: 6 }),
  equipment: equipmentLists,
});
const inventories = fc
  .tuple(
    fc.subarray([45, 20, 15, 7], { minLength: 1 }),
    fc.subarray([45, 25, 20, 10, 2.5, 1.25, 0.5]),
    fc.nat(3),
  )
  .map(([bars, weights, pairCount]) => ({
    bars,
    defaultBar: bars[0],
    plates: weights.map((weight) => ({ weight, pairCount })),
  }));
const manualSessions = fc
  .tuple(
    exerciseIds,
    fc.double({ min: 0, max: 600, noNaN: true }),
    fc.nat(20),
    fc.integer({ min: 4, max: 200 }),
  )
  .map(([id, kg, reps, ageDays]) =>
    buildLiftSession(id, [{ kg, reps }], { localDate: addDays(TODAY, -ageDays) }),
  );
const lifters = fc.record({
  profile: profiles,
  settings: fc.record({
    defaultRestSec: fc.nat(400),
    inventories: fc.record({ kg: inventories, lb: inventories }),
  }),
  sessions: fc.array(manualSessions, { maxLength: 12 }),
  readiness: fc.option(fc.nat(100)),
  constraints: fc.record({
    injuredBodyParts: fc.subarray(bodyPartSchema.options, { maxLength: 2 }),
    excludedExerciseIds: fc.subarray([
      'back-squat',
      'bench-press',
      'push-up',
      'pull-up',
      'assisted-pull-up',
      'dumbbell-row',
    ]),
    preferredExerciseIds: fc.array(exerciseIds, { maxLength: 4 }),
    swaps: fc.array(fc.record({ fromId: fc.constantFrom('back-squat', 'barbell-row'), toId: exerciseIds }), {
      maxLength: 2,
    }),
    equipment: fc.option(equipmentLists),
    timeLimitMin: fc.option(fc.integer({ min: 5, max: 90 })),
    goal: fc.option(fc.constantFrom(...trainingGoalSchema.options)),
  }),
});

/** Runs `checkPlan` on three consecutive plans of each generated lifter. */
function checkPlans(lifterArbitrary, checkPlan) {
  fc.assert(
    fc.property(
      lifterArbitrary,
      fc.constantFrom({}, { rpe: 6 }, { rpe: 10 }, { reps: 2 }),
      (lifter, changes) => {
        for (const plan of followPlans(3, lifter, changes).plans) checkPlan(plan, lifter);
      },
    ),
    OPTIONS,
  );
}

it('prescribes only loads that the equipment can make', () => {
  checkPlans(lifters, (plan, { profile: { unit }, settings, sessions }) => {
    const liftedKgs = sessions.flatMap(getAllSets).map(({ kg }) => kg);
    for (const { exerciseId, warmupSets, sets } of plan.exercises) {
      const exercise = BUNDLED_CATALOG.getExercise(exerciseId);
      const context = { exercise, unit, inventory: settings.inventories[unit] };
      for (const { kg } of [...warmupSets, ...sets]) {
        const weight = getDisplayWeight(kg, unit);
        if (isPlateLoaded(exercise)) expect(getBarTotal(getLoadedBar(kg, context))).toBe(weight);
        else if (!liftedKgs.includes(kg)) expect(weight % getLoadIncrement(exercise.equipment, unit)).toBe(0);
      }
    }
  });
});

it('selects only exercises that the equipment, exclusions and injuries allow', () => {
  checkPlans(lifters, (plan, { profile, constraints }) => {
    for (const { exerciseId } of plan.exercises) {
      const exercise = BUNDLED_CATALOG.getExercise(exerciseId);
      expect(['bodyweight', ...(constraints.equipment ?? profile.equipment)]).toContain(exercise.equipment);
      expect(constraints.excludedExerciseIds).not.toContain(exerciseId);
      expect(constraints.injuredBodyParts.filter((bodyPart) => loadsBodyPart(exercise, bodyPart))).toEqual(
        [],
      );
    }
  });
});

it('stays within the time limit', () => {
  checkPlans(lifters, (plan, { constraints }) => {
    expect(estimatePlanDurationSec(plan)).toBeLessThanOrEqual(60 * (constraints.timeLimitMin ?? Infinity));
  });
});

it('produces requests and plans that pass their schemas', () => {
  checkPlans(lifters, (plan, lifter) => {
    expect(workoutRequestSchema.safeParse(buildWorkoutRequest(buildLifter(lifter))).error).toBeUndefined();
    expect(workoutPlanSchema.safeParse(plan).error).toBeUndefined();
  });
});

it('gives every profile 2–4 main lifts and 1–3 accessories', () => {
  checkPlans(fc.record({ profile: profiles }), ({ exercises }) => {
    expect([2, 3, 4]).toContain(exercises.filter(({ role }) => role === 'main').length);
    expect([1, 2, 3]).toContain(exercises.filter(({ role }) => role === 'accessory').length);
  });
});
