import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/domain/geodesy';
import { HOUR_MS } from '@/domain/time';

import { createDetailsRoute } from '../../../dev/agency/details/detailsRoute';
import { createShakeMapProduct, formatGridFile } from '../../../dev/agency/details/productFiles';
import { createReport } from '../../support/factories';
import type { Fixtures } from './fixtures';
import { captureColors, showView } from './mapViews';
import { openApp } from './openApp';

/** A flat coast, with a point on each side of it. */
export const NULLARBOR = {
  center: { latitude: -31.5, longitude: 130 },
  land: { latitude: -31.3, longitude: 130.25 },
  sea: { latitude: -31.7, longitude: 130.25 },
};

/** The fill of VII at 80% over the grayed land, and at a third of that over the sea. */
export const VERY_STRONG_RGB = { land: [180, 115, 122], sea: [65, 58, 81] };

const MAX_CHANNEL_ERROR = 2;

/** Opens an event whose ShakeMap reaches 1° from `center`. The page must prefer reduced motion. */
export async function openShakeMap(
  { page, agency, agencyUrl }: Fixtures & { page: Page },
  center: Coordinates,
  getIntensity: (site: Coordinates) => number,
) {
  const { latitude, longitude } = center;
  const report = createReport({
    ...center,
    timeUtc: Date.now() - 2 * HOUR_MS,
    modeledIntensity: 7,
    productTypes: ['shakemap'],
  });
  const edges = {
    west: longitude - 1,
    east: longitude + 1,
    south: latitude - 1,
    north: latitude + 1,
  };
  const gridFile = formatGridFile({ ...edges, columnCount: 81, rowCount: 81 }, getIntensity);
  const rupture = [[report, { ...report, latitude: latitude + 0.2 }, report, report]];
  agency.publishReports([report]);
  agency.addRoute(
    createDetailsRoute(() => ({ shakemap: createShakeMapProduct(gridFile, rupture) })),
  );
  await openApp(page, { agencyUrl });
  await page.evaluate(
    eventId => window.preview.services.notifier.tapNotification({ eventId }),
    report.id,
  );
  await page.getByText('USGS ShakeMap').waitFor();
  return showView(page, center, 80);
}

export async function expectColor(page: Page, view, point: Coordinates, expectedRgb: number[]) {
  await expect(async () => {
    const [color] = await captureColors(page, view, [point]);
    const errors = [...Buffer.from(color.slice(1), 'hex')].map((value, channel) =>
      Math.abs(value - expectedRgb[channel]),
    );
    expect(Math.max(...errors), `received ${color}`).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
  }).toPass({ timeout: 30_000 });
}
