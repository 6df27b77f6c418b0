export interface Coordinate {
  lat: number;
  lon: number;
}

/** An unfiltered location fix. */
export interface TrackPoint extends Coordinate {
  /** Epoch milliseconds. */
  t: number;
  altM?: number;
  accuracyM?: number;
  speedMps?: number;
}

/** The state of a recording at one time. A field is absent when it was not measured at that time. */
export interface TrackSample extends Partial<Coordinate> {
  /** Epoch milliseconds. */
  t: number;
  /** Cumulative from 0. It is interpolated across the samples that lack it. */
  distanceM?: number;
  altM?: number;
  heartRateBpm?: number;
  powerW?: number;
  cadenceRpm?: number;
}

/** The segments between pauses, each with its samples in time order. */
export type Track = readonly (readonly TrackSample[])[];

/** A reading applies to the time since the previous sample, up to this limit; the rest is a sensor gap. */
export const MAX_READING_SPAN_SEC = 10;

/** One live measurement of distance, from a location fix or a sensor. */
export interface CardioMovement {
  t: number;
  /** The distance since the previous step. Absent between the steps of a source that counts in coarse ones. */
  stepM?: number;
  /** The climb since the previous movement. */
  gainM?: number;
  speedMps?: number;
  position?: Coordinate & { altM?: number };
}

export function hasCoordinate(sample: TrackSample): sample is TrackSample & Coordinate {
  return sample.lat !== undefined && sample.lon !== undefined;
}
