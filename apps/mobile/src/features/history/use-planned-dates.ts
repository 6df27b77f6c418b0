import { listPlannedDates, type LocalDate } from '@tracker/core';
import { useMemo } from 'react';
import { useHasPulled, useHistory, useProfile } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { useEntitlement } from '../billing/use-entitlement';
import { useTrainingConstraints } from '../coach/use-training-constraints';

/** Returns the remaining lifting days of a subscriber's week; none for a free user. */
export function usePlannedDates(): readonly LocalDate[] {
  const today = useToday();
  const { sessions } = useHistory();
  const profile = useProfile();
  const daysPerWeek = useTrainingConstraints().daysPerWeek ?? profile.daysPerWeek;
  const { isEntitled } = useEntitlement();
  const hasPulled = useHasPulled();
  return useMemo(
    () => (isEntitled && hasPulled ? listPlannedDates(sessions, today, daysPerWeek) : []),
    [isEntitled, hasPulled, sessions, today, daysPerWeek],
  );
}
