import type { Page } from '@playwright/test';
import { SETTINGS_ID } from '../../src/domain/records';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByText('Everything is backed up')).toBeVisible();
}

async function changeWeightUnit(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Weight' }).click();
  await page.getByRole('radio', { name: 'Pounds and ounces' }).click();
}

test('settings and account deletion', async ({ signedInPage: page, apiUrl }) => {
  await openSettings(page);
  await saveScreenshot(page, 'settings');

  await page.getByText(/^Bankstick \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-account');

  await page.route(`${apiUrl}/account`, (route) => route.abort());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('We couldn’t confirm the deletion')).toBeVisible();
  await saveScreenshot(page, 'settings-deletion-failed');
});

test('a failed sync and sign-out', async ({ signedInPage: page, apiUrl }) => {
  await openSettings(page);
  await page.route(`${apiUrl}/sync/**`, (route) => route.abort());
  await changeWeightUnit(page);
  await page.getByText('Sync didn’t finish').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-sync-failed');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Some of your log isn’t backed up yet')).toBeVisible();
  await saveScreenshot(page, 'settings-sign-out-unsynced');
});

test('a rejected record', async ({ signedInPage: page, apiUrl }) => {
  const reason = 'data.unitWeight: Invalid option';
  const results = [{ type: 'settings', id: SETTINGS_ID, status: 'rejected', reason }];
  await openSettings(page);
  await page.route(`${apiUrl}/sync/push`, (route) => route.fulfill({ json: { results } }));
  await changeWeightUnit(page);
  await page.getByText('Not everything is backed up').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-rejected');

  await page.getByRole('button', { name: 'Not backed up' }).click();
  await expect(page.getByText(reason)).toBeVisible();
  await saveScreenshot(page, 'settings-rejected-list');
});
