import { SECOND_MS, sportSchema, sum, type HealthExport, type SleepSample, type Sport } from '@tracker/core';
import type { DistanceRecord, ExerciseSessionRecord, RecordResult } from 'react-native-health-connect';
import type { HealthWorkout } from '../health-store';

/** Values of `ExerciseType`. The library's constants cannot be imported without its native module. */
const EXERCISE_TYPES: Record<Sport, { outdoor: number; indoor: number }> = {
  run: { outdoor: 56, indoor: 57 },
  ride: { outdoor: 8, indoor: 9 },
  walk: { outdoor: 79, indoor: 79 },
  hike: { outdoor: 37, indoor: 37 },
  row: { outdoor: 53, indoor: 54 },
  swim: { outdoor: 73, indoor: 74 },
};
const STRENGTH_EXERCISE_TYPE = 70;
const PAUSE_SEGMENT_TYPE = 39;

/** By `SleepStageType`. The other stages are awake or out of bed. */
const SLEEP_STATES: Record<number, SleepSample['state']> = {
  0: 'asleep',
  2: 'asleep',
  4: 'staged',
  5: 'staged',
  6: 'staged',
};

const CLIENT_ID_PREFIX = 'strength-tracker:';

export type ExerciseRecord = RecordResult<'ExerciseSession'>;

/** Returns null for an exercise that is not one of the app's sports. */
export function parseExerciseRecord(record: ExerciseRecord): Omit<HealthWorkout, 'readMeasurements'> | null {
  const { exerciseType, metadata, startZoneOffset } = record;
  const sport = sportSchema.options.find((candidate) =>
    Object.values(EXERCISE_TYPES[candidate]).includes(exerciseType),
  );
  if (!sport || !metadata?.id) return null;
  return {
    id: metadata.id,
    title: record.title,
    sport,
    indoor: exerciseType !== EXERCISE_TYPES[sport].outdoor,
    startedAt: Date.parse(record.startTime),
    endedAt: Date.parse(record.endTime),
    utcOffsetMin: startZoneOffset ? Math.round(startZoneOffset.totalSeconds / 60) : undefined,
    isOwn: metadata.clientRecordId?.startsWith(CLIENT_ID_PREFIX) ?? false,
  };
}

function getIntervalSec({ startTime, endTime }: { startTime: string; endTime: string }): number {
  return (Date.parse(endTime) - Date.parse(startTime)) / SECOND_MS;
}

export function getActiveDurationSec(record: ExerciseRecord): number {
  const pauses = record.segments?.filter(({ segmentType }) => segmentType === PAUSE_SEGMENT_TYPE) ?? [];
  return getIntervalSec(record) - sum(pauses.map(getIntervalSec));
}

/** A session without stages is sleep from its start to its end. */
export function parseSleepRecord(record: RecordResult<'SleepSession'>): SleepSample[] {
  const stages = record.stages?.length ? record.stages : [{ ...record, stage: 0 }];
  return stages.map(({ startTime, endTime, stage }) => ({
    origin: record.metadata?.dataOrigin ?? '',
    startedAt: Date.parse(startTime),
    endedAt: Date.parse(endTime),
    state: SLEEP_STATES[stage] ?? 'awake',
  }));
}

function createIntervalFields(
  { sessionId, startedAt, endedAt }: HealthExport,
  idSuffix = '',
): Pick<DistanceRecord, 'startTime' | 'endTime' | 'metadata'> {
  return {
    startTime: new Date(startedAt).toISOString(),
    endTime: new Date(endedAt).toISOString(),
    metadata: { clientRecordId: CLIENT_ID_PREFIX + sessionId + idSuffix, clientRecordVersion: 1 },
  };
}

/** The exercise type carries the venue. Health Connect has no field for the pool length. */
export function createExerciseRecord(workout: HealthExport): ExerciseSessionRecord {
  const { title, cardio } = workout;
  const exerciseType = cardio
    ? EXERCISE_TYPES[cardio.sport][cardio.indoor ? 'indoor' : 'outdoor']
    : STRENGTH_EXERCISE_TYPE;
  return { recordType: 'ExerciseSession', title, exerciseType, ...createIntervalFields(workout) };
}

export function createDistanceRecord(workout: HealthExport): DistanceRecord | null {
  const value = workout.cardio?.distanceM;
  if (!value) return null;
  return {
    recordType: 'Distance',
    distance: { value, unit: 'meters' },
    ...createIntervalFields(workout, ':distance'),
  };
}
