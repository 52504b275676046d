import type { Pool, PoolClient } from 'pg';

import { getCatchId, getSessionId } from './parents.js';
import type { RecordKey, SyncRecord } from './recordSchema.js';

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
): Promise<RecordKey[]> {
  const { rows } = await client.query<RecordKey>({
    name: 'upsert_records',
    text: `INSERT INTO records
             (user_id, type, id, version, updated_at, data, session_id, catch_id, change_sequence)
           SELECT $1, type, id, version, to_timestamp(updated_at_ms / 1000),
                  CASE WHEN json_typeof(data) <> 'null' THEN data END,
                  session_id, catch_id, $2 + ordinality
           FROM ROWS FROM (
             unnest($3::text[], $4::uuid[], $5::integer[], $6::float8[], $7::uuid[], $8::uuid[]),
             json_array_elements($9)
           ) WITH ORDINALITY AS batch (type, id, version, updated_at_ms, session_id, catch_id, data)
           ON CONFLICT (user_id, type, id) DO UPDATE
           SET version = excluded.version,
               updated_at = excluded.updated_at,
               data = excluded.data,
               session_id = excluded.session_id,
               catch_id = excluded.catch_id,
               change_sequence = excluded.change_sequence
           WHERE (excluded.version, excluded.updated_at) > (records.version, records.updated_at)
           RETURNING type, id`,
    values: [
      userId,
      lastSequence,
      records.map((record) => record.type),
      records.map((record) => record.id),
      records.map((record) => record.version),
      records.map((record) => Date.parse(record.updatedAt)),
      records.map(getSessionId),
      records.map(getCatchId),
      JSON.stringify(records.map((record) => record.data)),
    ],
  });
  return rows;
}

/** Returns those of `ids` whose record of `type` is a tombstone. */
export async function listDeletedIds(
  client: PoolClient,
  userId: string,
  type: RecordKey['type'],
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) {
    return [];
  }
  const { rows } = await client.query<{ id: string }>(
    'SELECT id FROM records WHERE user_id = $1 AND type = $2 AND id = ANY ($3) AND data IS NULL',
    [userId, type, ids],
  );
  return rows.map((row) => row.id);
}

export async function listChildKeys(
  client: PoolClient,
  userId: string,
  sessionIds: string[],
  catchIds: string[],
): Promise<RecordKey[]> {
  if (sessionIds.length === 0 && catchIds.length === 0) {
    return [];
  }
  const { rows } = await client.query<RecordKey>(
    `SELECT type, id
     FROM records
     WHERE user_id = $1 AND (session_id = ANY ($2) OR catch_id = ANY ($3))`,
    [userId, sessionIds, catchIds],
  );
  return rows;
}

/**
 * Returns the records that have any type and any id of `keys`. A join on exact keys is planned as a
 * quadratic nested loop when the table statistics predate the user's first sync.
 */
export async function listRecordsByKey(
  client: PoolClient,
  userId: string,
  keys: RecordKey[],
): Promise<SyncRecord[]> {
  if (keys.length === 0) {
    return [];
  }
  const { rows } = await client.query<SyncRecord>(
    `SELECT ${RECORD_COLUMNS}
     FROM records
     WHERE user_id = $1 AND type = ANY ($2) AND id = ANY ($3)`,
    [userId, [...new Set(keys.map((key) => key.type))], keys.map((key) => key.id)],
  );
  return rows;
}

export async function listChangedRecords(
  pool: Pool,
  userId: string,
  sinceSequence: number,
  limit: number,
): Promise<SequencedRecord[]> {
  // The subquery hides the limit from the planner, which then reads the index in order. Otherwise
  // it sorts all remaining rows for every page whenever it underestimates the user's row count.
  const { rows } = await pool.query<SequencedRecord>(
    `SELECT ${RECORD_COLUMNS}, change_sequence::float8 AS "changeSequence"
     FROM records
     WHERE user_id = $1 AND change_sequence > $2
     ORDER BY change_sequence
     LIMIT (SELECT $3::integer)`,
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
