import type { GetExercise } from '../exercises';
import { clamp } from '../math';
import { getAllSets, isLogged, type Session, type SetEntry } from '../sessions';
import { addDays, HOUR_MS, localDateSchema, MINUTE_MS, toLocalDate } from '../time';
import type { ParsedNumber } from '../units';
import { completeSession, hasLoggedWork } from './complete-session';
import { parseWholeCount } from './parse-set-input';
import { isBlankSet } from './prefill-sets';

export const DEFAULT_PAST_SESSION_MS = HOUR_MS;
const DEFAULT_START_HOUR = 18;
const MAX_SESSION_MINUTES = 48 * 60;

function mapSets(session: Session, update: (set: SetEntry) => SetEntry): Session {
  return { ...session, blocks: session.blocks.map((block) => ({ ...block, sets: block.sets.map(update) })) };
}

/**
 * Returns 18:00 on `date`, or an earlier time of that day when the session would end after `now`.
 * An absent, invalid or future `date` selects yesterday.
 */
export function getPastSessionStart(date: string | undefined, now: number, utcOffsetMin: number): number {
  const today = toLocalDate(now, utcOffsetMin);
  const validDate = localDateSchema.safeParse(date).data;
  const localDate = validDate !== undefined && validDate <= today ? validDate : addDays(today, -1);
  const midnight = Date.parse(localDate) - utcOffsetMin * MINUTE_MS;
  return clamp(now - DEFAULT_PAST_SESSION_MS, midnight, midnight + DEFAULT_START_HOUR * HOUR_MS);
}

/** Moves `session` to `startedAt`, with its end, its local date and the times of its sets. */
export function rescheduleSession(session: Session, startedAt: number, utcOffsetMin: number): Session {
  const shiftTime = (time: number | null): number | null =>
    time === null ? null : time + startedAt - session.startedAt;
  return {
    ...mapSets(session, (set) => ({ ...set, loggedAt: shiftTime(set.loggedAt) })),
    startedAt,
    utcOffsetMin,
    endedAt: shiftTime(session.endedAt),
    localDate: toLocalDate(startedAt, utcOffsetMin),
  };
}

export function parseSessionMinutes(text: string): ParsedNumber {
  const parsed = parseWholeCount(text, 'minutes', MAX_SESSION_MINUTES);
  return parsed.value === 0 ? { error: 'Enter at least 1 minute.' } : parsed;
}

/** Returns user-facing text when saving `draft` would drop a typed weight or store nothing, otherwise null. */
export function getEditedSetsError(draft: Session, getExercise: GetExercise): string | null {
  const block = draft.blocks.find(({ sets }) =>
    sets.some((set) => !isLogged(set) && isBlankSet(set) && set.kg > 0),
  );
  if (block)
    return `A set of ${getExercise(block.exerciseId).name} has only a weight. Complete it or delete it.`;
  return hasLoggedWork(completeEditedSession(draft, draft.startedAt))
    ? null
    : 'Fill in at least one set, or add cardio.';
}

/** Returns the session to store for `draft`. Added sets are logged after all others; blank ones are dropped. */
export function completeEditedSession(draft: Session, editedAt: number): Session {
  const endedAt = draft.endedAt ?? draft.startedAt;
  const loggedAt = Math.max(endedAt, ...getAllSets(draft).map((set) => set.loggedAt ?? 0));
  const session = mapSets(draft, (set) => (isLogged(set) || isBlankSet(set) ? set : { ...set, loggedAt }));
  return { ...completeSession(session, endedAt), title: draft.title.trim(), editedAt };
}
