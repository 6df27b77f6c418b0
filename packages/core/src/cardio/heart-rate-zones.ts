import { SECOND_MS } from '../time';
import { MAX_READING_SPAN_SEC, type Track } from './track';

/** The lower bound of each zone, as a fraction of the maximum heart rate. */
const ZONE_FRACTIONS = [0, 0.6, 0.7, 0.8, 0.9];

export interface HeartRateZone {
  minBpm: number;
  durationSec: number;
}

/** Tanaka's formula. */
export function predictMaxHeartRate(ageYears: number): number {
  return 208 - 0.7 * ageYears;
}

/** Returns zones 1 to 5. Pauses and sensor gaps belong to no zone. */
export function getHeartRateZones(track: Track, maxHeartRateBpm: number): HeartRateZone[] {
  const zones = ZONE_FRACTIONS.map((fraction) => ({
    minBpm: Math.round(fraction * maxHeartRateBpm),
    durationSec: 0,
  }));
  for (const segment of track) {
    segment.forEach(({ t, heartRateBpm }, index) => {
      const zone = zones.findLast(({ minBpm }) => heartRateBpm !== undefined && heartRateBpm >= minBpm);
      const spanSec = (t - (segment[index - 1]?.t ?? t)) / SECOND_MS;
      if (zone) zone.durationSec += Math.min(spanSec, MAX_READING_SPAN_SEC);
    });
  }
  return zones;
}
