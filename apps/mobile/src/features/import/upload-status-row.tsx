import { formatCount } from '@tracker/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useAccount } from '../../data/account/account-context';
import { useIsOffline } from '../../data/hooks';
import type { SyncState } from '../../data/store/sync-queue';
import { ListRow } from '../../ui/list';

function useSyncStateCount(ids: readonly string[], state: SyncState): number {
  const { queue } = useAccount().store;
  return useSyncExternalStore(
    queue.subscribe,
    () => ids.filter((id) => queue.getSyncState(id) === state).length,
  );
}

export function UploadStatusRow({ sessionIds }: { sessionIds: readonly string[] }): ReactNode {
  const isOffline = useIsOffline();
  const queuedCount = useSyncStateCount(sessionIds, 'queued');
  const failedCount = useSyncStateCount(sessionIds, 'failed');
  if (queuedCount > 0) {
    return isOffline ? (
      <ListRow icon={CloudOff} title="Saved on this phone" subtitle="It syncs when you’re back online" />
    ) : (
      <ListRow
        icon={CloudUpload}
        title={`Syncing ${formatCount(queuedCount, 'workout')}`}
        subtitle="You can leave this screen"
      />
    );
  }
  return failedCount > 0 ? (
    <ListRow
      icon={CloudAlert}
      title={`${formatCount(failedCount, 'workout')} didn’t sync`}
      subtitle="Saved on this phone. Retry from Home."
    />
  ) : (
    <ListRow icon={CloudCheck} title="Synced to your account" subtitle="Ready on all your devices" />
  );
}
