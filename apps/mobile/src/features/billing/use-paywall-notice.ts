import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps } from 'react';
import { useIsOffline } from '../../data/hooks';
import type { Banner } from '../../ui/banner';
import type { PaywallOutcome } from './paywall-actions';
import { useEntitlement, useEntitlementQuery } from './use-entitlement';

type Notice = ComponentProps<typeof Banner>;

const FAILURE = { icon: CircleAlert, tone: 'danger' } as const;
const WAITING = { icon: Clock, tone: 'warning' } as const;

const OUTCOME_NOTICES: Partial<Record<PaywallOutcome, Notice>> = {
  pending: {
    ...WAITING,
    title: 'Waiting for approval',
    message: 'Coach unlocks as soon as the payment goes through. You can close this screen.',
  },
  unverified: {
    ...WAITING,
    title: 'Your purchase is safe',
    message: 'We couldn’t confirm it yet. We’ll keep trying, or you can tap Restore.',
  },
  purchaseFailed: {
    ...FAILURE,
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again.',
  },
  restoreFailed: {
    ...FAILURE,
    title: 'We couldn’t restore purchases',
    message: 'Check your connection and try again.',
  },
  invalid: {
    ...FAILURE,
    title: 'We couldn’t verify this purchase',
    message: 'Tap Restore to try again. If you were charged, the store can refund you.',
  },
  otherAccount: {
    ...FAILURE,
    title: 'Subscribed on another account',
    message: 'Sign in to the Strength Tracker account that bought this subscription.',
  },
  requestFailed: {
    ...FAILURE,
    title: 'We couldn’t connect',
    message: 'Check your connection and try again.',
  },
  serverError: { ...FAILURE, title: 'Something went wrong on our side', message: 'Try again in a moment.' },
  expired: {
    icon: Info,
    title: 'That subscription has ended',
    message: 'Subscribe again to start a new one.',
  },
  nothingToRestore: {
    icon: Info,
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active subscription.',
  },
  trialUsed: {
    icon: Info,
    title: 'You’ve had your free trial',
    message: 'Choose a plan to keep using Coach.',
  },
};

const GRACE_EXPIRED_NOTICE: Notice = {
  icon: CloudOff,
  tone: 'warning',
  title: 'Connect to keep using Coach',
  message: 'We need to check your plan. Logging still works.',
};
const OFFLINE_NOTICE: Notice = {
  icon: CloudOff,
  title: 'You’re offline',
  message: 'Connect to get Coach. Logging still works.',
};

/** Returns the first that applies: the last action's outcome, an expired grace, or being offline. */
export function usePaywallNotice(outcome: PaywallOutcome | undefined): Notice | null {
  const { subscription, isGraceExpired, isLoading } = useEntitlement();
  const { refetch } = useEntitlementQuery();
  const isOffline = useIsOffline();

  const outcomeNotice = outcome && OUTCOME_NOTICES[outcome];
  if (outcomeNotice && !subscription) return outcomeNotice;
  if (isGraceExpired && !isLoading)
    return { ...GRACE_EXPIRED_NOTICE, action: { label: 'Retry', onPress: () => void refetch() } };
  return isOffline && !subscription ? OFFLINE_NOTICE : null;
}
