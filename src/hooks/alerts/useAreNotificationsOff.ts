import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { SYSTEM_QUERY_KEY } from '../log/queryClient';

/** False while the permission is loading. */
export function useAreNotificationsOff(): boolean {
  const { notifier } = useServices();
  const permissionQuery = useQuery({
    queryKey: [SYSTEM_QUERY_KEY, 'notificationPermission'],
    queryFn: notifier.getPermission,
  });
  return !permissionQuery.isPending && permissionQuery.data !== 'granted';
}
