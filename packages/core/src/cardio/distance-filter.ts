import { distance } from '@turf/distance';
import { SECOND_MS } from '../time';
import { isPossibleSpeed, SPORT_RULES, type Sport } from './sports';
import type { Coordinate, TrackPoint } from './track';

export const MAX_FIX_ACCURACY_M = 30;
const MIN_STEP_M = 3;
/** Android also reports speed 0 when it has no speed, so a large displacement still counts. */
const MIN_STATIONARY_STEP_M = 20;
const JUMP_TOLERANCE_M = 20;
const MAX_CONSECUTIVE_JUMPS = 30;

export function getDistanceBetweenM(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Turns the location fixes of one segment into distance, at constant cost per fix. */
export class DistanceFilter {
  /** The fix from which the next step is measured. */
  private anchor: TrackPoint | null = null;
  private lastFixAt = 0;
  private acceptedCount = 0;
  private jumpCount = 0;

  constructor(private readonly sport: Sport) {}

  /**
   * Returns the metres that `point` adds: 0 for jitter, and null for a fix that is inaccurate, is an
   * impossible jump, or has no earlier fix to confirm it.
   */
  addPoint(point: TrackPoint): number | null {
    if (!Number.isFinite(point.t + point.lat + point.lon)) return null;
    if ((point.accuracyM ?? 0) > MAX_FIX_ACCURACY_M) return null;
    if (!this.anchor) {
      this.restartFrom(point);
      return null;
    }
    if (point.t <= this.lastFixAt) return null;

    const stepM = getDistanceBetweenM(this.anchor, point);
    if (!isPossibleSpeed(this.sport, stepM - JUMP_TOLERANCE_M, (point.t - this.lastFixAt) / SECOND_MS)) {
      this.jumpCount += 1;
      // When the rejected fixes outnumber the accepted ones, the anchor is the outlier.
      if (this.jumpCount > Math.min(this.acceptedCount, MAX_CONSECUTIVE_JUMPS)) this.restartFrom(point);
      return null;
    }

    this.lastFixAt = point.t;
    this.acceptedCount += 1;
    this.jumpCount = 0;
    if (stepM < this.getMinStepM(point)) return 0;
    this.anchor = point;
    return stepM;
  }

  private getMinStepM({ speedMps, accuracyM = 0 }: TrackPoint): number {
    if (speedMps === undefined) return Math.max(MIN_STEP_M, Math.min(accuracyM, MIN_STATIONARY_STEP_M));
    return speedMps < SPORT_RULES[this.sport].minSpeedMps ? MIN_STATIONARY_STEP_M : MIN_STEP_M;
  }

  private restartFrom(point: TrackPoint): void {
    this.anchor = point;
    this.lastFixAt = point.t;
    this.acceptedCount = 1;
    this.jumpCount = 0;
  }
}
