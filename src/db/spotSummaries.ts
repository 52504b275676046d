import type { SpotWithTotals } from '../domain/spotSummary';
import type { SqlExecutor } from './database';

type SpotWithTotalsRow = Omit<SpotWithTotals, 'sectors' | 'deleted'> & { sectors: string };

/** Leaves out deleted spots. */
export async function listSpotsWithTotals(executor: SqlExecutor): Promise<SpotWithTotals[]> {
  const rows = await executor.getAll<SpotWithTotalsRow>(
    `SELECT
       spots.id, spots.name, spots.lat, spots.lon, spots.sectors, spots.created_at AS createdAt,
       COUNT(sessions.started_at) AS sessionCount,
       AVG(sessions.rating) AS averageRating,
       MAX(sessions.started_at) AS lastFishedAt
     FROM spots
     LEFT JOIN sessions ON sessions.spot_id = spots.id
     WHERE spots.deleted = 0
     GROUP BY spots.id`,
  );
  return rows.map((row) => ({
    ...row,
    sectors: JSON.parse(row.sectors) as string[],
    deleted: false,
  }));
}
