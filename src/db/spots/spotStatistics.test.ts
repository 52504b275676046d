import { buildCast, buildCatch, buildSession, buildSpot, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { findSpotCatchTotals, listRatedSessions, listSectorTotals } from './spotStatistics';

const spotId = buildSpot().id;

describe('listSectorTotals', () => {
  it('adds up the catches and rod-hours of a sector, including blank sessions', async () => {
    const context = await createTestContext();
    const session = buildSession({ spotId, sector: 'Peg 4' });
    const blankSession = buildSession({ spotId, sector: 'Peg 4' });
    await insertRecords(context, {
      session: [session, blankSession],
      cast: [session, session, blankSession].map(({ id }) => buildCast({ sessionId: id })),
      catch: [buildCatch({ sessionId: session.id }), buildCatch({ sessionId: session.id })],
    });

    const totals = await listSectorTotals(context.database, spotId, NOW);

    expect(totals).toMatchObject([{ name: 'Peg 4', sessionCount: 2, catchCount: 2, rodHours: 30 }]);
  });

  it('groups spellings that differ in letter case', async () => {
    const context = await createTestContext();
    await insertRecords(context, {
      session: ['Île', 'île'].map((sector) => buildSession({ spotId, sector })),
    });

    expect(await listSectorTotals(context.database, spotId, NOW)).toHaveLength(1);
  });
});

describe('findSpotCatchTotals', () => {
  it('leaves out the catches of other spots', async () => {
    const context = await createTestContext();
    const session = buildSession({ spotId });
    const otherSession = buildSession();
    await insertRecords(context, {
      session: [session, otherSession],
      catch: [
        buildCatch({ sessionId: session.id, weightKg: 8 }),
        buildCatch({ sessionId: otherSession.id, weightKg: 20 }),
      ],
    });

    expect(await findSpotCatchTotals(context.database, spotId)).toEqual({
      catchCount: 1,
      bestWeightKg: 8,
    });
  });
});

describe('listRatedSessions', () => {
  it('returns the rated sessions oldest first', async () => {
    const context = await createTestContext();
    await insertRecords(context, {
      session: [
        buildSession({ spotId, startedAt: 3, rating: 5 }),
        buildSession({ spotId, startedAt: 2, rating: null }),
        buildSession({ spotId, startedAt: 1, rating: 2 }),
      ],
    });

    expect(await listRatedSessions(context.database, spotId)).toMatchObject([
      { rating: 2 },
      { rating: 5 },
    ]);
  });
});
