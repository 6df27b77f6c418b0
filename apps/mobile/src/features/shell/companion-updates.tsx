import type { ReactNode } from 'react';
import { useHasPulled } from '../../data/hooks';
import { useServices } from '../../platform/services-context';
import { Deferred } from '../../ui/deferred';
import { usePlan } from '../plan/use-plan';
import { usePlanOffer } from '../watch/use-plan-offer';
import { useWidgetUpdates } from '../widgets/use-widget-updates';

function CompanionPublisher(): null {
  const todayPlan = usePlan()?.plan;
  const plan = todayPlan && todayPlan.exercises.length > 0 ? todayPlan : null;
  usePlanOffer(plan);
  useWidgetUpdates(plan);
  return null;
}

/** Gives the widgets and the watch what Home shows. iOS renders the app for a background launch too. */
export function CompanionUpdates(): ReactNode {
  const { widgets } = useServices();
  const hasPulled = useHasPulled();
  return (
    widgets.isSupported &&
    hasPulled && (
      <Deferred>
        <CompanionPublisher />
      </Deferred>
    )
  );
}
