// SVG fragments of the app icon. The globe is centered on the origin, with a radius of 100.
import { COAST_FIELD } from '@/globe/map/assetFormats';

import { projectMap } from './globeProjection';
import { stitchTiles } from './stitchTiles';

export const GLOBE_DIAMETER = 200;

const LAND_SIZE_PX = 1600;
const AMERICAS = { latitude: 16, longitude: -76 };
const SEISMOGRAM_PATH =
  'M-100 5H-62L-54-8L-43 25L-25.5-62L-7 64L9.5-32L24 33L36-11L46.5 13L55 5H100';

export const BACKGROUND_LAYER = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y1="-135" y2="135">
    <stop stop-color="#111C35"/><stop offset="1" stop-color="#02030A"/>
  </linearGradient>
  <rect x="-300" y="-300" width="600" height="600" fill="url(#sky)"/>`;

/** Fewer peaks and thicker lines than the color icon, so that it reads at 24 dp. */
export const MONOCHROME_LAYER = `
  <g fill="none" stroke="#FFF" stroke-width="16" stroke-linejoin="round">
    <circle r="92"/>
    <path d="M-92 4H-50L-28-50L-2 52L22-24L38 18L50 4H92"/>
  </g>`;

async function renderLandMaskUrl(): Promise<string> {
  const radius = LAND_SIZE_PX / 2;
  const globe = await projectMap(
    {
      target: AMERICAS,
      width: LAND_SIZE_PX,
      height: LAND_SIZE_PX,
      centerX: radius,
      centerY: radius,
      radius,
    },
    await stitchTiles(tile => tile.ensureAlpha().extractChannel('alpha')),
  );
  const mask = await globe.threshold(COAST_FIELD.zeroAlpha).png().toBuffer();
  return `data:image/png;base64,${mask.toString('base64')}`;
}

export async function drawGlobeLayer(): Promise<string> {
  return `
    <radialGradient id="ocean" cx=".3" cy=".2" r=".85">
      <stop stop-color="#62B0FA"/><stop offset=".32" stop-color="#1D63D6"/>
      <stop offset=".7" stop-color="#0C2F7E"/><stop offset="1" stop-color="#071A4A"/>
    </radialGradient>
    <linearGradient id="rim" x2="1" y2="1">
      <stop stop-color="#B5DCFF"/><stop offset=".55" stop-color="#3B72C4"/>
      <stop offset="1" stop-color="#4C8FE8"/>
    </linearGradient>
    <linearGradient id="trace">
      <stop stop-color="#FFF0B3"/><stop offset=".35" stop-color="#FFD338"/>
      <stop offset=".68" stop-color="#FB923C"/><stop offset="1" stop-color="#F43F5E"/>
    </linearGradient>
    <filter id="glow" x="-50%" y="-50%" width="200%" height="200%">
      <feGaussianBlur stdDeviation="7"/>
    </filter>
    <mask id="land">
      <image href="${await renderLandMaskUrl()}" x="-100" y="-100" width="200" height="200"/>
    </mask>
    <clipPath id="sphere"><circle r="99.5"/></clipPath>

    <circle r="102" fill="#2461FF" opacity=".5" filter="url(#glow)"/>
    <circle r="100" fill="url(#ocean)"/>
    <g clip-path="url(#sphere)">
      <circle r="100" fill="#C7E3FF" opacity=".36" mask="url(#land)"/>
      <path d="${SEISMOGRAM_PATH}V100H-100Z" fill="#030A24" opacity=".5"/>
      <g fill="none" stroke-linejoin="round">
        <path d="${SEISMOGRAM_PATH}" stroke="#FB923C" stroke-width="11" opacity=".5" filter="url(#glow)"/>
        <path d="${SEISMOGRAM_PATH}" stroke="url(#trace)" stroke-width="9"/>
      </g>
    </g>
    <circle r="99.5" fill="none" stroke="url(#rim)" stroke-width="2"/>`;
}
