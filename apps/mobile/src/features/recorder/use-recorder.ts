import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useServices } from '../../platform/services-context';
import { combineSubscriptions } from '../../platform/subscriptions';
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
      return combineSubscriptions([
        appLifecycle.subscribe((isForeground) => {
          isVisible = isForeground;
          onChange();
        }),
        metrics.subscribe(() => {
          if (isVisible) onChange();
        }),
      ]);
    },
    [appLifecycle, metrics],
  );
  return useSyncExternalStore(subscribe, metrics.getState);
}
