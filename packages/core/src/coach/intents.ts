import { z } from 'zod';
import type { Sport } from '../cardio';
import { exerciseIdSchema, type Equipment } from '../exercises';
import type { BodyPart, TrainingGoal } from '../programming';

/** An exercise as the lifter named it: `lunge` denotes every lunge. The most usual one is first in `ids`. */
export const exerciseMentionSchema = z.object({ name: z.string(), ids: z.array(exerciseIdSchema).min(1) });
export type ExerciseMention = z.infer<typeof exerciseMentionSchema>;

export const bodySideSchema = z.enum(['left', 'right']);

export interface BodyPartMention {
  bodyPart: BodyPart;
  side: z.infer<typeof bodySideSchema> | null;
}

/** How long a fact holds. `dayCount` includes today; a weekday is 0 for Monday. */
export type FactPeriod =
  | 'lasting'
  | 'today'
  | 'tomorrow'
  | 'thisWeek'
  | 'nextWeek'
  | { dayCount: number }
  | { lastWeekday: number }
  | { weekday: number };

export type FactKind =
  | 'injury'
  | 'exclusion'
  | 'preference'
  | 'swap'
  | 'equipment'
  | 'timeLimit'
  | 'goal'
  | 'schedule'
  | 'fatigue';

export const coachIntentTypeSchema = z.enum([
  'reportInjury',
  'clearInjury',
  'excludeExercise',
  'preferExercise',
  'swapExercise',
  'setEquipment',
  'setTimeLimit',
  'setGoal',
  'setSchedule',
  'reportFatigue',
  'askPlan',
  'askLoadReason',
  'askRecord',
  'askProgress',
  'askScore',
  'askMemory',
  'deleteMemory',
  'generateWorkout',
]);
export type CoachIntentType = z.infer<typeof coachIntentTypeSchema>;

/** A slot is null or empty when the message does not state it, as in "swap it". */
export type CoachIntent =
  | { type: 'reportInjury'; bodyParts: BodyPartMention[]; period: FactPeriod }
  | { type: 'clearInjury'; bodyParts: BodyPartMention[] }
  | { type: 'excludeExercise'; exercises: ExerciseMention[]; period: FactPeriod }
  | { type: 'preferExercise'; exercises: ExerciseMention[]; period: FactPeriod }
  | { type: 'swapExercise'; from: ExerciseMention | null; to: ExerciseMention | null; period: FactPeriod }
  | {
      type: 'setEquipment';
      /** What `available` and `unavailable` modify: nothing at all, the profile's equipment or today's. */
      base: 'none' | 'profile' | 'current';
      available: Equipment[];
      unavailable: Equipment[];
      /** Named by their exercise: "my gym has no leg press". */
      unavailableExercises: ExerciseMention[];
      period: FactPeriod;
    }
  | { type: 'setTimeLimit'; minutes: number | null; isUnlimited: boolean; period: FactPeriod }
  | { type: 'setGoal'; goal: TrainingGoal | null }
  | { type: 'setSchedule'; daysPerWeek: number | null; period: FactPeriod }
  | { type: 'reportFatigue' }
  | { type: 'askPlan'; exercises: ExerciseMention[] }
  | { type: 'askLoadReason'; exercises: ExerciseMention[] }
  | { type: 'askRecord'; exercises: ExerciseMention[]; sport: Sport | null }
  | { type: 'askProgress'; exercises: ExerciseMention[] }
  | { type: 'askScore' }
  | { type: 'askMemory' }
  | {
      type: 'deleteMemory';
      isEverything: boolean;
      /** The other slots name what to keep: "forget everything except my knee". */
      isInverted: boolean;
      isLatest: boolean;
      kinds: FactKind[];
      bodyParts: BodyPartMention[];
      exercises: ExerciseMention[];
    }
  | { type: 'generateWorkout'; isAlternative: boolean; hasFocus: boolean };

export type IntentOfType<TType extends CoachIntentType> = Extract<CoachIntent, { type: TType }>;
