import { HOUR_MS } from '@tracker/core';
import { NOW } from '@tracker/core/test';
import { describe, expect, it } from 'vitest';
import {
  createDistanceRecord,
  createExerciseRecord,
  getActiveDurationSec,
  parseExerciseRecord,
  parseSleepRecord,
} from '../../src/platform/device/health-connect-records';
import {
  createHealthKitMetadata,
  isOwnBundleId,
  isHealthKitIndoor,
  parseHealthKitSleepState,
} from '../../src/platform/device/health-kit-records';

const STRENGTH = { sessionId: 's1', title: 'Session', startedAt: NOW, endedAt: NOW + HOUR_MS, cardio: null };
const POOL_SWIM = { ...STRENGTH, cardio: { sport: 'swim', indoor: true, distanceM: 1000, poolLengthM: 25 } };
const INTERVAL = { startTime: '2026-10-22T06:00:00Z', endTime: '2026-10-22T07:00:00Z' };

describe('HealthKit', () => {
  it('writes the session id as the sync identifier', () => {
    expect(createHealthKitMetadata(STRENGTH)).toMatchObject({
      HKMetadataKeySyncIdentifier: 's1',
      HKMetadataKeySyncVersion: 1,
    });
  });

  it('writes the venue and length of a pool', () => {
    expect(createHealthKitMetadata(POOL_SWIM)).toMatchObject({
      HKIndoorWorkout: true,
      HKSwimmingLocationType: 1,
      PoolLengthMeters: 25,
    });
  });

  it.each([
    ['run', {}, false],
    ['ride', { HKIndoorWorkout: 1 }, true],
    ['swim', { HKIndoorWorkout: false, HKSwimmingLocationType: 1 }, true],
    ['swim', { HKSwimmingLocationType: 2 }, false],
  ])('reads a %s with %j as indoor = %s', (sport, metadata, expected) => {
    expect(isHealthKitIndoor(sport, metadata)).toBe(expected);
  });

  it('does not count time in bed as sleep', () => {
    expect(parseHealthKitSleepState(0)).toBe('awake');
  });

  it.each([
    ['app.tracker.watch', true],
    ['app.trackerpro', false],
  ])('for bundle id %s returns own = %s', (bundleId, expected) => {
    expect(isOwnBundleId(bundleId, 'app.tracker')).toBe(expected);
  });
});

describe('Health Connect', () => {
  it('reads back a written record as its own, with the same venue', () => {
    const record = createExerciseRecord(POOL_SWIM);
    expect(parseExerciseRecord({ ...record, metadata: { ...record.metadata, id: 'r1' } })).toMatchObject({
      isOwn: true,
      sport: 'swim',
      indoor: true,
      startedAt: NOW,
    });
  });

  it('reads a walk from another app as outdoor, in its own time zone', () => {
    const record = {
      ...INTERVAL,
      exerciseType: 79,
      startZoneOffset: { totalSeconds: 19_800 },
      metadata: { id: 'r1', clientRecordId: null },
    };
    expect(parseExerciseRecord(record)).toMatchObject({
      isOwn: false,
      sport: 'walk',
      indoor: false,
      utcOffsetMin: 330,
    });
  });

  it('subtracts pauses from the duration', () => {
    const segments = [{ ...INTERVAL, startTime: '2026-10-22T06:50:00Z', segmentType: 39 }];
    expect(getActiveDurationSec({ ...INTERVAL, segments })).toBe(3000);
  });

  it('reads a sleep session without stages as asleep', () => {
    expect(parseSleepRecord({ ...INTERVAL, stages: [] })).toMatchObject([{ state: 'asleep' }]);
  });

  it.each([1, 3, 7])('reads sleep stage %i as awake', (stage) => {
    expect(parseSleepRecord({ ...INTERVAL, stages: [{ ...INTERVAL, stage }] })).toMatchObject([
      { state: 'awake' },
    ]);
  });

  it('writes no distance for strength training', () => {
    expect(createDistanceRecord(STRENGTH)).toBeNull();
  });
});
