import { expect, type Page } from '@playwright/test';

import { GROUND_COLORS } from '@/globe/map/vector/vectorStyles';

import { test } from './support/fixtures';
import { installGpuProbe } from './support/gpuProbe';
import { captureColors, showView } from './support/mapViews';
import { openApp } from './support/openApp';

declare global {
  interface Window {
    textureUsage: { liveBytes: number; peakBytes: number; longestSide: number };
  }
}

const ISTANBUL = { latitude: 41, longitude: 29 };
const COAST = { latitude: -31.5, longitude: 130 };
const LAND = { ...COAST, latitude: -31.3 };
const SEA = { ...COAST, latitude: -31.7 };

/** Runs in the page. A format that it does not know makes the total NaN, which fails the test. */
function installTextureProbe() {
  const bytesPerTexel: Record<string, number> = {
    r8unorm: 1,
    rg8unorm: 2,
    r32uint: 4,
    r32float: 4,
    rgba8unorm: 4,
    bgra8unorm: 4,
    rgba32float: 16,
  };
  const usage = { liveBytes: 0, peakBytes: 0, longestSide: 0 };
  const bytesByTexture = new Map<GPUTexture, number>();
  window.textureUsage = usage;

  const { createTexture } = GPUDevice.prototype;
  GPUDevice.prototype.createTexture = function (descriptor) {
    const texture = createTexture.call(this, descriptor);
    const { width, height, depthOrArrayLayers, sampleCount, mipLevelCount, format } = texture;
    const texelCount = width * height * depthOrArrayLayers * sampleCount;
    const bytes = texelCount * bytesPerTexel[format] * (mipLevelCount > 1 ? 4 / 3 : 1);
    bytesByTexture.set(texture, bytes);
    usage.liveBytes += bytes;
    usage.peakBytes = Math.max(usage.peakBytes, usage.liveBytes);
    usage.longestSide = Math.max(usage.longestSide, width, height);
    return texture;
  };
  const { destroy } = GPUTexture.prototype;
  GPUTexture.prototype.destroy = function () {
    usage.liveBytes -= bytesByTexture.get(this) ?? 0;
    bytesByTexture.delete(this);
    return destroy.call(this);
  };
}

async function getSettledUsage(page: Page) {
  await expect(async () => {
    const frameCount = await page.evaluate(() => window.gpuProbe.frameCount);
    await page.waitForTimeout(3000);
    expect(await page.evaluate(() => window.gpuProbe.frameCount)).toBe(frameCount);
  }).toPass();
  const usage = await page.evaluate(() => window.textureUsage);
  const [liveMegabytes, peakMegabytes] = [usage.liveBytes, usage.peakBytes].map(bytes =>
    (bytes / 1e6).toFixed(1),
  );
  console.log(`Texture memory: ${liveMegabytes} MB, peak ${peakMegabytes} MB`);
  return usage;
}

async function showVectorMap(page: Page) {
  const tileResponse = page.waitForResponse('**/map/vectors/3/*');
  await showView(page, ISTANBUL, 600);
  await tileResponse;
}

/** Resolves after the frame that shows it. */
function showWholeEarth(page: Page) {
  return page.evaluate(target => {
    window.preview.stores.globe.getState().controller!.fitEarth(target);
    return new Promise(requestAnimationFrame);
  }, ISTANBUL);
}

async function expectVectorCoast(page: Page) {
  const view = await showView(page, COAST, 100);
  await expect
    .poll(() => captureColors(page, view, [LAND, SEA]))
    .toEqual([GROUND_COLORS.land, GROUND_COLORS.flatSea]);
}

// A tablet has the largest render target, and the most pixels across the whole Earth.
test.use({
  viewport: { width: 820, height: 1180 },
  deviceScaleFactor: 1.25,
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installGpuProbe);
  await page.addInitScript(installTextureProbe);
  await openApp(page, { location: `${ISTANBUL.latitude},${ISTANBUL.longitude}` });
});

test('the whole Earth takes at most 64 MB of textures', async ({ page }) => {
  const { peakBytes } = await getSettledUsage(page);

  expect(peakBytes).toBeLessThanOrEqual(64e6);
});

test('the vector map over the imagery takes at most 128 MB, within 4096 px', async ({ page }) => {
  await showVectorMap(page);

  const { peakBytes, longestSide } = await getSettledUsage(page);

  expect(peakBytes).toBeLessThanOrEqual(128e6);
  expect(longestSide).toBeLessThanOrEqual(4096);
});

test('the whole Earth takes at most 64 MB after a zoom in and out', async ({ page }) => {
  await showVectorMap(page);
  expect((await getSettledUsage(page)).liveBytes).toBeGreaterThan(64e6);

  await showWholeEarth(page, ISTANBUL);

  expect((await getSettledUsage(page)).liveBytes).toBeLessThanOrEqual(64e6);
});

test('the vector map returns after its textures were freed', async ({ page }) => {
  await expectVectorCoast(page);

  await showWholeEarth(page);

  await expectVectorCoast(page);
});
