import type { Page } from '@playwright/test';

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Presses the button named `buttonName`, and confirms the deletion. */
export async function deleteWithConfirmation(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

/** Starts on Live Session and ends on Session Detail. */
export async function endSession(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'End session' }).click();
  await page.getByRole('button', { name: 'End and save' }).click();
}

/** Starts and ends on Home. */
export async function selectPoundsAndOunces(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Weight' }).click();
  await page.getByRole('radio', { name: 'Pounds and ounces' }).click();
  await goBack(page);
}
