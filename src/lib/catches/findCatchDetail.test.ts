import { buildCatch, buildSession, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { findCatchDetail } from './findCatchDetail';

it('gives the personal best to the earlier of two equal weights', async () => {
  const context = await createTestContext();
  const session = buildSession();
  const catches = [NOW, NOW + 1].map((at) => buildCatch({ sessionId: session.id, at }));
  await insertRecords(context, { session: [session], catch: catches });

  const details = await Promise.all(catches.map(({ id }) => findCatchDetail(context, id)));

  expect(details).toMatchObject([{ isPersonalBest: true }, { isPersonalBest: false }]);
});
