import { TEST_LOGIN_CODE } from '../dev/backend/testLogin';
import { buildSession, buildSpot } from '../test/builders';
import { expect, test } from './support/fixtures';
import { getSessionCards, openHistory } from './support/historySteps';
import { requestSignInCode } from './support/signInSteps';

test('acceptance 1: a fresh install goes through the Paywall to three running timers', async ({
  page,
}) => {
  await test.step('sign in and start the trial', async () => {
    await requestSignInCode(page);
    await page.getByLabel('Six-digit code').fill(TEST_LOGIN_CODE);
    await page.getByRole('button', { name: 'Start free month' }).click();
  });

  await test.step('create the spot', async () => {
    await page.getByRole('button', { name: 'New session' }).click();
    await page.getByRole('button', { name: 'New spot here' }).click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('North Bank');
    await page.getByRole('textbox', { name: 'Coordinates' }).fill('51.6934, -1.6921');
    await page.getByRole('button', { name: 'Save spot' }).click();
  });

  await test.step('set up three rods and start', async () => {
    await page.getByRole('button', { name: 'Set up rods' }).click();
    await page.getByRole('button', { name: 'Add rod' }).click();
    await page.getByRole('button', { name: 'Add rod' }).click();
    await expect(page.getByText('Rods · 3 of 6')).toBeVisible();
    await page.getByRole('button', { name: 'Start', exact: true }).click();
  });

  await expect(page.getByRole('heading', { name: 'North Bank' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(3);
  await expect(page.getByText('Running · No bites').filter({ visible: true })).toHaveCount(3);
});

test.describe('with an expired entitlement', () => {
  test.use({ subscription: 'expired' });

  test('acceptance 8: New session opens the Paywall, and History still opens', async ({
    page,
    openWithRecords,
  }) => {
    const spot = buildSpot();
    await openWithRecords({ spot: [spot], session: [buildSession({ spotId: spot.id })] });

    await page.getByRole('button', { name: 'New session' }).click();
    await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();

    await page.getByRole('button', { name: 'Close' }).click();
    await openHistory(page);

    await expect(getSessionCards(page).first()).toBeVisible();
  });
});
