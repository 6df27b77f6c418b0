import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { RoutineCard } from './routine-card';
import { useRoutines } from './use-routines';

export function RoutinesScreen(): ReactNode {
  const routines = useRoutines();
  const isEmpty = routines.length === 0;
  const footer = (
    <Button
      icon={Plus}
      label="New routine"
      variant={isEmpty ? 'primary' : 'secondary'}
      onPress={() => router.push('/routine/new')}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Routines" />} footer={footer} gap={12}>
      {isEmpty && (
        <EmptyState
          icon={ClipboardList}
          title="No routines yet"
          message="Build a workout once, or save one you’ve finished. It starts with last time’s weights filled in."
        />
      )}
      {routines.map((routine) => (
        <RoutineCard key={routine.id} routine={routine} />
      ))}
    </Screen>
  );
}
