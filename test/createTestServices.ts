import { hash, randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/billing/fakeBilling';
import { UNRESTRICTED_EXACT_ALARMS } from '../src/services/exactAlarms';
import type { Services } from '../src/services/services';
import { buildEntitlement } from './builders';
import { createFakeDeviceStatus } from './fakes/fakeDeviceStatus';
import { createFakeDialogs } from './fakes/fakeDialogs';
import { createFakeMaps } from './fakes/fakeMaps';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createFakePermission } from './fakes/fakePermission';
import { createFakePhotoPicker, createMemoryPhotoStore } from './fakes/fakePhotos';
import { createFakeRodWidgets } from './fakes/fakeRodWidgets';
import { createFakeSecureStore } from './fakes/fakeSecureStore';
import { createFakeSharing } from './fakes/fakeSharing';
import { createFakeWatchConnection } from './fakes/fakeWatchConnection';
import { createMemoryDatabaseFiles } from './sqliteConnection';

export type TestServices = ReturnType<typeof createTestServices>;

/** axios refuses this scheme, so a test with no server opens no connection. */
const UNREACHABLE_API_URL = 'unreachable://api';

/** One simulated device, in plain Node. It is online only if it is given an `apiUrl`. */
export function createTestServices(apiUrl?: string) {
  const secureStore = createFakeSecureStore();
  const photoFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  const reportedErrors: unknown[] = [];

  const services = {
    apiUrl: apiUrl ?? UNREACHABLE_API_URL,
    getCurrentTime: () => Date.now(),
    createId: (): string => randomUUID(),
    hashText: async (text: string) => hash('sha256', text),
    reportError: (error: unknown) => void reportedErrors.push(error),
    getLanguageTags: () => ['en-GB'],
    openSystemSettings: () => undefined,
    playHaptic: () => undefined,
    playAlarm: () => Promise.resolve(),
    getPhotoStore: (storageKey: string) => createMemoryPhotoStore(photoFiles, storageKey),
    databaseFiles: createMemoryDatabaseFiles(),
    secureStore,
    deviceStatus: createFakeDeviceStatus(apiUrl !== undefined),
    dialogs: createFakeDialogs(),
    locator: {
      ...createFakePermission('granted'),
      getPosition: async () => ({ lat: 51.69, lon: -1.69 }),
    },
    maps: createFakeMaps(),
    notifier: createFakeNotifier(),
    photoPicker: createFakePhotoPicker(),
    billing: createFakeBilling(secureStore, { initialEntitlement: buildEntitlement() }),
    exactAlarms: UNRESTRICTED_EXACT_ALARMS,
    rodWidgets: createFakeRodWidgets(),
    sharing: createFakeSharing(),
    watchConnection: createFakeWatchConnection(),
    // A screen test finds this component by type and calls its props.
    DateTimePicker: () => null,
  } satisfies Services;

  return { ...services, photoFiles, reportedErrors };
}
