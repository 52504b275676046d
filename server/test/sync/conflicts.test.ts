import { afterAll, expect, it } from 'vitest';

import { buildRecord, buildTombstone, EARLIER, LATER } from '../support/recordBuilders.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

it.each([
  ['a higher version with an earlier updatedAt', LATER, { version: 2, updatedAt: EARLIER }],
  ['the same version with a later updatedAt', EARLIER, { version: 1, updatedAt: LATER }],
])('replaces the stored record with %s', async (_name, storedUpdatedAt, metadata) => {
  const account = await createAccount(server);
  const stored = { ...buildRecord('catch'), updatedAt: storedUpdatedAt };
  const edit = { ...buildRecord('catch', { note: 'Edited' }), id: stored.id, ...metadata };
  await account.pushRecords([stored]);

  await account.pushRecords([edit]);

  expect(await account.pullRecords()).toEqual([edit]);
});

it.each([
  ['a lower version', { version: 1, updatedAt: '2030-01-01T00:00:00Z' }],
  ['the same version with an earlier updatedAt', { version: 2, updatedAt: EARLIER }],
  [
    'an earlier updatedAt with a UTC offset',
    { version: 2, updatedAt: '2026-06-01T06:00:00+02:00' },
  ],
  ['a full tie', { version: 2, updatedAt: LATER }],
])('returns the stored record as the winner against %s', async (_name, metadata) => {
  const account = await createAccount(server);
  const stored = { ...buildRecord('catch'), version: 2, updatedAt: LATER };
  const edit = { ...buildRecord('catch', { note: 'Edited' }), id: stored.id, ...metadata };
  await account.pushRecords([stored]);

  const results = await account.pushRecords([edit]);

  expect(results).toEqual([{ type: 'catch', id: stored.id, status: 'superseded', record: stored }]);
});

it('never restores a deleted record', async () => {
  const account = await createAccount(server);
  const session = buildRecord('session');
  await account.pushRecords([{ ...buildTombstone(session), version: 2 }]);

  await account.pushRecords([{ ...session, version: 500, updatedAt: LATER }]);

  expect(await account.pullRecords()).toEqual([buildTombstone(session)]);
});

it('resolves a duplicate key within one batch by the same rule', async () => {
  const account = await createAccount(server);
  const original = buildRecord('rod');
  const edit = { ...original, version: 2 };

  const results = await account.pushRecords([original, edit, original]);

  expect(results).toMatchObject([
    { status: 'superseded', record: edit },
    { status: 'accepted' },
    { status: 'superseded', record: edit },
  ]);
});

it('keeps records of different types that share an id', async () => {
  const account = await createAccount(server);
  const bite = buildRecord('bite');
  const cast = { ...buildRecord('cast'), id: bite.id };

  await account.pushRecords([bite, cast]);

  expect(await account.pullRecords()).toEqual([bite, cast]);
});
