import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildDocument } from '../../test/builders';
import { buildHevyCsv, buildStrongCsv, type StrongRow } from '../../test/csv-builders';
import { importCsv } from '../../test/import-builders';
import { getActiveMinutes } from '../score/active-minutes';
import { summarizeSession } from '../sessions';
import { validateDocument } from '../sync';
import { HOUR_MS } from '../time';
import { countDraftRows } from '.';

const TIMED_ROW = { Weight: 0, Reps: 0, Seconds: 1500 };

function importRows(rows: StrongRow[], options?: Parameters<typeof importCsv>[1]) {
  return importCsv(buildStrongCsv(rows), options);
}

function getBerlinOffsetMin(timestamp: number) {
  return timestamp < Date.UTC(2026, 2, 29, 1) ? 60 : 120;
}

describe('exercises', () => {
  it('keeps different equipment apart', async () => {
    const names = ['Barbell', 'Dumbbell', 'Smith Machine', 'Cable'].map(
      (equipment) => `Bench Press (${equipment})`,
    );
    const { sessions } = await importRows(names.map((name) => ({ 'Exercise Name': name })));
    expect(new Set(sessions[0].blocks.map(({ exerciseId }) => exerciseId)).size).toBe(4);
  });

  it.each([
    ['Supino Reto (Halteres)', {}, 'dumbbell', 'weightReps'],
    ['Corner Machine Press', {}, 'machine', 'weightReps'],
    ['Barra Fixa Assistida', {}, 'pullUpBar', 'assisted'],
    ['Frog Hop', { Weight: 0 }, 'bodyweight', 'bodyweight'],
    ['Yoga Flow', TIMED_ROW, 'other', 'duration'],
    ['Skating', { ...TIMED_ROW, Distance: 4 }, 'other', 'distanceDuration'],
  ])('infers the custom exercise %s', async (name, row, equipment, tracking) => {
    const { customExercises } = await importRows([{ 'Exercise Name': name, ...row }]);
    expect(customExercises).toMatchObject([{ name, equipment, tracking, custom: true }]);
  });

  it('creates one custom exercise for the spellings of a name', async () => {
    const { plan } = await importRows([{ 'Exercise Name': 'Frog Hop' }, { 'Exercise Name': ' frog  hops ' }]);
    expect(plan.unmatchedExercises).toMatchObject([{ setCount: 2 }]);
  });

  it('does not match an exercise that would hide the values', async () => {
    const { customExercises } = await importRows([{ 'Exercise Name': 'Plank', Weight: 0, Reps: 10 }]);
    expect(customExercises).toMatchObject([{ name: 'Plank (reps)' }]);
  });

  it.each(['Frog Hop', 'Plank'])(
    'reuses the custom exercise that an earlier import created for %s',
    async (name) => {
      const { customExercises } = await importRows([{ 'Exercise Name': name }]);
      const { sessions } = await importRows([{ 'Exercise Name': name }], { customExercises });
      expect(sessions[0].blocks[0].exerciseId).toBe(customExercises[0].id);
    },
  );

  it('applies a mapping', async () => {
    const { sessions } = await importRows([{ 'Exercise Name': 'Frog Hop' }], {
      mappings: { froghop: 'back-squat' },
    });
    expect(sessions[0].blocks).toMatchObject([{ exerciseId: 'back-squat' }]);
  });

  it('applies the weight limit of the matched exercise', async () => {
    const { plan } = await importRows([
      { 'Exercise Name': 'Leg Press', Weight: 700 },
      { 'Exercise Name': 'Back Squat', Weight: 700 },
    ]);
    expect(plan.skippedRows).toEqual([{ line: 3, reason: expect.stringContaining('600 kg') }]);
  });
});

