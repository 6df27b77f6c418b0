import type { Session } from '@tracker/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDocument } from '../../data/hooks';

/**
 * Returns the completed session that the route's `id` names.
 * An unfocused screen keeps a deleted session, so that its content stays during the closing transition.
 */
export function useRouteSession(): Session | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const storedSession = useDocument('session', id);
  const [lastSession, setLastSession] = useState(storedSession);
  if (storedSession && storedSession !== lastSession) setLastSession(storedSession);

  const session = isFocused ? storedSession : lastSession;
  return session?.status === 'completed' ? session : null;
}
