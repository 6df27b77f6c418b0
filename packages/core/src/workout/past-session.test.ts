import { describe, expect, it } from 'vitest';
import { buildLiftSession, NOW, TODAY } from '../../test/builders';
import { BUNDLED_CATALOG } from '../exercises';
import { getAllSets } from '../sessions';
import { DAY_MS, HOUR_MS } from '../time';
import {
  completeEditedSession,
  getEditedSetsError,
  getPastSessionStart,
  parseSessionMinutes,
  rescheduleSession,
} from './past-session';

describe('getPastSessionStart', () => {
  it.each([undefined, 'tomorrow', '2026-02-30', '2026-10-23'])('returns 18:00 yesterday for %s', (date) => {
    expect(getPastSessionStart(date, NOW, 120)).toBe(Date.parse('2026-10-21T18:00+02:00'));
  });

  it('returns 18:00 on a past date', () => {
    expect(getPastSessionStart('2026-09-01', NOW, -420)).toBe(Date.parse('2026-09-01T18:00-07:00'));
  });

  it('returns one hour ago for today before 19:00', () => {
    expect(getPastSessionStart(TODAY, NOW, 0)).toBe(NOW - HOUR_MS);
  });
});

describe('rescheduleSession', () => {
  it('moves the end, the local date and the sets', () => {
    const session = buildLiftSession('back-squat', [{ loggedAt: NOW }], { startedAt: NOW });
    expect(rescheduleSession(session, NOW - DAY_MS, 0)).toMatchObject({
      localDate: '2026-10-21',
      endedAt: NOW - DAY_MS + HOUR_MS,
      blocks: [{ sets: [{ loggedAt: NOW - DAY_MS }] }],
    });
  });
});

describe('parseSessionMinutes', () => {
  it.each(['', '0', '1.5', '2881'])('refuses "%s"', (text) => {
    expect(parseSessionMinutes(text).error).toMatch(/minute/);
  });
});

describe('completeEditedSession', () => {
  it('logs an added set at the end of the session', () => {
    const draft = buildLiftSession('back-squat', [{ loggedAt: null }]);
    expect(getAllSets(completeEditedSession(draft, NOW))).toMatchObject([{ loggedAt: draft.endedAt }]);
  });

  it('keeps a logged attempt of 0 reps and drops a blank added set', () => {
    const draft = buildLiftSession('back-squat', [
      { kg: 120, reps: 0 },
      { kg: 0, reps: 0, loggedAt: null },
    ]);
    expect(getAllSets(completeEditedSession(draft, NOW))).toMatchObject([{ kg: 120 }]);
  });
});

describe('getEditedSetsError', () => {
  it('names the exercise of an added set that has only a weight', () => {
    const draft = buildLiftSession('back-squat', [{}, { kg: 100, reps: 0, loggedAt: null }]);
    expect(getEditedSetsError(draft, BUNDLED_CATALOG.getExercise)).toMatch(/Back squat has only a weight/);
  });

  it('refuses a session of blank sets', () => {
    const draft = buildLiftSession('back-squat', [{ kg: 0, reps: 0, loggedAt: null }]);
    expect(getEditedSetsError(draft, BUNDLED_CATALOG.getExercise)).toMatch(/at least one set/);
  });
});
