// Accessories add reps from 8 to 12, then one load increment. Exercises without a load only add reps.
import { isPlateLoaded } from '../exercises';
import { clamp } from '../math';
import type { Experience } from '../profile';
import { getEpleyFactor } from '../records';
import { convertToKg, formatCount, getDisplayWeight } from '../units';
import { convertToEffectiveKg, getIncrementKg, roundToSetKg, type LiftContext } from './effective-load';
import type { ExerciseState, LastTopSet } from './exercise-state';
import { getLayoffFactor } from './layoff';
import { ESTIMATE_REASON, explainLayoff } from './load-reason';
import type { SetTarget } from './main-lift';

export const MIN_ACCESSORY_REPS = 8;
const MAX_ACCESSORY_REPS = 12;
const MAX_UNLOADED_REPS = 30;
const FIRST_ACCESSORY_E1RM_FRACTION = 0.7;
const FIRST_UNLOADED_REPS: Record<Experience, number> = { beginner: 8, intermediate: 10, advanced: 12 };

export interface ExplainedTarget extends SetTarget {
  reason: string;
  isCalibrating?: boolean;
}

/** Returns the reps that follow `last` at the same load, at most `maxReps`. */
function progressReps({ reps: lastReps, effort }: LastTopSet, maxReps: number): Omit<ExplainedTarget, 'kg'> {
  if (effort === 'missed' || effort === 'hard') {
    const clause = effort === 'missed' ? 'you missed reps last time' : 'last time felt hard';
    return { reps: clamp(lastReps, 1, maxReps), reason: `No increase today: ${clause}.` };
  }
  const reps = Math.min(maxReps, lastReps + (effort === 'easy' ? 2 : 1));
  if (reps <= lastReps) return { reps, reason: 'No increase today: your equipment has no next step up.' };
  const clause = effort === 'easy' ? 'last time felt easy' : `you made sets of ${lastReps} last time`;
  return { reps, reason: `Up ${formatCount(reps - lastReps, 'rep')}: ${clause}.` };
}

/** A dumbbell or machine weight that was lifted exists, even between the usual increments. */
function repeatLoad({ effectiveKg }: LastTopSet, context: LiftContext): number {
  const { exercise, unit } = context;
  const isFixedWeight = exercise.tracking === 'weightReps' && !isPlateLoaded(exercise) && effectiveKg > 0;
  const isLoggedInUnit = convertToKg(getDisplayWeight(effectiveKg, unit), unit) === effectiveKg;
  return isFixedWeight && isLoggedInUnit ? effectiveKg : roundToSetKg(effectiveKg, context);
}

export function getUnloadedTarget(
  { lastTopSet }: ExerciseState,
  experience: Experience,
  context: LiftContext,
): ExplainedTarget {
  if (!lastTopSet)
    return {
      kg: 0,
      reps: FIRST_UNLOADED_REPS[experience],
      reason: 'A starting point; the reps rise each time you make them all.',
    };
  const kg = roundToSetKg(lastTopSet.effectiveKg, context);
  const layoffFactor = getLayoffFactor(lastTopSet.ageWeeks);
  if (layoffFactor < 1)
    return {
      kg,
      reps: Math.max(1, Math.floor(lastTopSet.reps * layoffFactor)),
      reason: explainLayoff(lastTopSet.ageWeeks),
    };
  if (lastTopSet.reps >= MAX_UNLOADED_REPS)
    return {
      kg,
      reps: lastTopSet.reps,
      reason: 'More reps would add little; add weight or swap it for a harder exercise.',
    };
  return { kg, ...progressReps(lastTopSet, MAX_UNLOADED_REPS) };
}

/** Returns null when there is neither history nor an estimate. */
export function getAccessoryTarget(
  { lastTopSet, workingE1rm }: ExerciseState,
  context: LiftContext,
): ExplainedTarget | null {
  function restartRange(effectiveKg: number, reason: string): ExplainedTarget {
    return { kg: roundToSetKg(effectiveKg, context), reps: MIN_ACCESSORY_REPS, reason };
  }

  if (!lastTopSet) {
    if (!workingE1rm) return null;
    return {
      ...restartRange(FIRST_ACCESSORY_E1RM_FRACTION * workingE1rm.e1rmKg, ESTIMATE_REASON),
      isCalibrating: true,
    };
  }
  const { effectiveKg, reps, effort, ageWeeks } = lastTopSet;
  const repsFactor = Math.min(1, getEpleyFactor(reps) / getEpleyFactor(MIN_ACCESSORY_REPS));
  const layoffFactor = getLayoffFactor(ageWeeks);
  if (layoffFactor < 1) return restartRange(effectiveKg * repsFactor * layoffFactor, explainLayoff(ageWeeks));
  if (repsFactor < 1) {
    const reason = `Set for ${MIN_ACCESSORY_REPS} reps: your heaviest load last time stopped at ${reps}.`;
    return restartRange(effectiveKg * repsFactor, reason);
  }

  const kg = repeatLoad(lastTopSet, context);
  if (reps >= MAX_ACCESSORY_REPS && (effort === 'easy' || effort === 'normal')) {
    const heavier = restartRange(
      effectiveKg + getIncrementKg(context),
      `One step harder: you reached ${reps} reps last time.`,
    );
    if (convertToEffectiveKg(heavier.kg, context) > convertToEffectiveKg(kg, context)) return heavier;
  }
  return { kg, ...progressReps(lastTopSet, MAX_ACCESSORY_REPS) };
}
