import { buildSpot, NOW } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import {
  dropRequest,
  interceptRequests,
  neverRespond,
  respondWithError,
  respondWithPage,
  type RequestHandler,
} from '../../../test/sync/interceptRequests';
import { HOUR_MS, SECOND_MS } from '../../domain/time';
import type { StopTask } from '../account/startEventTask';
import { waitForSync } from './requestSync';
import { POLL_INTERVAL_MS, startSyncScheduler, WRITE_DEBOUNCE_MS } from './syncScheduler';
import { encodeRecord } from './wireRecords';

let stopScheduler: StopTask;

/** Completes the initial sync. Nothing is dirty, so `handleRequest` gets one call per later sync. */
async function startScheduler(handler: RequestHandler = respondWithPage([])) {
  jest.useFakeTimers({ now: NOW });
  const context = await createTestContext();
  context.services.deviceStatus.setOnline(true);
  const handleRequest = jest.fn(handler);
  interceptRequests(context, handleRequest);
  stopScheduler = startSyncScheduler(context);
  await jest.advanceTimersByTimeAsync(0);
  handleRequest.mockClear();
  return { ...context, handleRequest };
}

afterEach(async () => {
  await stopScheduler();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('triggers', () => {
  it('syncs at start', async () => {
    const { syncStore } = await startScheduler();

    expect(syncStore.getState()).toEqual({ isRunning: false, lastSyncedAt: NOW, failure: null });
  });

  it.each(['foregrounded', 'reconnected', 'entitlementChanged', 'syncRequested'] as const)(
    'syncs on %s',
    async (eventName) => {
      const { events, handleRequest } = await startScheduler();

      events.emit(eventName);
      await jest.advanceTimersByTimeAsync(0);

      expect(handleRequest).toHaveBeenCalledTimes(1);
    },
  );

  it('syncs once after a burst of writes', async () => {
    const { events, handleRequest } = await startScheduler();

    events.emit('recordsWritten');
    await jest.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS - 1);
    events.emit('recordsWritten');
    await jest.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('syncs periodically', async () => {
    const { handleRequest } = await startScheduler();

    await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

    expect(handleRequest).toHaveBeenCalledTimes(3);
  });

  it('makes no request while the device is offline', async () => {
    const { services, handleRequest } = await startScheduler();

    services.deviceStatus.setOnline(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('leaves no timer when it is stopped', async () => {
    const { events } = await startScheduler();
    events.emit('recordsWritten');

    await stopScheduler();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('failures', () => {
  it('doubles the delay after each failure', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);
    const { handleRequest } = await startScheduler(dropRequest);

    await jest.advanceTimersByTimeAsync((2 + 4 + 8) * SECOND_MS);

    expect(handleRequest).toHaveBeenCalledTimes(3);
  });

  it('clears the failure when a retry succeeds', async () => {
    const { syncStore, handleRequest } = await startScheduler(dropRequest);

    handleRequest.mockImplementation(respondWithPage([]));
    await jest.advanceTimersToNextTimerAsync();

    expect(syncStore.getState().failure).toBeNull();
  });

  it('defers every trigger until Retry-After has passed', async () => {
    const rateLimit = respondWithError(429, 'rate_limited', { 'retry-after': '90' });
    const { events, handleRequest } = await startScheduler(rateLimit);

    events.emit('foregrounded');
    await jest.advanceTimersByTimeAsync(90 * SECOND_MS - 1);
    expect(handleRequest).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('asks for a sign-in after a 401, and does not retry', async () => {
    const { syncStore, handleRequest } = await startScheduler(
      respondWithError(401, 'unauthorized'),
    );

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(syncStore.getState().failure).toBe('signInRequired');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('asks for an update after a record of an unknown type', async () => {
    const spot = encodeRecord('spot', buildSpot(), { version: 1, updatedAt: NOW });

    const { syncStore } = await startScheduler(respondWithPage([{ ...spot, type: 'baitBoat' }]));

    expect(syncStore.getState().failure).toBe('updateRequired');
  });
});

describe('a server that never answers', () => {
  it('gets no second request while the first is open', async () => {
    const { events, handleRequest } = await startScheduler(neverRespond);

    events.emit('syncRequested');
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('has its request aborted when the scheduler stops, which is not a failure', async () => {
    const { syncStore } = await startScheduler(neverRespond);

    await stopScheduler();

    expect(syncStore.getState()).toMatchObject({ isRunning: false, failure: null });
  });

  it('does not block waitForSync beyond its timeout', async () => {
    const context = await startScheduler(neverRespond);

    const syncEnd = waitForSync(context, SECOND_MS);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    await expect(syncEnd).resolves.toBeUndefined();
  });
});
