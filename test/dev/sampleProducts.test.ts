import { sampleIntensityGrid } from '@/domain/impact/intensityGrid';
import { MINUTE_MS } from '@/domain/time';
import { PRODUCT_FILES } from '@/services/eventDetails/parseProductIndex';
import { FILE_PARSERS } from '@/services/eventDetails/productParsers';

import { applyProductDelays, createSampleProducts } from '../../dev/agency/details/sampleProducts';
import { createReport } from '../support/factories';

const FIJI_REPORT = createReport({
  magnitude: 7.4,
  magType: 'mww',
  latitude: -17,
  longitude: 179.5,
  modeledIntensity: 7.5,
  impactLevel: 'yellow',
});

function getReportAfter(ageMinutes) {
  return applyProductDelays(FIJI_REPORT, FIJI_REPORT.timeUtc + ageMinutes * MINUTE_MS);
}

it('withholds the products of a new event', () => {
  expect(getReportAfter(10)).toMatchObject({
    productTypes: ['origin'],
    modeledIntensity: null,
    impactLevel: null,
  });
});

it('updates the event when a product is published', () => {
  expect(getReportAfter(25).updatedUtc).toBe(FIJI_REPORT.timeUtc + 24 * MINUTE_MS);
});

it('creates a ShakeMap that crosses 180°', () => {
  const gridFile = createSampleProducts(getReportAfter(30)).shakemap.files[PRODUCT_FILES.grid.path];

  const grid = FILE_PARSERS.grid(JSON.parse(gridFile));

  expect(sampleIntensityGrid(grid, { latitude: -17, longitude: -179.8 })).toBeGreaterThan(5);
});
