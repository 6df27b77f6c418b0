import { useMutation } from '@tanstack/react-query';
import type { BillingPlan } from '@tracker/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { goBack } from '../../ui/go-back';
import { showToast } from '../../ui/toast';
import {
  purchaseSubscription,
  restoreSubscription,
  startTrial,
  type PaywallOutcome,
} from './paywall-actions';

type PaywallAction = { type: 'trial' } | { type: 'restore' } | { type: 'purchase'; plan: BillingPlan };

export interface Paywall {
  runAction: (action: PaywallAction) => void;
  runningActionType: PaywallAction['type'] | null;
  /** The outcome of the last action. */
  outcome: PaywallOutcome | undefined;
  /** Leaves for the feature that the Paywall was opened for. */
  openNextScreen: () => void;
}

export function usePaywall(): Paywall {
  const account = useAccount();
  const services = useServices();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const mutation = useMutation({
    mutationFn(action: PaywallAction) {
      if (action.type === 'trial') return startTrial(account, services);
      if (action.type === 'restore') return restoreSubscription(account, services);
      return purchaseSubscription(account, services, action.plan);
    },
  });

  function openNextScreen(): void {
    if (next === 'back') goBack();
    else router.replace('/plan');
  }

  function handleOutcome(outcome: PaywallOutcome): void {
    if (outcome === 'active') showToast('You’re subscribed. Welcome to Coach.');
    if (outcome === 'restored') showToast('Your subscription is restored.');
    if (outcome === 'active' || outcome === 'restored' || outcome === 'trialStarted') openNextScreen();
  }

  return {
    runAction(action) {
      // A callback passed to `mutate` does not run after the Paywall is closed.
      if (!mutation.isPending) mutation.mutate(action, { onSuccess: handleOutcome });
    },
    runningActionType: mutation.isPending ? mutation.variables.type : null,
    outcome: mutation.data,
    openNextScreen,
  };
}
