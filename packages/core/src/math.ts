export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the arithmetic mean, or null when `values` is empty. */
export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sum(values) / values.length;
}

/** Returns the median, or null when `values` is empty. */
export function getMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  return getMean(sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1));
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampFraction(value: number): number {
  return clamp(value, 0, 1);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
