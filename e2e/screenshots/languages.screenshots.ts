import type { Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';
import { buildRunningSession } from '../support/buildRunningSession';
import { findSampleSession } from '../support/findSampleSession';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

for (const locale of ['de', 'pl'] as const) {
  const { t } = createI18n(locale);

  /** Waits for `expectedText`, scrolls it into view and saves a screenshot. */
  async function captureScreen(page: Page, name: string, expectedText: string): Promise<void> {
    const text = page.getByText(expectedText).filter({ visible: true }).first();
    await expect(text).toBeVisible();
    await text.scrollIntoViewIfNeeded();
    await saveScreenshot(page, `${locale}-${name}`);
  }

  test.describe(locale, () => {
    test.use({ locale, permissions: ['geolocation', 'notifications'] });

    test('sign-in', async ({ page }) => {
      await page.goto('/');
      await captureScreen(page, 'sign-in', t('auth.sendCode'));
    });

    test('a running session', async ({ page, openWithRecords }) => {
      await openWithRecords(buildRunningSession());
      await expect(page.getByText('Sample weather data')).toBeVisible();
      await captureScreen(page, 'home-active-session', t('setup.actions.cloneLast'));

      await clickButton(page, t('home.openSession'));
      await clickButton(page, t('live.commandLabels.bite', { rodName: 'Left' }));
      await captureScreen(page, 'live-bite', t('live.reelIn'));

      await clickButton(page, t('live.end.action'));
      await captureScreen(page, 'live-end', t('live.end.title'));

      await clickButton(page, t('live.end.cancel'));
      await clickButton(page, t('live.commandLabels.catch', { rodName: 'Left' }));
      await captureScreen(page, 'catch-entry', t('catches.save'));
    });

    test('setting up a session', async ({ samplePage: page }) => {
      await captureScreen(page, 'home', 'Sample weather data');

      await clickButton(page, t('setup.actions.newSession'));
      await captureScreen(page, 'new-session', t('setup.suggestion.title'));

      await page.getByRole('button', { name: t('setup.suggestion.apply'), exact: true }).click();
      await captureScreen(page, 'rod-setup', t('setup.rods.saveAsDefault'));

      await page.getByRole('button', { name: /^Left/ }).click();
      await captureScreen(page, 'rod-editor', t('setup.rodEditor.colour'));
    });

    test('the tabs', async ({ samplePage: page }) => {
      await page.getByRole('tab', { name: t('tabs.history') }).click();
      await captureScreen(page, 'history', 'Weir Meadow');

      await page.getByRole('tab', { name: t('tabs.analytics') }).click();
      await captureScreen(page, 'analytics', t('analytics.hours.title'));
      await captureScreen(page, 'analytics-setups', t('analytics.stickMixes.title'));
      await captureScreen(page, 'analytics-landing', t('analytics.landing.title'));

      await page.getByRole('tab', { name: t('tabs.map') }).click();
      await captureScreen(page, 'map', t('map.addSpot'));
    });

    test('the detail screens', async ({ samplePage: page }) => {
      const { session, photos } = findSampleSession((sample) => sample.photos.length > 0);

      await page.goto(`/session/${session.id}`);
      await captureScreen(page, 'session-detail', t('sessionDetail.rods.heading'));
      await captureScreen(page, 'session-timeline', t('sessionDetail.timeline.addCatch'));

      await clickButton(page, t('sharing.preview'));
      await captureScreen(page, 'share-preview', t('sharing.options.spotName'));

      await page.goto(`/catch/${photos[0].catchId}`);
      await captureScreen(page, 'catch', t('weather.reading.pressure'));

      await page.goto(`/spot/${session.spotId}`);
      await captureScreen(page, 'spot', t('spots.detail.sectors'));

      await clickButton(page, t('spots.detail.forecast'));
      await captureScreen(page, 'forecast', t('forecast.windows.heading'));
      await captureScreen(page, 'forecast-hourly', '23:00');
    });

    test.describe('without a subscription', () => {
      test.use({ subscription: 'none' });

      test('Settings and the Paywall', async ({ signedInPage: page }) => {
        await clickButton(page, t('home.settings'));
        await captureScreen(page, 'settings', t('preferences.weightUnits.kg'));
        await captureScreen(page, 'settings-account', t('settings.deleteAccount.action'));

        await page.goto('/paywall');
        await captureScreen(page, 'paywall', t('billing.startTrial'));
      });
    });
  });
}
