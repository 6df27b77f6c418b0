import { z } from 'zod';
import { MAX_MACHINE_KG, MAX_REPS } from '../limits';
import { clamp, roundToStep } from '../math';
import { timestampSchema } from '../time';

export const MIN_RPE = 6;
export const MAX_RPE = 10;
export const RPE_STEP = 0.5;

export const kgSchema = z.number().min(0).max(MAX_MACHINE_KG);
export const repsSchema = z.int().min(0).max(MAX_REPS);
export const rpeSchema = z.number().min(MIN_RPE).max(MAX_RPE).multipleOf(RPE_STEP);

export const setTypeSchema = z.enum(['normal', 'warmup', 'drop', 'failure']);
export type SetType = z.infer<typeof setTypeSchema>;

export const setEntrySchema = z.object({
  /** Unique within the session. */
  id: z.string().min(1).max(64),
  type: setTypeSchema,
  kg: kgSchema,
  reps: repsSchema,
  durationSec: z.number().nonnegative().nullable(),
  distanceM: z.number().nonnegative().nullable(),
  rpe: rpeSchema.nullable(),
  targetKg: kgSchema.nullable(),
  targetReps: repsSchema.nullable(),
  targetRpe: rpeSchema.nullable(),
  /** Null while the set is pending; its values are then the prefilled suggestion. */
  loggedAt: timestampSchema.nullable(),
});
export type SetEntry = z.infer<typeof setEntrySchema>;

/** A set without its identity. An absent field means null, or `normal` for `type`. */
export type SetValues = Pick<SetEntry, 'kg' | 'reps'> & Partial<Omit<SetEntry, 'id' | 'loggedAt'>>;

/** Returns a new id for a set or a block. */
export type CreateId = () => string;

export function createSet(fields: Pick<SetEntry, 'id'> & Partial<SetEntry>): SetEntry {
  return {
    type: 'normal',
    kg: 0,
    reps: 0,
    durationSec: null,
    distanceM: null,
    rpe: null,
    targetKg: null,
    targetReps: null,
    targetRpe: null,
    loggedAt: null,
    ...fields,
  };
}

export function isWorkingSet(set: SetValues): boolean {
  return set.type !== 'warmup';
}

export function isLogged(set: SetEntry): boolean {
  return set.loggedAt !== null;
}

export function clearSetTargets(set: SetEntry): SetEntry {
  return { ...set, targetKg: null, targetReps: null, targetRpe: null };
}

/** Returns the nearest value that `rpeSchema` accepts. */
export function roundRpe(rpe: number): number {
  return clamp(roundToStep(rpe, RPE_STEP), MIN_RPE, MAX_RPE);
}
