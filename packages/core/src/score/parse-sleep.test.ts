import { describe, expect, it } from 'vitest';
import { parseSleepHours } from './parse-sleep';

describe('parseSleepHours', () => {
  it.each([
    '7:30',
    '07:30',
    '7.5',
    '7,5',
    '7h30',
    '7H30',
    '7 h 30 min',
    '7hrs 30m',
    ' 7.5 hours ',
    '７：３０',
  ])('reads “%s” as 7.5', (text) => {
    expect(parseSleepHours(text)).toEqual({ value: 7.5 });
  });

  it.each([
    ['8', 8],
    ['8h', 8],
    ['8.00', 8],
    ['7.75', 7.75],
    ['0', 0],
  ])('reads “%s” as %d', (text, value) => {
    expect(parseSleepHours(text)).toEqual({ value });
  });

  it('names both readings of 7.30', () => {
    expect(parseSleepHours('7.30').error).toBe('“7.30” can be read two ways. Type 7:30 or 7:18.');
  });

  it.each(['', 'well', '-7', '7:60', '7:5', '1 5', '7.5.1', '1e1'])('gives an example for “%s”', (text) => {
    expect(parseSleepHours(text).error).toBe('Enter how long you slept, such as 7:30 or 7.5.');
  });

  it.each(['24:01', '730'])('names the limit for “%s”', (text) => {
    expect(parseSleepHours(text).error).toContain('at most 24 hours');
  });
});
