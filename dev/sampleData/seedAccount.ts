import { readFile } from 'node:fs/promises';
import { createApiClient, setBearerToken, type ApiClient } from '../../src/api/client';
import { uploadPhoto } from '../../src/api/photos';
import { MAX_PUSH_SIZE, pullRecords, pushRecords } from '../../src/api/sync';
import type { Photo } from '../../src/domain/records';
import type { Credentials } from '../../src/lib/auth/credentials';
import { encodeRecord } from '../../src/lib/sync/wireRecords';
import { choosePicture, getPicturePath } from './catchPictures';
import type { SampleCatch } from './generateCatch';
import { generateSampleLog } from './generateSampleLog';
import type { SampleSession } from './generateSession';
import { listRecordGroups, type RecordGroup } from './listRecordGroups';

async function uploadPicture(api: ApiClient, fishCatch: SampleCatch, photo: Photo): Promise<Photo> {
  const jpeg = await readFile(getPicturePath(choosePicture(fishCatch, photo)));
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
  const uploads = sampleSession.catches.flatMap((fishCatch) =>
    sampleSession.photos
      .filter((photo) => photo.catchId === fishCatch.id)
      .map((photo) => uploadPicture(api, fishCatch, photo)),
  );
  return { ...sampleSession, photos: await Promise.all(uploads) };
}

async function pushRecordGroups(api: ApiClient, groups: RecordGroup[]): Promise<void> {
  const firstVersion = { version: 1, updatedAt: Date.now() };
  const wireRecords = groups.flatMap(({ type, records }) =>
    records.map((record) => encodeRecord(type, record, firstVersion)),
  );

  for (let offset = 0; offset < wireRecords.length; offset += MAX_PUSH_SIZE) {
    const results = await pushRecords(api, wireRecords.slice(offset, offset + MAX_PUSH_SIZE));
    const failure = results.find(({ status }) => status !== 'accepted');
    if (failure) throw new Error(`A sample record was not accepted: ${JSON.stringify(failure)}`);
  }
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
