import type { Equipment } from '../exercises';
import { MAX_FREE_WEIGHT_KG, MAX_MACHINE_KG } from '../limits';
import { LOAD_TOLERANCE } from '../plates';
import { isWorkingSet, type SetValues } from '../sessions';

const UNUSUAL_LOAD_FACTOR = 2;
const UNUSUAL_LOAD_MARGIN_KG = 20;

export function getMaxPlausibleKg(equipment: Equipment): number {
  return equipment === 'machine' ? MAX_MACHINE_KG : MAX_FREE_WEIGHT_KG;
}

/** Returns the greatest of `initialKg` and the weights of the working sets, or null without either. */
export function getHeaviestSetKg(sets: readonly SetValues[], initialKg: number | null): number | null {
  return sets.reduce((maxKg, set) => (isWorkingSet(set) ? Math.max(maxKg ?? 0, set.kg) : maxKg), initialKg);
}

/** Returns true when `kg` is so far above `heaviestKg` that it is probably a typing error. */
export function isUnusualLoad(kg: number, heaviestKg: number): boolean {
  return kg > UNUSUAL_LOAD_FACTOR * heaviestKg && kg - heaviestKg >= UNUSUAL_LOAD_MARGIN_KG - LOAD_TOLERANCE;
}
