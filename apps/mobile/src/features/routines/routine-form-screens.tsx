import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDocument } from '../../data/hooks';
import { NotFoundScreen } from '../shell/not-found-screen';
import { RoutineForm } from './routine-form';

export function NewRoutineScreen(): ReactNode {
  return <RoutineForm routine={null} onSaved={() => router.dismissTo('/routines')} />;
}

export function EditRoutineScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const routine = useDocument('routine', id);
  if (routine) return <RoutineForm key={id} routine={routine} />;
  return (
    <NotFoundScreen
      title="This routine isn’t here"
      message="It was deleted, or it hasn’t synced to this phone yet."
    />
  );
}
