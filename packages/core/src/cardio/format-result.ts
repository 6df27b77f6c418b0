import { formatDuration } from '../time';
import type { CardioResult } from './cardio-records';
import type { CardioQuantity } from './format-cardio';
import { HALF_MARATHON_M } from './sports';

/** Returns `400 m`, `5 km`, `Half marathon` or `20-minute power`. */
export function getCardioResultLabel({ distanceM }: Pick<CardioResult, 'distanceM'>): string {
  if (distanceM === null) return '20-minute power';
  if (distanceM === HALF_MARATHON_M) return 'Half marathon';
  return distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`;
}

/** Returns `25:00` or `224 W`. */
export function formatCardioResult({
  distanceM,
  value,
}: Pick<CardioResult, 'distanceM' | 'value'>): CardioQuantity {
  return distanceM === null
    ? { value: String(value), unit: 'W' }
    : { value: formatDuration(value), unit: '' };
}
