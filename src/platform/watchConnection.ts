import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import {
  NULL_WATCH_CONNECTION,
  type StoredWatchCommand,
  type WatchConnection,
} from '../services/watchConnection';

/** Implemented in modules/watch-connection, for iOS only. */
interface WatchConnectionModule {
  publishContext: (contextJson: string) => Promise<void>;
  listCommands: () => Promise<StoredWatchCommand[]>;
  removeCommand: (commandId: string) => Promise<void>;
  addListener: (eventName: 'onCommandStored', listener: () => void) => { remove: () => void };
}

export function createPhoneWatchConnection(): WatchConnection {
  if (Platform.OS === 'android') return NULL_WATCH_CONNECTION;

  const nativeModule = requireNativeModule<WatchConnectionModule>('WatchConnection');
  return {
    publishContext: (context) => nativeModule.publishContext(JSON.stringify(context)),
    listCommands: () => nativeModule.listCommands(),
    removeCommand: (commandId) => nativeModule.removeCommand(commandId),
    subscribeToCommands(listener) {
      const subscription = nativeModule.addListener('onCommandStored', listener);
      return () => subscription.remove();
    },
  };
}
