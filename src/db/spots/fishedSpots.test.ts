import { buildSession, buildSpot, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { DAY_MS } from '../../domain/time';
import { listFishedSpots } from './fishedSpots';

it('lists each spot once, most recently fished first', async () => {
  const context = await createTestContext();
  const [lake, river] = [buildSpot({ name: 'Lake' }), buildSpot({ name: 'River' })];
  await insertRecords(context, {
    spot: [lake, river],
    session: [
      buildSession({ spotId: river.id, startedAt: NOW - 3 * DAY_MS }),
      buildSession({ spotId: lake.id, startedAt: NOW - 2 * DAY_MS }),
      buildSession({ spotId: river.id, startedAt: NOW - DAY_MS }),
    ],
  });

  expect(await listFishedSpots(context.database)).toMatchObject([
    { name: 'River' },
    { name: 'Lake' },
  ]);
});

it('omits a spot with no session', async () => {
  const context = await createTestContext();
  await insertRecords(context, { spot: [buildSpot()] });

  expect(await listFishedSpots(context.database)).toEqual([]);
});

it('includes a deleted spot that has a session', async () => {
  const context = await createTestContext();
  const spot = buildSpot({ deleted: true });
  await insertRecords(context, { spot: [spot], session: [buildSession({ spotId: spot.id })] });

  expect(await listFishedSpots(context.database)).toMatchObject([{ id: spot.id, deleted: true }]);
});
