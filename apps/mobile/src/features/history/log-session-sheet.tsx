import { formatCount, formatLocalDate, type LocalDate } from '@tracker/core';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useHistory } from '../../data/hooks';
import { IconCircle } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow, Section } from '../../ui/list';
import { Sheet } from '../../ui/sheets/sheet';
import { SPORT_ICONS } from '../../ui/sport-icons';
import { SessionRow } from './session-row';

function LogOptions({ date, onClose }: { date?: LocalDate; onClose: () => void }): ReactNode {
  function openForm(pathname: '/session/new' | '/cardio/new'): void {
    onClose();
    router.push({ pathname, params: date === undefined ? {} : { date } });
  }

  return (
    <DividedList>
      <ListRow
        leading={<IconCircle icon={Dumbbell} color="accent" background="accentSubtle" />}
        title="Log a workout"
        subtitle="Exercises, weights and reps"
        hasChevron
        onPress={() => openForm('/session/new')}
      />
      <ListRow
        leading={<IconCircle icon={SPORT_ICONS.run} />}
        title="Log cardio"
        subtitle="A run, ride, walk, hike, row or swim"
        hasChevron
        onPress={() => openForm('/cardio/new')}
      />
    </DividedList>
  );
}

export function LogSessionSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Log a past session" onClose={onClose}>
      <LogOptions onClose={onClose} />
    </Sheet>
  );
}

/** Lists the sessions of `date` whatever the filter, so that the user does not log one twice. */
export function DaySheet({ date, onClose }: { date: LocalDate; onClose: () => void }): ReactNode {
  const sessions = useHistory().sessions.filter(({ localDate }) => localDate === date);
  return (
    <Sheet
      title={formatLocalDate(date, 'EEEE d MMMM')}
      subtitle={sessions.length === 0 ? 'Nothing logged' : formatCount(sessions.length, 'session')}
      onClose={onClose}
    >
      {sessions.length > 0 && (
        <DividedList>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onOpen={onClose} />
          ))}
        </DividedList>
      )}
      <Section title="Add to this day">
        <LogOptions date={date} onClose={onClose} />
      </Section>
    </Sheet>
  );
}
