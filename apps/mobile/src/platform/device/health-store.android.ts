import type { HealthExport, RecoverySamples, WorkoutMeasurements } from '@tracker/core';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type AggregateResult,
  type AggregateResultRecordType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from '../health-store';
import {
  createDistanceRecord,
  createExerciseRecord,
  getActiveDurationSec,
  parseExerciseRecord,
  parseSleepRecord,
  type ExerciseRecord,
} from './health-connect-records';

const STORE_PAGE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** The app's manifest must declare each of these. */
const PERMISSIONS: Parameters<typeof requestPermission>[0] = [
  { accessType: 'read', recordType: 'ExerciseSession' },
  { accessType: 'read', recordType: 'Distance' },
  { accessType: 'read', recordType: 'HeartRate' },
  { accessType: 'read', recordType: 'RestingHeartRate' },
  { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
  { accessType: 'read', recordType: 'SleepSession' },
  { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'Distance' },
];

async function listGrantedTypes(accessType: 'read' | 'write'): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter((permission) => permission.accessType === accessType)
    .map(({ recordType }) => recordType);
}

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'installRequired';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize())) return 'unavailable';
  return (await listGrantedTypes('read')).includes('ExerciseSession') ? 'granted' : 'undetermined';
}

async function readAllRecords<TType extends RecordType>(
  recordType: TType,
  since: number,
): Promise<RecordResult<TType>[]> {
  if (!(await listGrantedTypes('read')).includes(recordType)) return [];
  const timeRangeFilter = { operator: 'after', startTime: new Date(since).toISOString() } as const;
  const records: RecordResult<TType>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readExerciseChanges(
  changesToken: string | null,
): Promise<{ records: ExerciseRecord[]; cursor: string }> {
  if (changesToken === null) {
    // The token is taken first, so that a record written during the read is in the next changes.
    const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
    return { records: await readAllRecords('ExerciseSession', 0), cursor: nextChangesToken };
  }
  const page = await getChanges({ changesToken });
  if (page.changesTokenExpired) return readExerciseChanges(null);
  const records = page.upsertionChanges.flatMap(({ record }) =>
    record.recordType === 'ExerciseSession' ? record : [],
  );
  if (!page.hasMore) return { records, cursor: page.nextChangesToken };
  const remainder = await readExerciseChanges(page.nextChangesToken);
  return { records: [...records, ...remainder.records], cursor: remainder.cursor };
}

async function readMeasurements(
  record: ExerciseRecord,
  readableTypes: string[],
): Promise<WorkoutMeasurements> {
  const { startTime, endTime, metadata } = record;

  async function readAggregate<TType extends AggregateResultRecordType>(
    recordType: TType,
    dataOriginFilter?: string[],
  ): Promise<AggregateResult<TType> | null> {
    if (!readableTypes.includes(recordType)) return null;
    return aggregateRecord({
      recordType,
      dataOriginFilter,
      timeRangeFilter: { operator: 'between', startTime, endTime },
    });
  }

  const [distance, heartRate] = await Promise.all([
    // A step counter also writes distances, so only those of the workout's own app count.
    readAggregate('Distance', metadata?.dataOrigin ? [metadata.dataOrigin] : undefined),
    readAggregate('HeartRate'),
  ]);
  return {
    durationSec: getActiveDurationSec(record),
    distanceM: distance?.DISTANCE.inMeters,
    avgHr: heartRate?.BPM_AVG,
    maxHr: heartRate?.BPM_MAX,
  };
}

async function readRecoverySamples(since: number): Promise<RecoverySamples> {
  const [sleep, restingHr, hrv] = await Promise.all([
    readAllRecords('SleepSession', since),
    readAllRecords('RestingHeartRate', since),
    readAllRecords('HeartRateVariabilityRmssd', since),
  ]);
  return {
    sleep: sleep.flatMap(parseSleepRecord),
    restingHr: restingHr.map((record) => ({
      measuredAt: Date.parse(record.time),
      value: record.beatsPerMinute,
    })),
    hrvMs: hrv.map((record) => ({
      measuredAt: Date.parse(record.time),
      value: record.heartRateVariabilityMillis,
    })),
  };
}

async function writeWorkout(workout: HealthExport): Promise<boolean> {
  const writableTypes = await listGrantedTypes('write');
  if (!writableTypes.includes('ExerciseSession')) return false;
  // One call takes records of only one type.
  await insertRecords([createExerciseRecord(workout)]);
  const distanceRecord = createDistanceRecord(workout);
  if (distanceRecord && writableTypes.includes('Distance')) await insertRecords([distanceRecord]);
  return true;
}

/** `getAccess` initializes the client, so call it before the other methods. */
export function createDeviceHealthStore(): HealthStore {
  return {
    source: 'healthConnect',
    getAccess,
    async requestAccess() {
      await requestPermission(PERMISSIONS);
    },
    openSettings(access) {
      if (access === 'installRequired') void Linking.openURL(STORE_PAGE_URL);
      else openHealthConnectSettings();
    },
    async readWorkouts(changesToken) {
      const readableTypes = await listGrantedTypes('read');
      const { records, cursor } = await readExerciseChanges(changesToken);
      const workouts = records.flatMap((record) => {
        const workout = parseExerciseRecord(record);
        return workout ? { ...workout, readMeasurements: () => readMeasurements(record, readableTypes) } : [];
      });
      return { workouts, cursor };
    },
    readRecoverySamples,
    writeWorkout,
  };
}
