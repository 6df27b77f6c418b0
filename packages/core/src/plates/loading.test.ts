import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addPlate, DEFAULT_INVENTORIES, getBarTotal, loadBar, roundDownLoad, type Inventory } from '.';

const { kg, lb } = DEFAULT_INVENTORIES;

describe('roundDownLoad', () => {
  it('rounds 90% of 140 lb to 125 lb', () => {
    expect(roundDownLoad(0.9 * 140, lb)).toBe(125);
  });

  it('keeps 70% of 175 kg at 122.5 despite floating-point error', () => {
    expect(roundDownLoad(175 * 0.7, kg)).toBe(122.5);
  });

  it('uses a lighter bar below the default one', () => {
    expect(roundDownLoad(18, kg)).toBe(17.5);
  });

  it('builds 300 kg from the default plates', () => {
    expect(roundDownLoad(300, kg)).toBe(300);
  });
});

describe('loadBar', () => {
  it('finds a load that greedy selection misses', () => {
    const plates = [
      { weight: 25, pairCount: 1 },
      { weight: 20, pairCount: 2 },
    ];
    expect(loadBar(100, 20, { ...kg, plates }).plates).toEqual([20, 20]);
  });

  it('matches the heaviest subset found by enumeration', () => {
    const plateArbitrary = fc.record({
      weight: fc.constantFrom(25, 20, 15, 10, 2.5, 1.25, 0.5),
      pairCount: fc.nat(2),
    });
    const platesArbitrary = fc.uniqueArray(plateArbitrary, {
      selector: (plate) => plate.weight,
      maxLength: 5,
    });
    const property = fc.property(platesArbitrary, fc.integer({ min: 20, max: 250 }), (plates, total) => {
      const inventory: Inventory = { ...kg, plates };
      const pairs = plates.flatMap(({ weight, pairCount }) => new Array<number>(pairCount).fill(2 * weight));
      const totals = pairs.reduce((loads, pair) => loads.flatMap((load) => [load, load + pair]), [20]);
      expect(getBarTotal(loadBar(total, 20, inventory))).toBe(
        Math.max(...totals.filter((load) => load <= total)),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('addPlate', () => {
  it('refuses a size that is not in the inventory', () => {
    expect(addPlate({ bar: 20, plates: [] }, 50, kg)).toBeNull();
  });
});
