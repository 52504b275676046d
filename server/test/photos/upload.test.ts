import { randomUUID } from 'node:crypto';

import sharp, { type Metadata } from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { expectError } from '../support/expectError.js';
import { createImage, listUserFiles, SMALL_JPEG } from '../support/photos.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const account = await createAccount(server);
afterAll(server.stop);

/** Uploads `content`, downloads it again and returns the metadata of the download. */
async function getStoredMetadata(content: Buffer): Promise<Metadata> {
  const { remoteKey } = (await account.uploadPhoto(randomUUID(), content).expect(200)).body;
  const download = await account.api
    .get(`/photos/${remoteKey}`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(download.body).metadata();
}

describe('a valid upload', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('in %s format is served as JPEG', async (format) => {
    const content = await createImage(40, 30).toFormat(format).toBuffer();

    const metadata = await getStoredMetadata(content);

    expect(metadata).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('loses its GPS tags', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '52/1 6/1 0/1' };
    const content = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const metadata = await getStoredMetadata(content);

    expect(metadata.exif).toBeUndefined();
  });

  it('is rotated according to its orientation tag', async () => {
    const content = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const metadata = await getStoredMetadata(content);

    expect(metadata).toMatchObject({ width: 30, height: 40 });
  });

  it('is stored once when retried', async () => {
    const uploader = await createAccount(server);
    const photoId = randomUUID();

    await Promise.all([1, 2, 3].map(() => uploader.uploadPhoto(photoId, SMALL_JPEG).expect(200)));

    const fileNames = await listUserFiles(server.dependencies.photoDirectory, uploader.user.id);
    expect(fileNames).toEqual([`${photoId}.jpg`]);
  });
});

describe('an invalid upload', () => {
  it.each([
    ['empty', Buffer.alloc(0)],
    ['text', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', SMALL_JPEG.subarray(0, -10)],
  ])('is refused when the file is %s', async (_name, content) => {
    const response = await account.uploadPhoto(randomUUID(), content);

    expectError(response, 415, 'invalid_image', 'JPEG, PNG or WebP');
  });

  it('is refused above 10 MiB', async () => {
    const response = await account.uploadPhoto(randomUUID(), Buffer.alloc(10 * 1024 * 1024 + 1));

    expectError(response, 413, 'payload_too_large', 'bytes');
  });

  it('is refused above 50 megapixels', async () => {
    const content = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

    const response = await account.uploadPhoto(randomUUID(), content);

    expectError(response, 413, 'payload_too_large', '10000 x 5001');
  });

  it('is refused when photoId is not a UUID', async () => {
    const response = await account.uploadPhoto('../photo', SMALL_JPEG);

    expectError(response, 400, 'invalid_request', 'photoId');
  });

  it('is refused without a file', async () => {
    const response = await account.api.post('/photos').field('photoId', randomUUID());

    expectError(response, 400, 'invalid_request', 'photo must be a file');
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=missing'])(
    'is refused when the body does not match "%s"',
    async (contentType) => {
      const response = await account.api.post('/photos').type(contentType).send('truncated');

      expectError(response, 400, 'invalid_request', 'multipart');
    },
  );
});

describe('a download', () => {
  it('fails for a key that was never uploaded', async () => {
    expectError(await account.api.get(`/photos/${randomUUID()}`), 404, 'not_found');
  });

  it.each(['..%2Fphoto', '%E0%A4%A'])('fails for the malformed key %s', async (key) => {
    expectError(await account.api.get(`/photos/${key}`), 400, 'invalid_request');
  });
});
