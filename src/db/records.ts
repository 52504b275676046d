import { RuleError } from '../domain/errors';
import { TOMBSTONE_VERSION, type RecordByType, type RecordType } from '../domain/records';
import { listChildRecords } from './cascades';
import type { SqlExecutor } from './database';
import { RECORD_TABLES } from './recordTables';

export async function findRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<RecordByType[Type] | null> {
  const [record] = await RECORD_TABLES[type].listRowsByIds(executor, [id]);
  return record ?? null;
}

export async function getRecord<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const record = await findRecord(executor, type, id);
  if (record === null) throw new RuleError('recordNotFound', `No ${type} has id ${id}`);
  return record;
}

/** Writes local changes together with their SyncMeta rows, which queue them for the next push. */
export async function saveRecords<Type extends RecordType>(
  transaction: SqlExecutor,
  type: Type,
  records: readonly RecordByType[Type][],
  now: number,
): Promise<void> {
  if (records.length === 0) return;
  await RECORD_TABLES[type].upsertRows(transaction, records);
  await transaction.runBatch(
    `INSERT INTO sync_meta (record_type, record_id, version, updated_at, dirty)
     VALUES (:type, :id, 1, :now, 1)
     ON CONFLICT DO UPDATE
     SET version = version + 1, updated_at = :now, dirty = 1, rejection_reason = NULL`,
    records.map(({ id }) => ({ type, id, now })),
  );
}

/** Deletes records and the records that they cascade to, leaving a dirty tombstone for each. */
export async function deleteRecords(
  transaction: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
  now: number,
): Promise<void> {
  if (ids.length === 0) return;
  const children = await listChildRecords(transaction, type, ids);
  for (const group of [{ type, ids }, ...children]) {
    await deleteRows(transaction, group.type, group.ids);
    await transaction.runStatement(
      `INSERT OR REPLACE INTO sync_meta (record_type, record_id, version, updated_at, dirty)
       SELECT :type, value, :version, :now, 1 FROM json_each(:ids)`,
      { type: group.type, ids: JSON.stringify(group.ids), version: TOMBSTONE_VERSION, now },
    );
  }
}

/** Leaves SyncMeta unchanged and does not cascade. Local deletions go through `deleteRecords`. */
export function deleteRows(
  transaction: SqlExecutor,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  return transaction.runStatement(
    `DELETE FROM ${RECORD_TABLES[type].name} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
}
