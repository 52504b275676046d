import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { signInTestAccount } from '../../dev/backend/testLogin';
import { queuePhotoUploads } from '../../src/db/sync/photoFiles';
import type { AccountContext } from '../../src/lib/account/accountContext';
import type { Credentials } from '../../src/lib/auth/credentials';
import { runSync } from '../../src/lib/sync/runSync';
import { buildPhoto } from '../builders';
import { createTestContext } from '../createTestContext';
import { createTestServices } from '../createTestServices';
import { insertCatchWithParents, insertRecords } from '../logFixtures';
import type { TestServer } from '../server/startTestServer';

export function createDevice({ apiUrl }: TestServer, credentials: Credentials) {
  return createTestContext({ services: createTestServices(apiUrl), credentials });
}

/** Two devices of a new account. They sync only when a test calls `syncDevices`. */
export async function createDevicePair(server: TestServer) {
  const credentials = await signInTestAccount(server.apiUrl);
  const phone = await createDevice(server, credentials);
  const tablet = await createDevice(server, credentials);
  return { credentials, phone, tablet };
}

/** Syncs each of `devices` in turn. */
export async function syncDevices(...devices: AccountContext[]): Promise<void> {
  for (const device of devices) await runSync(device);
}

export async function createJpeg(): Promise<Uint8Array<ArrayBuffer>> {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return new Uint8Array(await image.jpeg().toBuffer());
}

/** Inserts a catch with a queued photo. The file is a JPEG unless `bytes` is given. */
export async function insertCatchWithPhoto(
  context: AccountContext,
  bytes?: Uint8Array<ArrayBuffer>,
) {
  const { session, catchRecord } = await insertCatchWithParents(context);
  const photo = buildPhoto({ sessionId: session.id, catchId: catchRecord.id });
  await context.photoStore.writeFile(photo.id, bytes ?? (await createJpeg()));
  await insertRecords(context, { photo: [photo] });
  await queuePhotoUploads(context.database, [photo.id]);
  return { session, catchRecord, photo };
}

export function getServerPhotoDirectory({ photoDirectory }: TestServer, userId: string): string {
  return path.join(photoDirectory, 'users', userId);
}

/** Returns the ids of the account's photo files on the server, sorted. */
export function listServerPhotoIds(server: TestServer, { user }: Pick<Credentials, 'user'>) {
  const directory = getServerPhotoDirectory(server, user.id);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.map((fileName) => path.basename(fileName, '.jpg')).sort();
}
