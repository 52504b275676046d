import type { SecureStore } from '../../services/device';

export interface Credentials {
  token: string;
  user: { id: string; email: string };
}

const STORAGE_KEY = 'bankstick.credentials';

export async function readCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export function writeCredentials(
  secureStore: SecureStore,
  credentials: Credentials,
): Promise<void> {
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
}

export function deleteCredentials(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(STORAGE_KEY);
}
