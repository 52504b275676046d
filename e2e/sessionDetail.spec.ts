import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { buildLargeSession } from './support/buildLargeSession';
import { pickPhotos } from './support/catchSteps';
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

test.beforeEach(async ({ page, openWithRecords }) => {
  const records = buildLargeSession();
  await openWithRecords(records);
  await page.goto(`/session/${records.session[0].id}`);
});

test('a timeline of 60 fish renders only the rows near the viewport', async ({ page }) => {
  const catchRows = page.getByRole('button', { name: /Bream ·/ });

  await page.getByRole('heading', { name: 'Timeline' }).evaluate((node) => node.scrollIntoView());

  await expect(catchRows.first()).toBeVisible();
  expect(await catchRows.count()).toBeLessThan(30);
});

test('an imported photo is resized and loses its GPS tag', async ({ page }) => {
  const buffer = await createGeotaggedJpeg();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();

  await page.getByRole('button', { name: 'Add catch' }).click();
  await page.getByLabel('Weight in kg').fill('12.4');
  await pickPhotos(page, { name: 'carp.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Save catch' }).click();
  await page.getByRole('button', { name: 'View the photo full screen' }).click();

  const storedFile = await readImageFile(page.getByRole('dialog').locator('img'));
  const { width, height, exif } = await sharp(storedFile).metadata();
  expect({ width, height, exif }).toEqual({ width: 2048, height: 1536, exif: undefined });
});
