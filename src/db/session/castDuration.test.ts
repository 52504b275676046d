import { buildCast, buildSession } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { CAST_END_SQL } from './castDuration';

it.each([
  {
    limit: 'its own end',
    sessionEndedAt: 100,
    casts: [{ startedAt: 0, endedAt: 30 }],
    expected: [30],
  },
  {
    limit: 'the session’s end',
    sessionEndedAt: 100,
    casts: [{ startedAt: 0, endedAt: 150 }],
    expected: [100],
  },
  {
    limit: 'the rod’s next cast',
    sessionEndedAt: 100,
    casts: [{ startedAt: 0 }, { startedAt: 40 }],
    expected: [40, 100],
  },
  {
    limit: 'now in a running session',
    sessionEndedAt: null,
    casts: [{ startedAt: 0 }],
    expected: [500],
  },
  {
    limit: 'its start if the session ended earlier',
    sessionEndedAt: 100,
    casts: [{ startedAt: 120 }],
    expected: [120],
  },
  {
    limit: 'its start if another began at the same instant',
    sessionEndedAt: 100,
    casts: [{ startedAt: 0 }, { startedAt: 0 }],
    expected: [0, 100],
  },
])('counts a cast until $limit', async ({ sessionEndedAt, casts, expected }) => {
  const context = await createTestContext();
  const session = buildSession({ startedAt: 0, endedAt: sessionEndedAt });
  await insertRecords(context, {
    session: [session],
    cast: casts.map((cast) => buildCast({ ...cast, sessionId: session.id, rodId: 'rod' })),
  });

  const rows = await context.database.getAll<{ endAt: number }>(
    `SELECT ${CAST_END_SQL} AS endAt
     FROM casts JOIN sessions ON sessions.id = casts.session_id
     ORDER BY endAt`,
    { now: 500 },
  );

  expect(rows.map(({ endAt }) => endAt)).toEqual(expected);
});
