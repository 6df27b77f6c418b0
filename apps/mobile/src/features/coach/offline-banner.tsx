import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

export function OfflineBanner({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  return (
    <Banner
      icon={CloudOff}
      tone="danger"
      title="Coach is offline — try again"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
