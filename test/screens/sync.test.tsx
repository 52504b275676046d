import axios from 'axios';
import { act, screen } from 'expo-router/testing-library';
import type { WireRecord } from '../../src/api/sync';
import { writeLastSyncedAt } from '../../src/db/syncProgress';
import { encodeRecord } from '../../src/lib/sync/wireRecords';
import { buildCatch, buildPhoto, buildSession, buildSpot, NOW } from '../builders';
import { advanceTime, createTestApp } from '../createTestApp';
import { insertRecords, startTestSession } from '../logFixtures';
import { pressButton } from '../screenActions';
import { setSubscription } from '../setSubscription';
import {
  dropRequest,
  neverRespond,
  respondWith,
  respondWithError,
  respondWithPage,
  type RequestHandler,
} from '../sync/interceptRequests';

function respondToPush(result: object): RequestHandler {
  return (request) => {
    const { records } = JSON.parse(request.data as string) as { records: WireRecord[] };
    const results = records.map(({ type, id }) => ({ type, id, ...result }));
    return respondWith({ results })(request);
  };
}

/** An online device. `server` holds a handler for each path, which a test can replace. */
async function createOnlineApp() {
  const server: Partial<Record<string, RequestHandler>> = {
    '/sync/pull': respondWithPage([]),
    '/sync/push': respondToPush({ status: 'accepted' }),
  };
  const adapter: RequestHandler = (request) => (server[request.url ?? ''] ?? dropRequest)(request);
  jest.replaceProperty(axios.defaults, 'adapter', [adapter]);
  const app = await createTestApp();
  app.services.deviceStatus.setOnline(true);
  return { ...app, server };
}

afterEach(() => jest.restoreAllMocks());

describe('Home', () => {
  it('does not claim an empty log while the first sync runs', async () => {
    const { server, launchApp } = await createOnlineApp();
    server['/sync/pull'] = neverRespond;

    await launchApp();

    expect(screen.getByText('Downloading your log')).toBeOnTheScreen();
    expect(screen.queryByText(/No sessions yet/)).toBeNull();
  });

  it('says when the device is offline', async () => {
    const { context, launchApp } = await createTestApp();
    await writeLastSyncedAt(context.database, NOW);

    await launchApp();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('keeps a running session when it asks for a new sign-in', async () => {
    const { context, server, launchApp } = await createOnlineApp();
    await startTestSession(context);
    server['/sync/pull'] = respondWithError(401, 'unauthorized');

    await launchApp();

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByText('Fishing now')).toBeOnTheScreen();
  });

  it('downloads a visible photo once the other device has uploaded it', async () => {
    const { context, services, server, launchApp } = await createOnlineApp();
    const spot = buildSpot();
    const session = buildSession({ spotId: spot.id });
    const catchRecord = buildCatch({ sessionId: session.id });
    const photo = buildPhoto({ sessionId: session.id, catchId: catchRecord.id });
    await insertRecords(context, {
      spot: [spot],
      session: [session],
      catch: [catchRecord],
      photo: [photo],
    });
    await launchApp();
    const uploadedPhoto = encodeRecord(
      'photo',
      { ...photo, remoteKey: 'key' },
      { version: 2, updatedAt: NOW },
    );
    server['/sync/pull'] = respondWithPage([uploadedPhoto]);
    server['/photos/key'] = respondWith(new ArrayBuffer(8));

    act(() => services.deviceStatus.enterForeground());
    await advanceTime(0);

    expect(await context.photoStore.findUri(photo.id)).not.toBeNull();
  });
});

describe('Settings', () => {
  it('backs up waiting changes on Sync now', async () => {
    const { context, server, launchApp } = await createOnlineApp();
    await insertRecords(context, { spot: [buildSpot()] });
    server['/sync/pull'] = dropRequest;
    await launchApp('/settings');
    server['/sync/pull'] = respondWithPage([]);

    await pressButton('Sync now');

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('resumes the backup when an expired subscription is renewed', async () => {
    const { context, services, launchApp } = await createOnlineApp();
    await insertRecords(context, { spot: [buildSpot()] });
    await setSubscription(context, 'expired');
    await launchApp('/settings');
    expect(screen.getByText('Backup is paused')).toBeOnTheScreen();

    await services.billing.setSubscription('active');
    act(() => services.deviceStatus.enterForeground());
    await advanceTime(0);

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('lists a rejected record with its reason', async () => {
    const { context, server, launchApp } = await createOnlineApp();
    await insertRecords(context, { spot: [buildSpot()] });
    server['/sync/push'] = respondToPush({ status: 'rejected', reason: 'name is too long' });
    await launchApp('/settings');

    await pressButton(/Not backed up/);

    expect(screen.getByText('name is too long')).toBeOnTheScreen();
  });

  it('warns before a sign-out when part of the log is not backed up', async () => {
    const { context, services, launchApp } = await createTestApp();
    await insertRecords(context, { spot: [buildSpot()] });
    await launchApp('/settings');

    await pressButton('Sign out');

    expect(services.dialogs.confirmations[0]?.message).toContain('isn’t backed up yet');
  });

  it('signs out without waiting for the server', async () => {
    const { server, launchApp } = await createOnlineApp();
    server['/sync/pull'] = neverRespond;
    server['/auth/sign-out'] = neverRespond;
    await launchApp('/settings');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  it.each([
    ['succeeds', respondWith(null), 'Your account has been deleted'],
    ['fails', dropRequest, /We couldn’t confirm the deletion/],
    ['needs a new sign-in', respondWithError(401, 'unauthorized'), 'Sign in again'],
  ])('says when an account deletion %s', async (_, handler, expectedText) => {
    const { server, launchApp } = await createOnlineApp();
    server['/account'] = handler;
    await launchApp('/settings');

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
