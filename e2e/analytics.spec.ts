import { DAY_MS } from '../src/domain/time';
import { buildCatch, buildSession, buildSpot, NOW } from '../test/builders';
import { deleteWithConfirmation } from './support/commonSteps';
import { expect, test } from './support/fixtures';

test('acceptance 9: Analytics shows the empty message when there are no sessions', async ({
  signedInPage: page,
}) => {
  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByText('Log a session to see analytics')).toBeVisible();
});

test('acceptance 11: a deleted session’s catches leave the History and Analytics totals', async ({
  page,
  openWithRecords,
}) => {
  const spot = buildSpot();
  const keptSession = buildSession({ spotId: spot.id, startedAt: NOW - 2 * DAY_MS });
  const deletedSession = buildSession({ spotId: spot.id });
  await openWithRecords({
    spot: [spot],
    session: [keptSession, deletedSession],
    catch: [
      buildCatch({ sessionId: keptSession.id, weightKg: 5 }),
      buildCatch({ sessionId: deletedSession.id, weightKg: 12 }),
    ],
  });
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByRole('group', { name: '17.0 kg', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('2 fish · 17.0 kg')).toBeVisible();

  await page.getByRole('button', { name: /best 12.0 kg/ }).click();
  await deleteWithConfirmation(page, 'Delete session');

  await expect(page.getByText('1 fish · 5.0 kg')).toBeVisible();
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await expect(page.getByRole('group', { name: '1 fish', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: '5.0 kg', exact: true })).toBeVisible();
});
