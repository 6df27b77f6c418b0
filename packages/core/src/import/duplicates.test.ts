import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildSession, NOW } from '../../test/builders';
import { buildHevyCsv, buildStrongCsv, type HevyRow } from '../../test/csv-builders';
import { importCsv } from '../../test/import-builders';
import { createCardioEntry } from '../cardio';
import { listPastImports } from '.';

/** Returns the row of a workout on `day` of March 2026. `hour` can be fractional or outside the day. */
function buildRow(day: number, hour: number, fields: HevyRow = {}): HevyRow {
  const start = new Date(Date.UTC(2026, 2, day, 0, hour * 60)).toISOString().slice(0, 16);
  return { title: `Day ${day}`, start_time: start, ...fields };
}

async function listNewTitles(firstRows: HevyRow[], laterRows: HevyRow[]) {
  const { sessions } = await importCsv(buildHevyCsv(firstRows));
  return (await importCsv(buildHevyCsv(laterRows), { sessions })).sessions.map(({ title }) => title);
}

describe('a second import', () => {
  it('adds nothing from the same file', async () => {
    expect(await listNewTitles([buildRow(1, 18)], [buildRow(1, 18)])).toEqual([]);
  });

  it.each([0, 3, -3, 5.5, 14])(
    'adds only the new one of identical daily workouts, shifted by %d hours',
    async (shift) => {
      const firstRows = [2, 3, 4].map((day) => buildRow(day, 18));
      const laterRows = [2, 3, 4, 5].map((day) => buildRow(day, 18 + shift));
      expect(await listNewTitles(firstRows, laterRows)).toEqual(['Day 5']);
    },
  );

  it('accepts a shift that changes with daylight saving time', async () => {
    expect(
      await listNewTitles([buildRow(1, 18), buildRow(30, 18)], [buildRow(1, 21), buildRow(30, 22)]),
    ).toEqual([]);
  });

  it('recognizes a workout that was both edited and shifted', async () => {
    const laterRows = [buildRow(1, 21), buildRow(5, 21, { reps: 8 })];
    expect(await listNewTitles([buildRow(1, 18), buildRow(5, 18)], laterRows)).toEqual([]);
  });

  it('adds an identical second workout of the same day', async () => {
    const laterRows = [buildRow(1, 8), buildRow(1, 18, { title: 'Evening' })];
    expect(await listNewTitles([buildRow(1, 8)], laterRows)).toEqual(['Evening']);
  });

  it('recognizes a start that lost its seconds', async () => {
    const { sessions } = await importCsv(buildStrongCsv([{ Date: '2026-03-17 18:05:41' }]));
    const { plan } = await importCsv(buildStrongCsv([{ Date: '3/17/26 18:05' }]), { sessions });
    expect(plan).toMatchObject({ drafts: [], duplicateCount: 1 });
  });

  it('recognizes a Strong workout that the user had moved to Hevy', async () => {
    const { sessions } = await importCsv(buildStrongCsv([{}]));
    expect((await importCsv(buildHevyCsv([{}]), { sessions })).sessions).toEqual([]);
  });

  it('skips a workout that the user deleted', async () => {
    const { sessions } = await importCsv(buildHevyCsv([{}]));
    expect(
      (await importCsv(buildHevyCsv([{}]), { deletedSourceIds: sessions[0].sourceIds })).sessions,
    ).toEqual([]);
  });
});

describe('a FitNotes day that has grown since the last export', () => {
  const morningCsv = 'Date,Exercise,Category,Weight (kgs),Reps\n2026-03-01,Deadlift,Back,140,5';
  const eveningCsv = `${morningCsv}\n2026-03-01,Barbell Squat,Legs,100,5`;

  it('adds only the later sets', async () => {
    const { sessions } = await importCsv(eveningCsv, { sessions: (await importCsv(morningCsv)).sessions });
    expect(sessions).toMatchObject([{ blocks: [{ exerciseId: 'back-squat' }] }]);
  });

  it('adds a second run of the same duration', async () => {
    const run = '\n2026-03-01,Running,Cardio,,,5,km,0:30:00';
    const text = `Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time${run}`;
    const { sessions } = await importCsv(text);
    expect((await importCsv(text + run, { sessions })).sessions).toHaveLength(1);
  });

  it('adds them only once', async () => {
    const { sessions } = await importCsv(morningCsv);
    sessions.push(...(await importCsv(eveningCsv, { sessions })).sessions);
    expect((await importCsv(eveningCsv, { sessions })).sessions).toEqual([]);
  });
});

it.each([
  ['run', 0],
  ['ride', 1],
] as const)('beside a recorded %s at the same time, a run adds %d sessions', async (sport, sessionCount) => {
  const entry = createCardioEntry({
    id: randomUUID(),
    sport,
    indoor: false,
    distanceM: 10_000,
    durationSec: 3600,
  });
  const recorded = buildSession({ kind: 'cardio', startedAt: Date.UTC(2026, 9, 13, 18, 2), cardio: [entry] });
  const text = buildStrongCsv([{ 'Exercise Name': 'Running', Weight: 0, Reps: 0, Seconds: 3600 }]);

  expect((await importCsv(text, { sessions: [recorded] })).sessions).toHaveLength(sessionCount);
});

describe('the ids of an import', () => {
  const text = buildHevyCsv([{ exercise_title: 'Frog Hop' }]);

  async function listIds(options: Parameters<typeof importCsv>[1] = {}) {
    const { sessions, customExercises } = await importCsv(text, options);
    return [sessions[0].id, customExercises[0].id];
  }

  it('are the same at another time and in another time zone', async () => {
    expect(await listIds({ now: NOW + 1, getUtcOffsetMin: () => 120 })).toEqual(await listIds());
  });

  it('skip those of tombstones', async () => {
    const usedIds = await listIds();
    expect(new Set([...usedIds, ...(await listIds({ usedIds }))]).size).toBe(4);
  });

  it('differ for two workouts with one start', async () => {
    const { sessions } = await importCsv(buildHevyCsv([{ title: 'Push' }, { title: 'Pull' }]));
    expect(sessions[0].id).not.toBe(sessions[1].id);
  });
});

describe('listPastImports', () => {
  it('groups sessions by import, newest first', async () => {
    const first = await importCsv(buildStrongCsv([{}]));
    const second = await importCsv(buildHevyCsv([buildRow(1, 18), buildRow(2, 18)]), { now: NOW + 1 });

    expect(listPastImports([buildSession(), ...first.sessions, ...second.sessions])).toEqual([
      { format: 'hevy', importedAt: NOW + 1, sessionIds: second.sessions.map(({ id }) => id) },
      { format: 'strong', importedAt: NOW, sessionIds: [first.sessions[0].id] },
    ]);
  });
});
