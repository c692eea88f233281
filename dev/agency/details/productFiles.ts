import type { Coordinates } from '@/domain/geodesy';
import type { Rupture } from '@/domain/impact/eventDetails';
import type { Exposure } from '@/domain/impact/exposure';
import type { IntensityGrid } from '@/domain/impact/intensityGrid';
import type { NodalPlane } from '@/domain/impact/mechanism';
import { lerp } from '@/domain/math';
import { DAY_MS } from '@/domain/time';

import type { FakeProduct } from './detailsRoute';

export type GridBounds = Omit<IntensityGrid, 'values'>;

const FORECAST_DAY_COUNTS = { '1 Day': 1, '1 Week': 7, '1 Month': 31, '1 Year': 365 };

export function formatGridFile(
  bounds: GridBounds,
  getIntensity: (point: Coordinates) => number,
): string {
  const { west, east, south, north, columnCount, rowCount } = bounds;
  const values = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const latitude = lerp(south, north, Math.floor(index / columnCount) / (rowCount - 1));
    const longitude = lerp(west, east, (index % columnCount) / (columnCount - 1));
    return Number(getIntensity({ latitude, longitude }).toFixed(1));
  });
  const axes = {
    x: { start: west, stop: east, num: columnCount },
    y: { start: south, stop: north, num: rowCount },
  };
  return JSON.stringify({
    type: 'Coverage',
    domain: { type: 'Domain', domainType: 'Grid', axes },
    ranges: {
      MMI: { type: 'NdArray', axisNames: ['y', 'x'], shape: [rowCount, columnCount], values },
    },
  });
}

/** Without `rupture`, the source is a point. */
export function createShakeMapProduct(gridFile: string, rupture: Rupture = []): FakeProduct {
  const rings = rupture.map(ring =>
    ring.map(point => [point.longitude, point.latitude, point.depthKm]),
  );
  const geometry =
    rings.length > 0 ? { type: 'MultiPolygon', coordinates: [rings] } : { type: 'Point' };
  return {
    files: {
      'download/coverage_mmi_low_res.covjson': gridFile,
      'download/rupture.json': JSON.stringify({
        type: 'FeatureCollection',
        features: [{ type: 'Feature', geometry }],
      }),
    },
  };
}

export function createPagerProduct(alertlevel: string, exposure: Exposure): FakeProduct {
  const populationExposure = {
    mmi: exposure.peopleCounts.map((_, index) => index + 1),
    aggregated_exposure: exposure.peopleCounts,
    maximum_border_mmi: exposure.maxBorderIntensity,
  };
  return {
    properties: { alertlevel },
    files: { 'json/exposures.json': JSON.stringify({ population_exposure: populationExposure }) },
  };
}

export function createMechanismProduct({ strike, dip, rake }: NodalPlane): FakeProduct {
  return {
    properties: {
      'nodal-plane-1-strike': strike.toFixed(2),
      'nodal-plane-1-dip': dip.toFixed(2),
      'nodal-plane-1-rake': rake.toFixed(2),
    },
  };
}

export function createForecastProduct(
  fromUtc: number,
  getProbability: (magnitude: number, dayCount: number) => number,
  injectableText = '',
): FakeProduct {
  const forecast = Object.entries(FORECAST_DAY_COUNTS).map(([label, dayCount]) => ({
    label,
    timeStart: fromUtc,
    timeEnd: fromUtc + dayCount * DAY_MS,
    bins: [3, 4, 5, 6, 7].map(magnitude => ({
      magnitude,
      probability: getProbability(magnitude, dayCount),
    })),
  }));
  const file = { creationTime: fromUtc, advisoryTimeFrame: '1 Week', injectableText, forecast };
  return { files: { 'forecast.json': JSON.stringify(file) } };
}
