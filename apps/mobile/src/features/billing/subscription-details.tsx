import { useMutation } from '@tanstack/react-query';
import { formatLocalDate, type RenewalStatus, type Subscription } from '@tracker/core';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { Banner, ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PLAN_LABELS, STORE_NAMES } from './billing-labels';
import { useEntitlementQuery } from './use-entitlement';

function describeRenewal(renewalStatus: RenewalStatus, expiryDate: string): string {
  if (renewalStatus === 'renewing') return `Renews on ${expiryDate}.`;
  if (renewalStatus === 'cancelled') return `Cancelled. You keep Coach until ${expiryDate}.`;
  return `Your last payment failed. Update your payment method by ${expiryDate} to keep Coach.`;
}

/** The current plan, and the way to change or cancel it in the store that bills it. */
export function SubscriptionDetails({ subscription }: { subscription: Subscription }): ReactNode {
  const { store, plan, expiresAt, renewalStatus } = subscription;
  const { purchaseGateway, clock } = useServices();
  const { refetch } = useEntitlementQuery();
  const openSettings = useMutation({
    mutationFn: () => purchaseGateway.openSubscriptionSettings(plan),
    onSuccess: () => void refetch(),
  });
  const hasPaymentFailed = renewalStatus === 'paymentFailed';

  return (
    <Column gap={8}>
      <Banner
        icon={hasPaymentFailed ? CircleAlert : Check}
        tone={hasPaymentFailed ? 'warning' : 'accent'}
        title={`You’re on the ${PLAN_LABELS[plan].name} plan`}
        message={describeRenewal(
          renewalStatus,
          formatLocalDate(getLocalDate(clock, expiresAt), 'd MMM yyyy'),
        )}
      />
      {store === purchaseGateway.store ? (
        <Button label="Manage subscription" variant="secondary" onPress={openSettings.mutate} />
      ) : (
        <Text variant="footnote" color="textSecondary" align="center">
          You subscribed through {STORE_NAMES[store]}. Change or cancel your plan there.
        </Text>
      )}
      {openSettings.isError && (
        <ErrorText message={`That didn’t open. Look under Subscriptions in ${STORE_NAMES[store]}.`} />
      )}
    </Column>
  );
}
