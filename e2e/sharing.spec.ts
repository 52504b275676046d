import sharp from 'sharp';
import { buildSession } from '../test/builders';
import { downloadSharedFile } from './support/downloadSharedFile';
import { expect, test } from './support/fixtures';

// At this density, which many Android phones have, 1080 pixels are not a whole number of points.
test.use({ deviceScaleFactor: 2.625 });

test('shares a JPEG of exactly 1080 × 1350 pixels', async ({ page, openWithRecords }) => {
  await openWithRecords({ session: [buildSession()] });
  await page.getByRole('tab', { name: 'Analytics' }).click();

  const download = await downloadSharedFile(
    page.getByRole('button', { name: 'Share', exact: true }),
  );

  const metadata = await sharp(await download.path()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1350 });
});
