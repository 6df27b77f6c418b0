import { getMean } from '../math';
import { SECOND_MS } from '../time';
import type { Track, TrackSample } from './track';

const MIN_BUCKET_SEC = 5;

export interface SeriesPoint {
  x: number;
  y: number;
}

/** The chart data of a track. `x` is metres, or seconds without pauses. */
export interface TrackSeries {
  axis: 'distance' | 'time';
  speedMps: SeriesPoint[];
  heartRateBpm: SeriesPoint[];
  powerW: SeriesPoint[];
  altM: SeriesPoint[];
}

type TimedSample = TrackSample & { durationSec: number };

function listTimedSamples(track: Track): TimedSample[] {
  let durationSec = 0;
  return track.flatMap((segment) =>
    segment.map((sample, index) => {
      durationSec += (sample.t - (segment[index - 1] ?? sample).t) / SECOND_MS;
      return { ...sample, durationSec };
    }),
  );
}

/** Averages `track` over at most `maxPointCount` equal periods. A period without a value has no point. */
export function getTrackSeries(track: Track, maxPointCount: number): TrackSeries {
  const samples = listTimedSamples(track);
  const bucketSec = Math.max(MIN_BUCKET_SEC, (samples.at(-1)?.durationSec ?? 0) / maxPointCount);
  const buckets = Array.from({ length: maxPointCount }, (): TimedSample[] => []);
  for (const sample of samples)
    buckets[Math.min(maxPointCount - 1, Math.floor(sample.durationSec / bucketSec))]?.push(sample);

  let previous = { distanceM: 0, durationSec: 0 };
  const periods = buckets
    .filter((bucket) => bucket.length > 0)
    .map((bucket) => {
      const start = previous;
      const { distanceM = 0, durationSec } =
        bucket.findLast((sample) => sample.distanceM !== undefined) ?? start;
      previous = { distanceM, durationSec };
      const hasMoved = distanceM > start.distanceM && durationSec > start.durationSec;
      const speedMps = hasMoved ? (distanceM - start.distanceM) / (durationSec - start.durationSec) : null;
      return { bucket, speedMps, distance: distanceM, time: bucket.at(-1)?.durationSec ?? 0 };
    });

  // A distance axis would collapse the periods without distance, as in a pool or after a loss of signal.
  const axis =
    periods.filter(({ speedMps }) => speedMps !== null).length > 0.8 * periods.length ? 'distance' : 'time';
  const listMeans = (name: 'heartRateBpm' | 'powerW' | 'altM'): SeriesPoint[] =>
    periods.flatMap((period) => {
      const y = getMean(period.bucket.flatMap((sample) => sample[name] ?? []));
      return y === null ? [] : { x: period[axis], y };
    });
  return {
    axis,
    speedMps: periods.flatMap((period) =>
      period.speedMps === null ? [] : { x: period[axis], y: period.speedMps },
    ),
    heartRateBpm: listMeans('heartRateBpm'),
    powerW: listMeans('powerW'),
    altM: listMeans('altM'),
  };
}
