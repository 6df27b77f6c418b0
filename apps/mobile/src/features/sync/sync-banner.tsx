import { formatCount, getAllSets, sum } from '@tracker/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../data/account/account-context';
import { useHistory, useIsOffline, useQueueLength } from '../../data/hooks';
import { Banner } from '../../ui/banner';

function OfflineBanner(): ReactNode {
  const { store, sync } = useAccount();
  const isServerError = useStore(sync.status, (status) => status.isServerError);
  const history = useHistory();
  const queuedCount = useQueueLength('queued');
  const queuedSessions = history.sessions.filter(({ id }) => store.queue.getSyncState(id) === 'queued');
  const setCount = sum(queuedSessions.map((session) => getAllSets(session).length));
  const subject = setCount > 1 ? formatCount(setCount, 'set') : 'Your changes';
  return (
    <Banner
      icon={CloudOff}
      title={isServerError ? 'Sync is down on our side' : 'You’re offline'}
      message={
        queuedCount > 0
          ? `${subject} are saved here and will sync later.`
          : 'You can keep logging. It will sync later.'
      }
      action={{ label: 'Retry', onPress: () => sync.syncNow() }}
    />
  );
}

/** Renders nothing while sync is healthy. */
export function SyncBanner(): ReactNode {
  const { queue } = useAccount().store;
  const isOffline = useIsOffline();
  const failedCount = useQueueLength('failed');
  if (isOffline) return <OfflineBanner />;
  if (failedCount === 0) return null;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={`${formatCount(failedCount, 'change')} didn’t sync`}
      message="Nothing is lost from this phone, and the rest is syncing."
      action={{ label: 'Retry', onPress: () => queue.retryFailedEntries() }}
    />
  );
}
