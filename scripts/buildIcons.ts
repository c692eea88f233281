// Draws the app's icons and artwork from assets/map.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { renderGlobeArtwork } from './images/globeArtwork';
import {
  BACKGROUND_LAYER,
  drawGlobeLayer,
  GLOBE_DIAMETER,
  MONOCHROME_LAYER,
} from './images/iconLayers';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Quakeglass/Images.xcassets';
const ANDROID_SCALES = { hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** The side of an image and the diameter of its globe, in points. */
const FRAMES = {
  appIcon: { size: 1024, diameter: 760 },
  inAppIcon: { size: 160, diameter: 124 },
  // A launcher shows the middle 72 dp.
  adaptiveIcon: { size: 108, diameter: 54 },
  themedIcon: { size: 108, diameter: 46 },
  notificationIcon: { size: 24, diameter: 22 },
  launchLogo: { size: 288, diameter: 132 },
};

function renderIcon(layers: string, frame: { size: number; diameter: number }, scale = 1): Sharp {
  const sizePx = frame.size * scale;
  const extent = (GLOBE_DIAMETER * frame.size) / frame.diameter;
  const viewBox = [-extent / 2, -extent / 2, extent, extent].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="2048" viewBox="${viewBox}">${layers}</svg>`;
  return sharp(Buffer.from(svg))
    .resize(sizePx)
    .png({ adaptiveFiltering: true, compressionLevel: 9 });
}

async function writeImage(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.toFile(filePath);
}

async function writeAndroidIcons(globeLayer: string): Promise<void> {
  const resources = [
    ['mipmap', 'ic_launcher_background', BACKGROUND_LAYER, FRAMES.adaptiveIcon],
    ['mipmap', 'ic_launcher_foreground', globeLayer, FRAMES.adaptiveIcon],
    ['mipmap', 'ic_launcher_monochrome', MONOCHROME_LAYER, FRAMES.themedIcon],
    ['drawable', 'ic_notification', MONOCHROME_LAYER, FRAMES.notificationIcon],
    ['drawable', 'launch_logo', globeLayer, FRAMES.launchLogo],
  ] as const;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, layers, frame] of resources) {
      const filePath = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await writeImage(filePath, renderIcon(layers, frame, scale));
    }
  }
}

async function writeIosIcons(globeLayer: string): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  const appIcon = renderIcon(BACKGROUND_LAYER + globeLayer, FRAMES.appIcon).removeAlpha();
  await writeImage(`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, appIcon);
  for (const scale of IOS_SCALES) {
    const filePath = `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await writeImage(filePath, renderIcon(globeLayer, FRAMES.launchLogo, scale));
  }
}

async function buildIcons(): Promise<void> {
  const globeLayer = await drawGlobeLayer();
  await writeAndroidIcons(globeLayer);
  await writeIosIcons(globeLayer);
  const inAppIcon = renderIcon(BACKGROUND_LAYER + globeLayer, FRAMES.inAppIcon);
  await writeImage('src/assets/appIcon.png', inAppIcon);
  await writeImage('src/assets/globeArtwork.jpg', await renderGlobeArtwork());
}

buildIcons();
