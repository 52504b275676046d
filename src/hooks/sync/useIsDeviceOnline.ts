import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

export function useIsDeviceOnline(): boolean {
  const { deviceStatus } = useServices();
  return useSyncExternalStore(deviceStatus.subscribeToConnectivity, deviceStatus.isOnline);
}
