import { formatMinutes, HOUR_SEC } from '../time';
import { formatCount } from '../units';
import { ACTIVE_MINUTES_GOAL, ACTIVITY_WINDOW_DAYS } from './active-minutes';
import type { AerobicMethod } from './aerobic-capacity';
import type { ScoreComponent } from './components';
import {
  getSleepDeviationHours,
  MIN_RECOVERY_DAY_COUNT,
  MIN_WELLNESS_NIGHT_COUNT,
  type ScoreMeasures,
} from './measures';
import type { Score } from './score-calculator';
import { TOP_LIFT_PATTERNS } from './top-lifts';

export const AEROBIC_METHOD_LABELS: Record<AerobicMethod, string> = {
  pace: 'running pace',
  heartRate: 'pace and heart rate',
  power: '20-minute power',
};

function describeActivity({ measures }: Score): string {
  const activeMinutes = measures.activeMinutes ?? 0;
  const isUnderOneMinute = activeMinutes > 0 && activeMinutes < 1;
  const minutes = isUnderOneMinute
    ? 'Under a minute'
    : formatCount(Math.round(activeMinutes), 'active minute');
  return `${minutes} in ${ACTIVITY_WINDOW_DAYS} days, goal ${ACTIVE_MINUTES_GOAL}`;
}

function describeAerobic({ measures: { aerobicEstimate } }: Score, previous: Score): string {
  if (!aerobicEstimate) return 'Your last estimate is over 12 weeks old';
  const { vo2Max, method } = aerobicEstimate;
  const previousEstimate = previous.measures.aerobicEstimate;
  if (vo2Max === previousEstimate?.vo2Max) return 'You moved into a new age group';
  if (method === 'heartRate' && previousEstimate?.method === 'heartRate') {
    const comparison = vo2Max > previousEstimate.vo2Max ? 'Faster' : 'Slower';
    return `${comparison} at the same heart rate: VO₂ max ${vo2Max.toFixed(1)}`;
  }
  return `VO₂ max ${vo2Max.toFixed(1)}, from ${AEROBIC_METHOD_LABELS[method]}`;
}

function describeStrengthCause(previous: ScoreMeasures, current: ScoreMeasures): string {
  const direction = Math.sign((current.strengthRatio ?? 0) - (previous.strengthRatio ?? 0));
  const { topLifts: causingLifts } = direction > 0 ? current : previous;
  const names = TOP_LIFT_PATTERNS.flatMap((pattern) => {
    const changeKg = (current.topLifts[pattern]?.e1rmKg ?? 0) - (previous.topLifts[pattern]?.e1rmKg ?? 0);
    return Math.sign(changeKg) === direction ? (causingLifts[pattern]?.exercise.name ?? []) : [];
  });
  const [name] = names;
  if (name === undefined) return direction > 0 ? 'You weigh less' : 'You weigh more';
  if (names.length > 1) return `${names.length} ${direction > 0 ? 'lifts went up' : 'bests passed 12 weeks'}`;
  return `${name} ${direction > 0 ? 'went up' : 'best passed 12 weeks'}`;
}

function describeStrength({ measures }: Score, previous: Score): string {
  if (measures.strengthRatio === null) return 'No barbell squat, hinge or press in 12 weeks';
  const ratio = `${measures.strengthRatio.toFixed(2)} × bodyweight`;
  if (previous.measures.strengthRatio === null) return `Top lifts total ${ratio}`;
  return `${describeStrengthCause(previous.measures, measures)}: top lifts now ${ratio}`;
}

function describeRecovery({ values, measures }: Score): string {
  if (values.recovery === null) return `Fewer than ${MIN_RECOVERY_DAY_COUNT} days of readiness in a week`;
  return `Readiness averages ${values.recovery} over ${measures.readinessScores.length} days`;
}

function describeWellness({ measures }: Score): string {
  const deviationHours = getSleepDeviationHours(measures.sleepHours);
  if (deviationHours === null) return `Fewer than ${MIN_WELLNESS_NIGHT_COUNT} nights logged in 2 weeks`;
  return `Sleep varies by ${formatMinutes(deviationHours * HOUR_SEC)} a night`;
}

const DESCRIBERS: Record<ScoreComponent, (current: Score, previous: Score) => string> = {
  activity: describeActivity,
  aerobic: describeAerobic,
  strength: describeStrength,
  recovery: describeRecovery,
  wellness: describeWellness,
};

/** Returns user-facing text that says why `component` changed between two scores. */
export function getDriverReason(component: ScoreComponent, previous: Score, current: Score): string {
  return DESCRIBERS[component](current, previous);
}
