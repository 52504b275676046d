import { randomUUID } from 'node:crypto';

import { escapeIdentifier } from 'pg';
import { afterAll, describe, expect, it } from 'vitest';

import { expectError } from './support/expectError.js';
import { createImage, listUserFiles, SMALL_JPEG } from './support/photos.js';
import { buildRecord, buildTombstone } from './support/recordBuilders.js';
import { createAccount, type TestAccount } from './support/testAccount.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { photoDirectory } = server.dependencies;
afterAll(server.stop);

const session = buildRecord('session');
const photo = buildRecord('photo', { sessionId: session.id });

async function createAccountWithPhoto(): Promise<TestAccount> {
  const account = await createAccount(server);
  await account.pushRecords([session, photo]);
  await account.uploadPhoto(photo.id, SMALL_JPEG).expect(200);
  return account;
}

async function expectDataIntact(account: TestAccount): Promise<void> {
  expect(await account.pullRecords()).toEqual([session, photo]);
  await account.api.get(`/photos/${photo.id}`).expect(200);
}

/** Searches every column of every table for the account's id or address. */
async function listTablesReferencing({ user }: TestAccount): Promise<string[]> {
  const { rows } = await server.pool.query<{ tablename: string }>(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames: string[] = [];
  for (const { tablename } of rows) {
    const { rowCount } = await server.pool.query(
      `SELECT 1 FROM ${escapeIdentifier(tablename)} AS candidate WHERE candidate::text ~ $1`,
      [`${user.id}|${user.email}`],
    );
    if (rowCount !== 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

describe('another account', () => {
  it('cannot pull the records', async () => {
    await createAccountWithPhoto();
    const other = await createAccount(server);
    const spot = buildRecord('spot');
    await other.pushRecords([spot]);

    expect(await other.pullRecords()).toEqual([spot]);
  });

  it('cannot read a record by pushing its id', async () => {
    await createAccountWithPhoto();
    const other = await createAccount(server);

    const results = await other.pushRecords([session]);

    expect(results).toEqual([{ type: 'session', id: session.id, status: 'accepted' }]);
  });

  it.each([
    ['edit a record', { ...session, version: 9 }],
    ['delete a session', buildTombstone(session)],
    ['delete a photo', buildTombstone(photo)],
  ])('cannot %s by pushing its id', async (_name, record) => {
    const owner = await createAccountWithPhoto();
    const other = await createAccount(server);

    await other.pushRecords([record]);

    await expectDataIntact(owner);
  });

  it('cannot download a photo', async () => {
    await createAccountWithPhoto();
    const other = await createAccount(server);

    expectError(await other.api.get(`/photos/${photo.id}`), 404, 'not_found');
  });

  it('cannot overwrite a photo', async () => {
    const owner = await createAccountWithPhoto();
    const other = await createAccount(server);
    const original = await owner.api.get(`/photos/${photo.id}`);

    await other.uploadPhoto(photo.id, await createImage(8, 8).jpeg().toBuffer()).expect(200);

    expect((await owner.api.get(`/photos/${photo.id}`)).body).toEqual(original.body);
  });
});

describe('DELETE /account', () => {
  it('leaves no row', async () => {
    const account = await createAccountWithPhoto();
    await server.api.post('/auth/code').send({ email: account.user.email }).expect(204);
    expect(await listTablesReferencing(account)).toHaveLength(5);

    await account.api.delete('/account').expect(204);

    expect(await listTablesReferencing(account)).toEqual([]);
  });

  it('leaves no file, even with uploads in progress', async () => {
    const account = await createAccountWithPhoto();
    const uploads = Array.from({ length: 8 }, () => account.uploadPhoto(randomUUID(), SMALL_JPEG));

    await Promise.all([...uploads, account.api.delete('/account').expect(204)]);

    expect(await listUserFiles(photoDirectory, account.user.id)).toEqual([]);
  });

  it('signs out every device', async () => {
    const phone = await createAccount(server);
    const tablet = await createAccount(server, phone.user.email);

    await phone.api.delete('/account');

    expectError(await tablet.api.get('/sync/pull?since=0'), 401, 'unauthorized');
  });

  it('keeps other accounts', async () => {
    const account = await createAccountWithPhoto();
    const other = await createAccountWithPhoto();

    await account.api.delete('/account').expect(204);

    await expectDataIntact(other);
  });
});
