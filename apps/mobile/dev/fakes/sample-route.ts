import { MINUTE_MS, sum, type Coordinate } from '@tracker/core';
import { getLongitudeScale, METRES_PER_DEGREE } from '../../src/ui/route/route-projection';

export const SAMPLE_ORIGIN: Coordinate = { lat: 47.62, lon: 8.24 };
/** The street grid is rotated anticlockwise from north. */
export const GRID_ROTATION_DEG = 14;

/** A 5.8 km loop, as metres east and north of `SAMPLE_ORIGIN` along the street grid. */
const CORNERS = [
  { x: 0, y: 0 },
  { x: -300, y: 0 },
  { x: -300, y: 200 },
  { x: -500, y: 200 },
  { x: -500, y: 900 },
  { x: -300, y: 900 },
  { x: -300, y: 1300 },
  { x: 200, y: 1300 },
  { x: 200, y: 1500 },
  { x: 700, y: 1500 },
  { x: 700, y: 1100 },
  { x: 900, y: 1100 },
  { x: 900, y: 200 },
  { x: 400, y: 200 },
  { x: 400, y: 0 },
] as const;

const LEGS = CORNERS.map((start, index) => {
  const end = CORNERS[index + 1] ?? CORNERS[0];
  return { start, end, lengthM: Math.hypot(end.x - start.x, end.y - start.y) };
});
const LOOP_LENGTH_M = sum(LEGS.map(({ lengthM }) => lengthM));

function convertToCoordinate(x: number, y: number): Coordinate {
  const angle = (GRID_ROTATION_DEG * Math.PI) / 180;
  const eastM = x * Math.cos(angle) - y * Math.sin(angle);
  const northM = x * Math.sin(angle) + y * Math.cos(angle);
  return {
    lat: SAMPLE_ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: SAMPLE_ORIGIN.lon + eastM / (METRES_PER_DEGREE * getLongitudeScale(SAMPLE_ORIGIN.lat)),
  };
}

/** Returns the position after `distanceM` around the loop. */
export function getSampleCoordinate(distanceM: number): Coordinate {
  let remainingM = distanceM % LOOP_LENGTH_M;
  for (const { start, end, lengthM } of LEGS) {
    const fraction = remainingM / lengthM;
    if (fraction <= 1)
      return convertToCoordinate(
        start.x + fraction * (end.x - start.x),
        start.y + fraction * (end.y - start.y),
      );
    remainingM -= lengthM;
  }
  return SAMPLE_ORIGIN;
}

/** Altitude depends on time alone, so that the location and barometer fakes agree without sharing state. */
export function getSampleAltitudeM(t: number): number {
  return 420 + 16 * Math.sin(t / (4 * MINUTE_MS)) + 2 * Math.sin(t / MINUTE_MS);
}
