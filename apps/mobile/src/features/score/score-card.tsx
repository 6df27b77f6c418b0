import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Text } from '../../ui/text';

export function ScoreCard(): ReactNode {
  return (
    <Row gap={20}>
      <ProgressRing fraction={0} size={132} strokeWidth={12} color="border">
        <Text variant="display4" aria-label="No score yet">
          —
        </Text>
        <Text variant="caption" color="textTertiary">
          of 1000
        </Text>
      </ProgressRing>
      <Column gap={6} fill>
        <Text variant="headline">Fitness score</Text>
        <Text variant="footnote" color="textSecondary">
          Your score appears after your first session.
        </Text>
      </Column>
    </Row>
  );
}
