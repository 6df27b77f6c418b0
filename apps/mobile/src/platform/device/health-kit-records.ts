import type { HealthExport, SleepSample, Sport } from '@tracker/core';

/** HKWorkoutSwimmingLocationType. */
const POOL_LOCATION = 1;
const OPEN_WATER_LOCATION = 2;

/** HKCategoryValueSleepAnalysis. The other values are 0, in bed, and 2, awake. */
const SLEEP_STATES: Record<number, SleepSample['state']> = {
  1: 'asleep',
  3: 'staged',
  4: 'staged',
  5: 'staged',
};

interface VenueMetadata {
  HKIndoorWorkout?: boolean | number;
  HKSwimmingLocationType?: number;
}

/** For a swim, indoor means a pool, also an outdoor one. */
export function isHealthKitIndoor(sport: Sport, metadata: VenueMetadata): boolean {
  return sport === 'swim'
    ? metadata.HKSwimmingLocationType !== OPEN_WATER_LOCATION
    : Boolean(metadata.HKIndoorWorkout);
}

export function createHealthKitMetadata({
  sessionId,
  cardio,
}: HealthExport): Record<string, string | number | boolean> {
  return {
    HKMetadataKeySyncIdentifier: sessionId,
    HKMetadataKeySyncVersion: 1,
    HKIndoorWorkout: cardio?.indoor ?? true,
    ...(cardio?.sport === 'swim' && {
      HKSwimmingLocationType: cardio.indoor ? POOL_LOCATION : OPEN_WATER_LOCATION,
    }),
    // HKLapLength requires an HKQuantity. Use it when the library can pass one in metadata.
    ...(cardio?.poolLengthM ? { PoolLengthMeters: cardio.poolLengthM } : {}),
  };
}

export function parseHealthKitSleepState(value: number): SleepSample['state'] {
  return SLEEP_STATES[value] ?? 'awake';
}

/** The watch app's bundle id extends the phone app's. */
export function isOwnBundleId(bundleId: string, appBundleId: string): boolean {
  return bundleId === appBundleId || bundleId.startsWith(`${appBundleId}.`);
}
