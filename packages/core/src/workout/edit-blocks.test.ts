import { describe, expect, it } from 'vitest';
import { buildBlock, buildSession } from '../../test/builders';
import { BUNDLED_CATALOG } from '../exercises';
import { DEFAULT_INVENTORIES } from '../plates';
import type { Session } from '../sessions';
import { appendDropSet, moveBlock, reassignBlock, swapBlock } from './edit-blocks';
import { removeBlock } from './edit-session';
import { joinSuperset, leaveSuperset } from './supersets';

/** In `layout`, each word is a block id and its optional superset letter: `aA bA c`. */
function parseLayout(layout: string) {
  const blocks = layout
    .split(' ')
    .map(([id, supersetGroup = null]) => buildBlock(id, [{ loggedAt: null }], { id, supersetGroup }));
  return buildSession({ blocks });
}

function formatLayout({ blocks }: Session) {
  return blocks.map(({ exerciseId, supersetGroup }) => exerciseId + (supersetGroup ?? '')).join(' ');
}

describe('joinSuperset', () => {
  it.each([
    ['makes the blocks adjacent', 'a b c', 'aA cA b'],
    ['extends the superset of the partner', 'a bA cA', 'aA bA cA'],
    ['merges two supersets', 'aA bA cB dB', 'aA bA cA dA'],
    ['takes the first free letter', 'a c bA dA', 'aB cB bA dA'],
  ])('%s', (_title, layout, expected) => {
    expect(formatLayout(joinSuperset(parseLayout(layout), 'a', 'c'))).toBe(expected);
  });
});

describe('leaveSuperset', () => {
  it.each([
    ['keeps the remaining blocks adjacent', 'aA bA cA', 'aA cA b'],
    ['ends a superset of two blocks', 'aA bA', 'a b'],
  ])('%s', (_title, layout, expected) => {
    expect(formatLayout(leaveSuperset(parseLayout(layout), 'b'))).toBe(expected);
  });
});

describe('removeBlock', () => {
  it('ends a superset of two blocks', () => {
    expect(formatLayout(removeBlock(parseLayout('aA bA'), 'b'))).toBe('a');
  });
});

describe('moveBlock', () => {
  it.each([
    ['swaps two blocks', 'a b', -1, 'b a'],
    ['reorders within a superset', 'aA bA c', -1, 'bA aA c'],
    ['moves a superset from its edge', 'aA bA c', 1, 'c aA bA'],
    ['passes a whole superset', 'b aA cA', 1, 'aA cA b'],
    ['keeps the first block first', 'b a', -1, 'b a'],
  ] as const)('%s', (_title, layout, offset, expected) => {
    expect(formatLayout(moveBlock(parseLayout(layout), 'b', offset))).toBe(expected);
  });
});

describe('swapBlock', () => {
  it('keeps the position and the superset', () => {
    expect(formatLayout(swapBlock(parseLayout('aA bA c'), 'a', buildBlock('x', [])))).toBe('xA bA c');
  });

  it('keeps logged sets under their exercise', () => {
    const session = buildSession({
      blocks: [buildBlock('a', [{ kg: 90 }, { loggedAt: null }], { id: 'a' })],
    });
    expect(swapBlock(session, 'a', buildBlock('x', [])).blocks).toMatchObject([
      { exerciseId: 'a', sets: [{ kg: 90 }] },
      { exerciseId: 'x' },
    ]);
  });
});

describe('reassignBlock', () => {
  it('keeps the values and clears the targets', () => {
    const session = buildSession({
      blocks: [buildBlock('a', [{ kg: 90, targetKg: 90, targetReps: 5 }], { id: 'a' })],
    });
    expect(reassignBlock(session, 'a', 'x').blocks).toMatchObject([
      { exerciseId: 'x', sets: [{ kg: 90, targetKg: null, targetReps: null }] },
    ]);
  });
});

describe('appendDropSet', () => {
  it('rounds 80 percent of the last set down to a dumbbell', () => {
    const context = {
      exercise: BUNDLED_CATALOG.getExercise('dumbbell-curl'),
      unit: 'kg' as const,
      inventory: DEFAULT_INVENTORIES.kg,
    };
    const block = appendDropSet(buildBlock('dumbbell-curl', [{ kg: 16 }]), 'drop', context);
    expect(block.sets[1]).toMatchObject({ type: 'drop', kg: 12, loggedAt: null });
  });
});
