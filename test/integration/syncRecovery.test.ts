import { rm } from 'node:fs/promises';
import { Client } from 'pg';
import { signInTestAccount } from '../../dev/backend/testLogin';
import { findRecord } from '../../src/db/records';
import { listRejectedRecords } from '../../src/db/sync/syncMeta';
import { getUnsyncedCounts } from '../../src/db/sync/unsyncedCounts';
import { loadPhotoFile } from '../../src/lib/photos/loadPhotoFile';
import { requestFullSync } from '../../src/lib/sync/requestSync';
import { buildCatch } from '../builders';
import { createTestContext } from '../createTestContext';
import { insertCatchWithParents, insertRecords } from '../logFixtures';
import { setSubscription } from '../setSubscription';
import { setUpTestServer } from '../sync/setUpTestServer';
import {
  createDevice,
  createDevicePair,
  getServerPhotoDirectory,
  insertCatchWithPhoto,
  listServerPhotoIds,
  syncDevices,
} from '../sync/syncFixtures';

const getServer = setUpTestServer();

describe('a rejected record', () => {
  async function createRejectedCatch() {
    const { phone, tablet } = await createDevicePair(getServer());
    const invalidCatch = buildCatch({ weightKg: 75 });
    const validCatch = buildCatch();
    await insertRecords(phone, { catch: [invalidCatch, validCatch] });
    await syncDevices(phone, tablet);
    return { phone, tablet, invalidCatch, validCatch };
  }

  it('does not block the rest of its batch', async () => {
    const { tablet, validCatch } = await createRejectedCatch();

    expect(await findRecord(tablet.database, 'catch', validCatch.id)).toEqual(validCatch);
  });

  it("is listed with the server's reason", async () => {
    const { phone, invalidCatch } = await createRejectedCatch();

    const [rejectedRecord] = await listRejectedRecords(phone.database, 10);

    expect(rejectedRecord?.id).toBe(invalidCatch.id);
    expect(rejectedRecord?.reason).toContain('weightKg');
  });

  it('is pushed again after an edit', async () => {
    const { phone, tablet, invalidCatch } = await createRejectedCatch();
    const correctedCatch = { ...invalidCatch, weightKg: 7.5 };

    await insertRecords(phone, { catch: [correctedCatch] });
    await syncDevices(phone, tablet);

    expect(await findRecord(tablet.database, 'catch', invalidCatch.id)).toEqual(correctedCatch);
  });

  it('is pending again after Sync now', async () => {
    const { phone } = await createRejectedCatch();

    await requestFullSync(phone);

    expect(await getUnsyncedCounts(phone.database)).toMatchObject({
      pendingRecordCount: 1,
      rejectedRecordCount: 0,
    });
  });
});

describe('an expired entitlement', () => {
  it('uploads no record and no photo', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    const { session } = await insertCatchWithPhoto(phone);
    await setSubscription(phone, 'expired');

    await syncDevices(phone, tablet);

    expect(await findRecord(tablet.database, 'session', session.id)).toBeNull();
    expect(listServerPhotoIds(getServer(), phone)).toEqual([]);
  });

  it('still downloads records and photos', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    const { photo } = await insertCatchWithPhoto(phone);
    await setSubscription(tablet, 'expired');

    await syncDevices(phone, tablet);

    expect(await loadPhotoFile(tablet, photo.id)).toMatchObject({ status: 'available' });
  });
});

describe('a server restored from an older backup', () => {
  async function restoreEmptyBackup(userId: string) {
    const client = new Client(getServer().databaseUrl);
    await client.connect();
    await client.query('DELETE FROM records WHERE user_id = $1', [userId]);
    await client.query('UPDATE sync_state SET sync_epoch = gen_random_uuid()');
    await client.end();
    await rm(getServerPhotoDirectory(getServer(), userId), { recursive: true, force: true });
  }

  it('gets its lost records back from a device', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    const { catchRecord } = await insertCatchWithParents(phone);
    await syncDevices(phone);
    await restoreEmptyBackup(phone.user.id);

    await syncDevices(phone, tablet);

    expect(await findRecord(tablet.database, 'catch', catchRecord.id)).toEqual(catchRecord);
  });

  it('gets the log of a lost account back after a new sign-in', async () => {
    const { phone } = await createDevicePair(getServer());
    const { catchRecord } = await insertCatchWithParents(phone);
    await syncDevices(phone);
    await phone.api.delete('/account');

    const credentials = await signInTestAccount(getServer().apiUrl, phone.user.email);
    const signedInPhone = await createTestContext({ services: phone.services, credentials });
    const tablet = await createDevice(getServer(), credentials);
    await syncDevices(signedInPhone, tablet);

    expect(await findRecord(tablet.database, 'catch', catchRecord.id)).toEqual(catchRecord);
  });

  it('gets a lost photo back from a device that only downloaded it', async () => {
    const { phone, tablet } = await createDevicePair(getServer());
    const { photo } = await insertCatchWithPhoto(phone);
    await syncDevices(phone, tablet);
    await loadPhotoFile(tablet, photo.id);
    await restoreEmptyBackup(phone.user.id);

    await syncDevices(tablet);

    expect(listServerPhotoIds(getServer(), tablet)).toEqual([photo.id]);
  });
});
