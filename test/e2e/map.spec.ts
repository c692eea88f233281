import { expect } from '@playwright/test';

import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { projectCoordinates, unprojectPoint } from '@/globe/camera/projection';

import { test } from './support/fixtures';
import { moveCamera, showView } from './support/mapViews';
import { openApp } from './support/openApp';
import { captureGlobePixels, filterByColor, type Pixel, type Point } from './support/pixels';

const FIJI = { latitude: -17, longitude: 179 };
const WHOLE_EARTH_DISTANCE_KM = 40_000;
/** Wider than any plate name, and narrower than a streak across the globe. */
const MAX_LABEL_WIDTH_POINTS = 100;
/** On the whole Earth, lines are smoothed, and some are double or dotted. */
const MAX_LINE_OFFSET_POINTS = 6;
const BOUNDARY_POSITIONS = loadPlateBoundaries().flatMap(boundary => boundary.coordinates);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function getColorDifference(first: Pixel, second: Pixel) {
  return Math.max(...first.rgb.map((value, channel) => Math.abs(value - second.rgb[channel])));
}

function isNearAny(point: Point, others: Point[], distance: number) {
  return others.some(
    ({ x, y }) => Math.abs(x - point.x) <= distance && Math.abs(y - point.y) <= distance,
  );
}

/** The greatest distance, along x or y, that a group of touching points spans. */
function getLargestClusterSpan(points: Point[]) {
  const unvisited = new Map(points.map(point => [`${point.x},${point.y}`, point]));
  let largestSpan = 0;
  for (const seed of unvisited.values()) {
    const cluster = [seed];
    for (const { x, y } of cluster) {
      for (const key of [-1, 0, 1].flatMap(dx => [-1, 0, 1].map(dy => `${x + dx},${y + dy}`))) {
        const neighbor = unvisited.get(key);
        if (neighbor) {
          unvisited.delete(key);
          cluster.push(neighbor);
        }
      }
    }
    for (const values of [cluster.map(point => point.x), cluster.map(point => point.y)]) {
      largestSpan = Math.max(largestSpan, Math.max(...values) - Math.min(...values));
    }
  }
  return largestSpan;
}

test('acceptance check 11: plate lines cross 180° at Fiji without a streak', async ({
  page,
  agencyUrl,
}) => {
  await openApp(page, { agencyUrl });
  const { pose, viewport } = await moveCamera(page, FIJI, WHOLE_EARTH_DISTANCE_KM);
  const platesButton = page.getByLabel('Plate boundaries');

  // Tiles and shaders can still arrive between the two captures.
  await expect(async () => {
    await platesButton.click();
    const plainPixels = await captureGlobePixels(page);

    await platesButton.click();

    const overlayPixels = (await captureGlobePixels(page)).filter(
      (pixel, index) => getColorDifference(pixel, plainPixels[index]) > 6,
    );
    const boundaryPoints = BOUNDARY_POSITIONS.flatMap(
      ([longitude, latitude]) => projectCoordinates(pose, viewport, { latitude, longitude }) ?? [],
    );
    const strayPixels = overlayPixels.filter(
      pixel =>
        unprojectPoint(pose, viewport, pixel) &&
        !isNearAny(pixel, boundaryPoints, MAX_LINE_OFFSET_POINTS),
    );
    expect(
      boundaryPoints.filter(point => !isNearAny(point, overlayPixels, MAX_LINE_OFFSET_POINTS)),
    ).toEqual([]);
    expect(getLargestClusterSpan(strayPixels)).toBeLessThan(MAX_LABEL_WIDTH_POINTS);
  }).toPass();
});

test('the imagery has no seam along 180°', async ({ page, agencyUrl }) => {
  await openApp(page, { agencyUrl });
  await page.getByLabel('Plate boundaries').click();
  const tileResponses = ['0-7', '31-7'].map(name =>
    page.waitForResponse(`**/tiles/2/${name}.webp`),
  );

  const { viewport } = await moveCamera(page, { latitude: 5.6, longitude: 180 }, 3300);
  await Promise.all(tileResponses);

  const pixels = await captureGlobePixels(page);
  const differences = pixels.flatMap((pixel, index) =>
    Math.abs(pixel.x - viewport.width / 2) < 3 ? getColorDifference(pixel, pixels[index + 1]) : [],
  );
  expect(Math.max(...differences)).toBeLessThan(10);
});

test('land and sea show while their tiles are still loading', async ({ page, agencyUrl }) => {
  await page.route('**/map/tiles/*/*.webp', () => {});
  await openApp(page, { agencyUrl });
  const land = { latitude: 39.5, longitude: 141.6 };
  const sea = { latitude: 39.5, longitude: 143 };

  const { pose, viewport } = await showView(page, land, 1200);

  await expect(async () => {
    const pixels = await captureGlobePixels(page);
    const strongestChannels = [land, sea].map(coordinates => {
      const { x, y } = projectCoordinates(pose, viewport, coordinates)!;
      const { rgb } = pixels[Math.round(y) * viewport.width + Math.round(x)];
      return ['red', 'green', 'blue'][rgb.indexOf(Math.max(...rgb))];
    });
    expect(strongestChannels).toEqual(['green', 'blue']);
  }).toPass();
});

test('raised terrain reaches the bottom of a landscape screen', async ({ page, agencyUrl }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, { agencyUrl, tier: 'pro' });

  const { viewport } = await showView(page, { latitude: 35, longitude: 85 }, 850, 70);

  await expect(async () => {
    const bottomRow = (await captureGlobePixels(page)).slice(-viewport.width);
    expect(filterByColor(bottomRow, '#000000')).toHaveLength(0);
  }).toPass();
});
