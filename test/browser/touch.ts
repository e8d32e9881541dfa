import type { Page } from '@playwright/test';

import { interpolatePoints, type Point } from '../../src/engine/geometry/point';

const MOVE_STEP_COUNT = 8;

/** The start and end of one pointer's path, in page coordinates. */
type PointerPath = [start: Point, end: Point];

/** Presses and moves one touch pointer per path. Returns the function that releases them. */
export async function startTouchGesture(page: Page, ...paths: PointerPath[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        ...interpolatePoints(start, end, step / MOVE_STEP_COUNT),
      })),
    });
  }
  return async (type: 'touchEnd' | 'touchCancel' = 'touchEnd') => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    await session.detach();
  };
}

export async function performTouchGesture(page: Page, ...paths: PointerPath[]) {
  const releasePointers = await startTouchGesture(page, ...paths);
  await releasePointers();
}
