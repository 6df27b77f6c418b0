import { describeHealthImport, formatInteger } from '@tracker/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useServices } from '../../platform/services-context';
import { Banner, ErrorText } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import type { PastImportState } from './health-sync';

function ImportProgressBar({ fraction, text }: { fraction: number; text: string }): ReactNode {
  return (
    <Column gap={8}>
      <ProgressBar label="Importing past cardio" fraction={fraction} />
      <Text variant="footnote" color="textSecondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

function ImportResult({ text, storeName }: { text: string | null; storeName: string }): ReactNode {
  const { healthStore } = useServices();
  if (text === null) {
    return (
      <Banner
        icon={SearchX}
        title="No cardio found"
        message={`Expected some? In ${storeName}, check that Strength Tracker may read your workouts.`}
        action={{ label: 'Open', onPress: () => healthStore.openSettings('denied') }}
      />
    );
  }
  return (
    <Row role="status" aria-live="polite" gap={6} justify="center">
      <Icon icon={CircleCheck} size={16} color="accent" />
      <Text variant="footnote" color="textSecondary" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export function PastImportStatus({
  state,
  storeName,
}: {
  state: PastImportState;
  storeName: string;
}): ReactNode {
  switch (state.phase) {
    case 'idle':
      return null;
    case 'reading':
      return <ImportProgressBar fraction={0} text="Looking for workouts…" />;
    case 'saving': {
      const { doneCount, totalCount } = state.progress;
      return (
        <ImportProgressBar
          fraction={doneCount / totalCount}
          text={`${formatInteger(doneCount)} of ${formatInteger(totalCount)} imported`}
        />
      );
    }
    case 'failed':
      return (
        <ErrorText message="The import stopped early. What came in is saved. Import again to get the rest." />
      );
    case 'done':
      return <ImportResult text={describeHealthImport(state.result)} storeName={storeName} />;
  }
}
