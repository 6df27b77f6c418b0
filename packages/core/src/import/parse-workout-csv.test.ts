import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildHevyCsv, buildStrongCsv, generateHevyCsv } from '../../test/csv-builders';
import { parseCsv } from '../../test/import-builders';
import { MAX_IMPORT_BYTES, parseWorkoutCsv } from '.';

const CSV = buildStrongCsv([{ Weight: 82.5 }, { Weight: 85 }]);

function changeDelimiter(text: string, delimiter: string) {
  return Papa.unparse(Papa.parse(text).data, { delimiter });
}

async function parseStarts(dates: string[]) {
  const { workouts } = await parseCsv(buildStrongCsv(dates.map((date) => ({ Date: date }))));
  return workouts.map(({ start }) => new Date(start.wallClockMs).toISOString().slice(0, 16));
}

describe('a file saved again by a spreadsheet', () => {
  it.each([
    ['a byte order mark', `\uFEFF${CSV}`],
    ['tabs', changeDelimiter(CSV, '\t')],
    ['semicolons and decimal commas', changeDelimiter(CSV, ';').replace('82.5', '82,5')],
    ['a workout name in two spellings', CSV.replace('Push', 'PUSH')],
    ['full-width digits', CSV.replace('82.5', '８２．５')],
    ['a unit in a cell', CSV.replace('82.5', '181.88 lbs')],
    ['upper case', CSV.toUpperCase()],
    ['empty rows', CSV.replaceAll('\n', '\n,,,,\n\n')],
    ['a title above the header', `sep=,\nMy workouts,,\n\n${CSV}`],
    ['trailing empty columns', `${CSV}\n`.replaceAll('\n', ',,\n')],
    ['trailing empty cells removed', CSV.replace(/,+$/gm, '')],
  ])('reads %s', async (_, text) => {
    expect(await parseCsv(text)).toMatchObject({
      workouts: [{ durationSec: 3600, sets: [{ kg: 82.5, reps: 5 }, { kg: 85 }] }],
      skippedRows: [],
    });
  });

  it.each([
    ['5,250', '82.5', 5_250],
    ['5,250', '82,5', 5.25],
    ['5.250', '82,5', 5_250],
    ['5.250', '80', 5.25],
    ['5 250,5', '80', 5_250.5],
    ['5,250.125', '80', 5_250.125],
  ])('reads "%s" beside "%s" as %d', async (Seconds, Weight, durationSec) => {
    const { workouts } = await parseCsv(buildStrongCsv([{ Seconds, Weight }]));
    expect(workouts[0].sets).toMatchObject([{ durationSec }]);
  });
});

describe('dates', () => {
  it.each([
    '2025-03-17T18:05:00',
    '2025/3/17 18:05',
    '17/03/2025 18:05',
    '3/17/25 6:05 PM',
    '17.03.2025 18:05:00',
    '17-Mar-25 18:05',
    'Mar 17, 2025, 6:05\u202fPM',
    'Monday, March 17, 2025 at 6:05 pm',
    '17. März 2025, 18:05',
    '17 de março de 2025 18:05',
    '2025年3月17日 18:05',
    '45733.7534722',
  ])('reads %s', async (date) => {
    expect(await parseStarts([date])).toEqual(['2025-03-17T18:05']);
  });

  it.each([
    'Jan Fev Mar Abr Mai Jun Jul Ago Set Out Nov Dez',
    'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    'Jan. Feb. März Apr. Mai Juni Juli Aug. Sept. Okt. Nov. Dez.',
    'ene feb mar abr may jun jul ago sep oct nov dic',
    'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  ])('reads the months %s', async (names) => {
    const starts = await parseStarts(
      names.split(' ').map((name, index) => `${index + 1} ${name} 2025, 18:00`),
    );
    expect(starts).toEqual(
      Array.from({ length: 12 }, (_, month) =>
        new Date(Date.UTC(2025, month, month + 1, 18)).toISOString().slice(0, 16),
      ),
    );
  });

  it('reads 12 AM as midnight', async () => {
    expect(await parseStarts(['Apr 12, 2026, 12:29 AM'])).toEqual(['2026-04-12T00:29']);
  });

  it('takes the order of day and month from the other dates', async () => {
    expect(await parseStarts(['01/02/2025 18:00', '13/02/2025 18:00'])).toEqual([
      '2025-02-01T18:00',
      '2025-02-13T18:00',
    ]);
  });

  it('refuses a file in which no date settles the order', async () => {
    await expect(parseStarts(['01/02/2025 18:00'])).rejects.toThrow(
      '“01/02/2025” could have the day or the month first',
    );
  });
});

