import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useErrorHandler } from '../common/useErrorHandler';
import { SYSTEM_QUERY_KEY } from '../log/queryClient';

interface ExactAlarmPermission {
  isDenied: boolean;
  openSettings: () => void;
}

export function useExactAlarmPermission(): ExactAlarmPermission {
  const { exactAlarms } = useServices();
  const handleError = useErrorHandler();
  const { data: isAllowed } = useQuery({
    queryKey: [SYSTEM_QUERY_KEY, 'exactAlarms'],
    queryFn: exactAlarms.isAllowed,
  });
  return {
    isDenied: isAllowed === false,
    openSettings: () => void exactAlarms.openSettings().catch(handleError),
  };
}
