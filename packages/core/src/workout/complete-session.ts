import { getAllSets, isLogged, type Session } from '../sessions';
import { HOUR_MS } from '../time';
import { normalizeSupersets } from './supersets';

const IDLE_TIMEOUT_MS = 2 * HOUR_MS;

/** Returns true when `session` has a logged set or a cardio entry. */
export function hasLoggedWork(session: Session): boolean {
  return session.cardio.length > 0 || getAllSets(session).some(isLogged);
}

/** Returns the time of the last logged set when it is more than two hours before `now`, otherwise null. */
export function getSuggestedEndTime(session: Session, now: number): number | null {
  const logTimes = getAllSets(session).flatMap((set) => set.loggedAt ?? []);
  if (logTimes.length === 0) return null;
  const lastLoggedAt = Math.max(...logTimes);
  return now - lastLoggedAt > IDLE_TIMEOUT_MS ? lastLoggedAt : null;
}

/** Drops pending sets, and blocks that are left with neither sets nor notes. */
export function completeSession(session: Session, endedAt: number): Session {
  const blocks = session.blocks
    .map((block) => ({ ...block, sets: block.sets.filter(isLogged) }))
    .filter((block) => block.sets.length > 0 || block.notes !== '');
  return {
    ...session,
    status: 'completed',
    endedAt: Math.max(endedAt, session.startedAt),
    blocks: normalizeSupersets(blocks),
  };
}
