import { describe, expect, it } from 'vitest';
import { buildBlock } from '../../test/builders';
import { BUNDLED_CATALOG } from '../exercises';
import { DEFAULT_INVENTORIES } from '../plates';
import type { SetEntry } from '../sessions';
import { convertToKg, type WeightUnit } from '../units';
import { roundConvertedLoads } from './converted-loads';

function roundSet(exerciseId: string, set: Partial<SetEntry>, unit: WeightUnit) {
  const context = {
    exercise: BUNDLED_CATALOG.getExercise(exerciseId),
    unit,
    inventory: DEFAULT_INVENTORIES[unit],
  };
  return roundConvertedLoads(buildBlock(exerciseId, [{ loggedAt: null, ...set }]), context).sets[0]!;
}

describe('roundConvertedLoads', () => {
  it.each([
    ['back-squat', 100, 220],
    ['back-squat', 20, 45],
    ['dumbbell-curl', 16, 35],
    ['pull-up', 0, 0],
  ])('rounds %s at %d kg to %d lb', (exerciseId, kg, expectedLb) => {
    expect(roundSet(exerciseId, { kg }, 'lb').kg).toBe(convertToKg(expectedLb, 'lb'));
  });

  it('rounds 225 lb to 102.5 kg', () => {
    expect(roundSet('back-squat', { kg: convertToKg(225, 'lb') }, 'kg').kg).toBe(102.5);
  });

  it('rounds the target with the weight', () => {
    expect(roundSet('back-squat', { kg: 100, targetKg: 100 }, 'lb').targetKg).toBe(convertToKg(220, 'lb'));
  });

  it('keeps an unusual weight that was entered in the same unit', () => {
    const kg = convertToKg(37.3, 'lb');
    expect(roundSet('dumbbell-curl', { kg }, 'lb').kg).toBe(kg);
  });

  it('keeps the weight of a logged set', () => {
    expect(roundSet('back-squat', { kg: 100, loggedAt: 1 }, 'lb').kg).toBe(100);
  });
});
