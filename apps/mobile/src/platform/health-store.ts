import type {
  ExternalWorkout,
  HealthExport,
  HealthSource,
  RecoverySamples,
  WorkoutMeasurements,
} from '@tracker/core';

/** `installRequired` means that Health Connect is missing or outdated. */
export type HealthAccess = 'granted' | 'denied' | 'undetermined' | 'installRequired' | 'unavailable';

export interface HealthWorkout extends Pick<
  ExternalWorkout,
  'title' | 'sport' | 'indoor' | 'startedAt' | 'endedAt'
> {
  id: string;
  /** Absent when the store did not record it. */
  utcOffsetMin?: number;
  /** True for a workout that this app or its watch app wrote. */
  isOwn: boolean;
  /** Costs further queries, so call it only for a workout that will be imported. */
  readMeasurements: () => Promise<WorkoutMeasurements>;
}

export interface HealthStore {
  source: HealthSource;
  /** Health Connect cannot tell a denial from a missing request, and reports both as `undetermined`. */
  getAccess(): Promise<HealthAccess>;
  /** Resolves when the system's prompt closes, or at once if the system shows none. */
  requestAccess(): Promise<void>;
  /** Opens the page that resolves `access`. */
  openSettings(access: HealthAccess): void;
  /** Returns the cardio workouts that were added after `cursor`, or all of them when it is null. */
  readWorkouts(cursor: string | null): Promise<{ workouts: HealthWorkout[]; cursor: string }>;
  /** A type that the user has not shared has no samples. */
  readRecoverySamples(since: number): Promise<RecoverySamples>;
  /** Resolves to false when the user allows reading but not writing. */
  writeWorkout(workout: HealthExport): Promise<boolean>;
}
