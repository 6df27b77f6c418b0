import { z } from 'zod';
import { exerciseIdSchema } from '../exercises';
import { sum } from '../math';
import { restSecSchema } from '../profile';
import { dayTypeSchema, kgSchema, repsSchema, rpeSchema } from '../sessions';
import { DAY_PRESCRIPTIONS } from './day-types';
import { backoffCauseSchema } from './rotation';
import { planFocusSchema } from './templates';

const SET_DURATION_SEC = 40;
/** Includes changing the plates. */
const WARMUP_DURATION_SEC = 60;

const plannedSetSchema = z.object({ kg: kgSchema, reps: repsSchema, rpe: rpeSchema });

const plannedExerciseSchema = z.object({
  exerciseId: exerciseIdSchema,
  role: z.enum(['main', 'accessory']),
  warmupSets: z.array(plannedSetSchema.omit({ rpe: true })).max(10),
  /** The working sets. */
  sets: z.array(plannedSetSchema).min(1).max(20),
  restSec: restSecSchema,
  isCalibrating: z.boolean(),
  /** True when there is no basis for a load, so the lifter has to enter one. */
  needsLoad: z.boolean(),
  /** The load without today's back-off; null when it is the same. */
  usualKg: kgSchema.nullable(),
  /** The load that the lifter chose in the preview; `sets` keep the suggestion. */
  chosenKg: kgSchema.optional(),
  /** One sentence for the lifter on why the load is what it is. */
  reason: z.string(),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;
export type ExerciseRole = PlannedExercise['role'];

export const workoutPlanSchema = z.object({
  dayType: dayTypeSchema,
  focus: planFocusSchema,
  backoffCause: backoffCauseSchema.nullable(),
  /** Empty when the constraints rule out every exercise. */
  exercises: z.array(plannedExerciseSchema).max(30),
  /** Short phrases for the lifter that name what shaped the plan: `Fits 30 minutes`. */
  notes: z.array(z.string()),
});
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;

export function getPlanTitle({ dayType, backoffCause }: WorkoutPlan): string {
  return `${DAY_PRESCRIPTIONS[dayType].label} day${backoffCause ? ', eased' : ''}`;
}

export function getSuggestedKg({ sets }: PlannedExercise): number {
  return sets[0]?.kg ?? 0;
}

export function getPlannedKg(planned: PlannedExercise): number {
  return planned.chosenKg ?? getSuggestedKg(planned);
}

export function estimatePlanDurationSec({ exercises }: Pick<WorkoutPlan, 'exercises'>): number {
  return sum(
    exercises.map(
      ({ warmupSets, sets, restSec }) =>
        warmupSets.length * WARMUP_DURATION_SEC + sets.length * (SET_DURATION_SEC + restSec),
    ),
  );
}
