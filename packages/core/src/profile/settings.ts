import { z } from 'zod';
import { exerciseIdSchema } from '../exercises';
import { MAX_REST_SEC } from '../limits';
import { DEFAULT_INVENTORIES, inventorySchema } from '../plates';
import { weightUnitSchema } from '../units';

export const SETTINGS_ID = 'settings';

export const restSecSchema = z.int().min(0).max(MAX_REST_SEC);

export const settingsSchema = z.object({
  defaultRestSec: restSecSchema,
  inventories: z.object({ kg: inventorySchema, lb: inventorySchema }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { defaultRestSec: 150, inventories: DEFAULT_INVENTORIES };

/** Overrides for one exercise; null selects the profile's unit or the default rest. */
export const exerciseSettingsSchema = z.object({
  exerciseId: exerciseIdSchema,
  unit: weightUnitSchema.nullable(),
  restSec: restSecSchema.nullable(),
});
export type ExerciseSettings = z.infer<typeof exerciseSettingsSchema>;

export function getExerciseSettingsId(exerciseId: string): string {
  return `exerciseSettings:${exerciseId}`;
}
