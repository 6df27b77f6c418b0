import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface ProgressStepProps {
  title: string;
  detail: string;
  fraction: number;
  stopLabel: string;
  /** Also called in place of the system's back navigation. */
  onStop: () => void;
}

export function ProgressStep({ title, detail, fraction, stopLabel, onStop }: ProgressStepProps): ReactNode {
  usePreventRemove(true, onStop);
  return (
    <Screen footer={<Button label={stopLabel} variant="secondary" onPress={onStop} />}>
      <Column fill gap={20} justify="center">
        <Column gap={8}>
          <Text aria-hidden variant="display2" align="center">
            {Math.round(100 * fraction)}%
          </Text>
          <Text role="heading" variant="title2" align="center">
            {title}
          </Text>
        </Column>
        <ProgressBar fraction={fraction} label={title} />
        <Text color="textSecondary" align="center">
          {detail}
        </Text>
      </Column>
    </Screen>
  );
}
