import { afterAll, describe, expect, it } from 'vitest';

import { rotateSyncEpoch } from '../../src/sync/queries.js';
import type { SyncRecord } from '../../src/sync/recordSchema.js';
import { expectError } from '../support/expectError.js';
import { buildRecord, buildRecords, listIds, type TestRecord } from '../support/recordBuilders.js';
import { createAccount, type TestAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

async function pushInBatches(
  account: TestAccount,
  records: TestRecord[],
  batchSize: number,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += batchSize) {
    await account.pushRecords(records.slice(offset, offset + batchSize));
  }
}

/** Follows one cursor while `writes` is pending, and then to the end. */
async function pullDuring(account: TestAccount, writes: Promise<unknown>): Promise<SyncRecord[]> {
  let isWriting = true;
  const completion = writes.finally(() => (isWriting = false));
  const records: SyncRecord[] = [];
  let cursor = '0';
  while (isWriting) {
    const page = await account.pullPage(cursor);
    records.push(...page.records);
    cursor = page.cursor;
  }
  await completion;
  return [...records, ...(await account.pullRecords(cursor))];
}

describe('paging', () => {
  it('returns only the records that changed after the cursor', async () => {
    const account = await createAccount(server);
    const rod = buildRecord('rod');
    await account.pushRecords([rod, buildRecord('bite')]);
    const { cursor } = await account.pullPage();

    await account.pushRecords([{ ...rod, version: 2 }]);

    expect(await account.pullRecords(cursor)).toEqual([{ ...rod, version: 2 }]);
  });

  it('returns nothing after a repeated push', async () => {
    const account = await createAccount(server);
    const rod = buildRecord('rod');
    await account.pushRecords([rod]);
    const { cursor } = await account.pullPage();

    await account.pushRecords([rod]);

    expect(await account.pullPage(cursor)).toMatchObject({ records: [], hasMore: false });
  });

  it('splits 1,001 records into two pages', async () => {
    const account = await createAccount(server);
    await pushInBatches(account, buildRecords(1001, 'bite'), 600);

    const firstPage = await account.pullPage();
    const secondPage = await account.pullPage(firstPage.cursor);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('returns each record once while eight writers push concurrently', async () => {
    const account = await createAccount(server);
    const recordsByWriter = Array.from({ length: 8 }, () => buildRecords(400, 'bite'));
    // Unequal batch sizes make transactions that start in one order finish in another.
    const writes = recordsByWriter.map((records, index) =>
      pushInBatches(account, records, 5 + index * 25),
    );

    const pulledRecords = await pullDuring(account, Promise.all(writes));

    expect(listIds(pulledRecords)).toEqual(listIds(recordsByWriter.flat()));
  });
});

describe('a cursor', () => {
  it.each([undefined, '', '-1', 'yesterday'])('is invalid when it is %j', async (since) => {
    const account = await createAccount(server);

    const response = await account.api.get('/sync/pull').query({ since });

    expectError(response, 400, 'invalid_request', 'since');
  });

  it('is stale after the sync epoch changes', async () => {
    const account = await createAccount(server);
    const { cursor } = await account.pullPage();

    await rotateSyncEpoch(server.pool);

    expectError(await account.api.get(`/sync/pull?since=${cursor}`), 409, 'stale_cursor');
  });

  it('is stale when it is ahead of the database', async () => {
    const account = await createAccount(server);
    await account.pushRecords([buildRecord('rod')]);
    const { cursor } = await account.pullPage();

    await server.pool.query('UPDATE users SET change_sequence = 0 WHERE id = $1', [
      account.user.id,
    ]);

    expectError(await account.api.get(`/sync/pull?since=${cursor}`), 409, 'stale_cursor');
  });
});
