import type { Marker } from '../../domain/records';
import type { SqlExecutor } from '../database';

const SELECT_MARKERS = `
  SELECT
    id, session_id AS sessionId, label, distance, distance_unit AS distanceUnit,
    depth_m AS depthM, feature
  FROM markers`;

export function upsertMarkers(executor: SqlExecutor, markers: readonly Marker[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO markers (
       id, session_id, label, distance, distance_unit, depth_m, feature
     ) VALUES (
       :id, :sessionId, :label, :distance, :distanceUnit, :depthM, :feature
     )`,
    markers,
  );
}

export function listMarkersByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Marker[]> {
  return executor.getAll(`${SELECT_MARKERS} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionMarkers(executor: SqlExecutor, sessionId: string): Promise<Marker[]> {
  return executor.getAll(`${SELECT_MARKERS} WHERE session_id = :sessionId ORDER BY label, id`, {
    sessionId,
  });
}
