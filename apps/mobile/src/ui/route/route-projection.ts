import type { Coordinate } from '@tracker/core';

export const METRES_PER_DEGREE = 111_195;
/** A shorter route is not magnified further. */
const MIN_SPAN_M = 400;

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface RouteBounds {
  center: Coordinate;
  latSpan: number;
  lonSpan: number;
}

export interface RouteProjection {
  pointsPerMetre: number;
  projectCoordinate: (coordinate: Coordinate) => { x: number; y: number };
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** `coordinates` must not be empty. */
export function getRouteBounds(coordinates: readonly Coordinate[]): RouteBounds {
  const lats = coordinates.map(({ lat }) => lat);
  const lons = coordinates.map(({ lon }) => lon);
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lons),
    Math.max(...lons),
  ];
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const minSpan = MIN_SPAN_M / METRES_PER_DEGREE;
  return {
    center,
    latSpan: Math.max(north - south, minSpan),
    lonSpan: Math.max(east - west, minSpan / getLongitudeScale(center.lat)),
  };
}

/** Returns the equirectangular projection that fits `coordinates` inside `insets`. */
export function createRouteProjection(
  coordinates: readonly Coordinate[],
  size: { width: number; height: number },
  insets: MapInsets,
): RouteProjection {
  const { center, latSpan, lonSpan } = getRouteBounds(coordinates);
  const width = Math.max(1, size.width - insets.left - insets.right);
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const longitudeScale = getLongitudeScale(center.lat);
  const pointsPerDegree = Math.min(height / latSpan, width / (lonSpan * longitudeScale));
  return {
    pointsPerMetre: pointsPerDegree / METRES_PER_DEGREE,
    projectCoordinate: ({ lat, lon }) => ({
      x: insets.left + width / 2 + (lon - center.lon) * longitudeScale * pointsPerDegree,
      y: insets.top + height / 2 - (lat - center.lat) * pointsPerDegree,
    }),
  };
}
