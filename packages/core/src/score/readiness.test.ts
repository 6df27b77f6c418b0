import { describe, expect, it } from 'vitest';
import { TODAY } from '../../test/builders';
import { buildReadinessEntries } from '../../test/score-builders';
import { computeReadiness } from './readiness';
import { createReadinessEntry, type ReadinessEntry } from './readiness-document';

const USUAL_DAY = { restingHr: 55, hrvRmssdMs: 50 };

function repeatDay(dayCount: number, fields: Partial<ReadinessEntry> = USUAL_DAY) {
  return Array.from({ length: dayCount }, () => fields);
}

function computeToday(...daysBySource: Partial<ReadinessEntry>[][]) {
  return computeReadiness(daysBySource.flatMap(buildReadinessEntries), TODAY);
}

describe('computeReadiness', () => {
  it('returns 100 for 8 h at both baselines', () => {
    expect(computeToday([...repeatDay(7), { ...USUAL_DAY, sleepHours: 8 }]).score).toBe(100);
  });

  it('returns 75 for 6 h alone', () => {
    expect(computeToday([{ sleepHours: 6 }]).score).toBe(75);
  });

  it('returns 35 for 4 h, 8 bpm above the baseline and an HRV ratio of 0.72', () => {
    expect(computeToday([...repeatDay(7), { sleepHours: 4, restingHr: 63, hrvRmssdMs: 36 }]).score).toBe(35);
  });

  it('gives no extra credit beyond the goal or a baseline', () => {
    expect(computeToday([...repeatDay(7), { sleepHours: 11, restingHr: 45, hrvRmssdMs: 90 }]).score).toBe(
      100,
    );
  });

  it('does not carry a score forward', () => {
    expect(computeToday([{ sleepHours: 8 }, {}]).score).toBeNull();
  });

  it('returns 0 for a night of 0 h', () => {
    expect(computeToday([{ sleepHours: 0 }]).score).toBe(0);
  });

  it('leaves out an input with 6 earlier values', () => {
    expect(computeToday([...repeatDay(6), { sleepHours: 8, restingHr: 90 }]).score).toBe(100);
  });

  it('takes the baseline from the 28 days before today', () => {
    const days = [
      ...repeatDay(40, { restingHr: 60 }),
      ...repeatDay(14, { restingHr: 50 }),
      { restingHr: 50 },
    ];
    expect(computeToday(days).restingHr?.baseline).toBe(55);
  });

  it('does not compare SDNN with an RMSSD baseline', () => {
    expect(computeToday([...repeatDay(7), { hrvSdnnMs: 20 }]).score).toBeNull();
  });

  it('does not compare a source with the baseline of another', () => {
    expect(computeToday([...repeatDay(7), { source: 'appleHealth', restingHr: 65 }]).score).toBeNull();
  });

  it('uses the health store until a new ring has a baseline', () => {
    const watchDays = repeatDay(8, { source: 'appleHealth', restingHr: 60 });
    expect(computeToday([USUAL_DAY], watchDays).restingHr?.source).toBe('appleHealth');
  });

  it.each([
    ['manual', 'oura'],
    ['oura', 'appleHealth'],
    ['healthConnect', 'intervals'],
  ] as const)('prefers sleep from %s to sleep from %s', (preferredSource, otherSource) => {
    const { sleep } = computeToday(
      [{ source: otherSource, sleepHours: 8 }],
      [{ source: preferredSource, sleepHours: 6 }],
    );
    expect(sleep?.value).toBe(6);
  });

  it('uses the ring once typed sleep is removed', () => {
    expect(computeToday([{ source: 'manual', sleepHours: null }], [{ sleepHours: 6 }]).score).toBe(75);
  });
});

describe('createReadinessEntry', () => {
  it('drops an out-of-range metric and keeps the others', () => {
    const entry = createReadinessEntry({ date: TODAY, source: 'oura', sleepHours: 7, hrvRmssdMs: 0 });
    expect(entry).toMatchObject({ sleepHours: 7, hrvRmssdMs: null });
  });
});
