import { describe, expect, it } from 'vitest';
import { buildSession } from '../../test/builders';
import { getSessionDurationSec, summarizeSession } from '../sessions';
import { countDaysBetween, formatDuration, formatMinutes, getWeekStart, parseDuration } from '.';

describe('a session across the start of daylight saving time in Berlin', () => {
  const session = buildSession({
    startedAt: Date.parse('2026-03-29T01:30+01:00'),
    endedAt: Date.parse('2026-03-29T03:30+02:00'),
    utcOffsetMin: 60,
  });

  it('lasts 60 minutes', () => {
    expect(getSessionDurationSec(summarizeSession(session))).toBe(3600);
  });

  it('is one day before a session on the next date', () => {
    const nextSession = buildSession({ startedAt: Date.parse('2026-03-30T01:30+02:00'), utcOffsetMin: 120 });
    expect(countDaysBetween(session.localDate, nextSession.localDate)).toBe(1);
  });
});

describe('getWeekStart', () => {
  it('returns the previous Monday for a Sunday', () => {
    expect(getWeekStart('2026-10-25')).toBe('2026-10-19');
  });
});

describe('formatMinutes', () => {
  it.each([
    [0, '0 min'],
    [20, '<1 min'],
    [60, '1 min'],
    [8280, '2 h 18 min'],
  ])('formats %i s as %s', (durationSec, expected) => {
    expect(formatMinutes(durationSec)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [75, '1:15'],
    [3725, '1:02:05'],
    [59.6, '1:00'],
  ])('formats %d s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});

describe('parseDuration', () => {
  it.each([
    ['1:15', 75],
    [' 1:02:05 ', 3725],
    ['30', 1800],
  ])('reads "%s" as %i s', (text, value) => {
    expect(parseDuration(text, 'minutes')).toEqual({ value });
  });

  it.each(['1.30', '1:75', ''])('refuses "%s"', (text) => {
    expect(parseDuration(text, 'minutes').value).toBeUndefined();
  });
});
