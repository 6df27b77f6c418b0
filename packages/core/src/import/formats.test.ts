import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { buildHevyCsv, buildStrongCsv } from '../../test/csv-builders';
import { importCsv, parseCsv } from '../../test/import-builders';
import { convertToKg } from '../units';

const FIXTURE_DIRECTORY = new URL('../../test/csv/', import.meta.url);
const FITNOTES_HEADER = 'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';

function readFixture(name: string) {
  return readFileSync(new URL(name, FIXTURE_DIRECTORY), 'utf8');
}

async function parseSets(...parameters: Parameters<typeof parseCsv>) {
  return (await parseCsv(...parameters)).workouts.flatMap((workout) => workout.sets);
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (name) => {
  it('imports as the two sessions that every fixture holds', async () => {
    const { plan, sessions } = await importCsv(readFixture(name));

    expect(plan).toMatchObject({ format: name.split(/[-.]/)[0], skippedRows: [] });
    expect(sessions).toMatchObject([
      {
        localDate: '2025-02-03',
        blocks: [
          {
            exerciseId: 'bench-press',
            sets: [
              { kg: 60, reps: 10 },
              { kg: 82.5, reps: 5 },
            ],
          },
          { exerciseId: 'plank', sets: [{ durationSec: 75 }] },
        ],
      },
      {
        localDate: '2025-05-17',
        cardio: [{ sport: 'run', distanceM: expect.closeTo(5050, -1), durationSec: 1650 }],
      },
    ]);
  });
});

describe('units', () => {
  const imperialUnits = { weightUnit: 'lb', distanceUnit: 'mi' } as const;

  it('applies the options to a file that names no units', async () => {
    const sets = await parseSets(buildStrongCsv([{ Weight: 225, Distance: 2 }]), imperialUnits);
    expect(sets).toMatchObject([{ kg: convertToKg(225, 'lb'), distanceM: 3218.688 }]);
  });

  it.each([
    'strong-ios-2017.csv',
    'strong-android-2020.csv',
    'strong-android.csv',
    'hevy.csv',
    'fitbod.csv',
    'fitnotes.csv',
  ])('ignores the options for %s', async (name) => {
    const text = readFixture(name);
    expect(await parseCsv(text, imperialUnits)).toEqual({ ...(await parseCsv(text)), unitlessSamples: {} });
  });

  it('reports only the units that a value needs', async () => {
    const { unitlessSamples } = await parseCsv(buildStrongCsv([{ Weight: 225 }]));
    expect(unitlessSamples).toEqual({ weight: { exerciseName: 'Bench Press (Barbell)', value: 225 } });
  });

  it.each([
    [44.09245243697551, 'lb', 20],
    [198.42, 'lb', 90],
    [61.23, 'kg', convertToKg(135, 'lb')],
    [27.215519999999998, 'kg', convertToKg(60, 'lb')],
    [22.7, 'kg', 22.7],
  ] as const)('reads %d %s as %d kg', async (Weight, weightUnit, kg) => {
    expect(await parseSets(buildStrongCsv([{ Weight }]), { weightUnit })).toMatchObject([{ kg }]);
  });
});

