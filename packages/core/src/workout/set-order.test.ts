import { describe, expect, it } from 'vitest';
import { buildBlock, buildSession } from '../../test/builders';
import { findNextSet, getRestAfterSet, getSetOrder } from './set-order';

describe('a superset of a, b and c, followed by d', () => {
  const pendingSets = [{ loggedAt: null }, { loggedAt: null }];
  const session = buildSession({
    blocks: [
      ...['a', 'b', 'c'].map((id) => buildBlock(id, pendingSets, { supersetGroup: 'A' })),
      buildBlock('d', pendingSets),
    ],
  });

  it('runs a b c a b c d d', () => {
    expect(
      getSetOrder(session)
        .map(({ block }) => block.exerciseId)
        .join(' '),
    ).toBe('a b c a b c d d');
  });

  it('rests only after c and d', () => {
    expect(getSetOrder(session).map(({ set }) => getRestAfterSet(session, set.id))).toEqual([
      0, 0, 150, 0, 0, 150, 150, 150,
    ]);
  });
});

describe('a drop set', () => {
  const sets = [{ id: 'top' }, { id: 'drop', type: 'drop' as const, loggedAt: null }];

  it('follows its set without rest', () => {
    expect(getRestAfterSet(buildSession({ blocks: [buildBlock('a', sets)] }), 'top')).toBe(0);
  });

  it('precedes the next exercise of a superset', () => {
    const blocks = [
      buildBlock('a', sets, { supersetGroup: 'A' }),
      buildBlock('b', [{ id: 'partner' }], { supersetGroup: 'A' }),
    ];
    expect(getSetOrder(buildSession({ blocks })).map(({ set }) => set.id)).toEqual([
      'top',
      'drop',
      'partner',
    ]);
  });
});

describe('a skipped warm-up', () => {
  it('is not the next set after the working sets', () => {
    const block = buildBlock('back-squat', [{ type: 'warmup', loggedAt: null }, {}]);
    expect(findNextSet(buildSession({ blocks: [block] }))).toBeNull();
  });
});
