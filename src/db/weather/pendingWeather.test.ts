import { randomUUID } from 'node:crypto';
import { createTestContext } from '../../../test/createTestContext';
import { insertCatchWithParents, insertRecords } from '../../../test/logFixtures';
import { buildWeatherSnapshot } from '../../../test/weather/weatherBuilders';
import { writeLog } from '../../lib/log/writeLog';
import { listPendingCatches } from './pendingWeather';

const FILTER = { shouldIncludeSynced: true, limit: 10 };

async function setUpPendingCatch() {
  const context = await createTestContext();
  const { catchRecord } = await insertCatchWithParents(context);
  const listQueue = () => context.database.getAll('SELECT snapshot_id FROM pending_weather');
  return { context, catchRecord, snapshot: buildWeatherSnapshot(catchRecord), listQueue };
}

it('lists a catch with no snapshot, at the position of its spot', async () => {
  const { context, catchRecord } = await setUpPendingCatch();

  expect(await listPendingCatches(context.database, FILTER)).toMatchObject([
    { catchId: catchRecord.id, at: catchRecord.at, lat: 51.69, lon: -1.69 },
  ]);
});

it('dequeues a catch when its snapshot is saved', async () => {
  const { context, snapshot, listQueue } = await setUpPendingCatch();

  await insertRecords(context, { weatherSnapshot: [snapshot] });

  expect(await listQueue()).toEqual([]);
});

it('does not queue a catch that is saved after its snapshot', async () => {
  const { context, catchRecord, snapshot, listQueue } = await setUpPendingCatch();

  await insertRecords(context, { weatherSnapshot: [snapshot], catch: [catchRecord] });

  expect(await listQueue()).toEqual([]);
});

it('keeps a re-timed catch queued when its previous snapshot arrives', async () => {
  const { context, catchRecord, snapshot, listQueue } = await setUpPendingCatch();
  const retimedCatch = { ...catchRecord, weatherSnapshotId: randomUUID() };

  await insertRecords(context, { catch: [retimedCatch], weatherSnapshot: [snapshot] });

  expect(await listQueue()).toEqual([{ snapshot_id: retimedCatch.weatherSnapshotId }]);
});

it('dequeues the catches of a deleted session', async () => {
  const { context, catchRecord, listQueue } = await setUpPendingCatch();

  await writeLog(context, (writer) => writer.deleteRecords('session', [catchRecord.sessionId]));

  expect(await listQueue()).toEqual([]);
});
