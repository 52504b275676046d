import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../src/domain/time';
import { buildRunningSession } from './support/buildRunningSession';
import { expect, test } from './support/fixtures';

function getMiddleTimer(page: Page) {
  return page.getByRole('group', { name: 'Middle' }).getByRole('timer');
}

test('acceptance 2: a 20-minute timer reads 15 minutes after the app was closed for 5', async ({
  page,
  context,
  apiUrl,
  openWithRecords,
}) => {
  await openWithRecords(buildRunningSession());
  await page.getByRole('button', { name: 'Open session' }).click();
  await context.route(`${apiUrl}/**`, (route) => route.abort());
  const recastAt = Date.now();
  await context.clock.setFixedTime(recastAt);
  await page.getByRole('button', { name: 'Recast Middle' }).click();
  await expect(getMiddleTimer(page)).toHaveText('20:00');
  await page.close();

  await context.clock.setFixedTime(recastAt + 5 * MINUTE_MS);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/session/live');

  await expect(getMiddleTimer(reopenedPage)).toHaveText('15:00');
});
