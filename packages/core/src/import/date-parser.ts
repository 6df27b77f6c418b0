import { isExists } from 'date-fns/isExists';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { CsvFileError, type CsvTime } from './imported-workout';
import { createMonthFinder } from './month-names';

const TIME_PATTERN =
  /(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.? ?m\.?)?\s*(z|utc|[+-]\d\d:?[0-5]\d)?$/;
const YEAR_LAST_PATTERN = /^\s*(\d{1,2})([./-]) ?(\d{1,2})[./-] ?\d{2,4}/;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
/** Spreadsheets count days from this date. */
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);
const DEFAULT_TIME_OF_DAY_MS = 12 * HOUR_MS;
export const MIN_YEAR = 1971;

type DateOrder = 'dayFirst' | 'monthFirst';

/** Returns null when `texts` support both orders or neither. */
function findDateOrder(texts: readonly string[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const text of texts) {
    const [, first, separator, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
    if (Number(second) > 12) orders.add('monthFirst');
    else if (Number(first) > 12 || separator === '.') orders.add('dayFirst');
  }
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function parseSerialDate(text: string): CsvTime {
  const dayCount = Number(text.replace(',', '.'));
  const elapsedMs = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  const defaultTimeMs = Number.isInteger(dayCount) ? DEFAULT_TIME_OF_DAY_MS : 0;
  return { wallClockMs: SERIAL_DATE_EPOCH + elapsedMs + defaultTimeMs, utcOffsetMin: null };
}

function parseUtcOffsetMin(text: string): number {
  if (text === 'z' || text === 'utc') return 0;
  const minutes = Number(text.slice(1, 3)) * 60 + Number(text.slice(-2));
  return text.startsWith('-') ? -minutes : minutes;
}

/** `match` is a match of `TIME_PATTERN`. */
function addTimeOfDay(midnightMs: number, match: RegExpExecArray): CsvTime | null {
  const [, hourText, minutes, seconds = '0', meridiem, offset] = match;
  if (Number(hourText) > (meridiem ? 12 : 23)) return null;
  const hours = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  return {
    wallClockMs: midnightMs + hours * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS,
    utcOffsetMin: offset ? parseUtcOffsetMin(offset) : null,
  };
}

/**
 * The returned function gives null for text that is not a date. It reads `01/02/2024` in the order that
 * `listDateCells` proves, and throws `CsvFileError` when they prove none.
 */
export function createDateParser(listDateCells: () => string[]): (text: string) => CsvTime | null {
  const findMonth = createMonthFinder();
  let dateOrder: DateOrder | null = null;

  /** Returns the year, the month from 1, and the day. */
  function splitDate(text: string): number[] {
    const numbers = (text.match(/\d+/g) ?? []).map(Number);
    const [first = NaN, second = NaN, third = NaN] = numbers;
    if (numbers.length === 2) {
      // A weekday such as `mar.` can look like a month, and precedes it.
      const months = text.split(/[\d\s.,/-]+/).flatMap((word) => findMonth(word) ?? []);
      const month = (months.at(-1) ?? NaN) + 1;
      return first >= MIN_YEAR ? [first, month, second] : [second, month, first];
    }
    if (numbers.length !== 3) return [];
    if (!YEAR_LAST_PATTERN.test(text)) return first >= MIN_YEAR ? numbers : [];
    if (first === second) return [third, first, second];
    dateOrder ??= findDateOrder(listDateCells());
    if (dateOrder) return dateOrder === 'dayFirst' ? [third, second, first] : [third, first, second];
    throw new CsvFileError(
      `The date “${text.trim()}” could have the day or the month first. Choose the original export, or format the dates as YYYY-MM-DD.`,
    );
  }

  return (cell) => {
    const text = cell.trim().toLowerCase();
    if (SERIAL_DATE_PATTERN.test(text)) return parseSerialDate(text);
    const timeMatch = TIME_PATTERN.exec(text);
    const [writtenYear = NaN, month = NaN, day = NaN] = splitDate(text.slice(0, timeMatch?.index));
    const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
    if (!isExists(year, month - 1, day)) return null;
    const midnightMs = Date.UTC(year, month - 1, day);
    if (timeMatch) return addTimeOfDay(midnightMs, timeMatch);
    return { wallClockMs: midnightMs + DEFAULT_TIME_OF_DAY_MS, utcOffsetMin: null };
  };
}
