import { describe, expect, it } from 'vitest';
import { buildBlock, buildLiftSession, buildSession, NOW } from '../../test/builders';
import { HOUR_MS } from '../time';
import { completeSession, getSuggestedEndTime } from './complete-session';

describe('getSuggestedEndTime', () => {
  const session = buildLiftSession('back-squat', [{ loggedAt: NOW }, { loggedAt: NOW - HOUR_MS }]);

  it('returns null at exactly two hours', () => {
    expect(getSuggestedEndTime(session, NOW + 2 * HOUR_MS)).toBeNull();
  });

  it('returns the latest log time after two hours', () => {
    expect(getSuggestedEndTime(session, NOW + 2 * HOUR_MS + 1)).toBe(NOW);
  });

  it('returns null without a logged set', () => {
    expect(getSuggestedEndTime(buildSession(), NOW)).toBeNull();
  });
});

describe('completeSession', () => {
  it('ends a superset whose other exercise was skipped', () => {
    const blocks = [
      buildBlock('a', [{}], { supersetGroup: 'A' }),
      buildBlock('b', [{ loggedAt: null }], { supersetGroup: 'A' }),
    ];
    expect(completeSession(buildSession({ blocks }), NOW).blocks).toMatchObject([
      { exerciseId: 'a', supersetGroup: null },
    ]);
  });
});
