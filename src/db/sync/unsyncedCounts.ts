import type { SqlExecutor } from '../database';

/** What exists only on this device. */
export interface UnsyncedCounts {
  pendingRecordCount: number;
  pendingPhotoCount: number;
  rejectedRecordCount: number;
  rejectedPhotoCount: number;
}

export async function getUnsyncedCounts(executor: SqlExecutor): Promise<UnsyncedCounts> {
  const counts = await executor.getFirst<UnsyncedCounts>(
    `WITH record_counts AS (
       SELECT
         COUNT(*) FILTER (WHERE rejection_reason IS NULL) AS pendingRecordCount,
         COUNT(*) FILTER (WHERE rejection_reason IS NOT NULL) AS rejectedRecordCount
       FROM sync_meta
       WHERE dirty = 1
     ),
     photo_counts AS (
       SELECT
         COUNT(*) FILTER (WHERE upload_state <> 'rejected') AS pendingPhotoCount,
         COUNT(*) FILTER (WHERE upload_state = 'rejected') AS rejectedPhotoCount
       FROM photo_files
       JOIN photos ON photos.id = photo_id
       WHERE upload_state IN ('pending', 'failed', 'rejected')
     )
     SELECT * FROM record_counts, photo_counts`,
  );
  if (counts === null) throw new Error('The aggregate query of unsynced counts returned no row');
  return counts;
}

export async function hasUnsyncedData(executor: SqlExecutor): Promise<boolean> {
  const counts = await getUnsyncedCounts(executor);
  return Object.values(counts).some((count) => count > 0);
}
