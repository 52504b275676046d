import { buildCatch, buildPhoto, buildRod, buildSession, buildSpot } from '../../test/builders';
import { expect, test } from '../support/fixtures';
import { pushTestRecords } from '../support/pushTestRecords';
import { saveScreenshot } from '../support/saveScreenshot';

const spot = buildSpot();
const session = buildSession({ spotId: spot.id });
const rod = buildRod({ sessionId: session.id });
const catchRecord = buildCatch({ sessionId: session.id, rodId: rod.id });
const photo = buildPhoto({ sessionId: session.id, catchId: catchRecord.id });

test.beforeEach(async ({ apiUrl, credentials }) => {
  await pushTestRecords(apiUrl, credentials, {
    spot: [spot],
    session: [session],
    rod: [rod],
    catch: [catchRecord],
    photo: [photo],
  });
});

test('first sync', async ({ page, apiUrl, openSignedIn }) => {
  await page.route(`${apiUrl}/sync/**`, () => undefined);
  await openSignedIn(page);
  await expect(page.getByText('Downloading your log')).toBeVisible();
  await saveScreenshot(page, 'sync-first');
});

test('offline', async ({ signedInPage: page, context }) => {
  await expect(page.getByText('Last session')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await saveScreenshot(page, 'sync-offline');
});

test('sign-in required', async ({ signedInPage: page, apiUrl, credentials, request }) => {
  await expect(page.getByText('Last session')).toBeVisible();
  const headers = { Authorization: `Bearer ${credentials.token}` };
  await request.post(`${apiUrl}/auth/sign-out`, { headers });
  await page.reload();
  await expect(page.getByText('Sign in again')).toBeVisible();
  await expect(page.getByText('Last session')).toBeVisible();
  await saveScreenshot(page, 'sync-sign-in-required');
});

test('a photo that is still on the other device', async ({ signedInPage: page }) => {
  await expect(page.getByText('Last session')).toBeVisible();
  await page.goto(`/session/${session.id}`);
  await expect(page.getByText('This photo is still on your other device')).toBeVisible();
  await saveScreenshot(page, 'sync-photo-on-other-device');
});
