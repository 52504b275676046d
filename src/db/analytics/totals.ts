import type { Totals } from '../../domain/analytics/report';
import type { SqlExecutor } from '../database';
import {
  BITE_IN_SCOPE_SQL,
  CATCH_IN_SCOPE_SQL,
  SESSION_IN_SCOPE_SQL,
  type ReportScope,
} from './scope';

export async function getTotals(executor: SqlExecutor, scope: ReportScope): Promise<Totals> {
  const totals = await executor.getFirst<Totals>(
    `WITH
       session_totals AS (
         SELECT COUNT(*) AS sessionCount FROM sessions WHERE ${SESSION_IN_SCOPE_SQL}
       ),
       catch_totals AS (
         SELECT COUNT(*) AS catchCount, TOTAL(catches.weight_kg) AS totalWeightKg
         FROM sessions
         CROSS JOIN catches ON catches.session_id = sessions.id
         WHERE ${CATCH_IN_SCOPE_SQL}
       ),
       bite_totals AS (
         SELECT COUNT(*) AS biteCount, COUNT(*) FILTER (WHERE bites.outcome = 'lost') AS lostCount
         FROM sessions
         CROSS JOIN bites ON bites.session_id = sessions.id
         WHERE ${BITE_IN_SCOPE_SQL}
       )
     SELECT * FROM session_totals, catch_totals, bite_totals`,
    scope,
  );
  if (totals === null) throw new Error('The totals query must return one row, received none');
  return totals;
}
