import { z } from 'zod';
import { exerciseIdSchema, type Exercise, type GetExercise, type LoadContext } from '../exercises';
import {
  restSecSchema,
  type ExerciseSettings,
  type Experience,
  type Profile,
  type Settings,
} from '../profile';
import { isWorkingSet, kgSchema, repsSchema, type DayType, type SessionSummary } from '../sessions';
import { createScopeFilter } from '../records';
import { localDateSchema, type LocalDate } from '../time';
import { loadCauseSchema } from './adaptation';
import { convertToEffectiveKg } from './effective-load';
import { hasMissedReps, isTooHard, TOO_EASY_RPE } from './effort';
import { countWholeWeeks } from './layoff';
import { LIFT_RATIOS } from './lift-ratios';
import { findAssistedPair } from './templates';
import { getMainLiftResult, getProvenE1rm, WorkingE1rmReplay, type LiftPerformance } from './working-e1rm';

const LEVEL_FACTORS: Record<Experience, number> = { beginner: 0.6, intermediate: 1, advanced: 1.4 };
const NON_MALE_FACTOR = 0.6;

/** The heaviest load of the last session that was not a back-off, and the fewest reps at that load. */
const lastTopSetSchema = z.object({
  effectiveKg: z.number(),
  reps: repsSchema,
  effort: z.enum(['easy', 'normal', 'hard', 'missed']),
  ageWeeks: z.int().nonnegative(),
});
export type LastTopSet = z.infer<typeof lastTopSetSchema>;

const bestSetSchema = z.object({ kg: kgSchema, reps: repsSchema, localDate: localDateSchema });

/** Everything that the generator needs from the history of one exercise. */
export const exerciseStateSchema = z.object({
  exerciseId: exerciseIdSchema,
  /** In the last 12 weeks. */
  sessionCount: z.int().nonnegative(),
  workingE1rm: z
    .object({
      e1rmKg: z.number(),
      isCalibrating: z.boolean(),
      restSec: restSecSchema,
      cause: loadCauseSchema,
    })
    .nullable(),
  lastTopSet: lastTopSetSchema.nullable(),
  /** The set of the last 12 weeks that shows the most strength. */
  bestSet: bestSetSchema.nullable(),
  /** Whole weeks since the last session, a back-off included. */
  idleWeekCount: z.int().nonnegative(),
  /** The heaviest load lifted in the last normal session of the coming day type. */
  lastDayTypeKg: kgSchema.nullable(),
});
export type ExerciseState = z.infer<typeof exerciseStateSchema>;

/** The lifter's documents that decide units, loads and rest. */
export interface LifterSetup {
  profile: Profile;
  settings: Settings;
  exerciseSettings: readonly ExerciseSettings[];
}

export function findExerciseSettings(exerciseId: string, setup: LifterSetup): ExerciseSettings | undefined {
  return setup.exerciseSettings.find((settings) => settings.exerciseId === exerciseId);
}

export function createLoadContext(exercise: Exercise, setup: LifterSetup): LoadContext {
  const unit = findExerciseSettings(exercise.id, setup)?.unit ?? setup.profile.unit;
  return { exercise, unit, inventory: setup.settings.inventories[unit] };
}

/** Returns null for an exercise without a lift ratio, such as a custom one. */
export function estimateStartingE1rm(
  exerciseId: string,
  { bodyweightKg, experience, sex }: Pick<Profile, 'bodyweightKg' | 'experience' | 'sex'>,
): number | null {
  const liftRatio = LIFT_RATIOS[exerciseId];
  if (typeof liftRatio !== 'number') return null;
  return bodyweightKg * liftRatio * LEVEL_FACTORS[experience] * (sex === 'male' ? 1 : NON_MALE_FACTOR);
}

/** Returns the id under which the exercise's state is kept: an assisted exercise uses its unassisted one. */
export function getStateId(exerciseId: string): string {
  return findAssistedPair(exerciseId)?.unassistedId ?? exerciseId;
}

