import { hasCoordinate, type Coordinate, type TrackSample } from './track';

const MAX_OVERVIEW_SAMPLES = 1200;
const MAX_ROUTE_MARKERS = 12;
const MARKER_INTERVALS = [1, 2, 5, 10, 20, 50, 100];

/** An even selection of a growing track. Its bounded size keeps a live map or chart at constant cost. */
export class TrackOverview {
  /** Replaced when it changes. */
  samples: readonly TrackSample[] = [];
  private stride = 1;
  private sampleCount = 0;

  addSample(sample: TrackSample): void {
    if (this.sampleCount % this.stride === 0) this.samples = this.samples.concat(sample);
    this.sampleCount += 1;
    if (this.samples.length <= MAX_OVERVIEW_SAMPLES) return;
    this.samples = this.samples.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }
}

export interface MapRoute {
  coordinates: Coordinate[];
  /** The kilometre or mile marks. */
  markers: (Coordinate & { label: string })[];
}

export function getMapRoute(samples: readonly TrackSample[], splitDistanceM: number): MapRoute {
  const points = samples.filter(hasCoordinate);
  const totalDistanceM = points.findLast(({ distanceM }) => distanceM !== undefined)?.distanceM ?? 0;
  const splitCount = totalDistanceM / splitDistanceM;
  const interval = MARKER_INTERVALS.find((count) => splitCount / count <= MAX_ROUTE_MARKERS) ?? Infinity;
  const markers: MapRoute['markers'] = [];
  for (const { lat, lon, distanceM = 0 } of points) {
    const splitNumber = (markers.length + 1) * interval;
    if (distanceM >= splitNumber * splitDistanceM) markers.push({ lat, lon, label: String(splitNumber) });
  }
  const stride = Math.max(1, Math.floor(points.length / MAX_OVERVIEW_SAMPLES));
  const coordinates = points.filter((_, index) => index % stride === 0 || index === points.length - 1);
  return { coordinates, markers };
}
