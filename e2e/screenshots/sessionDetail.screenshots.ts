import type { Page } from '@playwright/test';
import { buildCast } from '../../test/builders';
import { buildLargeSession } from '../support/buildLargeSession';
import { buildRunningSession } from '../support/buildRunningSession';
import { findSampleSession } from '../support/findSampleSession';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

async function openPhotographedSession(page: Page): Promise<void> {
  const { session } = findSampleSession(({ photos }) => photos.length > 0);
  await page.goto(`/session/${session.id}`);
  await expect(page.getByLabel('View the photo full screen').locator('img')).toBeVisible();
}

test('Session Detail', async ({ samplePage: page }) => {
  await openPhotographedSession(page);
  await saveScreenshot(page, 'session-detail');

  await page
    .getByRole('button', { name: /\d casts/ })
    .first()
    .click();
  await expect(page.getByText(/in the water$/)).toBeVisible();
  await saveScreenshot(page, 'session-detail-casts');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Change the rating/ }).click();
  await expect(page.getByRole('radio', { name: '1 star' })).toBeVisible();
  await saveScreenshot(page, 'session-detail-rating');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByText('kg total').evaluate((node) => node.scrollIntoView());
  await saveScreenshot(page, 'session-detail-timeline');

  await page
    .getByRole('button', { name: /Bite ·/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Edit bite' })).toBeVisible();
  await saveScreenshot(page, 'session-detail-bite');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Edit session' }).click();
  await expect(page.getByRole('heading', { name: 'Edit session' })).toBeVisible();
  await saveScreenshot(page, 'session-detail-edit');
});

test('Session Detail of a blank', async ({ samplePage: page }) => {
  const { session } = findSampleSession(({ bites }) => bites.length === 0);
  await page.goto(`/session/${session.id}`);
  await expect(page.getByText('A blank')).toBeVisible();
  await saveScreenshot(page, 'session-detail-blank');
});

test('Session Detail while running', async ({ page, openWithRecords }) => {
  const records = buildRunningSession();
  const casts = records.rod.map(({ id, sessionId }) =>
    buildCast({ rodId: id, sessionId, startedAt: records.session[0].startedAt }),
  );
  await openWithRecords({ ...records, cast: casts });
  await page.goto(`/session/${records.session[0].id}`);
  await expect(page.getByText('This session is still running.')).toBeVisible();
  await saveScreenshot(page, 'session-detail-running');
});

test('Session Detail at its limits', async ({ page, openWithRecords }) => {
  const records = buildLargeSession();
  await openWithRecords(records);
  await page.goto(`/session/${records.session[0].id}`);
  await expect(page.getByText(/rod-hours$/)).toBeVisible();
  await saveScreenshot(page, 'session-detail-large');
});

test('Session Detail after a deletion', async ({ signedInPage: page }) => {
  await page.goto('/session/deleted-id');
  await expect(page.getByText('This session is gone')).toBeVisible();
  await saveScreenshot(page, 'session-detail-deleted');
});

test.describe('with an expired subscription', () => {
  test.use({ subscription: 'expired' });

  test('Session Detail is read-only', async ({ samplePage: page }) => {
    await openPhotographedSession(page);
    await saveScreenshot(page, 'session-detail-read-only');
  });
});
