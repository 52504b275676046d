import type { Bite, Rod } from '../../domain/records';
import type { SqlExecutor } from '../database';

const SELECT_BITES = `
  SELECT
    id, session_id AS sessionId, rod_id AS rodId, cast_id AS castId, at,
    utc_offset_minutes AS utcOffsetMinutes, outcome
  FROM bites`;

export function upsertBites(executor: SqlExecutor, bites: readonly Bite[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO bites (
       id, session_id, rod_id, cast_id, at, utc_offset_minutes, outcome
     ) VALUES (
       :id, :sessionId, :rodId, :castId, :at, :utcOffsetMinutes, :outcome
     )`,
    bites,
  );
}

export function listBitesByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Bite[]> {
  return executor.getAll(`${SELECT_BITES} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionBites(executor: SqlExecutor, sessionId: string): Promise<Bite[]> {
  return executor.getAll(`${SELECT_BITES} WHERE session_id = :sessionId ORDER BY at, id`, {
    sessionId,
  });
}

/** Returns the rod's last bite at or before the instant `at`. */
export function findLatestBite(executor: SqlExecutor, rod: Rod, at: number): Promise<Bite | null> {
  return executor.getFirst(
    `${SELECT_BITES}
     WHERE session_id = :sessionId AND rod_id = :rodId AND at <= :at
     ORDER BY at DESC
     LIMIT 1`,
    { sessionId: rod.sessionId, rodId: rod.id, at },
  );
}
