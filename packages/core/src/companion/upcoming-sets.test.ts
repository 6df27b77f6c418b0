import { describe, expect, it } from 'vitest';
import { buildBlock, buildSession } from '../../test/builders';
import { formatSetPosition, getUpcomingSets } from './upcoming-sets';

const PENDING = { loggedAt: null };

function listPositions(sets: Parameters<typeof buildBlock>[1]) {
  return getUpcomingSets(buildSession({ blocks: [buildBlock('back-squat', sets)] })).map(formatSetPosition);
}

describe('upcoming sets', () => {
  it('puts a skipped set last', () => {
    expect(listPositions([PENDING, {}, PENDING])).toEqual(['Set 3 of 3', 'Set 1 of 3']);
  });

  it('counts warm-ups apart from working sets', () => {
    expect(listPositions([{ ...PENDING, type: 'warmup' }, PENDING])).toEqual([
      'Warm-up 1 of 1',
      'Set 1 of 1',
    ]);
  });

  it('is empty when every set is logged', () => {
    expect(listPositions([{}, {}])).toEqual([]);
  });
});
