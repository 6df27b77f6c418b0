import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import type { LiveMetrics } from './engine/live-metrics';
import type { Recorder } from './engine/recorder';
import { getRecorder } from './recorder-service';

export function useRecorder(): Recorder {
  return getRecorder(useAccount().store, useServices());
}

/** Re-renders the calling component about once a second, except in the background, where that would waste power. */
export function useLiveMetrics(): LiveMetrics | null {
  const { appLifecycle } = useServices();
  const { metrics } = useRecorder();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let isVisible = true;
      const subscriptions = [
        appLifecycle.subscribe((isForeground) => {
          isVisible = isForeground;
          onChange();
        }),
        metrics.subscribe(() => {
          if (isVisible) onChange();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [appLifecycle, metrics],
  );
  return useSyncExternalStore(subscribe, metrics.getState);
}
