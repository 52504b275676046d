import type { Page } from '@playwright/test';
import {
  STORE_PROMPT_TIMEOUT_MS,
  STORE_QUERY_TIMEOUT_MS,
} from '../../src/lib/billing/storeTimeouts';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { selectBillingControl } from '../support/selectBillingControl';

test.use({ subscription: 'none' });

async function openPaywall(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
}

for (const subscription of ['none', 'trialEnding', 'active', 'expired'] as const) {
  test.describe(subscription, () => {
    test.use({ subscription });

    test('Home and the Paywall', async ({ signedInPage: page }) => {
      await expect(page.getByRole('button', { name: 'New session' })).toBeVisible();
      await saveScreenshot(page, `billing-home-${subscription}`);
      await page.goto('/paywall');
      await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
      await saveScreenshot(page, `billing-paywall-${subscription}`);
    });
  });
}

for (const [behaviour, message] of [
  ['cancelled', 'Purchase cancelled'],
  ['pending', 'waiting for approval'],
  ['timeout', 'The store is taking too long'],
] as const) {
  test(`a purchase with the result ${behaviour}`, async ({ signedInPage: page }) => {
    await page.clock.install();
    await openPaywall(page);
    await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
    await selectBillingControl(page, `Store: ${behaviour}`);
    await page.getByRole('button', { name: 'Start free month' }).click();
    await page.clock.fastForward(STORE_PROMPT_TIMEOUT_MS);
    await expect(page.getByText(message)).toBeVisible();
    await saveScreenshot(page, `billing-purchase-${behaviour}`);
  });
}

test('nothing to restore', async ({ signedInPage: page }) => {
  await openPaywall(page);
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('no current subscription')).toBeVisible();
  await saveScreenshot(page, 'billing-restore-nothing');
});

test.describe('a slow store', () => {
  test.use({ storeBehaviour: 'timeout' });

  test('plans that load, then time out', async ({ signedInPage: page }) => {
    await page.clock.install();
    await openPaywall(page);
    await saveScreenshot(page, 'billing-plans-loading');
    await page.clock.fastForward(STORE_QUERY_TIMEOUT_MS);
    await expect(page.getByText('The plans didn’t load')).toBeVisible();
    await saveScreenshot(page, 'billing-plans-failed');
  });
});

test.describe('no store', () => {
  test.use({ storeBehaviour: 'unavailable' });

  test('the Paywall', async ({ signedInPage: page }) => {
    await openPaywall(page);
    await expect(page.getByText('The store isn’t available')).toBeVisible();
    await saveScreenshot(page, 'billing-plans-unavailable');
  });
});

for (const documentName of ['terms', 'privacy']) {
  test(`the ${documentName} screen`, async ({ signedInPage: page }) => {
    await openPaywall(page);
    await page.getByRole('button', { name: documentName }).click();
    await expect(page.getByRole('heading', { name: documentName })).toBeVisible();
    await saveScreenshot(page, `billing-${documentName}`);
  });
}

test('the language sheet', async ({ signedInPage: page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await expect(page.getByRole('radio', { name: 'Polski' })).toBeVisible();
  await saveScreenshot(page, 'settings-language');
});
