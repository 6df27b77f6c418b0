import { TRIAL_DAYS } from '@tracker/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PaywallBenefits } from '../billing/paywall-pitch';
import { useEntitlement } from '../billing/use-entitlement';
import { PlanNotes } from '../plan/plan-notes';
import { CoachHeader } from './coach-header';
import { CoachRow, UserMessage } from './messages';

export function LockedCoach(): ReactNode {
  const { canStartTrial } = useEntitlement();
  const footer = (
    <>
      <Button
        label={canStartTrial ? `Try Coach free for ${TRIAL_DAYS} days` : 'See Coach plans'}
        onPress={() => router.push('/paywall?next=back')}
      />
      <Button
        size="medium"
        variant="secondary"
        icon={Lock}
        label="Generate workout"
        onPress={() => router.push('/paywall')}
      />
    </>
  );
  return (
    <Screen header={<CoachHeader />} footer={footer} gap={20}>
      <Text color="textSecondary">
        {canStartTrial
          ? 'Say it once. Coach remembers your injuries, equipment and goals, and builds each workout around them.'
          : 'You have no active trial or subscription. Logging, records and history stay free.'}
      </Text>
      <Card gap={16}>
        <Text variant="overline" color="textTertiary">
          Example
        </Text>
        <UserMessage message={{ text: 'My left knee hurts and I only have 30 minutes', viaVoice: true }} />
        <CoachRow>
          <Text>I’m leaving out exercises that load your left knee, and fitting today into 30 minutes.</Text>
          <PlanNotes notes={['Easy on your knee', 'Fits 30 minutes']} />
        </CoachRow>
      </Card>
      <PaywallBenefits />
    </Screen>
  );
}
