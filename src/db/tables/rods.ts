import type { Rod } from '../../domain/records';
import type { SqlExecutor } from '../database';

const SELECT_RODS = `
  SELECT
    id, session_id AS sessionId, slot_index AS slotIndex, name, colour, marker_id AS markerId,
    timer_minutes AS timerMinutes, distance, distance_unit AS distanceUnit, rig,
    hook_bait AS hookBait, stick_mix AS stickMix, groundbait, timer_state AS timerState,
    timer_ends_at AS timerEndsAt, remaining_sec AS remainingSec,
    timer_changed_at AS timerChangedAt
  FROM rods`;

export function upsertRods(executor: SqlExecutor, rods: readonly Rod[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO rods (
       id, session_id, slot_index, name, colour, marker_id, timer_minutes, distance,
       distance_unit, rig, hook_bait, stick_mix, groundbait, timer_state, timer_ends_at,
       remaining_sec, timer_changed_at
     ) VALUES (
       :id, :sessionId, :slotIndex, :name, :colour, :markerId, :timerMinutes, :distance,
       :distanceUnit, :rig, :hookBait, :stickMix, :groundbait, :timerState, :timerEndsAt,
       :remainingSec, :timerChangedAt
     )`,
    rods,
  );
}

export function listRodsByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Rod[]> {
  return executor.getAll(`${SELECT_RODS} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionRods(executor: SqlExecutor, sessionId: string): Promise<Rod[]> {
  return executor.getAll(`${SELECT_RODS} WHERE session_id = :sessionId ORDER BY slot_index, id`, {
    sessionId,
  });
}
