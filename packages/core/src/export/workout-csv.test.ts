import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildBlock, buildLiftSession, buildSession, NOW } from '../../test/builders';
import { buildHevyCsv } from '../../test/csv-builders';
import { importCsv } from '../../test/import-builders';
import { createCardioEntry, sportSchema } from '../cardio';
import { BUNDLED_CATALOG, createExercise, createExerciseCatalog, type Exercise } from '../exercises';
import { setTypeSchema, type Session } from '../sessions';
import { convertToKg, type WeightUnit } from '../units';
import { generateWorkoutCsv } from '.';

const CUSTOM_EXERCISES = [
  createExercise({ id: 'custom-1', name: '=Sled, "heavy"', tracking: 'distanceDuration', custom: true }),
  createExercise({
    id: 'custom-2',
    name: 'Running',
    tracking: 'duration',
    primaryMuscles: ['quads'],
    custom: true,
  }),
  createExercise({
    id: 'custom-3',
    name: 'Bench Press (Barbell)',
    equipment: 'barbell',
    barKg: 25,
    custom: true,
  }),
];

function exportCsv(sessions: Session[], unit: WeightUnit = 'kg') {
  return [...generateWorkoutCsv(sessions, createExerciseCatalog(CUSTOM_EXERCISES).getExercise, unit)].join(
    '',
  );
}

/** Removes what an import assigns anew: ids, the source and log times. */
function getContent(sessions: Session[], customExercises: Exercise[]) {
  const { getExercise } = createExerciseCatalog(customExercises);
  const json = JSON.stringify(
    [...sessions].sort((a, b) => a.startedAt - b.startedAt),
    (key, value) => {
      if (['id', 'source', 'sourceIds', 'loggedAt'].includes(key)) return undefined;
      if (key === 'kg') return value.toFixed(3);
      return key === 'exerciseId' ? getExercise(value) : value;
    },
  );
  return JSON.parse(json);
}

const text = fc.string({
  unit: fc.constantFrom('a', 'é', '💪', ' ', ',', ';', '"', "'", '=', '-', '\n', '\\n', '\t'),
});
const unit = fc.constantFrom('kg', 'lb');
const set = fc.record({
  type: fc.constantFrom(...setTypeSchema.options),
  kg: fc.tuple(fc.nat(6000), unit).map(([stepCount, weightUnit]) => convertToKg(stepCount / 20, weightUnit)),
  reps: fc.nat(500),
  rpe: fc.constantFrom(null, 6, 8.5, 10),
  durationSec: fc.constantFrom(null, 45, 1.125),
  distanceM: fc.constantFrom(null, 40, 12.345),
  targetReps: fc.constantFrom(null, 9),
});
const block = fc
  .tuple(
    fc.constantFrom('back-squat', 'bench-press', 'plank', ...CUSTOM_EXERCISES.map(({ id }) => id)),
    fc.array(set, { minLength: 1, maxLength: 3 }),
    fc.record({
      notes: text,
      supersetGroup: fc.constantFrom(null, 'A', 'C'),
      restSec: fc.nat(300),
      isCalibrating: fc.boolean(),
    }),
  )
  .map((values) => buildBlock(...values));
const cardioEntry = fc
  .record({
    sport: fc.constantFrom(...sportSchema.options),
    indoor: fc.boolean(),
    distanceM: fc.nat(400_000).map((decimetres) => decimetres / 10),
    durationSec: fc.integer({ min: 1, max: 20_000 }),
    avgHr: fc.constantFrom(null, 151),
    bestEfforts: fc.constantFrom([], [{ distanceM: 1000, durationSec: 251.3 }]),
  })
  .map((fields) => createCardioEntry({ id: randomUUID(), ...fields }));
const session = fc
  .tuple(
    fc.record({
      title: text.map((value) => `${value}A`),
      notes: text,
      startedAt: fc.nat(1e8).map((ageSec) => NOW - ageSec * 1000),
      utcOffsetMin: fc.constantFrom(-480, 0, 345),
      bodyweightKg: fc.constantFrom(61.5, 90),
      dayType: fc.constantFrom('none', 'volume'),
      isBackoff: fc.boolean(),
    }),
    fc.oneof(
      fc.record({
        blocks: fc.array(block, { minLength: 1, maxLength: 4 }),
        cardio: fc.array(cardioEntry, { maxLength: 2 }),
      }),
      fc.record({ kind: fc.constantFrom('cardio', 'strength'), cardio: fc.tuple(cardioEntry) }),
    ),
  )
  .map(([fields, content]) => buildSession({ ...fields, ...content }));
const history = fc.uniqueArray(session, { selector: ({ startedAt }) => startedAt, maxLength: 5 });

function assertForHistories(check: (sessions: Session[], csv: string) => Promise<void>) {
  const property = fc.asyncProperty(history, unit, (sessions, weightUnit) =>
    check(sessions, exportCsv(sessions, weightUnit)),
  );
  return fc.assert(property, { seed: 8, numRuns: 50 });
}

describe('importing the CSV export', () => {
  it('gives an empty account the same history', () =>
    assertForHistories(async (sessions, csv) => {
      const imported = await importCsv(csv);
      expect(getContent(imported.sessions, imported.customExercises)).toEqual(
        getContent(sessions, CUSTOM_EXERCISES),
      );
    }));

  it('adds nothing to the account that it came from', () =>
    assertForHistories(async (sessions, csv) => {
      expect(await importCsv(csv, { sessions, customExercises: CUSTOM_EXERCISES })).toMatchObject({
        sessions: [],
        customExercises: [],
      });
    }));

  it('adds nothing the second time', async () => {
    const csv = exportCsv([buildLiftSession('back-squat', [{}])]);
    const { sessions } = await importCsv(csv);
    expect((await importCsv(csv, { sessions })).sessions).toEqual([]);
  });

  it('keeps every bundled exercise, also beside a custom one with a similar name', async () => {
    const ids = BUNDLED_CATALOG.exercises.map(({ id }) => id);
    const csv = exportCsv([buildSession({ blocks: ids.map((id) => buildBlock(id, [{}])) })]);
    const { sessions } = await importCsv(csv, { customExercises: CUSTOM_EXERCISES });
    expect(sessions[0].blocks.map(({ exerciseId }) => exerciseId)).toEqual(ids);
  });

  it('still prevents duplicates from the file that the history came from', async () => {
    const original = await importCsv(buildHevyCsv([{}]));
    const { sessions } = await importCsv(exportCsv(original.sessions));
    expect((await importCsv(buildHevyCsv([{}]), { sessions })).sessions).toEqual([]);
  });
});

describe('generateWorkoutCsv', () => {
  function exportRows(sessions: Session[], weightUnit?: WeightUnit) {
    return Papa.parse(exportCsv(sessions, weightUnit), { header: true, skipEmptyLines: true }).data;
  }

  it.each(['=1+1', '+5 kg', '-5 kg', '@home', '=A1\nsecond line'])('keeps the note %j as text', (notes) => {
    expect(exportRows([buildLiftSession('back-squat', [{}], { notes })])).toMatchObject([
      { 'Workout Notes': `'${notes}` },
    ]);
  });

  it('writes weights in the given unit', () => {
    const rows = exportRows([buildLiftSession('back-squat', [{ kg: convertToKg(135, 'lb') }])], 'lb');
    expect(rows).toMatchObject([{ Weight: '135', 'Weight Unit': 'lb' }]);
  });

  it('omits pending sets', () => {
    expect(exportRows([buildLiftSession('back-squat', [{}, { loggedAt: null }])])).toHaveLength(1);
  });
});
