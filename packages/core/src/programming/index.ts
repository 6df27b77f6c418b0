export * from './constraints';
export { BACKOFF_FACTOR, DAY_PRESCRIPTIONS, type DayPrescription } from './day-types';
export { getIncrementKg, roundToSetKg, scaleSetKg, type LiftContext } from './effective-load';
export { TOO_EASY_RPE, TOO_HARD_RPE } from './effort';
export * from './generate-workout';
export * from './in-session';
export type { LiftPerformance } from './lift-performances';
export { getMainLiftTarget } from './main-lift';
export * from './plan';
export * from './plan-session';
export {
  FATIGUE_RPE,
  getBackoffCause,
  getNextDayType,
  hasBackoffStreak,
  type BackoffCause,
} from './rotation';
export { estimateStartingE1rm } from './starting-e1rm';
export { isPlannable, SESSION_TEMPLATES, type PlanFocus } from './templates';
export { WorkingE1rmReplay, type WorkingE1rm } from './working-e1rm';
export * from './workout-request';
