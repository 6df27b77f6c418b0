import { TRIAL_DAYS } from '@tracker/core';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useActiveSession } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { EmptyState } from '../../ui/empty-state';
import { Card, Column } from '../../ui/layout';
import { useIsShortScreen } from '../../ui/screen-height';
import { Text } from '../../ui/text';
import { useEntitlement } from '../billing/use-entitlement';
import { PlanCard } from '../plan/plan-card';
import { useStartSheet } from '../start/use-start-sheet';
import { EmptyBarIllustration } from './empty-bar-illustration';

const EMPTY_TITLE = 'No sessions yet — start your first';
/** With four main lifts. */
const PLAN_CARD_HEIGHT = 312;

/** The ways to train today: the subscriber's plan, or a manual start beside the offer to generate one. */
export function TodaySection({ isNewUser }: { isNewUser: boolean }): ReactNode {
  const { isEntitled, canStartTrial, isLoading } = useEntitlement();
  const { openStartSheet, startSheet } = useStartSheet();
  const hasActiveSession = useActiveSession((state) => state.session !== null);
  const isShortScreen = useIsShortScreen();
  if (hasActiveSession) return <Button label="Resume workout" onPress={openStartSheet} />;

  const startAction = { label: 'Start workout', onPress: openStartSheet };
  if (isEntitled) {
    return (
      <Column gap={8}>
        {isNewUser && <Text variant="headline">{EMPTY_TITLE}</Text>}
        <Deferred fallback={<Card style={{ height: PLAN_CARD_HEIGHT }} />}>
          <PlanCard />
        </Deferred>
      </Column>
    );
  }
  return (
    <Column gap={8}>
      {isNewUser ? (
        <Card>
          <EmptyState
            illustration={!isShortScreen && <EmptyBarIllustration />}
            title={EMPTY_TITLE}
            message="Lift, run, ride, row or swim. Logging, records and history are always free."
            action={startAction}
          />
        </Card>
      ) : (
        <Button {...startAction} />
      )}
      {!isLoading && (
        <Button
          label="Generate workout"
          variant="secondary"
          icon={Lock}
          accessory={canStartTrial && <Badge label={`${TRIAL_DAYS} days free`} tone="accent" />}
          onPress={() => router.push('/paywall')}
        />
      )}
      {startSheet}
    </Column>
  );
}
