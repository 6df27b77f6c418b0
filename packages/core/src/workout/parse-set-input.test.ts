import { describe, expect, it } from 'vitest';
import { parseSetDistance, parseWholeCount } from './parse-set-input';

describe('parseWholeCount', () => {
  it.each([
    ['1.5', 'Enter a whole number of minutes.'],
    ['601', 'The most you can log is 600 minutes.'],
  ])('refuses %s', (text, error) => {
    expect(parseWholeCount(text, 'minutes', 600)).toEqual({ error });
  });
});

describe('parseSetDistance', () => {
  it.each([
    ['1,500', 1500],
    ['10,000', 10_000],
    ['10.000', 10_000],
  ])('reads %s as %i m', (text, value) => {
    expect(parseSetDistance(text)).toEqual({ value });
  });

  it('accepts a decimal comma', () => {
    expect(parseSetDistance('12,5')).toEqual({ value: 12.5 });
  });
});
