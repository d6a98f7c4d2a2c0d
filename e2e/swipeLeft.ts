import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 10;
const STEP_DISTANCE = 16;

/** Drags a finger leftwards across `target` with real touch events, which Playwright lacks. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('swipeLeft: target has no bounding box');
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (step: number) => [
    { x: box.x + box.width - (step + 1) * STEP_DISTANCE, y: box.y + box.height / 2 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
