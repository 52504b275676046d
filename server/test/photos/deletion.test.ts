import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { expectError } from '../support/expectError.js';
import { listUserFiles, SMALL_JPEG } from '../support/photos.js';
import { buildRecord, buildTombstone } from '../support/recordBuilders.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { photoDirectory } = server.dependencies;
afterAll(server.stop);

const session = buildRecord('session');
const catchRecord = buildRecord('catch', { sessionId: session.id });
const photo = buildRecord('photo', { sessionId: session.id, catchId: catchRecord.id });

describe.each([photo, catchRecord, session])('deleting a $type', (deletedRecord) => {
  it('removes the file of that photo and no other', async () => {
    const account = await createAccount(server);
    const otherPhotoId = randomUUID();
    await account.pushRecords([session, catchRecord, photo]);
    await account.uploadPhoto(photo.id, SMALL_JPEG).expect(200);
    await account.uploadPhoto(otherPhotoId, SMALL_JPEG).expect(200);

    await account.pushRecords([buildTombstone(deletedRecord)]);

    expect(await listUserFiles(photoDirectory, account.user.id)).toEqual([`${otherPhotoId}.jpg`]);
  });

  it('refuses a later upload of that photo', async () => {
    const account = await createAccount(server);
    await account.pushRecords([session, catchRecord, photo]);

    await account.pushRecords([buildTombstone(deletedRecord)]);

    expectError(await account.uploadPhoto(photo.id, SMALL_JPEG), 410, 'photo_deleted');
  });
});

it('removes the file of a photo whose record follows the deletion of its session', async () => {
  const account = await createAccount(server);
  await account.pushRecords([buildTombstone(session)]);
  await account.uploadPhoto(photo.id, SMALL_JPEG).expect(200);

  await account.pushRecords([photo]);

  expect(await listUserFiles(photoDirectory, account.user.id)).toEqual([]);
});
