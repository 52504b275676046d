import type { Coordinates } from '../../domain/records';
import type { SqlExecutor } from '../database';

/** A catch with no weather snapshot, at the position of its spot. */
export interface PendingCatch extends Coordinates {
  catchId: string;
  sessionId: string;
  snapshotId: string;
  at: number;
}

interface PendingCatchFilter {
  /** False leaves out the catches that have no unsynced change. */
  shouldIncludeSynced: boolean;
  limit: number;
}

/** Returns the catches with the fewest failed requests first, and among those the newest. */
export function listPendingCatches(
  executor: SqlExecutor,
  { shouldIncludeSynced, limit }: PendingCatchFilter,
): Promise<PendingCatch[]> {
  // CROSS JOIN fixes the join order, so that only the queue is scanned.
  return executor.getAll(
    `SELECT
       catches.id AS catchId, catches.session_id AS sessionId,
       pending_weather.snapshot_id AS snapshotId, catches.at, spots.lat, spots.lon
     FROM pending_weather
     CROSS JOIN sync_meta
       ON sync_meta.record_type = 'catch' AND sync_meta.record_id = pending_weather.catch_id
     CROSS JOIN catches ON catches.id = pending_weather.catch_id
     CROSS JOIN sessions ON sessions.id = catches.session_id
     CROSS JOIN spots ON spots.id = sessions.spot_id
     WHERE sync_meta.dirty = 1 OR :shouldIncludeSynced
     ORDER BY pending_weather.failure_count, catches.at DESC
     LIMIT :limit`,
    { shouldIncludeSynced: Number(shouldIncludeSynced), limit },
  );
}

/** False once the catch has been deleted or re-timed, or sync has delivered its snapshot. */
export async function isWeatherPending(
  executor: SqlExecutor,
  { catchId, snapshotId }: PendingCatch,
): Promise<boolean> {
  const row = await executor.getFirst(
    'SELECT 1 FROM pending_weather WHERE catch_id = :catchId AND snapshot_id = :snapshotId',
    { catchId, snapshotId },
  );
  return row !== null;
}

export function recordWeatherFailure(executor: SqlExecutor, catchId: string): Promise<void> {
  return executor.runStatement(
    'UPDATE pending_weather SET failure_count = failure_count + 1 WHERE catch_id = :catchId',
    { catchId },
  );
}
