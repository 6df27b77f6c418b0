import { useMemo } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { Workout } from './workout';

export function useWorkout(): Workout {
  const { store } = useAccount();
  const services = useServices();
  return useMemo(() => new Workout(store, services), [store, services]);
}
