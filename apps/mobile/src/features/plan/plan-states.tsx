import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

export function LockedPlanState(): ReactNode {
  return (
    <EmptyState
      icon={Lock}
      title="Plans come with Coach"
      message="Your account has no active trial or subscription. Logging, records and history stay free."
      action={{ label: 'See Coach plans', onPress: () => router.push('/paywall') }}
    />
  );
}

export function RestDayState({ onAskCoach }: { onAskCoach: () => void }): ReactNode {
  return (
    <EmptyState
      icon={BedDouble}
      title="Take a rest day"
      message="What you told your coach rules out every exercise. Say when something feels better."
      action={{ label: 'Ask coach', onPress: onAskCoach }}
    />
  );
}