/** Returns the performances by `getStateId`, oldest first. The most recently trained exercise is the last key. */
export function groupLiftPerformances(
  sessions: readonly SessionSummary[],
  getExercise: GetExercise,
  setup: LifterSetup,
): Map<string, LiftPerformance[]> {
  const performancesById = new Map<string, LiftPerformance[]>();
  for (const session of sessions) {
    for (const block of session.blocks) {
      const sets = block.sets.filter(isWorkingSet);
      if (sets.length === 0) continue;
      const stateId = getStateId(block.exerciseId);
      const performances = performancesById.get(stateId) ?? [];
      const last = performances.at(-1);
      if (last?.session === session && last.context.exercise.id === block.exerciseId) {
        last.sets = [...last.sets, ...sets];
      } else {
        const context = createLoadContext(getExercise(block.exerciseId), setup);
        performances.push({ session, sets, context: { ...context, bodyweightKg: session.bodyweightKg } });
      }
      performancesById.delete(stateId);
      performancesById.set(stateId, performances);
    }
  }
  return performancesById;
}

function getEffort(sets: LiftPerformance['sets']): LastTopSet['effort'] {
  if (sets.some(hasMissedReps)) return 'missed';
  if (sets.some(isTooHard)) return 'hard';
  return sets.at(-1)?.rpe === TOO_EASY_RPE ? 'easy' : 'normal';
}

/** Uses today's bodyweight, so that a change of bodyweight does not become added weight. */
function getTopSet(performance: LiftPerformance, bodyweightKg: number, today: LocalDate): LastTopSet {
  const { session, sets } = performance;
  const context = { ...performance.context, bodyweightKg };
  const effectiveKg = Math.max(...sets.map(({ kg }) => convertToEffectiveKg(kg, context)));
  const topSets = sets.filter(({ kg }) => convertToEffectiveKg(kg, context) === effectiveKg);
  return {
    effectiveKg,
    reps: Math.min(...topSets.map(({ reps }) => reps)),
    effort: getEffort(topSets),
    ageWeeks: countWholeWeeks(session.localDate, today),
  };
}

function findBestSet(performances: readonly LiftPerformance[]): ExerciseState['bestSet'] {
  let bestSet: ExerciseState['bestSet'] = null;
  let bestE1rmKg = 0;
  for (const { session, sets, context } of performances) {
    for (const set of sets) {
      const e1rmKg = getProvenE1rm(set, context);
      if (e1rmKg <= bestE1rmKg) continue;
      bestSet = { kg: set.kg, reps: set.reps, localDate: session.localDate };
      bestE1rmKg = e1rmKg;
    }
  }
  return bestSet;
}

export function getExerciseState(
  exerciseId: string,
  performances: readonly LiftPerformance[],
  setup: LifterSetup,
  { today, dayType }: { today: LocalDate; dayType: DayType },
): ExerciseState {
  const replay = new WorkingE1rmReplay({
    experience: setup.profile.experience,
    defaultRestSec: findExerciseSettings(exerciseId, setup)?.restSec ?? setup.settings.defaultRestSec,
    estimateKg: estimateStartingE1rm(exerciseId, setup.profile),
  });
  for (const performance of performances) replay.addPerformance(performance);

  const isCurrent = createScopeFilter('current', today);
  const currentPerformances = performances.filter(({ session }) => isCurrent(session.localDate));
  const normalPerformances = performances.filter(({ session }) => !session.isBackoff);
  const lastNormal = normalPerformances.at(-1);
  const lastOfDayType = normalPerformances.findLast(({ session }) => session.dayType === dayType);
  const lastResult = lastOfDayType && getMainLiftResult(lastOfDayType);
  return {
    exerciseId,
    sessionCount: currentPerformances.length,
    workingE1rm: replay.getWorkingE1rm(today),
    lastTopSet: lastNormal ? getTopSet(lastNormal, setup.profile.bodyweightKg, today) : null,
    bestSet: findBestSet(currentPerformances),
    idleWeekCount: countWholeWeeks(performances.at(-1)?.session.localDate ?? today, today),
    lastDayTypeKg: lastResult ? Math.max(...lastResult.sets.map(({ kg }) => kg)) : null,
  };
}
