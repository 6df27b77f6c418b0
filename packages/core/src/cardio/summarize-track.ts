import { DistanceFilter } from './distance-filter';
import { ElevationFilter, type AltitudeSource } from './elevation-filter';
import type { Sport } from './sports';
import type { Track, TrackPoint } from './track';

export interface TrackSummary {
  distanceM: number;
  elevationGainM: number;
}

/** Returns null when no sample has an altitude. */
export function getElevationGainM(track: Track, source: AltitudeSource): number | null {
  let gainM: number | null = null;
  for (const segment of track) {
    const filter = new ElevationFilter(source);
    for (const { t, altM } of segment) {
      if (altM !== undefined) gainM = (gainM ?? 0) + filter.addAltitude(t, altM);
    }
  }
  return gainM;
}

/** Filters raw location fixes as the live recorder does. `segments` are the fixes between pauses. */
export function summarizeTrack(
  segments: readonly (readonly TrackPoint[])[],
  sport: Sport,
  altitudeSource: AltitudeSource = 'altimeter',
): TrackSummary {
  let distanceM = 0;
  for (const segment of segments) {
    const filter = new DistanceFilter(sport);
    for (const point of segment) distanceM += filter.addPoint(point) ?? 0;
  }
  return { distanceM, elevationGainM: getElevationGainM(segments, altitudeSource) ?? 0 };
}
