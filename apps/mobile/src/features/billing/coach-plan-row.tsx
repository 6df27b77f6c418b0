import type { EntitlementStatus } from '@tracker/core';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheets/sheet';
import { formatDaysLeft, PLAN_LABELS } from './billing-labels';
import { SubscriptionDetails } from './subscription-details';
import { useEntitlement } from './use-entitlement';

function describePlan({ subscription, trialDaysLeft, isGraceExpired }: EntitlementStatus): string {
  if (isGraceExpired) return 'Not confirmed';
  if (subscription) return PLAN_LABELS[subscription.plan].name;
  return trialDaysLeft > 0 ? `Trial, ${formatDaysLeft(trialDaysLeft)}` : 'Free';
}

export function CoachPlanRow(): ReactNode {
  const entitlement = useEntitlement();
  const { subscription, isEntitled } = entitlement;
  const [isOpen, setIsOpen] = useState(false);

  function openPlan(): void {
    if (subscription && isEntitled) setIsOpen(true);
    else router.push('/paywall?next=back');
  }

  return (
    <>
      <ListRow
        icon={MessageCircle}
        title="Coach plan"
        subtitle={subscription?.renewalStatus === 'paymentFailed' ? 'Payment failed' : undefined}
        value={describePlan(entitlement)}
        hasChevron
        onPress={openPlan}
      />
      {isOpen && subscription && (
        <Sheet title="Coach plan" onClose={() => setIsOpen(false)}>
          <SubscriptionDetails subscription={subscription} />
        </Sheet>
      )}
    </>
  );
}
