import { z } from 'zod';
import { cardioEntrySchema } from '../cardio';
import { exerciseSchema } from '../exercises';
import { exerciseBlockSchema, sessionSchema, setEntrySchema } from '../sessions';

/**
 * The JSON in the last column of this app's export: the fields of the history that have no column.
 * `session` is on the first row of a session; `block` and a custom `exercise` are on the first row of a block.
 */
export const rowDetailsSchema = z
  .object({
    session: sessionSchema.pick({
      kind: true,
      dayType: true,
      isBackoff: true,
      utcOffsetMin: true,
      bodyweightKg: true,
      sourceIds: true,
    }),
    block: exerciseBlockSchema.pick({ restSec: true, isCalibrating: true }),
    exercise: exerciseSchema.omit({ id: true, name: true, custom: true }),
    set: setEntrySchema.pick({ targetKg: true, targetReps: true, targetRpe: true }),
    cardio: cardioEntrySchema.omit({ id: true, distanceM: true, durationSec: true, trackChunkCount: true }),
  })
  .partial();
export type RowDetails = z.infer<typeof rowDetailsSchema>;

/** Matches text that a spreadsheet would evaluate, also behind apostrophes, so that escaping is reversible. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;
