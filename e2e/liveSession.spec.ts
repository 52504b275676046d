import { MINUTE_MS } from '../src/domain/time';
import { buildRunningSession } from './support/buildRunningSession';
import { expect, test } from './support/fixtures';
import { pushTestRecords } from './support/pushTestRecords';

test('acceptance 2: a 20-minute timer reads about 15 minutes after the app was closed for 5', async ({
  page,
  context,
  apiUrl,
  credentials,
  openSignedIn,
}) => {
  await pushTestRecords(apiUrl, credentials, buildRunningSession());
  await openSignedIn(page);
  await page.getByRole('button', { name: 'Open session' }).click();
  await context.route(`${apiUrl}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Recast Middle' }).click();
  await expect(page.getByText('Middle recast')).toBeVisible();
  await page.close();

  await context.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/session/live');

  const timer = reopenedPage.getByRole('group', { name: 'Middle' }).getByRole('timer');
  await expect(timer).toHaveText(/^(15:00|14:[345]\d)$/);
});
