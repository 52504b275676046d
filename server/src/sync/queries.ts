import type { Pool, PoolClient } from 'pg';

import { getCatchId, getSessionId } from './parents.js';
import { type RecordKey, type SyncRecord, TOMBSTONE_VERSION } from './recordSchema.js';

export type RecordChange = RecordKey & { deleted: boolean };
type SequencedRecord = SyncRecord & { changeSequence: number };

const RECORD_COLUMNS = `
  type, id, version, data, data IS NULL AS deleted,
  to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"`;

/**
 * Writes each of `records` that wins against the stored row, and returns those written. Their keys
 * must be distinct. Uses the `records.length` change sequences that follow `lastSequence`.
 */
export async function upsertRecords(
  client: PoolClient,
  userId: string,
  records: SyncRecord[],
  lastSequence: number,
): Promise<RecordChange[]> {
  const { rows } = await client.query<RecordChange>({
    name: 'upsert_records',
    text: `INSERT INTO records
             (user_id, type, id, version, updated_at, data, session_id, catch_id, change_sequence)
           SELECT $1, type, id, version, updated_at, data, session_id, catch_id, $2 + ordinality
           FROM unnest($3::text[], $4::uuid[], $5::integer[], $6::timestamptz[], $7::json[],
                       $8::uuid[], $9::uuid[])
             WITH ORDINALITY AS batch (type, id, version, updated_at, data, session_id, catch_id)
           ON CONFLICT (user_id, type, id) DO UPDATE
           SET version = excluded.version,
               updated_at = excluded.updated_at,
               data = excluded.data,
               session_id = excluded.session_id,
               catch_id = excluded.catch_id,
               change_sequence = excluded.change_sequence
           WHERE (excluded.version, excluded.updated_at) > (records.version, records.updated_at)
           RETURNING type, id, data IS NULL AS deleted`,
    values: [
      userId,
      lastSequence,
      records.map((record) => record.type),
      records.map((record) => record.id),
      records.map((record) => record.version),
      records.map((record) => new Date(record.updatedAt).toISOString()),
      records.map((record) => record.data && JSON.stringify(record.data)),
      records.map(getSessionId),
      records.map(getCatchId),
    ],
  });
  return rows;
}

/**
 * Turns the children of the deleted records among `parentKeys` into tombstones, and returns them.
 * Uses one change sequence after `lastSequence` for each.
 */
export async function deleteOrphans(
  client: PoolClient,
  userId: string,
  parentKeys: RecordKey[],
  lastSequence: number,
): Promise<RecordChange[]> {
  const { rows } = await client.query<RecordChange>(
    `WITH deleted_parents AS (
       SELECT type, id
       FROM unnest($3::text[], $4::uuid[]) AS parent_keys (type, id)
       JOIN records USING (type, id)
       WHERE user_id = $1 AND data IS NULL
     ),
     orphans AS (
       SELECT type, id, row_number() OVER () AS ordinality
       FROM records
       WHERE user_id = $1
         AND (session_id = ANY (ARRAY(SELECT id FROM deleted_parents WHERE type = 'session'))
           OR catch_id = ANY (ARRAY(SELECT id FROM deleted_parents WHERE type = 'catch')))
     )
     UPDATE records
     SET version = $5, updated_at = now(), data = NULL, session_id = NULL, catch_id = NULL,
         change_sequence = $2 + orphans.ordinality
     FROM orphans
     WHERE records.user_id = $1 AND records.type = orphans.type AND records.id = orphans.id
     RETURNING records.type, records.id, true AS deleted`,
    [
      userId,
      lastSequence,
      parentKeys.map((key) => key.type),
      parentKeys.map((key) => key.id),
      TOMBSTONE_VERSION,
    ],
  );
  return rows;
}

export async function listRecordsByKey(
  client: PoolClient,
  userId: string,
  keys: RecordKey[],
): Promise<SyncRecord[]> {
  const { rows } = await client.query<SyncRecord>(
    `SELECT ${RECORD_COLUMNS}
     FROM unnest($2::text[], $3::uuid[]) AS keys (type, id)
     JOIN records USING (type, id)
     WHERE user_id = $1`,
    [userId, keys.map((key) => key.type), keys.map((key) => key.id)],
  );
  return rows;
}

export async function listChangedRecords(
  pool: Pool,
  userId: string,
  sinceSequence: number,
  limit: number,
): Promise<SequencedRecord[]> {
  const { rows } = await pool.query<SequencedRecord>(
    `SELECT ${RECORD_COLUMNS}, change_sequence::float8 AS "changeSequence"
     FROM records
     WHERE user_id = $1 AND change_sequence > $2
     ORDER BY change_sequence
     LIMIT $3`,
    [userId, sinceSequence, limit],
  );
  return rows;
}

export async function updateChangeSequence(
  client: PoolClient,
  userId: string,
  changeSequence: number,
): Promise<void> {
  await client.query('UPDATE users SET change_sequence = $2 WHERE id = $1', [
    userId,
    changeSequence,
  ]);
}

export async function rotateSyncEpoch(pool: Pool): Promise<void> {
  await pool.query('UPDATE sync_state SET sync_epoch = gen_random_uuid()');
}
