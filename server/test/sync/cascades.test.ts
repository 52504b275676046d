import { afterAll, describe, expect, it } from 'vitest';

import { TOMBSTONE_VERSION } from '../../src/sync/recordSchema.js';
import {
  buildRecord,
  buildTombstone,
  listIds,
  type RecordType,
} from '../support/recordBuilders.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

const TOMBSTONE = { version: TOMBSTONE_VERSION, deleted: true, data: null };

describe.each<[RecordType, string, RecordType[]]>([
  ['session', 'sessionId', ['rod', 'marker', 'cast', 'bite', 'catch', 'photo', 'weatherSnapshot']],
  ['catch', 'catchId', ['photo', 'weatherSnapshot']],
])('deleting a %s', (parentType, parentField, childTypes) => {
  const parent = buildRecord(parentType);
  const children = childTypes.map((type) => buildRecord(type, { [parentField]: parent.id }));

  it('sends other devices a tombstone for each child', async () => {
    const account = await createAccount(server);
    await account.pushRecords([parent, ...children]);
    const { cursor } = await account.pullPage();

    await account.pushRecords([buildTombstone(parent)]);

    const tombstones = (await account.pullRecords(cursor)).filter((record) => record.deleted);
    expect(listIds(tombstones)).toEqual(listIds([parent, ...children]));
  });

  it('supersedes children that arrive later with tombstones', async () => {
    const account = await createAccount(server);
    await account.pushRecords([buildTombstone(parent)]);

    const results = await account.pushRecords(children);

    expect(results).toMatchObject(
      children.map(() => ({ status: 'superseded', record: TOMBSTONE })),
    );
  });

  it('deletes children in the same batch', async () => {
    const account = await createAccount(server);

    await account.pushRecords([buildTombstone(parent), ...children]);

    expect(await account.pullRecords()).toMatchObject([parent, ...children].map(() => TOMBSTONE));
  });

  it('keeps the children of other parents', async () => {
    const account = await createAccount(server);
    const otherChildren = childTypes.map((type) => buildRecord(type));
    await account.pushRecords(otherChildren);

    await account.pushRecords([buildTombstone(parent)]);

    expect(await account.pullRecords()).toEqual([...otherChildren, buildTombstone(parent)]);
  });
});

it.each<[RecordType, RecordType, string]>([
  ['catch', 'bite', 'biteId'],
  ['catch', 'cast', 'castId'],
  ['catch', 'rod', 'rodId'],
  ['session', 'spot', 'spotId'],
])('keeps a %s whose %s is deleted', async (type, referencedType, referenceField) => {
  const account = await createAccount(server);
  const referencedRecord = buildRecord(referencedType);
  const record = buildRecord(type, { [referenceField]: referencedRecord.id });
  await account.pushRecords([referencedRecord, record]);

  await account.pushRecords([buildTombstone(referencedRecord)]);

  expect(await account.pullRecords()).toContainEqual(record);
});
