import { z } from 'zod';
import { roundToDecimals } from '../math';
import { parseDecimal, type ParsedNumber, type WeightUnit } from '../units';

export const MAX_PLATE_PAIRS = 20;
export const MAX_PLATE_SIZES = 16;
export const MAX_BAR_COUNT = 6;
const MAX_INVENTORY_WEIGHT = 100;
const MIN_INVENTORY_WEIGHT = 0.1;

const weightSchema = z.number().min(MIN_INVENTORY_WEIGHT).max(MAX_INVENTORY_WEIGHT);

/** Weights are in the unit printed on the plates, not in kg. */
export const inventorySchema = z.object({
  bars: z.array(weightSchema).min(1).max(MAX_BAR_COUNT),
  defaultBar: weightSchema,
  plates: z
    .array(z.object({ weight: weightSchema, pairCount: z.int().min(0).max(MAX_PLATE_PAIRS) }))
    .max(MAX_PLATE_SIZES),
});
export type Inventory = z.infer<typeof inventorySchema>;

export const DEFAULT_INVENTORIES: Record<WeightUnit, Inventory> = {
  kg: {
    bars: [20, 15, 10],
    defaultBar: 20,
    plates: [
      { weight: 25, pairCount: 6 },
      { weight: 20, pairCount: 6 },
      { weight: 15, pairCount: 2 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 2 },
      { weight: 1.25, pairCount: 2 },
    ],
  },
  lb: {
    bars: [45, 35, 15],
    defaultBar: 45,
    plates: [
      { weight: 45, pairCount: 8 },
      { weight: 35, pairCount: 2 },
      { weight: 25, pairCount: 2 },
      { weight: 10, pairCount: 2 },
      { weight: 5, pairCount: 2 },
      { weight: 2.5, pairCount: 2 },
    ],
  },
};

export function getPairCount(inventory: Inventory, weight: number): number {
  return inventory.plates.find((plate) => plate.weight === weight)?.pairCount ?? 0;
}

/** Sets the pair count of the plate size `weight`, adding the size if it is new. */
export function setPairCount(inventory: Inventory, weight: number, pairCount: number): Inventory {
  const otherPlates = inventory.plates.filter((plate) => plate.weight !== weight);
  return {
    ...inventory,
    plates: [...otherPlates, { weight, pairCount }].sort((a, b) => b.weight - a.weight),
  };
}

export function removePlateSize(inventory: Inventory, weight: number): Inventory {
  return { ...inventory, plates: inventory.plates.filter((plate) => plate.weight !== weight) };
}

export function addBar(inventory: Inventory, weight: number): Inventory {
  return { ...inventory, bars: [...new Set([...inventory.bars, weight])].sort((a, b) => b - a) };
}

/** The heaviest remaining bar replaces a removed default. The last bar cannot be removed. */
export function removeBar(inventory: Inventory, weight: number): Inventory {
  const bars = inventory.bars.filter((bar) => bar !== weight);
  if (bars.length === 0) return inventory;
  return {
    ...inventory,
    bars,
    defaultBar: inventory.defaultBar === weight ? Math.max(...bars) : inventory.defaultBar,
  };
}

/** Parses the typed weight of one bar or plate. */
export function parseInventoryWeight(text: string, unit: WeightUnit): ParsedNumber {
  const parsed = parseDecimal(text, '7.5');
  if (parsed.error !== undefined) return parsed;
  if (weightSchema.safeParse(parsed.value).success) return { value: roundToDecimals(parsed.value, 2) };
  return { error: `Enter a weight between ${MIN_INVENTORY_WEIGHT} and ${MAX_INVENTORY_WEIGHT} ${unit}.` };
}
