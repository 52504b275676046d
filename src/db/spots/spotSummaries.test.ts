import { buildSession, buildSpot } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { listSpotsWithLastVisit, listSpotsWithTotals } from './spotSummaries';

it('counts an unrated session without lowering the average rating', async () => {
  const context = await createTestContext();
  const spot = buildSpot();
  await insertRecords(context, {
    spot: [spot],
    session: [5, 4, null].map((rating) => buildSession({ spotId: spot.id, rating })),
  });

  expect(await listSpotsWithTotals(context.database)).toMatchObject([
    { sessionCount: 3, averageRating: 4.5 },
  ]);
});

it('includes a spot that has no sessions', async () => {
  const context = await createTestContext();
  const spot = buildSpot({ sectors: ['Peg 4'] });
  await insertRecords(context, { spot: [spot] });

  expect(await listSpotsWithTotals(context.database)).toEqual([
    { ...spot, sessionCount: 0, averageRating: null, lastFishedAt: null },
  ]);
});

it('leaves out a deleted spot', async () => {
  const context = await createTestContext();
  await insertRecords(context, { spot: [buildSpot({ deleted: true })] });

  expect(await listSpotsWithTotals(context.database)).toEqual([]);
});

it('takes the last visit from the latest session at the spot', async () => {
  const context = await createTestContext();
  const spot = buildSpot();
  await insertRecords(context, {
    spot: [spot],
    session: [
      buildSession({ spotId: spot.id, startedAt: 2000 }),
      buildSession({ spotId: spot.id, startedAt: 1000 }),
      buildSession({ startedAt: 3000 }),
    ],
  });

  expect(await listSpotsWithLastVisit(context.database)).toEqual([{ ...spot, lastFishedAt: 2000 }]);
});

it('leaves a deleted spot out of the last visits', async () => {
  const context = await createTestContext();
  await insertRecords(context, { spot: [buildSpot({ deleted: true })] });

  expect(await listSpotsWithLastVisit(context.database)).toEqual([]);
});
