import { buildRunningSession } from './support/buildRunningSession';
import { CARP_PHOTO_PATH, pickPhotos } from './support/catchSteps';
import { endSession } from './support/commonSteps';
import { expect, test } from './support/fixtures';

test('acceptance 10: a session ended on one device appears on another, with its photo', async ({
  page: phone,
  openWithRecords,
  openSecondDevice,
}) => {
  await openWithRecords(buildRunningSession());
  const tablet = await openSecondDevice();
  await expect(tablet.getByText('Fishing now')).toBeVisible();

  await test.step('log a catch with a photo on the phone', async () => {
    await phone.getByRole('button', { name: 'Open session' }).click();
    await phone.getByRole('group', { name: 'Left' }).getByRole('button', { name: 'Catch' }).click();
    await phone.getByRole('textbox', { name: 'Weight in kg' }).fill('23.4');
    await pickPhotos(phone, CARP_PHOTO_PATH);
    await phone.getByRole('button', { name: 'Save catch' }).click();
  });

  await test.step('end the session on the phone and let it sync', async () => {
    await endSession(phone);
    await expect(phone.getByRole('button', { name: 'View the photo full screen' })).toBeVisible();
    await phone.goto('/settings');
    await expect(phone.getByText('Everything is backed up')).toBeVisible();
  });

  await tablet.getByRole('button', { name: 'Settings' }).click();
  await tablet.getByRole('button', { name: 'Sync now' }).click();
  await tablet.getByRole('button', { name: 'Back', exact: true }).click();

  const sessionCard = tablet.getByRole('button', { name: /Heron Lake.*23\.4/ });
  await expect(sessionCard.locator('img')).toHaveAttribute('src', /^blob:/);
  await expect(sessionCard.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(tablet.getByText('Fishing now')).toBeHidden();
});

test('a bite is logged while the server never answers', async ({
  page,
  apiUrl,
  openWithRecords,
}) => {
  await openWithRecords(buildRunningSession());
  await expect(page.getByText('Fishing now')).toBeVisible();
  await page.route(`${apiUrl}/**`, () => undefined);

  await page.goto('/session/live');
  await page.getByRole('group', { name: 'Left' }).getByRole('button', { name: 'Bite' }).click();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});
