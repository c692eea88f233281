import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { installGpuProbe } from './support/gpuProbe';
import { showView } from './support/mapViews';
import { openApp } from './support/openApp';

declare global {
  interface Window {
    textureUsage: { peakBytes: number; longestSide: number };
  }
}

const ISTANBUL = { latitude: 41, longitude: 29 };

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
  const usage = { peakBytes: 0, longestSide: 0 };
  const liveBytes = new Map<GPUTexture, number>();
  window.textureUsage = usage;

  const { createTexture } = GPUDevice.prototype;
  GPUDevice.prototype.createTexture = function (descriptor) {
    const texture = createTexture.call(this, descriptor);
    const { width, height, depthOrArrayLayers, sampleCount, mipLevelCount, format } = texture;
    const texelCount = width * height * depthOrArrayLayers * sampleCount;
    liveBytes.set(texture, texelCount * bytesPerTexel[format] * (mipLevelCount > 1 ? 4 / 3 : 1));
    const totalBytes = [...liveBytes.values()].reduce((sum, bytes) => sum + bytes);
    usage.peakBytes = Math.max(usage.peakBytes, totalBytes);
    usage.longestSide = Math.max(usage.longestSide, width, height);
    return texture;
  };
  const { destroy } = GPUTexture.prototype;
  GPUTexture.prototype.destroy = function () {
    liveBytes.delete(this);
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
  console.log(`Peak texture memory: ${(usage.peakBytes / 1e6).toFixed(1)} MB`);
  return usage;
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
  const tileResponse = page.waitForResponse('**/map/vectors/3/*');
  await showView(page, ISTANBUL, 600);
  await tileResponse;

  const { peakBytes, longestSide } = await getSettledUsage(page);

  expect(peakBytes).toBeLessThanOrEqual(128e6);
  expect(longestSide).toBeLessThanOrEqual(4096);
});
