import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

export function useIsOnline(): boolean {
  const { deviceStatus } = useServices();
  return useSyncExternalStore(deviceStatus.subscribeToConnectivity, deviceStatus.isOnline);
}
