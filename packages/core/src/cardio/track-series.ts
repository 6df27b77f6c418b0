import { getMean, sum } from '../math';
import { SECOND_MS } from '../time';
import type { CardioEffort } from './cardio-entry';
import { getEffortSpeedMps } from './format-cardio';
import type { Track, TrackSample } from './track';

const MIN_PERIOD_SEC = 5;
const MIN_DISTANCE_AXIS_COVERAGE = 0.8;
const NO_PROGRESS: CardioEffort = { distanceM: 0, durationSec: 0 };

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

interface Period {
  samples: TrackSample[];
  /** The duration at the period's last sample. */
  endSec: number;
  /** The last measured distance up to the end of the period, and the duration at which it was measured. */
  progress: CardioEffort;
}

function listPeriods(track: Track, maxCount: number): Period[] {
  const totalMs = sum(track.map((segment) => (segment.at(-1)?.t ?? 0) - (segment[0]?.t ?? 0)));
  const periodSec = Math.max(MIN_PERIOD_SEC, totalMs / SECOND_MS / maxCount);
  const periods = new Map<number, Period>();
  let durationSec = 0;
  let progress = NO_PROGRESS;
  for (const segment of track) {
    segment.forEach((sample, sampleIndex) => {
      durationSec += (sample.t - (segment[sampleIndex - 1] ?? sample).t) / SECOND_MS;
      if (sample.distanceM !== undefined) progress = { distanceM: sample.distanceM, durationSec };
      const index = Math.min(maxCount - 1, Math.floor(durationSec / periodSec));
      const samples = periods.get(index)?.samples ?? [];
      samples.push(sample);
      periods.set(index, { samples, endSec: durationSec, progress });
    });
  }
  return [...periods.values()];
}

/** Averages `track` over at most `maxPointCount` equal periods. A period without a value has no point. */
export function getTrackSeries(track: Track, maxPointCount: number): TrackSeries {
  const periods = listPeriods(track, maxPointCount);
  const speedsMps = periods.map(({ progress: end }, index) => {
    const start = periods[index - 1]?.progress ?? NO_PROGRESS;
    return getEffortSpeedMps({
      distanceM: end.distanceM - start.distanceM,
      durationSec: end.durationSec - start.durationSec,
    });
  });
  // A distance axis would collapse the periods without distance, as in a pool or after a loss of signal.
  const movingCount = speedsMps.filter((speedMps) => speedMps !== null).length;
  const axis = movingCount > MIN_DISTANCE_AXIS_COVERAGE * periods.length ? 'distance' : 'time';

  const createPoints = (values: (number | null)[]): SeriesPoint[] =>
    periods.flatMap(({ endSec, progress }, index) => {
      const y = values[index] ?? null;
      const endX = axis === 'distance' ? progress.distanceM : endSec;
      return y === null ? [] : { x: index === 0 ? 0 : endX, y };
    });
  const listMeans = (name: 'heartRateBpm' | 'powerW' | 'altM'): (number | null)[] =>
    periods.map(({ samples }) =>
      getMean(samples.map((sample) => sample[name]).filter((value) => value !== undefined)),
    );
  return {
    axis,
    speedMps: createPoints(speedsMps),
    heartRateBpm: createPoints(listMeans('heartRateBpm')),
    powerW: createPoints(listMeans('powerW')),
    altM: createPoints(listMeans('altM')),
  };
}
