import {
  ACTIVE_MINUTES_GOAL,
  COMPONENT_MAX_POINTS,
  formatCount,
  formatMinutes,
  formatVolume,
  FULL_STRENGTH_RATIOS,
  getSleepDeviationHours,
  HOUR_SEC,
  MAX_STRENGTH_SESSION_MINUTES,
  MIN_RECOVERY_DAY_COUNT,
  MIN_WELLNESS_NIGHT_COUNT,
  SLEEP_GOAL_HOURS,
  TOP_LIFT_PATTERNS,
  type Profile,
  type ScoreComponent,
  type ScoreMeasures,
} from '@tracker/core';

/** The user-facing text of one component. */
export interface ComponentCopy {
  /** A few words beside the bar: the measure, or how to obtain one. */
  caption: string;
  method: string;
  /** How to obtain or raise the value. */
  advice: string;
}

function getActivityCopy({ activeMinutes }: ScoreMeasures): ComponentCopy {
  const minutes = Math.round(activeMinutes ?? 0);
  const missingMinutes = ACTIVE_MINUTES_GOAL - minutes;
  return {
    caption: activeMinutes === null ? 'Finish any session' : `${minutes} of ${ACTIVE_MINUTES_GOAL} min`,
    method: `Your active minutes in the last 7 days, against a goal of ${ACTIVE_MINUTES_GOAL}. Pauses don’t count, overlapping sessions count once, and a strength session counts for up to ${MAX_STRENGTH_SESSION_MINUTES} minutes.`,
    advice:
      missingMinutes > 0
        ? `Train for ${formatCount(missingMinutes, 'more minute')} to earn full points. Every sport counts, even a walk.`
        : 'You have full points. Keep up the same week to hold them.',
  };
}

function getAerobicCopy({ aerobicEstimate }: ScoreMeasures): ComponentCopy {
  return {
    caption: aerobicEstimate ? `VO₂ max about ${Math.round(aerobicEstimate.vo2Max)}` : 'Run for 10 minutes',
    method:
      'Your best VO₂ max estimate of the last 12 weeks, as a percentile among people of your age and sex. It comes from running pace, from pace and heart rate, or from cycling power.',
    advice: aerobicEstimate
      ? 'Run or ride twice a week, mostly at an easy pace. A hard 5 km or a 20-minute ride with power shows what you can do now.'
      : 'Run for at least 10 minutes, or ride for 20 minutes with a power meter or smart bike.',
  };
}

function getStrengthCopy(
  { topLifts, strengthRatio, bodyweightKg }: ScoreMeasures,
  { sex, unit }: Profile,
): ComponentCopy {
  const fullRatio = FULL_STRENGTH_RATIOS[sex];
  const missingPatterns = TOP_LIFT_PATTERNS.filter((pattern) => topLifts[pattern] === null);
  const kgPerTenPoints = (10 * fullRatio * bodyweightKg) / COMPONENT_MAX_POINTS.strength;
  const method = `Your best estimated 1RMs of the last 12 weeks in a barbell squat, hinge and press, added up and divided by your bodyweight. ${fullRatio.toFixed(1)} × bodyweight earns full points. Variations such as rack pulls and hip thrusts count; custom exercises don’t.`;
  if (strengthRatio === null || missingPatterns.length > 0) {
    return {
      caption: strengthRatio === null ? 'Log a barbell lift' : `No ${missingPatterns.join(' or ')} yet`,
      method,
      advice: `Log a barbell set of 1–12 reps for each missing lift: ${missingPatterns.join(', ')}. A missing lift counts as zero.`,
    };
  }
  return {
    caption: `${strengthRatio.toFixed(2)} × bodyweight`,
    method,
    advice:
      strengthRatio < fullRatio
        ? `Every ${formatVolume(kgPerTenPoints, unit)} ${unit} you add across the three lifts earns about 10 points.`
        : 'You have full points. Lift this heavy at least every 12 weeks to hold them.',
  };
}

function describeMissingNights(missingCount: number): Omit<ComponentCopy, 'method'> {
  const nights = formatCount(missingCount, 'more night');
  return {
    caption: `Log ${nights}`,
    advice: `Log ${nights} of sleep. Tap Readiness on Home each morning to type it, or connect a watch or ring in Settings.`,
  };
}

function getRecoveryCopy({ readinessScores }: ScoreMeasures): ComponentCopy {
  const method = `Your average readiness over the last 7 days. Readiness compares your sleep with ${SLEEP_GOAL_HOURS} hours, and your resting heart rate and HRV with your usual values. Sleep alone is enough.`;
  const missingCount = MIN_RECOVERY_DAY_COUNT - readinessScores.length;
  if (missingCount > 0) return { method, ...describeMissingNights(missingCount) };
  return {
    caption: '7-day readiness',
    method,
    advice: `Aim for ${SLEEP_GOAL_HOURS} hours of sleep, and take an easier day when your readiness is low.`,
  };
}

function getWellnessCopy({ sleepHours }: ScoreMeasures): ComponentCopy {
  const method =
    'How much the length of your sleep varied over the last 14 nights. 30 minutes or less earns 100, an hour earns 75, and two hours earn 25.';
  const deviationHours = getSleepDeviationHours(sleepHours);
  if (deviationHours === null) {
    return { method, ...describeMissingNights(MIN_WELLNESS_NIGHT_COUNT - sleepHours.length) };
  }
  return {
    caption: `Sleep varies ${formatMinutes(deviationHours * HOUR_SEC)}`,
    method,
    advice: 'Get about the same amount of sleep every night, weekends included.',
  };
}

const COPY_GETTERS: Record<ScoreComponent, (measures: ScoreMeasures, profile: Profile) => ComponentCopy> = {
  activity: getActivityCopy,
  aerobic: getAerobicCopy,
  strength: getStrengthCopy,
  recovery: getRecoveryCopy,
  wellness: getWellnessCopy,
};

export function getComponentCopy(
  component: ScoreComponent,
  measures: ScoreMeasures,
  profile: Profile,
): ComponentCopy {
  return COPY_GETTERS[component](measures, profile);
}
