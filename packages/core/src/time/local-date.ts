import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './duration';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** Epoch milliseconds. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const localDateSchema = z.iso.date();

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** Returns the wall-clock time as `YYYY-MM-DDTHH:mm:ss`. `utcOffsetMin` is positive east of Greenwich. */
export function toLocalDateTime(timestamp: number, utcOffsetMin: number): string {
  return new Date(timestamp + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 19);
}

export function toLocalDate(timestamp: number, utcOffsetMin: number): LocalDate {
  return toLocalDateTime(timestamp, utcOffsetMin).slice(0, 10);
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(date) + dayCount * DAY_MS, 0);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** A comparator for ascending order. */
export function compareDates(a: LocalDate, b: LocalDate): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/** Returns `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function getYear(date: LocalDate): string {
  return date.slice(0, 4);
}

/** `pattern` is a date-fns format string. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns `12 Oct`, or `20 Nov 2025` outside the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, getYear(date) === getYear(today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns the shortest unambiguous form: `Today`, `Yesterday`, `Tue`, `12 Oct`, `20 Nov 2025`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays > 1 && ageDays < 7) return formatLocalDate(date, 'EEE');
  return formatShortDate(date, today);
}
