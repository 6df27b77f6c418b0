import { MINUTE_MS, type LocalDate } from '@tracker/core';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { getToday } from './clock';
import type { Unsubscribe } from './emitter';
import { useServices } from './services-context';

/** Timers do not run while the app is suspended, so returning to the foreground also counts as a tick. */
function useTickSubscription(intervalMs: number): (onTick: () => void) => Unsubscribe {
  const { appLifecycle } = useServices();
  return useCallback(
    (onTick) => {
      const interval = setInterval(onTick, intervalMs);
      const unsubscribe = appLifecycle.subscribe(onTick);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [appLifecycle, intervalMs],
  );
}

/** Re-renders the calling component every `intervalMs`, so keep that component small. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const subscribe = useTickSubscription(intervalMs);
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => subscribe(() => setNow(clock.getNow())), [subscribe, clock]);
  return now;
}

/** Re-renders only when the local date changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(useTickSubscription(MINUTE_MS), () => getToday(clock));
}
