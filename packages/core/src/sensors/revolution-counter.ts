import { SECOND_MS } from '../time';

const TICK_MODULUS = 2 ** 16;
/** A sensor repeats its last event between revolutions too, so only this long without a new one means a stop. */
const COASTING_TIMEOUT_SEC = 4;
/** Allows for packets that arrive in a burst. */
const MAX_DELIVERY_DELAY_SEC = 3;

export interface RevolutionEvent {
  count: number;
  /** The sensor's 16-bit time of the last revolution. */
  ticks: number;
  ticksPerSec: number;
}

interface RevolutionDelta {
  revolutionCount: number;
  /** Absent when the event gives no new rate. */
  revolutionsPerSec?: number;
}

function subtractModulo(value: number, previous: number, modulus: number): number {
  return (value - previous + modulus) % modulus;
}

/** Derives rates from a cumulative wheel or crank counter that rolls over at `countModulus`. */
export class RevolutionCounter {
  private previous: (RevolutionEvent & { receivedAt: number }) | null = null;

  constructor(
    private readonly countModulus: number,
    private readonly maxRevolutionsPerSec: number,
  ) {}

  addEvent(event: RevolutionEvent, now: number): RevolutionDelta {
    const { previous } = this;
    if (event.count !== previous?.count) this.previous = { ...event, receivedAt: now };
    if (!previous) return { revolutionCount: 0 };

    const elapsedSec = (now - previous.receivedAt) / SECOND_MS;
    const revolutionCount = subtractModulo(event.count, previous.count, this.countModulus);
    if (revolutionCount === 0)
      return { revolutionCount, revolutionsPerSec: elapsedSec >= COASTING_TIMEOUT_SEC ? 0 : undefined };

    const isCounterReset =
      revolutionCount > this.maxRevolutionsPerSec * (elapsedSec + MAX_DELIVERY_DELAY_SEC);
    if (isCounterReset) return { revolutionCount: 0 };

    const tickCount = subtractModulo(event.ticks, previous.ticks, TICK_MODULUS);
    const isTickCountAmbiguous = elapsedSec + MAX_DELIVERY_DELAY_SEC >= TICK_MODULUS / event.ticksPerSec;
    if (tickCount === 0 || isTickCountAmbiguous) return { revolutionCount };
    return { revolutionCount, revolutionsPerSec: (revolutionCount * event.ticksPerSec) / tickCount };
  }
}
