import type { Routine } from '@tracker/core';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconCircle } from '../../ui/icon';
import { DividedList } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { useRoutineDescription } from './use-routine-description';
import { useRoutineCommands, useRoutines } from './use-routines';

const MAX_LISTED_ROUTINES = 3;

interface StartRowsProps {
  /** Closes the Start sheet. */
  onClose: () => void;
}

function RoutineRow({ routine, onClose }: StartRowsProps & { routine: Routine }): ReactNode {
  const { startRoutine } = useRoutineCommands();
  const description = useRoutineDescription(routine);

  function handlePress(): void {
    onClose();
    startRoutine(routine);
  }

  const icon = <IconCircle icon={Play} color="accent" background="accentSubtle" />;
  return <ListRow leading={icon} title={routine.name} subtitle={description} onPress={handlePress} />;
}

/** The Start sheet's rows: the first routines, and a link to all of them. */
export function RoutineStartRows({ onClose }: StartRowsProps): ReactNode {
  const routines = useRoutines();

  function openRoute(path: '/routines' | '/routine/new'): void {
    onClose();
    router.push(path);
  }

  if (routines.length === 0) {
    return (
      <ListRow
        leading={<IconCircle icon={Plus} />}
        title="New routine"
        subtitle="Build a workout to use again"
        hasChevron
        onPress={() => openRoute('/routine/new')}
      />
    );
  }
  return (
    <DividedList>
      {routines.slice(0, MAX_LISTED_ROUTINES).map((routine) => (
        <RoutineRow key={routine.id} routine={routine} onClose={onClose} />
      ))}
      <ListRow
        leading={<IconCircle icon={ClipboardList} />}
        title="All routines"
        value={String(routines.length)}
        hasChevron
        onPress={() => openRoute('/routines')}
      />
    </DividedList>
  );
}
