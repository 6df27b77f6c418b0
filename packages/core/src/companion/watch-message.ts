// What the watch sends to the phone. `targets/watch/Messages.swift` mirrors these schemas.
import { z } from 'zod';
import { exerciseIdSchema } from '../exercises';
import { repsSchema } from '../sessions';
import { SECOND_MS } from '../time';
import { weightUnitSchema } from '../units';
import { MAX_SET_DURATION_SEC } from '../workout';
import { watchTimeSchema } from './watch-snapshot';

const baseCommandSchema = z.object({
  id: z.string(),
  /** When the user acted. */
  issuedAt: watchTimeSchema,
});

const sessionCommandSchema = baseCommandSchema.extend({ sessionId: z.string() });

export const watchCommandSchema = z.discriminatedUnion('type', [
  baseCommandSchema.extend({ type: z.enum(['start']), optionId: z.string() }),
  sessionCommandSchema.extend({ type: z.enum(['addExercise']), optionId: exerciseIdSchema }),
  sessionCommandSchema.extend({
    type: z.enum(['logSet']),
    setId: z.string(),
    unit: weightUnitSchema,
    weight: z.number().nonnegative().optional(),
    reps: repsSchema.optional(),
    durationSec: z.number().min(0).max(MAX_SET_DURATION_SEC).optional(),
  }),
  sessionCommandSchema.extend({
    type: z.enum(['addSet', 'extendRest', 'skipRest', 'pause', 'resume', 'lap', 'finish']),
  }),
]);
export type WatchCommand = z.infer<typeof watchCommandSchema>;
export type LogSetCommand = Extract<WatchCommand, { type: 'logSet' }>;

export const watchMessageSchema = z.object({
  /**
   * Every unacknowledged command, oldest first. Because each message repeats the earlier commands, they are
   * applied in order whichever message arrives first.
   */
  commands: z.array(watchCommandSchema),
  heartRateBpm: z.number().positive().optional(),
});
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Leaves the commands unchecked, so that an invalid one can be acknowledged and does not block the others. */
export const watchEnvelopeSchema = watchMessageSchema.extend({
  commands: z.array(z.looseObject({ id: z.string() })),
});

const REAL_TIME_COMMAND_TIMEOUT_MS = 30 * SECOND_MS;
const REAL_TIME_COMMAND_TYPES: readonly WatchCommand['type'][] = ['start', 'pause', 'resume', 'lap'];

/** Returns true for a late command that cannot be backdated, and would surprise the user if applied at `now`. */
export function isWatchCommandExpired({ type, issuedAt }: WatchCommand, now: number): boolean {
  return REAL_TIME_COMMAND_TYPES.includes(type) && now - issuedAt > REAL_TIME_COMMAND_TIMEOUT_MS;
}
