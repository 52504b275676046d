import type { Session, Spot } from '../../domain/records';
import type { SetupUsage } from '../../domain/setup/setupSuggestion';
import type { Tackle } from '../../domain/setup/tackleOptions';
import { createGroupingKey } from '../../domain/text';
import type { SqlExecutor } from '../database';
import { readInBatches } from '../readInBatches';
import { CAST_END_SQL } from '../session/castDuration';

const RECENT_SESSION_COUNT = 30;
const SESSIONS_PER_BATCH = 200;

/** Includes soft-deleted spots, whose sessions remain in the log. */
export function listSpotPositions(
  executor: SqlExecutor,
): Promise<Pick<Spot, 'id' | 'lat' | 'lon'>[]> {
  return executor.getAll('SELECT id, lat, lon FROM spots');
}

/** Covers the ended sessions at the spots `spotIds`. */
export async function listSetupUsages(
  executor: SqlExecutor,
  spotIds: readonly string[],
  now: number,
): Promise<SetupUsage[]> {
  const sessions = await executor.getAll<{ id: string }>(
    `SELECT id
     FROM sessions
     WHERE spot_id IN (SELECT value FROM json_each(:spotIds)) AND state = 'ended'`,
    { spotIds: JSON.stringify(spotIds) },
  );
  const sessionIds = sessions.map(({ id }) => id);
  const batches = await readInBatches(sessionIds, SESSIONS_PER_BATCH, (batchIds) =>
    listSessionSetupUsages(executor, batchIds, now),
  );
  return batches.flat();
}

function listSessionSetupUsages(
  executor: SqlExecutor,
  sessionIds: readonly string[],
  now: number,
): Promise<SetupUsage[]> {
  return executor.getAll(
    `SELECT
       sessions.id AS sessionId, rods.slot_index AS slotIndex, rods.name AS rodName, casts.rig,
       casts.hook_bait AS hookBait, casts.stick_mix AS stickMix, casts.groundbait,
       casts.timer_minutes AS timerMinutes, casts.distance, casts.distance_unit AS distanceUnit,
       SUM(${CAST_END_SQL} - casts.started_at) AS durationMs,
       SUM((SELECT COUNT(*) FROM catches WHERE catches.cast_id = casts.id)) AS catchCount,
       MAX(casts.started_at) AS lastUsedAt
     FROM sessions
     JOIN casts ON casts.session_id = sessions.id
     JOIN rods ON rods.id = casts.rod_id
     WHERE sessions.id IN (SELECT value FROM json_each(:sessionIds))
     GROUP BY
       casts.rod_id, casts.rig_key, casts.hook_bait_key, casts.stick_mix_key,
       casts.groundbait_key, casts.timer_minutes, casts.distance, casts.distance_unit`,
    { sessionIds: JSON.stringify(sessionIds), now },
  );
}

/** Returns the distinct tackle of the latest sessions' casts, most recently used first. */
export function listRecentTackle(executor: SqlExecutor): Promise<Tackle[]> {
  return executor.getAll(
    `SELECT rig, hook_bait AS hookBait, stick_mix AS stickMix, groundbait
     FROM casts
     WHERE session_id IN (SELECT id FROM sessions ORDER BY started_at DESC LIMIT :sessionCount)
     GROUP BY rig, hook_bait, stick_mix, groundbait
     ORDER BY MAX(started_at) DESC`,
    { sessionCount: RECENT_SESSION_COUNT },
  );
}

/** Returns the id of the latest session in this sector that has markers. */
export async function findLastMarkedSessionId(
  executor: SqlExecutor,
  { spotId, sector }: Pick<Session, 'spotId' | 'sector'>,
): Promise<string | null> {
  const row = await executor.getFirst<{ id: string }>(
    `SELECT id
     FROM sessions
     WHERE spot_id = :spotId
       AND sector_key = :sectorKey
       AND EXISTS (SELECT 1 FROM markers WHERE markers.session_id = sessions.id)
     ORDER BY started_at DESC, id DESC
     LIMIT 1`,
    { spotId, sectorKey: createGroupingKey(sector) },
  );
  return row?.id ?? null;
}
