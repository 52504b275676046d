import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus } from '../services/device';

export function createDeviceStatus(): DeviceStatus {
  // By default NetInfo polls a third-party URL. Only the link state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => {
    isOnlineStore.setState(isConnected !== false);
  });
  // iOS sends no connectivity event to a suspended app.
  subscribeToForeground(() => void NetInfo.refresh());

  return {
    isOnline: isOnlineStore.getState,
    subscribeToConnectivity: isOnlineStore.subscribe,
    subscribeToForeground,
  };
}

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => {
    subscription.remove();
  };
}
