import { buildRunningSession } from './support/buildRunningSession';
import { expect, test } from './support/fixtures';
import { openHistory } from './support/historySteps';
import { pushTestRecords } from './support/pushTestRecords';

test('27 lb 6 oz reads back as typed on a second device', async ({
  page,
  apiUrl,
  credentials,
  openSignedIn,
  openSecondDevice,
}) => {
  await pushTestRecords(apiUrl, credentials, { ...buildRunningSession(), bite: [], catch: [] });
  await openSignedIn(page);
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Weight' }).click();
  await page.getByRole('radio', { name: 'Pounds and ounces' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Open session' }).click();
  await page.getByRole('group', { name: 'Left' }).getByRole('button', { name: 'Catch' }).click();
  await page.getByRole('textbox', { name: 'Pounds' }).fill('27');
  await page.getByRole('textbox', { name: 'Ounces' }).fill('6');
  await page.getByRole('radio', { name: 'Common carp' }).click();
  const catchUpload = page.waitForResponse(
    (response) => response.request().postData()?.includes('weightKg') === true,
  );
  await page.getByRole('button', { name: 'Save catch' }).click();
  await catchUpload;
  const secondDevice = await openSecondDevice();
  await openHistory(secondDevice);

  await expect(secondDevice.getByRole('button', { name: 'best 27 lb 6 oz' })).toBeVisible();
});
