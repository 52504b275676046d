import { readFile } from 'node:fs/promises';
import { createApiClient, setBearerToken, type ApiClient } from '../../src/api/client';
import { uploadPhoto } from '../../src/api/photos';
import { pullRecords } from '../../src/api/sync';
import type { Photo } from '../../src/domain/records';
import type { Credentials } from '../../src/lib/auth/credentials';
import { choosePicture, getPicturePath } from './catchPictures';
import type { SampleCatch } from './generateCatch';
import { generateSampleLog } from './generateSampleLog';
import type { SampleSession } from './generateSession';
import { listRecordGroups } from './listRecordGroups';
import { pushRecordGroups } from './pushRecordGroups';

async function uploadPicture(
  api: ApiClient,
  catchRecord: SampleCatch,
  photo: Photo,
): Promise<Photo> {
  const jpeg = await readFile(getPicturePath(choosePicture(catchRecord, photo)));
  const form = new FormData();
  form.append('photoId', photo.id);
  form.append('photo', new Blob([jpeg], { type: 'image/jpeg' }));
  return { ...photo, remoteKey: await uploadPhoto(api, form) };
}

/** Returns `sampleSession` with the `remoteKey` of each photo set. */
async function uploadSessionPictures(
  api: ApiClient,
  sampleSession: SampleSession,
): Promise<SampleSession> {
  const uploads = sampleSession.catches.flatMap((catchRecord) =>
    sampleSession.photos
      .filter((photo) => photo.catchId === catchRecord.id)
      .map((photo) => uploadPicture(api, catchRecord, photo)),
  );
  return { ...sampleSession, photos: await Promise.all(uploads) };
}

/** Uploads the default sample log through the API, unless the account already has a record. */
export async function seedAccount(apiUrl: string, { token }: Credentials): Promise<void> {
  const api = createApiClient(apiUrl);
  setBearerToken(api, token);
  const firstPage = await pullRecords(api, '0');
  if (firstPage.records.length > 0) return;

  const { spots, sessions } = generateSampleLog();
  const uploadedSessions = await Promise.all(
    Array.from(sessions, (sampleSession) => uploadSessionPictures(api, sampleSession)),
  );
  await pushRecordGroups(api, [
    { type: 'spot', records: spots },
    ...uploadedSessions.flatMap(listRecordGroups),
  ]);
}
