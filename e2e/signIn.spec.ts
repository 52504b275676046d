import type { Page } from '@playwright/test';
import { TEST_LOGIN_CODE } from '../dev/backend/testLogin';
import { expect, test } from './support/fixtures';
import { requestSignInCode } from './support/signInSteps';

async function submitWrongCode(page: Page, code: string) {
  const response = page.waitForResponse('**/auth/verify');
  await page.getByLabel('Six-digit code').fill(code);
  await response;
  await expect(page.getByRole('alert')).toBeVisible();
}

test('a pasted code signs the angler in', async ({ page }) => {
  await requestSignInCode(page);

  await page.getByLabel('Six-digit code').fill(' 123 456 ');

  await expect(page.getByRole('button', { name: 'Start free month' })).toBeVisible();
});

test('a wrong code gets an inline error', async ({ page }) => {
  await requestSignInCode(page);

  await submitWrongCode(page, '000000');

  await expect(page.getByText('That code isn’t right')).toBeVisible();
});

test('the right code is refused after five wrong ones', async ({ page }) => {
  await requestSignInCode(page);
  for (const digit of '12345') await submitWrongCode(page, digit.repeat(6));

  await page.getByLabel('Six-digit code').fill(TEST_LOGIN_CODE);

  await expect(page.getByText('Too many wrong tries')).toBeVisible();
});

test('a new code can be requested after 30 seconds', async ({ page }) => {
  await page.clock.install();
  await requestSignInCode(page);
  await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await page.clock.fastForward(30_000);

  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();

  await expect(page.getByText('A new code is on its way')).toBeVisible();
});

test('an unreachable server gets "Try again"', async ({ page }) => {
  await page.route('**/auth/code', (route) => route.abort());

  await requestSignInCode(page);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
