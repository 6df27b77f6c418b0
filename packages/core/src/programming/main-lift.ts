import { LOAD_TOLERANCE } from '../plates';
import type { DayType } from '../sessions';
import { DAY_PRESCRIPTIONS, getE1rmFraction } from './day-types';
import { roundToSetKg, type LiftContext } from './effective-load';

/** The load and reps of every working set of an exercise. */
export interface SetTarget {
  kg: number;
  reps: number;
}

/** Returns the day's load, before any back-off. When bodyweight alone exceeds it, the reps fall instead. */
export function getMainLiftTarget(e1rmKg: number, dayType: DayType, context: LiftContext): SetTarget {
  const day = DAY_PRESCRIPTIONS[dayType];
  const kg = roundToSetKg(day.e1rmFraction * e1rmKg, context);
  const minEffectiveKg = context.exercise.tracking === 'bodyweight' ? context.bodyweightKg : -Infinity;
  let reps = day.reps;
  while (reps > 1 && getE1rmFraction(dayType, reps) * e1rmKg + LOAD_TOLERANCE < minEffectiveKg) reps -= 1;
  return { kg, reps };
}
