import type { Equipment } from '../exercises';
import { MAX_FREE_WEIGHT_KG, MAX_MACHINE_KG, MAX_REPS } from '../limits';
import { LOAD_TOLERANCE } from '../plates';
import { isWorkingSet, type SetValues } from '../sessions';
import { HOUR_SEC } from '../time';
import {
  convertFromKg,
  convertToKg,
  formatInteger,
  parseDecimal,
  type ParsedNumber,
  type WeightUnit,
} from '../units';

const UNUSUAL_LOAD_FACTOR = 2;
const UNUSUAL_LOAD_MARGIN_KG = 20;
const MAX_SET_DISTANCE_M = 100_000;
export const MAX_SET_DURATION_SEC = 10 * HOUR_SEC;

export function getMaxPlausibleKg(equipment: Equipment): number {
  return equipment === 'machine' ? MAX_MACHINE_KG : MAX_FREE_WEIGHT_KG;
}

/** Parses a load typed in `unit` and returns it in kg. */
export function parseLoad(text: string, unit: WeightUnit, equipment: Equipment): ParsedNumber {
  const parsed = parseDecimal(text);
  if (parsed.error !== undefined) return parsed;
  const kg = convertToKg(parsed.value, unit);
  const maxKg = getMaxPlausibleKg(equipment);
  if (kg <= maxKg) return { value: kg };
  return {
    error: `The most you can log is ${formatInteger(Math.floor(convertFromKg(maxKg, unit)))} ${unit}.`,
  };
}

/** Parses an integer from 0 to `max`. `noun` is the plural that the user-facing errors name. */
export function parseWholeCount(text: string, noun: string, max: number): ParsedNumber {
  const { value } = parseDecimal(text);
  if (value === undefined || !Number.isInteger(value)) return { error: `Enter a whole number of ${noun}.` };
  return value > max ? { error: `The most you can log is ${formatInteger(max)} ${noun}.` } : { value };
}

export function parseReps(text: string): ParsedNumber {
  return parseWholeCount(text, 'reps', MAX_REPS);
}

/** Parses the distance of one set, in metres. */
export function parseSetDistance(text: string): ParsedNumber {
  const parsed = parseDecimal(text);
  if (parsed.error !== undefined || parsed.value <= MAX_SET_DISTANCE_M) return parsed;
  return { error: `The most you can log is ${formatInteger(MAX_SET_DISTANCE_M)} m.` };
}

/** Returns the greatest of `initialKg` and the weights of the working sets, or null without either. */
export function getHeaviestSetKg(sets: readonly SetValues[], initialKg: number | null): number | null {
  return sets.reduce((maxKg, set) => (isWorkingSet(set) ? Math.max(maxKg ?? 0, set.kg) : maxKg), initialKg);
}

/** Returns true when `kg` is so far above `heaviestKg` that it is probably a typing error. */
export function isUnusualLoad(kg: number, heaviestKg: number): boolean {
  return kg > UNUSUAL_LOAD_FACTOR * heaviestKg && kg - heaviestKg >= UNUSUAL_LOAD_MARGIN_KG - LOAD_TOLERANCE;
}
