import { buildMarker } from '../../../test/builders';
import { insertCatch, insertEndedSession, SESSION_END } from '../../../test/catchFixtures';
import { createRunningSession } from '../../../test/createRunningSession';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { buildWeatherSnapshot } from '../../../test/weather/weatherBuilders';
import { listCountedCasts } from '../../db/session/countedCasts';
import { TOMBSTONE_VERSION } from '../../domain/records';
import { sumCastDurations } from '../../domain/session/rodActivity';
import { HOUR_MS } from '../../domain/time';
import { findSessionDetail } from './findSessionDetail';
import { deleteSession, updateSession } from './sessionChanges';

/** A session of 15 rod-hours with a marker, and a catch with a photo and weather. */
async function setUpSession() {
  const context = await createTestContext();
  const { session, leftRod } = await insertEndedSession(context);
  const catchRecord = await insertCatch(context, { rodId: leftRod.id, photoIds: ['photo-1'] });
  await insertRecords(context, {
    marker: [buildMarker({ sessionId: session.id })],
    weatherSnapshot: [buildWeatherSnapshot(catchRecord)],
  });
  return { context, sessionId: session.id, catchRecord };
}

describe('updateSession', () => {
  it('adds a rod-hour for each rod when the end moves an hour later', async () => {
    const { context, sessionId } = await setUpSession();

    await updateSession(context, { sessionId, changes: { endedAt: SESSION_END + HOUR_MS } });

    const casts = await listCountedCasts(context.database, sessionId, context.clock.now);
    expect(sumCastDurations(casts)).toBe(17 * HOUR_MS);
  });

  it('refuses an end before a catch', async () => {
    const { context, sessionId, catchRecord } = await setUpSession();

    const update = updateSession(context, { sessionId, changes: { endedAt: catchRecord.at - 1 } });

    await expect(update).rejects.toMatchObject({ code: 'timeOutsideSession' });
  });

  it('refuses an end for a running session', async () => {
    const { context, session } = await createRunningSession();
    const changes = { endedAt: context.clock.now };

    const update = updateSession(context, { sessionId: session.id, changes });

    await expect(update).rejects.toMatchObject({ code: 'sessionStillRunning' });
  });
});

describe('deleteSession', () => {
  it('leaves tombstones for the session and its records, but not for its spot', async () => {
    const { context, sessionId } = await setUpSession();

    await deleteSession(context, sessionId);

    const tombstones = await context.database.getAll<{ type: string }>(
      'SELECT DISTINCT record_type AS type FROM sync_meta WHERE version = :version ORDER BY 1',
      { version: TOMBSTONE_VERSION },
    );
    const expectedTypes = [
      'bite',
      'cast',
      'catch',
      'marker',
      'photo',
      'rod',
      'session',
      'weatherSnapshot',
    ];
    expect(tombstones.map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('leaves another session unchanged', async () => {
    const { context, sessionId } = await setUpSession();
    const detail = await findSessionDetail(context, sessionId);
    const { session: deletedSession } = await insertEndedSession(context);

    await deleteSession(context, deletedSession.id);

    expect(await findSessionDetail(context, sessionId)).toEqual(detail);
  });

  it('refuses a running session', async () => {
    const { context, session } = await createRunningSession();

    const deletion = deleteSession(context, session.id);

    await expect(deletion).rejects.toMatchObject({ code: 'sessionStillRunning' });
  });
});
