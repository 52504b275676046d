import { range, rollup, sum } from 'd3-array';
import { HOURS_PER_DAY } from '../../domain/analytics/bestHours';
import type { BiteSample } from '../../domain/analytics/report';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import {
  BITE_IN_SCOPE_SQL,
  BITE_LOCAL_TIME_SQL,
  CLIPPED_CASTS_SQL,
  type ReportScope,
} from './scope';

/** The casts that touch the same run of clock hours. */
interface CastGroup {
  firstHour: number;
  /** Counted from the same midnight as `firstHour`, so it can exceed 23. */
  lastHour: number;
  castCount: number;
  /** The sum, over the casts, of the part of `firstHour` before the cast started. */
  beforeStartMs: number;
  /** The sum, over the casts, of the part of `lastHour` after the cast ended. */
  afterEndMs: number;
}

/** Returns one sample for each local hour of the day, from midnight. */
export async function listHourSamples(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<BiteSample[]> {
  const biteRows = await countBitesByHour(executor, scope);
  const castGroups = await listCastGroups(executor, scope);
  const rodHoursByHour = rollup(
    castGroups.flatMap(splitIntoHours),
    (slices) => sum(slices, ({ durationMs }) => durationMs) / HOUR_MS,
    ({ hour }) => hour,
  );
  return range(HOURS_PER_DAY).map((hour) => ({
    biteCount: biteRows.find((row) => row.hour === hour)?.biteCount ?? 0,
    rodHours: rodHoursByHour.get(hour) ?? 0,
  }));
}

function countBitesByHour(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<{ hour: number; biteCount: number }[]> {
  return executor.getAll(
    `SELECT ${BITE_LOCAL_TIME_SQL} % ${DAY_MS} / ${HOUR_MS} AS hour, COUNT(*) AS biteCount
     FROM sessions
     CROSS JOIN bites ON bites.session_id = sessions.id
     WHERE ${BITE_IN_SCOPE_SQL}
     GROUP BY hour`,
    scope,
  );
}

/** Without MATERIALIZED, SQLite would look up each cast's end again for every use of it. */
function listCastGroups(executor: SqlExecutor, scope: ReportScope): Promise<CastGroup[]> {
  return executor.getAll(
    `WITH spans AS MATERIALIZED (SELECT local_start, local_end FROM (${CLIPPED_CASTS_SQL}))
     SELECT
       local_start % ${DAY_MS} / ${HOUR_MS} AS firstHour,
       (local_start % ${DAY_MS} + local_end - local_start) / ${HOUR_MS} AS lastHour,
       COUNT(*) AS castCount,
       SUM(local_start % ${HOUR_MS}) AS beforeStartMs,
       SUM(${HOUR_MS} - local_end % ${HOUR_MS}) AS afterEndMs
     FROM spans
     WHERE local_start < local_end
     GROUP BY firstHour, lastHour`,
    scope,
  );
}

function splitIntoHours(group: CastGroup): { hour: number; durationMs: number }[] {
  const { firstHour, lastHour, castCount, beforeStartMs, afterEndMs } = group;
  return range(firstHour, lastHour + 1).map((hour) => ({
    hour: hour % HOURS_PER_DAY,
    durationMs:
      castCount * HOUR_MS -
      (hour === firstHour ? beforeStartMs : 0) -
      (hour === lastHour ? afterEndMs : 0),
  }));
}
