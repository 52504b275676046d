import type { Coordinates } from '../../domain/records';
import type { Locator } from '../../services/device';

/** Never prompts. Resolves to null without the location permission. */
export async function findPosition(locator: Locator): Promise<Coordinates | null> {
  return (await locator.getPermission()) === 'granted' ? locator.getPosition() : null;
}

/** Prompts for the location permission if needed. Resolves to null if it is refused. */
export async function requestPosition(locator: Locator): Promise<Coordinates | null> {
  return (await locator.requestPermission()) === 'granted' ? locator.getPosition() : null;
}
