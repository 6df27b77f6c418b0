import {
  ACTIVE_MINUTES_GOAL,
  AEROBIC_METHOD_LABELS,
  formatCount,
  formatE1rm,
  formatMinutes,
  formatRelativeDate,
  formatWeight,
  getMean,
  getSleepDeviationHours,
  HOUR_SEC,
  TOP_LIFT_PATTERNS,
  type Score,
  type ScoreComponent,
  type TopLiftPattern,
  type WeightUnit,
} from '@tracker/core';

/** One measure behind a component. */
export interface ComponentFact {
  title: string;
  subtitle?: string;
  /** Undefined for a missing measure. */
  value?: string;
  unit?: string;
}

const MISSING_LIFT_FACTS: Record<TopLiftPattern, ComponentFact> = {
  squat: { title: 'Squat', subtitle: 'Such as back squat or front squat' },
  hinge: { title: 'Hinge', subtitle: 'Such as deadlift or Romanian deadlift' },
  press: { title: 'Press', subtitle: 'Such as bench press or overhead press' },
};

function listActivityFacts({ measures }: Score): ComponentFact[] {
  const value = measures.activeMinutes?.toFixed(0);
  return [{ title: 'Last 7 days', subtitle: `Goal ${ACTIVE_MINUTES_GOAL} min`, value, unit: 'min' }];
}

function listAerobicFacts({ date, measures: { aerobicEstimate: estimate } }: Score): ComponentFact[] {
  const subtitle = estimate
    ? `From ${AEROBIC_METHOD_LABELS[estimate.method]} · ${formatRelativeDate(estimate.date, date)}`
    : 'No estimate in the last 12 weeks';
  return [{ title: 'Estimated VO₂ max', subtitle, value: estimate?.vo2Max.toFixed(1) }];
}

function listStrengthFacts({ date, measures }: Score, unit: WeightUnit): ComponentFact[] {
  const liftFacts = TOP_LIFT_PATTERNS.map((pattern) => {
    const lift = measures.topLifts[pattern];
    if (!lift) return MISSING_LIFT_FACTS[pattern];
    const subtitle = `Best ${pattern} · ${formatRelativeDate(lift.date, date)}`;
    return { title: lift.exercise.name, subtitle, value: formatE1rm(lift.e1rmKg, unit), unit };
  });
  return [...liftFacts, { title: 'Bodyweight', value: formatWeight(measures.bodyweightKg, unit), unit }];
}

function listRecoveryFacts({ measures: { readinessScores } }: Score): ComponentFact[] {
  const subtitle = `${formatCount(readinessScores.length, 'day')} of the last 7`;
  return [{ title: 'Average readiness', subtitle, value: getMean(readinessScores)?.toFixed(0) }];
}

function listWellnessFacts({ measures: { sleepHours } }: Score): ComponentFact[] {
  const formatHours = (hours: number | null): string | undefined =>
    hours === null ? undefined : formatMinutes(hours * HOUR_SEC);
  const subtitle = `${formatCount(sleepHours.length, 'night')} of the last 14`;
  return [
    { title: 'Average sleep', subtitle, value: formatHours(getMean(sleepHours)) },
    { title: 'Typical variation', value: formatHours(getSleepDeviationHours(sleepHours)) },
  ];
}

const FACT_LISTERS: Record<ScoreComponent, (score: Score, unit: WeightUnit) => ComponentFact[]> = {
  activity: listActivityFacts,
  aerobic: listAerobicFacts,
  strength: listStrengthFacts,
  recovery: listRecoveryFacts,
  wellness: listWellnessFacts,
};

export function listComponentFacts(
  component: ScoreComponent,
  score: Score,
  unit: WeightUnit,
): ComponentFact[] {
  return FACT_LISTERS[component](score, unit);
}
