import { TOMBSTONE_VERSION, type RecordType } from '../../domain/records';
import type { RecordKey, SyncMeta } from '../../domain/recordVersions';
import type { SqlExecutor } from '../database';

export type StoredSyncMeta = SyncMeta & { dirty: 0 | 1 };
export type RejectedRecord = SyncMeta & { reason: string };

const SYNC_META_COLUMNS = 'record_type AS type, record_id AS id, version, updated_at AS updatedAt';

export function listSyncMetaByIds(
  executor: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
): Promise<StoredSyncMeta[]> {
  return executor.getAll(
    `SELECT ${SYNC_META_COLUMNS}, dirty FROM sync_meta
     WHERE record_type = :type AND record_id IN (SELECT value FROM json_each(:ids))`,
    { type, ids: JSON.stringify(ids) },
  );
}

/** Returns the dirty records that the server has not rejected, in key order. */
export function listPendingSyncMeta(
  executor: SqlExecutor,
  limit: number,
  afterKey?: RecordKey,
): Promise<SyncMeta[]> {
  return executor.getAll(
    `SELECT ${SYNC_META_COLUMNS} FROM sync_meta
     WHERE dirty = 1 AND rejection_reason IS NULL AND (record_type, record_id) > (:type, :id)
     ORDER BY record_type, record_id
     LIMIT :limit`,
    { limit, type: afterKey?.type ?? '', id: afterKey?.id ?? '' },
  );
}

/** Most recently changed first. */
export function listRejectedRecords(
  executor: SqlExecutor,
  limit: number,
): Promise<RejectedRecord[]> {
  return executor.getAll(
    `SELECT ${SYNC_META_COLUMNS}, rejection_reason AS reason FROM sync_meta
     WHERE dirty = 1 AND rejection_reason IS NOT NULL
     ORDER BY updated_at DESC
     LIMIT :limit`,
    { limit },
  );
}

/** Returns the elements of `ids` that have a tombstone. */
export async function listDeletedIds(
  executor: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    `SELECT record_id AS id FROM sync_meta
     WHERE record_type = :type
       AND record_id IN (SELECT value FROM json_each(:ids))
       AND version = :version`,
    { type, ids: JSON.stringify(ids), version: TOMBSTONE_VERSION },
  );
  return rows.map(({ id }) => id);
}

/** Stores versions that came from the server, so they are not dirty. */
export function upsertRemoteSyncMeta(
  executor: SqlExecutor,
  entries: readonly SyncMeta[],
): Promise<void> {
  const rows = entries.map(({ type, id, version, updatedAt }) => ({
    type,
    id,
    version,
    updatedAt,
  }));
  return executor.runStatement(
    `INSERT OR REPLACE INTO sync_meta (record_type, record_id, version, updated_at, dirty)
     SELECT value ->> 'type', value ->> 'id', value ->> 'version', value ->> 'updatedAt', 0
     FROM json_each(:rows)`,
    { rows: JSON.stringify(rows) },
  );
}

/** A record that was edited after it was sent has a higher version, and stays dirty. */
export function markRecordsAccepted(
  executor: SqlExecutor,
  sentEntries: readonly SyncMeta[],
): Promise<void> {
  return executor.runStatement(
    `UPDATE sync_meta SET dirty = 0
     FROM json_each(:sentEntries) AS sent
     WHERE record_type = sent.value ->> 'type'
       AND record_id = sent.value ->> 'id'
       AND version = sent.value ->> 'version'`,
    { sentEntries: JSON.stringify(sentEntries) },
  );
}

/** A record that was edited after it was sent has a higher version, and is pushed again. */
export function markRecordsRejected(
  executor: SqlExecutor,
  sentEntries: readonly RejectedRecord[],
): Promise<void> {
  return executor.runBatch(
    `UPDATE sync_meta SET rejection_reason = :reason
     WHERE record_type = :type AND record_id = :id AND version = :version`,
    sentEntries,
  );
}

export function clearRejections(executor: SqlExecutor): Promise<void> {
  return executor.runStatement(
    'UPDATE sync_meta SET rejection_reason = NULL WHERE dirty = 1 AND rejection_reason IS NOT NULL',
  );
}

export function markAllRecordsDirty(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('UPDATE sync_meta SET dirty = 1');
}
