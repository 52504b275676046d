import type { DeviceStatus } from '../../src/services/device';

export const browserConnectivity: Omit<DeviceStatus, 'subscribeToForeground'> = {
  isOnline: () => navigator.onLine,

  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(
        eventName,
        () => {
          listener(navigator.onLine);
        },
        { signal: controller.signal },
      );
    }
    return () => {
      controller.abort();
    };
  },
};
