import { signInTestAccount } from '../../dev/backend/testLogin';
import { findRecord } from '../../src/db/records';
import { createAccountStore } from '../../src/lib/account/accountStore';
import { deleteAccount } from '../../src/lib/auth/deleteAccount';
import { signOut } from '../../src/lib/auth/signOut';
import { createTestContext } from '../createTestContext';
import { createFakeDeviceStatus } from '../fakes/fakeDeviceStatus';
import {
  dropRequest,
  interceptNextRequest,
  interceptRequests,
  sendRequest,
} from '../sync/interceptRequests';
import { setUpTestServer } from '../sync/setUpTestServer';
import {
  createDevicePair,
  insertCatchWithPhoto,
  listServerPhotoIds,
  syncDevices,
} from '../sync/syncFixtures';

const getServer = setUpTestServer();

/** The store sees no network, so that its scheduler is idle and the test decides when to sync. */
async function createSignedInPhone() {
  const { phone, credentials } = await createDevicePair(getServer());
  const services = { ...phone.services, deviceStatus: createFakeDeviceStatus(false) };
  const accountStore = createAccountStore(services, phone.i18n);
  const records = await insertCatchWithPhoto(phone);
  return {
    ...records,
    phone,
    openAccountStore: () => accountStore.signIn(credentials).then(() => accountStore),
    countFiles: () => services.databaseFiles.files.size + services.photoFiles.size,
  };
}

describe('signOut', () => {
  it("removes the account's files when everything is uploaded", async () => {
    const { phone, openAccountStore, countFiles } = await createSignedInPhone();
    await syncDevices(phone);

    await signOut(phone, await openAccountStore());

    expect(countFiles()).toBe(0);
  });

  it("keeps a waiting photo, which uploads after the account's next sign-in", async () => {
    const { phone, photo, openAccountStore } = await createSignedInPhone();
    interceptNextRequest(phone, '/photos', dropRequest);
    await expect(syncDevices(phone)).rejects.toThrow('Network Error');

    await signOut(phone, await openAccountStore());
    const credentials = await signInTestAccount(getServer().apiUrl, phone.user.email);
    await syncDevices(await createTestContext({ services: phone.services, credentials }));

    expect(listServerPhotoIds(getServer(), phone)).toEqual([photo.id]);
  });

  it('hides unsynced records from the next account', async () => {
    const { phone, session, openAccountStore } = await createSignedInPhone();

    await signOut(phone, await openAccountStore());
    const otherAccount = await createTestContext({ services: phone.services });

    expect(await findRecord(otherAccount.database, 'session', session.id)).toBeNull();
  });

  it('revokes the token', async () => {
    const { phone, openAccountStore } = await createSignedInPhone();
    const revocation = new Promise<void>((resolve) => {
      interceptNextRequest(phone, '/auth/sign-out', (request) =>
        sendRequest(request).finally(resolve),
      );
    });

    await signOut(phone, await openAccountStore());
    await revocation;

    await expect(syncDevices(phone)).rejects.toThrow('status code 401');
  });
});

describe('deleteAccount', () => {
  it("removes the account's files from the device and the server", async () => {
    const { phone, openAccountStore, countFiles } = await createSignedInPhone();
    await syncDevices(phone);
    await insertCatchWithPhoto(phone);

    await deleteAccount(phone, await openAccountStore());

    expect(countFiles()).toBe(0);
    expect(listServerPhotoIds(getServer(), phone)).toEqual([]);
  });

  it('keeps the log when the server does not confirm', async () => {
    const { phone, session, openAccountStore } = await createSignedInPhone();
    const accountStore = await openAccountStore();
    interceptRequests(phone, dropRequest);

    await expect(deleteAccount(phone, accountStore)).rejects.toThrow('Network Error');
    await accountStore.closeAccount();

    expect(await findRecord(phone.database, 'session', session.id)).toEqual(session);
  });
});
