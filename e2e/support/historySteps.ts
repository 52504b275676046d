import { expect, type Locator, type Page } from '@playwright/test';

export async function openHistory(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

/** Matches a card by the duration in its second line: "Sat 26 Sep · 5 h". */
export function getSessionCards(page: Page): Locator {
  return page.getByRole('button', { name: / · \d+ (h|min)/ });
}
