import { createStore } from 'zustand/vanilla';
import { createListeners } from './createListeners';

export function createFakeDeviceStatus(isOnline: boolean) {
  const isOnlineStore = createStore(() => isOnline);
  const foreground = createListeners();
  return {
    isOnline: isOnlineStore.getState,
    setOnline: isOnlineStore.setState,
    subscribeToConnectivity: isOnlineStore.subscribe,
    subscribeToForeground: foreground.addListener,
    enterForeground: foreground.notifyListeners,
  };
}
