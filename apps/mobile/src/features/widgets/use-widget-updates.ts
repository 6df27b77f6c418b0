import type { LocalDate, WorkoutPlan } from '@tracker/core';
import { useEffect } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useActiveSession } from '../../data/hooks';
import { runSilently } from '../../platform/background-task';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import type { PlanWidgetContent } from '../../platform/widgets';
import { usePlannedDates } from '../history/use-planned-dates';
import { useScoreCalculator } from '../score/use-score-calculator';
import { getOnboardedAccount } from '../shell/observe-account';
import { createActiveSessionContent, createPlanContent } from './plan-content';
import { createWidgetTimeline } from './widget-timeline';

/** Keeps the computation out of the screen transition that follows a change. */
const UPDATE_DELAY_MS = 500;

export function useWidgetUpdates(plan: WorkoutPlan | null): void {
  const account = useAccount();
  const services = useServices();
  const today = useToday();
  const calculator = useScoreCalculator(today);
  const plannedDates = usePlannedDates();
  const activeTitle = useActiveSession(({ session }) => session?.title ?? null);

  useEffect(() => {
    const hasLiftedToday = calculator.inputs.history
      .getSessionsSince(today)
      .some(({ kind }) => kind === 'strength');
    const getPlanContent = (date: LocalDate): PlanWidgetContent =>
      activeTitle === null
        ? createPlanContent(plan, account.store.documents, date === today && !hasLiftedToday)
        : createActiveSessionContent(activeTitle);

    function updateWidgets(): void {
      // Sign-out clears the widgets before this component unmounts.
      if (getOnboardedAccount(services) === account)
        services.widgets.updateTimeline(
          createWidgetTimeline(calculator, getPlanContent, plannedDates, services.clock),
        );
    }

    const timeout = setTimeout(() => runSilently('Updating the widgets', updateWidgets), UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [account, services, today, calculator, plan, plannedDates, activeTitle]);
}
