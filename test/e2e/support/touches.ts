import type { Page } from '@playwright/test';

import { lerp } from '@/domain/math';

import type { Point } from './pixels';

const STEP_COUNT = 12;
const REST_DURATION_MS = 400;

/** Moves one finger along each path, together, and rests before lifting so that nothing coasts. */
export async function dragFingers(page: Page, paths: { from: Point; to: Point }[]) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', ratio: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: lerp(from.x, to.x, ratio),
        y: lerp(from.y, to.y, ratio),
      })),
    });

  await sendTouches('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await sendTouches('touchMove', step / STEP_COUNT);
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
