import type { BillingPlan } from './subscription';

const MONTHS_PER_YEAR = 12;

export interface StorePrice {
  /** Formatted by the store for the user's storefront. */
  text: string;
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type StorePrices = Record<BillingPlan, StorePrice>;

/** Rounds down, so that the saving is never overstated. Returns 0 when the yearly plan saves nothing. */
export function getYearlySavingPercent({ yearly, monthly }: StorePrices): number {
  return Math.max(0, Math.floor(100 - (100 * yearly.amount) / (monthly.amount * MONTHS_PER_YEAR)));
}

export function formatPricePerMonth({ amount, currency }: StorePrice, locale?: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount / MONTHS_PER_YEAR);
}
