import type { ReactNode } from 'react';
import { Column, Divider, Row } from '../../ui/layout';
import { ProgressRing } from '../../ui/progress';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text';
import { ReadinessInputs } from './readiness-inputs';
import { getReadinessLevel } from './readiness-level';
import { SleepForm } from './sleep-form';
import { useReadinessDetails } from './use-readiness';

export function ReadinessSheet({ onClose }: { onClose: () => void }): ReactNode {
  const readiness = useReadinessDetails();
  const { title, message, color } = getReadinessLevel(readiness.score);
  return (
    <Sheet title="Readiness" onClose={onClose}>
      <Row gap={16}>
        <ProgressRing fraction={(readiness.score ?? 0) / 100} size={80} strokeWidth={8} color={color}>
          <Text variant="title1" maxFontSizeMultiplier={1.3}>
            {readiness.score ?? '—'}
          </Text>
        </ProgressRing>
        <Column gap={2} fill>
          <Text variant="headline">{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      <Divider />
      <ReadinessInputs readiness={readiness} />
      <Divider />
      <SleepForm hasTypedSleep={readiness.sleep?.source === 'manual'} />
    </Sheet>
  );
}
