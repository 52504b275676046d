import type { UnsyncedCounts } from '../../db/sync/unsyncedCounts';
import type { SyncState } from './syncStore';

/** The states that Home announces. */
export type SyncNoticeStatus =
  'signInRequired' | 'updateRequired' | 'firstSync' | 'firstSyncInterrupted' | 'offline';

export type SyncStatus =
  SyncNoticeStatus | 'syncing' | 'failed' | 'uploadsPaused' | 'pending' | 'rejected' | 'upToDate';

export type ConnectionState = SyncState & { isOnline: boolean };
export type UploadBacklog = UnsyncedCounts & { canUpload: boolean };

export function getSyncNoticeStatus({
  failure,
  isOnline,
  lastSyncedAt,
}: ConnectionState): SyncNoticeStatus | null {
  if (failure === 'updateRequired') return 'updateRequired';
  if (failure === 'signInRequired' && isOnline) return 'signInRequired';
  if (lastSyncedAt === null) {
    return isOnline && failure === null ? 'firstSync' : 'firstSyncInterrupted';
  }
  return isOnline ? null : 'offline';
}

export function getSyncStatus(connection: ConnectionState, backlog: UploadBacklog): SyncStatus {
  const noticeStatus = getSyncNoticeStatus(connection);
  if (noticeStatus !== null) return noticeStatus;
  if (connection.isRunning) return 'syncing';
  if (connection.failure !== null) return 'failed';
  if (!backlog.canUpload) return 'uploadsPaused';
  if (backlog.pendingRecordCount + backlog.pendingPhotoCount > 0) return 'pending';
  if (backlog.rejectedRecordCount + backlog.rejectedPhotoCount > 0) return 'rejected';
  return 'upToDate';
}
