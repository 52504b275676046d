import type { PersonalBest } from '../../domain/analytics/report';
import type { SqlExecutor } from '../database';

/**
 * Returns the heaviest catch of each species, heaviest first. Of equal weights, the earliest holds
 * the record. `species_keys` takes one index lookup a species, where DISTINCT would read every catch.
 */
export function listPersonalBests(executor: SqlExecutor): Promise<PersonalBest[]> {
  return executor.getAll(
    `WITH RECURSIVE species_keys (key) AS (
       SELECT MIN(species_key) FROM catches
       UNION ALL
       SELECT (SELECT MIN(species_key) FROM catches WHERE species_key > key)
       FROM species_keys
       WHERE key IS NOT NULL
     )
     SELECT
       best.id, best.species, best.weight_kg AS weightKg, best.at,
       best.utc_offset_minutes AS utcOffsetMinutes,
       (SELECT id FROM photos WHERE catch_id = best.id ORDER BY sort_index, id LIMIT 1) AS photoId
     FROM species_keys
     CROSS JOIN catches AS best ON best.id = (
       SELECT catches.id
       FROM catches
       JOIN sessions ON sessions.id = catches.session_id
       WHERE catches.species_key = species_keys.key
       ORDER BY catches.weight_kg DESC, catches.at, catches.id
       LIMIT 1
     )
     ORDER BY best.weight_kg DESC, best.at, best.id`,
  );
}
