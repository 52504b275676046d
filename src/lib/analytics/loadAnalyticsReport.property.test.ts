import { sort } from 'd3-array';
import fc from 'fast-check';
import { filterArbitrary, logArbitrary } from '../../../test/analytics/arbitraries';
import { loadLogRecords } from '../../../test/analytics/loadLogRecords';
import { createSetupKey, recomputeReport } from '../../../test/analytics/recomputeReport';
import { NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import type { AnalyticsReport } from '../../domain/analytics/report';
import { createGroupingKey } from '../../domain/text';
import { HOUR_MS } from '../../domain/time';
import { loadAnalyticsReport } from './loadAnalyticsReport';

const SEED = 20261010;
const RUN_COUNT = 300;

/** Removes what is unspecified: a group's spelling, the order of tied setups and rounding error. */
function normalizeReport(report: AnalyticsReport) {
  return {
    ...report,
    hours: report.hours.map(({ biteCount, rodHours }) => ({
      biteCount,
      durationMs: Math.round(rodHours * HOUR_MS),
    })),
    setups: sort(report.setups, createSetupKey).map(({ rig, hookBait, stickMix, ...sample }) => ({
      ...sample,
      key: createSetupKey({ rig, hookBait, stickMix }),
    })),
    species: report.species.map((totals) => ({
      ...totals,
      species: createGroupingKey(totals.species),
    })),
    topSectors: report.topSectors.map((rating) => ({
      ...rating,
      sector: createGroupingKey(rating.sector),
    })),
  };
}

it('equals a plain recomputation for any log and filter', async () => {
  const property = fc.asyncProperty(logArbitrary, filterArbitrary, async (records, filter) => {
    const context = await createTestContext();
    await insertRecords(context, records);
    const expected = recomputeReport(await loadLogRecords(context.database), filter, NOW);

    const report = await loadAnalyticsReport(context.database, filter, NOW);

    expect(normalizeReport(report)).toEqual(normalizeReport(expected));
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
