import { Linking, Platform } from 'react-native';
import type { Services } from '../services/services';
import { createAlarmPlayer } from './alarm';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createPhoneBilling } from './billing';
import { createDeviceStatus } from './deviceStatus';
import { dialogs } from './dialogs';
import { createPhoneExactAlarms } from './exactAlarms';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createPhoneMaps } from './maps/phoneMaps';
import { createNotifier } from './notifier';
import { getPhotoStore } from './photoStore';
import { portableServices } from './portableServices';
import { reportError } from './reportError';
import { createPhoneRodWidgets } from './rodWidgets';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createPhoneWatchConnection } from './watchConnection';

export function createPhoneServices(apiUrl: string): Services {
  return {
    ...portableServices,
    apiUrl,
    openSystemSettings: () => void Linking.openSettings().catch(reportError),
    playAlarm: createAlarmPlayer(),
    getPhotoStore,
    secureStore,
    deviceStatus: createDeviceStatus(),
    dialogs,
    maps: createPhoneMaps(),
    notifier: createNotifier(),
    billing: createPhoneBilling(),
    exactAlarms: createPhoneExactAlarms(),
    rodWidgets: createPhoneRodWidgets(),
    sharing,
    watchConnection: createPhoneWatchConnection(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
