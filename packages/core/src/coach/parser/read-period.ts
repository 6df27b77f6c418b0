import { clamp } from '../../math';
import type { FactPeriod } from '../intents';
import { findMatchingKeys } from './pattern';
import { PERIOD_PATTERNS, SLOT_CUES } from './rules/slots';
import { getSymbols, matchesClause, type Clause } from './token';

const MAX_PERIOD_DAYS = 730;
const DAYS_PER_UNIT = new Map([
  ['day', 1],
  ['week', 7],
  ['fortnight', 14],
  ['month', 30],
]);

/** Reads "for two weeks" or "for a month". */
function readDayCount(clause: Clause): number | null {
  for (const [index, { symbol }] of clause.entries()) {
    const unitDays = DAYS_PER_UNIT.get(symbol);
    if (unitDays === undefined || !matchesClause(clause.slice(0, index), SLOT_CUES.beforePeriodUnit))
      continue;
    if (matchesClause(clause.slice(index + 1), '^per? week')) continue;
    return clamp(Math.round((clause[index - 1]?.value ?? 1) * unitDays), 1, MAX_PERIOD_DAYS);
  }
  return null;
}

/** Reads "on Friday" as the coming one. */
export function readWeekdayPeriod(clause: Clause): FactPeriod | null {
  const weekday = clause.find((token) => token.weekday !== undefined)?.weekday;
  return weekday !== undefined && matchesClause(clause, SLOT_CUES.singleWeekday) ? { weekday } : null;
}

/** Returns null when `clause` does not say how long its fact holds. */
export function readPeriod(clause: Clause): FactPeriod | null {
  const dayCount = readDayCount(clause);
  if (dayCount !== null) return { dayCount };
  const lastWeekday = clause.findLast(({ weekday }) => weekday !== undefined)?.weekday;
  if (lastWeekday !== undefined && matchesClause(clause, SLOT_CUES.lastWeekday)) return { lastWeekday };
  return findMatchingKeys(getSymbols(clause), PERIOD_PATTERNS)[0] ?? null;
}
