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
  const isFullBody = daysPerWeek <= MAX_FULL_BODY_DAYS_PER_WEEK;
  const restOffsets = isFullBody ? [-1] : [-1, -2];
  // Sessions at the end of the previous week can make Monday a rest day.
  const firstDate = addDays(weekStart, Math.min(...restOffsets));
  const liftingDates = new Set(
    sessions
      .filter(({ kind, localDate }) => kind === 'strength' && localDate >= firstDate)
      .map(({ localDate }) => localDate),
  );
  const completedDayCount = [...liftingDates].filter((date) => date >= weekStart).length;
  const plannedDates: LocalDate[] = [];
  let remainingDayCount = daysPerWeek - completedDayCount;

  for (let date = today; date < nextWeekStart && remainingDayCount > 0; date = addDays(date, 1)) {
    const needsRest = restOffsets.every((offset) => liftingDates.has(addDays(date, offset)));
    const hasSpareDay = countDaysBetween(date, nextWeekStart) > remainingDayCount;
    if (liftingDates.has(date) || (needsRest && (isFullBody || hasSpareDay))) continue;
    liftingDates.add(date);
    plannedDates.push(date);
    remainingDayCount -= 1;
  }
  return plannedDates;
}
