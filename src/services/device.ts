import type { SqlConnection } from '../db/database';
import type { Coordinates } from '../domain/records';
import type { PermissionService } from './permissions';

export interface DatabaseFiles {
  openConnection: (fileName: string) => Promise<SqlConnection>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface Locator extends PermissionService {
  /** Needs the permission. Rejects if the device has no position fix within a timeout. */
  getPosition: () => Promise<Coordinates>;
}

/** Each `subscribe` function returns a function that unsubscribes. */
export interface DeviceStatus {
  /** Whether the device has a network. The server may still be unreachable. */
  isOnline: () => boolean;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  subscribeToForeground: (listener: () => void) => () => void;
}

export type HapticType = 'selection' | 'success' | 'warning';
