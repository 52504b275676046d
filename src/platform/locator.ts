import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { MINUTE_MS } from '../domain/time';
import type { Locator } from '../services/device';

const POSITION_TIMEOUT_MS = 20_000;
const CACHED_POSITION_LIMITS = { maxAge: MINUTE_MS, requiredAccuracy: 50 };

export const locator: Locator = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const cachedPosition = await Location.getLastKnownPositionAsync(CACHED_POSITION_LIMITS);
    const { coords } = cachedPosition ?? (await requestPosition());
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

/** Lower accuracies rely on Wi-Fi and cell towers, which a lake may not have. */
function requestPosition(): Promise<Location.LocationObject> {
  return pTimeout(Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }), {
    milliseconds: POSITION_TIMEOUT_MS,
  });
}
