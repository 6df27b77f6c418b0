import {
  BACKOFF_STREAK_EXPLANATIONS,
  DAY_PRESCRIPTIONS,
  formatMinutes,
  HOUR_SEC,
  type BackoffCause,
  type DayType,
} from '@tracker/core';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme/metrics';
import { useReadiness } from '../readiness/use-readiness';

export const BACKOFF_TITLES: Record<BackoffCause, string> = {
  readiness: 'Readiness is low today',
  effort: 'Your last two sessions were very hard',
  reportedFatigue: 'You said you’re tired',
};

function ReadinessRing(): ReactNode {
  const score = useReadiness().score ?? 0;
  return (
    <ProgressRing fraction={score / 100} size={52} strokeWidth={5} color="warning">
      <Text aria-label={`Readiness ${score}`} variant="title3" color="warning" maxFontSizeMultiplier={1.3}>
        {score}
      </Text>
    </ProgressRing>
  );
}

function ReadinessInput({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary">
      {label} <Text variant="captionStrong">{value}</Text>
    </Text>
  );
}

function ReadinessInputs(): ReactNode {
  const { sleepHours, restingHr, hrvMs } = useReadiness();
  return (
    <Row gap={8} justify="space-between" wrap>
      {sleepHours !== null && <ReadinessInput label="Sleep" value={formatMinutes(sleepHours * HOUR_SEC)} />}
      {restingHr !== null && <ReadinessInput label="Resting HR" value={`${Math.round(restingHr)} bpm`} />}
      {hrvMs !== null && <ReadinessInput label="HRV" value={`${Math.round(hrvMs)} ms`} />}
    </Row>
  );
}

interface BackoffBannerProps {
  cause: BackoffCause;
  dayType: DayType;
  /** Null until three back-offs in a row allow the normal session. */
  onDecline: (() => void) | null;
}

export function BackoffBanner({ cause, dayType, onDecline }: BackoffBannerProps): ReactNode {
  return (
    <Card background="warningSubtle" gap={12} style={{ borderRadius: RADII.button }}>
      <Row gap={12}>
        {cause === 'readiness' ? <ReadinessRing /> : <Icon icon={BatteryLow} size={28} color="warning" />}
        <Column fill gap={2}>
          <Text variant="bodyStrong" color="warning">
            {BACKOFF_TITLES[cause]}
          </Text>
          <Text variant="footnote">
            Loads are 10% lower, with one set fewer. Your next session stays{' '}
            {DAY_PRESCRIPTIONS[dayType].label}.
          </Text>
        </Column>
      </Row>
      {cause === 'readiness' && <ReadinessInputs />}
      {onDecline && (
        <>
          <Text variant="footnote" color="textSecondary">
            Your last three sessions were eased too. {BACKOFF_STREAK_EXPLANATIONS[cause]} If you feel fine,
            it’s your call.
          </Text>
          <Button size="small" variant="secondary" label="Train the normal session" onPress={onDecline} />
        </>
      )}
    </Card>
  );
}
