import type { SessionSummary } from '../sessions';
import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '../time';

/** Full-body sessions get a rest day after each; upper and lower sessions after each pair. */
const MAX_FULL_BODY_DAYS_PER_WEEK = 3;

/**
 * Returns the dates from `today` to Sunday that complete `daysPerWeek` days of lifting.
 * A split gives up rest days to fit the week; full-body sessions never do.
 */
export function listPlannedDates(
  sessions: readonly SessionSummary[],
  today: LocalDate,
  daysPerWeek: number,
): LocalDate[] {
  const weekStart = getWeekStart(today);
  const nextWeekStart = addDays(weekStart, 7);
  const liftingDates = new Set(
    sessions
      .filter(({ kind, localDate }) => kind === 'strength' && localDate >= weekStart)
      .map(({ localDate }) => localDate),
  );
  const isFullBody = daysPerWeek <= MAX_FULL_BODY_DAYS_PER_WEEK;
  const restOffsets = isFullBody ? [-1] : [-1, -2];
  const plannedDates: LocalDate[] = [];
  for (let date = today; date < nextWeekStart && liftingDates.size < daysPerWeek; date = addDays(date, 1)) {
    const needsRest = restOffsets.every((offset) => liftingDates.has(addDays(date, offset)));
    const hasSpareDay = countDaysBetween(date, nextWeekStart) > daysPerWeek - liftingDates.size;
    if (liftingDates.has(date) || (needsRest && (isFullBody || hasSpareDay))) continue;
    liftingDates.add(date);
    plannedDates.push(date);
  }
  return plannedDates;
}
