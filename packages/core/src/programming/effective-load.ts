// An effective load includes bodyweight for pull-ups, chin-ups and dips; a set's `kg` does not.
import { getLoadIncrement, isPlateLoaded, roundDownToLoadable, type LoadContext } from '../exercises';
import { getSmallestStep, LOAD_TOLERANCE } from '../plates';
import { getEffectiveKg } from '../records';
import { convertToKg } from '../units';
import { getMaxPlausibleKg } from '../workout';

export interface LiftContext extends LoadContext {
  bodyweightKg: number;
}

/** Returns the smallest step between two loads of the exercise. */
export function getIncrementKg({ exercise, unit, inventory }: LoadContext): number {
  const plateStep = isPlateLoaded(exercise) ? getSmallestStep(inventory) : null;
  return convertToKg(plateStep ?? getLoadIncrement(exercise.equipment, unit), unit);
}

export function convertToEffectiveKg(kg: number, { exercise, bodyweightKg }: LiftContext): number {
  return getEffectiveKg(kg, exercise, bodyweightKg) ?? kg;
}

/** Returns the loadable `kg` of a set whose effective load is `effectiveKg`, rounded toward the easier load. */
export function roundToSetKg(effectiveKg: number, context: LiftContext): number {
  const { exercise, bodyweightKg } = context;
  if (exercise.tracking === 'assisted') {
    const incrementKg = getIncrementKg(context);
    const stepCount = Math.ceil((bodyweightKg - Math.max(0, effectiveKg) - LOAD_TOLERANCE) / incrementKg);
    return roundDownToLoadable(stepCount * incrementKg, context);
  }
  const kg = effectiveKg - convertToEffectiveKg(0, context);
  return roundDownToLoadable(Math.min(kg, getMaxPlausibleKg(exercise.equipment)), context);
}

/** Multiplies the effective load of `kg` by `factor`, and returns a loadable `kg`. */
export function scaleSetKg(kg: number, factor: number, context: LiftContext): number {
  return roundToSetKg(factor * convertToEffectiveKg(kg, context), context);
}

/** Like `scaleSetKg`, but adds at least one increment where the equipment allows it. */
export function raiseSetKg(kg: number, factor: number, context: LiftContext): number {
  const effectiveKg = convertToEffectiveKg(kg, context);
  return roundToSetKg(Math.max(factor * effectiveKg, effectiveKg + getIncrementKg(context)), context);
}
