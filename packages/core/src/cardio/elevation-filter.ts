import { SECOND_MS } from '../time';

/** `altimeter` is a barometer, or the already filtered altitude of a sports watch; `gps` is a phone's fix. */
export type AltitudeSource = 'altimeter' | 'gps';

const FILTER_SETTINGS: Record<AltitudeSource, { windowMs: number; thresholdM: number }> = {
  altimeter: { windowMs: 10 * SECOND_MS, thresholdM: 1 },
  gps: { windowMs: 60 * SECOND_MS, thresholdM: 5 },
};

/** Sums the climbs of one segment: it takes a moving mean, and ignores changes below a threshold. */
export class ElevationFilter {
  /** The moving mean; undefined before the first reading. */
  altitudeM: number | undefined;
  private readonly window: { t: number; altM: number }[] = [];
  private windowSumM = 0;
  private referenceM: number | undefined;

  constructor(readonly source: AltitudeSource) {}

  /** Returns the metres of gain that the reading adds. */
  addAltitude(t: number, altM: number): number {
    const { windowMs, thresholdM } = FILTER_SETTINGS[this.source];
    while (this.window[0] && this.window[0].t <= t - windowMs) {
      this.windowSumM -= this.window[0].altM;
      this.window.shift();
    }
    this.window.push({ t, altM });
    this.windowSumM += altM;
    this.altitudeM = this.windowSumM / this.window.length;

    this.referenceM ??= this.altitudeM;
    const changeM = this.altitudeM - this.referenceM;
    if (Math.abs(changeM) < thresholdM) return 0;
    this.referenceM = this.altitudeM;
    return Math.max(0, changeM);
  }
}

/** Returns the altitude in the International Standard Atmosphere. Weather offsets it, so only changes are exact. */
export function getPressureAltitudeM(pressureHpa: number): number {
  return 44_330 * (1 - (pressureHpa / 1013.25) ** (1 / 5.255));
}
