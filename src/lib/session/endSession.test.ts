import { NOW } from '../../../test/builders';
import { createRunningSession, FIVE_MINUTES_LATER } from '../../../test/createRunningSession';
import { getRecord } from '../../db/records';
import { endSession } from './endSession';

it('stores the end time and the rating', async () => {
  const { context, session } = await createRunningSession();

  await endSession(context, { sessionId: session.id, rating: 4 });

  expect(await getRecord(context.database, 'session', session.id)).toMatchObject({
    state: 'ended',
    endedAt: FIVE_MINUTES_LATER,
    rating: 4,
  });
});

it('stops every rod', async () => {
  const { context, session, readRod } = await createRunningSession();

  await endSession(context, { sessionId: session.id, rating: null });

  expect(await readRod()).toMatchObject({ timerState: 'stopped', timerEndsAt: null });
});

it('closes open casts at the given end time', async () => {
  const { context, session, listCasts } = await createRunningSession();

  await endSession(context, { sessionId: session.id, rating: null, endedAt: NOW + 1000 });

  expect(await listCasts()).toMatchObject([{ endedAt: NOW + 1000 }]);
});

it('refuses an end time before the start', async () => {
  const { context, session } = await createRunningSession();

  await expect(
    endSession(context, { sessionId: session.id, rating: null, endedAt: NOW - 1 }),
  ).rejects.toMatchObject({ code: 'timeOutsideSession' });
});
