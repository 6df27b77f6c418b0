import { MIN_COHORT_SIZE, RANKING_ACTIVITY_DAYS, RANKING_CONSENT_ID } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline, useSyncState } from '../../data/hooks';
import { TextButton } from '../../ui/button';
import { IconCircle } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListCard } from '../../ui/list';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/typography';
import { PercentileSummary } from './percentile-summary';
import { RankingPrivacyRow } from './ranking-privacy-row';
import { useRanking, type RankingState } from './use-ranking';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

const NOTICES: Record<Exclude<RankingState['status'], 'ranked' | 'loading'>, NoticeProps> = {
  private: { icon: EyeOff, title: 'Your ranking is hidden', message: 'Your score counts in no comparison.' },
  smallCohort: {
    icon: Users,
    title: 'Not enough lifters yet',
    message: `Ranking starts at ${MIN_COHORT_SIZE} lifters like you.`,
  },
  needsStrength: {
    icon: Dumbbell,
    title: 'Lift to get ranked',
    message: 'Log a barbell squat, deadlift or press.',
  },
  inactive: {
    icon: CalendarClock,
    title: 'Train to get ranked again',
    message: `Ranking compares lifters who trained in the last ${RANKING_ACTIVITY_DAYS} days.`,
  },
  unavailable: { icon: CloudOff, title: 'Can’t load your ranking', message: 'Check your connection.' },
};

function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Layout = isLargeText ? Column : Row;
  return (
    <Layout gap={12}>
      <IconCircle icon={icon} />
      <Column fill={!isLargeText}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </Layout>
  );
}

function PrivateNotice(): ReactNode {
  const isOffline = useIsOffline();
  const isOptOutUnsent = useSyncState(RANKING_CONSENT_ID) !== 'synced' && isOffline;
  const message = isOptOutUnsent
    ? 'You leave the comparison when you’re back online.'
    : NOTICES.private.message;
  return <Notice {...NOTICES.private} message={message} />;
}

function RankingStatus(): ReactNode {
  const { ranking, isOutdated, retryRanking } = useRanking();
  switch (ranking.status) {
    case 'ranked':
      return <PercentileSummary ranking={ranking} isOutdated={isOutdated} />;
    case 'private':
      return <PrivateNotice />;
    case 'loading':
      return (
        <Skeleton>
          <SkeletonRows count={1} />
        </Skeleton>
      );
    case 'unavailable':
      return (
        <Notice {...NOTICES.unavailable}>
          <TextButton label="Retry" spokenLabel="Retry ranking" onPress={retryRanking} />
        </Notice>
      );
    default:
      return <Notice {...NOTICES[ranking.status]} />;
  }
}

export function RankingCard(): ReactNode {
  return (
    <ListCard>
      <View style={styles.status}>
        <RankingStatus />
      </View>
      <RankingPrivacyRow hasIcon={false} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // One height for every state keeps the switch under the finger that toggles it.
  status: { minHeight: 84, paddingVertical: 12, justifyContent: 'center' },
});
