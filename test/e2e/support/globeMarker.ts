import { expect, type Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';
import { getMagnitudeColor } from '@/theme/dataColors';

import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import { createReport } from '../../support/factories';
import type { Fixtures } from './fixtures';
import { openApp } from './openApp';
import { captureGlobePixels, filterByColor, getCentroid, type Pixel } from './pixels';

/** Purple, which appears nowhere on the map. */
const MAGNITUDE = 7.6;

const EPICENTER = { latitude: 40.998, longitude: 142.184 };

/** Waits until the marker is drawn, and returns its centre. */
export async function findMarker(page: Page, { magnitude = MAGNITUDE, minPixelCount = 200 } = {}) {
  let markerPixels: Pixel[] = [];
  await expect(async () => {
    markerPixels = filterByColor(await captureGlobePixels(page), getMagnitudeColor(magnitude));
    expect(markerPixels.length).toBeGreaterThanOrEqual(minPixelCount);
  }).toPass();
  return getCentroid(markerPixels);
}

/** Opens the app with one event, a little off the centre of the whole Earth. */
export async function openGlobeWithMarker(
  { page, agency, agencyUrl }: Fixtures & { page: Page },
  query: PreviewQuery = {},
) {
  const timeUtc = Date.now() - 2 * HOUR_MS;
  agency.publishReports([
    createReport({ ...EPICENTER, magnitude: MAGNITUDE, depthKm: 41, timeUtc }),
  ]);
  await openApp(page, { agencyUrl, ...query });
  await page.evaluate(() =>
    window.preview.stores.globe.getState().controller!.fitEarth({ latitude: 30, longitude: 130 }),
  );
  await page.waitForFunction(
    () => window.preview.stores.globe.getState().idlePose?.target.longitude === 130,
  );
  return findMarker(page);
}
