import { SECOND_MS } from '@tracker/core';
import { systemClock, type Clock } from '../../src/platform/clock';
import type { Unsubscribe } from '../../src/platform/emitter';

/** A clock that can run faster than the system's. It keeps the time that it has gained. */
export interface DevClock extends Clock {
  getSpeed(): number;
  setSpeed: (speed: number) => void;
  advanceTime(durationMs: number): void;
  /** Calls `listener` once per second of this clock. */
  subscribeToSeconds(listener: () => void): Unsubscribe;
}

export function createDevClock(): DevClock {
  let speed = 1;
  let speedChangedAt = 0;
  let earlierGainMs = 0;

  function getGainMs(): number {
    return earlierGainMs + (speed - 1) * (systemClock.getNow() - speedChangedAt);
  }

  return {
    ...systemClock,
    getNow: () => systemClock.getNow() + getGainMs(),
    getSpeed: () => speed,
    setSpeed(nextSpeed) {
      earlierGainMs = getGainMs();
      speedChangedAt = systemClock.getNow();
      speed = nextSpeed;
    },
    advanceTime(durationMs) {
      earlierGainMs += durationMs;
    },
    subscribeToSeconds(listener) {
      let timer = setTimeout(handleTick, SECOND_MS / speed);
      function handleTick(): void {
        timer = setTimeout(handleTick, SECOND_MS / speed);
        listener();
      }
      return () => clearTimeout(timer);
    },
  };
}
