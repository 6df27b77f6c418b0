import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount, useAccountManager } from '../../data/account/account-context';
import { describeRequestError } from '../../data/api-client';
import { useQueueLength } from '../../data/hooks';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Text } from '../../ui/text';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const accountManager = useAccountManager();
  const unsentCount = useQueueLength('queued') + useQueueLength('failed');
  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        unsentCount > 0
          ? 'Some changes haven’t synced yet. They stay on this phone and will sync when you sign in here again.'
          : 'Everything is synced. Your training will be here when you sign in again.'
      }
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      onConfirm={() => void accountManager.signOut()}
      onClose={onClose}
    />
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const accountManager = useAccountManager();
  const account = useAccount();
  const deletion = useMutation({ mutationFn: () => accountManager.deleteAccount(account) });
  return (
    <ConfirmSheet
      isDestructive
      title="Delete your account?"
      message="Every session, record and setting will be erased from our servers and from this phone. This can’t be undone."
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isBusy={deletion.isPending}
      error={deletion.error && describeRequestError(deletion.error)}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <Text color="textSecondary">
        If you subscribe, the App Store or Google Play keeps billing you until you cancel there.
      </Text>
    </ConfirmSheet>
  );
}
