import { z } from 'zod';
import { exerciseIdSchema } from '../exercises';
import { restSecSchema } from '../profile';
import { createScopeFilter } from '../records';
import { kgSchema, repsSchema, type DayType } from '../sessions';
import { localDateSchema, type LocalDate } from '../time';
import { loadCauseSchema } from './adaptation';
import { convertToEffectiveKg } from './effective-load';
import { hasMissedReps, isTooHard, TOO_EASY_RPE } from './effort';
import { countWholeWeeks } from './layoff';
import type { LiftPerformance } from './lift-performances';
import { getConfiguredRestSec, type LifterSetup } from './lifter-setup';
import { estimateStartingE1rm } from './starting-e1rm';
import { getMainLiftResult, getProvenE1rm, WorkingE1rmReplay } from './working-e1rm';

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

function findHighestE1rmSet(performances: readonly LiftPerformance[]): ExerciseState['bestSet'] {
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

export function buildExerciseState(
  exerciseId: string,
  performances: readonly LiftPerformance[],
  setup: LifterSetup,
  { today, dayType }: { today: LocalDate; dayType: DayType },
): ExerciseState {
  const replay = new WorkingE1rmReplay({
    experience: setup.profile.experience,
    defaultRestSec: getConfiguredRestSec(exerciseId, setup),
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
    bestSet: findHighestE1rmSet(currentPerformances),
    idleWeekCount: countWholeWeeks(performances.at(-1)?.session.localDate ?? today, today),
    lastDayTypeKg: lastResult ? Math.max(...lastResult.sets.map(({ kg }) => kg)) : null,
  };
}
