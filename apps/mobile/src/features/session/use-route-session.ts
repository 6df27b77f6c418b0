import type { Session } from '@tracker/core';
import { useLocalSearchParams } from 'expo-router';
import { useDocument } from '../../data/hooks';

/** Returns the completed session that the route's `id` names. */
export function useRouteSession(): Session | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useDocument('session', id);
  return session?.status === 'completed' ? session : null;
}
