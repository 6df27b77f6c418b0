import { describe, expect, it } from 'vitest';
import { formatPricePerMonth, getYearlySavingPercent } from './prices';

function buildPrice(amount: number, currency = 'USD') {
  return { text: String(amount), amount, currency };
}

describe('getYearlySavingPercent', () => {
  it.each([
    { yearly: 59.99, monthly: 9.99, expected: 49 },
    { yearly: 60, monthly: 10, expected: 50 },
    { yearly: 130, monthly: 10, expected: 0 },
  ])('returns $expected for $yearly a year and $monthly a month', ({ yearly, monthly, expected }) => {
    expect(getYearlySavingPercent({ yearly: buildPrice(yearly), monthly: buildPrice(monthly) })).toBe(
      expected,
    );
  });
});

describe('formatPricePerMonth', () => {
  it.each([
    { amount: 59.99, currency: 'USD', expected: '$5.00' },
    { amount: 8800, currency: 'JPY', expected: '¥733' },
  ])('uses the decimals of $currency', ({ amount, currency, expected }) => {
    expect(formatPricePerMonth(buildPrice(amount, currency), 'en-US')).toBe(expected);
  });
});
