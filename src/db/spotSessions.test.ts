import { buildSession, buildSpot } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { insertRecords } from '../../test/logFixtures';
import { listSpotSessionPage, SPOT_SESSION_PAGE_SIZE } from './spotSessions';

it('continues with the oldest sessions on the second page', async () => {
  const context = await createTestContext();
  const spotId = buildSpot().id;
  const sessions = Array.from({ length: SPOT_SESSION_PAGE_SIZE + 2 }, (_, startedAt) =>
    buildSession({ spotId, startedAt }),
  );
  await insertRecords(context, { session: sessions });

  const secondPage = await listSpotSessionPage(context.database, spotId, 1);

  expect(secondPage).toMatchObject([{ startedAt: 1 }, { startedAt: 0 }]);
});
