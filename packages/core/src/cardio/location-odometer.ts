import { SECOND_MS } from '../time';
import { DistanceFilter } from './distance-filter';
import { ElevationFilter, getPressureAltitudeM } from './elevation-filter';
import type { Sport } from './sports';
import type { CardioMovement, TrackPoint } from './track';

const PRESSURE_TIMEOUT_MS = 10 * SECOND_MS;

/** Turns live location fixes and barometer readings into movements. */
export class LocationOdometer {
  private distanceFilter: DistanceFilter;
  private elevationFilter: ElevationFilter | null = null;
  private segmentStartedAt = 0;
  private pressure: { t: number; altM: number } | null = null;
  private altM: number | undefined;
  /** Added to the readings of the current source, so that they continue from the last altitude. */
  private altitudeOffsetM = 0;

  constructor(private readonly sport: Sport) {
    this.distanceFilter = new DistanceFilter(sport);
  }

  /** Discards the movement before `startedAt`, including fixes that the system has cached. */
  startSegment(startedAt: number): void {
    this.segmentStartedAt = startedAt;
    this.distanceFilter = new DistanceFilter(this.sport);
    this.elevationFilter = null;
    this.altM = undefined;
  }

  addPressure(t: number, pressureHpa: number): void {
    this.pressure = { t, altM: getPressureAltitudeM(pressureHpa) };
  }

  /** Returns null for a fix that the distance filter rejects. */
  addPoint(point: TrackPoint): CardioMovement | null {
    const stepM = point.t < this.segmentStartedAt ? null : this.distanceFilter.addPoint(point);
    if (stepM === null) return null;
    const { t, lat, lon, speedMps } = point;
    const gainM = this.addAltitude(point);
    return {
      t,
      stepM: stepM > 0 ? stepM : undefined,
      speedMps,
      gainM,
      position: { lat, lon, altM: this.altM },
    };
  }

  /** The source can change at any time: Android stops the barometer while the app is in the background. */
  private addAltitude(point: TrackPoint): number | undefined {
    const pressure = this.pressure && point.t - this.pressure.t <= PRESSURE_TIMEOUT_MS ? this.pressure : null;
    const readingM = pressure?.altM ?? point.altM;
    if (readingM === undefined) return undefined;
    const source = pressure ? 'altimeter' : 'gps';
    if (this.elevationFilter?.source !== source) {
      this.elevationFilter = new ElevationFilter(source);
      this.altitudeOffsetM = (this.altM ?? point.altM ?? readingM) - readingM;
    }
    const gainM = this.elevationFilter.addAltitude(point.t, readingM + this.altitudeOffsetM);
    this.altM = this.elevationFilter.altitudeM;
    return gainM;
  }
}
