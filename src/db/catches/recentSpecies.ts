import type { SqlExecutor } from '../database';

/** Bounds the scan, so the query takes the same time for a log of any size. */
const RECENT_CATCH_COUNT = 200;

/** Returns the distinct species of the latest catches, most recent first, as last spelt. */
export async function listRecentSpecies(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ species: string }>(
    `SELECT species, MAX(at) AS lastCaughtAt
     FROM (SELECT species, species_key, at FROM catches ORDER BY at DESC LIMIT :catchCount)
     GROUP BY species_key
     ORDER BY lastCaughtAt DESC`,
    { catchCount: RECENT_CATCH_COUNT },
  );
  return rows.map(({ species }) => species);
}
