import { screen } from 'expo-router/testing-library';
import type { WireRecord } from '../../src/api/sync';
import { writeLastSyncedAt } from '../../src/db/sync/syncProgress';
import { encodeRecord } from '../../src/lib/sync/wireRecords';
import { buildPhoto, buildSpot, NOW } from '../builders';
import { createOnlineApp } from '../createOnlineApp';
import { createTestApp } from '../createTestApp';
import { insertCatchWithParents, insertRecords, startTestSession } from '../logFixtures';
import { pressButton, returnToForeground } from '../screenActions';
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

function createSyncingApp() {
  return createOnlineApp({
    '/sync/pull': respondWithPage([]),
    '/sync/push': respondToPush({ status: 'accepted' }),
  });
}

afterEach(() => jest.restoreAllMocks());

describe('Home', () => {
  it('does not claim an empty log while the first sync runs', async () => {
    const { handlersByPath, launchApp } = await createSyncingApp();
    handlersByPath['/sync/pull'] = neverRespond;

    await launchApp();

    expect(screen.getByText('Downloading your log')).toBeOnTheScreen();
    expect(screen.queryByText(/No sessions yet/)).not.toBeOnTheScreen();
  });

  it('says when the device is offline', async () => {
    const { context, launchApp } = await createTestApp();
    await writeLastSyncedAt(context.database, NOW);

    await launchApp();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('keeps a running session when it asks for a new sign-in', async () => {
    const { context, handlersByPath, launchApp } = await createSyncingApp();
    await startTestSession(context);
    handlersByPath['/sync/pull'] = respondWithError(401, 'unauthorized');

    await launchApp();

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByText('Fishing now')).toBeOnTheScreen();
  });

  it('downloads a visible photo once the other device has uploaded it', async () => {
    const { context, services, handlersByPath, launchApp } = await createSyncingApp();
    const { session, catchRecord } = await insertCatchWithParents(context);
    const photo = buildPhoto({ sessionId: session.id, catchId: catchRecord.id });
    await insertRecords(context, { photo: [photo] });
    await launchApp();
    const uploadedPhoto = encodeRecord(
      'photo',
      { ...photo, remoteKey: 'key' },
      { version: 2, updatedAt: NOW },
    );
    handlersByPath['/sync/pull'] = respondWithPage([uploadedPhoto]);
    handlersByPath['/photos/key'] = respondWith(new ArrayBuffer(8));

    await returnToForeground(services);

    expect(await context.photoStore.findUri(photo.id)).not.toBeNull();
  });
});

describe('Settings', () => {
  it('backs up waiting changes on Sync now', async () => {
    const { context, handlersByPath, launchApp } = await createSyncingApp();
    await insertRecords(context, { spot: [buildSpot()] });
    handlersByPath['/sync/pull'] = dropRequest;
    await launchApp('/settings');
    handlersByPath['/sync/pull'] = respondWithPage([]);

    await pressButton('Sync now');

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('resumes the backup when an expired subscription is renewed', async () => {
    const { context, services, launchApp } = await createSyncingApp();
    await insertRecords(context, { spot: [buildSpot()] });
    await setSubscription(context, 'expired');
    await launchApp('/settings');
    expect(screen.getByText('Backup is paused')).toBeOnTheScreen();

    await services.billing.setSubscription('active');
    await returnToForeground(services);

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('lists a rejected record with its reason', async () => {
    const { context, handlersByPath, launchApp } = await createSyncingApp();
    await insertRecords(context, { spot: [buildSpot()] });
    handlersByPath['/sync/push'] = respondToPush({
      status: 'rejected',
      reason: 'name is too long',
    });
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
    const { handlersByPath, launchApp } = await createSyncingApp();
    handlersByPath['/sync/pull'] = neverRespond;
    handlersByPath['/auth/sign-out'] = neverRespond;
    await launchApp('/settings');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  it.each([
    ['succeeds', respondWith(null), 'Your account has been deleted'],
    ['fails', dropRequest, /We couldn’t confirm the deletion/],
    ['needs a new sign-in', respondWithError(401, 'unauthorized'), 'Sign in again'],
  ])('says when an account deletion %s', async (_description, handler, expectedText) => {
    const { handlersByPath, launchApp } = await createSyncingApp();
    handlersByPath['/account'] = handler;
    await launchApp('/settings');

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
