import { test, type Page } from '@playwright/test';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** A screen with a spinner or a countdown may never give two equal captures in a row. */
const MAX_CAPTURE_COUNT = 5;
/** A test of a loading state leaves a request unanswered on purpose. */
const LOADING_TIMEOUT_MS = 5_000;

async function waitForLoading(promises: Promise<unknown>[]): Promise<void> {
  await Promise.race([Promise.allSettled(promises), sleep(LOADING_TIMEOUT_MS)]);
}

async function waitForPhotoDownloads(page: Page): Promise<void> {
  const requests = (await page.requests()).filter((request) => request.url().includes('/photos/'));
  await waitForLoading(requests.map((request) => request.response()));
}

function areFontsAndImagesLoaded(): boolean {
  const isInViewport = (image: HTMLImageElement): boolean => {
    const { top, left, width } = image.getBoundingClientRect();
    return width > 0 && top < innerHeight && left < innerWidth;
  };
  const visibleImages = Array.from(document.images).filter(isInViewport);
  return document.fonts.status === 'loaded' && visibleImages.every((image) => image.complete);
}

/** Saves `page` as screenshots/<viewport size>/<name>.png, once it has loaded and stopped moving. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const viewportSize = test.info().project.name.replace('screenshots-', '');
  const filePath = path.join(SCREENSHOT_DIRECTORY, viewportSize, `${name}.png`);
  let previousCapture: Buffer | undefined;

  await waitForLoading([page.getByRole('progressbar').first().waitFor({ state: 'hidden' })]);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await waitForPhotoDownloads(page);
    await page.waitForFunction(areFontsAndImagesLoaded);
    const capture = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousCapture?.equals(capture)) {
      return;
    }
    previousCapture = capture;
  }
}
