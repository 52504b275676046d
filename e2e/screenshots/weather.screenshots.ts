import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { buildCatch, buildSpot } from '../../test/builders';
import { buildForecastResponse } from '../../test/weather/weatherBuilders';
import { buildRunningSession } from '../support/buildRunningSession';
import { expect, test } from '../support/fixtures';
import { pushTestRecords } from '../support/pushTestRecords';
import { saveScreenshot } from '../support/saveScreenshot';

test('the forecast', async ({ samplePage: page }) => {
  await expect(page.getByText('Sample weather data')).toBeVisible();
  await saveScreenshot(page, 'forecast-strip');

  await page.getByRole('button', { name: '7-day forecast' }).click();
  await expect(page.getByText('Best windows')).toBeVisible();
  await saveScreenshot(page, 'forecast');

  await page.getByRole('radio').nth(1).click();
  await page.getByRole('slider').click();
  await saveScreenshot(page, 'forecast-storm');

  await page.getByRole('listitem', { name: /^09:00/ }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'forecast-hourly');

  await page.getByRole('button', { name: 'How it’s scored' }).click();
  await saveScreenshot(page, 'forecast-scoring');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'North Bank', exact: true }).click();
  await saveScreenshot(page, 'forecast-spots');
});

test('no spots', async ({ signedInPage: page }) => {
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await page.goto('/forecast');

  await expect(page.getByText('No spots yet')).toBeVisible();
  await saveScreenshot(page, 'forecast-no-spots');
});

test.describe('with a running session', () => {
  const records = buildRunningSession();

  test.beforeEach(({ apiUrl, credentials }) => pushTestRecords(apiUrl, credentials, records));

  test('no stored forecast', async ({ page, context, apiUrl, openSignedIn }) => {
    await page.route(`${apiUrl}/forecast?*`, () => undefined);
    await openSignedIn(page);
    await page.getByRole('button', { name: '7-day forecast' }).click();
    await saveScreenshot(page, 'forecast-loading');

    await expect(page.getByRole('heading', { name: 'The forecast didn’t load' })).toBeVisible();
    await saveScreenshot(page, 'forecast-failed');

    await context.setOffline(true);
    await expect(page.getByRole('heading', { name: 'No forecast without signal' })).toBeVisible();
    await saveScreenshot(page, 'forecast-offline');

    await page.getByRole('button', { name: 'Back' }).click();
    await saveScreenshot(page, 'forecast-strip-offline');
  });

  test('a stored forecast', async ({ signedInPage: page, context }) => {
    await expect(page.getByText('Sample weather data')).toBeVisible();
    await saveScreenshot(page, 'forecast-strip-fishing');

    await page.getByRole('button', { name: '7-day forecast' }).click();
    await context.setOffline(true);
    await page.clock.setSystemTime(Date.now() + 26 * HOUR_MS);
    await expect(page.getByText('This forecast was updated')).toBeVisible();
    await saveScreenshot(page, 'forecast-stored');

    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await expect(page.getByRole('heading', { name: /has run out/ })).toBeVisible();
    await saveScreenshot(page, 'forecast-expired');
  });

  test('the weather of a catch', async ({ page, apiUrl, credentials, openSignedIn }) => {
    const [recentCatch] = records.catch;
    const oldCatch = buildCatch({ sessionId: recentCatch.sessionId, at: Date.now() - 99 * DAY_MS });
    await pushTestRecords(apiUrl, credentials, { catch: [oldCatch] });
    await page.route(`${apiUrl}/weather?*`, (route) => route.abort());
    await openSignedIn(page);
    await expect(page.getByText('Fishing now')).toBeVisible();

    await page.goto(`/catch/${recentCatch.id}`);
    await page.getByText('fills in by itself').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'weather-pending');

    await page.unrouteAll();
    await page.reload();
    await page.getByText('Pressure').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'weather-card');

    await page.goto(`/catch/${oldCatch.id}`);
    await page.getByText('has no record').scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'weather-unavailable');

    await page.goto(`/session/${recentCatch.sessionId}`);
    await page.getByRole('button', { name: /8.9 kg.*hPa/ }).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'weather-timeline');
  });
});

test('polar day', async ({ page, apiUrl, credentials, openSignedIn }) => {
  const midsummer = Date.UTC(2026, 5, 21);
  const spot = buildSpot({ name: 'Prestvannet', lat: 69.6, lon: 18.9 });
  await pushTestRecords(apiUrl, credentials, { spot: [spot] });
  await page.clock.setSystemTime(midsummer + 9 * HOUR_MS);
  await page.route(`${apiUrl}/forecast?*`, (route) =>
    route.fulfill({ json: buildForecastResponse({ startAt: midsummer, hasSunEvents: false }) }),
  );
  await openSignedIn(page);
  await page.getByRole('button', { name: '7-day forecast' }).click();

  await expect(page.getByText('Midnight sun')).toBeVisible();
  await saveScreenshot(page, 'forecast-polar-day');
});
