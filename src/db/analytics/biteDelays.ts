import type { BiteDelay } from '../../domain/analytics/report';
import { MINUTE_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { BITE_IN_SCOPE_SQL, type ReportScope } from './scope';

/** Covers the bites that have a cast. Shortest delay first. */
export function listBiteDelays(executor: SqlExecutor, scope: ReportScope): Promise<BiteDelay[]> {
  return executor.getAll(
    `SELECT
       MAX(1, (bites.at - casts.started_at + ${MINUTE_MS - 1}) / ${MINUTE_MS}) AS minutes,
       COUNT(*) AS biteCount
     FROM sessions
     CROSS JOIN bites ON bites.session_id = sessions.id
     CROSS JOIN casts ON casts.id = bites.cast_id
     WHERE ${BITE_IN_SCOPE_SQL}
     GROUP BY minutes
     ORDER BY minutes`,
    scope,
  );
}
