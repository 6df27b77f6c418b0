import { describeMemory, formatRelativeDate, type CoachFact, type CoachMemory } from '@tracker/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Bandage from 'lucide-react-native/icons/bandage';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Heart from 'lucide-react-native/icons/heart';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../platform/clock';
import { useServices } from '../../platform/services-context';
import { useToday } from '../../platform/use-clock';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { IconCircle } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow, Section } from '../../ui/list';
import { Screen, ScreenHeader, ScreenTitle } from '../../ui/screen';
import { Skeleton, SkeletonRows } from '../../ui/skeleton';
import { OfflineBanner } from './offline-banner';
import { useDeleteMemory, useMemories, useThreadQuery } from './use-thread';

const FACT_ICONS: Record<CoachFact['kind'], LucideIcon> = {
  injury: Bandage,
  exclusion: Ban,
  preference: Heart,
  swap: ArrowLeftRight,
  equipment: Dumbbell,
  timeLimit: Clock,
  goal: Target,
  schedule: CalendarDays,
  fatigue: BatteryLow,
};

function MemoryRow({ memory }: { memory: CoachMemory }): ReactNode {
  const { clock } = useServices();
  const today = useToday();
  const { mutate: deleteMemory, isPending } = useDeleteMemory(memory.key);
  const description = describeMemory(memory, today);
  return (
    <ListRow
      leading={<IconCircle icon={FACT_ICONS[memory.fact.kind]} color="accent" background="accentSubtle" />}
      title={description}
      subtitle={`Noted · ${formatRelativeDate(getLocalDate(clock, memory.updatedAt), today)}`}
      trailing={
        <IconButton
          icon={Trash}
          iconSize={20}
          color="textSecondary"
          label={`Forget: ${description}`}
          isDisabled={isPending}
          onPress={deleteMemory}
        />
      }
    />
  );
}

function MemorySection({ title, memories }: { title: string; memories: CoachMemory[] }): ReactNode {
  if (memories.length === 0) return null;
  return (
    <Section title={title}>
      <DividedList>
        {memories.map((memory) => (
          <MemoryRow key={memory.key} memory={memory} />
        ))}
      </DividedList>
    </Section>
  );
}

function MemoryList(): ReactNode {
  const { data: thread, isError, refetch } = useThreadQuery();
  const memories = useMemories();
  if (!thread && isError)
    return <OfflineBanner message="Your memories didn’t load." onRetry={() => void refetch()} />;
  if (!thread)
    return (
      <Skeleton>
        <SkeletonRows count={3} />
      </Skeleton>
    );
  if (memories.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing remembered"
        message="What you tell your coach about injuries, equipment, time and goals appears here."
        action={{ label: 'Back to Coach', onPress: goBack }}
      />
    );
  }
  return (
    <>
      <ScreenTitle title="What Coach remembers">
        Each of these shapes your workouts. Delete one and your plan follows.
      </ScreenTitle>
      <MemorySection title="For now" memories={memories.filter(({ dates }) => dates)} />
      <MemorySection title="Until you change it" memories={memories.filter(({ dates }) => !dates)} />
    </>
  );
}

export function MemoryScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Memory" />} gap={24}>
      <MemoryList />
    </Screen>
  );
}