describe('blocks', () => {
  it('keeps two blocks of one exercise apart', async () => {
    const { sessions } = await importRows([{}, {}, { 'Exercise Name': 'Squat (Barbell)' }, {}]);
    expect(sessions[0].blocks.map(({ sets }) => sets.length)).toEqual([2, 1, 1]);
  });

  it('treats superset 0 as a group', async () => {
    const { sessions } = await importCsv(
      buildHevyCsv([{ superset_id: 0 }, { superset_id: 0, exercise_title: 'Pull Up' }, {}]),
    );
    expect(sessions[0].blocks.map(({ supersetGroup }) => supersetGroup)).toEqual(['A', 'A', null]);
  });

  it('joins the distinct notes of the sets', async () => {
    const { sessions } = await importRows([{ Notes: 'Wide' }, { Notes: 'Wide' }, { Notes: 'Slow' }]);
    expect(sessions[0].blocks[0].notes).toBe('Wide\nSlow');
  });
});

describe('cardio', () => {
  it.each([
    ['Running', 'run', false],
    ['Treadmill', 'run', true],
    ['Walking - Treadmill', 'walk', true],
    ['Cycling', 'ride', false],
    ['Cycling (Indoor)', 'ride', true],
    ['Hiking', 'hike', false],
    ['Rowing (Machine)', 'row', true],
    ['Swimming', 'swim', true],
    ['Open Water Swim', 'swim', false],
  ])('makes a cardio session of %s', async (name, sport, indoor) => {
    const { sessions } = await importRows([{ 'Exercise Name': name, ...TIMED_ROW }]);
    expect(sessions).toMatchObject([{ kind: 'cardio', blocks: [], cardio: [{ sport, indoor }] }]);
  });

  it.each(["Farmer's Walk", 'Walking Lunge', 'Elliptical Machine'])('keeps %s as a set', async (name) => {
    const { sessions } = await importRows([{ 'Exercise Name': name, ...TIMED_ROW }]);
    expect(sessions).toMatchObject([{ blocks: [{ sets: [{ durationSec: 1500 }] }], cardio: [] }]);
  });

  it('adds a run to the strength session that it belongs to', async () => {
    const { sessions } = await importRows([{}, { 'Exercise Name': 'Running', ...TIMED_ROW }]);
    expect(sessions).toMatchObject([{ kind: 'strength', cardio: [{ sport: 'run' }] }]);
  });

  it('computes best efforts from the totals', async () => {
    const { sessions } = await importRows([{ 'Exercise Name': 'Running', ...TIMED_ROW, Distance: 5 }]);
    expect(sessions[0].cardio[0].bestEfforts).toEqual([{ distanceM: 5000, durationSec: 1500 }]);
  });

  it('keeps a distance without a time, with no best effort', async () => {
    const { sessions } = await importRows([
      { 'Exercise Name': 'Walking', ...TIMED_ROW, Distance: 5, Seconds: 0 },
    ]);
    expect(sessions[0].cardio).toMatchObject([{ distanceM: 5000, bestEfforts: [] }]);
  });

  it('skips an impossible speed', async () => {
    const { plan } = await importRows([
      { 'Exercise Name': 'Swimming', ...TIMED_ROW, Distance: 1, Seconds: 30 },
    ]);
    expect(plan.skippedRows).toEqual([
      { line: 2, reason: 'Swimming: that is too far to swim in this time.' },
    ]);
  });
});

