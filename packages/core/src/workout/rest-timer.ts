import { SECOND_MS } from '../time';

export const REST_STEP_SEC = 15;

/** An end timestamp, so that the countdown survives suspension and restarts. */
export interface RestTimer {
  endsAt: number;
  durationSec: number;
}

export function startRestTimer(durationSec: number, now: number): RestTimer {
  return { endsAt: now + durationSec * SECOND_MS, durationSec };
}

/** Returns the timer changed by `deltaSec`, or null when that ends it. */
export function adjustRestTimer(timer: RestTimer, deltaSec: number, now: number): RestTimer | null {
  const endsAt = Math.max(timer.endsAt, now) + deltaSec * SECOND_MS;
  return endsAt > now ? { endsAt, durationSec: timer.durationSec + deltaSec } : null;
}

export function getRemainingRestSec(timer: RestTimer, now: number): number {
  return Math.max(0, Math.ceil((timer.endsAt - now) / SECOND_MS));
}
