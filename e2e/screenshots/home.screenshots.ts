import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

test('an empty log', async ({ signedInPage: page }) => {
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await saveScreenshot(page, 'home-empty');
});

test('between sessions', async ({ samplePage: page }) => {
  await expect(page.getByText('Last session')).toBeVisible();
  await saveScreenshot(page, 'home');
});

test('an unknown link', async ({ page }) => {
  await page.goto('/unknown');

  await expect(page.getByText('Nothing here')).toBeVisible();
  await saveScreenshot(page, 'app-not-found');
});

test('an account that fails to open', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => localStorage.setItem('bankstick.credentials', 'invalid JSON'));
  await page.reload();

  await expect(page.getByText('Your log didn’t open')).toBeVisible();
  await saveScreenshot(page, 'app-recovery');
});
