import { roundToDecimals, sum } from '../math';
import { getPairCount, type Inventory } from './inventory';

/** Absorbs floating-point error: 175 × 0.7 evaluates to 122.49999999999999. */
export const LOAD_TOLERANCE = 1e-6;

/** Subset sums use integer hundredths, so that equal loads compare equal. */
const HUNDREDTHS = 100;

/** A bar and the plates on one sleeve, in the inventory's unit. */
export interface LoadedBar {
  bar: number;
  plates: readonly number[];
}

export function getBarTotal({ bar, plates }: LoadedBar): number {
  return roundToDecimals(bar + 2 * sum(plates), 2);
}

/** Returns the bar with one more `weight` plate per side, or null when `inventory` has none left. */
export function addPlate(loadedBar: LoadedBar, weight: number, inventory: Inventory): LoadedBar | null {
  const usedCount = loadedBar.plates.filter((plate) => plate === weight).length;
  if (usedCount >= getPairCount(inventory, weight)) return null;
  return { ...loadedBar, plates: [...loadedBar.plates, weight] };
}

/** Returns the heaviest subset of plates within `limit` hundredths, heaviest plate first. */
function selectPlates(limit: number, inventory: Inventory): number[] {
  // Greedy selection misses loads (25, 20, 20 cannot make 40), so first find every reachable load.
  let reachableLoads = new Set([0]);
  const sizes = [...inventory.plates]
    .sort((a, b) => a.weight - b.weight)
    .map(({ weight, pairCount }) => {
      const step = Math.round(weight * HUNDREDTHS);
      const lighterLoads = reachableLoads;
      reachableLoads = new Set();
      for (const load of lighterLoads) {
        const maxLoad = Math.min(limit, load + pairCount * step);
        for (let nextLoad = load; nextLoad <= maxLoad; nextLoad += step) reachableLoads.add(nextLoad);
      }
      return { weight, pairCount, step, lighterLoads };
    });

  const plates: number[] = [];
  let remainder = [...reachableLoads].reduce((max, load) => Math.max(max, load));
  for (const { weight, pairCount, step, lighterLoads } of sizes.reverse()) {
    let count = pairCount;
    while (!lighterLoads.has(remainder - count * step)) count -= 1;
    plates.push(...new Array<number>(count).fill(weight));
    remainder -= count * step;
  }
  return plates;
}

/** Returns the heaviest loading of `bar` that does not exceed `total`; the empty bar if `total` is below it. */
export function loadBar(total: number, bar: number, inventory: Inventory): LoadedBar {
  const sleeveLimit = Math.floor(((total - bar + LOAD_TOLERANCE) / 2) * HUNDREDTHS);
  return { bar, plates: selectPlates(Math.max(0, sleeveLimit), inventory) };
}

/** Returns `preferredBar` when `total` covers it, otherwise the heaviest bar that fits, otherwise the lightest. */
export function selectBar(total: number, inventory: Inventory, preferredBar = inventory.defaultBar): number {
  if (preferredBar <= total + LOAD_TOLERANCE) return preferredBar;
  const fittingBars = inventory.bars.filter((bar) => bar <= total + LOAD_TOLERANCE);
  return fittingBars.length > 0 ? Math.max(...fittingBars) : Math.min(preferredBar, ...inventory.bars);
}

/** Returns the heaviest load up to `total` that `inventory` can make; the lightest bar if there is none. */
export function roundDownLoad(total: number, inventory: Inventory, preferredBar?: number): number {
  return getBarTotal(loadBar(total, selectBar(total, inventory, preferredBar), inventory));
}

export function getHeaviestLoad(inventory: Inventory): number {
  const plates = inventory.plates.map(({ weight, pairCount }) => weight * pairCount);
  return getBarTotal({ bar: inventory.defaultBar, plates });
}

/** Returns the weight of the lightest pair, or null without plates. */
export function getSmallestStep(inventory: Inventory): number | null {
  const weights = inventory.plates.filter((plate) => plate.pairCount > 0).map((plate) => plate.weight);
  return weights.length > 0 ? 2 * Math.min(...weights) : null;
}
