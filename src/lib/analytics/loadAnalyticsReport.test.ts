import {
  buildBite,
  buildCast,
  buildCatch,
  buildSession,
  buildSpot,
  NOW,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords, type RecordsByType } from '../../../test/logFixtures';
import type { AnalyticsFilter } from '../../domain/analytics/report';
import { HOUR_MS } from '../../domain/time';
import { loadAnalyticsReport } from './loadAnalyticsReport';

const OCTOBER: AnalyticsFilter = {
  range: { firstDay: '2026-10-01', lastDay: '2026-10-31' },
  spotId: null,
  fishingType: null,
};
const OCTOBER_START = Date.UTC(2026, 9, 1);
const SESSION = buildSession();
const PARENT_IDS = { sessionId: SESSION.id, rodId: 'rod' };

async function loadOctoberReport(records: RecordsByType) {
  const context = await createTestContext();
  await insertRecords(context, { session: [SESSION], ...records });
  return loadAnalyticsReport(context.database, OCTOBER, NOW);
}

it('credits a fish to the bait that was on when it was caught', async () => {
  const firstCast = buildCast({ ...PARENT_IDS, hookBait: 'Corn' });
  const secondCast = buildCast({
    ...PARENT_IDS,
    hookBait: 'Wafter',
    startedAt: SESSION.startedAt + 4 * HOUR_MS,
  });

  const { setups } = await loadOctoberReport({
    cast: [firstCast, secondCast],
    catch: [buildCatch({ ...PARENT_IDS, castId: firstCast.id })],
  });

  expect(setups).toMatchObject([
    { hookBait: 'Corn', catchCount: 1, rodHours: 4 },
    { hookBait: 'Wafter', catchCount: 0, rodHours: 6 },
  ]);
});

it('counts a catch with no cast in the totals and in no setup', async () => {
  const report = await loadOctoberReport({
    cast: [buildCast(PARENT_IDS)],
    catch: [buildCatch(PARENT_IDS)],
  });

  expect(report).toMatchObject({ totals: { catchCount: 1 }, setups: [{ catchCount: 0 }] });
});

it('adds no weight for a lost fish or a blank session', async () => {
  const { totals } = await loadOctoberReport({
    session: [SESSION, buildSession()],
    bite: [buildBite({ ...PARENT_IDS, outcome: 'lost' })],
    catch: [buildCatch({ ...PARENT_IDS, weightKg: 12.4 })],
  });

  expect(totals).toMatchObject({ sessionCount: 2, catchCount: 1, totalWeightKg: 12.4 });
});

it('counts only the part of an overnight session that is inside the range', async () => {
  const startedAt = OCTOBER_START - 5 * HOUR_MS;

  const report = await loadOctoberReport({
    session: [{ ...SESSION, startedAt, endedAt: OCTOBER_START + 8 * HOUR_MS }],
    cast: [buildCast({ ...PARENT_IDS, startedAt })],
    catch: [
      buildCatch({ ...PARENT_IDS, at: OCTOBER_START - 1 }),
      buildCatch({ ...PARENT_IDS, at: OCTOBER_START }),
    ],
  });

  expect(report).toMatchObject({
    totals: { sessionCount: 1, catchCount: 1 },
    setups: [{ rodHours: 8 }],
  });
});

it('counts a bite in the local hour in which it happened', async () => {
  const bite = buildBite({ ...PARENT_IDS, at: Date.UTC(2026, 9, 9, 7), utcOffsetMinutes: 120 });

  const { hours } = await loadOctoberReport({ bite: [bite] });

  expect(hours[9].biteCount).toBe(1);
});

it('divides a cast among the hours that it covers', async () => {
  const cast = buildCast({
    ...PARENT_IDS,
    startedAt: Date.UTC(2026, 9, 9, 6, 30),
    endedAt: Date.UTC(2026, 9, 9, 8, 15),
  });

  const { hours } = await loadOctoberReport({ cast: [cast] });

  expect(hours.slice(5, 10).map(({ rodHours }) => rodHours)).toEqual([0, 0.5, 1, 0.25, 0]);
});

it('leaves unrated sessions out of a spot’s average', async () => {
  const spot = buildSpot();
  const sessions = [5, 4, null].map((rating) => buildSession({ spotId: spot.id, rating }));

  const { topSpots } = await loadOctoberReport({ spot: [spot], session: sessions });

  expect(topSpots).toMatchObject([{ averageRating: 4.5, ratingCount: 2 }]);
});

it('gives no personal best to a catch whose session has not synced', async () => {
  const { personalBests } = await loadOctoberReport({
    catch: [buildCatch({ ...PARENT_IDS, weightKg: 9 }), buildCatch({ weightKg: 20 })],
  });

  expect(personalBests).toMatchObject([{ weightKg: 9 }]);
});
