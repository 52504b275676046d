import type { Catch } from '../../domain/records';
import { createGroupingKey } from '../../domain/text';
import type { SqlExecutor } from '../database';

const SELECT_CATCHES = `
  SELECT
    id, session_id AS sessionId, rod_id AS rodId, cast_id AS castId, bite_id AS biteId, at,
    utc_offset_minutes AS utcOffsetMinutes, species, weight_kg AS weightKg,
    length_cm AS lengthCm, note, weather_snapshot_id AS weatherSnapshotId
  FROM catches`;

export function upsertCatches(executor: SqlExecutor, catches: readonly Catch[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO catches (
       id, session_id, rod_id, cast_id, bite_id, at, utc_offset_minutes, species, weight_kg,
       length_cm, note, weather_snapshot_id, species_key
     ) VALUES (
       :id, :sessionId, :rodId, :castId, :biteId, :at, :utcOffsetMinutes, :species, :weightKg,
       :lengthCm, :note, :weatherSnapshotId, :speciesKey
     )`,
    catches.map((catchRecord) => ({
      ...catchRecord,
      speciesKey: createGroupingKey(catchRecord.species),
    })),
  );
}

export function listCatchesByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Catch[]> {
  return executor.getAll(`${SELECT_CATCHES} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionCatches(executor: SqlExecutor, sessionId: string): Promise<Catch[]> {
  return executor.getAll(`${SELECT_CATCHES} WHERE session_id = :sessionId ORDER BY at, id`, {
    sessionId,
  });
}

export function findLastCatch(executor: SqlExecutor, sessionId: string): Promise<Catch | null> {
  return executor.getFirst(
    `${SELECT_CATCHES} WHERE session_id = :sessionId ORDER BY at DESC, id DESC LIMIT 1`,
    { sessionId },
  );
}
