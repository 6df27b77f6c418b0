import type { Exercise } from '../exercises';
import { getExerciseState, type PlanContext } from './plan-context';

const MIN_USEFUL_REPS = 5;
const TOO_EASY_REPS = 20;

/** Variations of one movement, easiest first. */
const PROGRESSIONS = [
  ['incline-push-up', 'push-up', 'decline-push-up'],
  ['bodyweight-squat', 'bodyweight-lunge'],
  ['glute-bridge', 'single-leg-glute-bridge', 'single-leg-hip-thrust'],
  ['lying-leg-raise', 'v-up'],
];

function isTooEasy(exerciseId: string, context: PlanContext): boolean {
  const { sessionCount, lastTopSet } = getExerciseState(exerciseId, context);
  return sessionCount > 0 && (lastTopSet?.reps ?? 0) >= TOO_EASY_REPS;
}

function isTooAdvanced(exerciseId: string, context: PlanContext): boolean {
  const { lastTopSet } = getExerciseState(exerciseId, context);
  return lastTopSet ? lastTopSet.reps < MIN_USEFUL_REPS : context.profile.experience === 'beginner';
}

/** Returns the variation of `exercise` that suits the lifter's reps, which may be `exercise` itself. */
export function selectProgressionStep(exercise: Exercise, context: PlanContext): Exercise {
  const ids = PROGRESSIONS.find((progression) => progression.includes(exercise.id)) ?? [];
  const index = ids.indexOf(exercise.id);
  const easierId = ids[index - 1];
  const harderId = ids[index + 1];
  if (harderId && isTooEasy(exercise.id, context))
    return selectProgressionStep(context.getExercise(harderId), context);
  if (easierId && isTooAdvanced(exercise.id, context) && !isTooEasy(easierId, context))
    return context.getExercise(easierId);
  return exercise;
}
