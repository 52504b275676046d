import { expect, type FileChooser, type Page } from '@playwright/test';
import { getPicturePath } from '../../dev/sampleData/catchPictures';

export const CARP_PHOTO_PATH = getPicturePath({
  species: 'common_carp',
  timeOfDay: 'dawn',
  background: 'lake',
});

/** Adds `files` to the open catch form through its Library button. */
export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooserPromise).setFiles(files);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeEnabled();
}
