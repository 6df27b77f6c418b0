import { TRIAL_DAYS } from '@tracker/core';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { describeRequestError } from '../../data/api-client';
import { ErrorText } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LegalLinks } from '../auth/legal-links';
import { PaywallPitch } from './paywall-pitch';
import { useEntitlement, useStartTrial } from './use-entitlement';

export function PaywallScreen(): ReactNode {
  const { canStartTrial } = useEntitlement();
  const trial = useStartTrial();

  const footer = (
    <>
      <ErrorText message={trial.error && describeRequestError(trial.error)} />
      <Button
        label={`Start ${TRIAL_DAYS}-day free trial`}
        isDisabled={!canStartTrial}
        isBusy={trial.isPending}
        onPress={() => trial.mutate(undefined, { onSuccess: () => router.replace('/plan') })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {canStartTrial ? 'The trial takes no payment and ends by itself.' : 'You have used your trial.'}
        {'\n'}Logging, records and history are always free.
      </Text>
      <LegalLinks />
    </>
  );
  return (
    <Screen header={<ScreenHeader backIcon={X} backLabel="Close" />} footer={footer}>
      <PaywallPitch />
    </Screen>
  );
}
