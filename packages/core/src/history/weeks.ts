import type { Sport } from '../cardio/sports';
import type { SessionSummary } from '../sessions';
import { addDays, compareDates, getWeekStart, type LocalDate } from '../time';

export type SessionFilter = 'all' | 'strength' | Sport;

export interface SessionWeek {
  weekStart: LocalDate;
  /** Newest first. */
  sessions: SessionSummary[];
}

/** A sport also matches a strength session that has a cardio entry of that sport. */
export function filterSessions(
  sessions: readonly SessionSummary[],
  filter: SessionFilter,
): readonly SessionSummary[] {
  if (filter === 'all') return sessions;
  if (filter === 'strength') return sessions.filter(({ kind }) => kind === 'strength');
  return sessions.filter(({ cardio }) => cardio.some(({ sport }) => sport === filter));
}

/** Returns the weeks that have a session, newest first. `sessions` are oldest first. */
export function groupSessionsByWeek(sessions: readonly SessionSummary[]): SessionWeek[] {
  // After travel across time zones, start times and local dates can be in different orders.
  const newestFirst = [...sessions].reverse().sort((a, b) => compareDates(b.localDate, a.localDate));
  const weeks: SessionWeek[] = [];
  for (const session of newestFirst) {
    const week = weeks.at(-1);
    if (week && session.localDate >= week.weekStart) week.sessions.push(session);
    else weeks.push({ weekStart: getWeekStart(session.localDate), sessions: [session] });
  }
  return weeks;
}

/** Returns the last `weekCount` weeks up to `today`, oldest first, including those without a session. */
export function listRecentWeeks(
  sessions: readonly SessionSummary[],
  today: LocalDate,
  weekCount: number,
): SessionWeek[] {
  const firstDate = addDays(getWeekStart(today), 7 * (1 - weekCount));
  const weeks = groupSessionsByWeek(sessions.filter(({ localDate }) => localDate >= firstDate));
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(firstDate, 7 * index);
    return weeks.find((week) => week.weekStart === weekStart) ?? { weekStart, sessions: [] };
  });
}
