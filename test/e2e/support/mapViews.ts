import type { Page } from '@playwright/test';

import type { Coordinates } from '@/domain/geodesy';
import { projectCoordinates } from '@/globe/camera/projection';
import { getViewDistanceKm } from '@/globe/camera/viewport';

import { captureGlobePixels } from './pixels';

/** The page must prefer reduced motion, so that the camera arrives at once. */
export async function moveCamera(
  page: Page,
  target: Coordinates,
  distanceKm: number,
  tiltDegrees = 0,
) {
  const pose = await page.evaluate(
    destination => {
      const globe = window.preview.stores.globe.getState();
      globe.controller!.flyTo(destination);
      return globe.controller!.getCameraPose();
    },
    { target, distanceKm, tiltDegrees },
  );
  const insets = JSON.parse((await page.locator('[data-insets]').getAttribute('data-insets'))!);
  return { pose, viewport: { ...page.viewportSize()!, insets } };
}

export function showView(page: Page, target: Coordinates, viewWidthKm: number, tiltDegrees = 0) {
  const distanceKm = getViewDistanceKm(viewWidthKm);
  return moveCamera(page, target, distanceKm, tiltDegrees);
}

/** The globe's color at each of `points`, as "#RRGGBB". */
export async function captureColors(
  page: Page,
  { pose, viewport }: Awaited<ReturnType<typeof moveCamera>>,
  points: Coordinates[],
) {
  const pixels = await captureGlobePixels(page);
  return points.map(point => {
    const { x, y } = projectCoordinates(pose, viewport, point)!;
    const { rgb } = pixels[Math.round(y) * viewport.width + Math.round(x)];
    return `#${Buffer.from(rgb).toString('hex').toUpperCase()}`;
  });
}
