import { findMaximum, groupItems } from '../collections';
import type { History } from '../history/history';
import { memoizeByIdentity } from '../memoize';
import { createScopeFilter, RECORD_SCOPES, type RecordScope } from '../records/scopes';
import { compareSessions, type SessionSummary } from '../sessions/summary';
import type { LocalDate } from '../time';
import type { Sport } from './sports';

type ResultSession = Pick<SessionSummary, 'id' | 'startedAt' | 'localDate' | 'cardio'>;

/** One best effort of one session. */
export interface CardioResult {
  /** Results compete when their keys are equal: same sport, venue and distance. */
  key: string;
  sport: Sport;
  indoor: boolean;
  /** Null for 20-minute power. */
  distanceM: number | null;
  /** Whole seconds, or whole watts for 20-minute power. */
  value: number;
  session: ResultSession;
}

export interface RankedCardioResult extends CardioResult {
  /** The widest scope whose record the result beat on its date. A first result beats nothing. */
  scope: RecordScope | null;
  /** The record of `scope` that it beat. */
  previousValue: number | null;
  /** The all-time record, including later sessions. */
  allTimeValue: number;
}

/** Greater for a better result: more watts, or fewer seconds. */
function getSortValue({ distanceM, value }: CardioResult): number {
  return distanceM === null ? value : -value;
}

function isBetter(result: CardioResult, other: CardioResult): boolean {
  return getSortValue(result) > getSortValue(other);
}

function findBestInScope(
  results: readonly CardioResult[],
  scope: RecordScope,
  today: LocalDate,
): CardioResult | null {
  const isInScope = createScopeFilter(scope, today);
  const resultsInScope = results.filter(({ session }) => isInScope(session.localDate));
  return findMaximum(resultsInScope, getSortValue);
}

/** Returns the best result of each key; a session can have several entries of one sport. */
function listSessionResults(session: ResultSession): CardioResult[] {
  const results = new Map<string, CardioResult>();
  for (const { sport, indoor, bestEfforts, best20MinPowerW } of session.cardio) {
    const efforts = [
      ...(best20MinPowerW ? [{ distanceM: null, value: best20MinPowerW }] : []),
      ...bestEfforts.map(({ distanceM, durationSec }) => ({ distanceM, value: durationSec })),
    ];
    for (const { distanceM, value } of efforts) {
      const key = `${sport}:${indoor ? 'indoor' : 'outdoor'}:${distanceM ?? 'power'}`;
      const result = { key, sport, indoor, distanceM, value: Math.round(value), session };
      const other = results.get(key);
      if (!other || isBetter(result, other)) results.set(key, result);
    }
  }
  return [...results.values()];
}

/** Returns the results of each key, oldest first. */
const getResultIndex = memoizeByIdentity((history: History): Map<string, CardioResult[]> => {
  const results = history.sessions.filter(({ cardio }) => cardio.length > 0).flatMap(listSessionResults);
  return groupItems(results, ({ key }) => key);
});

/** Returns the record of each sport, venue and distance that has a result in `scope`. */
export function getCardioRecords(history: History, scope: RecordScope, today: LocalDate): CardioResult[] {
  return [...getResultIndex(history).values()].flatMap(
    (results) => findBestInScope(results, scope, today) ?? [],
  );
}

/** Compares each best effort of `session` with the sessions before it. */
export function rankCardioResults(session: ResultSession, history: History): RankedCardioResult[] {
  return listSessionResults(session).map((result) => {
    const results = getResultIndex(history).get(result.key) ?? [];
    const priorResults = results.filter((other) => compareSessions(other.session, session) < 0);
    const allTimeValue = (findMaximum([...results, result], getSortValue) ?? result).value;
    for (const scope of RECORD_SCOPES) {
      const previous = findBestInScope(priorResults, scope, session.localDate);
      if (previous && isBetter(result, previous))
        return { ...result, scope, previousValue: previous.value, allTimeValue };
    }
    return { ...result, scope: null, previousValue: null, allTimeValue };
  });
}

/** Returns how many all-time records each session beat on its date, by session id. */
export const getCardioRecordCounts = memoizeByIdentity((history: History): ReadonlyMap<string, number> => {
  const counts = new Map<string, number>();
  for (const results of getResultIndex(history).values()) {
    let best: CardioResult | null = null;
    for (const result of results) {
      if (best && !isBetter(result, best)) continue;
      if (best) counts.set(result.session.id, (counts.get(result.session.id) ?? 0) + 1);
      best = result;
    }
  }
  return counts;
});
