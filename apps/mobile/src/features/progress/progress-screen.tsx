import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '../../ui/layout';
import type { Option } from '../../ui/option';
import { Screen, TabHeader } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { RecordsView } from '../records/records-view';
import { ScoreView } from '../score/score-view';
import { TrendsView } from './trends-view';

type ProgressView = 'score' | 'records' | 'trends';

const VIEW_OPTIONS: Option<ProgressView>[] = [
  { value: 'score', label: 'Score' },
  { value: 'records', label: 'Records' },
  { value: 'trends', label: 'Trends' },
];

/** The narrowest screen, at 100% text size, that fits the title and the segments on one line. */
const MIN_INLINE_WIDTH = 390;

function ProgressHeader({ view }: { view: ProgressView }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const segments = (
    <SegmentedControl
      label="View"
      options={VIEW_OPTIONS}
      value={view}
      onChange={(nextView) => router.setParams({ view: nextView })}
    />
  );
  if (width >= MIN_INLINE_WIDTH * Math.max(1, fontScale))
    return <TabHeader title="Progress">{segments}</TabHeader>;
  return (
    <>
      <TabHeader title="Progress" />
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 }}>{segments}</Column>
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEW_OPTIONS.find(({ value }) => value === params.view)?.value ?? 'score';
  return (
    // A new key resets the scroll position.
    <Screen key={view} header={<ProgressHeader view={view} />} gap={12}>
      {view === 'score' && <ScoreView />}
      {view === 'records' && <RecordsView />}
      {view === 'trends' && <TrendsView />}
    </Screen>
  );
}
