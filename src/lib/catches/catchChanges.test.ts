import {
  buildCatchInput,
  insertBite,
  insertCatch,
  insertEndedSession,
  RECAST_TIME,
  SESSION_END,
  SESSION_START,
} from '../../../test/catchFixtures';
import { createRunningSession } from '../../../test/createRunningSession';
import { createTestContext } from '../../../test/createTestContext';
import { insertRecords } from '../../../test/logFixtures';
import { setSubscription } from '../../../test/setSubscription';
import { buildWeatherSnapshot } from '../../../test/weather/weatherBuilders';
import { findRecord } from '../../db/records';
import { listSessionBites } from '../../db/tables/bites';
import { listCatchPhotos } from '../../db/tables/photos';
import type { CatchInput } from '../../domain/catches/catchForm';
import type { Session } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { deleteBite } from './biteChanges';
import { createCatch, deleteCatch, updateCatch } from './catchChanges';

async function setUpSession(overrides: Partial<Session> = {}) {
  const context = await createTestContext();
  const records = await insertEndedSession(context, overrides);
  const listBites = () => listSessionBites(context.database, records.session.id);
  return { ...records, context, rodId: records.leftRod.id, listBites };
}

async function setUpCatch(photoIds: string[] = []) {
  const fixture = await setUpSession();
  const { context, rodId } = fixture;
  const initialInput = buildCatchInput({ rodId, photoIds });
  const original = await insertCatch(context, initialInput);
  const catchId = original.id;
  return {
    ...fixture,
    original,
    editCatch: (changes: Partial<CatchInput>) =>
      updateCatch(context, { catchId, initialInput, input: { ...initialInput, ...changes } }),
    readCatch: () => findRecord(context.database, 'catch', catchId),
    listPhotos: () => listCatchPhotos(context.database, catchId),
  };
}

describe('createCatch', () => {
  it('marks the chosen bite as landed', async () => {
    const { context, rodId, listBites } = await setUpSession();
    const bite = await insertBite(context, { rodId });

    await insertCatch(context, { rodId, biteId: bite.id });

    expect(await listBites()).toEqual([{ ...bite, outcome: 'landed' }]);
  });

  it('moves the chosen bite to the time of the catch', async () => {
    const { context, rodId, secondCast, listBites } = await setUpSession();
    const bite = await insertBite(context, { rodId });

    await insertCatch(context, { rodId, biteId: bite.id, at: RECAST_TIME });

    expect(await listBites()).toMatchObject([{ at: RECAST_TIME, castId: secondCast.id }]);
  });

  it('creates a landed bite when none is chosen', async () => {
    const { context, rodId, listBites } = await setUpSession();

    const { biteId, at } = await insertCatch(context, { rodId });

    expect(await listBites()).toMatchObject([{ id: biteId, at, outcome: 'landed' }]);
  });

  it('creates a bite when the chosen one has a catch already', async () => {
    const { context, rodId, original, listBites } = await setUpCatch();

    await insertCatch(context, { rodId, biteId: original.biteId });

    expect(await listBites()).toHaveLength(2);
  });

  it('creates a bite when the chosen one has been deleted', async () => {
    const { context, rodId } = await setUpSession();
    const bite = await insertBite(context, { rodId });
    await deleteBite(context, bite.id);

    const catchRecord = await insertCatch(context, { rodId, biteId: bite.id });

    expect(catchRecord.biteId).not.toBe(bite.id);
  });

  it.each([
    ['firstCast', RECAST_TIME - 1],
    ['secondCast', RECAST_TIME],
  ] as const)('credits %s when it is the latest to have started', async (castName, at) => {
    const { context, rodId, ...records } = await setUpSession();

    const catchRecord = await insertCatch(context, { rodId, at });

    expect(catchRecord.castId).toBe(records[castName].id);
  });

  it('credits no cast when the time is set back to before the first', async () => {
    const { context, rodId } = await setUpSession();

    const catchRecord = await insertCatch(context, { rodId, at: SESSION_START - 20 * MINUTE_MS });

    expect(catchRecord.castId).toBeNull();
  });

  it.each([
    ['over 20 minutes before the start', SESSION_START - 21 * MINUTE_MS],
    ['after the end', SESSION_END + 1],
  ])('refuses a time %s of the session', async (_description, at) => {
    const { context, rodId } = await setUpSession();

    const creation = insertCatch(context, { rodId, at });

    await expect(creation).rejects.toMatchObject({ code: 'timeOutsideSession' });
  });

  it('stores the UTC offset of a session that was fished in another time zone', async () => {
    const { context, rodId } = await setUpSession({ utcOffsetMinutes: 120 });

    const catchRecord = await insertCatch(context, { rodId });

    expect(catchRecord.utcOffsetMinutes).toBe(120);
  });

  it('writes once when it is called twice with one catchId', async () => {
    const { context, rodId, listBites } = await setUpSession();
    const creation = { catchId: 'catch-1', targetId: rodId, input: buildCatchInput({ rodId }) };

    await Promise.all([createCatch(context, creation), createCatch(context, creation)]);

    expect(await listBites()).toHaveLength(1);
  });

  it('accepts a running session when the subscription has expired', async () => {
    const { context, rod, listCatches } = await createRunningSession();
    await setSubscription(context, 'expired');

    await insertCatch(context, { rodId: rod.id, at: context.clock.now });

    expect(await listCatches()).toHaveLength(1);
  });
});

