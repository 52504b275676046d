import { buildSpot, NOW } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { TOMBSTONE_VERSION } from '../domain/records';
import { deleteRecords, findRecord, saveRecords } from './records';

const SELECT_SYNC_META = 'SELECT version, updated_at AS updatedAt, dirty FROM sync_meta';

async function saveSpot(spot = buildSpot()) {
  const { database } = await createTestContext();
  await saveRecords(database, 'spot', [spot], NOW);
  return { database, spot };
}

it('reads back text that looks like SQL unchanged', async () => {
  const { database, spot } = await saveSpot(
    buildSpot({ name: "'); DROP TABLE spots; --", sectors: ['Peg "4"'] }),
  );

  expect(await findRecord(database, 'spot', spot.id)).toEqual(spot);
});

it('gives a new record a dirty SyncMeta row at version 1', async () => {
  const { database } = await saveSpot();

  expect(await database.getAll(SELECT_SYNC_META)).toEqual([
    { version: 1, updatedAt: NOW, dirty: 1 },
  ]);
});

it('increments the version on each change', async () => {
  const { database, spot } = await saveSpot();

  await saveRecords(database, 'spot', [{ ...spot, name: 'Mill Pool' }], NOW + 1);

  expect(await database.getFirst(SELECT_SYNC_META)).toMatchObject({
    version: 2,
    updatedAt: NOW + 1,
  });
});

it('leaves a dirty tombstone for a deleted record', async () => {
  const { database, spot } = await saveSpot();

  await deleteRecords(database, 'spot', [spot.id], NOW + 1);

  expect(await database.getFirst(SELECT_SYNC_META)).toMatchObject({
    version: TOMBSTONE_VERSION,
    dirty: 1,
  });
});
