import { roundToDecimals } from '../math';
import { formatDuration, HOUR_SEC } from '../time';
import {
  formatInteger,
  getDistanceUnit,
  METRES_PER_UNIT,
  type DistanceUnit,
  type WeightUnit,
} from '../units';
import type { CardioActivity, CardioEffort, CardioSummary } from './cardio-entry';

/** The display units of one activity. */
export interface CardioUnits {
  distance: DistanceUnit | 'm' | 'yd';
  split: DistanceUnit;
  elevation: 'm' | 'ft';
  /** The distance that a pace refers to; null for a sport that shows speed. */
  pace: { distanceM: number; label: string } | null;
}

export interface CardioQuantity {
  value: string;
  unit: string;
}

const MISSING_VALUE = '—';
const MAX_PACE_SEC = 2 * HOUR_SEC;

/** A pool length is stored in metres; one that was entered in yards converts back to at most 2 decimals. */
export function getPoolUnit(poolLengthM: number): 'm' | 'yd' {
  const yards = poolLengthM / METRES_PER_UNIT.yd;
  return roundToDecimals(yards, 2) === roundToDecimals(yards, 6) ? 'yd' : 'm';
}

/** Rows are in metres everywhere, and a pool swim is in the unit of its pool. */
export function getCardioUnits(
  { sport, poolLengthM }: Pick<CardioActivity, 'sport'> & Partial<CardioActivity>,
  weightUnit: WeightUnit,
): CardioUnits {
  const split = getDistanceUnit(weightUnit);
  const elevation = split === 'km' ? 'm' : 'ft';
  switch (sport) {
    case 'ride':
      return { distance: split, split, elevation, pace: null };
    case 'row':
      return { distance: 'm', split, elevation, pace: { distanceM: 500, label: '/500 m' } };
    case 'swim': {
      const openWaterUnit = split === 'km' ? 'm' : 'yd';
      const distance = poolLengthM ? getPoolUnit(poolLengthM) : openWaterUnit;
      const pace = { distanceM: 100 * METRES_PER_UNIT[distance], label: `/100 ${distance}` };
      return { distance, split, elevation, pace };
    }
    default:
      return {
        distance: split,
        split,
        elevation,
        pace: { distanceM: METRES_PER_UNIT[split], label: `/${split}` },
      };
  }
}

/** Returns `5.42 km` or `1,200 m`; a null distance is a dash. */
export function formatCardioDistance(
  distanceM: number | null,
  { distance: unit }: CardioUnits,
): CardioQuantity {
  if (distanceM === null) return { value: MISSING_VALUE, unit };
  const distance = distanceM / METRES_PER_UNIT[unit];
  if (unit === 'm' || unit === 'yd') return { value: formatInteger(distance), unit };
  return { value: distance.toFixed(distance < 100 ? 2 : 1), unit };
}

/** Returns null for an effort without distance or duration. */
export function getEffortSpeedMps({ distanceM, durationSec }: CardioEffort): number | null {
  return distanceM > 0 && durationSec > 0 ? distanceM / durationSec : null;
}

/** Returns `31.8 km/h` or `19.8 mph`. */
export function formatCardioSpeed(speedMps: number | null, { split }: CardioUnits): CardioQuantity {
  return {
    value: speedMps === null ? MISSING_VALUE : ((speedMps * HOUR_SEC) / METRES_PER_UNIT[split]).toFixed(1),
    unit: split === 'km' ? 'km/h' : 'mph',
  };
}

/** Returns `5:10 /km`, `2:05 /500 m` or `1:50 /100 yd`, or the speed of a ride. */
export function formatPaceOrSpeed(speedMps: number | null, units: CardioUnits): CardioQuantity {
  if (!units.pace) return formatCardioSpeed(speedMps, units);
  const paceSec = units.pace.distanceM / (speedMps ?? 0);
  return { value: paceSec <= MAX_PACE_SEC ? formatDuration(paceSec) : MISSING_VALUE, unit: units.pace.label };
}

export function formatElevation(elevationM: number | null, { elevation: unit }: CardioUnits): CardioQuantity {
  return {
    value: formatCardioReading(elevationM === null ? null : elevationM / METRES_PER_UNIT[unit]),
    unit,
  };
}

export function formatPoolLength(poolLengthM: number): CardioQuantity {
  const unit = getPoolUnit(poolLengthM);
  return { value: String(roundToDecimals(poolLengthM / METRES_PER_UNIT[unit], 2)), unit };
}

/** Returns a heart rate, power or cadence as an integer, or a dash. */
export function formatCardioReading(value: number | null | undefined): string {
  return typeof value === 'number' ? formatInteger(value) : MISSING_VALUE;
}

export function joinQuantity({ value, unit }: CardioQuantity): string {
  return `${value} ${unit}`.trim();
}

/** Returns the texts of a list row: `5.42 km` with `27:58 · 5:10 /km`. A time-only entry leads with its time. */
export function describeCardioEntry(
  entry: CardioSummary,
  weightUnit: WeightUnit,
): { quantity: CardioQuantity; detail: string } {
  const units = getCardioUnits(entry, weightUnit);
  const duration = formatDuration(entry.durationSec);
  const power = entry.sport === 'ride' && entry.avgPowerW ? `${formatInteger(entry.avgPowerW)} W` : null;
  if (entry.distanceM === 0) return { quantity: { value: duration, unit: '' }, detail: power ?? 'Time only' };
  return {
    quantity: formatCardioDistance(entry.distanceM, units),
    detail: `${duration} · ${power ?? joinQuantity(formatPaceOrSpeed(getEffortSpeedMps(entry), units))}`,
  };
}
