import {
  ACTIVE_MINUTES_GOAL,
  COMPONENT_LABELS,
  describeScoreBasis,
  getSessionScoreChange,
  type Score,
  type ScoreChange,
  type ScoreDriver,
  type Session,
} from '@tracker/core';
import { useMemo, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { COMPONENT_ICONS } from './component-icons';
import { LabelledDial } from './labelled-dial';
import { formatPointChange, getDeltaColor } from './score-delta';
import { ScoreDial, ScoreTotal } from './score-dial';
import { useScoreCalculator } from './use-score-calculator';

function describeUnchangedScore({ values }: Score): string {
  return values.activity === 100
    ? `Holding steady: you’re past ${ACTIVE_MINUTES_GOAL} minutes a week.`
    : 'No change. Longer sessions, heavier lifts and faster runs raise your score.';
}

interface DriverRowProps {
  driver: ScoreDriver;
  change: ScoreChange;
  hasIcon?: boolean;
}

function DriverRow({ driver: { component, points, reason }, change, hasIcon }: DriverRowProps): ReactNode {
  const from = change.previous.values[component];
  const to = change.current.values[component] ?? '—';
  return (
    <Row accessible gap={12}>
      {hasIcon && <Icon icon={COMPONENT_ICONS[component]} color={getDeltaColor(points)} />}
      <Column fill>
        <Text variant="bodyStrong">
          {COMPONENT_LABELS[component]} {from === null ? `starts at ${to}` : `${from} → ${to}`}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {reason}
        </Text>
      </Column>
      <Text variant="title2" color={getDeltaColor(points)}>
        {formatPointChange(points)}
      </Text>
    </Row>
  );
}

function DialVariant({ change }: { change: ScoreChange }): ReactNode {
  const basis = describeScoreBasis(change.current.values);
  return (
    <Column gap={12}>
      <LabelledDial change={change} />
      {basis !== null && (
        <Text variant="caption" color="textTertiary" align="center">
          {basis}
        </Text>
      )}
      {change.drivers.map((driver) => (
        <DriverRow key={driver.component} driver={driver} change={change} hasIcon />
      ))}
      {change.drivers.length === 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          {describeUnchangedScore(change.current)}
        </Text>
      )}
    </Column>
  );
}

function CardVariant({ change }: { change: ScoreChange }): ReactNode {
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  return (
    <Card>
      <Layout gap={16}>
        <ScoreDial size={72} values={change.current.values}>
          <ScoreTotal variant="title3" total={change.current.total} />
        </ScoreDial>
        <Column gap={12} fill={!isLargeText}>
          {change.drivers.map((driver) => (
            <DriverRow key={driver.component} driver={driver} change={change} />
          ))}
          {change.drivers.length === 0 && (
            <Column>
              <Text variant="bodyStrong">Fitness score</Text>
              <Text variant="footnote" color="textSecondary">
                {describeUnchangedScore(change.current)}
              </Text>
            </Column>
          )}
        </Column>
      </Layout>
    </Card>
  );
}

export function SessionScoreChange({
  session,
  variant,
}: {
  session: Session;
  variant: 'dial' | 'card';
}): ReactNode {
  const calculator = useScoreCalculator(session.localDate);
  const change = useMemo(() => getSessionScoreChange(calculator, session), [calculator, session]);
  if (session.status !== 'completed') return null;
  return variant === 'dial' ? <DialVariant change={change} /> : <CardVariant change={change} />;
}
