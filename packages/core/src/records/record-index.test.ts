import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildBlock, buildHistory, buildLiftSession, buildSession, TODAY } from '../../test/builders';
import { BUNDLED_CATALOG, createExercise, trackingTypeSchema, type Exercise } from '../exercises';
import { compareSessions, getAllSets, type Session, type SetEntry } from '../sessions';
import { addDays } from '../time';
import {
  addSetToBests,
  createBests,
  createScopeFilter,
  findRevertedRecords,
  findSessionRecords,
  getRecordIndex,
  listLiftRecords,
  RECORD_SCOPES,
  type Bests,
} from '.';

const { getExercise } = BUNDLED_CATALOG;

const exerciseArbitrary = fc
  .record({ tracking: fc.constantFrom(...trackingTypeSchema.options), liftsBodyweight: fc.boolean() })
  .map((fields) => createExercise({ id: 'lift', name: 'Lift', ...fields }));
const setArbitrary = fc.record({
  kg: fc.constantFrom(10, 20, 22.5),
  reps: fc.nat(15),
  type: fc.constantFrom('normal', 'normal', 'warmup', 'failure'),
  durationSec: fc.constantFrom(null, null, 60, 75),
  distanceM: fc.constantFrom(null, null, 20, 40),
});
const blockArbitrary = fc.array(setArbitrary, { maxLength: 5 }).map((sets) => buildBlock('lift', sets));
const sessionsArbitrary = fc
  .array(
    fc.record({
      localDate: fc.nat(400).map((ageDays) => addDays(TODAY, -ageDays)),
      bodyweightKg: fc.constantFrom(75, 80),
      blocks: fc.array(blockArbitrary, { maxLength: 2 }),
    }),
  )
  .map((sessions) => sessions.map(buildSession).sort(compareSessions));

function replayEverySet(sessions: Session[], exercise: Exercise) {
  const bests = createBests();
  for (const session of sessions) {
    for (const set of getAllSets(session)) addSetToBests(bests, set, exercise, session);
  }
  return bests;
}

function listEntries({ best, repMaxes }: Bests) {
  return [best, ...repMaxes].map(
    (entry) => entry && [entry.value, entry.sessionId, entry.set.kg, entry.set.reps],
  );
}

function buildBench(localDate: string, ...sets: Partial<SetEntry>[]) {
  return buildLiftSession('bench-press', sets, { localDate });
}

describe('listLiftRecords', () => {
  it.each(RECORD_SCOPES)('equals a replay of every set in the %s scope', (scope) => {
    const property = fc.property(sessionsArbitrary, exerciseArbitrary, (sessions, exercise) => {
      const isInScope = createScopeFilter(scope, TODAY);
      const expected = replayEverySet(
        sessions.filter(({ localDate }) => isInScope(localDate)),
        exercise,
      );
      const records = listLiftRecords(buildHistory(sessions), () => exercise, scope, TODAY);
      expect(records.map(listEntries)).toEqual(expected.best ? [listEntries(expected)] : []);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('lists the most often trained exercise first', () => {
    const history = buildHistory([
      buildLiftSession('deadlift', [{}], { localDate: '2026-10-01' }),
      buildBench('2026-10-02', {}),
      buildBench('2026-10-03', {}),
    ]);
    const records = listLiftRecords(history, getExercise, 'alltime', TODAY);
    expect(records.map(({ exerciseId }) => exerciseId)).toEqual(['bench-press', 'deadlift']);
  });
});

describe('getRecordIndex', () => {
  it('counts the all-time records that findSessionRecords lists', () => {
    const property = fc.property(sessionsArbitrary, exerciseArbitrary, (sessions, exercise) => {
      const history = buildHistory(sessions);
      const { countsBySessionId } = getRecordIndex(history, () => exercise);
      for (const session of sessions) {
        const records = findSessionRecords(session, history, () => exercise);
        expect(records.filter(({ scope }) => scope === 'alltime')).toHaveLength(
          countsBySessionId.get(session.id) ?? 0,
        );
      }
    });
    fc.assert(property, { seed: 2, numRuns: 200 });
  });

  it('returns the cached index for the same history', () => {
    const history = buildHistory([buildBench(TODAY, {})]);
    expect(getRecordIndex(history, getExercise)).toBe(getRecordIndex(history, getExercise));
  });

  it('follows a change of tracking type', () => {
    const history = buildHistory([buildBench(TODAY, { reps: 8 })]);
    getRecordIndex(history, getExercise);
    const index = getRecordIndex(history, (id) =>
      createExercise({ id, name: 'Lift', tracking: 'bodyweight' }),
    );
    expect(index.liftRecords[0]?.best.value).toBe(8);
  });
});

describe('the records of one session', () => {
  it('compare its best set with the value before the session', () => {
    const history = buildHistory([buildBench('2026-10-01', { kg: 100 })]);
    const session = buildBench(TODAY, { kg: 102.5 }, { kg: 105 }, { kg: 110 });
    expect(findSessionRecords(session, history, getExercise)).toMatchObject([
      { kind: 'e1rm', value: expect.closeTo(128.3, 1), previousValue: expect.closeTo(116.7, 1) },
      { kind: 'repMax', reps: 5, value: 110, previousValue: 100 },
    ]);
  });

  it('are empty in the first session of an exercise, even with rising loads', () => {
    expect(
      findSessionRecords(buildBench(TODAY, { kg: 60 }, { kg: 80 }), buildHistory([]), getExercise),
    ).toEqual([]);
  });
});

describe('findRevertedRecords', () => {
  const session = buildBench('2026-10-10', { kg: 110 });

  it('returns the next best value, also from a later session', () => {
    const history = buildHistory([
      buildBench('2026-10-01', { kg: 100 }),
      session,
      buildBench(TODAY, { kg: 105 }),
    ]);
    expect(findRevertedRecords(session, history, getExercise).at(-1)).toMatchObject({
      value: 110,
      previousValue: 105,
    });
  });

  it.each([110, 115])('returns none after a later set of %i kg', (kg) => {
    const history = buildHistory([session, buildBench(TODAY, { kg })]);
    expect(findRevertedRecords(session, history, getExercise)).toEqual([]);
  });
});
