import type { Sharp } from 'sharp';

import { loadPlateBoundaries } from '@/data/plateBoundaries';
import type { Coordinates } from '@/domain/geodesy';
import { BOUNDARY_COLORS, getMagnitudeColor } from '@/theme/dataColors';

import { createSampleReports } from '../../dev/agency/sample/sampleCatalog';
import { type GlobeProjection, projectMap, projectPoint } from './globeProjection';
import { stitchTiles } from './stitchTiles';

type Epicenter = Coordinates & { magnitude: number };

/** East Asia and the north-west Pacific, under the Earth's limb. */
const PROJECTION: GlobeProjection = {
  target: { latitude: -9, longitude: 136 },
  width: 1440,
  height: 1200,
  centerX: 720,
  centerY: 1420,
  radius: 1320,
};

const LARGE_EARTHQUAKES: Epicenter[] = [
  { latitude: 52.5, longitude: 160.2, magnitude: 8.8 },
  { latitude: 38.3, longitude: 142.4, magnitude: 9.1 },
  { latitude: 23.8, longitude: 121.6, magnitude: 7.4 },
];

function drawPlateBoundaries(): string {
  const polylines = loadPlateBoundaries().map(({ coordinates }) => {
    const points = coordinates.flatMap(
      ([longitude, latitude]) => projectPoint(PROJECTION, { latitude, longitude }) ?? [],
    );
    return `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`;
  });
  return `<g fill="none" stroke="${BOUNDARY_COLORS.convergent}" stroke-width="2" opacity=".3">
    ${polylines.join('')}
  </g>`;
}

function drawEpicenter(epicenter: Epicenter, shapes: string): string {
  const point = projectPoint(PROJECTION, epicenter);
  const color = getMagnitudeColor(epicenter.magnitude);
  return point
    ? `<g transform="translate(${point.x} ${point.y})" fill="${color}" color="${color}">${shapes}</g>`
    : '';
}

function drawEarthquakes(): string {
  const dots = createSampleReports({
    fromUtc: Date.UTC(2025, 0),
    toUtc: Date.UTC(2025, 9),
    minMagnitude: 4.8,
  })
    .filter(report => report.source === 'US')
    .map(report =>
      drawEpicenter(report, `<circle r="${1.6 * report.magnitude - 4.4}" opacity=".85"/>`),
    );
  const markers = LARGE_EARTHQUAKES.map(earthquake =>
    drawEpicenter(
      earthquake,
      `<circle r="44" opacity=".55" filter="url(#glow)"/>
      <circle r="29" fill="#2B1748" fill-opacity=".75" stroke="currentColor" stroke-width="4.5"/>
      <circle r="10"/>`,
    ),
  );
  return [...dots, ...markers].join('');
}

function drawAtmosphere(): string {
  const { centerX, centerY, radius } = PROJECTION;
  const limbOffset = 0.92;
  return `
    <radialGradient id="atmosphere">
      <stop offset=".7" stop-color="#5CA8FF" stop-opacity="0"/>
      <stop offset=".87" stop-color="#5CA8FF" stop-opacity=".16"/>
      <stop offset=".91" stop-color="#5CA8FF" stop-opacity=".42"/>
      <stop offset="${limbOffset}" stop-color="#8CCCFF" stop-opacity=".85"/>
      <stop offset=".929" stop-color="#3674FF" stop-opacity=".4"/>
      <stop offset=".955" stop-color="#2461FF" stop-opacity=".12"/>
      <stop offset=".989" stop-color="#2461FF" stop-opacity="0"/>
    </radialGradient>
    <circle cx="${centerX}" cy="${centerY}" r="${radius / limbOffset}" fill="url(#atmosphere)"/>`;
}

/** The Paywall's picture. Its small dots are sample data. */
export async function renderGlobeArtwork(): Promise<Sharp> {
  const { width, height } = PROJECTION;
  const overlay = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <filter id="glow" x="-100%" y="-100%" width="300%" height="300%">
        <feGaussianBlur stdDeviation="16"/>
      </filter>
      <linearGradient id="fade" x2="0" y2="1">
        <stop offset=".7" stop-opacity="0"/><stop offset="1"/>
      </linearGradient>
      ${drawAtmosphere()}${drawPlateBoundaries()}${drawEarthquakes()}
      <rect width="100%" height="100%" fill="url(#fade)"/>
    </svg>`;
  const globe = await projectMap(PROJECTION, await stitchTiles(tile => tile.removeAlpha()));
  return globe
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: 84, chromaSubsampling: '4:4:4', mozjpeg: true });
}
