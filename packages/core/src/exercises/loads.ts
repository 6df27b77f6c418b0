import {
  getBarTotal,
  LOAD_TOLERANCE,
  loadBar,
  roundDownLoad,
  selectBar,
  type Inventory,
  type LoadedBar,
} from '../plates';
import { convertFromKg, convertToKg, getDisplayWeight, type WeightUnit } from '../units';
import type { Equipment, Exercise } from './exercise';

/** What decides which loads an exercise can take. */
export interface LoadContext {
  exercise: Exercise;
  unit: WeightUnit;
  /** The inventory in `unit`. */
  inventory: Inventory;
}

const DEFAULT_INCREMENT: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const EQUIPMENT_INCREMENTS: Partial<Record<Equipment, Record<WeightUnit, number>>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 5 },
  machine: { kg: 5, lb: 10 },
};

/** Returns the usual step between two loads, in `unit`. */
export function getLoadIncrement(equipment: Equipment, unit: WeightUnit): number {
  return (EQUIPMENT_INCREMENTS[equipment] ?? DEFAULT_INCREMENT)[unit];
}

export function isPlateLoaded({ equipment, tracking }: Pick<Exercise, 'equipment' | 'tracking'>): boolean {
  return equipment === 'barbell' && tracking === 'weightReps';
}

/** Returns the exercise's special bar, or the default bar, in `unit`. */
export function getPreferredBar({ exercise, unit, inventory }: LoadContext): number {
  if (exercise.barKg === null) return inventory.defaultBar;
  const weight = getDisplayWeight(exercise.barKg, unit);
  return unit === 'lb' ? Math.round(weight) : weight;
}

/** Returns a bar and plates that make `kg` exactly or, when none do, the heaviest loading below it. */
export function getLoadedBar(kg: number, context: LoadContext): LoadedBar {
  const { unit, inventory } = context;
  const total = getDisplayWeight(kg, unit);
  const preferredBar = getPreferredBar(context);
  if (total === 0) return { bar: preferredBar, plates: [] };
  const exactBar = [preferredBar, ...inventory.bars].find(
    (bar) => getBarTotal(loadBar(total, bar, inventory)) === total,
  );
  return loadBar(total, exactBar ?? selectBar(total, inventory, preferredBar), inventory);
}

/** Rounds `kg` down to a load that the exercise's equipment can make, and returns it in kg. */
export function roundDownToLoadable(kg: number, context: LoadContext): number {
  const { exercise, unit, inventory } = context;
  const weight = convertFromKg(kg, unit);
  if (isPlateLoaded(exercise))
    return convertToKg(roundDownLoad(weight, inventory, getPreferredBar(context)), unit);
  const increment = getLoadIncrement(exercise.equipment, unit);
  const minStepCount = exercise.tracking === 'weightReps' ? 1 : 0;
  const stepCount = Math.max(minStepCount, Math.floor((weight + LOAD_TOLERANCE) / increment));
  return convertToKg(stepCount * increment, unit);
}
