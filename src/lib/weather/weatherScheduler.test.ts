import { randomUUID } from 'node:crypto';
import { buildCatch, buildSession, buildSpot, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { insertCatchWithParents, insertRecords } from '../../../test/logFixtures';
import {
  dropRequest,
  interceptRequests,
  neverRespond,
  respondWith,
  respondWithError,
  type RequestHandler,
} from '../../../test/sync/interceptRequests';
import { buildReadings } from '../../../test/weather/weatherBuilders';
import { WEATHER_TIMEOUT_MS } from '../../api/weather';
import { listSessionWeatherSnapshots } from '../../db/tables/weatherSnapshots';
import type { Catch } from '../../domain/records';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { AccountContext } from '../account/accountContext';
import type { StopTask } from '../account/startEventTask';
import { writeLog } from '../log/writeLog';
import { applyRemoteRecords } from '../sync/applyRemoteRecords';
import { startWeatherScheduler, WEATHER_BATCH_SIZE } from './weatherScheduler';

const respondWithWeather = respondWith({ ...buildReadings({ tempC: 14 }), credit: 'Test weather' });

let stopScheduler: StopTask;

function delayHandler(handler: RequestHandler, delayMs: number): RequestHandler {
  return async (request) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return handler(request);
  };
}

async function startScheduler(handler = respondWithWeather) {
  jest.useFakeTimers({ now: NOW });
  const context = await createTestContext();
  context.services.deviceStatus.setOnline(true);
  const handleRequest = jest.fn(handler);
  interceptRequests(context, handleRequest);
  stopScheduler = startWeatherScheduler(context);
  await jest.advanceTimersByTimeAsync(0);

  async function listSnapshotsAfter(delayMs: number, { sessionId }: Catch) {
    await jest.advanceTimersByTimeAsync(delayMs);
    return listSessionWeatherSnapshots(context.database, sessionId);
  }
  return { context, handleRequest, listSnapshotsAfter };
}

afterEach(async () => {
  await stopScheduler();
  jest.useRealTimers();
});

