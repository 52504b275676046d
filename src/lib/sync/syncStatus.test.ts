import { NOW } from '../../../test/builders';
import {
  getSyncStatus,
  type ConnectionState,
  type SyncStatus,
  type UploadBacklog,
} from './syncStatus';

type StatusInput = ConnectionState & UploadBacklog;

const UP_TO_DATE_INPUT: StatusInput = {
  isOnline: true,
  isRunning: false,
  lastSyncedAt: NOW,
  failure: null,
  canUpload: true,
  pendingRecordCount: 0,
  pendingPhotoCount: 0,
  rejectedRecordCount: 0,
  rejectedPhotoCount: 0,
};

it.each<[SyncStatus, Partial<StatusInput>]>([
  ['upToDate', {}],
  ['pending', { pendingRecordCount: 1 }],
  ['pending', { pendingPhotoCount: 1 }],
  ['rejected', { rejectedRecordCount: 1 }],
  ['rejected', { rejectedPhotoCount: 1 }],
  ['uploadsPaused', { canUpload: false, pendingRecordCount: 1 }],
  ['failed', { failure: 'requestFailed' }],
  ['syncing', { failure: 'requestFailed', isRunning: true }],
  ['offline', { failure: 'requestFailed', isOnline: false }],
  ['signInRequired', { failure: 'signInRequired' }],
  ['offline', { failure: 'signInRequired', isOnline: false }],
  ['updateRequired', { failure: 'updateRequired', lastSyncedAt: null }],
  ['firstSync', { lastSyncedAt: null }],
  ['firstSyncInterrupted', { lastSyncedAt: null, isOnline: false }],
  ['firstSyncInterrupted', { lastSyncedAt: null, failure: 'requestFailed' }],
])('returns %s for %j', (expectedStatus, overrides) => {
  const input = { ...UP_TO_DATE_INPUT, ...overrides };

  expect(getSyncStatus(input, input)).toBe(expectedStatus);
});
