import type { SqlExecutor } from './database';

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
