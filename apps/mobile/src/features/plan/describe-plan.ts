import {
  DAY_PRESCRIPTIONS,
  estimatePlanDurationSec,
  SESSION_TEMPLATES,
  type GetExercise,
  type WorkoutPlan,
} from '@tracker/core';

/** Returns `4 × 5–6 at 77%` or, when no weights follow the day's scheme, the focus. */
export function describePlanScheme(plan: WorkoutPlan, getExercise: GetExercise): string {
  const { repRange, e1rmFraction } = DAY_PRESCRIPTIONS[plan.dayType];
  const setCounts = plan.exercises
    .filter(({ role, exerciseId }) => role === 'main' && getExercise(exerciseId).tracking === 'weightReps')
    .map(({ sets }) => sets.length);
  if (setCounts.length === 0) return SESSION_TEMPLATES[plan.focus].label;
  const intensity = plan.backoffCause ? '' : ` at ${Math.round(e1rmFraction * 100)}%`;
  return `${Math.max(...setCounts)} × ${repRange}${intensity}`;
}

export function describePlanDuration(plan: WorkoutPlan): string {
  return `about ${Math.round(estimatePlanDurationSec(plan) / 60)} min`;
}
