import type { Page } from '@playwright/test';
import type { StoreBehaviour, SubscriptionPreset } from '../../dev/billing/storeAccount';

/** Changes the fake store through the developer menu, while the app runs. */
export async function selectBillingControl(
  page: Page,
  label: `Subscription: ${SubscriptionPreset}` | `Store: ${StoreBehaviour}`,
): Promise<void> {
  await page.keyboard.press('Alt+KeyB');
  await page.getByRole('button', { name: label, exact: true }).click();
}
