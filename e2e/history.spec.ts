import { HISTORY_PAGE_SIZE } from '../src/db/session/sessionHistory';
import { DAY_MS, HOUR_MS } from '../src/domain/time';
import { buildRod, buildSession, buildSpot, NOW } from '../test/builders';
import { deleteWithConfirmation } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import { getSessionCards, openHistory } from './support/historySteps';
import { swipeLeft } from './support/swipeLeft';

const SESSION_COUNT = 2 * HISTORY_PAGE_SIZE + 1;

/** One session a day, each at its own spot. "Lake 1" is the newest. */
function buildDailySessions() {
  const spots = Array.from({ length: SESSION_COUNT }, (_, index) =>
    buildSpot({ name: `Lake ${index + 1}` }),
  );
  const sessions = spots.map((spot, index) => {
    const startedAt = NOW - index * DAY_MS;
    return buildSession({ spotId: spot.id, startedAt, endedAt: startedAt + HOUR_MS });
  });
  const rods = sessions.map((session) => buildRod({ sessionId: session.id }));
  return { spot: spots, session: sessions, rod: rods };
}

test.beforeEach(async ({ page, openWithRecords }) => {
  await openWithRecords(buildDailySessions());
  await openHistory(page);
});

test('scrolling reaches the oldest session', async ({ page }) => {
  const oldestCard = page.getByRole('button', { name: `Lake ${SESSION_COUNT}` });
  await getSessionCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestCard).toBeInViewport({ timeout: 250 });
  }).toPass();
});

test('the Delete swipe action removes a session', async ({ page }) => {
  const card = page.getByRole('button', { name: /^Lake 2\b/ });

  await swipeLeft(card);
  await deleteWithConfirmation(page, 'Delete');

  await expect(card).toBeHidden();
});

test('the Clone swipe action opens Rod Setup at the same spot', async ({ page }) => {
  await swipeLeft(page.getByRole('button', { name: /^Lake 2\b/ }));
  await page.getByRole('button', { name: 'Clone', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Rod setup' })).toBeVisible();
  await expect(page.getByText(/Lake 2\b/).filter({ visible: true })).toBeVisible();
});
