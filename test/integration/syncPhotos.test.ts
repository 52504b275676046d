import { getUnsyncedCounts, hasUnsyncedData } from '../../src/db/sync/unsyncedCounts';
import { loadPhotoFile } from '../../src/lib/photos/loadPhotoFile';
import { deleteOrphanedPhotoFiles } from '../../src/lib/photos/photoFileCleanup';
import { uploadNextPhoto } from '../../src/lib/photos/uploadNextPhoto';
import { deleteSession } from '../../src/lib/session/sessionChanges';
import { pushChanges } from '../../src/lib/sync/pushChanges';
import {
  dropRequest,
  dropResponse,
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

/** The phone has a photo that is waiting for its upload. */
async function createQueuedPhoto() {
  const { phone, tablet } = await createDevicePair(getServer());
  return { phone, tablet, ...(await insertCatchWithPhoto(phone)) };
}

describe('the upload queue', () => {
  it('stores one copy when an upload is retried after a lost response', async () => {
    const { phone, photo } = await createQueuedPhoto();
    interceptNextRequest(phone, '/photos', dropResponse);
    await expect(syncDevices(phone)).rejects.toThrow('Network Error');

    await syncDevices(phone);

    expect(listServerPhotoIds(getServer(), phone)).toEqual([photo.id]);
    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });

  it('uploads a new photo before it retries a failed one', async () => {
    const { phone } = await createQueuedPhoto();
    interceptNextRequest(phone, '/photos', dropRequest);
    await expect(syncDevices(phone)).rejects.toThrow('Network Error');
    const { photo: newPhoto } = await insertCatchWithPhoto(phone);

    await uploadNextPhoto(phone);

    expect(listServerPhotoIds(getServer(), phone)).toEqual([newPhoto.id]);
  });

  it('stops retrying a file that is not an image', async () => {
    const { phone } = await createDevicePair(getServer());
    await insertCatchWithPhoto(phone, Uint8Array.of(1, 2, 3));

    await syncDevices(phone);

    expect(await getUnsyncedCounts(phone.database)).toMatchObject({
      pendingPhotoCount: 0,
      rejectedPhotoCount: 1,
    });
  });

  it('drops a photo whose file is missing', async () => {
    const { phone, photo } = await createQueuedPhoto();
    await phone.photoStore.deleteFile(photo.id);

    await syncDevices(phone);

    expect(await hasUnsyncedData(phone.database)).toBe(false);
  });

  it('leaves no file on the server when a photo is deleted during its upload', async () => {
    const { phone, session } = await createQueuedPhoto();
    interceptNextRequest(phone, '/photos', async (request) => {
      await deleteSession(phone, session.id);
      return sendRequest(request);
    });

    await syncDevices(phone);

    expect(listServerPhotoIds(getServer(), phone)).toEqual([]);
  });
});

describe('a photo from another device', () => {
  it('is reported as on the other device until its file is uploaded', async () => {
    const { phone, tablet, photo } = await createQueuedPhoto();
    await pushChanges(phone);

    await syncDevices(tablet);

    expect(await loadPhotoFile(tablet, photo.id)).toEqual({ status: 'onOtherDevice' });
  });

  it('is not downloaded before it is shown', async () => {
    const { phone, tablet, photo } = await createQueuedPhoto();
    await syncDevices(phone, tablet);

    tablet.services.deviceStatus.setOnline(false);

    expect(await loadPhotoFile(tablet, photo.id)).toEqual({ status: 'offline' });
  });

  it('is kept after its first download', async () => {
    const { phone, tablet, photo } = await createQueuedPhoto();
    await syncDevices(phone, tablet);
    await loadPhotoFile(tablet, photo.id);

    interceptRequests(tablet, dropRequest);

    expect(await loadPhotoFile(tablet, photo.id)).toMatchObject({ status: 'available' });
  });
});

it("removes a deleted session's photo from the server and from both devices", async () => {
  const { phone, tablet, session, photo } = await createQueuedPhoto();
  await syncDevices(phone, tablet);
  await loadPhotoFile(tablet, photo.id);

  await deleteSession(tablet, session.id);
  await syncDevices(tablet, phone);
  await Promise.all([phone, tablet].map(deleteOrphanedPhotoFiles));

  expect(listServerPhotoIds(getServer(), phone)).toEqual([]);
  expect(phone.services.photoFiles.size).toBe(0);
  expect(tablet.services.photoFiles.size).toBe(0);
});
