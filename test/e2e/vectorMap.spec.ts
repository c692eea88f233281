import { expect, type Page } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';
import { GROUND_COLORS } from '@/globe/map/vector/vectorStyles';

import { createReport } from '../support/factories';
import { test } from './support/fixtures';
import { installGpuProbe } from './support/gpuProbe';
import { captureColors, showView } from './support/mapViews';
import { openApp } from './support/openApp';
import { captureGlobePixels, filterByColor } from './support/pixels';

// Far from any plate boundary, whose band would tint the ground.
const COAST = { latitude: -31.5, longitude: 130 };
const LAND = { latitude: -31.3, longitude: 130 };
const SEA = { latitude: -31.7, longitude: 130 };

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectVectorCoast(page: Page) {
  const view = await showView(page, COAST, 80);
  await expect
    .poll(() => captureColors(page, view, [LAND, SEA]))
    .toEqual([GROUND_COLORS.land, GROUND_COLORS.flatSea]);
}

async function countFramesInOneSecond(page: Page) {
  const firstCount = await page.evaluate(() => window.gpuProbe.frameCount);
  await page.waitForTimeout(1000);
  return (await page.evaluate(() => window.gpuProbe.frameCount)) - firstCount;
}

test('an idle vector map draws no frame', async ({ page, agencyUrl }) => {
  await page.addInitScript(installGpuProbe);
  await openApp(page, { agencyUrl });

  await expectVectorCoast(page);

  await expect.poll(() => countFramesInOneSecond(page)).toBe(0);
});

test('the land is filled when its shader compiles after the last tile has loaded', async ({
  page,
  agencyUrl,
}) => {
  await page.addInitScript(() => {
    const { createRenderPipelineAsync } = GPUDevice.prototype;
    GPUDevice.prototype.createRenderPipelineAsync = async function (descriptor) {
      const pipeline = await createRenderPipelineAsync.call(this, descriptor);
      await new Promise(resolve => setTimeout(resolve, 2000));
      return pipeline;
    };
  });
  await openApp(page, { agencyUrl });

  await expectVectorCoast(page);
});

test('the land is filled when the launch opens on a felt earthquake', async ({
  page,
  agency,
  agencyUrl,
}) => {
  const timeUtc = Date.now() - HOUR_MS;
  agency.publishReports([createReport({ ...COAST, longitude: 130.6, magnitude: 6, timeUtc })]);

  await openApp(page, { agencyUrl, location: `${COAST.latitude},130.8` });

  await expect
    .poll(async () => filterByColor(await captureGlobePixels(page), GROUND_COLORS.land, 3).length)
    .toBeGreaterThan(50_000);
});

test('the land follows a pan that is too short to render its mask again', async ({
  page,
  agencyUrl,
}) => {
  await openApp(page, { agencyUrl });
  await expectVectorCoast(page);
  const transect = Array.from({ length: 20 }, (_, index) => ({
    ...COAST,
    latitude: LAND.latitude - 0.02 * index,
  }));
  const findCoastIndex = async (target: typeof COAST) =>
    (await captureColors(page, await showView(page, target, 80), transect)).indexOf(
      GROUND_COLORS.flatSea,
    );
  const expectedIndex = await findCoastIndex(COAST);
  expect(expectedIndex).toBeGreaterThan(0);

  await expect
    .poll(() => findCoastIndex({ ...COAST, latitude: COAST.latitude + 0.1 }))
    .toBe(expectedIndex);
});

test('a fine vector tile that fails leaves the coarse one', async ({ page, agencyUrl }) => {
  await page.route('**/map/vectors/3/*', route => route.abort());
  await openApp(page, { agencyUrl });

  await expectVectorCoast(page);
});

test('a coarse vector tile that fails leaves the satellite picture', async ({
  page,
  agencyUrl,
}) => {
  const sahara = { latitude: 25, longitude: 26 };
  await openApp(page, { agencyUrl });
  await expectVectorCoast(page);
  await page.route('**/map/vectors/1/*', route => route.abort());

  const view = await showView(page, sahara, 80);

  await expect(async () => {
    const [sandColor] = await captureColors(page, view, [sahara]);
    const [red] = Buffer.from(sandColor.slice(1), 'hex');
    expect(red).toBeGreaterThan(128);
  }).toPass();
});

test('plain ground has no seam at tile corners, 180° or the poles', async ({ page, agencyUrl }) => {
  await openApp(page, { agencyUrl });
  await page.getByLabel('Plate boundaries').click();

  for (const [latitude, longitude, expectedColor] of [
    [-78.75, 90, GROUND_COLORS.land],
    [-84.375, 180, GROUND_COLORS.land],
    [-90, 0, GROUND_COLORS.land],
    [0, 180, GROUND_COLORS.flatSea],
    [90, 0, GROUND_COLORS.flatSea],
  ] as const) {
    await showView(page, { latitude, longitude }, 90);

    await expect(async () => {
      const pixels = await captureGlobePixels(page);
      const strayCount = pixels.length - filterByColor(pixels, expectedColor, 3).length;
      expect(strayCount, `at ${latitude}, ${longitude}`).toBe(0);
    }).toPass({ timeout: 30_000 });
  }
});
