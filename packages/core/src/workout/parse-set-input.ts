import { parseLength } from '../cardio/cardio-input';
import type { Equipment } from '../exercises';
import { MAX_REPS } from '../limits';
import { HOUR_SEC } from '../time';
import {
  convertFromKg,
  convertToKg,
  formatInteger,
  parseDecimal,
  type ParsedNumber,
  type WeightUnit,
} from '../units';
import { getMaxPlausibleKg } from './plausibility';

const MAX_SET_DISTANCE_M = 100_000;
export const MAX_SET_DURATION_SEC = 10 * HOUR_SEC;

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
  const parsed = parseLength(text, 'm');
  if (parsed.error !== undefined || parsed.value <= MAX_SET_DISTANCE_M) return parsed;
  return { error: `The most you can log is ${formatInteger(MAX_SET_DISTANCE_M)} m.` };
}
