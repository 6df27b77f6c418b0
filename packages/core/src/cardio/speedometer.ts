import { SECOND_MS } from '../time';
import { SPORT_RULES, type Sport } from './sports';
import { MAX_READING_SPAN_SEC, type CardioMovement } from './track';

const SMOOTHING_TIME_CONSTANT_SEC = 4;
const STOP_DELAY_MS = 4 * SECOND_MS;
/** Without a reported speed, a slow walk takes this long to make one step of the distance filter. */
const STOP_DELAY_WITHOUT_SPEED_MS = 20 * SECOND_MS;

/** Estimates the current speed, and detects stops. */
export class Speedometer {
  isStopped = false;
  private speedMps: number | null = null;
  private measuredAt = -Infinity;
  private movedAt: number | null = null;

  constructor(private readonly sport: Sport) {}

  addMovement({ t, stepM = 0, speedMps }: CardioMovement): void {
    if (stepM > 0 || (speedMps ?? 0) >= SPORT_RULES[this.sport].minSpeedMps) this.movedAt = t;
    this.movedAt ??= t;
    this.isStopped =
      t - this.movedAt >= (speedMps === undefined ? STOP_DELAY_WITHOUT_SPEED_MS : STOP_DELAY_MS);

    const spanSec = (t - this.measuredAt) / SECOND_MS;
    if (spanSec <= 0) return;
    const measuredMps = speedMps ?? stepM / spanSec;
    const previousWeight = Math.exp(-spanSec / SMOOTHING_TIME_CONSTANT_SEC);
    this.speedMps = measuredMps + previousWeight * ((this.speedMps ?? measuredMps) - measuredMps);
    this.measuredAt = t;
  }

  /** Restarts the delay after which standing still counts as a stop. */
  resetStop(): void {
    this.isStopped = false;
    this.movedAt = null;
  }

  /** Returns null when nothing has been measured for 10 s. */
  getSpeedMps(now: number): number | null {
    if (this.speedMps === null || now - this.measuredAt > MAX_READING_SPAN_SEC * SECOND_MS) return null;
    return this.isStopped ? 0 : this.speedMps;
  }
}
