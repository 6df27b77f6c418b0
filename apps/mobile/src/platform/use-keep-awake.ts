import { useEffect, useId } from 'react';
import { useServices } from './services-context';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(() => keepAwake.acquireLock(tag), [keepAwake, tag]);
}
