import { roundToDecimals } from '../math';
import { SECOND_MS } from '../time';
import type { CardioSplit } from './cardio-entry';
import { SPORT_RULES, type Sport } from './sports';
import { MAX_READING_SPAN_SEC, type TrackSample } from './track';

/** A shorter remainder has no meaningful pace. */
const MIN_FINAL_SPLIT_M = 10;

/** The time-weighted mean and the maximum of one sensor value. Gaps have no weight. */
export class ReadingTotals {
  weightedSum = 0;
  coveredSec = 0;
  max: number | null = null;

  addReading(value: number | undefined, spanSec: number): void {
    if (value === undefined) return;
    const weightSec = Math.min(spanSec, MAX_READING_SPAN_SEC);
    this.weightedSum += value * weightSec;
    this.coveredSec += weightSec;
    this.max = Math.max(this.max ?? 0, Math.round(value));
  }

  getMean(): number | null {
    return this.coveredSec > 0 ? Math.round(this.weightedSum / this.coveredSec) : null;
  }
}

/** The cumulative values at one time. A split or lap is the difference of two. */
interface Snapshot {
  distanceM: number;
  durationSec: number;
  heartRateSum: number;
  heartRateSec: number;
  altM?: number;
}

function createSplit(index: number, start: Snapshot, end: Snapshot): CardioSplit {
  const split: CardioSplit = {
    index,
    distanceM: roundToDecimals(end.distanceM - start.distanceM, 3),
    durationSec: roundToDecimals(end.durationSec - start.durationSec, 1),
  };
  const heartRateSec = end.heartRateSec - start.heartRateSec;
  if (heartRateSec > 0) split.avgHr = Math.round((end.heartRateSum - start.heartRateSum) / heartRateSec);
  if (start.altM !== undefined && end.altM !== undefined)
    split.elevationChangeM = roundToDecimals(end.altM - start.altM, 1);
  return split;
}

/** The totals, splits and laps of a track, at constant cost per sample. */
export class TrackTotals {
  distanceM = 0;
  durationSec = 0;
  movingSec = 0;
  /** Complete splits and laps. Each array is replaced when it grows. */
  splits: readonly CardioSplit[] = [];
  laps: readonly CardioSplit[] = [];
  readonly heartRate = new ReadingTotals();
  readonly power = new ReadingTotals();
  readonly cadence = new ReadingTotals();
  private altM: number | undefined;
  private lastSampleAt = 0;
  /** `durationSec` at the last sample that had a distance, and at the last one that increased it. */
  private measuredAtSec = 0;
  private movedAtSec = 0;
  private splitStart = this.getSnapshot();
  private lapStart = this.getSnapshot();

  constructor(
    private readonly sport: Sport,
    private readonly splitDistanceM: number,
  ) {}

  addSample(sample: TrackSample, startsSegment: boolean): void {
    const spanSec = startsSegment ? 0 : Math.max(0, sample.t - this.lastSampleAt) / SECOND_MS;
    this.lastSampleAt = sample.t;
    this.durationSec += spanSec;
    this.heartRate.addReading(sample.heartRateBpm, spanSec);
    this.power.addReading(sample.powerW, spanSec);
    // Zeros count for power, but not for cadence, where they mean coasting or standing.
    if (sample.cadenceRpm !== 0) this.cadence.addReading(sample.cadenceRpm, spanSec);
    this.altM = sample.altM ?? this.altM;
    this.splitStart.altM ??= this.altM;
    this.lapStart.altM ??= this.altM;
    if (sample.distanceM !== undefined) this.addDistance(sample.distanceM);
  }

  /** Ends the lap at the last sample. */
  closeLap(): void {
    this.laps = [...this.laps, this.getOpenLap()];
    this.lapStart = this.getSnapshot();
  }

  getOpenLap(): CardioSplit {
    return createSplit(this.laps.length, this.lapStart, this.getSnapshot());
  }

  /** Includes the partial last split. */
  getFinalSplits(): CardioSplit[] {
    const remainder = createSplit(this.splits.length, this.splitStart, this.getSnapshot());
    return remainder.distanceM >= MIN_FINAL_SPLIT_M ? [...this.splits, remainder] : [...this.splits];
  }

  /** Includes the time after the last marked lap; empty when no lap was marked. */
  getFinalLaps(): CardioSplit[] {
    const remainder = this.getOpenLap();
    return this.laps.length > 0 && remainder.durationSec >= 1 ? [...this.laps, remainder] : [...this.laps];
  }

  private addDistance(distanceM: number): void {
    const stepM = distanceM - this.distanceM;
    if (stepM > 0) {
      this.closeSplits(distanceM, (this.durationSec - this.measuredAtSec) / stepM);
      const maxStepSec = stepM / SPORT_RULES[this.sport].minSpeedMps;
      this.movingSec += Math.min(this.durationSec - this.movedAtSec, maxStepSec);
      this.movedAtSec = this.durationSec;
      this.distanceM = distanceM;
    }
    this.measuredAtSec = this.durationSec;
  }

  /** Closes each split whose boundary lies in the step to `distanceM`, at its interpolated time. */
  private closeSplits(distanceM: number, secondsPerMetre: number): void {
    while (distanceM >= this.splitStart.distanceM + this.splitDistanceM) {
      const boundaryM = this.splitStart.distanceM + this.splitDistanceM;
      const durationSec = this.measuredAtSec + (boundaryM - this.distanceM) * secondsPerMetre;
      const end = { ...this.getSnapshot(), distanceM: boundaryM, durationSec };
      this.splits = [...this.splits, createSplit(this.splits.length, this.splitStart, end)];
      this.splitStart = end;
    }
  }

  private getSnapshot(): Snapshot {
    const { distanceM, durationSec, heartRate, altM } = this;
    return {
      distanceM,
      durationSec,
      heartRateSum: heartRate.weightedSum,
      heartRateSec: heartRate.coveredSec,
      altM,
    };
  }
}
