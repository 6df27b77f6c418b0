import { describe, expect, it } from 'vitest';
import { buildBlock, buildSession } from '../../test/builders';
import { BUNDLED_CATALOG } from '../exercises';
import { DEFAULT_INVENTORIES } from '../plates';
import { adjustRemainingSets, findSetToRate } from './in-session';

const TARGET = { kg: 100, reps: 6, targetKg: 100, targetReps: 6, targetRpe: 8 };
const PENDING = { ...TARGET, loggedAt: null };

function getNextKg(
  loggedSet,
  { exerciseId = 'back-squat', isCalibrating = false, pendingSet = {}, ...fields } = {},
) {
  const block = buildBlock(
    exerciseId,
    [
      { ...TARGET, ...loggedSet },
      { ...PENDING, ...pendingSet },
    ],
    { isCalibrating },
  );
  const context = {
    exercise: BUNDLED_CATALOG.getExercise(exerciseId),
    unit: 'kg',
    inventory: DEFAULT_INVENTORIES.kg,
  };
  const session = buildSession({ dayType: 'medium', blocks: [block], ...fields });
  return adjustRemainingSets(session, block.sets[0].id, context).blocks[0].sets[1].kg;
}

describe('adjustRemainingSets', () => {
  it.each([
    ['takes 5% off after missed reps', { reps: 5 }, {}, 95],
    ['takes 5% off the load just lifted after RPE 9.5', { kg: 110, rpe: 9.5 }, {}, 102.5],
    ['keeps the load after RPE 9', { rpe: 9 }, {}, 100],
    ['keeps the load after RPE 6', { rpe: 6 }, {}, 100],
    ['ignores a warm-up', { reps: 2, type: 'warmup' }, {}, 100],
    ['ignores a manual session', { rpe: 10 }, { dayType: 'none' }, 100],
    [
      'restores the load when a rating is corrected',
      { rpe: 8 },
      { pendingSet: { kg: 95, targetKg: 95 } },
      100,
    ],
    ['adds assistance to an assisted exercise', { kg: 20, reps: 4 }, { exerciseId: 'assisted-dip' }, 25],
    ['adds 10% after RPE 6 while calibrating', { rpe: 6 }, { isCalibrating: true }, 110],
    ['adds at least one increment while calibrating', { kg: 20, rpe: 6 }, { isCalibrating: true }, 22.5],
    ['takes 10% off after missed reps while calibrating', { reps: 5 }, { isCalibrating: true }, 90],
    [
      'adds nothing while calibrating in a back-off',
      { rpe: 6 },
      { isCalibrating: true, isBackoff: true },
      100,
    ],
  ])('%s', (_title, loggedSet, options, expectedKg) => {
    expect(getNextKg(loggedSet, options)).toBe(expectedKg);
  });
});

describe('findSetToRate', () => {
  it('returns the last set once it is logged', () => {
    const block = buildBlock('back-squat', [TARGET, TARGET]);
    expect(findSetToRate(block)).toBe(block.sets[1]);
  });

  it('returns an earlier set only while calibrating', () => {
    const block = buildBlock('back-squat', [TARGET, PENDING]);
    expect(findSetToRate(block)).toBeNull();
    expect(findSetToRate({ ...block, isCalibrating: true })).toBe(block.sets[0]);
  });

  it('returns null when the last set has an RPE', () => {
    expect(findSetToRate(buildBlock('back-squat', [{ ...TARGET, rpe: 8 }]))).toBeNull();
  });

  it('returns null for sets without targets', () => {
    expect(findSetToRate(buildBlock('back-squat', [{}]))).toBeNull();
  });
});
