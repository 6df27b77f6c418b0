import { z } from 'zod';
import { equipmentSchema, exerciseIdSchema } from '../exercises';
import { bodyPartSchema, trainingConstraintsSchema, trainingGoalSchema } from '../programming';
import { addDays, getWeekStart, localDateSchema, timestampSchema, type LocalDate } from '../time';
import { bodySideSchema, exerciseMentionSchema, type FactPeriod } from './intents';

const { timeLimitMin, daysPerWeek } = trainingConstraintsSchema.shape;

const coachFactSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('injury'), bodyPart: bodyPartSchema, side: bodySideSchema.nullable() }),
  z.object({ kind: z.literal('exclusion'), exercise: exerciseMentionSchema }),
  z.object({ kind: z.literal('preference'), exercise: exerciseMentionSchema, selectedId: exerciseIdSchema }),
  z.object({ kind: z.literal('swap'), exercise: exerciseMentionSchema, selectedId: exerciseIdSchema }),
  z.object({ kind: z.literal('equipment'), equipment: z.array(equipmentSchema) }),
  z.object({ kind: z.literal('timeLimit'), minutes: timeLimitMin }),
  z.object({ kind: z.literal('goal'), goal: trainingGoalSchema }),
  z.object({ kind: z.literal('schedule'), daysPerWeek: daysPerWeek.unwrap() }),
  z.object({ kind: z.literal('fatigue') }),
]);
export type CoachFact = z.infer<typeof coachFactSchema>;

/** Inclusive, in the lifter's calendar. */
export const memoryDatesSchema = z.object({ first: localDateSchema, last: localDateSchema });
export type MemoryDates = z.infer<typeof memoryDatesSchema>;

export const memoryKeySchema = z.string().regex(/^[\w:@-]{1,200}$/);

export const coachMemorySchema = z.object({
  key: memoryKeySchema,
  /** The fact in the lifter's words: `No lunges`. */
  value: z.string(),
  fact: coachFactSchema,
  /** Null for a lasting fact. */
  dates: memoryDatesSchema.nullable(),
  updatedAt: timestampSchema,
});
export type CoachMemory = z.infer<typeof coachMemorySchema>;

/** Returns the same string for facts that replace each other. */
export function getFactSubject(fact: CoachFact): string {
  if (fact.kind === 'injury') return `injury:${fact.bodyPart}:${fact.side ?? 'any'}`;
  if (!('exercise' in fact)) return fact.kind;
  const { ids } = fact.exercise;
  return ['exercise', ids[0], ids.length].join(':');
}

/** A temporary fact has its own key, so that the lasting one applies again when it expires. */
export function getMemoryKey(fact: CoachFact, dates: MemoryDates | null): string {
  return dates ? `${getFactSubject(fact)}@${dates.first}:${dates.last}` : getFactSubject(fact);
}

export function getMemoryDates(period: FactPeriod, today: LocalDate): MemoryDates | null {
  const monday = getWeekStart(today);
  switch (period) {
    case 'lasting':
      return null;
    case 'today':
      return { first: today, last: today };
    case 'tomorrow':
      return { first: addDays(today, 1), last: addDays(today, 1) };
    case 'thisWeek':
      return { first: today, last: addDays(monday, 6) };
    case 'nextWeek':
      return { first: addDays(monday, 7), last: addDays(monday, 13) };
  }
  if ('dayCount' in period) return { first: today, last: addDays(today, period.dayCount - 1) };
  if ('weekday' in period) {
    const dateThisWeek = addDays(monday, period.weekday);
    const date = dateThisWeek >= today ? dateThisWeek : addDays(dateThisWeek, 7);
    return { first: date, last: date };
  }
  const weekdayDate = addDays(monday, period.lastWeekday);
  return { first: today, last: weekdayDate > today ? weekdayDate : addDays(weekdayDate, 7) };
}

export function removeExpiredMemories(memories: readonly CoachMemory[], today: LocalDate): CoachMemory[] {
  return memories.filter(({ dates }) => !dates || dates.last >= today);
}

export function isMemoryActive({ dates }: CoachMemory, date: LocalDate): boolean {
  return !dates || (dates.first <= date && date <= dates.last);
}

export const memoryUpdatesSchema = z.object({
  saved: z.array(coachMemorySchema),
  deletedKeys: z.array(memoryKeySchema),
});
export type MemoryUpdates = z.infer<typeof memoryUpdatesSchema>;

export function applyMemoryUpdates(
  memories: readonly CoachMemory[],
  { saved = [], deletedKeys = [] }: Partial<MemoryUpdates>,
): CoachMemory[] {
  const removedKeys = new Set([...deletedKeys, ...saved.map(({ key }) => key)]);
  return [
    ...memories.filter(({ key }) => !removedKeys.has(key)),
    ...new Map(saved.map((memory) => [memory.key, memory])).values(),
  ];
}
