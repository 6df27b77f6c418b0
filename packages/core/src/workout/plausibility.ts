import type { Equipment } from '../exercises';
import { MAX_FREE_WEIGHT_KG, MAX_MACHINE_KG, MAX_REPS } from '../limits';
import {
  convertFromKg,
  convertToKg,
  formatInteger,
  parseDecimal,
  type ParsedNumber,
  type WeightUnit,
} from '../units';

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

export function parseReps(text: string): ParsedNumber {
  const { value } = parseDecimal(text);
  if (value === undefined || !Number.isInteger(value)) return { error: 'Enter a whole number of reps.' };
  return value > MAX_REPS ? { error: `The most you can log is ${MAX_REPS} reps.` } : { value };
}
