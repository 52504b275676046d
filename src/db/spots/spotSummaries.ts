import type { SpotWithLastVisit, SpotWithTotals } from '../../domain/spots/spotSummary';
import type { SqlExecutor } from '../database';
import { parseSpotRow, type SpotRow } from '../tables/spots';

/** Leaves out deleted spots. */
export async function listSpotsWithTotals(executor: SqlExecutor): Promise<SpotWithTotals[]> {
  const rows = await executor.getAll<SpotRow & Omit<SpotWithTotals, keyof SpotRow>>(
    `SELECT
       spots.id, spots.name, spots.lat, spots.lon, spots.sectors, spots.deleted,
       spots.created_at AS createdAt,
       COUNT(sessions.started_at) AS sessionCount,
       AVG(sessions.rating) AS averageRating,
       MAX(sessions.started_at) AS lastFishedAt
     FROM spots
     LEFT JOIN sessions ON sessions.spot_id = spots.id
     WHERE spots.deleted = 0
     GROUP BY spots.id`,
  );
  return rows.map((row) => ({ ...row, ...parseSpotRow(row) }));
}

/** Leaves out deleted spots. Takes one index lookup a spot, where totals read every session. */
export async function listSpotsWithLastVisit(executor: SqlExecutor): Promise<SpotWithLastVisit[]> {
  const rows = await executor.getAll<SpotRow & Pick<SpotWithLastVisit, 'lastFishedAt'>>(
    `SELECT
       id, name, lat, lon, sectors, deleted, created_at AS createdAt,
       (SELECT MAX(started_at) FROM sessions WHERE spot_id = spots.id) AS lastFishedAt
     FROM spots
     WHERE deleted = 0`,
  );
  return rows.map((row) => ({ ...row, ...parseSpotRow(row) }));
}
