import type { SyncStatus } from '../../lib/sync/syncStatus';
import type { IconName } from '../common/Icon';

export const SYNC_STATUS_ICONS: Record<SyncStatus, IconName> = {
  upToDate: 'cloud-done-outline',
  syncing: 'sync-outline',
  pending: 'cloud-upload-outline',
  firstSync: 'cloud-download-outline',
  firstSyncInterrupted: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  failed: 'cloud-offline-outline',
  rejected: 'alert-circle-outline',
  uploadsPaused: 'pause-circle-outline',
  signInRequired: 'key-outline',
  updateRequired: 'arrow-up-circle-outline',
};
