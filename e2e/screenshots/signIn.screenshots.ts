import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { requestSignInCode } from '../support/signInSteps';

test('the e-mail step', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByLabel('E-mail')).toBeVisible();
  await saveScreenshot(page, 'sign-in');
});

test('an unreachable server', async ({ page }) => {
  await page.route('**/auth/code', (route) => route.abort());
  await requestSignInCode(page);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshot(page, 'sign-in-unreachable');
});

test('the code step', async ({ page }) => {
  await requestSignInCode(page);
  await page.getByLabel('Six-digit code').fill('481');
  await saveScreenshot(page, 'sign-in-code');

  await page.getByLabel('Six-digit code').fill('481516');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await saveScreenshot(page, 'sign-in-wrong-code');
});

test('signing in again', async ({ signedInPage: page }) => {
  await page.goto('/settings/sign-in');

  await expect(page.getByText('Sign in again')).toBeVisible();
  await saveScreenshot(page, 'sign-in-again');
});
