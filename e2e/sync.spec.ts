import path from 'node:path';
import { buildRunningSession } from './support/buildRunningSession';
import { expect, test } from './support/fixtures';
import { pushTestRecords } from './support/pushTestRecords';

const PHOTO_PATH = path.join(__dirname, '../dev/sampleData/pictures/common_carp-dawn-lake.jpg');

test('acceptance 10: a session ended on one device appears on another, with its photo', async ({
  page: phone,
  apiUrl,
  credentials,
  openSignedIn,
  openSecondDevice,
}) => {
  await pushTestRecords(apiUrl, credentials, buildRunningSession());
  const [tablet] = await Promise.all([openSecondDevice(), openSignedIn(phone)]);
  await expect(tablet.getByText('Fishing now')).toBeVisible();

  await test.step('log a catch with a photo on the phone', async () => {
    await phone.getByRole('button', { name: 'Open session' }).click();
    await phone.getByRole('group', { name: 'Left' }).getByRole('button', { name: 'Catch' }).click();
    await phone.getByRole('textbox', { name: 'Weight in kg' }).fill('23.4');
    const fileChooser = phone.waitForEvent('filechooser');
    await phone.getByRole('button', { name: 'Library' }).click();
    await (await fileChooser).setFiles(PHOTO_PATH);
    await expect(phone.getByRole('button', { name: 'Remove photo 1' })).toBeEnabled();
    await phone.getByRole('button', { name: 'Save catch' }).click();
  });

  await test.step('end the session on the phone and let it sync', async () => {
    await phone.getByRole('button', { name: 'End session' }).click();
    await phone.getByRole('button', { name: 'End and save' }).click();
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

test('a bite is logged at once while the server never answers', async ({
  page,
  apiUrl,
  credentials,
  openSignedIn,
}) => {
  await pushTestRecords(apiUrl, credentials, buildRunningSession());
  await openSignedIn(page);
  await expect(page.getByText('Fishing now')).toBeVisible();
  await page.route(`${apiUrl}/**`, () => undefined);

  await page.goto('/session/live');
  await page.getByRole('group', { name: 'Left' }).getByRole('button', { name: 'Bite' }).click();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});
