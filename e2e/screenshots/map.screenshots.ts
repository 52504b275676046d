import { goBack } from '../support/commonSteps';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { addSpot, openMapTab } from '../support/spotSteps';

const LONG_NAME = 'The Old Gravel Workings at Lower Slaughter, Syndicate Lake 2';

test('the map with a season of spots', async ({ samplePage: page }) => {
  await openMapTab(page);
  await expect(page.getByText('Swindon')).toBeVisible();
  await saveScreenshot(page, 'map-spots');

  await page
    .getByRole('button', { name: /spots here/ })
    .first()
    .click();
  await saveScreenshot(page, 'map-grid');

  await page.getByRole('button', { name: 'Show more of the list' }).click();
  await saveScreenshot(page, 'map-list-expanded');
});

test('a fished spot', async ({ samplePage: page }) => {
  await openMapTab(page);
  await page.getByRole('button', { name: /^North Bank.*sessions/ }).click();
  await expect(page.getByText(/fish per rod-hour/).first()).toBeVisible();
  await saveScreenshot(page, 'spot-detail');

  await page.getByText('Rating over time').hover();
  await page.mouse.wheel(0, 450);
  await saveScreenshot(page, 'spot-detail-scrolled');

  await page.getByRole('button', { name: 'Edit spot' }).click();
  await expect(page.getByRole('textbox', { name: 'Sector 1' })).toBeVisible();
  await saveScreenshot(page, 'spot-edit');
});

test('the first spots', async ({ signedInPage: page }) => {
  await openMapTab(page);
  await expect(page.getByText('Swindon')).toBeVisible();
  await saveScreenshot(page, 'map-empty');

  await addSpot(page, LONG_NAME, '46.88, 17.85');
  await expect(page.getByText('No sessions here yet')).toBeVisible();
  await saveScreenshot(page, 'spot-detail-unfished');

  await goBack(page);
  await addSpot(page, 'Reed Bay', '46.88009, 17.85');
  await goBack(page);
  await page.getByRole('button', { name: '2 spots here' }).click();
  await saveScreenshot(page, 'map-cluster-list');
});

test('picking a spot for a session', async ({ samplePage: page }) => {
  await page.getByRole('button', { name: 'New session' }).click();
  await page.getByRole('button', { name: 'Pick on map' }).click();
  await expect(page.getByText('Swindon')).toBeVisible();
  await saveScreenshot(page, 'spot-pick');

  await page.getByRole('button', { name: 'New spot here' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Horseshoe Lake');
  await saveScreenshot(page, 'spot-new');
});

test('tiles that fail to load', async ({ samplePage: page }) => {
  await page.route('**/*.zip', (route) => route.abort());
  await openMapTab(page);
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await saveScreenshot(page, 'map-tiles-failed');
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('placing a spot by hand', async ({ signedInPage: page }) => {
    await openMapTab(page);
    await page.getByRole('button', { name: 'Add spot' }).click();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await page.getByRole('button', { name: 'Save spot' }).click();
    await saveScreenshot(page, 'spot-new-location-denied');

    await page.getByRole('button', { name: 'Choose on map' }).click();
    await expect(page.getByRole('dialog').getByText('London')).toBeVisible();
    await saveScreenshot(page, 'spot-crosshair');
  });
});
