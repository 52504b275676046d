import { expect, test } from '../support/fixtures';
import { getSessionCards, openHistory } from '../support/historySteps';
import { saveScreenshot } from '../support/saveScreenshot';
import { swipeLeft } from '../support/swipeLeft';

test('an empty History', async ({ signedInPage: page }) => {
  await openHistory(page);
  await expect(page.getByText('No sessions match')).toBeVisible();
  await saveScreenshot(page, 'history-empty');
});

test('a season, and the swipe actions', async ({ samplePage: page }) => {
  await openHistory(page);
  await expect(getSessionCards(page).locator('img').nth(4)).toBeAttached();
  await saveScreenshot(page, 'history-season');

  await swipeLeft(getSessionCards(page).nth(1));
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await saveScreenshot(page, 'history-swipe');
});

test('the filters', async ({ samplePage: page }) => {
  await openHistory(page);
  await expect(getSessionCards(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Spot: All spots' }).click();
  await saveScreenshot(page, 'history-spot-sheet');

  await page.getByRole('radio', { name: 'North Bank' }).click();
  await expect(getSessionCards(page).nth(1)).toContainText('North Bank');
  await page.getByRole('button', { name: 'Dates: All time' }).click();
  await saveScreenshot(page, 'history-dates-sheet');

  await page.getByRole('button', { name: /^To/ }).click();
  await page.getByLabel('YYYY-MM-DD').fill('2001-06-16');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await expect(page.getByText('No sessions match')).toBeVisible();
  await saveScreenshot(page, 'history-no-match');
});
