import { roundToDecimals } from '../math';
import { SECOND_MS } from '../time';
import { MAX_RECORDING_SEC } from './cardio-entry';
import type { RecordingBatch, RecordingPhase, SampleFlags } from './recording-batch';
import { Speedometer } from './speedometer';
import type { Sport } from './sports';
import {
  hasCoordinate,
  MAX_READING_SPAN_SEC,
  type CardioMovement,
  type Coordinate,
  type Track,
  type TrackSample,
} from './track';
import { TrackOverview } from './track-overview';
import { TrackTotals } from './track-totals';

/** Less than a second, so that a 1 Hz source with jitter loses no sample. */
const MIN_SAMPLE_INTERVAL_MS = 900;
const MOVEMENT_TIMEOUT_MS = 2 * SECOND_MS;
/** A shorter lap is a double tap. */
const MIN_LAP_SEC = 1;

export type SampleReadings = Pick<TrackSample, 'heartRateBpm' | 'powerW' | 'cadenceRpm'>;

/** The state of one live recording. It takes about one sample a second, each at constant cost. */
export class Recording {
  phase: RecordingPhase = 'paused';
  hasAutoPause = false;
  /** The sensor values that the next sample takes. */
  readings: SampleReadings = {};
  elevationGainM: number | null = null;
  lastSampleAt = 0;
  /** The last sample that has a position. */
  lastPosition: (TrackSample & Coordinate) | null = null;
  readonly totals: TrackTotals;
  readonly overview = new TrackOverview();
  readonly speedometer: Speedometer;
  private readonly segments: TrackSample[][] = [];
  private lastMeasurementAt = -Infinity;
  /** The clock time and the recorded duration at the last movement, also one during a pause. */
  private previousMovement: { t: number; durationSec: number } | null = null;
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

  /** Includes the time since the last sample. */
  getDurationSec(now: number): number {
    const unsampledMs = this.phase === 'recording' ? Math.max(0, now - this.lastSampleAt) : 0;
    return roundToDecimals(this.totals.durationSec + unsampledMs / SECOND_MS, 3);
  }

  isAtLimit(): boolean {
    return Math.round(this.totals.durationSec) >= MAX_RECORDING_SEC;
  }

  resume(now: number): void {
    if (this.phase === 'recording' || this.isAtLimit()) return;
    this.phase = 'recording';
    this.lastMeasurementAt = now;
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
    const lapSec = this.totals.getOpenLap().durationSec + (now - this.lastSampleAt) / SECOND_MS;
    if (lapSec < MIN_LAP_SEC && !countedDistanceM) return;
    if (countedDistanceM !== undefined) this.addDistance(countedDistanceM);
    this.takeSample(now, { endsLap: true });
  }

  /** Movement during a pause is not counted. */
  addMovement(movement: CardioMovement): void {
    const { t, stepM, gainM, position } = movement;
    this.speedometer.addMovement(movement);
    const shouldAutoPause = this.hasAutoPause && this.speedometer.isStopped;
    if (this.phase === 'recording' && shouldAutoPause) this.pause(t, 'autoPaused');
    if (this.phase === 'autoPaused' && !shouldAutoPause) this.resume(t);
    const recordedFraction = this.getRecordedFraction(t);
    this.previousMovement = { t, durationSec: this.getDurationSec(t) };
    if (this.phase !== 'recording' || (stepM === undefined && !position)) return;

    if (stepM !== undefined) this.addDistance(stepM * recordedFraction);
    Object.assign(this.measurement, position);
    if (gainM !== undefined) this.elevationGainM = (this.elevationGainM ?? 0) + gainM * recordedFraction;
    // After a late movement, `advanceTo` waits for the rest of the backlog instead of sampling an old distance.
    this.lastMeasurementAt = Math.max(t, this.lastSampleAt);
    this.takeSampleIfDue(t);
  }

  /** While movements arrive they take the samples, so that each distance has the time of its measurement. */
  advanceTo(now: number): void {
    if (now - this.lastMeasurementAt >= MOVEMENT_TIMEOUT_MS) this.takeSampleIfDue(now);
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

  /** A movement that ends a gap in the signal covers the whole gap. Returns the fraction of it outside pauses. */
  private getRecordedFraction(t: number): number {
    if (!this.previousMovement) return 1;
    const gapSec = (t - this.previousMovement.t) / SECOND_MS;
    const recordedSec = this.getDurationSec(t) - this.previousMovement.durationSec;
    return gapSec > MAX_READING_SPAN_SEC ? Math.min(1, recordedSec / gapSec) : 1;
  }

  private addDistance(stepM: number): void {
    this.measurement.distanceM = (this.measurement.distanceM ?? this.totals.distanceM) + stepM;
  }

  private takeSampleIfDue(now: number): void {
    if (this.phase !== 'recording' || now - this.lastSampleAt < MIN_SAMPLE_INTERVAL_MS) return;
    this.takeSample(now);
    if (this.isAtLimit()) this.phase = 'paused';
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
    if (hasCoordinate(sample)) this.lastPosition = sample;
  }
}
