import { z } from 'zod';
import type { Endpoint } from '../api';
import { BUNDLED_CATALOG, exerciseIdSchema } from '../exercises';
import type { History } from '../history';
import { profileSchema, settingsSchema, type Profile, type Settings } from '../profile';
import { getBests, getRecordKind } from '../records';
import type { LocalDate } from '../time';
import { getBackoffCause, getNextDayType } from './day-types';
import { workoutPlanSchema } from './plan';

export const workoutRequestSchema = workoutPlanSchema.pick({ dayType: true, backoffCause: true }).extend({
  profile: profileSchema,
  settings: settingsSchema,
  e1rmKgByExerciseId: z.record(exerciseIdSchema, z.number().positive().max(1400)),
});
export type WorkoutRequest = z.infer<typeof workoutRequestSchema>;

export const generateWorkoutEndpoint = {
  method: 'POST',
  path: '/v1/coach/workout',
  summary: 'Generate the next workout; requires an entitlement',
  input: workoutRequestSchema,
  output: workoutPlanSchema,
} satisfies Endpoint;

interface LifterState {
  profile: Profile;
  settings: Settings;
  history: History;
  readiness: number | null;
  today: LocalDate;
}

export function buildWorkoutRequest({
  profile,
  settings,
  history,
  readiness,
  today,
}: LifterState): WorkoutRequest {
  const e1rmKgByExerciseId: Record<string, number> = {};
  for (const exercise of BUNDLED_CATALOG.exercises) {
    const { best } = getBests(history.getPerformances(exercise.id), exercise, 'current', today);
    if (best && getRecordKind(exercise) === 'e1rm') e1rmKgByExerciseId[exercise.id] = best.value;
  }
  return {
    profile,
    settings,
    e1rmKgByExerciseId,
    dayType: getNextDayType(history),
    backoffCause: getBackoffCause(history, readiness, today),
  };
}
