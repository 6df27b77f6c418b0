import type { GetExercise } from '../../exercises';
import type { TrainingConstraints } from '../../programming';
import type { ExerciseMention, FactPeriod } from '../intents';
import type { LifterSnapshot } from '../lifter-snapshot';
import {
  applyMemoryUpdates,
  getFactSubject,
  getMemoryDates,
  getMemoryKey,
  isMemoryActive,
  type CoachFact,
  type CoachMemory,
  type MemoryDates,
  type MemoryUpdates,
} from '../memory';
import { getTrainingConstraints } from '../memory-constraints';
import { describeFact, describeMemoryDates } from '../memory-labels';
import type { CoachReply } from '../thread';

export interface ReplyContext {
  lifter: LifterSnapshot;
  getExercise: GetExercise;
  /** Unexpired, and with the updates from earlier intents of the message. */
  memories: readonly CoachMemory[];
  now: number;
  /** The memories that "forget that" refers to. */
  lastMemoryKeys: readonly string[];
  /** The dates that the lifter gave before the coach asked for the details. */
  pendingDates: MemoryDates | null;
}

/** The answer to one intent. */
export interface ReplyPart extends Partial<MemoryUpdates> {
  text: string;
  attachment?: CoachReply['attachment'];
  exercise?: ExerciseMention | null;
  pendingDates?: MemoryDates | null;
}

/** `pendingDates` replaces the two periods that the parser uses as defaults. */
export function getDates(period: FactPeriod, { lifter, pendingDates }: ReplyContext): MemoryDates | null {
  const isDefault = period === 'lasting' || period === 'today';
  if (isDefault && pendingDates && pendingDates.last >= lifter.today) return pendingDates;
  return getMemoryDates(period, lifter.today);
}

/** Returns the ending of a sentence: ` today`, or nothing for a lasting fact. */
export function describePeriod(period: FactPeriod, context: ReplyContext): string {
  const dates = getDates(period, context);
  return dates ? ` ${describeMemoryDates(dates, context.lifter.today)}` : '';
}

/** A lasting fact also deletes today's temporary facts on its subject from earlier turns, which would override it. */
export function saveFacts(
  facts: readonly CoachFact[],
  period: FactPeriod,
  context: ReplyContext,
): MemoryUpdates {
  const { lifter, getExercise, memories, now } = context;
  const dates = getDates(period, context);
  const subjects = dates ? [] : facts.map(getFactSubject);
  return {
    saved: facts.map((fact) => ({
      key: getMemoryKey(fact, dates),
      value: describeFact(fact, getExercise),
      fact,
      dates,
      updatedAt: now,
    })),
    deletedKeys: memories
      .filter(
        (memory) =>
          memory.updatedAt < now &&
          isMemoryActive(memory, lifter.today) &&
          subjects.includes(getFactSubject(memory.fact)),
      )
      .map(({ key }) => key),
  };
}

export function getConstraints(
  { memories, lifter }: ReplyContext,
  updates: Partial<MemoryUpdates> = {},
): TrainingConstraints {
  return getTrainingConstraints(applyMemoryUpdates(memories, updates), lifter.today);
}

export function mentionExercise(exerciseId: string, { getExercise }: ReplyContext): ExerciseMention {
  return { name: getExercise(exerciseId).name.toLowerCase(), ids: [exerciseId] };
}

/** Joins the sentences that are present. */
export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatList(heading: string, items: readonly string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}
