import { formatLocalDate } from '@tracker/core';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useHasPulled, useHistory } from '../../data/hooks';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { DividedList } from '../../ui/layout';
import { Screen, TabHeader } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { ImportRow } from '../import/import-row';
import { HealthImportRow } from '../integrations/health-import-row';
import { ReadinessChip } from '../readiness/readiness-chip';
import { ScoreCard } from '../score/score-card';
import { SyncBanner } from '../sync/sync-banner';
import { UnfinishedSessionBanner } from '../sync/unfinished-session-banner';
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
      <ReadinessChip />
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
      <UnfinishedSessionBanner />
      <WeekStrip />
      <ScoreCard />
      <TodaySection isNewUser={isNewUser} />
      {isNewUser && (
        <DividedList>
          <ImportRow />
          <HealthImportRow />
        </DividedList>
      )}
      {hasSessions && <RecentSessions />}
      {!hasPulled && !hasSessions && (
        <Skeleton>
          <SkeletonRows count={3} />
        </Skeleton>
      )}
    </Screen>
  );
}
