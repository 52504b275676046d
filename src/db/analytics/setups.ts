import { groups, sum } from 'd3-array';
import type { SetupTotals } from '../../domain/analytics/report';
import { HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { SETUP_KEY_SQL, type CastGroup } from './castGroups';
import { CATCH_IN_SCOPE_SQL, type ReportScope } from './scope';

/** Returns each rig, bait and stick mix that was in the water, spelled as on its latest cast. */
export async function listSetupTotals(
  executor: SqlExecutor,
  scope: ReportScope,
  castGroups: readonly CastGroup[],
): Promise<SetupTotals[]> {
  const catchCounts = await countCatchesBySetup(executor, scope);
  return groups(castGroups, ({ setupKey }) => setupKey).map(([setupKey, setupGroups]) => {
    const { rig, hookBait, stickMix, lastUsedAt } = setupGroups.reduce((latest, group) =>
      group.lastUsedAt > latest.lastUsedAt ? group : latest,
    );
    const rodHours = sum(setupGroups, ({ durationMs }) => durationMs) / HOUR_MS;
    const catchCount = catchCounts.get(setupKey) ?? 0;
    return { rig, hookBait, stickMix, lastUsedAt, rodHours, catchCount };
  });
}

async function countCatchesBySetup(
  executor: SqlExecutor,
  scope: ReportScope,
): Promise<Map<string, number>> {
  const rows = await executor.getAll<{ setupKey: string; catchCount: number }>(
    `SELECT ${SETUP_KEY_SQL} AS setupKey, COUNT(*) AS catchCount
     FROM sessions
     CROSS JOIN catches ON catches.session_id = sessions.id
     CROSS JOIN casts ON casts.id = catches.cast_id
     WHERE ${CATCH_IN_SCOPE_SQL}
     GROUP BY setupKey`,
    scope,
  );
  return new Map(rows.map(({ setupKey, catchCount }) => [setupKey, catchCount]));
}
