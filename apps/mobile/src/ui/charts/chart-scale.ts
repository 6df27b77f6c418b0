export interface ChartPoint {
  x: number;
  y: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** Returns the range of `values` with a margin; a constant series gets a range around its value. */
export function getPaddedRange(values: readonly number[]): ValueRange {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const span = max - min || Math.max(2, Math.abs(max) * 0.2);
  return { min: min - 0.15 * span, max: max + 0.22 * span };
}

/** Returns at most `maxCount` round values inside `range`. */
export function getTicks({ min, max }: ValueRange, maxCount: number): number[] {
  const minStep = (max - min) / maxCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Interpolates `count` values at even steps of x. `points` are in ascending x order. */
export function resampleValues(points: readonly ChartPoint[], xRange: ValueRange, count: number): number[] {
  let index = 0;
  return Array.from({ length: count }, (_, step) => {
    const x = xRange.min + ((xRange.max - xRange.min) * step) / (count - 1);
    while ((points[index + 1]?.x ?? Infinity) <= x) index += 1;
    const start = points[index] ?? { x, y: 0 };
    const end = points[index + 1];
    return end ? start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x) : start.y;
  });
}

export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
