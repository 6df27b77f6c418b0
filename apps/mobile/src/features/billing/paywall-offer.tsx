import { useQuery } from '@tanstack/react-query';
import { TRIAL_DAYS, type BillingPlan } from '@tracker/core';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Banner } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { LegalLinks } from '../auth/legal-links';
import { PLAN_LABELS, STORE_NAMES } from './billing-labels';
import { PlanOptions, PlanOptionsSkeleton } from './plan-options';
import { useEntitlement } from './use-entitlement';
import type { Paywall } from './use-paywall';

/** The plans, the trial and their terms, for a user without a subscription. */
export function PaywallOffer({ paywall }: { paywall: Paywall }): ReactNode {
  const { runAction, runningActionType, outcome, openNextScreen } = paywall;
  const { purchaseGateway } = useServices();
  const { canStartTrial, isEntitled } = useEntitlement();
  const [plan, setPlan] = useState<BillingPlan>('yearly');
  const {
    data: prices,
    isPending,
    isLoadingError,
    refetch,
  } = useQuery({ queryKey: ['storePrices'], queryFn: () => purchaseGateway.fetchPrices() });
  const { period } = PLAN_LABELS[plan];
  const hasUnsettledPurchase = outcome === 'pending' || outcome === 'unverified';

  return (
    <>
      {prices && <PlanOptions prices={prices} selectedPlan={plan} onSelect={setPlan} />}
      {isPending && <PlanOptionsSkeleton />}
      {isLoadingError && (
        <Banner
          icon={Store}
          title="Prices aren’t available"
          message={`We couldn’t reach ${STORE_NAMES[purchaseGateway.store]}.`}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {canStartTrial && (
        <Button
          label={`Start ${TRIAL_DAYS}-day free trial`}
          isBusy={runningActionType === 'trial'}
          onPress={() => runAction({ type: 'trial' })}
        />
      )}
      <Button
        label={prices ? `Subscribe for ${prices[plan].text} a ${period}` : 'Subscribe'}
        variant={canStartTrial ? 'secondary' : 'primary'}
        size={canStartTrial ? 'small' : 'large'}
        isDisabled={!prices || hasUnsettledPurchase}
        isBusy={runningActionType === 'purchase'}
        onPress={() => runAction({ type: 'purchase', plan })}
      />
      <Column>
        {isEntitled && <TextButton label="Continue my trial" onPress={openNextScreen} />}
        <Text variant="caption" color="textSecondary" align="center">
          {canStartTrial
            ? 'The trial takes no payment and ends by itself.\nPlans renew until you cancel. Logging is always free.'
            : `Billed today, then every ${period} until you cancel.\nLogging, records and history are always free.`}
        </Text>
        <LegalLinks />
      </Column>
    </>
  );
}
