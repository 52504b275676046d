import type { Catch } from '../../domain/records';
import { createGroupingKey } from '../../domain/text';
import type { SqlExecutor } from '../database';

/** Returns the weight of the heaviest other catch of the same species, or null if there is none. */
export async function findBestOtherWeight(
  executor: SqlExecutor,
  { id, species }: Pick<Catch, 'id' | 'species'>,
): Promise<number | null> {
  const row = await executor.getFirst<{ weightKg: number }>(
    `SELECT catches.weight_kg AS weightKg
     FROM catches
     JOIN sessions ON sessions.id = catches.session_id
     WHERE catches.species_key = :speciesKey AND catches.id <> :id
     ORDER BY catches.weight_kg DESC
     LIMIT 1`,
    { id, speciesKey: createGroupingKey(species) },
  );
  return row?.weightKg ?? null;
}
