import { describe, expect, it } from 'vitest';
import { TODAY } from '../../test/builders';
import { HOUR_MS, toLocalDate } from '../time';
import {
  summarizeRecoverySamples,
  type HealthSource,
  type RecoverySamples,
  type SleepSample,
} from './recovery-samples';

/** `hour` is relative to the start of today. */
function getTimestamp(hour: number) {
  return Date.parse(TODAY) + hour * HOUR_MS;
}

function buildSleep(startHour: number, endHour: number, fields: Partial<SleepSample> = {}): SleepSample {
  return {
    origin: 'watch',
    state: 'staged',
    startedAt: getTimestamp(startHour),
    endedAt: getTimestamp(endHour),
    ...fields,
  };
}

function buildReading(hour: number, value: number) {
  return { measuredAt: getTimestamp(hour), value };
}

function summarizeToday(samples: Partial<RecoverySamples>, source: HealthSource = 'appleHealth') {
  return summarizeRecoverySamples({ sleep: [], restingHr: [], hrvMs: [], ...samples }, source, (timestamp) =>
    toLocalDate(timestamp, 0),
  ).find(({ date }) => date === TODAY);
}

describe('sleep', () => {
  it.each([
    ['assigns sleep before midnight to the morning', [buildSleep(-2, -0.5), buildSleep(0, 6)], 7.5],
    [
      'counts overlapping samples once',
      [buildSleep(-1, 7, { state: 'asleep' }), buildSleep(0, 3), buildSleep(2, 6)],
      8,
    ],
    ['ignores time awake in bed', [buildSleep(-2, 8, { state: 'awake' }), buildSleep(0, 6)], 6],
    ['uses the longer of two origins', [buildSleep(-1, 6), buildSleep(1, 7, { origin: 'ring' })], 7],
    [
      'prefers the origin with stages',
      [buildSleep(0, 6), buildSleep(-1, 8, { origin: 'phone', state: 'asleep' })],
      6,
    ],
    ['adds a nap to the night', [buildSleep(0, 6), buildSleep(14, 15)], 7],
    ['counts a very short night', [buildSleep(3, 5)], 2],
    ['does not report a nap as the night', [buildSleep(-5, -4)], undefined],
  ])('%s', (_title, sleep, expectedHours) => {
    expect(summarizeToday({ sleep })?.sleepHours).toBe(expectedHours);
  });

  it('is null on a date that has only a resting heart rate', () => {
    expect(summarizeToday({ restingHr: [buildReading(8, 52)] })).toMatchObject({
      sleepHours: null,
      restingHr: 52,
    });
  });
});

describe('HRV', () => {
  it('is the mean of the readings during sleep', () => {
    const hrvMs = [buildReading(-0.5, 60), buildReading(3, 70), buildReading(12, 20)];
    expect(summarizeToday({ sleep: [buildSleep(-1, 7)], hrvMs })?.hrvSdnnMs).toBe(65);
  });

  it('excludes the readings between the night and a nap', () => {
    const hrvMs = [buildReading(3, 70), buildReading(11, 20)];
    expect(summarizeToday({ sleep: [buildSleep(-1, 7), buildSleep(14, 15)], hrvMs })?.hrvSdnnMs).toBe(70);
  });

  it('is RMSSD from Health Connect', () => {
    expect(summarizeToday({ hrvMs: [buildReading(8, 48)] }, 'healthConnect')).toMatchObject({
      hrvRmssdMs: 48,
      hrvSdnnMs: null,
    });
  });
});
