import {
  COMPONENT_LABELS,
  COMPONENT_MAX_POINTS,
  getComponentPoints,
  type Score,
  type ScoreComponent,
} from '@tracker/core';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { Card, DividedList, Row } from '../../ui/layout';
import { ListRow, Section } from '../../ui/list';
import { Quantity } from '../../ui/metric';
import { ProgressBar } from '../../ui/progress';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { getComponentCopy } from './component-copy';
import { listComponentFacts } from './component-facts';

interface ComponentSheetProps {
  component: ScoreComponent;
  score: Score;
  onClose: () => void;
}

export function ComponentSheet({ component, score, onClose }: ComponentSheetProps): ReactNode {
  const profile = useProfile();
  const label = COMPONENT_LABELS[component];
  const value = score.values[component];
  const { method, advice } = getComponentCopy(component, score.measures, profile);
  return (
    <Sheet title={label} onClose={onClose}>
      <Row justify="space-between" align="baseline" wrap>
        <Quantity variant="display4" value={String(value ?? '—')} unit=" of 100" />
        <Text variant="footnote" color="textSecondary">
          {value === null
            ? `Worth up to ${COMPONENT_MAX_POINTS[component]} points`
            : `${getComponentPoints(component, score.values)} of ${COMPONENT_MAX_POINTS[component]} points`}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={(value ?? 0) / 100} />
      <DividedList>
        {listComponentFacts(component, score, profile.unit).map((fact) => (
          <ListRow
            key={fact.title}
            title={fact.title}
            subtitle={fact.subtitle}
            trailing={<Quantity value={fact.value ?? '—'} unit={fact.value && fact.unit} />}
          />
        ))}
      </DividedList>
      <Section title="How it works">
        <Text color="textSecondary">{method}</Text>
      </Section>
      <Card background="accentSubtle" gap={4}>
        <Text role="heading" variant="bodyStrong" color="accent">
          {value === null ? 'How to earn it' : 'How to raise it'}
        </Text>
        <Text>{advice}</Text>
      </Card>
    </Sheet>
  );
}
