import type { RatedSession } from '../../domain/spots/ratingHistory';
import type { SectorTotals } from '../../domain/spots/sectors';
import { HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { CAST_END_SQL } from '../session/castDuration';

export interface SpotCatchTotals {
  catchCount: number;
  bestWeightKg: number;
}

/** Returns null if nothing has been caught at the spot. */
export function findSpotCatchTotals(
  executor: SqlExecutor,
  spotId: string,
): Promise<SpotCatchTotals | null> {
  return executor.getFirst(
    `SELECT COUNT(*) AS catchCount, MAX(catches.weight_kg) AS bestWeightKg
     FROM sessions
     JOIN catches ON catches.session_id = sessions.id
     WHERE sessions.spot_id = :spotId
     GROUP BY sessions.spot_id`,
    { spotId },
  );
}

export function listSectorTotals(
  executor: SqlExecutor,
  spotId: string,
  now: number,
): Promise<SectorTotals[]> {
  return executor.getAll(
    `SELECT
       MIN(sessions.sector) AS name,
       COUNT(*) AS sessionCount,
       AVG(sessions.rating) AS averageRating,
       SUM((SELECT COUNT(*) FROM catches WHERE session_id = sessions.id)) AS catchCount,
       TOTAL((
         SELECT TOTAL(${CAST_END_SQL} - casts.started_at)
         FROM casts
         WHERE casts.session_id = sessions.id
       )) / ${HOUR_MS} AS rodHours
     FROM sessions
     WHERE sessions.spot_id = :spotId
     GROUP BY sessions.sector_key`,
    { spotId, now },
  );
}

/** Oldest first. */
export function listRatedSessions(executor: SqlExecutor, spotId: string): Promise<RatedSession[]> {
  return executor.getAll(
    `SELECT started_at AS startedAt, utc_offset_minutes AS utcOffsetMinutes, rating
     FROM sessions
     WHERE spot_id = :spotId AND rating IS NOT NULL
     ORDER BY started_at, id`,
    { spotId },
  );
}
