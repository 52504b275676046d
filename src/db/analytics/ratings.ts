import { TOP_COUNT, type SpotRating } from '../../domain/analytics/report';
import type { SqlExecutor } from '../database';
import { SESSION_IN_SCOPE_SQL, type ReportScope } from './scope';

export function listTopSpots(executor: SqlExecutor, scope: ReportScope): Promise<SpotRating[]> {
  return executor.getAll(
    `SELECT
       spots.id AS spotId, spots.name AS spotName, NULL AS sector,
       AVG(sessions.rating) AS averageRating, COUNT(*) AS ratingCount
     FROM sessions
     CROSS JOIN spots ON spots.id = sessions.spot_id
     WHERE ${SESSION_IN_SCOPE_SQL} AND sessions.rating IS NOT NULL AND NOT spots.deleted
     GROUP BY spots.id
     ORDER BY averageRating DESC, ratingCount DESC, spots.id
     LIMIT ${TOP_COUNT}`,
    scope,
  );
}

export function listTopSectors(executor: SqlExecutor, scope: ReportScope): Promise<SpotRating[]> {
  return executor.getAll(
    `SELECT
       spots.id AS spotId, spots.name AS spotName, MIN(sessions.sector) AS sector,
       AVG(sessions.rating) AS averageRating, COUNT(*) AS ratingCount
     FROM sessions
     CROSS JOIN spots ON spots.id = sessions.spot_id
     WHERE ${SESSION_IN_SCOPE_SQL} AND sessions.rating IS NOT NULL AND NOT spots.deleted
       AND sessions.sector_key <> ''
     GROUP BY spots.id, sessions.sector_key
     ORDER BY averageRating DESC, ratingCount DESC, spots.id, sessions.sector_key
     LIMIT ${TOP_COUNT}`,
    scope,
  );
}
