import { isPlateLoaded } from '../exercises';
import { formatSet, type DayType } from '../sessions';
import { formatLocalDate } from '../time';
import { formatCount, formatWeight, getDisplayWeight } from '../units';
import type { LoadCause } from './adaptation';
import { roundToSetKg, type LiftContext } from './effective-load';
import type { ExerciseState } from './exercise-state';
import type { SetTarget } from './main-lift';

export const ESTIMATE_REASON = 'A first estimate from your bodyweight and experience.';

/** The causes that a generated session leaves. */
type SessionCause = Exclude<LoadCause, 'estimate' | 'record' | 'layoff' | 'unchanged'>;

/** `direction` is the sign of the change that the cause usually makes. */
const CAUSE_CLAUSES: Record<SessionCause, { clause: string; direction: number }> = {
  calibrated: { clause: 'your last session showed what you can lift', direction: 0 },
  strongSet: { clause: 'your best set last time showed you can do more', direction: 1 },
  choseHeavier: { clause: 'you went heavier than planned last time', direction: 1 },
  choseLighter: { clause: 'you went lighter than planned last time', direction: -1 },
  feltEasy: { clause: 'last time felt easy', direction: 1 },
  feltHard: { clause: 'last time felt hard', direction: -1 },
  hardSet: { clause: 'a set was too hard last time', direction: -1 },
  onTarget: { clause: 'last time felt about right', direction: 1 },
  missedReps: { clause: 'you missed reps last time', direction: -1 },
  completedReps: { clause: 'you made every rep last time', direction: 1 },
  backoff: { clause: 'an eased session doesn’t set your progress back', direction: 1 },
};

interface MainLoad extends SetTarget {
  cause: LoadCause;
  dayType: DayType;
}

export function explainLayoff(weekCount: number): string {
  return `Eases you back in after ${formatCount(weekCount, 'week')} without a full session of it.`;
}

function explainRecord({ bestSet }: ExerciseState, { exercise, unit }: LiftContext): string {
  // The best set of an assisted pair can belong to the other exercise, where `kg` has the opposite sign.
  if (!bestSet || exercise.tracking !== 'weightReps') return 'Based on your best set of the last 12 weeks.';
  const setText = formatSet(bestSet, exercise.tracking, unit, { showUnit: true });
  return `Based on your best recent set, ${setText} on ${formatLocalDate(bestSet.localDate, 'd MMM')}.`;
}

/** Compares with the last session of the same day type, because the day types differ in load by design. */
export function explainMainLoad(
  { cause, kg, reps, dayType }: MainLoad,
  state: ExerciseState,
  context: LiftContext,
): string {
  const { exercise, unit } = context;
  if (isPlateLoaded(exercise) && kg === roundToSetKg(Infinity, context))
    return 'The most that your bars and plates can make; you can add plates in Settings.';
  if (cause === 'estimate') return ESTIMATE_REASON;
  if (cause === 'record') return explainRecord(state, context);
  if (cause === 'layoff') return explainLayoff(state.idleWeekCount);
  if (cause === 'unchanged') return 'Carries on from your last planned session of this lift.';

  const { lastDayTypeKg } = state;
  const { clause, direction } = CAUSE_CLAUSES[cause];
  if (lastDayTypeKg === null || exercise.tracking !== 'weightReps')
    return `Set for ${formatCount(reps, 'rep')} today; ${clause}.`;

  const change = Math.sign(getDisplayWeight(kg - lastDayTypeKg, unit));
  if (change === 0) {
    const outlook =
      cause === 'feltEasy' || cause === 'completedReps' ? ', which counts toward a step up' : '';
    return `Same as your last ${dayType} day; ${clause}${outlook}.`;
  }
  const amount = `${change > 0 ? 'Up' : 'Down'} ${formatWeight(Math.abs(kg - lastDayTypeKg), unit)} ${unit}`;
  return `${amount} from your last ${dayType} day${change === -direction ? ', although' : ':'} ${clause}.`;
}
