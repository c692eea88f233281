import type { Page } from '@playwright/test';
import sharp from 'sharp';

const DEFAULT_CHANNEL_TOLERANCE = 24;

export interface Point {
  x: number;
  y: number;
}

export interface Pixel extends Point {
  rgb: number[];
}

/** One pixel per point of the globe's canvas, row by row, without the controls over it. */
export async function captureGlobePixels(page: Page): Promise<Pixel[]> {
  const screenshot = await page.screenshot({
    scale: 'css',
    style:
      'body * { visibility: hidden !important } body canvas { visibility: visible !important }',
  });
  const { data, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, index) => ({
    x: index % info.width,
    y: Math.floor(index / info.width),
    rgb: [data[index * 3], data[index * 3 + 1], data[index * 3 + 2]],
  }));
}

/** The pixels within `tolerance` of `hexColor` ("#RRGGBB") in every channel. */
export function filterByColor(
  pixels: Pixel[],
  hexColor: string,
  tolerance = DEFAULT_CHANNEL_TOLERANCE,
) {
  const expectedRgb = Buffer.from(hexColor.slice(1), 'hex');
  return pixels.filter(({ rgb }) =>
    rgb.every((value, channel) => Math.abs(value - expectedRgb[channel]) <= tolerance),
  );
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}
