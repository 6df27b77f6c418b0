import { FlashList } from '@shopify/flash-list';
import { formatCount } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, type ReactNode } from 'react';
import { useCatalog, useDocumentStore } from '../../../data/hooks';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { Screen, ScreenHeader, useBottomPadding } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { NotFoundScreen } from '../../shell/not-found-screen';
import { setExerciseArchived } from '../archive-exercise';
import { ExerciseMenu } from './exercise-menu';
import { MuscleSection } from './muscle-section';
import { PastSetsRow } from './past-sets-row';
import { RecordTiles } from './record-tiles';
import { RepMaxTable } from './rep-max-table';
import { TrendSection } from './trend-section';
import { useExerciseDetail, type ExerciseDetail } from './use-exercise-detail';

function Overview({ detail }: { detail: ExerciseDetail }): ReactNode {
  const { exercise, performances } = detail;
  if (performances.length === 0) return <MuscleSection exerciseId={exercise.id} />;
  return (
    <Column gap={20}>
      <RecordTiles detail={detail} />
      <Column gap={8}>
        <TrendSection detail={detail} />
        <RepMaxTable detail={detail} />
      </Column>
      <MuscleSection exerciseId={exercise.id} />
      <Row justify="space-between" wrap>
        <Text role="heading" variant="title3">
          Past sets
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatCount(performances.length, 'session')}
        </Text>
      </Row>
    </Column>
  );
}

function Detail({ exerciseId }: { exerciseId: string }): ReactNode {
  const documents = useDocumentStore();
  const paddingBottom = useBottomPadding();
  const detail = useExerciseDetail(exerciseId);
  const { exercise, performances } = detail;
  const newestFirst = useMemo(() => [...performances].reverse(), [performances]);
  const header = (
    <ScreenHeader title={exercise.name}>
      <ExerciseMenu exercise={exercise} />
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      {exercise.isArchived && (
        <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}>
          <Banner
            icon={Archive}
            title="Archived"
            message="Hidden when you add exercises."
            action={{ label: 'Restore', onPress: () => setExerciseArchived(documents, exerciseId, false) }}
          />
        </Column>
      )}
      <FlashList
        data={newestFirst}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => <PastSetsRow detail={detail} performance={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom }}
        ListHeaderComponent={<Overview detail={detail} />}
        ListEmptyComponent={
          <EmptyState
            icon={ChartLine}
            title="Not logged yet"
            message="Add it to a workout, and your records, chart and past sets appear here."
          />
        }
      />
    </Screen>
  );
}

export function ExerciseDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useCatalog().exercises.some((exercise) => exercise.id === id);
  return exists ? (
    <Detail exerciseId={id} />
  ) : (
    <NotFoundScreen title="This exercise isn’t here" message="It may not have synced to this phone yet." />
  );
}
