import { describe, expect, it } from 'vitest';
import { buildSession } from '../../test/builders';
import { summarizeSession } from '../sessions';
import { listPlannedDates } from './planned-days';

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [
  '2026-10-19',
  '2026-10-20',
  '2026-10-21',
  '2026-10-22',
  '2026-10-23',
  '2026-10-24',
  '2026-10-25',
] as const;

function buildLifts(...dates: string[]) {
  return dates.map((localDate) => summarizeSession(buildSession({ localDate })));
}

describe('listPlannedDates', () => {
  it('leaves a rest day between full-body sessions', () => {
    expect(listPlannedDates([], MON, 3)).toEqual([MON, WED, FRI]);
  });

  it('leaves a rest day after each pair of split sessions', () => {
    expect(listPlannedDates([], MON, 4)).toEqual([MON, TUE, THU, FRI]);
  });

  it('leaves a rest day after a full-body session on the previous Sunday', () => {
    expect(listPlannedDates(buildLifts('2026-10-18'), MON, 3)).toEqual([TUE, THU, SAT]);
  });

  it('plans only the days that remain', () => {
    expect(listPlannedDates(buildLifts(MON, THU), THU, 3)).toEqual([SAT]);
  });

  it('drops a rest day of a split when the week is running out', () => {
    expect(listPlannedDates([], FRI, 4)).toEqual([FRI, SAT, SUN]);
  });

  it('never plans full-body sessions on consecutive days', () => {
    expect(listPlannedDates([], FRI, 3)).toEqual([FRI, SUN]);
  });

  it('counts two sessions on one date as one day', () => {
    expect(listPlannedDates(buildLifts(MON, MON), THU, 2)).toEqual([THU]);
  });

  it('does not count cardio', () => {
    const run = summarizeSession(buildSession({ localDate: MON, kind: 'cardio' }));
    expect(listPlannedDates([run], TUE, 2)).toEqual([TUE, THU]);
  });
});