describe('times', () => {
  it('uses the UTC offset in force on the date of each workout', async () => {
    const { sessions } = await importRows(
      [{ Date: '2026-01-10 00:30:00' }, { Date: '2026-07-10 00:30:00' }],
      { getUtcOffsetMin: getBerlinOffsetMin },
    );
    expect(sessions).toMatchObject([
      { localDate: '2026-01-10', utcOffsetMin: 60, startedAt: Date.UTC(2026, 0, 9, 23, 30) },
      { localDate: '2026-07-10', utcOffsetMin: 120, startedAt: Date.UTC(2026, 6, 9, 22, 30) },
    ]);
  });

  it('dates a UTC time in the time zone of the user', async () => {
    const { sessions } = await importRows([{ Date: '2026-01-10 02:00:00 +0000' }], {
      getUtcOffsetMin: () => -480,
    });
    expect(sessions).toMatchObject([{ localDate: '2026-01-09', startedAt: Date.UTC(2026, 0, 10, 2) }]);
  });

  it('measures a workout across a clock change', async () => {
    const text = buildHevyCsv([{ start_time: '29 Mar 2026, 01:30', end_time: '29 Mar 2026, 03:30' }]);
    const { sessions } = await importCsv(text, { getUtcOffsetMin: getBerlinOffsetMin });
    expect(sessions[0].endedAt - sessions[0].startedAt).toBe(HOUR_MS);
  });

  it.each(['234h', '3h 50m', '0s', ''])(
    'estimates the active minutes for the duration "%s"',
    async (Duration) => {
      const { sessions } = await importRows(Array(12).fill({ Duration }));
      expect(getActiveMinutes(sessions.map(summarizeSession))).toBe(30);
    },
  );

  it('keeps the duration of a long workout with many sets', async () => {
    const { sessions } = await importRows(Array(20).fill({ Duration: '3h' }));
    expect(sessions[0].endedAt - sessions[0].startedAt).toBe(3 * HOUR_MS);
  });

  it('skips a workout in the future', async () => {
    const { plan } = await importRows([{ Date: '2062-01-10 18:00:00' }]);
    expect(plan).toMatchObject({
      drafts: [],
      skippedRows: [{ line: 2, reason: 'The date is in the future.' }],
    });
  });
});

describe('arbitrary rows', () => {
  const number = fc.oneof(fc.nat(12), fc.constantFrom('', 0, 0, 0.5, 7.3, 650, 1e9, -1, 'x', '1e99'));
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('', '---', 'x'.repeat(200)));
  const rows = fc.array(
    fc.record(
      {
        Date: fc.constantFrom(
          '2026-01-10 18:00:00',
          '1969-01-01 10:00',
          '9999-12-31',
          '2026-01-11 10:00 +2300',
          '00001',
          '',
        ),
        Duration: fc.constantFrom('1h', '99999999999h', ''),
        'Workout Name': text,
        'Exercise Name': fc.oneof(text, fc.constantFrom('Running', 'Plank', 'Pull Up (Assisted)')),
        Weight: number,
        Reps: number,
        Distance: number,
        Seconds: number,
        RPE: number,
        Notes: fc.constantFrom('', 'a'.repeat(6000), 'b'.repeat(6000), 'c'.repeat(10_001)),
      },
      { requiredKeys: [] },
    ),
    { minLength: 1 },
  );

  function assertForImports(
    check: (result: Awaited<ReturnType<typeof importCsv>>, rowCount: number) => void,
  ) {
    const property = fc.asyncProperty(rows, async (values) => check(await importRows(values), values.length));
    return fc.assert(property, { seed: 8, numRuns: 60 });
  }

  it('produce only valid documents', () =>
    assertForImports(({ sessions, customExercises }) => {
      const documents = [
        ...sessions.map((body) => buildDocument('session', body)),
        ...customExercises.map((body) => buildDocument('exercise', body)),
      ];
      expect(documents.flatMap((entry) => validateDocument(entry).error ?? [])).toEqual([]);
    }));

  it('are each imported or skipped', () =>
    assertForImports(({ plan }, rowCount) => {
      expect(countDraftRows(plan.drafts) + plan.skippedRows.length).toBe(rowCount);
    }));
});

it('names an untitled workout of one timed activity after it', async () => {
  const { sessions } = await importRows([
    { 'Workout Name': '', 'Exercise Name': 'Yoga', Weight: 0, Reps: 0, Seconds: 1800 },
  ]);
  expect(sessions).toMatchObject([{ title: 'Yoga' }]);
});
