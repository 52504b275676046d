import type { SqlExecutor } from '../../db/database';
import { queueAllPhotoUploads } from '../../db/sync/photoFiles';
import { markAllRecordsDirty } from '../../db/sync/syncMeta';
import {
  INITIAL_CURSOR,
  readSyncUserId,
  writeSyncCursor,
  writeSyncUserId,
} from '../../db/sync/syncProgress';

/** Queues the whole log again, for a server that may lack anything that this device holds. */
export async function resetSyncProgress(transaction: SqlExecutor): Promise<void> {
  await markAllRecordsDirty(transaction);
  await queueAllPhotoUploads(transaction);
  await writeSyncCursor(transaction, INITIAL_CURSOR);
}

/** An address gets a new `userId`, and an empty account, after the server has lost the old one. */
export async function linkLogToUser(transaction: SqlExecutor, userId: string): Promise<void> {
  const previousUserId = await readSyncUserId(transaction);
  if (previousUserId === userId) return;
  if (previousUserId !== null) await resetSyncProgress(transaction);
  await writeSyncUserId(transaction, userId);
}
