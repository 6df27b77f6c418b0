import { describe, expect, it } from 'vitest';
import { buildBlock, buildSession, NOW } from '../../test/builders';
import { getAllSets, type ExerciseBlock } from '../sessions';
import { completeSession, removeSet } from '../workout';
import type { LogSetCommand } from './watch-message';
import { addLateSet } from './watch-sets';

const PENDING = { loggedAt: null };

/** Finishes a session of `blocks` at `NOW`, and builds the command that logs its set at `setIndex` with 3 reps. */
function finishBeforeSet(blocks: ExerciseBlock[], setIndex: number, issuedAt = NOW) {
  const original = buildSession({ blocks });
  const setId = getAllSets(original)[setIndex]!.id;
  const command: LogSetCommand = {
    id: '1',
    type: 'logSet',
    sessionId: original.id,
    issuedAt,
    setId,
    unit: 'kg',
    reps: 3,
  };
  return [completeSession(original, NOW), original, command] as const;
}

describe('addLateSet', () => {
  it('restores the set at its index', () => {
    const session = addLateSet(...finishBeforeSet([buildBlock('back-squat', [{}, PENDING, {}])], 1));
    expect(getAllSets(session!).map(({ reps }) => reps)).toEqual([5, 3, 5]);
  });

  it('restores a dropped exercise with its superset', () => {
    const blocks = [
      buildBlock('back-squat', [PENDING], { supersetGroup: 'A' }),
      buildBlock('bench-press', [{}], { supersetGroup: 'A' }),
    ];
    expect(addLateSet(...finishBeforeSet(blocks, 0))!.blocks).toMatchObject([
      { exerciseId: 'back-squat', supersetGroup: 'A' },
      { exerciseId: 'bench-press', supersetGroup: 'A' },
    ]);
  });

  it('extends the session to a set that was logged after Finish', () => {
    const session = addLateSet(
      ...finishBeforeSet([buildBlock('back-squat', [{}, PENDING])], 1, NOW + 60_000),
    );
    expect(session!.endedAt).toBe(NOW + 60_000);
  });

  it('does not restore a logged set that the user deleted', () => {
    const [completed, original, command] = finishBeforeSet([buildBlock('back-squat', [{}, {}])], 1);
    expect(addLateSet(removeSet(completed, command.setId), original, command)).toBeNull();
  });
});
