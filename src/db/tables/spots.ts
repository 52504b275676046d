import type { Spot } from '../../domain/records';
import type { SqlExecutor } from '../database';

export type SpotRow = Omit<Spot, 'sectors' | 'deleted'> & { sectors: string; deleted: number };

const SELECT_SPOTS = `
  SELECT
    id, name, lat, lon, sectors, created_at AS createdAt, deleted
  FROM spots`;

export function upsertSpots(executor: SqlExecutor, spots: readonly Spot[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO spots (
       id, name, lat, lon, sectors, created_at, deleted
     ) VALUES (
       :id, :name, :lat, :lon, :sectors, :createdAt, :deleted
     )`,
    spots.map((spot) => ({
      ...spot,
      sectors: JSON.stringify(spot.sectors),
      deleted: Number(spot.deleted),
    })),
  );
}

export async function listSpotsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Spot[]> {
  const rows = await executor.getAll<SpotRow>(
    `${SELECT_SPOTS} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
  return rows.map(parseSpotRow);
}

export function parseSpotRow(row: SpotRow): Spot {
  return { ...row, sectors: JSON.parse(row.sectors) as string[], deleted: row.deleted === 1 };
}
