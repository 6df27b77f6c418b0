import type { BillingPlan, BillingStore } from '@tracker/core';

export const PLAN_LABELS: Record<BillingPlan, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

/** For use inside a sentence. */
export const STORE_NAMES: Record<BillingStore, string> = {
  appStore: 'the App Store',
  googlePlay: 'Google Play',
};

export function formatDaysLeft(dayCount: number): string {
  return dayCount === 1 ? '1 day left' : `${dayCount} days left`;
}
