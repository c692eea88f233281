import { expect, type Page } from '@playwright/test';

import { loadBoundaryLines } from '@/data/plateBoundaries';
import type { Coordinates } from '@/domain/geodesy';
import { findNearestPoint } from '@/domain/tectonics/boundaryPoint';

import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

const BOUNDARY_POINTS = {
  subduction: { latitude: 37, longitude: 143.3 },
  convergent: { latitude: 28.5, longitude: 82 },
  divergent: { latitude: -30.5, longitude: -13.7 },
  transform: { latitude: 40.9, longitude: 33 },
  fault: { latitude: 38.1, longitude: 88 },
};

/** Taps at the closest zoom, where the band around `target` fills the view, then zooms out. */
async function openBoundaryCard(page: Page, target: Coordinates): Promise<void> {
  await page.evaluate(pose => window.preview.stores.globe.getState().controller!.flyTo(pose), {
    target,
    distanceKm: 210,
  });
  const { width, height } = page.viewportSize()!;
  await expect(async () => {
    await page.touchscreen.tap(width > height ? 0.75 * width : width / 2, 0.4 * height);
    await expect(page.getByTestId('boundary-sheet')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await page.evaluate(() =>
    window.preview.stores.globe.getState().controller!.flyTo({ distanceKm: 5000 }),
  );
}

defineScene('layers', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.getByTestId('open-layers').click();
  await page.getByRole('radio', { name: 'Depth' }).click();
  await page.evaluate(() => {
    const { globe, settings } = window.preview.stores;
    settings.getState().updateSettings({ plateMotionVisible: true });
    globe.getState().controller!.fitEarth({ latitude: -10, longitude: -83 });
  });
});

defineScene('layers-legend', async ({ page }) => {
  await openApp(page, { globe: 'list' });
  await page.evaluate(() =>
    window.preview.stores.settings.getState().updateSettings({ markerColorMode: 'age' }),
  );
  await page.getByRole('button', { name: 'Legend' }).click();
});

for (const [kind, target] of Object.entries(BOUNDARY_POINTS)) {
  defineScene(`boundary-${kind}`, async ({ page, agencyUrl }) => {
    await openApp(page, { agencyUrl });
    await openBoundaryCard(page, findNearestPoint(loadBoundaryLines(), target).point);
  });
}
