import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildHistory, buildLiftSession, buildSession, TODAY } from '../../test/builders';
import { createCardioEntry } from '../cardio';
import { BUNDLED_CATALOG } from '../exercises';
import { summarizeSession } from '../sessions';
import {
  filterSessions,
  formatShareText,
  formatWeekRange,
  getMonthGrid,
  groupSessionsByWeek,
  shiftMonth,
} from '.';

const rowEntry = createCardioEntry({
  id: randomUUID(),
  sport: 'row',
  indoor: true,
  distanceM: 1000,
  durationSec: 250,
});

describe('getMonthGrid', () => {
  it('puts the first day under its weekday', () => {
    expect(getMonthGrid('2026-10')[0]?.indexOf('2026-10-01')).toBe(3);
  });

  it.each([
    ['2027-02', 4, 28],
    ['2028-02', 5, 29],
    ['2026-03', 6, 31],
  ])('gives %s %i weeks and %i days', (month, weekCount, dayCount) => {
    const grid = getMonthGrid(month);
    expect([grid.length, grid.flat().filter(Boolean).length]).toEqual([weekCount, dayCount]);
  });
});

describe('shiftMonth', () => {
  it('crosses the new year in both directions', () => {
    expect([shiftMonth('2026-12', 1), shiftMonth('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
  });
});

describe('formatWeekRange', () => {
  it.each([
    ['2026-10-19', 'This week'],
    ['2026-10-12', 'Last week'],
    ['2026-10-05', '5–11 Oct'],
    ['2026-09-28', '28 Sep – 4 Oct'],
    ['2025-10-06', '6–12 Oct 2025'],
  ])('formats the week of %s as %s', (weekStart, expected) => {
    expect(formatWeekRange(weekStart, TODAY)).toBe(expected);
  });
});

describe('groupSessionsByWeek', () => {
  it('starts a week on Monday', () => {
    const history = buildHistory(
      ['2026-10-12', '2026-10-18', '2026-10-19'].map((localDate) => buildSession({ localDate })),
    );
    const weeks = groupSessionsByWeek(history.sessions);
    expect(weeks.map(({ sessions }) => sessions.map(({ localDate }) => localDate))).toEqual([
      ['2026-10-19'],
      ['2026-10-18', '2026-10-12'],
    ]);
  });

  it('lists a week once when a later session has an earlier local date', () => {
    const history = buildHistory([
      buildSession({ startedAt: Date.parse('2026-10-19T06:00+13:00'), utcOffsetMin: 780 }),
      buildSession({ startedAt: Date.parse('2026-10-18T21:00-10:00'), utcOffsetMin: -600 }),
      buildSession({ localDate: '2026-10-20' }),
    ]);
    expect(
      groupSessionsByWeek(history.sessions).map(({ weekStart, sessions }) => [weekStart, sessions.length]),
    ).toEqual([
      ['2026-10-19', 2],
      ['2026-10-12', 1],
    ]);
  });
});

describe('filterSessions', () => {
  it.each([
    ['strength', 1],
    ['row', 1],
    ['run', 0],
  ] as const)('with %s finds %i of a workout that includes a row', (filter, expectedCount) => {
    const { sessions } = buildHistory([buildLiftSession('deadlift', [{}], { cardio: [rowEntry] })]);
    expect(filterSessions(sessions, filter)).toHaveLength(expectedCount);
  });
});

describe('formatShareText', () => {
  it('lists totals, sets and cardio, without the note', () => {
    const session = buildLiftSession(
      'deadlift',
      [
        { kg: 60, type: 'warmup' },
        { kg: 140, rpe: 8 },
      ],
      { notes: 'Private', cardio: [rowEntry] },
    );
    const text = formatShareText(summarizeSession(session), {
      getExercise: BUNDLED_CATALOG.getExercise,
      unit: 'kg',
      getExerciseUnit: () => 'kg',
      recordCount: 2,
    });
    expect(text.split('\n')).toEqual([
      'Strength · Tue 20 Oct 2026',
      '1 h · 1 set · 700 kg · 🏆 2 records',
      '',
      'Deadlift',
      '60 kg × 5 (warm-up)',
      '140 kg × 5 @ 8',
      '',
      'Indoor row',
      '1,000 m · 4:10 · 2:05 /500 m',
    ]);
  });
});
