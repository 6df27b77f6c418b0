import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_SETS_PER_SESSION } from '../limits';
import {
  exerciseBlockSchema,
  getAllSets,
  setEntrySchema,
  type ExerciseBlock,
  type Session,
} from '../sessions';
import { defineDocument } from '../sync/document-definition';
import { timestampSchema } from '../time';
import { getSetMeasurements } from '../workout';

const routineBlockSchema = exerciseBlockSchema
  .pick({ exerciseId: true, notes: true, supersetGroup: true })
  .extend({
    sets: z.array(
      setEntrySchema.pick({ type: true, kg: true, reps: true, durationSec: true, distanceM: true }),
    ),
  });
export type RoutineBlock = z.infer<typeof routineBlockSchema>;

export const routineSchema = z.object({
  id: z.uuid(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  /** When the measurements of the sets were current. Later sessions take precedence over them. */
  setsUpdatedAt: timestampSchema,
  blocks: z
    .array(routineBlockSchema)
    .min(1)
    .max(MAX_SETS_PER_SESSION)
    .refine((blocks) => getAllSets({ blocks }).length <= MAX_SETS_PER_SESSION, {
      error: `A routine holds at most ${MAX_SETS_PER_SESSION} sets`,
    }),
});
export type Routine = z.infer<typeof routineSchema>;

export const routineDocument = defineDocument(routineSchema, ({ id }) => id);

/** Returns the repeatable part of `block`: no ids, targets, RPE or log times. */
export function toRoutineBlock({ exerciseId, notes, supersetGroup, sets }: ExerciseBlock): RoutineBlock {
  return {
    exerciseId,
    notes,
    supersetGroup,
    sets: sets.map((set) => ({ type: set.type, ...getSetMeasurements(set) })),
  };
}

export function createRoutine(fields: Omit<Routine, 'blocks'>, blocks: readonly ExerciseBlock[]): Routine {
  return { ...fields, blocks: blocks.map(toRoutineBlock) };
}

/** A session without a `routineId`, such as an imported one, belongs to the routine that is named after it. */
export function isRoutineSession(session: Pick<Session, 'routineId' | 'title'>, routine: Routine): boolean {
  return session.routineId === null ? session.title === routine.name : session.routineId === routine.id;
}

function serializeStructure(blocks: readonly RoutineBlock[]): string {
  return JSON.stringify(
    blocks.map(({ exerciseId, notes, supersetGroup, sets }) => [
      exerciseId,
      notes,
      supersetGroup,
      sets.map(({ type }) => type),
    ]),
  );
}

/** Returns true when `blocks` differ from `routine` in more than the measurements, which prefilling carries over. */
export function differsFromRoutine(blocks: readonly RoutineBlock[], routine: Routine): boolean {
  return serializeStructure(blocks) !== serializeStructure(routine.blocks);
}

function isNameUsed(name: string, routines: readonly Routine[]): boolean {
  return routines.some((routine) => routine.name.toLowerCase() === name.toLowerCase());
}

/** Returns user-facing text, or null when the trimmed `name` is valid beside `otherRoutines`. */
export function getRoutineNameError(name: string, otherRoutines: readonly Routine[]): string | null {
  if (name === '') return 'Give your routine a name.';
  return isNameUsed(name, otherRoutines) ? 'You already have a routine with this name.' : null;
}

/** Returns `name`, or `name 2`, `name 3`… when one of `routines` has it. */
export function getFreeRoutineName(name: string, routines: readonly Routine[]): string {
  let candidate = name;
  for (let copyNumber = 2; isNameUsed(candidate, routines); copyNumber += 1) {
    const suffix = ` ${copyNumber}`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
