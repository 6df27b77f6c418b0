import { addDays, getYear, type LocalDate } from '../time';

const CURRENT_SCOPE_DAYS = 84;

/** Widest first. */
export const RECORD_SCOPES = ['alltime', 'year', 'current'] as const;
export type RecordScope = (typeof RECORD_SCOPES)[number];

export const RECORD_SCOPE_LABELS: Record<RecordScope, string> = {
  alltime: 'All-time record',
  year: 'Best this year',
  current: 'Best in 12 weeks',
};

/** Returns a predicate that is true for the dates that `scope` covers as of `today`. */
export function createScopeFilter(scope: RecordScope, today: LocalDate): (date: LocalDate) => boolean {
  if (scope === 'alltime') return () => true;
  const year = getYear(today);
  const firstCurrentDate = addDays(today, 1 - CURRENT_SCOPE_DAYS);
  return scope === 'year' ? (date) => date.startsWith(year) : (date) => date >= firstCurrentDate;
}
