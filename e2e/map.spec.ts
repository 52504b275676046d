import { buildSpot } from '../test/builders';
import { goBack } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import { openMapTab } from './support/spotSteps';

test('two spots 10 m apart can both be opened from the map', async ({ page, openWithRecords }) => {
  const spots = [
    buildSpot({ name: 'North Bank', lat: 51.7 }),
    buildSpot({ name: 'Mill Pool', lat: 51.70009 }),
  ];
  await openWithRecords({ spot: spots });
  await openMapTab(page);

  for (const { name } of spots) {
    await page.getByRole('button', { name: '2 spots here' }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();

    await expect(page.getByRole('heading', { name })).toBeVisible();
    await goBack(page);
  }
});

test('dragging the map moves the position under the crosshair', async ({ signedInPage: page }) => {
  const coordinatesField = page.getByRole('textbox', { name: 'Coordinates' });
  await openMapTab(page);
  await page.getByRole('button', { name: 'Add spot' }).click();
  await coordinatesField.fill('46.90000, 18.00000');
  await page.getByRole('button', { name: 'Choose on map' }).click();
  await expect(page.getByRole('dialog').getByText('Veszprém')).toBeVisible();

  await page.mouse.move(250, 300);
  await page.mouse.down();
  await page.mouse.move(150, 300);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Use this position' }).click();

  // 100 points at zoom 10 are 0.13733 degrees of longitude.
  await expect(coordinatesField).toHaveValue('46.90000, 18.13733');
});
