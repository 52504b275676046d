import type { Download, Locator } from '@playwright/test';

/** Presses a share button. The browser's stand-in for the share sheet downloads the file. */
export async function downloadSharedFile(button: Locator): Promise<Download> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return download;
}
