import { FlashList } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactNode } from 'react';
import { useHasPulled, useHistory } from '../../data/hooks';
import { EmptyState } from '../../ui/empty-state';
import { Divider } from '../../ui/layout';
import { Screen, TabHeader } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { useStartSheet } from '../start/use-start-sheet';
import { SessionRow } from './session-row';

export function HistoryScreen(): ReactNode {
  const history = useHistory();
  const hasPulled = useHasPulled();
  const { openStartSheet, startSheet } = useStartSheet();
  const sessions = useMemo(() => [...history.sessions].reverse(), [history]);
  return (
    <Screen isScrollable={false} header={<TabHeader title="History" />}>
      <FlashList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <SessionRow session={item} />}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        ListEmptyComponent={
          hasPulled ? (
            <EmptyState
              icon={CalendarDays}
              title="Nothing here yet"
              message="Every session you finish appears here."
              action={{ label: 'Start workout', onPress: openStartSheet }}
            />
          ) : (
            <Skeleton>
              <SkeletonRows count={6} />
            </Skeleton>
          )
        }
      />
      {startSheet}
    </Screen>
  );
}
