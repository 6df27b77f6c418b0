import { formatLocalDate, getYear, type LocalDate } from '@tracker/core';

/** Returns `Thu 22 Oct`, with the year when it is not that of `today`. */
export function formatSessionDate(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, getYear(date) === getYear(today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
