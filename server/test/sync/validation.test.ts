import { afterAll, describe, expect, it } from 'vitest';

import { TOMBSTONE_VERSION } from '../../src/sync/recordSchema.js';
import { expectError } from '../support/expectError.js';
import {
  buildRecord,
  buildRecords,
  EARLIER,
  LATER,
  type RecordType,
} from '../support/recordBuilders.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

const OVERLONG_INSTANT = `2026-06-01T05:00:00.${'0'.repeat(1000)}Z`;

describe('a valid record', () => {
  it.each<RecordType>([
    'spot',
    'session',
    'rod',
    'marker',
    'cast',
    'bite',
    'catch',
    'photo',
    'weatherSnapshot',
    'setupTemplate',
    'settings',
  ])('of type %s is pulled as pushed', async (type) => {
    const account = await createAccount(server);
    const record = buildRecord(type);

    await account.pushRecords([record]);

    expect(await account.pullRecords()).toEqual([record]);
  });

  it('keeps quotes, backslashes, line breaks and emoji', async () => {
    const account = await createAccount(server);
    const record = buildRecord('catch', { note: 'Żółć "20 lb" {NULL}, \\u0000\n🎣' });

    await account.pushRecords([record]);

    expect(await account.pullRecords()).toEqual([record]);
  });

  it('stores an omitted nullable field as null', async () => {
    const account = await createAccount(server);

    await account.pushRecords([buildRecord('catch', { note: undefined })]);

    expect(await account.pullRecords()).toMatchObject([{ data: { note: null } }]);
  });

  it.each<[RecordType, object]>([
    ['rod', { slotIndex: 9 }],
    ['rod', { remainingSec: 86_400 }],
    ['rod', { rig: '', hookBait: '' }],
    ['photo', { sortIndex: 9 }],
    ['session', { startedAt: LATER, endedAt: EARLIER }],
    ['cast', { startedAt: LATER, endedAt: EARLIER }],
  ])('may be a %s with %j', async (type, data) => {
    const account = await createAccount(server);

    const [result] = await account.pushRecords([buildRecord(type, data)]);

    expect(result?.status).toBe('accepted');
  });
});

describe('an invalid record', () => {
  it.each([
    ['a weight of 0', buildRecord('catch', { weightKg: 0 }), 'data.weightKg'],
    ['a weight of 75', buildRecord('catch', { weightKg: 75 }), 'data.weightKg'],
    ['a missing field', buildRecord('catch', { species: undefined }), 'data.species'],
    ['an unknown field', buildRecord('catch', { girthCm: 60 }), 'girthCm'],
    ['a 2,001-character note', buildRecord('catch', { note: 'a'.repeat(2001) }), 'data.note'],
    ['a NUL character', buildRecord('catch', { note: 'a\0b' }), 'NUL'],
    ['an unpaired surrogate', buildRecord('catch', { note: '🎣'.slice(0, 1) }), 'surrogate'],
    ['201 sectors', buildRecord('spot', { sectors: Array(201).fill('A') }), 'data.sectors'],
    ['a malformed parent id', buildRecord('rod', { sessionId: '7' }), 'data.sessionId'],
    ['an unknown type', { ...buildRecord('rod'), type: 'reel' }, 'type'],
    [
      'an upper-case id',
      { ...buildRecord('rod'), id: 'AAAAAAAA-0000-4000-8000-000000000001' },
      'id',
    ],
    ['version 0', { ...buildRecord('rod'), version: 0 }, 'version'],
    ['version 2^31', { ...buildRecord('rod'), version: 2 ** 31 }, 'version'],
    ['the tombstone version', { ...buildRecord('rod'), version: TOMBSTONE_VERSION }, 'version'],
    ['30 February', { ...buildRecord('rod'), updatedAt: '2026-02-30T00:00:00Z' }, 'updatedAt'],
    ['year 0', { ...buildRecord('rod'), updatedAt: '0000-01-01T00:00:00Z' }, 'updatedAt'],
    ['an overlong instant', buildRecord('bite', { at: OVERLONG_INSTANT }), 'data.at'],
    ['null data without deleted', { ...buildRecord('rod'), data: null }, 'data'],
    ['deleted and data', { ...buildRecord('rod'), deleted: true }, 'data'],
  ])('is rejected with a reason when it has %s', async (_name, record, reasonPart) => {
    const account = await createAccount(server);

    const [result] = await account.pushRecords([record]);

    expect(result).toEqual({
      type: record.type,
      id: record.id,
      status: 'rejected',
      reason: expect.stringContaining(reasonPart),
    });
  });

  it('does not block the rest of its batch', async () => {
    const account = await createAccount(server);
    const validRecord = buildRecord('catch');

    await account.pushRecords([null, buildRecord('catch', { note: '\0' }), validRecord]);

    expect(await account.pullRecords()).toEqual([validRecord]);
  });
});

describe('a batch', () => {
  it('may be empty', async () => {
    const account = await createAccount(server);

    expect(await account.pushRecords([])).toEqual([]);
  });

  it('may hold 1,000 catches with the longest notes', async () => {
    const account = await createAccount(server);
    const note = '\u0001'.repeat(2000);

    const results = await account.pushRecords(buildRecords(1000, 'catch', { note }));

    expect(results.filter((result) => result.status === 'accepted')).toHaveLength(1000);
  });

  it('may not hold 1,001 records', async () => {
    const account = await createAccount(server);
    const records = buildRecords(1001, 'bite');

    const response = await account.api.post('/sync/push').send({ records });

    expectError(response, 400, 'invalid_request', 'records');
  });

  it('may not exceed 16 MiB', async () => {
    const account = await createAccount(server);
    const records = ['a'.repeat(16 * 1024 * 1024)];

    const response = await account.api.post('/sync/push').send({ records });

    expectError(response, 413, 'payload_too_large');
  });
});
