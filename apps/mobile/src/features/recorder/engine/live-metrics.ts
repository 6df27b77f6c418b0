import type {
  CardioActivity,
  CardioSplit,
  Recording,
  RecordingPhase,
  SampleReadings,
  TrackSample,
} from '@tracker/core';
import type { LocationPermission } from '../../../platform/location-tracker';
import type { SensorStatus } from '../../sensors/sensor-feed';
import type { GpsSignal } from './location-feed';

export interface RecordingMetrics extends SampleReadings {
  phase: RecordingPhase;
  isAtLimit: boolean;
  /** Excludes pauses. While recording, it has grown by the time since `updatedAt`. */
  durationSec: number;
  updatedAt: number;
  distanceM: number;
  speedMps: number | null;
  avgPowerW: number | null;
  maxPowerW: number | null;
  /** True once a cadence has been recorded. */
  hasCadence: boolean;
  elevationGainM: number | null;
  splits: readonly CardioSplit[];
  laps: readonly CardioSplit[];
  openLap: CardioSplit;
  /** A bounded selection of the samples, for the map and the charts. */
  overview: readonly TrackSample[];
  position: TrackSample | null;
}

export interface SourceStatus {
  /** Null indoors, and until the permission is known. */
  locationPermission: LocationPermission | null;
  gpsSignal: GpsSignal;
  sensors: readonly SensorStatus[];
}

/** Everything that a screen, a watch or the lock screen shows of a recording. */
export interface LiveMetrics extends RecordingMetrics, SourceStatus {
  activity: CardioActivity;
  /** True while the recording is paused because the app was closed for too long. */
  wasInterrupted: boolean;
  hasSaveFailed: boolean;
}

export function getRecordingMetrics(recording: Recording, now: number): RecordingMetrics {
  const { totals } = recording;
  return {
    ...recording.readings,
    phase: recording.phase,
    isAtLimit: recording.isAtLimit(),
    durationSec: recording.getDurationSec(now),
    updatedAt: now,
    distanceM: totals.distanceM,
    speedMps: recording.speedometer.getSpeedMps(now),
    avgPowerW: totals.power.getMean(),
    maxPowerW: totals.power.max,
    hasCadence: totals.cadence.max !== null,
    elevationGainM: recording.elevationGainM,
    splits: totals.splits,
    laps: totals.laps,
    openLap: totals.getOpenLap(),
    overview: recording.overview.samples,
    position: recording.lastPosition,
  };
}
