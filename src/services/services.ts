import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DatabaseFiles, DeviceStatus, HapticType, Locator, SecureStore } from './device';
import type { Dialogs } from './dialogs';
import type { ExactAlarms } from './exactAlarms';
import type { MapService } from './maps';
import type { Notifier } from './notifier';
import type { PhotoPicker, PhotoStore } from './photos';
import type { RodWidgets } from './rodWidgets';
import type { Sharing } from './sharing';
import type { WatchConnection } from './watchConnection';

/** Everything that the app needs from its environment. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  getCurrentTime: () => number;
  createId: () => string;
  /** Returns the SHA-256 digest in hexadecimal. */
  hashText: (text: string) => Promise<string>;
  /** Receives the errors that no screen shows, and the causes of those that one does. */
  reportError: (error: unknown) => void;
  /** Returns BCP 47 tags, in the user's order of preference. */
  getLanguageTags: () => readonly string[];
  openSystemSettings: () => void;
  playHaptic: (type: HapticType) => void;
  playAlarm: () => Promise<void>;
  getPhotoStore: (storageKey: string) => PhotoStore;
  databaseFiles: DatabaseFiles;
  secureStore: SecureStore;
  deviceStatus: DeviceStatus;
  dialogs: Dialogs;
  locator: Locator;
  maps: MapService;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  billing: Billing;
  exactAlarms: ExactAlarms;
  rodWidgets: RodWidgets;
  sharing: Sharing;
  watchConnection: WatchConnection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
