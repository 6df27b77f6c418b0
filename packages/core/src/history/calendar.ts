import {
  addDays,
  countDaysBetween,
  formatLocalDate,
  formatShortDate,
  getMonth,
  getWeekStart,
  toLocalDate,
  type LocalDate,
} from '../time';

/** `month` and the result are `YYYY-MM`. */
export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  return getMonth(toLocalDate(firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount), 0));
}

/** Returns the weeks of `month`, Monday first, with null for a day of another month. */
export function getMonthGrid(month: string): (LocalDate | null)[][] {
  const weeks: (LocalDate | null)[][] = [];
  for (let monday = getWeekStart(`${month}-01`); getMonth(monday) <= month; monday = addDays(monday, 7)) {
    const dates = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
    weeks.push(dates.map((date) => (getMonth(date) === month ? date : null)));
  }
  return weeks;
}

/** Returns `This week`, `Last week`, `5–11 Oct`, `28 Sep – 4 Oct` or `6–12 Oct 2025`. */
export function formatWeekRange(weekStart: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(weekStart, getWeekStart(today));
  if (ageDays === 0) return 'This week';
  if (ageDays === 7) return 'Last week';
  const weekEnd = addDays(weekStart, 6);
  const end = formatShortDate(weekEnd, today);
  return getMonth(weekStart) === getMonth(weekEnd)
    ? `${formatLocalDate(weekStart, 'd')}–${end}`
    : `${formatLocalDate(weekStart, 'd MMM')} – ${end}`;
}
