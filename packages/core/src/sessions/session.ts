import { z } from 'zod';
import { cardioEntrySchema } from '../cardio/cardio-entry';
import { exerciseIdSchema } from '../exercises';
import {
  MAX_CARDIO_ENTRIES_PER_SESSION,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SETS_PER_SESSION,
  MAX_SOURCE_IDS_PER_SESSION,
} from '../limits';
import { bodyweightKgSchema, restSecSchema } from '../profile';
import { localDateSchema, timestampSchema, toLocalDate } from '../time';
import { setEntrySchema } from './set-entry';

export const dayTypeSchema = z.enum(['volume', 'medium', 'intensity']);
export type DayType = z.infer<typeof dayTypeSchema>;

export const SUPERSET_LETTERS: readonly string[] = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const sourceIdsSchema = z.array(z.string().max(300)).max(MAX_SOURCE_IDS_PER_SESSION);

/** Consecutive sets of one exercise. An exercise can have several blocks in a session. */
export const exerciseBlockSchema = z.object({
  /** Unique within the session. */
  id: z.string().min(1).max(64),
  exerciseId: exerciseIdSchema,
  notes: noteSchema,
  /** Blocks with the same letter form a superset. */
  supersetGroup: z
    .string()
    .regex(/^[A-Z]{1,2}$/)
    .nullable(),
  restSec: restSecSchema,
  /** True when the generator had no history for the exercise and estimated its loads. */
  isCalibrating: z.boolean(),
  sets: z.array(setEntrySchema),
});
export type ExerciseBlock = z.infer<typeof exerciseBlockSchema>;

export const sessionSchema = z.object({
  id: z.uuid(),
  kind: z.enum(['strength', 'cardio']),
  status: z.enum(['planned', 'active', 'completed', 'discarded']),
  title: z.string().max(MAX_NAME_LENGTH),
  notes: noteSchema,
  dayType: z.enum([...dayTypeSchema.options, 'none']),
  isBackoff: z.boolean(),
  /** The routine that the session was started from. It can have been deleted since. */
  routineId: z.uuid().nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Fixed at the start of the session; travel does not change it. */
  localDate: localDateSchema,
  utcOffsetMin: z.int().min(-720).max(840),
  bodyweightKg: bodyweightKgSchema,
  source: z.enum(['app', 'health', 'import', 'platform']),
  /** `provider:externalId` of every outside copy of this session. */
  sourceIds: sourceIdsSchema,
  /** Null unless `source` is `app`. */
  recordingDeviceId: z.uuid().nullable(),
  /** When the user last edited the completed session. */
  editedAt: timestampSchema.nullable(),
  healthExportedAt: timestampSchema.nullable(),
  blocks: z
    .array(exerciseBlockSchema)
    .max(MAX_SETS_PER_SESSION)
    .refine((blocks) => getAllSets({ blocks }).length <= MAX_SETS_PER_SESSION, {
      error: `A session holds at most ${MAX_SETS_PER_SESSION} sets`,
    }),
  cardio: z.array(cardioEntrySchema).max(MAX_CARDIO_ENTRIES_PER_SESSION),
});
export type Session = z.infer<typeof sessionSchema>;

type RequiredSessionFields = Pick<Session, 'id' | 'startedAt' | 'utcOffsetMin' | 'bodyweightKg'>;

/** Returns an empty active strength session, with `fields` applied. */
export function createSession(fields: RequiredSessionFields & Partial<Session>): Session {
  return {
    kind: 'strength',
    status: 'active',
    title: 'Strength',
    notes: '',
    dayType: 'none',
    isBackoff: false,
    routineId: null,
    endedAt: null,
    localDate: toLocalDate(fields.startedAt, fields.utcOffsetMin),
    source: 'app',
    sourceIds: [],
    recordingDeviceId: null,
    editedAt: null,
    healthExportedAt: null,
    blocks: [],
    cardio: [],
    ...fields,
  };
}

export function createBlock(
  fields: Pick<ExerciseBlock, 'id' | 'exerciseId' | 'restSec'> & Partial<ExerciseBlock>,
): ExerciseBlock {
  return { notes: '', supersetGroup: null, isCalibrating: false, sets: [], ...fields };
}

export function getAllSets<TSet>({ blocks }: { blocks: readonly { sets: readonly TSet[] }[] }): TSet[] {
  return blocks.flatMap((block) => block.sets);
}

export function getExerciseSets<TSet>(
  { blocks }: { blocks: readonly { exerciseId: string; sets: readonly TSet[] }[] },
  exerciseId: string,
): TSet[] {
  return blocks.flatMap((block) => (block.exerciseId === exerciseId ? block.sets : []));
}
