import { describe, expect, it } from 'vitest';
import { buildSession, NOW } from '../../test/builders';
import { buildEnduranceSession } from '../../test/score-builders';
import { summarizeSession, type Session } from '../sessions';
import { MINUTE_MS } from '../time';
import { getActiveMinutes } from './active-minutes';

function buildInterval(startMinute: number, endMinute: number) {
  return { startedAt: NOW + startMinute * MINUTE_MS, endedAt: NOW + endMinute * MINUTE_MS };
}

function countMinutes(...sessions: Session[]) {
  return getActiveMinutes(sessions.map(summarizeSession));
}

describe('getActiveMinutes', () => {
  it('adds separate sessions', () => {
    expect(countMinutes(buildSession(buildInterval(0, 60)), buildSession(buildInterval(90, 120)))).toBe(90);
  });

  it('counts an overlap once', () => {
    expect(countMinutes(buildSession(buildInterval(0, 60)), buildSession(buildInterval(30, 70)))).toBe(70);
  });

  it('excludes pauses', () => {
    expect(countMinutes(buildEnduranceSession({ durationSec: 2700 }, buildInterval(0, 60)))).toBe(45);
  });

  it('counts two copies of a paused run once', () => {
    const buildRun = () => buildEnduranceSession({ durationSec: 2700 }, buildInterval(0, 60));
    expect(countMinutes(buildRun(), buildRun())).toBe(45);
  });

  it('caps a strength session at 120 minutes', () => {
    expect(countMinutes(buildSession(buildInterval(0, 780)))).toBe(120);
  });

  it('does not cap a cardio session', () => {
    expect(countMinutes(buildEnduranceSession({ durationSec: 10_800 }))).toBe(180);
  });

  it('returns 0 for a cardio session of 0 seconds', () => {
    expect(countMinutes(buildEnduranceSession({ durationSec: 0 }))).toBe(0);
  });
});
