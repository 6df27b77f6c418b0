/** A value that is older than this counts as missing. */
export const SENSOR_TIMEOUT_MS = 10_000;

/** Each value is null when no sensor has reported it within `SENSOR_TIMEOUT_MS`. */
export interface SensorReadings {
  heartRateBpm: number | null;
  powerW: number | null;
  /** Crank revolutions on a bike; steps of both feet on foot. */
  cadencePerMin: number | null;
  speedMps: number | null;
  strokeRateSpm: number | null;
  /** Counts from the first packet and never decreases. */
  distanceM: number | null;
}

export type SensorMetric = keyof SensorReadings;

export const NO_SENSOR_READINGS: SensorReadings = {
  heartRateBpm: null,
  powerW: null,
  cadencePerMin: null,
  speedMps: null,
  strokeRateSpm: null,
  distanceM: null,
};
