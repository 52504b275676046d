import { buildRunningSession } from './support/buildRunningSession';
import { selectPoundsAndOunces } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import { openHistory } from './support/historySteps';

test('27 lb 6 oz reads back as typed on a second device', async ({
  page,
  openWithRecords,
  openSecondDevice,
}) => {
  await openWithRecords({ ...buildRunningSession(), bite: [], catch: [] });
  await selectPoundsAndOunces(page);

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
