import type { RodSetup } from '../../domain/records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { readInBatches } from '../readInBatches';
import { CAST_END_SQL } from '../session/castDuration';
import { CANDIDATE_SESSION_SQL, type ReportScope } from './scope';

const SESSIONS_PER_BATCH = 1000;

/** A grouping key holds no line break, so two setups never share this key. */
export const SETUP_KEY_SQL =
  'casts.rig_key || char(10) || casts.hook_bait_key || char(10) || casts.stick_mix_key';

/** The casts of one setup that have the same first and last local hour. */
export interface CastGroup extends Pick<RodSetup, 'rig' | 'hookBait' | 'stickMix'> {
  setupKey: string;
  firstHour: number;
  /** Counted from the same midnight as `firstHour`, so it can exceed 23. */
  lastHour: number;
  castCount: number;
  durationMs: number;
  /** The sum, over the casts, of the part of `firstHour` before the cast started. */
  beforeStartMs: number;
  /** The sum, over the casts, of the part of `lastHour` after the cast ended. */
  afterEndMs: number;
  lastUsedAt: number;
}

/**
 * Reading casts is most of the cost of a report, so this one pass serves both the hours and the
 * setups. Each batch of sessions has its own groups.
 */
export async function listCastGroups(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<CastGroup[]> {
  const sessions = await executor.getAll<{ id: string }>(
    `SELECT id FROM sessions WHERE ${CANDIDATE_SESSION_SQL}`,
    scope,
  );
  const sessionIds = sessions.map(({ id }) => id);
  const batches = await readInBatches(sessionIds, SESSIONS_PER_BATCH, (batchIds) =>
    listSessionCastGroups(executor, batchIds, scope),
  );
  return batches.flat();
}

/**
 * Casts are clipped to the range. MATERIALIZED makes SQLite look up each cast's end once, and CAST
 * restores integer division where a driver has bound a number as a REAL.
 */
function listSessionCastGroups(
  executor: SqlExecutor,
  sessionIds: readonly string[],
  scope: ReportScope,
): Promise<CastGroup[]> {
  const offsetSql = `casts.utc_offset_minutes * ${MINUTE_MS}`;
  return executor.getAll(
    `WITH
       clipped_casts AS MATERIALIZED (
         SELECT
           ${SETUP_KEY_SQL} AS setupKey, casts.rowid AS cast_rowid, casts.started_at,
           CAST(MAX(:localStart, casts.started_at + ${offsetSql}) AS INTEGER) AS local_start,
           CAST(MIN(:localEnd, ${CAST_END_SQL} + ${offsetSql}) AS INTEGER) AS local_end
         FROM sessions
         CROSS JOIN casts ON casts.session_id = sessions.id
         WHERE sessions.id IN (SELECT value FROM json_each(:sessionIds))
       ),
       cast_groups AS (
         SELECT
           setupKey,
           local_start % ${DAY_MS} / ${HOUR_MS} AS firstHour,
           (local_start % ${DAY_MS} + local_end - local_start) / ${HOUR_MS} AS lastHour,
           COUNT(*) AS castCount,
           SUM(local_end - local_start) AS durationMs,
           SUM(local_start % ${HOUR_MS}) AS beforeStartMs,
           SUM(${HOUR_MS} - local_end % ${HOUR_MS}) AS afterEndMs,
           MAX(started_at) AS lastUsedAt,
           cast_rowid -- Taken from the row that MAX selects.
         FROM clipped_casts
         WHERE local_start < local_end
         GROUP BY firstHour, lastHour, setupKey
       )
     SELECT
       setupKey, firstHour, lastHour, castCount, durationMs, beforeStartMs, afterEndMs, lastUsedAt,
       casts.rig, casts.hook_bait AS hookBait, casts.stick_mix AS stickMix
     FROM cast_groups
     CROSS JOIN casts ON casts.rowid = cast_groups.cast_rowid`,
    { ...scope, sessionIds: JSON.stringify(sessionIds) },
  );
}
