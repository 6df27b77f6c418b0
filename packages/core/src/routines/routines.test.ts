import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildBlock, buildHistory, buildLiftSession, buildSession } from '../../test/builders';
import { getAllSets, type Session } from '../sessions';
import { prefillRoutine } from './prefill';
import {
  createRoutine,
  differsFromRoutine,
  getFreeRoutineName,
  getRoutineNameError,
  routineSchema,
  type Routine,
} from './routine';

function buildRoutine(name: string, blocks = [buildBlock('back-squat', [{ kg: 100 }])]) {
  return createRoutine({ id: randomUUID(), name, setsUpdatedAt: Date.parse('2026-10-10') }, blocks);
}

describe('createRoutine', () => {
  it('stores only the fields of the schema', () => {
    const routine = buildRoutine('Legs', [buildBlock('back-squat', [{ rpe: 9, targetKg: 100 }])]);
    expect(routineSchema.parse(routine)).toEqual(routine);
  });
});

describe('routine names', () => {
  it('refuses a name that differs from another only in case', () => {
    expect(getRoutineNameError('legs', [buildRoutine('Legs')])).toMatch(/already/);
  });

  it('numbers a copy', () => {
    expect(getFreeRoutineName('Legs', [buildRoutine('Legs'), buildRoutine('Legs 2')])).toBe('Legs 3');
  });

  it('keeps the name of a copy within the length limit', () => {
    const name = 'x'.repeat(200);
    expect(getFreeRoutineName(name, [buildRoutine(name)])).toHaveLength(200);
  });
});

describe('differsFromRoutine', () => {
  it('ignores weights and reps', () => {
    expect(differsFromRoutine([buildBlock('back-squat', [{ kg: 120, reps: 1 }])], buildRoutine('Legs'))).toBe(
      false,
    );
  });

  it('detects an added set', () => {
    expect(differsFromRoutine([buildBlock('back-squat', [{}, {}])], buildRoutine('Legs'))).toBe(true);
  });
});

describe('prefillRoutine', () => {
  const heavy = buildRoutine('Heavy');
  const light = buildRoutine('Light');

  function getWeights(routine: Routine, sessions: Session[]) {
    const blocks = prefillRoutine(routine, [routine, light], buildHistory(sessions));
    return getAllSets({ blocks }).map(({ kg }) => kg);
  }

  it('takes the weights of the last session and the set count of the routine', () => {
    expect(getWeights(heavy, [buildLiftSession('back-squat', [{ kg: 105 }, { kg: 110 }])])).toEqual([105]);
  });

  it('keeps weights that were saved after the last session', () => {
    expect(
      getWeights(heavy, [buildLiftSession('back-squat', [{ kg: 90 }], { localDate: '2026-10-01' })]),
    ).toEqual([100]);
  });

  it('skips the sessions of another routine that has been renamed', () => {
    const session = buildLiftSession('back-squat', [{ kg: 60 }], { routineId: light.id, title: 'Easy day' });
    expect(getWeights(heavy, [session])).toEqual([100]);
  });

  it('prefers its own session to a later one outside any routine', () => {
    const sessions = [
      buildLiftSession('back-squat', [{ kg: 105 }], { routineId: heavy.id, localDate: '2026-10-12' }),
      buildLiftSession('back-squat', [{ kg: 140, reps: 1 }], { localDate: '2026-10-14' }),
    ];
    expect(getWeights(heavy, sessions)).toEqual([105]);
  });

  it('prefers its own session for blank sets too', () => {
    const routine = buildRoutine('Heavy', [buildBlock('back-squat', [{ kg: 0, reps: 0 }])]);
    const sessions = [
      buildLiftSession('back-squat', [{ kg: 105 }], { routineId: routine.id, localDate: '2026-10-12' }),
      buildLiftSession('back-squat', [{ kg: 60 }], { routineId: light.id, localDate: '2026-10-14' }),
    ];
    expect(getWeights(routine, sessions)).toEqual([105]);
  });

  it('matches sessions without a routineId by title', () => {
    const sessions = [
      buildLiftSession('back-squat', [{ kg: 105 }], { title: 'Heavy', localDate: '2026-10-12' }),
      buildLiftSession('back-squat', [{ kg: 60 }], { title: 'Light', localDate: '2026-10-14' }),
    ];
    expect(getWeights(heavy, sessions)).toEqual([105]);
  });

  it('fills blank sets from any session', () => {
    const routine = buildRoutine('Heavy', [buildBlock('back-squat', [{ kg: 0, reps: 0 }])]);
    expect(getWeights(routine, [buildLiftSession('back-squat', [{ kg: 60 }], { title: 'Light' })])).toEqual([
      60,
    ]);
  });

  it('fills two blocks of one exercise in order', () => {
    const buildBlocks = (...weights: number[]) => weights.map((kg) => buildBlock('back-squat', [{ kg }]));
    expect(
      getWeights(buildRoutine('Heavy', buildBlocks(100, 70)), [
        buildSession({ blocks: buildBlocks(105, 75) }),
      ]),
    ).toEqual([105, 75]);
  });
});
