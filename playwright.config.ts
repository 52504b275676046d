import { defineConfig, type Project, type ViewportSize } from '@playwright/test';
import which from 'which';

const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT: ViewportSize = { width: 360, height: 640 };
const LECHLADE = { latitude: 51.6939, longitude: -1.6912 };

/** Returns undefined when Chromium is not found, so that Playwright tries its own download. */
function findChromium(): string | undefined {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined;
}

function defineScreenshotProject(viewport: ViewportSize): Project {
  return {
    name: `screenshots-${viewport.width}x${viewport.height}`,
    testMatch: 'e2e/screenshots/*.screenshots.ts',
    use: { viewport, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    geolocation: LECHLADE,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['geolocation'],
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts', use: { viewport: PHONE_VIEWPORT } },
    defineScreenshotProject(PHONE_VIEWPORT),
    defineScreenshotProject(SMALL_PHONE_VIEWPORT),
  ],
});
