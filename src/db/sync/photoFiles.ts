/** `photo_files` has a row for each photo whose file is on this device. It is the upload queue. */
import type { SqlExecutor } from '../database';

/** A `failed` upload is retried. A `rejected` one is not, because the server's answer is final. */
type UploadState = 'pending' | 'done' | 'failed' | 'rejected';

/** Call in the transaction that saves the photo records, after their files are stored. */
export function queuePhotoUploads(
  transaction: SqlExecutor,
  photoIds: readonly string[],
): Promise<void> {
  return transaction.runStatement(
    `INSERT OR IGNORE INTO photo_files (photo_id, upload_state)
     SELECT value, 'pending' FROM json_each(:photoIds)`,
    { photoIds: JSON.stringify(photoIds) },
  );
}

export function queueAllPhotoUploads(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(`UPDATE photo_files SET upload_state = 'pending'`);
}

/** Failed uploads come last and in random order, so one that always fails blocks no other. */
export async function findNextUploadId(executor: SqlExecutor): Promise<string | null> {
  const row = await executor.getFirst<{ photoId: string }>(
    `SELECT photo_id AS photoId
     FROM photo_files
     JOIN photos ON photos.id = photo_id
     WHERE upload_state IN ('pending', 'failed')
     ORDER BY upload_state = 'failed', random()
     LIMIT 1`,
  );
  return row?.photoId ?? null;
}

export function writeUploadState(
  executor: SqlExecutor,
  photoId: string,
  uploadState: UploadState,
): Promise<void> {
  return executor.runStatement(
    `INSERT OR REPLACE INTO photo_files (photo_id, upload_state, orphaned)
     VALUES (:photoId, :uploadState, NOT EXISTS (SELECT 1 FROM photos WHERE id = :photoId))`,
    { photoId, uploadState },
  );
}

/** Returns the ids of the files whose photo record has been deleted. */
export async function listOrphanedFileIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ photoId: string }>(
    'SELECT photo_id AS photoId FROM photo_files WHERE orphaned = 1',
  );
  return rows.map(({ photoId }) => photoId);
}

export function deletePhotoFileRow(executor: SqlExecutor, photoId: string): Promise<void> {
  return executor.runStatement('DELETE FROM photo_files WHERE photo_id = :photoId', { photoId });
}
