import { describe, expect, it } from 'vitest';
import { convertToKg, formatInteger, formatWeight, getDisplayWeight, parseDecimal } from '.';

describe('parseDecimal', () => {
  it.each(['82.5', '82,5', ' 82.50 ', '８２．５'])('reads "%s" as 82.5', (text) => {
    expect(parseDecimal(text)).toEqual({ value: 82.5 });
  });

  it.each(['', '-5', '1e3', '8.2.5', '82 5'])('refuses "%s"', (text) => {
    expect(parseDecimal(text).value).toBeUndefined();
  });

  it('names both readings of an ambiguous separator', () => {
    expect(parseDecimal('1,250').error).toContain('1250 or 1.25');
  });
});

describe('pound values', () => {
  it('round-trip for every quarter pound up to 1,500 lb', () => {
    const pounds = Array.from({ length: 6000 }, (_, index) => (index + 1) / 4);
    expect(pounds.map((weight) => getDisplayWeight(convertToKg(weight, 'lb'), 'lb'))).toEqual(pounds);
  });

  it('show at most two decimals in kg', () => {
    expect(formatWeight(convertToKg(225, 'lb'), 'kg')).toBe('102.06');
  });

  it('are stored in kg', () => {
    expect(convertToKg(115, 'lb')).toBeCloseTo(52.163, 3);
  });
});

describe('formatInteger', () => {
  it('groups thousands', () => {
    expect(formatInteger(1_234_567.4)).toBe('1,234,567');
  });
});
