import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { pickPhotos } from './support/catchSteps';
import { findSampleSession } from './support/findSampleSession';
import { expect, test } from './support/fixtures';

function createGeotaggedJpeg(): Promise<Buffer> {
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'olive' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 41/1 38/1' } })
    .jpeg()
    .toBuffer();
}

async function readImageFile(image: Locator): Promise<Buffer> {
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => {
    const response = await fetch(src);
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
  return Buffer.from(bytes);
}

test('an imported photo is resized and loses its GPS tag', async ({ samplePage: page }) => {
  const { session } = findSampleSession(({ catches }) => catches.length === 0);
  const buffer = await createGeotaggedJpeg();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();

  await page.goto(`/session/${session.id}`);
  await page.getByRole('button', { name: 'Add catch' }).click();
  await page.getByLabel('Weight in kg').fill('12.4');
  await pickPhotos(page, { name: 'carp.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Save catch' }).click();
  await page.getByRole('button', { name: 'View the photo full screen' }).click();

  const storedFile = await readImageFile(page.getByRole('dialog').locator('img'));
  const { width, height, exif } = await sharp(storedFile).metadata();
  expect({ width, height, exif }).toEqual({ width: 2048, height: 1536, exif: undefined });
});
