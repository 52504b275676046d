import type { Page } from '@playwright/test';
import { buildLongNameLog } from '../support/buildLongNameLog';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

test('an empty log', async ({ signedInPage: page }) => {
  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByText('Log a session to see analytics')).toBeVisible();
  await saveScreenshot(page, 'analytics-empty');
});

test('the reports of a season', async ({ samplePage: page }) => {
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByText(/^Best from/)).toBeVisible();
  await saveScreenshot(page, 'analytics-month');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await saveScreenshot(page, 'analytics-custom-range');
  await page.getByRole('button', { name: 'All time' }).click();
  await expect(page.getByRole('group', { name: '40 sessions' })).toBeVisible();
  await saveScreenshot(page, 'analytics');

  await page.getByRole('radio', { name: 'Per rod-hour' }).click();
  await page.getByRole('slider').click();
  await scrollToHeading(page, 'Bites by hour');
  await saveScreenshot(page, 'analytics-bite-rate');
  await scrollToHeading(page, 'Stick mixes');
  await saveScreenshot(page, 'analytics-stick-mixes');
  await scrollToHeading(page, 'Species');
  await saveScreenshot(page, 'analytics-species');
  await scrollToHeading(page, 'All-time personal bests');
  await saveScreenshot(page, 'analytics-personal-bests');

  await page.getByRole('button', { name: 'Fishing type: All types' }).click();
  await page.getByRole('radio', { name: 'Predator' }).click();
  await expect(page.getByText('No sessions match')).toBeVisible();
  await saveScreenshot(page, 'analytics-no-match');
});

test('long names, an empty period and a blank', async ({ page, openWithRecords }) => {
  await openWithRecords(buildLongNameLog());
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await scrollToHeading(page, 'Top setups');
  await saveScreenshot(page, 'analytics-long-setups');
  await scrollToHeading(page, 'Species');
  await saveScreenshot(page, 'analytics-long-names');

  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Earlier period' }).click();
  await expect(page.getByText(/^The nearest one/)).toBeVisible();
  await saveScreenshot(page, 'analytics-empty-period');

  await page.getByRole('button', { name: 'Earlier period' }).click();
  await expect(page.getByText('No bites in this period')).toBeVisible();
  await saveScreenshot(page, 'analytics-blank');
});
