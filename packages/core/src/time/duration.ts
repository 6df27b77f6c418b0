import type { ParsedNumber } from '../units/numbers';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const HOUR_SEC = 3600;

/** Rounds to whole seconds. A negative `durationSec` counts as 0. */
export function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  const totalSec = Math.max(0, Math.round(durationSec));
  return {
    hours: Math.floor(totalSec / HOUR_SEC),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as a stopwatch does: `1:15`, `1:02:05`. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** Formats to the nearest minute: `<1 min`, `54 min`, `2 h 18 min`. */
export function formatMinutes(durationSec: number): string {
  if (durationSec >= 1 && durationSec < 60) return '<1 min';
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats `timestamp` as 24-hour wall-clock time at `utcOffsetMin`: `9:27`. */
export function formatTimeOfDay(timestamp: number, utcOffsetMin: number): string {
  const shifted = new Date(timestamp + utcOffsetMin * MINUTE_MS);
  return `${shifted.getUTCHours()}:${padTwoDigits(shifted.getUTCMinutes())}`;
}

/** Parses `1:15` or `1:02:05` into seconds. A number without a colon is in `bareUnit`. */
export function parseDuration(text: string, bareUnit: 'seconds' | 'minutes'): ParsedNumber {
  const normalized = text.normalize('NFKC').trim();
  if (/^\d+(:[0-5]\d){1,2}$/.test(normalized)) {
    return { value: normalized.split(':').reduce((total, part) => total * 60 + Number(part), 0) };
  }
  // `1.30` can mean 1:30 or 1.3 minutes.
  if (!/^\d+$/.test(normalized)) return { error: `Enter whole ${bareUnit}, or a time such as 1:30.` };
  return { value: Number(normalized) * (bareUnit === 'minutes' ? 60 : 1) };
}
