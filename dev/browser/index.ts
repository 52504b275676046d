import '@expo/metro-runtime';
import { createAlarmPlayer } from '../../src/platform/alarm';
import { subscribeToForeground } from '../../src/platform/deviceStatus';
import { portableServices } from '../../src/platform/portableServices';
import { registerApp } from '../../src/platform/registerApp';
import { UNRESTRICTED_EXACT_ALARMS } from '../../src/services/exactAlarms';
import type { Services } from '../../src/services/services';
import { NULL_WATCH_CONNECTION } from '../../src/services/watchConnection';
import { getDevelopmentApiUrl } from '../apiUrl';
import { addFakeBilling } from '../billing/addFakeBilling';
import { showBillingMenu } from './billingMenu';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserConnectivity } from './connectivity';
import { browserDialogs, showSiteSettingsHint } from './dialogs';
import { browserMaps } from './maps';
import { createBrowserNotifier } from './notifier';
import { getBrowserPhotoStore } from './photoStore';
import './preview.css';
import { browserSecureStore } from './secureStore';
import { browserSharing } from './sharing';

const services: Omit<Services, 'billing'> = {
  ...portableServices,
  // Browser tests set this key to their own server's address.
  apiUrl: localStorage.getItem('bankstick.dev.apiUrl') ?? getDevelopmentApiUrl(location.hostname),
  openSystemSettings: showSiteSettingsHint,
  playAlarm: createAlarmPlayer(),
  getPhotoStore: getBrowserPhotoStore,
  secureStore: browserSecureStore,
  deviceStatus: { ...browserConnectivity, subscribeToForeground },
  dialogs: browserDialogs,
  maps: browserMaps,
  notifier: createBrowserNotifier(),
  exactAlarms: UNRESTRICTED_EXACT_ALARMS,
  rodWidgets: { publishTimeline: () => Promise.resolve() },
  sharing: browserSharing,
  watchConnection: NULL_WATCH_CONNECTION,
  DateTimePicker: BrowserDateTimePicker,
};

registerApp(addFakeBilling(services, showBillingMenu));
