import { BASELINE_WINDOW_DAYS, computeReadiness, type Readiness } from '@tracker/core';
import { useMemo } from 'react';
import { useToday } from '../../platform/use-clock';
import { useReadinessEntries } from './use-readiness-entries';

export interface ReadinessValues {
  score: number | null;
  sleepHours: number | null;
  restingHr: number | null;
  hrvMs: number | null;
}

/** Today's readiness, with the source and baseline of each input. */
export function useReadinessDetails(): Readiness {
  const today = useToday();
  const entries = useReadinessEntries(today, BASELINE_WINDOW_DAYS + 1);
  return useMemo(() => computeReadiness(entries, today), [entries, today]);
}

/** Today's readiness and the inputs that it uses. */
export function useReadiness(): ReadinessValues {
  const { score, sleep, restingHr, hrv } = useReadinessDetails();
  return useMemo(
    () => ({
      score,
      sleepHours: sleep?.value ?? null,
      restingHr: restingHr?.baseline ? restingHr.value : null,
      hrvMs: hrv?.baseline ? hrv.value : null,
    }),
    [score, sleep, restingHr, hrv],
  );
}
