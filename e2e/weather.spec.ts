import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../src/domain/time';
import { buildRunningSession } from './support/buildRunningSession';
import { CARP_PHOTO_PATH, pickPhotos } from './support/catchSteps';
import { endSession } from './support/commonSteps';
import { expect, test } from './support/fixtures';

const WEATHER_ROW_PATTERN = /-?\d+° · [NESW]{1,2} \d+ km\/h · \d+ hPa/;

async function enterCommonCarp(page: Page) {
  await page.getByRole('button', { name: 'Catch on Left' }).click();
  await page.getByRole('textbox', { name: 'Weight in kg' }).fill('12.4');
  await page.getByRole('radio', { name: 'Common carp' }).click();
}

/** Ends the session, which opens its timeline, and returns the row of the carp. */
async function openCatchRow(page: Page) {
  await endSession(page);
  return page.getByRole('button', { name: /Common carp · 12.4 kg Left/ });
}

test.beforeEach(async ({ openWithRecords }) => {
  const { spot, session, rod: rods } = buildRunningSession();
  const rod = rods.filter(({ name }) => name === 'Left');
  await openWithRecords({ spot, session, rod });
});

test('acceptance 4: a bite and a catch with a photo appear in the timeline with a weather row', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Open session' }).click();

  await page.getByRole('button', { name: 'Bite on Left' }).click();
  await enterCommonCarp(page);
  await pickPhotos(page, CARP_PHOTO_PATH);
  await page.getByRole('button', { name: 'Save catch' }).click();

  const catchRow = await openCatchRow(page);
  await expect(catchRow).toContainText(WEATHER_ROW_PATTERN);
  await expect(catchRow.locator('img')).toBeVisible();
});

test('acceptance 5: weather is pending offline and fills within a minute of going online', async ({
  page,
  context,
}) => {
  await page.getByRole('button', { name: 'Open session' }).click();
  await context.setOffline(true);
  await enterCommonCarp(page);
  await page.getByRole('button', { name: 'Save catch' }).click();
  const catchRow = await openCatchRow(page);
  await expect(catchRow).toContainText('Weather: Pending');

  await context.setOffline(false);

  await expect(catchRow).toContainText(WEATHER_ROW_PATTERN, { timeout: MINUTE_MS });
});

test('acceptance 12: the hourly list labels each score by its band', async ({ page }) => {
  await page.getByRole('button', { name: '7-day forecast' }).click();

  // The dev server's forecast has a storm tomorrow.
  await page.getByRole('radio').nth(1).click();

  const hourRows = page.getByRole('listitem');
  const lowLabels = hourRows.getByText(/^Low [1-3]?\d$/);
  const fairLabels = hourRows.getByText(/^Fair [4-6]\d$/);
  const goodLabels = hourRows.getByText(/^Good ([7-9]\d|100)$/);
  await expect(lowLabels.first()).toBeVisible();
  await expect(fairLabels.first()).toBeVisible();
  await expect(goodLabels.first()).toBeVisible();
  await expect(lowLabels.or(fairLabels).or(goodLabels)).toHaveCount(await hourRows.count());
});
