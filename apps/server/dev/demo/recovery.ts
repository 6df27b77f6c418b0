import { createReadinessEntry, type ReadinessEntry } from '@tracker/core';
import { createRandom, type DemoDay } from './demo-day';

/** Returns a ring's nightly readings. Strain shortens sleep, raises resting heart rate and lowers HRV together. */
export function generateReadinessEntries(days: readonly DemoDay[]): ReadinessEntry[] {
  const { drawNormal } = createRandom(4);
  let strain = 0;
  return days.map(({ date, progress }) => {
    strain = 0.45 * strain + drawNormal(0, 1);
    const sleepHours = drawNormal(6.6 + 0.4 * progress - 0.5 * strain, 0.8 - 0.3 * progress);
    return createReadinessEntry({
      date,
      source: 'oura',
      sleepHours: Math.round(60 * sleepHours) / 60,
      restingHr: Math.round(drawNormal(57 - 3 * progress + 2.5 * strain, 1)),
      hrvRmssdMs: Math.round(drawNormal(58 + 7 * progress - 7 * strain, 4)),
    });
  });
}
