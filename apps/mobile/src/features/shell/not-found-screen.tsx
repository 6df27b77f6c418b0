import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenHeader } from '../../ui/screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'That link doesn’t lead anywhere',
  message = 'It may be out of date. Your training is where you left it.',
}: NotFoundScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon={SearchX}
        title={title}
        message={message}
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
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