describe('skipped rows', () => {
  it.each([
    [{ Reps: 877777 }, '877,777 reps is over the limit of 500'],
    [{ Reps: 5.5 }, '5.5 isn’t a whole number'],
    [{ Reps: 0 }, 'no reps, time or distance'],
    [{ Weight: 601 }, 'limit of 600 kg'],
    [{ Weight: 1001, 'Exercise Name': 'Leg Press' }, 'limit of 1,000 kg'],
    [{ Weight: -20 }, '“-20” is negative'],
    [{ Weight: 'heavy' }, '“heavy” isn’t a number'],
    [{ Weight: '1,250' }, 'could mean 1250 or 1.25'],
    [{ Seconds: 200_000 }, 'limit of 48 hours'],
    [{ Seconds: '1:30' }, 'like 0:01:30'],
    [{ RPE: 85 }, 'RPE 85 is above 10'],
    [{ Date: '2025-02-30 18:00:00' }, '“2025-02-30 18:00:00” can’t be read'],
    [{ Date: '' }, 'date is missing'],
    [{ 'Exercise Name': ' ' }, 'exercise name is missing'],
    [{ 'Exercise Name': 'x'.repeat(201) }, 'longer than 200 characters'],
  ])('skips a row with the reason %$', async (row, reason) => {
    expect(await parseCsv(buildStrongCsv([{}, row]))).toMatchObject({
      workouts: [{ sets: [{ line: 2 }] }],
      skippedRows: [{ line: 3, reason: expect.stringContaining(reason) }],
    });
  });

  it('counts the lines of a title and of multi-line notes, across chunks', async () => {
    const rows = Array.from({ length: 900 }, () => ({ exercise_notes: `Seat 4\n${'x'.repeat(1000)}` }));
    const { skippedRows } = await parseCsv(`Title\n${buildHevyCsv([...rows, { reps: 501 }])}`);
    expect(skippedRows).toMatchObject([{ line: 1803 }]);
  });

  it.each([2, 5000])('skips only the row with a stray quotation mark, of %d rows', async (setCount) => {
    const rows = Array.from(
      { length: setCount },
      (_, index) => `${2000 + (index % 20)}-03-01,Curl,Biceps,20,21`,
    );
    const text = ['Date,Exercise,Category,Weight (kgs),Reps', ...rows].join('\n');
    const { workouts, skippedRows } = await parseCsv(text.replace('Curl', '"21s" Curl'));

    expect(skippedRows).toEqual([{ line: 2, reason: 'A stray quotation mark makes this row unreadable.' }]);
    expect(workouts.flatMap(({ sets }) => sets)).toHaveLength(setCount - 1);
  });

  it('skips a last row that was cut off', async () => {
    const { skippedRows } = await parseCsv(buildStrongCsv([{}, { Reps: 12 }]).replace(/2,0,0,,,$/, ''));
    expect(skippedRows).toEqual([{ line: 3, reason: 'The file ends in the middle of this row.' }]);
  });

  it('skips the sets of a workout after the first 1,000', async () => {
    const { skippedRows } = await parseCsv(buildStrongCsv(Array(1001).fill({})));
    expect(skippedRows).toEqual([{ line: 1002, reason: 'A workout holds at most 1,000 sets.' }]);
  });
});

describe('other files', () => {
  it.each([
    ['is empty', ' \n'],
    ['spreadsheet or a ZIP archive', 'PK\u0003\u0004\0'],
    ['JSON file', '{"workouts": []}'],
    ['column headings aren’t those of a workout export', 'Date,Category,Amount\n2025-02-03,Food,12'],
    ['line 1 have no reps column', CSV.replace('Reps', 'Count')],
    ['isn’t saved as UTF-8', Buffer.from(CSV, 'utf16le').toString()],
    ['isn’t saved as UTF-8', Buffer.from(CSV.replace('Push', 'Drücken'), 'latin1').toString()],
  ])('explains: %s', async (message, text) => {
    await expect(parseCsv(text)).rejects.toThrow(message);
  });

  it('refuses text over the size limit', async () => {
    await expect(parseCsv(CSV.padEnd(MAX_IMPORT_BYTES + 1))).rejects.toThrow('25 MB limit');
  });
});

describe('onProgress', () => {
  const units = { weightUnit: 'kg', distanceUnit: 'km' } as const;

  it('receives increasing fractions', async () => {
    const fractions: number[] = [];
    await parseWorkoutCsv(generateHevyCsv(6000), {
      ...units,
      onProgress: (fraction) => void fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it('cancels parsing when it rejects', async () => {
    const onProgress = () => Promise.reject(new Error('Cancelled'));
    await expect(parseWorkoutCsv(CSV, { ...units, onProgress })).rejects.toThrow('Cancelled');
  });
});

it('returns no workouts for a header without rows', async () => {
  expect(await parseCsv(CSV.split('\n')[0])).toMatchObject({ workouts: [], skippedRows: [] });
});
