import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { addSpot, openMapTab } from '../support/spotSteps';

const LONG_NAME = 'Far margin under the big willow, left of the old boathouse 2';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('a first session', async ({ signedInPage: page }) => {
  await pressButton(page, 'New session');
  await expect(page.getByText('New spot here')).toBeVisible();
  await saveScreenshot(page, 'setup-new-session-no-spots');

  await page.goto('/session/setup');
  await expect(page.getByText('No setup in progress')).toBeVisible();
  await saveScreenshot(page, 'setup-no-draft');
});

test('a suggested setup', async ({ samplePage: page }) => {
  await pressButton(page, 'New session');
  await page.getByRole('radio', { name: 'North Bank' }).click();
  await page.getByRole('radio', { name: 'Peg 4' }).click();
  await expect(page.getByText('What worked here')).toBeVisible();
  await saveScreenshot(page, 'setup-new-session');

  await pressButton(page, 'Apply');
  await expect(page.getByText('Markers from last time')).toBeVisible();
  await saveScreenshot(page, 'setup-last-markers');

  await pressButton(page, 'Use markers from last time');
  await expect(page.getByRole('heading', { name: 'Markers' })).toBeVisible();
  await saveScreenshot(page, 'setup-rods');

  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await expect(page.getByText('Setup in progress')).toBeVisible();
  await saveScreenshot(page, 'setup-draft-on-home');
});

test('the editors', async ({ samplePage: page }) => {
  await pressButton(page, 'Clone last');
  await pressButton(page, 'Add marker');
  await page.getByRole('textbox', { name: 'Distance' }).fill('900');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a distance')).toBeVisible();
  await saveScreenshot(page, 'setup-marker-editor-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('textbox', { name: 'Distance' }).fill('12');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add rod');
  await page.getByRole('button', { name: /^Rod \d/ }).click();
  await expect(page.getByRole('heading', { name: 'Edit rod' })).toBeVisible();
  await saveScreenshot(page, 'setup-rod-editor');

  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await pressButton(page, 'Save');
  await expect(async () => {
    await pressButton(page, 'Add rod');
    await expect(page.getByText('6 of 6')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await saveScreenshot(page, 'setup-six-rods');

  await page.getByRole('button', { name: 'Discard this setup' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'setup-markers');
});

test('a draft whose spot has been deleted', async ({ signedInPage: page }) => {
  await openMapTab(page);
  await addSpot(page, 'North Bank', '51.7094, -1.6812');
  await pressButton(page, 'Fish here');
  await pressButton(page, 'Set up rods');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete spot');
  await pressButton(page, 'Delete');
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByText('This spot has been deleted')).toBeVisible();
  await saveScreenshot(page, 'setup-spot-deleted');
});
