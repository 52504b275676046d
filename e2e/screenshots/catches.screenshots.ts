import type { Page } from '@playwright/test';
import { CATCH_PICTURES, getPicturePath } from '../../dev/sampleData/catchPictures';
import { pickPhotos } from '../support/catchSteps';
import { selectPoundsAndOunces } from '../support/commonSteps';
import { findSampleSession } from '../support/findSampleSession';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

async function openCatchEntry(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Clone last' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: /^Bite/ }).first().click();
  await page
    .getByRole('button', { name: /^Catch/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'New catch' })).toBeVisible();
}

test('Catch Entry', async ({ samplePage: page }) => {
  await openCatchEntry(page);
  await saveScreenshot(page, 'catch-entry-empty');

  await page.getByLabel('Weight in kg').fill('75');
  await page.getByRole('button', { name: 'Save catch' }).click();
  await expect(page.getByText(/^Enter a weight/)).toBeVisible();
  await saveScreenshot(page, 'catch-entry-invalid');

  await page.getByRole('button', { name: 'All species' }).click();
  await page.getByRole('textbox', { name: /^Search/ }).fill('carp');
  await saveScreenshot(page, 'catch-entry-species');

  await page.getByRole('dialog').getByRole('radio', { name: 'Common carp' }).click();
  await pickPhotos(page, CATCH_PICTURES.slice(0, 2).map(getPicturePath));
  await page.getByLabel('Weight in kg').fill('24.4');
  await expect(page.getByText(/^New personal best/)).toBeVisible();
  await saveScreenshot(page, 'catch-entry');

  await page.goto('/');
  await expect(page.getByText('Unsaved catch')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open session' })).toBeVisible();
  await saveScreenshot(page, 'catch-unsaved-notice');

  await page.getByRole('button', { name: 'Continue the unsaved catch' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await saveScreenshot(page, 'catch-entry-restored');
});

test('Catch Entry in pounds', async ({ samplePage: page }) => {
  await selectPoundsAndOunces(page);
  await openCatchEntry(page);
  await page.getByLabel('Pounds').fill('27');
  await page.getByLabel('Ounces').fill('6');
  await saveScreenshot(page, 'catch-entry-pounds');
});

test('the catch screen', async ({ samplePage: page }) => {
  const { photos } = findSampleSession((sample) => sample.photos.some(isSecondPhoto));
  await page.goto(`/catch/${photos.find(isSecondPhoto)?.catchId}`);
  await expect(page.getByRole('button', { name: /^Open photo 2/ }).locator('img')).toBeVisible();
  await saveScreenshot(page, 'catch');

  await page.getByRole('button', { name: /^Open photo 2/ }).click();
  await expect(page.getByText(/^2 of/)).toBeVisible();
  await saveScreenshot(page, 'catch-photo-viewer');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Edit catch' }).click();
  await expect(page.getByRole('heading', { name: 'Edit catch' })).toBeVisible();
  await saveScreenshot(page, 'catch-edit');

  const { catches } = findSampleSession(
    (sample) => sample.catches.length > sample.photos.length * 2,
  );
  const [smallestCatch] = catches.toSorted((first, second) => first.weightKg - second.weightKg);
  await page.goto(`/catch/${smallestCatch?.id}`);
  await expect(page.getByText('Caught on')).toBeVisible();
  await saveScreenshot(page, 'catch-no-photo');
});

function isSecondPhoto({ sortIndex }: { sortIndex: number }): boolean {
  return sortIndex === 1;
}
