import { MINUTE_MS, type LifterState } from '@tracker/core';
import { useMemo } from 'react';
import { useCatalog, useDocumentList, useHistory, useProfile, useSettings } from '../../data/hooks';
import { useNow, useToday } from '../../platform/use-clock';
import { useTrainingConstraints } from '../coach/use-training-constraints';
import { useReadiness } from '../readiness/use-readiness';

/** The time only decides when a long cardio session stops counting. */
const CLOCK_INTERVAL_MS = 15 * MINUTE_MS;

/** Everything on the device that the generator reads. */
export function useLifterState(): LifterState {
  const profile = useProfile();
  const settings = useSettings();
  const exerciseSettings = useDocumentList('exerciseSettings');
  const catalog = useCatalog();
  const history = useHistory();
  const constraints = useTrainingConstraints();
  const readiness = useReadiness().score;
  const today = useToday();
  const now = useNow(CLOCK_INTERVAL_MS);
  return useMemo(
    () => ({ profile, settings, exerciseSettings, catalog, history, constraints, readiness, today, now }),
    [profile, settings, exerciseSettings, catalog, history, constraints, readiness, today, now],
  );
}
