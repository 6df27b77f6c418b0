import type { ParsedNumber } from '../units';
import { MAX_SLEEP_HOURS } from './readiness-document';

const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';
const CLOCK_PATTERN = new RegExp(`^(\\d+):([0-5]\\d)${HOUR_UNIT}?$`);
const UNITS_PATTERN = new RegExp(`^(\\d+)${HOUR_UNIT}([0-5]?\\d)${MINUTE_UNIT}?$`);
const DECIMAL_PATTERN = new RegExp(`^(\\d+)(?:[.,](\\d*))?${HOUR_UNIT}?$`);
/** Decimals that can also be minutes, as in `7.30`. */
const MINUTE_DIGITS_PATTERN = /^(?!00)[0-5]\d$/;

function parseHours(text: string): ParsedNumber {
  const hoursAndMinutes = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
  if (hoursAndMinutes) return { value: Number(hoursAndMinutes[1]) + Number(hoursAndMinutes[2]) / 60 };

  const [, hours, decimals = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (hours === undefined) return { error: 'Enter how long you slept, such as 7:30 or 7.5.' };
  if (!MINUTE_DIGITS_PATTERN.test(decimals)) return { value: Number(`${hours}.${decimals}`) };
  const minutes = String(Math.round(60 * Number(`0.${decimals}`))).padStart(2, '0');
  return { error: `“${text}” can be read two ways. Type ${hours}:${decimals} or ${hours}:${minutes}.` };
}

/** Parses `7:30`, `7.5`, `7,5`, `7h30` or `7 h 30 min` into hours. `error` is user-facing text. */
export function parseSleepHours(text: string): ParsedNumber {
  // A space between two digits stays, so that `1 5` is not read as 15.
  const compactText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1');
  const parsed = parseHours(compactText);
  return parsed.value !== undefined && parsed.value > MAX_SLEEP_HOURS
    ? { error: `Enter at most ${MAX_SLEEP_HOURS} hours, such as 7:30.` }
    : parsed;
}
