import { SECOND_MS } from '../time';
import { MAX_RECORDING_SEC } from './cardio-entry';
import { Speedometer } from './speedometer';
import type { Sport } from './sports';
import type { CardioMovement, Track, TrackPoint, TrackSample } from './track';
import { TrackOverview } from './track-overview';
import { TrackTotals } from './track-totals';

export type RecordingPhase = 'recording' | 'paused' | 'autoPaused';

export type SampleReadings = Pick<TrackSample, 'heartRateBpm' | 'powerW' | 'cadenceRpm'>;

interface SampleFlags {
  startsSegment?: boolean;
  endsLap?: boolean;
}

/** What changed since the previous batch. Replaying all batches restores a recording. */
export interface RecordingBatch {
  samples: (TrackSample & SampleFlags)[];
  phase: RecordingPhase;
  elevationGainM: number | null;
}

/** The state of one live recording. It takes one sample per recorded second, each at constant cost. */
export class Recording {
  phase: RecordingPhase = 'paused';
  hasAutoPause = false;
  /** The sensor values that the next sample takes. */
  readings: SampleReadings = {};
  elevationGainM: number | null = null;
  lastSampleAt = 0;
  /** The last sample that has a position. */
  lastPosition: (TrackSample & TrackPoint) | null = null;
  readonly totals: TrackTotals;
  readonly overview = new TrackOverview();
  readonly speedometer: Speedometer;
  private readonly segments: TrackSample[][] = [];
  private unsavedSamples: RecordingBatch['samples'] = [];
  /** The distance and position that were measured since the last sample. */
  private measurement: Omit<TrackSample, 't'> = {};

  constructor(sport: Sport, splitDistanceM: number) {
    this.totals = new TrackTotals(sport, splitDistanceM);
    this.speedometer = new Speedometer(sport);
  }

  getTrack(): Track {
    return this.segments;
  }

  isAtLimit(): boolean {
    return Math.round(this.totals.durationSec) >= MAX_RECORDING_SEC;
  }

  resume(now: number): void {
    if (this.phase === 'recording' || this.isAtLimit()) return;
    this.phase = 'recording';
    this.speedometer.resetStop();
    this.takeSample(now, { startsSegment: true });
  }

  pause(now: number, phase: 'paused' | 'autoPaused' = 'paused'): void {
    if (this.phase === 'recording') this.takeSample(now);
    this.phase = phase;
  }

  /** `countedDistanceM` is distance that the user counted instead of a sensor: the lengths of a pool. */
  endLap(now: number, countedDistanceM?: number): void {
    if (this.phase !== 'recording') return;
    if (countedDistanceM !== undefined) this.addDistance(countedDistanceM);
    this.takeSample(now, { endsLap: true });
  }

  /** Movement during a pause is not counted. */
  addMovement(movement: CardioMovement): void {
    this.speedometer.addMovement(movement);
    const shouldAutoPause = this.hasAutoPause && this.speedometer.isStopped;
    if (this.phase === 'recording' && shouldAutoPause) this.pause(movement.t, 'autoPaused');
    if (this.phase === 'autoPaused' && !shouldAutoPause) this.resume(movement.t);
    if (this.phase !== 'recording') return;

    this.addDistance(movement.stepM);
    Object.assign(this.measurement, movement.position);
    if (movement.gainM !== undefined) this.elevationGainM = (this.elevationGainM ?? 0) + movement.gainM;
  }

  /** Takes a sample if the recorded time has reached another whole second. */
  advanceTo(now: number): void {
    const { durationSec } = this.totals;
    const nextDurationSec = durationSec + (now - this.lastSampleAt) / SECOND_MS;
    if (this.phase !== 'recording' || Math.floor(nextDurationSec) <= Math.floor(durationSec)) return;
    this.takeSample(now);
    if (this.isAtLimit()) this.phase = 'paused';
  }

  /** If `writeBatch` throws, the next call includes the same samples. */
  saveBatch(writeBatch: (batch: RecordingBatch) => void): void {
    writeBatch({ samples: this.unsavedSamples, phase: this.phase, elevationGainM: this.elevationGainM });
    this.unsavedSamples = [];
  }

  replayBatch({ samples, phase, elevationGainM }: RecordingBatch): void {
    for (const sample of samples) this.applySample(sample);
    this.phase = phase;
    this.elevationGainM = elevationGainM;
  }

  private addDistance(stepM: number): void {
    this.measurement.distanceM = (this.measurement.distanceM ?? this.totals.distanceM) + stepM;
  }

  private takeSample(now: number, flags: SampleFlags = {}): void {
    const remainingMs = Math.round((MAX_RECORDING_SEC - this.totals.durationSec) * SECOND_MS);
    const latestTime = flags.startsSegment ? now : Math.min(now, this.lastSampleAt + remainingMs);
    const sample = {
      t: Math.max(this.lastSampleAt, latestTime),
      ...this.measurement,
      ...this.readings,
      ...flags,
    };
    this.measurement = {};
    this.unsavedSamples.push(sample);
    this.applySample(sample);
  }

  private applySample({ startsSegment, endsLap, ...sample }: TrackSample & SampleFlags): void {
    const segment = startsSegment ? undefined : this.segments.at(-1);
    if (segment) segment.push(sample);
    else this.segments.push([sample]);
    this.totals.addSample(sample, !segment);
    if (endsLap) this.totals.closeLap();
    this.overview.addSample(sample);
    this.lastSampleAt = sample.t;
    const { lat, lon } = sample;
    if (lat !== undefined && lon !== undefined) this.lastPosition = { ...sample, lat, lon };
  }
}
