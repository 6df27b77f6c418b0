import { sportSchema, type HealthExport, type SleepSample, type Sport } from '@tracker/core';

/** Raw values of HKWorkoutActivityType. The library's enums cannot be imported without its native module. */
const ACTIVITY_TYPES: Record<Sport, number> = { run: 37, ride: 13, walk: 52, hike: 24, row: 35, swim: 46 };
const STRENGTH_ACTIVITY_TYPE = 50;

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

/** Returns null for an activity that is not one of the app's sports. */
export function parseHealthKitActivity(
  activityType: number,
  metadata: VenueMetadata,
): { sport: Sport; indoor: boolean } | null {
  const sport = sportSchema.options.find((candidate) => ACTIVITY_TYPES[candidate] === activityType);
  if (!sport) return null;
  // For a swim, `indoor` means a pool, also an outdoor one.
  const indoor =
    sport === 'swim'
      ? metadata.HKSwimmingLocationType !== OPEN_WATER_LOCATION
      : Boolean(metadata.HKIndoorWorkout);
  return { sport, indoor };
}

export function getHealthKitActivityType({ cardio }: HealthExport): number {
  return cardio ? ACTIVITY_TYPES[cardio.sport] : STRENGTH_ACTIVITY_TYPE;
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