describe('a saved catch', () => {
  it('gets a snapshot with its weatherSnapshotId', async () => {
    const { context, listSnapshotsAfter } = await startScheduler();

    const { catchRecord } = await insertCatchWithParents(context);

    expect(await listSnapshotsAfter(0, catchRecord)).toMatchObject([
      { id: catchRecord.weatherSnapshotId, tempC: 14, credit: 'Test weather' },
    ]);
  });

  it('requests the weather at its spot and its time', async () => {
    const { context, handleRequest } = await startScheduler(neverRespond);

    await insertCatchWithParents(context, { at: Date.parse('2026-10-09T07:10Z') });
    await jest.advanceTimersByTimeAsync(0);

    const [request] = handleRequest.mock.calls[0];
    expect(request.params).toEqual({ lat: 51.69, lon: -1.69, at: '2026-10-09T07:10:00.000Z' });
  });

  it('makes no request while offline', async () => {
    const { context, handleRequest } = await startScheduler();
    context.services.deviceStatus.setOnline(false);

    await insertCatchWithParents(context);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('is filled without delay when the queue exceeds one batch', async () => {
    const { context, listSnapshotsAfter } = await startScheduler();
    const { catchRecord } = await insertCatchWithParents(context);
    const others = Array.from({ length: WEATHER_BATCH_SIZE }, () =>
      buildCatch({ sessionId: catchRecord.sessionId }),
    );

    await insertRecords(context, { catch: others });

    expect(await listSnapshotsAfter(0, catchRecord)).toHaveLength(WEATHER_BATCH_SIZE + 1);
  });
});

describe('failures', () => {
  it.each([
    ['a timeout', delayHandler(dropRequest, WEATHER_TIMEOUT_MS)],
    ['a server error', respondWithError(500, 'internal_error')],
    ['a Wi-Fi login page', respondWith('<html></html>')],
  ])('retries within a minute of %s', async (_description, failingHandler) => {
    const { context, handleRequest, listSnapshotsAfter } = await startScheduler();
    handleRequest.mockImplementationOnce(failingHandler);

    const { catchRecord } = await insertCatchWithParents(context);

    expect(await listSnapshotsAfter(0, catchRecord)).toEqual([]);
    expect(await listSnapshotsAfter(MINUTE_MS, catchRecord)).toMatchObject([{ tempC: 14 }]);
  });

  it('fills a catch behind a whole batch of newer ones that keep failing', async () => {
    const { context, listSnapshotsAfter } = await startScheduler((request) =>
      Date.parse(request.params.at) === NOW ? dropRequest(request) : respondWithWeather(request),
    );
    const { session } = await insertCatchWithParents(context, { at: NOW });
    const sessionId = session.id;
    const failingCatches = Array.from({ length: WEATHER_BATCH_SIZE }, () =>
      buildCatch({ sessionId, at: NOW }),
    );
    const olderCatch = buildCatch({ sessionId, at: NOW - HOUR_MS });

    await insertRecords(context, { catch: [...failingCatches, olderCatch] });

    expect(await listSnapshotsAfter(MINUTE_MS, olderCatch)).toMatchObject([{ at: olderCatch.at }]);
  });

  it('makes no request while a new sign-in is required', async () => {
    const { context, handleRequest } = await startScheduler();
    context.syncStore.setState({ failure: 'signInRequired' });

    await insertCatchWithParents(context);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('leaves no timer after it is stopped during a request', async () => {
    const { context } = await startScheduler(neverRespond);
    await insertCatchWithParents(context);
    await jest.advanceTimersByTimeAsync(0);

    await stopScheduler();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a change during the request', () => {
  async function startSlowRequest() {
    const scheduler = await startScheduler(delayHandler(respondWithWeather, 5 * SECOND_MS));
    const { catchRecord } = await insertCatchWithParents(scheduler.context);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    return { ...scheduler, catchRecord };
  }

  it('writes nothing for a deleted catch', async () => {
    const { context, catchRecord, listSnapshotsAfter } = await startSlowRequest();

    await writeLog(context, (writer) => writer.deleteRecords('catch', [catchRecord.id]));

    expect(await listSnapshotsAfter(MINUTE_MS, catchRecord)).toEqual([]);
  });

  it('writes only the weather of the new time for a re-timed catch', async () => {
    const { context, catchRecord, listSnapshotsAfter } = await startSlowRequest();
    const retimedCatch = { ...catchRecord, at: NOW, weatherSnapshotId: randomUUID() };

    await insertRecords(context, { catch: [retimedCatch] });

    expect(await listSnapshotsAfter(MINUTE_MS, catchRecord)).toMatchObject([{ at: NOW }]);
  });
});

describe('a pulled catch', () => {
  async function pullCatch(context: AccountContext) {
    const spot = buildSpot();
    const session = buildSession({ spotId: spot.id });
    const record = buildCatch({ sessionId: session.id });
    context.syncStore.setState({ lastSyncedAt: NOW - HOUR_MS });
    await applyRemoteRecords(context.database, [
      { type: 'catch', id: record.id, version: 1, updatedAt: NOW, record },
    ]);
    context.events.emit('recordsPulled');
    await insertRecords(context, { spot: [spot], session: [session] });
    return record;
  }

  it('is not fetched while the pull can still deliver its snapshot', async () => {
    const { context, listSnapshotsAfter } = await startScheduler();

    const catchRecord = await pullCatch(context);

    expect(await listSnapshotsAfter(HOUR_MS, catchRecord)).toEqual([]);
  });

  it('is fetched when the sync ends without its snapshot', async () => {
    const { context, listSnapshotsAfter } = await startScheduler();
    const catchRecord = await pullCatch(context);

    context.syncStore.setState({ lastSyncedAt: NOW });

    expect(await listSnapshotsAfter(0, catchRecord)).toHaveLength(1);
  });
});
