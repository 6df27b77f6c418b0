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
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { HealthReading, RecoverySamples, WorkoutMeasurements } from '@tracker/core';
import { Linking } from 'react-native';
import type { HealthAccess, HealthStore, HealthWorkout } from '../health-store';
import {
  createHealthKitMetadata,
  getHealthKitActivityType,
  isOwnBundleId,
  parseHealthKitActivity,
  parseHealthKitSleepState,
} from './health-kit-records';

const WORKOUT = 'HKWorkoutTypeIdentifier';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const NO_LIMIT = 0;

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
  const activity = parseHealthKitActivity(workout.workoutActivityType, workout.metadata);
  if (!activity) return null;
  return {
    ...activity,
    id: workout.uuid,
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
        toRead: [WORKOUT, HEART_RATE, RESTING_HEART_RATE, HRV, SLEEP],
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
        getHealthKitActivityType(workout),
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
