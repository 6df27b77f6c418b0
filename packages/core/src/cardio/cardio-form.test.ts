import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCardioEntry,
  describeCardioEntry,
  getCardioForm,
  joinQuantity,
  parseDurationInput,
  parseLength,
} from '..';

const RUN = createCardioEntry({
  id: randomUUID(),
  sport: 'run',
  indoor: false,
  distanceM: 5423.17,
  durationSec: 1678.4,
});

describe('parseLength', () => {
  it.each([
    ['5.5', 'km', 5500],
    [' 5,5 ', 'km', 5500],
    ['5.000', 'km', 5000],
    ['42,195', 'km', 42_195],
    ['1,500', 'm', 1500],
    ['10.000', 'm', 10_000],
    ['100', 'yd', 91.44],
  ] as const)('reads "%s" %s as %d m', (text, unit, expectedM) => {
    expect(parseLength(text, unit).value).toBeCloseTo(expectedM);
  });

  it.each(['-5', '5 km', '1e3', '5..2'])('refuses "%s"', (text) => {
    expect(parseLength(text, 'km').error).toBe('Enter a number of km, without the unit.');
  });
});

describe('parseDurationInput', () => {
  it('accepts more than 59 minutes', () => {
    expect(parseDurationInput({ hours: '', minutes: '90', seconds: '5' }).value).toBe(5405);
  });

  it('names the limit of 48 hours', () => {
    expect(parseDurationInput({ hours: '48', minutes: '', seconds: '1' }).error).toContain('48 hours');
  });
});

describe('getCardioForm', () => {
  it('keeps the exact values of fields that were not edited', () => {
    expect(getCardioForm(RUN, { avgHr: '150' }, 'lb').changes).toMatchObject({
      distanceM: 5423.17,
      durationSec: 1678.4,
    });
  });

  it('reads a distance in the unit of the profile', () => {
    expect(getCardioForm(RUN, { distance: '2' }, 'lb').changes?.distanceM).toBe(3218.688);
  });

  it('refuses a distance that is impossible in the time', () => {
    expect(getCardioForm(RUN, { distance: '54.2' }, 'kg').errors).toEqual({
      distance: 'That is too far to run in this time.',
    });
  });
});

describe('describeCardioEntry', () => {
  it.each([
    [{}, 'kg', '5.42 km', '27:58 · 5:09 /km'],
    [{}, 'lb', '3.37 mi', '27:58 · 8:18 /mi'],
    [{ sport: 'ride', distanceM: 30_000, durationSec: 3600 }, 'lb', '18.64 mi', '1:00:00 · 18.6 mph'],
    [{ sport: 'row', distanceM: 1000, durationSec: 250 }, 'lb', '1,000 m', '4:10 · 2:05 /500 m'],
    [
      { sport: 'swim', poolLengthM: 22.86, distanceM: 914.4, durationSec: 1100 },
      'kg',
      '1,000 yd',
      '18:20 · 1:50 /100 yd',
    ],
    [{ distanceM: 0 }, 'kg', '27:58', 'Time only'],
  ] as const)('formats %o for a %s profile', (fields, unit, expectedQuantity, expectedDetail) => {
    const { quantity, detail } = describeCardioEntry({ ...RUN, ...fields }, unit);
    expect([joinQuantity(quantity), detail]).toEqual([expectedQuantity, expectedDetail]);
  });
});
