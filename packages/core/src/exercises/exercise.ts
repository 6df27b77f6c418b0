import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';

export const MAX_ALIAS_COUNT = 50;
export const MAX_SPECIAL_BAR_KG = 100;

export const exerciseIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

export const patternSchema = z.enum(['squat', 'hinge', 'press', 'pull', 'accessory']);
export type Pattern = z.infer<typeof patternSchema>;

export const equipmentSchema = z.enum([
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'smith',
  'kettlebell',
  'band',
  'pullUpBar',
  'bodyweight',
  'other',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

/** In a `bodyweight` set `kg` is the added weight; in an `assisted` set it is the assistance. */
export const trackingTypeSchema = z.enum([
  'weightReps',
  'bodyweight',
  'assisted',
  'duration',
  'distanceDuration',
]);
export type TrackingType = z.infer<typeof trackingTypeSchema>;

export const muscleSchema = z.enum([
  'chest',
  'shoulders',
  'triceps',
  'biceps',
  'forearms',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'abductors',
  'calves',
  'neck',
]);
export type Muscle = z.infer<typeof muscleSchema>;

export const exerciseSchema = z.object({
  id: exerciseIdSchema,
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  aliases: z.array(z.string().max(MAX_NAME_LENGTH)).max(MAX_ALIAS_COUNT),
  pattern: patternSchema,
  equipment: equipmentSchema,
  tracking: trackingTypeSchema,
  primaryMuscles: z.array(muscleSchema).max(18),
  secondaryMuscles: z.array(muscleSchema).max(18),
  /** True for pull-ups, chin-ups and dips, whose e1RM includes the lifter's bodyweight. */
  liftsBodyweight: z.boolean(),
  /** The weight of a special bar; null selects the inventory's default bar. */
  barKg: z.number().positive().max(MAX_SPECIAL_BAR_KG).nullable(),
  custom: z.boolean(),
  isArchived: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** Resolves a bundled or custom exercise id. */
export type GetExercise = (exerciseId: string) => Exercise;

const UNWEIGHTED_EQUIPMENT: readonly Equipment[] = ['bodyweight', 'pullUpBar', 'band'];

export function getDefaultTracking(equipment: Equipment): TrackingType {
  return UNWEIGHTED_EQUIPMENT.includes(equipment) ? 'bodyweight' : 'weightReps';
}

/** True when the exercise's sets have a time or a distance instead of reps. */
export function isTimedExercise({ tracking }: Exercise): boolean {
  return tracking === 'duration' || tracking === 'distanceDuration';
}

/** A bodyweight exercise needs none of `equipment`. */
export function hasEquipmentFor(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment === 'bodyweight' || equipment.includes(exercise.equipment);
}

export function createExercise(fields: Pick<Exercise, 'id' | 'name'> & Partial<Exercise>): Exercise {
  return {
    aliases: [],
    pattern: 'accessory',
    equipment: 'other',
    tracking: 'weightReps',
    primaryMuscles: [],
    secondaryMuscles: [],
    liftsBodyweight: false,
    barKg: null,
    custom: false,
    isArchived: false,
    ...fields,
  };
}
