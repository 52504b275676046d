import { listBiteDelays } from '../../db/analytics/biteDelays';
import { listCastGroups } from '../../db/analytics/castGroups';
import { listHourSamples } from '../../db/analytics/hours';
import { listPersonalBests } from '../../db/analytics/personalBests';
import { listTopSectors, listTopSpots } from '../../db/analytics/ratings';
import { createReportScope } from '../../db/analytics/scope';
import { listSetupTotals } from '../../db/analytics/setups';
import { listSpeciesTotals } from '../../db/analytics/species';
import { getTotals } from '../../db/analytics/totals';
import type { SqlExecutor } from '../../db/database';
import type { AnalyticsFilter, AnalyticsReport } from '../../domain/analytics/report';
import { rankSetups } from '../../domain/setup/setupRanking';

/** Uses no transaction, so a rod command from the watch waits for one statement at most. */
export async function loadAnalyticsReport(
  executor: SqlExecutor,
  filter: AnalyticsFilter,
  now: number,
): Promise<AnalyticsReport> {
  const scope = createReportScope(filter, now);
  const castGroups = await listCastGroups(executor, scope);
  return {
    filter,
    totals: await getTotals(executor, scope),
    hours: await listHourSamples(executor, scope, castGroups),
    setups: rankSetups(await listSetupTotals(executor, scope, castGroups)),
    biteDelays: await listBiteDelays(executor, scope),
    species: await listSpeciesTotals(executor, scope),
    topSpots: await listTopSpots(executor, scope),
    topSectors: await listTopSectors(executor, scope),
    personalBests: await listPersonalBests(executor),
  };
}
