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
  // The larger top margin leaves room for a marker's label.
  return { min: min - 0.15 * span, max: max + 0.22 * span };
}

/** Returns round values inside `range`, at a step that divides it into at most `maxCount` parts. */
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

/** Returns the position of `value` in `range`, from 0 to 1; a range without extent puts it in the middle. */
export function getRangeFraction(value: number, { min, max }: ValueRange): number {
  return max === min ? 0.5 : (value - min) / (max - min);
}

export function getRangeValue(fraction: number, { min, max }: ValueRange): number {
  return min + (max - min) * fraction;
}

function interpolateValues(points: readonly ChartPoint[], xRange: ValueRange, count: number): number[] {
  let index = 0;
  return Array.from({ length: count }, (_, step) => {
    const x = getRangeValue(step / (count - 1), xRange);
    while ((points[index + 1]?.x ?? Infinity) <= x) index += 1;
    const start = points[index] ?? { x, y: 0 };
    const end = points[index + 1];
    return end ? start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x) : start.y;
  });
}

/**
 * Returns `count` values at even steps of x; `points` are in ascending x order. Each of `pinnedPoints`
 * replaces its nearest value, because interpolation misses a peak that lies between two steps.
 */
export function resampleValues(
  points: readonly ChartPoint[],
  xRange: ValueRange,
  count: number,
  pinnedPoints: readonly ChartPoint[] = [],
): number[] {
  const values = interpolateValues(points, xRange, count);
  for (const { x, y } of pinnedPoints) values[Math.round(getRangeFraction(x, xRange) * (count - 1))] = y;
  return values;
}

/**
 * react-native-graph draws a B-spline, which passes through (previous + 4 × value + next) / 6.
 * Returns `values` with the lowest and highest moved outward, so that the line reaches them.
 */
export function getSplineControlValues(values: readonly number[]): number[] {
  const extremeIndexes = [values.indexOf(Math.min(...values)), values.indexOf(Math.max(...values))];
  return values.map((value, index) => {
    const previous = values[index - 1];
    const next = values[index + 1];
    if (previous === undefined || next === undefined || !extremeIndexes.includes(index)) return value;
    return (6 * value - previous - next) / 4;
  });
}

/** Returns the lowest and the highest of `points`. */
export function findExtremePoints(points: readonly ChartPoint[]): ChartPoint[] {
  return [
    points.reduce((lowest, point) => (point.y < lowest.y ? point : lowest)),
    points.reduce((highest, point) => (point.y > highest.y ? point : highest)),
  ];
}

export function findNearestPoint<TPoint extends ChartPoint>(points: readonly TPoint[], x: number): TPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** Keeps only the whole `ticks` when `formatValue` shows no decimals, and would label 7.5 as 8. */
export function removeRoundedTicks(
  ticks: readonly number[],
  formatValue: (value: number) => string,
): number[] {
  return ticks.filter(
    (tick) => Number.isInteger(tick) || formatValue(tick) !== formatValue(Math.round(tick)),
  );
}

/** Returns up to `count` evenly spaced labels: as many as `formatValue` can tell apart. */
export function getXLabels(range: ValueRange, formatValue: (value: number) => string, count = 4): string[] {
  if (count === 1) return [formatValue(range.min)];
  const labels = Array.from({ length: count }, (_, index) =>
    formatValue(getRangeValue(index / (count - 1), range)),
  );
  return new Set(labels).size === count ? labels : getXLabels(range, formatValue, count - 1);
}
