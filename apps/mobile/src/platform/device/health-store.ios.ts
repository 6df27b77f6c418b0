import {
  AuthorizationStatus,
  authorizationStatusFor,
  currentAppSource,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import {
  sportSchema,
  type HealthReading,
  type RecoverySamples,
  type Sport,
  type WorkoutMeasurements,
} from '@tracker/core';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore, HealthWorkout } from '../health-store';
import {
  createHealthKitMetadata,
  isHealthKitIndoor,
  isOwnBundleId,
  parseHealthKitSleepState,
} from './health-kit-records';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
/** A workout's total distance is a statistic of one of these types. */
const DISTANCES = [
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierDistanceSwimming',
] as const;
const NO_LIMIT = 0;

const ACTIVITY_TYPES: Record<Sport | 'strength', WorkoutActivityType> = {
  run: WorkoutActivityType.running,
  ride: WorkoutActivityType.cycling,
  walk: WorkoutActivityType.walking,
  hike: WorkoutActivityType.hiking,
  row: WorkoutActivityType.rowing,
  swim: WorkoutActivityType.swimming,
  strength: WorkoutActivityType.traditionalStrengthTraining,
};

const ACCESS_BY_STATUS: Record<AuthorizationStatus, HealthAccess> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

/** The library returns durations in seconds and lengths in metres. */
async function readMeasurements(workout: WorkoutProxyTyped): Promise<WorkoutMeasurements> {
  const { startDate, endDate, duration, totalDistance, metadata } = workout;
  const heartRate = await queryStatisticsForQuantity(HEART_RATE, ['discreteAverage', 'discreteMax'], {
    filter: { date: { startDate, endDate } },
    unit: 'count/min',
  });
  return {
    durationSec: duration.quantity,
    distanceM: totalDistance?.quantity,
    elevationGainM: metadata.HKElevationAscended?.quantity,
    poolLengthM: metadata.HKLapLength?.quantity,
    avgHr: heartRate.averageQuantity?.quantity,
    maxHr: heartRate.maximumQuantity?.quantity,
  };
}

function parseWorkout(workout: WorkoutProxyTyped, appBundleId: string): HealthWorkout | null {
  const sport = sportSchema.options.find(
    (candidate) => ACTIVITY_TYPES[candidate] === workout.workoutActivityType,
  );
  if (!sport) return null;
  return {
    id: workout.uuid,
    sport,
    indoor: isHealthKitIndoor(sport, workout.metadata),
    startedAt: workout.startDate.getTime(),
    endedAt: workout.endDate.getTime(),
    isOwn: isOwnBundleId(workout.sourceRevision.source.bundleIdentifier, appBundleId),
    readMeasurements: () => readMeasurements(workout),
  };
}

/** A resting heart rate spans its day, so only the midpoint is sure to be on that date. */
function parseReading(sample: { startDate: Date; endDate: Date; quantity: number }): HealthReading {
  return { measuredAt: (sample.startDate.getTime() + sample.endDate.getTime()) / 2, value: sample.quantity };
}

async function readRecoverySamples(since: number): Promise<RecoverySamples> {
  const options = { filter: { date: { startDate: new Date(since) } }, limit: NO_LIMIT };
  const [sleep, restingHr, hrv] = await Promise.all([
    queryCategorySamples(SLEEP, options),
    queryQuantitySamples(RESTING_HEART_RATE, { ...options, unit: 'count/min' }),
    queryQuantitySamples(HRV, { ...options, unit: 'ms' }),
  ]);
  return {
    sleep: sleep.map(({ sourceRevision, startDate, endDate, value }) => ({
      origin: sourceRevision.source.bundleIdentifier,
      startedAt: startDate.getTime(),
      endedAt: endDate.getTime(),
      state: parseHealthKitSleepState(value),
    })),
    restingHr: restingHr.map(parseReading),
    hrvMs: hrv.map(parseReading),
  };
}

export function createDeviceHealthStore(): HealthStore {
  return {
    source: 'appleHealth',
    // HealthKit reports only the permission to write. A denied read looks like an empty store.
    getAccess: () =>
      Promise.resolve(
        isHealthDataAvailable() ? ACCESS_BY_STATUS[authorizationStatusFor(WORKOUT)] : 'unavailable',
      ),
    async requestAccess() {
      await requestAuthorization({
        toShare: [WORKOUT],
        toRead: [WORKOUT, ...DISTANCES, HEART_RATE, RESTING_HEART_RATE, HRV, SLEEP],
      });
    },
    openSettings: () => void Linking.openURL('x-apple-health://'),
    async readWorkouts(cursor) {
      const { workouts, newAnchor } = await queryWorkoutSamplesWithAnchor({
        anchor: cursor ?? undefined,
        limit: NO_LIMIT,
      });
      const appBundleId = currentAppSource().bundleIdentifier;
      return {
        workouts: workouts.flatMap((workout) => parseWorkout(workout, appBundleId) ?? []),
        cursor: newAnchor,
      };
    },
    readRecoverySamples,
    async writeWorkout(workout) {
      await saveWorkoutSample(
        ACTIVITY_TYPES[workout.cardio?.sport ?? 'strength'],
        [],
        new Date(workout.startedAt),
        new Date(workout.endedAt),
        { distance: workout.cardio?.distanceM },
        createHealthKitMetadata(workout),
      );
      return true;
    },
  };
}
