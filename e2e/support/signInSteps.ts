import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Opens the app signed out and asks for a code for a new test account. */
export async function requestSignInCode(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(`angler-${randomUUID().slice(0, 8)}@bankstick.test`);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}
