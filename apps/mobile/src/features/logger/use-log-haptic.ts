import { useEffect, useRef } from 'react';
import { useServices } from '../../platform/services-context';

/** Plays a haptic when a set becomes logged. */
export function useLogHaptic(isLogged: boolean, isRecord: boolean): void {
  const { haptics } = useServices();
  const wasLoggedRef = useRef(isLogged);
  useEffect(() => {
    if (isLogged && !wasLoggedRef.current) haptics.playEffect(isRecord ? 'success' : 'medium');
    wasLoggedRef.current = isLogged;
  }, [isLogged, isRecord, haptics]);
}
