import { z } from 'zod';
import type { Sport } from '../cardio';
import type { Exercise, GetExercise } from '../exercises';
import type { History } from '../history';
import { sum } from '../math';
import { LOW_READINESS } from '../score/readiness';
import { getAllSets, getMeanRpe, type DayType, type SessionSummary } from '../sessions';
import { addDays, DAY_MS, type LocalDate } from '../time';
import { DAY_PRESCRIPTIONS } from './day-types';
import { isLegLift, type PlanFocus } from './templates';

export const FATIGUE_RPE = 9.5;
const FATIGUE_WINDOW_DAYS = 14;
const BACKOFF_STREAK_LENGTH = 3;
const MIN_SPLIT_DAYS_PER_WEEK = 4;
const LONG_CARDIO_SEC = 75 * 60;
const LEG_SPORTS: readonly Sport[] = ['run', 'ride', 'hike', 'row'];

export const backoffCauseSchema = z.enum(['readiness', 'effort', 'reportedFatigue']);
export type BackoffCause = z.infer<typeof backoffCauseSchema>;

/** Manual and back-off sessions do not advance the rotation. */
export function getNextDayType(history: History): DayType {
  const lastDayType = history.sessions.findLast(
    ({ dayType, isBackoff }) => dayType !== 'none' && !isBackoff,
  )?.dayType;
  return lastDayType === undefined || lastDayType === 'none' ? 'volume' : DAY_PRESCRIPTIONS[lastDayType].next;
}

function listMainLifts({ blocks }: SessionSummary, getExercise: GetExercise): Exercise[] {
  return blocks
    .map(({ exerciseId }) => getExercise(exerciseId))
    .filter(({ pattern }) => pattern !== 'accessory');
}

/**
 * Two halves against three day types: every main lift meets every day type within six sessions.
 * A manual session counts only until the end of the next day, while its half of the body recovers.
 */
export function getNextFocus(
  history: History,
  daysPerWeek: number,
  today: LocalDate,
  getExercise: GetExercise,
): PlanFocus {
  if (daysPerWeek < MIN_SPLIT_DAYS_PER_WEEK) return 'full';
  const yesterday = addDays(today, -1);
  const lastSession = history.sessions.findLast(
    (session) =>
      (session.dayType !== 'none' || session.localDate >= yesterday) &&
      listMainLifts(session, getExercise).length > 0,
  );
  const lifts = lastSession ? listMainLifts(lastSession, getExercise) : [];
  return lifts.filter(isLegLift).length > lifts.length / 2 ? 'upper' : 'lower';
}

/** Returns the mean RPE of each of the last two strength sessions within 14 days; null for one without an RPE. */
export function getRecentMeanRpes(history: History, today: LocalDate): (number | null)[] {
  return history
    .getSessionsSince(addDays(today, -FATIGUE_WINDOW_DAYS))
    .filter((session) => session.kind === 'strength')
    .slice(-2)
    .map((session) => getMeanRpe(getAllSets(session)));
}

export function getBackoffCause(
  readiness: number | null,
  recentMeanRpes: readonly (number | null)[],
): BackoffCause | null {
  if (readiness !== null && readiness < LOW_READINESS) return 'readiness';
  const meanRpes = recentMeanRpes.filter((meanRpe) => meanRpe !== null);
  return meanRpes.length === 2 && sum(meanRpes) / 2 >= FATIGUE_RPE ? 'effort' : null;
}

/** True when the last three generated sessions were back-offs; the lifter may then choose the normal session. */
export function hasBackoffStreak(history: History): boolean {
  const sessions = history.sessions.filter(({ dayType }) => dayType !== 'none').slice(-BACKOFF_STREAK_LENGTH);
  return sessions.length === BACKOFF_STREAK_LENGTH && sessions.every(({ isBackoff }) => isBackoff);
}

/** Returns the sport of a long session on the legs that ended in the 24 hours before `now`. */
export function findLongCardioSport(history: History, now: number): Sport | null {
  const entries = history.sessions
    .filter(({ endedAt }) => endedAt >= now - DAY_MS)
    .flatMap(({ cardio }) => cardio);
  const longEntry = entries.findLast(
    ({ sport, durationSec }) => LEG_SPORTS.includes(sport) && durationSec >= LONG_CARDIO_SEC,
  );
  return longEntry?.sport ?? null;
}
