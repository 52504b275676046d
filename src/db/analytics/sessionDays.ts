import type { DateRange } from '../../domain/dateRange';
import { SECOND_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { LOCAL_START_SQL } from '../session/sessionTimeSql';
import { SPOT_AND_TYPE_SQL, type ReportScope } from './scope';

const START_DAY_SQL = `date((${LOCAL_START_SQL}) / ${SECOND_MS}, 'unixepoch')`;

/** Returns the days on which the first and the last session started, or null for an empty log. */
export function findLogRange(executor: SqlExecutor): Promise<DateRange | null> {
  return executor.getFirst(
    `SELECT firstDay, lastDay
     FROM
       (SELECT ${START_DAY_SQL} AS firstDay FROM sessions ORDER BY started_at LIMIT 1),
       (SELECT ${START_DAY_SQL} AS lastDay FROM sessions ORDER BY started_at DESC LIMIT 1)`,
  );
}

/** Returns the start day of the session nearest to the range that has the scope's spot and type. */
export async function findNearestSessionDay(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<string | null> {
  const row = await executor.getFirst<{ day: string }>(
    `SELECT ${START_DAY_SQL} AS day
     FROM sessions
     WHERE ${SPOT_AND_TYPE_SQL}
     ORDER BY ABS(${LOCAL_START_SQL} - (:localStart + :localEnd) / 2)
     LIMIT 1`,
    scope,
  );
  return row?.day ?? null;
}
