import { getSessionDurationSec, type SessionSummary } from '../sessions';
import { MINUTE_MS, SECOND_MS } from '../time';

export const ACTIVITY_WINDOW_DAYS = 7;
export const ACTIVE_MINUTES_GOAL = 150;
export const MAX_STRENGTH_SESSION_MINUTES = 120;

interface ActiveInterval {
  start: number;
  end: number;
  /** The part of the interval outside pauses. Summaries do not say when the pauses were. */
  activeFraction: number;
}

function getActiveInterval(session: SessionSummary): ActiveInterval {
  const start = session.startedAt;
  const activeMs = getSessionDurationSec(session) * SECOND_MS;
  if (session.kind === 'strength') {
    const end = start + Math.min(activeMs, MAX_STRENGTH_SESSION_MINUTES * MINUTE_MS);
    return { start, end, activeFraction: 1 };
  }
  const end = Math.max(session.endedAt, start + activeMs);
  return { start, end, activeFraction: end > start ? activeMs / (end - start) : 0 };
}

/** Time in overlapping sessions counts once. */
export function getActiveMinutes(sessions: readonly SessionSummary[]): number {
  const intervals = sessions.map(getActiveInterval);
  const boundaries = intervals.flatMap(({ start, end }) => [start, end]).sort((a, b) => a - b);
  let activeMs = 0;
  for (const [index, time] of boundaries.entries()) {
    const durationMs = (boundaries[index + 1] ?? time) - time;
    const openIntervals = intervals.filter(({ start, end }) => start <= time && time < end);
    activeMs += durationMs * Math.max(0, ...openIntervals.map(({ activeFraction }) => activeFraction));
  }
  return activeMs / MINUTE_MS;
}
