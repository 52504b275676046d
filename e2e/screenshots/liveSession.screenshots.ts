import type { Page } from '@playwright/test';
import { ROD_COLOURS } from '../../src/constants/rodColours';
import { DAY_MS } from '../../src/domain/time';
import { buildRod, buildSession } from '../../test/builders';
import type { RecordsByType } from '../../test/logFixtures';
import { buildRunningSession } from '../support/buildRunningSession';
import { test as baseTest, expect } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';

const LONG_NAME = 'The far margin under the overhanging willow by an old sluice';

const test = baseTest.extend<{ openLiveSession: (records?: RecordsByType) => Promise<void> }>({
  openLiveSession: ({ page, openWithRecords }, provide) =>
    provide(async (records = buildRunningSession()) => {
      await openWithRecords(records);
      await page.getByRole('button', { name: 'Open session' }).first().click();
      await expect(page.getByRole('button', { name: 'End session' })).toBeVisible();
    }),
});

test.use({ permissions: ['geolocation', 'notifications'] });

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('a running session', async ({ page, openLiveSession }) => {
  await openLiveSession();
  await saveScreenshot(page, 'live-session');

  await clickButton(page, 'Minimise');
  await saveScreenshot(page, 'home-active-session');
});

test('a bite, then reeling in', async ({ page, openLiveSession }) => {
  await openLiveSession();

  await clickButton(page, 'Bite on Left');
  await expect(page.getByText('Bite on Left saved')).toBeVisible();
  await saveScreenshot(page, 'live-bite');

  await clickButton(page, 'Reel in to recast');
  await expect(page.getByText('Left reeled in')).toBeVisible();
  await saveScreenshot(page, 'live-reeled-in');
});

test('changing a setup', async ({ page, openLiveSession }) => {
  await openLiveSession();

  await clickButton(page, 'Change the setup of Left');
  await saveScreenshot(page, 'live-change-setup');
});

test('ending a session', async ({ page, openLiveSession }) => {
  await openLiveSession();

  await clickButton(page, 'End session');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await saveScreenshot(page, 'live-end');
});

test('ending a session after a day of inactivity', async ({ page, openLiveSession }) => {
  await openLiveSession(buildRunningSession(Date.now() - DAY_MS));

  await clickButton(page, 'End session');
  await saveScreenshot(page, 'live-end-time');
});

test('six rods with long names', async ({ page, openLiveSession }) => {
  const { spot, session } = buildRunningSession();
  const rods = Object.values(ROD_COLOURS)
    .slice(2)
    .map((colour, slotIndex) =>
      buildRod({
        sessionId: session[0].id,
        slotIndex,
        colour,
        name: LONG_NAME,
        hookBait: LONG_NAME,
        timerMinutes: 600,
        timerState: 'running',
        timerEndsAt: Date.now() + ((slotIndex - 3) * DAY_MS) / 6,
      }),
    );
  await openLiveSession({ spot: [{ ...spot[0], name: LONG_NAME }], session, rod: rods });
  await saveScreenshot(page, 'live-long-names');

  await clickButton(page, 'Minimise');
  await saveScreenshot(page, 'home-long-names');
});

test('two running sessions', async ({ page, openLiveSession }) => {
  const records = buildRunningSession();
  const otherSession = buildSession({
    spotId: records.spot[0].id,
    state: 'running',
    endedAt: null,
  });
  await openLiveSession({ ...records, session: [...records.session, otherSession] });

  await saveScreenshot(page, 'live-two-sessions');
});

test('no running session', async ({ signedInPage: page }) => {
  await page.goto('/session/live');

  await expect(page.getByText('No session is running')).toBeVisible();
  await saveScreenshot(page, 'live-empty');
});

test.describe('with notifications off', () => {
  test.use({ permissions: [] });

  test('the in-app alert', async ({ page, openLiveSession }) => {
    await openLiveSession();

    await clickButton(page, 'Pause Left');
    await expect(page.getByText('Middle: time’s up')).toBeVisible();
    await page.getByRole('button', { name: 'Add rod' }).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'live-notifications-off');
  });
});
