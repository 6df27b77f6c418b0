import { describe, expect, it } from 'vitest';
import { buildLiftSession, NOW } from '../../test/builders';
import { getAllSets, type SetEntry } from '../sessions';
import { addSet, insertSet, logSet, removeSet, updateSetAndCarryWeight } from './edit-session';
import { prefillSets } from './prefill-sets';

/** The id of each pending set is its index. */
function buildPendingSession(sets: Partial<SetEntry>[]) {
  return buildLiftSession(
    'back-squat',
    sets.map((set, index) => ({ id: String(index), loggedAt: null, ...set })),
  );
}

describe('updateSetAndCarryWeight', () => {
  it.each([
    ['changes a following pending set of the same weight', {}, 105],
    ['changes a following set to failure', { type: 'failure' }, 105],
    ['keeps a set of another weight', { kg: 90 }, 90],
    ['keeps a logged set', { loggedAt: NOW }, 100],
    ['keeps a drop set', { type: 'drop' }, 100],
  ] as const)('%s', (_title, secondSet, expectedKg) => {
    const session = updateSetAndCarryWeight(
      buildPendingSession([{ kg: 100 }, { kg: 100, ...secondSet }]),
      '0',
      { kg: 105 },
    );
    expect(getAllSets(session)).toMatchObject([{ kg: 105 }, { kg: expectedKg }]);
  });

  it('keeps an earlier set', () => {
    const session = updateSetAndCarryWeight(buildPendingSession([{ kg: 100 }, { kg: 100 }]), '1', {
      kg: 105,
    });
    expect(getAllSets(session)).toMatchObject([{ kg: 100 }, { kg: 105 }]);
  });

  it('keeps the working sets when a set becomes a lighter warm-up', () => {
    const session = updateSetAndCarryWeight(buildPendingSession([{ kg: 100 }, { kg: 100 }]), '0', {
      kg: 60,
      type: 'warmup',
    });
    expect(getAllSets(session)[1].kg).toBe(100);
  });

  it('keeps the target weight', () => {
    const session = updateSetAndCarryWeight(
      buildPendingSession([{ kg: 100 }, { kg: 100, targetKg: 100 }]),
      '0',
      { kg: 105 },
    );
    expect(getAllSets(session)[1].targetKg).toBe(100);
  });
});

describe('logSet', () => {
  it('prefills the reps of a blank set and keeps its weight', () => {
    const session = logSet(
      buildPendingSession([
        { kg: 100, reps: 5 },
        { kg: 110, reps: 0 },
      ]),
      '0',
      NOW,
    );
    expect(getAllSets(session)[1]).toMatchObject({ kg: 110, reps: 5, loggedAt: null });
  });
});

describe('addSet', () => {
  it('copies the set before a drop set', () => {
    const session = buildPendingSession([{ kg: 100 }, { kg: 70, type: 'drop' }]);
    expect(getAllSets(addSet(session, session.blocks[0].id, '2'))[2]).toMatchObject({
      kg: 100,
      type: 'normal',
    });
  });
});

describe('insertSet', () => {
  it('reverts removeSet', () => {
    const session = buildPendingSession([{}, {}, {}]);
    expect(insertSet(removeSet(session, '1'), session.blocks[0].id, 1, getAllSets(session)[1])).toEqual(
      session,
    );
  });
});

describe('prefillSets', () => {
  const blankSet = { kg: 0, reps: 0 };

  it('skips source warm-ups for working sets', () => {
    expect(
      prefillSets(
        [blankSet],
        [
          { kg: 40, reps: 8, type: 'warmup' },
          { kg: 100, reps: 5 },
        ],
      ),
    ).toMatchObject([{ kg: 100, reps: 5 }]);
  });

  it('repeats the last source set for additional sets', () => {
    expect(prefillSets([blankSet, blankSet], [{ kg: 100, reps: 5 }])).toMatchObject([
      { kg: 100 },
      { kg: 100 },
    ]);
  });
});
