import { range, rollup, sum } from 'd3-array';
import { HOURS_PER_DAY } from '../../domain/analytics/bestHours';
import type { BiteSample } from '../../domain/analytics/report';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import type { CastGroup } from './castGroups';
import { BITE_IN_SCOPE_SQL, BITE_LOCAL_TIME_SQL, type ReportScope } from './scope';

/** Returns one sample for each local hour of the day, from midnight. */
export async function listHourSamples(
  executor: SqlExecutor,
  scope: ReportScope,
  castGroups: readonly CastGroup[],
): Promise<BiteSample[]> {
  const biteRows = await countBitesByHour(executor, scope);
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
