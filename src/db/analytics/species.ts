import type { SpeciesTotals } from '../../domain/analytics/report';
import type { SqlExecutor } from '../database';
import { CATCH_IN_SCOPE_SQL, type ReportScope } from './scope';

/** Most caught first. */
export function listSpeciesTotals(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<SpeciesTotals[]> {
  return executor.getAll(
    `SELECT
       MAX(catches.species) AS species,
       COUNT(*) AS catchCount,
       TOTAL(catches.weight_kg) AS totalWeightKg,
       MAX(catches.weight_kg) AS bestWeightKg
     FROM sessions
     CROSS JOIN catches ON catches.session_id = sessions.id
     WHERE ${CATCH_IN_SCOPE_SQL}
     GROUP BY catches.species_key
     ORDER BY catchCount DESC, bestWeightKg DESC, catches.species_key`,
    scope,
  );
}
