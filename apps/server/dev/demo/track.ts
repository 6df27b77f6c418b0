import { SECOND_MS, sum, type CardioEntry, type Track, type TrackSample } from '@tracker/core';
import type { Random } from './demo-day';

const SAMPLE_INTERVAL_SEC = 5;
const HEART_RATE_RISE_SEC = 90;
const METRES_PER_DEGREE = 111_195;
const START = { lat: 51.4342, lon: -0.2745 };

/** The legs of a closed loop, as east and north displacements in arbitrary units. */
const ROUTE_LEGS = [
  [-20, -5],
  [-5, 13],
  [-25, -6],
  [-18, 70],
  [24, 7],
  [-2, 18],
  [42, 13],
  [9, -22],
  [21, 4],
  [17, -66],
  [-26, -9],
  [-17, -17],
] as const;

const ROUTE_LENGTH = sum(ROUTE_LEGS.map((leg) => Math.hypot(...leg)));

/** Returns the position at `fraction` of the loop, which is scaled to `distanceM`. */
function getPosition(fraction: number, distanceM: number): Pick<TrackSample, 'lat' | 'lon' | 'altM'> {
  let remainingLength = fraction * ROUTE_LENGTH;
  let east = 0;
  let north = 0;
  for (const [legEast, legNorth] of ROUTE_LEGS) {
    const legLength = Math.hypot(legEast, legNorth);
    const coveredLength = Math.min(legLength, remainingLength);
    east += (legEast * coveredLength) / legLength;
    north += (legNorth * coveredLength) / legLength;
    remainingLength -= coveredLength;
  }
  const degreesPerUnit = distanceM / ROUTE_LENGTH / METRES_PER_DEGREE;
  const hillHeightM = distanceM / 170;
  return {
    lat: START.lat + north * degreesPerUnit,
    lon: START.lon + (east * degreesPerUnit) / Math.cos((START.lat * Math.PI) / 180),
    altM: 12 + hillHeightM * (Math.sin(Math.PI * fraction) ** 2 + 0.1 * Math.sin(7 * Math.PI * fraction)),
  };
}

/** Returns samples whose totals and means are close to those of `entry`. */
export function generateTrack(entry: CardioEntry, startedAt: number, { drawNormal }: Random): Track {
  const { distanceM, durationSec, indoor, avgHr, avgPowerW, avgCadence } = entry;
  const stepCount = Math.ceil(durationSec / SAMPLE_INTERVAL_SEC);
  let surge = 0;
  // The effort of each step relative to the mean: it builds toward the finish, with surges.
  const efforts = Array.from({ length: stepCount }, (_, index) => {
    surge = 0.93 * surge + drawNormal(0, 0.01);
    return 0.96 + (0.08 * index) / stepCount + surge;
  });
  const totalEffort = sum(efforts);
  let coveredEffort = 0;
  const samples = [...efforts, 1].map((effort, index): TrackSample => {
    const elapsedSec = (durationSec * index) / stepCount;
    const fraction = coveredEffort / totalEffort;
    const warmupDeficitBpm = 40 * Math.exp(-elapsedSec / HEART_RATE_RISE_SEC);
    coveredEffort += effort;
    return {
      t: startedAt + elapsedSec * SECOND_MS,
      distanceM: distanceM * fraction,
      heartRateBpm:
        avgHr === null ? undefined : Math.round(drawNormal(avgHr * effort - warmupDeficitBpm, 0.6)),
      powerW: avgPowerW === null ? undefined : Math.round(drawNormal(avgPowerW * effort ** 3, 6)),
      cadenceRpm: avgCadence === null ? undefined : Math.round(drawNormal(avgCadence * effort, 1)),
      ...(indoor ? {} : getPosition(fraction, distanceM)),
    };
  });
  return [samples];
}
