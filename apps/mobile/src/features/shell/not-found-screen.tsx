import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountManager } from '../../data/account/account-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';
import { clearPendingLink } from './pending-link';

function openHome(): void {
  router.dismissTo('/');
}

function openSignIn(): void {
  clearPendingLink();
  router.dismissTo('/sign-in');
}

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'That link doesn’t lead anywhere',
  message = 'It may be out of date. Your training is where you left it.',
}: NotFoundScreenProps): ReactNode {
  const isSignedIn = useStore(useAccountManager().state, ({ account }) => account !== null);
  const action = isSignedIn
    ? { label: 'Go to Home', onPress: openHome }
    : { label: 'Go to sign-in', onPress: openSignIn };
  return (
    <Screen header={<ScreenHeader onBack={isSignedIn ? undefined : openSignIn} />}>
      <EmptyState icon={SearchX} title={title} message={message} action={action} />
    </Screen>
  );
}

export function SessionNotFoundScreen(): ReactNode {
  return (
    <NotFoundScreen
      title="This session isn’t here"
      message="It was deleted, or it hasn’t synced to this phone yet."
    />
  );
}
