import { hasBackoffStreak, type WorkoutPlan } from '@tracker/core';
import type { ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { BackoffBanner } from '../plan/backoff-banner';
import { usePlanChoices } from '../plan/use-plan-choices';

/** Explains a fourth back-off in a row without being asked, and offers the normal session. */
export function BackoffStreakNotice({ plan: { backoffCause, dayType } }: { plan: WorkoutPlan }): ReactNode {
  const history = useHistory();
  const { updateChoices } = usePlanChoices();
  if (!backoffCause || !hasBackoffStreak(history)) return null;
  return (
    <BackoffBanner
      cause={backoffCause}
      dayType={dayType}
      onDecline={() => updateChoices({ isBackoffDeclined: true })}
    />
  );
}
