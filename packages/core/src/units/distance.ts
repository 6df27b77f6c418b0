import type { WeightUnit } from './weight';

export type DistanceUnit = 'km' | 'mi';

export const METRES_PER_UNIT: Record<DistanceUnit | 'm' | 'yd' | 'ft', number> = {
  km: 1000,
  mi: 1609.344,
  m: 1,
  yd: 0.9144,
  ft: 0.3048,
};

/** The profile's weight unit also selects metric or imperial distances. */
export function getDistanceUnit(unit: WeightUnit): DistanceUnit {
  return unit === 'kg' ? 'km' : 'mi';
}
