import type { Cast } from '../../domain/records';
import { createGroupingKey } from '../../domain/text';
import type { SqlExecutor } from '../database';

const SELECT_CASTS = `
  SELECT
    id, session_id AS sessionId, rod_id AS rodId, started_at AS startedAt, ended_at AS endedAt,
    utc_offset_minutes AS utcOffsetMinutes, timer_minutes AS timerMinutes, distance,
    distance_unit AS distanceUnit, rig, hook_bait AS hookBait, stick_mix AS stickMix, groundbait
  FROM casts`;

export function upsertCasts(executor: SqlExecutor, casts: readonly Cast[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO casts (
       id, session_id, rod_id, started_at, ended_at, utc_offset_minutes, timer_minutes, distance,
       distance_unit, rig, hook_bait, stick_mix, groundbait, rig_key, hook_bait_key,
       stick_mix_key, groundbait_key
     ) VALUES (
       :id, :sessionId, :rodId, :startedAt, :endedAt, :utcOffsetMinutes, :timerMinutes,
       :distance, :distanceUnit, :rig, :hookBait, :stickMix, :groundbait, :rigKey, :hookBaitKey,
       :stickMixKey, :groundbaitKey
     )`,
    casts.map((cast) => ({
      rigKey: createGroupingKey(cast.rig),
      hookBaitKey: createGroupingKey(cast.hookBait),
      stickMixKey: createGroupingKey(cast.stickMix),
      groundbaitKey: createGroupingKey(cast.groundbait),
      ...cast,
    })),
  );
}

export function listCastsByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Cast[]> {
  return executor.getAll(`${SELECT_CASTS} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionCasts(executor: SqlExecutor, sessionId: string): Promise<Cast[]> {
  return executor.getAll(`${SELECT_CASTS} WHERE session_id = :sessionId ORDER BY started_at, id`, {
    sessionId,
  });
}

/** Returns the rod's cast that was current at the instant `at`, then the one before it. */
export function listRecentCasts(executor: SqlExecutor, rodId: string, at: number): Promise<Cast[]> {
  return executor.getAll(
    `${SELECT_CASTS}
     WHERE rod_id = :rodId AND started_at <= :at
     ORDER BY started_at DESC, ended_at DESC NULLS FIRST, id DESC
     LIMIT 2`,
    { rodId, at },
  );
}

/** Returns the rod's latest cast that started at or before the instant `at`. */
export async function findCastAtTime(
  executor: SqlExecutor,
  rodId: string,
  at: number,
): Promise<Cast | null> {
  const [cast] = await listRecentCasts(executor, rodId, at);
  return cast ?? null;
}

/** Newest first. A rod has several only after two offline devices have each recast it. */
export function listOpenCasts(executor: SqlExecutor, rodId: string): Promise<Cast[]> {
  return executor.getAll(
    `${SELECT_CASTS} WHERE rod_id = :rodId AND ended_at IS NULL ORDER BY started_at DESC, id DESC`,
    { rodId },
  );
}
