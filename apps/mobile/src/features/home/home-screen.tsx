import { formatLocalDate } from '@tracker/core';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useHasPulled, useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { Screen, TabHeader } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { ScoreCard } from '../score/score-card';
import { SyncBanner } from '../sync/sync-banner';
import { RecentSessions } from './recent-sessions';
import { TodaySection } from './today-section';
import { WeekStrip } from './week-strip';

export function HomeScreen(): ReactNode {
  const today = useToday();
  const hasSessions = useHistory().sessions.length > 0;
  const hasPulled = useHasPulled();
  const isNewUser = hasPulled && !hasSessions;

  const header = (
    <TabHeader title="Today" detail={formatLocalDate(today, 'd MMM')}>
      <IconButton
        icon={Settings}
        label="Settings"
        color="textSecondary"
        onPress={() => router.push('/settings')}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <SyncBanner />
      <WeekStrip />
      <ScoreCard />
      <TodaySection isNewUser={isNewUser} />
      {hasSessions && <RecentSessions />}
      {!hasPulled && !hasSessions && (
        <Skeleton>
          <SkeletonRows count={3} />
        </Skeleton>
      )}
    </Screen>
  );
}
