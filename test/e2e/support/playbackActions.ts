import type { Page } from '@playwright/test';

import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import { openApp } from './openApp';

export async function openPlayback(page: Page, query: PreviewQuery = {}) {
  await openApp(page, { tier: 'pro', ...query });
  await page.getByTestId('open-playback').click();
}

/** `fraction` is 0 at the start of the timeline and 1 at its end. */
export async function getScrubberPoint(page: Page, fraction: number) {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  return { x: x + fraction * width, y: y + height / 2 };
}

export async function seekToFraction(page: Page, fraction: number) {
  const { x, y } = await getScrubberPoint(page, fraction);
  await page.touchscreen.tap(x, y);
}
