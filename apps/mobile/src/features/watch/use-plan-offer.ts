import type { WorkoutPlan } from '@tracker/core';
import { useEffect } from 'react';
import { useAccount } from '../../data/account/account-context';
import { runSilently } from '../../platform/background-task';
import { useToday } from '../../platform/use-clock';
import { getPlanOfferStore } from './watch-storage';

/** Lets the watch start the same plan that the phone shows today. */
export function usePlanOffer(plan: WorkoutPlan | null): void {
  const { store } = useAccount();
  const date = useToday();
  useEffect(() => {
    runSilently('Saving the plan for the watch', () => getPlanOfferStore(store).setState({ date, plan }));
  }, [store, date, plan]);
}
