import type { Locator, Page } from '@playwright/test';
import path from 'node:path';
import { buildLongNameLog } from '../support/buildLongNameLog';
import { downloadSharedFile } from '../support/downloadSharedFile';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

const IMAGE_DIRECTORY = path.join(__dirname, '../../screenshots/shared');

async function saveSharedImage(parent: Page | Locator, name: string): Promise<void> {
  const download = await downloadSharedFile(
    parent.getByRole('button', { name: 'Share', exact: true }),
  );
  await download.saveAs(path.join(IMAGE_DIRECTORY, `${name}.jpg`));
}

async function openPreviewWithAllOptions(page: Page): Promise<Locator> {
  await page.getByRole('button', { name: 'Preview and share' }).click();
  await page.getByRole('switch', { name: 'Spot name' }).check();
  await page.getByRole('switch', { name: 'Setup' }).check();
  return page.getByRole('dialog');
}

test('cards with photos', async ({ samplePage: page }) => {
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: 'All time' }).click();
  await expect(page.getByRole('group', { name: '40 sessions' })).toBeVisible();
  await saveSharedImage(page, 'period');

  await page.getByRole('button', { name: /Mirror carp/ }).click();
  await expect(page.getByText('Personal best', { exact: true })).toBeVisible();
  await saveSharedImage(page, 'catch');

  await page.goto('/');
  await page.getByRole('button', { name: /best 16.1 kg/ }).click();
  await saveSharedImage(page, 'session');
  await openPreviewWithAllOptions(page);
  await saveScreenshot(page, 'sharing-preview');
});

test('cards with long names and no photo', async ({ page, openWithRecords }) => {
  const log = buildLongNameLog();
  const [session, blankSession] = log.session;
  await openWithRecords(log);

  await page.getByRole('tab', { name: 'Analytics' }).click();
  await saveSharedImage(await openPreviewWithAllOptions(page), 'period-long-names');
  await page.goto(`/session/${session.id}`);
  await saveSharedImage(await openPreviewWithAllOptions(page), 'session-long-names');
  await page.goto(`/session/${blankSession.id}`);
  await saveSharedImage(page, 'session-blank');
  await page.goto(`/catch/${log.catch[0].id}`);
  await saveSharedImage(await openPreviewWithAllOptions(page), 'catch-long-names');
  await saveScreenshot(page, 'sharing-preview-long-names');
});
