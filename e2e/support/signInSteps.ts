import type { Page } from '@playwright/test';
import { generateTestEmail } from '../../dev/backend/testLogin';

/** Opens the app signed out and asks for a code for a new test account. */
export async function requestSignInCode(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(generateTestEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();
}
