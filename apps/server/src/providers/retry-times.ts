import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tracker/core';

const RATE_WINDOW_MS = 15 * MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;

function getNextBoundary(now: number, intervalMs: number): number {
  return (Math.floor(now / intervalMs) + 1) * intervalMs;
}

/** Strava's limit and usage headers each hold `fifteenMinute,daily`. */
function isDailyQuotaUsed(headers: Headers): boolean {
  const getDailyValue = (name: string): number => Number(headers.get(name)?.split(',')[1]);
  return ['x-ratelimit', 'x-readratelimit'].some(
    (prefix) => getDailyValue(`${prefix}-usage`) >= getDailyValue(`${prefix}-limit`),
  );
}

/** `Retry-After` holds seconds or a date. Returns 0 without a valid one. */
function parseRetryAfter(headers: Headers, now: number): number {
  const value = headers.get('retry-after') ?? '';
  return /^\d+$/.test(value) ? now + Number(value) * SECOND_MS : Date.parse(value) || 0;
}

/** Returns the start of the next 15-minute window, or a later time if the `headers` of the 429 require one. */
export function getRateLimitEnd(headers: Headers, now: number): number {
  const windowMs = isDailyQuotaUsed(headers) ? DAY_MS : RATE_WINDOW_MS;
  return Math.max(getNextBoundary(now, windowMs), parseRetryAfter(headers, now));
}

export function getBackoffEnd(failureCount: number, now: number): number {
  return now + Math.min(MAX_BACKOFF_MS, MINUTE_MS * 2 ** (failureCount - 1));
}
