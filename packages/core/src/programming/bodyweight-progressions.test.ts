import { expect, it } from 'vitest';
import { buildLiftSession } from '../../test/builders';
import { findPlanned, followPlans, generatePlan, listExerciseIds } from '../../test/plan-builders';

const BEGINNER = { equipment: [], experience: 'beginner' };

function planAfter(exerciseId, reps, constraints = {}) {
  const sessions = [buildLiftSession(exerciseId, [{ kg: 0, reps }])];
  return generatePlan({ profile: { equipment: [] }, sessions, constraints });
}

it('starts a beginner on incline push-ups', () => {
  expect(listExerciseIds(generatePlan({ profile: BEGINNER }))).toContain('incline-push-up');
});

it('keeps a beginner’s main lifts after the first session', () => {
  const [firstPlan, secondPlan] = followPlans(2, { profile: BEGINNER }).plans;
  expect(listExerciseIds(secondPlan, 'main')).toEqual(listExerciseIds(firstPlan, 'main'));
});

it.each([
  [4, 'incline-push-up'],
  [19, 'push-up'],
  [20, 'decline-push-up'],
])('follows sets of %d push-ups with %s', (reps, expected) => {
  expect(listExerciseIds(planAfter('push-up', reps))[1]).toBe(expected);
});

it('keeps an outgrown exercise when the harder one is excluded', () => {
  const plan = planAfter('push-up', 20, { excludedExerciseIds: ['decline-push-up'] });
  expect(listExerciseIds(plan)[1]).toBe('push-up');
});

it('adds no reps beyond 30', () => {
  expect(findPlanned(planAfter('inverted-row', 30), 'inverted-row').sets[0].reps).toBe(30);
});
