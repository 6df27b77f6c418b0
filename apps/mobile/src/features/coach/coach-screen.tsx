import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { useEntitlement } from '../billing/use-entitlement';
import { usePlan } from '../plan/use-plan';
import { CoachHeader } from './coach-header';
import { Conversation } from './conversation';
import { LockedCoach } from './locked-coach';
import { ThreadSkeleton } from './thread-states';

export function CoachScreen(): ReactNode {
  const { isLoading } = useEntitlement();
  const todayPlan = usePlan();
  if (isLoading) {
    return (
      <Screen header={<CoachHeader />}>
        <ThreadSkeleton />
      </Screen>
    );
  }
  return todayPlan ? <Conversation plan={todayPlan.plan} /> : <LockedCoach />;
}