describe('updateCatch', () => {
  it.each([{ note: 'Long fight' }, { weightKg: 11 }])('changes only %o', async (changes) => {
    const { original, editCatch, readCatch } = await setUpCatch();

    await editCatch(changes);

    expect(await readCatch()).toEqual({ ...original, ...changes });
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const { context, original, editCatch, readCatch } = await setUpCatch();
    await insertRecords(context, { catch: [{ ...original, weightKg: 12 }] });

    await editCatch({ note: 'Long fight' });

    expect(await readCatch()).toMatchObject({ weightKg: 12, note: 'Long fight' });
  });

  it('moves the catch and its bite to the cast of the new time', async () => {
    const { secondCast, editCatch, readCatch, listBites } = await setUpCatch();

    await editCatch({ at: RECAST_TIME });

    const position = { at: RECAST_TIME, castId: secondCast.id };
    expect(await readCatch()).toMatchObject(position);
    expect(await listBites()).toMatchObject([position]);
  });

  it('assigns a new weatherSnapshotId when the time changes', async () => {
    const { original, editCatch, readCatch } = await setUpCatch();

    await editCatch({ at: RECAST_TIME });

    expect(await readCatch()).not.toMatchObject({ weatherSnapshotId: original.weatherSnapshotId });
  });

  it('changes only the rod and the cast when the rod changes', async () => {
    const { original, rightRod, editCatch, readCatch } = await setUpCatch();

    await editCatch({ rodId: rightRod.id });

    expect(await readCatch()).toEqual({ ...original, rodId: rightRod.id, castId: null });
  });

  it('deletes removed photos and appends added ones', async () => {
    const { editCatch, listPhotos } = await setUpCatch(['removed', 'kept']);

    await editCatch({ photoIds: ['kept', 'added'] });

    expect(await listPhotos()).toMatchObject([{ id: 'kept' }, { id: 'added' }]);
  });

  it('refuses a sixth photo', async () => {
    const { editCatch } = await setUpCatch();

    const update = editCatch({ photoIds: ['1', '2', '3', '4', '5', '6'] });

    await expect(update).rejects.toThrow('photoIds.length must be between 0 and 5, received 6');
  });
});

describe('deleteCatch', () => {
  it('deletes the catch with its photos', async () => {
    const { context, original, readCatch, listPhotos } = await setUpCatch(['photo-1']);

    await deleteCatch(context, original.id);

    expect(await readCatch()).toBeNull();
    expect(await listPhotos()).toEqual([]);
  });

  it('deletes the weather snapshot', async () => {
    const { context, original } = await setUpCatch();
    const snapshot = buildWeatherSnapshot(original);
    await insertRecords(context, { weatherSnapshot: [snapshot] });

    await deleteCatch(context, original.id);

    expect(await findRecord(context.database, 'weatherSnapshot', snapshot.id)).toBeNull();
  });

  it('keeps the bite, with an unknown outcome', async () => {
    const { context, original, listBites } = await setUpCatch();

    await deleteCatch(context, original.id);

    expect(await listBites()).toMatchObject([{ id: original.biteId, outcome: null }]);
  });
});
