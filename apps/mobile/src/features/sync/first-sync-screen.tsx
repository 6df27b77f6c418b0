import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount, useAccountManager } from '../../data/account/account-context';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/skeleton';
import { RADII } from '../../ui/theme/metrics';

/** Shown after sign-in until the profile arrives or the first pull ends. */
export function FirstSyncScreen(): ReactNode {
  const accountManager = useAccountManager();
  const { sync } = useAccount();
  const { isOffline, isSyncing } = useStore(sync.status);

  if (!isOffline) {
    return (
      <Screen>
        <Skeleton>
          <SkeletonBlock width={140} height={38} />
          <SkeletonBlock height={180} radius={RADII.card} />
          <SkeletonBlock height={240} radius={RADII.card} />
          <SkeletonRows count={3} />
        </Skeleton>
      </Screen>
    );
  }
  const footer = (
    <>
      <Button label="Try again" isBusy={isSyncing} onPress={() => sync.syncNow()} />
      <TextButton label="Sign out" color="textSecondary" onPress={() => void accountManager.signOut()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon={CloudOff}
        title="We couldn’t fetch your training"
        message="This phone needs a connection once. After that, it works offline."
      />
    </Screen>
  );
}
