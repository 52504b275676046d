import type { Page } from '@playwright/test';

export async function openMapTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Map' }).click();
}

/** Starts on the Map tab and ends on the new spot's detail screen. */
export async function addSpot(page: Page, name: string, coordinates: string): Promise<void> {
  await page.getByRole('button', { name: 'Add spot' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Coordinates' }).fill(coordinates);
  await page.getByRole('button', { name: 'Save spot' }).click();
  await page.getByRole('button', { name: 'Fish here' }).waitFor();
}
