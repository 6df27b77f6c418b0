import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationsRow(): ReactNode {
  const { permission } = useNotificationPermission();
  return (
    <ListRow
      icon={Bell}
      title="Notifications"
      value={permission === 'denied' ? 'Off' : undefined}
      hasChevron
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
