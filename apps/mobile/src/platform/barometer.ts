import type { Unsubscribe } from './emitter';

export interface Barometer {
  /** Calls `listener` about once a second; never, on a phone without a barometer or its permission. */
  subscribe(listener: (pressureHpa: number) => void): Unsubscribe;
}
