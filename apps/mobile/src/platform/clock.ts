import { toLocalDate, type LocalDate } from '@tracker/core';

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Returns the device time zone's offset at `timestamp`, positive east of Greenwich. */
  getUtcOffsetMin(timestamp: number): number;
}

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getUtcOffsetMin: (timestamp) => -new Date(timestamp).getTimezoneOffset(),
};

export function getLocalDate(clock: Clock, timestamp: number): LocalDate {
  return toLocalDate(timestamp, clock.getUtcOffsetMin(timestamp));
}

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock, clock.getNow());
}