describe('Strong', () => {
  it('reads a comma-delimited export of one row', async () => {
    const { workouts } = await parseCsv(buildStrongCsv([{ Duration: '29m', Weight: '40.0', Reps: '20.0' }]));
    expect(workouts).toMatchObject([{ durationSec: 29 * 60, sets: [{ kg: 40, reps: 20 }] }]);
  });

  it.each([
    ['2h 38m', 9480],
    ['2h', 7200],
    ['55s', 55],
    ['1h 14min', 4440],
    ['1小时13分钟', 4380],
    ['4543', 4543],
    ['4,543', 4543],
    ['4543,00', 4543],
    ['', null],
  ])('reads the duration "%s"', async (Duration, durationSec) => {
    expect((await parseCsv(buildStrongCsv([{ Duration }]))).workouts).toMatchObject([{ durationSec }]);
  });

  it.each([
    ['W', 'warmup'],
    ['D', 'drop'],
    ['F', 'failure'],
    ['É', 'failure'],
    ['0', 'normal'],
    ['', 'normal'],
  ])('reads the set order "%s" as %s', async (order, type) => {
    expect(await parseSets(buildStrongCsv([{ 'Set Order': order }]))).toMatchObject([{ type }]);
  });

  it.each(['Rest Timer', 'Ruhezeit', 'Minuteur de repos'])(
    'reads a "%s" row as the rest of its set',
    async (order) => {
      const parsed = await parseCsv(
        buildStrongCsv([{}, { 'Set Order': order, Weight: 0, Reps: 0, Seconds: 90 }]),
      );
      expect(parsed).toMatchObject({ workouts: [{ sets: [{ restSec: 90 }] }], skippedRows: [] });
    },
  );

  it('restores the line breaks of a note', async () => {
    expect(await parseSets(buildStrongCsv([{ Notes: 'Wide\\nSlow' }]))).toMatchObject([
      { notes: 'Wide\nSlow' },
    ]);
  });

  it('keeps identical rows as separate sets', async () => {
    expect(await parseSets(buildStrongCsv([{}, {}, {}]))).toHaveLength(3);
  });

  it('joins the rows of a workout that are not adjacent', async () => {
    const { workouts } = await parseCsv(buildStrongCsv([{}, { Date: '2026-10-01 18:00:00' }, {}]));
    expect(workouts.map(({ sets }) => sets.length)).toEqual([1, 2]);
  });
});

describe('Hevy', () => {
  it('reads every row of a file with mixed line endings', async () => {
    const [header, first, second, third] = buildHevyCsv([{}, {}, {}]).split('\n');
    expect(await parseSets(`${header}\r\n${first}\n${second}\r\n${third}\n`)).toHaveLength(3);
  });

  it('reads French months', async () => {
    const starts = ['3 févr. 2025, 18:00', '3 juin 2025, 18:00', '3 juil. 2025, 18:00'];
    const { plan, sessions } = await importCsv(buildHevyCsv(starts.map((start_time) => ({ start_time }))));

    expect(sessions.map(({ localDate }) => localDate)).toEqual(['2025-02-03', '2025-06-03', '2025-07-03']);
    expect(plan.skippedRows).toEqual([]);
  });

  it('reads the set types', async () => {
    const sets = await parseSets(
      buildHevyCsv(['warmup', 'dropset', 'failure'].map((set_type) => ({ set_type }))),
    );
    expect(sets.map(({ type }) => type)).toEqual(['warmup', 'drop', 'failure']);
  });
});

describe('Fitbod', () => {
  it.each(['true', 'TRUE', 'WAHR'])('reads %s as a warm-up', async (value) => {
    const [first, second] = await parseSets(readFixture('fitbod.csv').replace('true', value));
    expect([first.type, second.type]).toEqual(['warmup', 'normal']);
  });
});

describe('FitNotes', () => {
  it('joins a name that its unquoted commas split', async () => {
    const sets = await parseSets(
      `${FITNOTES_HEADER}\n2025-02-03,Press (Seated, Wide, Dumbbells),Shoulders,20.0,kgs,8,,,`,
    );
    expect(sets).toMatchObject([{ exerciseName: 'Press (Seated, Wide, Dumbbells)', kg: 20, reps: 8 }]);
  });

  it.each(['kg', 'm'])('applies the distance option to half an hour over 3.5 %s', async (unitName) => {
    const sets = await parseSets(
      `${FITNOTES_HEADER}\n2025-02-03,Elliptical,Cardio,,,,3.5,${unitName},0:30:00`,
    );
    expect(sets).toMatchObject([{ distanceM: 3500 }]);
  });
});
