import { z } from 'zod';
import { roundToDecimals } from '../math';
import { formatInteger } from './numbers';

const KG_PER_LB = 0.45359237;

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

/** The result is stored unrounded, so that every pound value converts back exactly. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return unit === 'kg' ? kg : kg / KG_PER_LB;
}

/** Returns `kg` in `unit` at display precision. Never store the result unless the user edited it. */
export function getDisplayWeight(kg: number, unit: WeightUnit): number {
  return roundToDecimals(convertFromKg(kg, unit), 2);
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return String(getDisplayWeight(kg, unit));
}

export function formatE1rm(kg: number, unit: WeightUnit): string {
  return convertFromKg(kg, unit).toFixed(1);
}

export function formatVolume(kg: number, unit: WeightUnit): string {
  return formatInteger(convertFromKg(kg, unit));
}
