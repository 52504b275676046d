import type { Locator } from '@playwright/test';
import assert from 'node:assert/strict';

const STEP_COUNT = 10;
const STEP_DISTANCE = 18;

/** Drags a finger to the left across `target`. Playwright's own touchscreen can only tap. */
export async function swipeLeft(target: Locator): Promise<void> {
  const box = await target.boundingBox();
  assert(box, 'target must be visible');
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const start = { x: box.x + box.width - STEP_DISTANCE, y: box.y + box.height / 2 };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber++) {
    const touchPoints = [{ x: start.x - stepNumber * STEP_DISTANCE, y: start.y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
