import type { SqlExecutor } from '../database';

export interface FishedSpot {
  id: string;
  name: string;
  deleted: boolean;
  lastFishedAt: number;
  utcOffsetMinutes: number;
}

/** Returns the spots that have a session, deleted ones included, most recently fished first. */
export async function listFishedSpots(executor: SqlExecutor): Promise<FishedSpot[]> {
  const rows = await executor.getAll<Omit<FishedSpot, 'deleted'> & { deleted: number }>(
    `SELECT
       spots.id, spots.name, spots.deleted,
       sessions.started_at AS lastFishedAt, sessions.utc_offset_minutes AS utcOffsetMinutes
     FROM spots
     CROSS JOIN sessions ON sessions.id = (
       SELECT id FROM sessions WHERE spot_id = spots.id ORDER BY started_at DESC LIMIT 1
     )
     ORDER BY sessions.started_at DESC`,
  );
  return rows.map((row) => ({ ...row, deleted: row.deleted === 1 }));
}
