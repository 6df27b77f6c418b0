import type { DayType } from '../sessions';
import { LOAD_TOLERANCE } from '../plates';
import { formatWeight, getDisplayWeight } from '../units';
import type { LoadCause } from './adaptation';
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

const FIXED_REASONS = {
  estimate: 'A first estimate from your bodyweight and experience.',
  record: 'Based on your best set of the last 12 weeks.',
  unchanged: 'Carries on from your last planned session of this lift.',
  layoff: 'Eased, because it’s been a while since you last went heavy on it.',
};

/** `direction` is the sign of the change that the cause usually makes. */
const CAUSE_CLAUSES: Record<
  Exclude<LoadCause, keyof typeof FIXED_REASONS>,
  { clause: string; direction: number }
> = {
  calibrated: { clause: 'your last session showed what you can lift', direction: 0 },
  strongSet: { clause: 'your best set last time showed you can do more', direction: 1 },
  choseHeavier: { clause: 'you went heavier than planned last time', direction: 1 },
  choseLighter: { clause: 'you went lighter than planned last time', direction: -1 },
  feltEasy: { clause: 'last time felt easy', direction: 1 },
  feltHard: { clause: 'last time felt hard', direction: -1 },
  onTarget: { clause: 'last time felt about right', direction: 1 },
  missedReps: { clause: 'you missed reps last time', direction: -1 },
  completedReps: { clause: 'you made every rep last time', direction: 1 },
  backoff: { clause: 'an eased session doesn’t set your progress back', direction: 1 },
};

interface LoadComparison {
  cause: LoadCause;
  kg: number;
  dayType: DayType;
  lastDayTypeKg: number | null;
}

/** Compares with the last session of the same day type, because the day types differ in load by design. */
export function explainMainLoad(
  { cause, kg, dayType, lastDayTypeKg }: LoadComparison,
  { exercise, unit }: LiftContext,
): string {
  if (cause === 'estimate' || cause === 'record' || cause === 'layoff' || cause === 'unchanged')
    return FIXED_REASONS[cause];
  const { clause, direction } = CAUSE_CLAUSES[cause];
  if (lastDayTypeKg === null || exercise.tracking !== 'weightReps')
    return `Set for today’s reps, given that ${clause}.`;

  const change = Math.sign(getDisplayWeight(kg - lastDayTypeKg, unit));
  if (change === 0) {
    const outlook =
      cause === 'feltEasy' || cause === 'completedReps' ? ', which counts toward a step up' : '';
    return `Same as your last ${dayType} day; ${clause}${outlook}.`;
  }
  const amount = `${change > 0 ? 'Up' : 'Down'} ${formatWeight(Math.abs(kg - lastDayTypeKg), unit)} ${unit}`;
  return `${amount} from your last ${dayType} day${change === -direction ? ', although' : ':'} ${clause}.`;
}
