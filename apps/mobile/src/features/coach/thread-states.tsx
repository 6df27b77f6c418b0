import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list';
import { Logo } from '../../ui/logo';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme/metrics';

const SUGGESTIONS = [
  { icon: Dumbbell, text: 'What’s on today?' },
  { icon: Clock, text: 'I only have 30 minutes' },
  { icon: TrendingUp, text: 'Am I getting stronger?' },
  { icon: Trophy, text: 'What’s my bench record?' },
];

export function EmptyThread({ onSend }: { onSend: (text: string) => void }): ReactNode {
  return (
    <Column gap={24} justify="center" style={{ flexGrow: 1 }}>
      <EmptyState
        illustration={<Logo size={56} />}
        title="Tell me what’s going on"
        message="A sore knee, a short lunch break, a hotel gym: I’ll remember it and plan around it."
      />
      <ListCard>
        {SUGGESTIONS.map(({ icon, text }) => (
          <ListRow key={text} icon={icon} title={text} hasChevron onPress={() => onSend(text)} />
        ))}
      </ListCard>
    </Column>
  );
}

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      {(['62%', '44%'] as const).map((bubbleWidth) => (
        <Column key={bubbleWidth} gap={16}>
          <Row justify="flex-end">
            <SkeletonBlock width={bubbleWidth} height={40} radius={RADII.card} />
          </Row>
          <Row gap={12} align="flex-start">
            <SkeletonBlock width={28} height={28} />
            <Column fill gap={8}>
              <SkeletonBlock width="92%" height={14} />
              <SkeletonBlock width="58%" height={14} />
            </Column>
          </Row>
        </Column>
      ))}
    </Skeleton>
  );
}
