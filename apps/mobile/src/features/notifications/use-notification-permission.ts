import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../data/account/account-context';
import type { NotificationPermission } from '../../platform/notifications';
import { useServices } from '../../platform/services-context';
import { requestNotificationPermission } from './notification-service';

interface PermissionControl {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** The query runs again when the app returns to the foreground, as it does from the system's settings. */
export function useNotificationPermission(): PermissionControl {
  const account = useAccount();
  const services = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.notifications.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => requestNotificationPermission(account, services),
    onSettled: () => refetch(),
  });
  return { permission, requestPermission: () => request.mutate() };
}
