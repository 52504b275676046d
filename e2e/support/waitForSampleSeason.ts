import type { Page } from '@playwright/test';
import { generateSampleLog } from '../../dev/sampleData/generateSampleLog';

const SYNC_TIMEOUT_MS = 90_000;

/** The last session is pulled last, so the sync is complete when Home downloads its photo. */
export async function waitForSampleSeason(page: Page): Promise<void> {
  const lastPhotos = [...generateSampleLog().sessions].at(-1)?.photos ?? [];
  await page.waitForResponse(
    (response) => lastPhotos.some(({ id }) => response.url().endsWith(id)),
    { timeout: SYNC_TIMEOUT_MS },
  );
}
