import { expect, type Page } from '@playwright/test';

import { USER_POSITION_COLOR } from '@/theme/dataColors';

import { test } from './support/fixtures';
import { findMarker, openGlobeWithMarker } from './support/globeMarker';
import { installGpuProbe } from './support/gpuProbe';
import { captureGlobePixels, filterByColor, type Point } from './support/pixels';
import { NULLARBOR, openShakeMap } from './support/shakeMap';
import { dragFingers } from './support/touches';

const IDLE_SAMPLE_MS = 2000;

function getCameraPose(page: Page) {
  return page.evaluate(() => window.preview.stores.globe.getState().controller!.getCameraPose());
}

function offsetPoint({ x, y }: Point, deltaX: number, deltaY: number) {
  return { x: x + deltaX, y: y + deltaY };
}

async function expectMarkerAt(page: Page, expected: Point) {
  await expect
    .poll(async () => {
      const { x, y } = await findMarker(page);
      return Math.hypot(x - expected.x, y - expected.y);
    })
    .toBeLessThan(4);
}

/** Counts the frames drawn, and the animation frames requested by any code, in a quiet period. */
function sampleActivity(page: Page) {
  return page.evaluate(async durationMs => {
    const { requestAnimationFrame } = window;
    const startFrameCount = window.gpuProbe.frameCount;
    let requestCount = 0;
    window.requestAnimationFrame = callback => {
      requestCount += 1;
      return requestAnimationFrame(callback);
    };
    await new Promise(resolve => setTimeout(resolve, durationMs));
    window.requestAnimationFrame = requestAnimationFrame;
    return { requestCount, frameCount: window.gpuProbe.frameCount - startFrameCount };
  }, IDLE_SAMPLE_MS);
}

test('acceptance check 2: a tap on a marker gives a haptic tick and opens its sheet', async ({
  page,
  agency,
  agencyUrl,
}) => {
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });

  await page.touchscreen.tap(marker.x, marker.y);
  await page.getByRole('button', { name: 'Show more' }).tap();

  const sheet = page.getByTestId('event-sheet');
  for (const text of ['7.6', /41\skm/, /40\.998°\sN, 142\.184°\sE/, 'UTC', 'Your time', 'USGS']) {
    await expect(sheet).toContainText(text);
  }
  expect(await page.evaluate(() => window.preview.services.device.hapticEffects)).toEqual(['tick']);
});

test('the user dot shows through the featured marker', async ({ page, agency, agencyUrl }) => {
  await openGlobeWithMarker({ page, agency, agencyUrl }, { location: '41,142.2' });

  await expect
    .poll(async () => filterByColor(await captureGlobePixels(page), USER_POSITION_COLOR).length)
    .toBeGreaterThan(30);
});

test('a drag keeps the marker under the finger', async ({ page, agency, agencyUrl }) => {
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });
  const destination = offsetPoint(marker, -110, 90);

  await dragFingers(page, [{ from: marker, to: destination }]);

  await expectMarkerAt(page, destination);
});

test('a pinch zooms at its centre', async ({ page, agency, agencyUrl }) => {
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });
  const { distanceKm } = await getCameraPose(page);

  await dragFingers(page, [
    { from: offsetPoint(marker, -30, 0), to: offsetPoint(marker, -120, 0) },
    { from: offsetPoint(marker, 30, 0), to: offsetPoint(marker, 120, 0) },
  ]);

  await expectMarkerAt(page, marker);
  expect((await getCameraPose(page)).distanceKm).toBeLessThan(distanceKm / 2);
});

test('a double tap zooms at the tap and opens no sheet', async ({ page, agency, agencyUrl }) => {
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });
  const { distanceKm } = await getCameraPose(page);

  await page.mouse.dblclick(marker.x, marker.y);

  await expect
    .poll(async () => (await getCameraPose(page)).distanceKm)
    .toBeLessThan(distanceKm / 2);
  await expectMarkerAt(page, marker);
  await expect(page.getByTestId('event-sheet')).toBeHidden();
});

for (const [tier, isEnabled] of [
  ['pro', true],
  ['free', false],
] as const) {
  test(`two fingers ${isEnabled ? 'tilt' : 'do not tilt'} the ${tier} globe`, async ({
    page,
    agency,
    agencyUrl,
  }) => {
    const marker = await openGlobeWithMarker({ page, agency, agencyUrl }, { tier });

    await dragFingers(page, [
      { from: offsetPoint(marker, -50, 100), to: offsetPoint(marker, -50, 0) },
      { from: offsetPoint(marker, 50, 100), to: offsetPoint(marker, 50, 0) },
    ]);

    expect((await getCameraPose(page)).tiltDegrees > 15).toBe(isEnabled);
  });

  test(`two fingers ${isEnabled ? 'turn' : 'do not turn'} the ${tier} globe`, async ({
    page,
    agency,
    agencyUrl,
  }) => {
    const marker = await openGlobeWithMarker({ page, agency, agencyUrl }, { tier });

    await dragFingers(page, [
      { from: offsetPoint(marker, -80, 0), to: offsetPoint(marker, -40, -70) },
      { from: offsetPoint(marker, 80, 0), to: offsetPoint(marker, 40, 70) },
    ]);

    expect((await getCameraPose(page)).headingDegrees < -30).toBe(isEnabled);
  });
}

test('an idle globe draws no frame and requests no animation frame', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await page.addInitScript(installGpuProbe);
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });

  await dragFingers(page, [{ from: marker, to: offsetPoint(marker, -60, 0) }]);

  await expect.poll(() => sampleActivity(page)).toEqual({ requestCount: 0, frameCount: 0 });
  expect(await page.evaluate(() => window.gpuProbe.frameCount)).toBeGreaterThan(0);
});

test('an idle ShakeMap draws no frame', async ({ page, agency, agencyUrl }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(installGpuProbe);

  await openShakeMap({ page, agency, agencyUrl }, NULLARBOR.center, () => 7);

  await expect.poll(() => sampleActivity(page)).toEqual({ requestCount: 0, frameCount: 0 });
});

test('the globe returns to the same view after its device is lost', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await page.addInitScript(installGpuProbe);
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });

  await page.evaluate(() => window.gpuProbe.loseDevice());

  await expect.poll(() => page.evaluate(() => window.gpuProbe.deviceCount)).toBe(2);
  await expectMarkerAt(page, marker);
});
