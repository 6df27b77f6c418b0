import { z } from 'zod';
import { exerciseIdSchema } from '../exercises';
import { sum } from '../math';
import { restSecSchema } from '../profile';
import {
  createBlock,
  createSet,
  dayTypeSchema,
  kgSchema,
  repsSchema,
  rpeSchema,
  type Session,
} from '../sessions';
import type { CreateId } from '../workout/edit-session';
import { DAY_PRESCRIPTIONS } from './day-types';

const SET_DURATION_SEC = 40;

const plannedExerciseSchema = z.object({
  exerciseId: exerciseIdSchema,
  sets: z.array(z.object({ kg: kgSchema, reps: repsSchema, rpe: rpeSchema })).min(1),
  restSec: restSecSchema,
  isCalibrating: z.boolean(),
  /** One sentence for the lifter on why the load is what it is. */
  reason: z.string(),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;

export const workoutPlanSchema = z.object({
  dayType: dayTypeSchema,
  backoffCause: z.enum(['readiness', 'effort']).nullable(),
  exercises: z.array(plannedExerciseSchema).min(1),
});
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;

export function getPlanTitle({ dayType, backoffCause }: WorkoutPlan): string {
  return `${DAY_PRESCRIPTIONS[dayType].label} day${backoffCause ? ', eased' : ''}`;
}

export function estimatePlanDurationSec(plan: WorkoutPlan): number {
  return sum(plan.exercises.map(({ sets, restSec }) => sets.length * (SET_DURATION_SEC + restSec)));
}

/** Returns the session fields that start `plan` in the logger. */
export function convertPlanToSession(
  plan: WorkoutPlan,
  createId: CreateId,
): Pick<Session, 'title' | 'dayType' | 'isBackoff' | 'blocks'> {
  const blocks = plan.exercises.map(({ exerciseId, restSec, isCalibrating, sets }) =>
    createBlock({
      id: createId(),
      exerciseId,
      restSec,
      isCalibrating,
      sets: sets.map(({ kg, reps, rpe }) =>
        createSet({ id: createId(), kg, reps, targetKg: kg, targetReps: reps, targetRpe: rpe }),
      ),
    }),
  );
  return { title: getPlanTitle(plan), dayType: plan.dayType, isBackoff: plan.backoffCause !== null, blocks };
}
