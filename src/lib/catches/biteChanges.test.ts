import {
  insertBite,
  insertCatch,
  insertEndedSession,
  RECAST_TIME,
  SESSION_END,
} from '../../../test/catchFixtures';
import { createTestContext } from '../../../test/createTestContext';
import { findRecord } from '../../db/records';
import { deleteBite, updateBite } from './biteChanges';

async function setUpBite() {
  const context = await createTestContext();
  const records = await insertEndedSession(context);
  const bite = await insertBite(context, { rodId: records.leftRod.id });
  const readBite = () => findRecord(context.database, 'bite', bite.id);
  return { ...records, context, bite, readBite };
}

it('adds a bite to the cast of its time', async () => {
  const { bite, firstCast } = await setUpBite();

  expect(bite.castId).toBe(firstCast.id);
});

it('moves a bite to the cast of its new rod and time', async () => {
  const { context, bite, rightRod, rightCast, readBite } = await setUpBite();

  await updateBite(context, { biteId: bite.id, changes: { rodId: rightRod.id, at: RECAST_TIME } });

  expect(await readBite()).toMatchObject({ castId: rightCast.id });
});

it('refuses to move a bite past the end of the session', async () => {
  const { context, bite } = await setUpBite();

  const update = updateBite(context, { biteId: bite.id, changes: { at: SESSION_END + 1 } });

  await expect(update).rejects.toMatchObject({ code: 'timeOutsideSession' });
});

it('does not change a bite that has a catch', async () => {
  const { context, bite, readBite } = await setUpBite();
  await insertCatch(context, { rodId: bite.rodId, biteId: bite.id });

  await updateBite(context, { biteId: bite.id, changes: { outcome: 'lost' } });

  expect(await readBite()).toMatchObject({ outcome: 'landed' });
});

it('does not delete a bite that has a catch', async () => {
  const { context, bite, readBite } = await setUpBite();
  await insertCatch(context, { rodId: bite.rodId, biteId: bite.id });

  await deleteBite(context, bite.id);

  expect(await readBite()).not.toBeNull();
});
